import io

import pytest
import soundfile
from hypothesis import given, settings

from common.limits import MAX_SPEECH_LENGTH
from kriolu.contracts import Dialect, NothingToSpeakError
from tests.support.factories import build_text_strategy


def assert_is_mp3(audio):
    info = soundfile.info(io.BytesIO(audio))
    assert (info.format, info.channels) == ("MP3", 1)
    assert info.duration > 0


@pytest.mark.parametrize("dialect", Dialect)
def test_each_dialect_yields_mono_mp3(voice_engine, dialect):
    assert_is_mp3(voice_engine.synthesize("Bon dia, modi ki bu sta?", dialect))


def test_text_of_the_maximum_length_is_spoken(voice_engine):
    assert_is_mp3(voice_engine.synthesize(("N kre bai kaza. " * 100)[:MAX_SPEECH_LENGTH], Dialect.SANTIAGO))


@pytest.mark.parametrize("text", ["...", "🙏🏽"])
def test_text_without_a_word_is_refused(voice_engine, text):
    with pytest.raises(NothingToSpeakError):
        voice_engine.synthesize(text, Dialect.SANTIAGO)


@settings(derandomize=True, deadline=None, max_examples=15)
@given(text=build_text_strategy())
def test_any_valid_text_with_a_word_is_spoken(voice_engine, text):
    assert_is_mp3(voice_engine.synthesize(f"kaza {text}", Dialect.SANTIAGO))
