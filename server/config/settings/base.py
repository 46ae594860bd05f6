from config.settings.api import *
from config.settings.connections import *
from config.settings.environment import BASE_DIR, env, get_required_variable

SECRET_KEY = get_required_variable("SECRET_KEY")
ALLOWED_HOSTS = [host.strip() for host in get_required_variable("ALLOWED_HOSTS").split(",")]
PUBLIC_URL = env.str("PUBLIC_URL", default=f"https://{ALLOWED_HOSTS[0]}").rstrip("/")

INSTALLED_APPS = [
    "django.contrib.admin",
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.messages",
    "django.contrib.sessions",
    "django.contrib.staticfiles",
    "rest_framework",
    "drf_spectacular",
    "accounts",
    "feedback",
    "speech",
    "translation",
]

MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "whitenoise.middleware.WhiteNoiseMiddleware",
    "django.contrib.sessions.middleware.SessionMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.contrib.auth.middleware.AuthenticationMiddleware",
    "django.contrib.messages.middleware.MessageMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
]

ROOT_URLCONF = "config.urls"
APPEND_SLASH = False
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
TIME_ZONE = "UTC"
USE_I18N = False

TEMPLATES = [
    {
        "BACKEND": "django.template.backends.django.DjangoTemplates",
        "APP_DIRS": True,
        "OPTIONS": {
            "context_processors": [
                "django.template.context_processors.request",
                "django.contrib.auth.context_processors.auth",
                "django.contrib.messages.context_processors.messages",
            ],
        },
    },
]

AUTH_PASSWORD_VALIDATORS = [
    {"NAME": "django.contrib.auth.password_validation.MinimumLengthValidator", "OPTIONS": {"min_length": 12}},
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
]

STATIC_URL = "static/"
STATIC_ROOT = env.str("STATIC_ROOT", default=str(BASE_DIR / "staticfiles"))

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "default": {
            "class": "common.log_formatter.RedactingFormatter",
            "format": "%(asctime)s %(levelname)s %(name)s %(message)s",
        },
    },
    "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "default"}},
    "root": {"handlers": ["stderr"], "level": "WARNING"},
    "loggers": {
        "django": {"handlers": [], "level": "WARNING"},
        # At WARNING this logs the path of every 4xx response, which the client chooses.
        "django.request": {"level": "ERROR"},
    },
}

# Dotted paths of classes that take no constructor arguments; see kriolu/contracts.py.
TRANSLATION_MODEL = "kriolu.engine.model.BuiltInTranslationModel"
TRANSCRIPT_CORRECTOR = "kriolu.correction.corrector.BuiltInTranscriptCorrector"
VOICE_ENGINE = "kriolu.pronunciation.espeak.EspeakVoiceEngine"
# Dotted path of the function whose result invalidates the app's audio cache.
LEXICON_VERSION_FUNCTION = "kriolu.pronunciation.version.get_lexicon_version"

LANGUAGE_MODEL_URL = env.str("LANGUAGE_MODEL_URL", default="").rstrip("/")
LANGUAGE_MODEL_NAME = env.str("LANGUAGE_MODEL_NAME", default="default")
LANGUAGE_MODEL_API_KEY = env.str("LANGUAGE_MODEL_API_KEY", default="")
LANGUAGE_MODEL_TIMEOUT_SECONDS = 10
if LANGUAGE_MODEL_URL:
    TRANSLATION_MODEL = "language_model.translation.RevisingTranslationModel"
    TRANSCRIPT_CORRECTOR = "language_model.correction.RevisingTranscriptCorrector"
