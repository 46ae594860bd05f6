"""The settings that select and steer the fakes of dev/fakes.py."""

from config.settings.environment import env

TRANSLATION_MODEL = "dev.fakes.FakeTranslationModel"
TRANSCRIPT_CORRECTOR = "dev.fakes.FakeTranscriptCorrector"
VOICE_ENGINE = "dev.fakes.FakeVoiceEngine"
LEXICON_VERSION_FUNCTION = "dev.fakes.get_lexicon_version"

FAKE_BEHAVIOR = env.str("FAKE_BEHAVIOR", default="succeed")
FAKE_DELAY_SECONDS = env.float("FAKE_DELAY_SECONDS", default=0.3)
