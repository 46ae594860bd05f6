import io
import re
import subprocess
import unicodedata

import pytest
import soundfile
from hypothesis import given, settings
from hypothesis import strategies as st

from kriolu.contracts import Dialect, SpeechTooLongError
from kriolu.guides import read_guide_phrases
from kriolu.lexicon import load_lexicon
from kriolu.pronunciation.espeak import EspeakVoiceEngine, build_script
from kriolu.pronunciation.exceptions import EXCEPTIONS_PATH, read_exceptions
from kriolu.pronunciation.numbers import spell_number
from kriolu.pronunciation.phonemes import MNEMONICS, STRESS_MARK, split_phonemes
from kriolu.pronunciation.transcriber import Transcriber
from kriolu.tsv import DATA_DIRECTORY, DataError


@pytest.fixture(scope="module")
def transcriber():
    return Transcriber(load_lexicon(), read_exceptions(EXCEPTIONS_PATH))


@pytest.fixture(scope="module")
def engine():
    return EspeakVoiceEngine()


def list_spoken_words(script):
    output = subprocess.check_output(["espeak-ng", "-v", "pt", "-q", "--ipa", "--stdin"], input=script, text=True)
    return unicodedata.normalize("NFD", output).split()


@pytest.mark.parametrize(
    ("form", "dialect", "expected_ipa"),
    [
        ("kaza", Dialect.SANTIAGO, "ˈkazɐ"),
        ("mudjer", Dialect.SANTIAGO, "muˈdʒeɾ"),
        ("família", Dialect.SANTIAGO, "fɐˈmiljɐ"),
        ("txapeu", Dialect.SANTIAGO, "tʃɐˈpew"),
        ("kurason", Dialect.SANTIAGO, "kuɾɐˈso\u0303"),
        ("abril", Dialect.SANTIAGO, "ɐˈbɾil"),
        ("txoma-bu", Dialect.SANTIAGO, "tʃoˈmabu"),
        ("txoma-nhos", Dialect.SANTIAGO, "tʃoˈmaɲos"),
        ("djuda-m", Dialect.SANTIAGO, "dʒuˈdɐ\u0303"),
        ("N ka kre", Dialect.SANTIAGO, "n\u0329 kɐ ˈkɾe"),
        ("kabelu", Dialect.FOGO, "kɒˈbelu"),
        ("kunpra", Dialect.FOGO, "ku\u0303ˈpɾa"),
        ("fésta", Dialect.BARLAVENTO, "ˈfɛʃtɐ"),
        ("amdjer", Dialect.BARLAVENTO, "ɐmˈdʒeɾ"),
        ("levá-nos", Dialect.BARLAVENTO, "leˈvanoʃ"),
    ],
)
def test_form_is_transcribed_for_its_dialect(transcriber, form, dialect, expected_ipa):
    assert transcriber.transcribe_form(form, dialect) == expected_ipa


@pytest.mark.parametrize(
    ("token", "expected_words"),
    [
        ("21", "vinti y un"),
        ("100", "sen"),
        ("1,500", "mil y kinhentus"),
        ("2025", "dôs mil y vinti y sinku"),
        ("€3", "três euru"),
        ("1.500$00", "mil y kinhentus skudu"),
        ("2$50", "dôs skudu y sinkuenta"),
        ("US$5", "sinku dóla"),
        ("8:00", "oitu óra"),
        ("007", "zéru zéru séti"),
    ],
)
def test_number_is_spelled_out(token, expected_words):
    assert " ".join(spell_number(token)) == expected_words


def test_exception_with_an_unknown_symbol_is_reported_with_its_line(tmp_path):
    path = tmp_path / "pronunciation.tsv"
    path.write_text("grapheme\tphoneme\tdialects\nthree\tθɾi\n", encoding="utf-8")

    with pytest.raises(DataError, match=r"pronunciation\.tsv:2: .*θ"):
        read_exceptions(path)


@pytest.mark.parametrize("dialect", Dialect)
def test_every_bundled_form_has_phonemes_of_the_inventory(transcriber, dialect):
    lexicon = load_lexicon()
    forms = [lexicon.get_form(entry, dialect) for entry in lexicon.entries]
    forms += [phrase.kriolu[dialect] for phrase in read_guide_phrases(DATA_DIRECTORY / "guides")]

    silent_forms = [
        form for form in forms if not split_phonemes(transcriber.transcribe_form(form, dialect).replace(" ", ""))
    ]

    assert silent_forms == []


@pytest.mark.parametrize("phoneme", sorted(MNEMONICS.keys() - {STRESS_MARK}))
def test_voice_knows_the_phoneme(phoneme):
    spoken_words = list_spoken_words(f"[[p|'|i|{MNEMONICS[phoneme]}|u|f]]\n")

    # An unknown mnemonic silently cuts the rest of the word.
    assert spoken_words[-1].endswith("f")


def test_long_sentence_without_commas_is_spoken_word_for_word(transcriber):
    script = build_script("kazamentu " * 100, Dialect.SANTIAGO, transcriber)

    assert list_spoken_words(script) == ["kɐzɐmˈe\u0303tu"] * 100


@settings(derandomize=True, deadline=None)
@given(text=st.text() | st.text("[]<>\x01'-aen1:, "), dialect=st.sampled_from(Dialect))
def test_script_holds_only_phoneme_blocks_and_punctuation(transcriber, text, dialect):
    script = build_script(text, dialect, transcriber)

    assert re.fullmatch(r"(\[\[[^\[\]\s]+\]\]|[ ,.?!\n])*", script)


def test_voice_is_audible(engine):
    samples, _ = soundfile.read(io.BytesIO(engine.synthesize("Bon dia", Dialect.SANTIAGO)))

    assert abs(samples).max() > 0.1


def test_voice_differs_by_dialect(engine):
    assert len({engine.synthesize("Nos família sta na fésta", dialect) for dialect in Dialect}) == len(Dialect)


def test_text_that_expands_to_many_minutes_is_refused(engine):
    with pytest.raises(SpeechTooLongError):
        engine.synthesize("444444 " * 140, Dialect.SANTIAGO)
