import io
from pathlib import Path
from uuid import uuid4

import numpy as np
import soundfile
from hypothesis import strategies as st

SECRET = "s" * 32
# Half a second of a sine wave, AAC in an MP4 container.
M4A_TONE = (Path(__file__).parent / "tone.m4a").read_bytes()


def build_audio(*, audio_format="WAV", subtype="PCM_16", seconds=0.1, sample_rate=16000):
    output = io.BytesIO()
    samples = 0.5 * np.sin(np.arange(int(seconds * sample_rate)) * 0.2)
    soundfile.write(output, samples, sample_rate, subtype, format=audio_format)
    return output.getvalue()


def build_translation(**overrides):
    return {"text": "Good morning", "sourceLang": "en", "dialect": "santiago", **overrides}


def build_speech(**overrides):
    return {"text": "Bon dia", "dialect": "santiago", **overrides}


def build_correction(**overrides):
    return {"rawTranscript": "um cre bai casa", "dialect": "santiago", **overrides}


def build_credentials(**overrides):
    return {"installId": str(uuid4()), "secret": SECRET, **overrides}


def build_feedback(**overrides):
    """A fix of one word: "casa" was displayed as "kaza", and the user meant "kasa"."""
    return {
        "id": uuid4().hex,
        "lang": "kea",
        "dialect": "santiago",
        "rawTranscript": "um cre bai casa",
        "aiTranscript": "N kre bai kaza",
        "finalText": "N kre bai kasa",
        "verdict": "fixed",
        "createdAt": "2026-05-01T10:00:00Z",
        **overrides,
    }


def build_message(**overrides):
    return {"id": uuid4().hex, "kind": "feedback", "text": "My grandmother says it differently.", **overrides}


def build_text_strategy():
    """Generate what the API's text fields admit: any characters but NUL, around one visible word."""
    characters = st.text(st.characters(codec="utf-8", exclude_characters="\0"), max_size=40)
    return st.tuples(characters, st.sampled_from([" kaza ", " house ", "N"]), characters).map("".join)
