"""The built-in `VoiceEngine`: espeak-ng, fed phonemes only.

Its Portuguese voice misreads Kriolu spelling, and it would take markup or control characters
in users' text as commands, so no character of the text itself reaches it.
"""

import io
import os
import shutil
import subprocess
from concurrent.futures import ThreadPoolExecutor
from itertools import chain

import soundfile

from kriolu.contracts import Dialect, NothingToSpeakError, SpeechTooLongError, VoiceEngineError
from kriolu.engine.segmentation import Sentence, split_sentences
from kriolu.lexicon import load_lexicon
from kriolu.pronunciation.exceptions import EXCEPTIONS_PATH, read_exceptions
from kriolu.pronunciation.phonemes import MNEMONICS, split_phonemes
from kriolu.pronunciation.transcriber import Transcriber

ESPEAK_ARGUMENTS = ("-v", "pt", "-s", "150", "-b", "1", "--stdin", "--stdout")
TIMEOUT_SECONDS = 10
PAUSE_MARKS = frozenset(",;:")
# A long phoneme block is garbled, and a very long one crashes espeak-ng.
MAX_BLOCK_PHONEMES = 40
# espeak-ng cuts a clause near 725 characters, inside a block, and spells out the rest of that block.
MAX_CLAUSE_LENGTH = 650
# About 3 minutes. 1,000 characters of prose make a script of 2,600, but 1,000 of numbers make one of 23,000.
MAX_SCRIPT_LENGTH = 6000
# About 40 kbit/s. A variable bit rate encodes in 60% of the time of a constant one.
MP3_COMPRESSION_LEVEL = 0.85


class EspeakVoiceEngine:
    def __init__(self) -> None:
        executable = shutil.which("espeak-ng")
        if executable is None:
            raise VoiceEngineError("espeak-ng is not on PATH; install it to synthesize speech")
        self._executable = executable
        self._transcriber = Transcriber(load_lexicon(), read_exceptions(EXCEPTIONS_PATH))
        # Synthesis is CPU-bound, and the allocator retains audio buffers for each thread that has run it.
        self._executor = ThreadPoolExecutor(os.cpu_count(), thread_name_prefix="espeak")

    def synthesize(self, text: str, dialect: Dialect) -> bytes:
        script = build_script(text, dialect, self._transcriber)
        if not script:
            raise NothingToSpeakError("text has no pronounceable word")
        if len(script) > MAX_SCRIPT_LENGTH:
            raise SpeechTooLongError(
                f"the phoneme script has {len(script)} characters; the limit is {MAX_SCRIPT_LENGTH}"
            )
        return self._executor.submit(self._synthesize_script, script).result()

    def _synthesize_script(self, script: str) -> bytes:
        try:
            process = subprocess.run(
                [self._executable, *ESPEAK_ARGUMENTS],
                input=script.encode(),
                capture_output=True,
                timeout=TIMEOUT_SECONDS,
                check=True,
            )
        except (subprocess.SubprocessError, OSError) as error:
            raise VoiceEngineError(f"espeak-ng failed: {error}") from error
        return _encode_mp3(process.stdout)


def build_script(text: str, dialect: Dialect, transcriber: Transcriber) -> str:
    """Return espeak-ng input with one line for each pronounceable sentence, and one phoneme block for each word."""
    return "".join(_build_line(sentence, dialect, transcriber) for sentence in split_sentences(text))


def _build_line(sentence: Sentence, dialect: Dialect, transcriber: Transcriber) -> str:
    clauses = [""]
    for token in sentence.tokens:
        for block in chain.from_iterable(map(_format_blocks, transcriber.transcribe_token(token, dialect))):
            if len(clauses[-1]) + len(block) > MAX_CLAUSE_LENGTH:
                clauses.append("")
            clauses[-1] += f" {block}"
        if token.text in PAUSE_MARKS:
            clauses.append("")
    line = ",".join(filter(None, clauses)).strip()
    if not line:
        return ""
    ending = "".join(token.text for token in sentence.tokens[-2:])
    terminator = next((mark for mark in "?!" if mark in ending), ".")
    # Without the newline, a final question loses its intonation.
    return f"{line}{terminator}\n"


def _format_blocks(ipa: str) -> list[str]:
    mnemonics = [MNEMONICS[phoneme] for phoneme in split_phonemes(ipa)]
    starts = range(0, len(mnemonics), MAX_BLOCK_PHONEMES)
    # The bar keeps neighbouring mnemonics, such as t and S, from being read as one.
    return [f"[[{'|'.join(mnemonics[start : start + MAX_BLOCK_PHONEMES])}]]" for start in starts]


def _encode_mp3(wav: bytes) -> bytes:
    samples, sample_rate = soundfile.read(io.BytesIO(wav), dtype="int16")
    mp3 = io.BytesIO()
    soundfile.write(
        mp3, samples, sample_rate, format="MP3", bitrate_mode="VARIABLE", compression_level=MP3_COMPRESSION_LEVEL
    )
    return mp3.getvalue()
