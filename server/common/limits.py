"""Text lengths, in Unicode code points."""

MAX_SOURCE_LENGTH = 500
# A translation or a transcript can be longer than the longest source text.
MAX_SPEECH_LENGTH = 1000
MAX_MESSAGE_LENGTH = 2000
