import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from hypothesis import given, settings
from hypothesis import strategies as st
from rest_framework.exceptions import ValidationError

from feedback.audio import CONTENT_TYPE_BY_SUFFIX, parse_clip
from tests.support.factories import M4A_TONE, build_audio

RECORDINGS = {"wav": build_audio(seconds=0.001), "caf": build_audio(audio_format="CAF")[:4200], "m4a": M4A_TONE}
indexes = st.integers(0, 75) | st.integers(min_value=0)


@pytest.mark.parametrize("name", RECORDINGS)
@settings(derandomize=True, deadline=None, max_examples=300)
@given(mutations=st.dictionaries(indexes, st.integers(0, 255), min_size=1, max_size=8))
def test_a_corrupted_recording_is_accepted_or_gets_a_validation_error(name, mutations):
    content = bytearray(RECORDINGS[name])
    for index, value in mutations.items():
        content[index % len(content)] = value

    try:
        outcome = parse_clip(SimpleUploadedFile("recording", bytes(content))).suffix
    except ValidationError as error:
        (outcome,) = error.get_codes()

    assert outcome in {*CONTENT_TYPE_BY_SUFFIX, "invalid_audio", "audio_too_long"}
