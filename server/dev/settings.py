"""Development settings, with the real translation model, corrector and voice."""

from dev.environment import set_default_variables

set_default_variables()

from config.settings.base import *  # noqa: E402

INSTALLED_APPS = [*INSTALLED_APPS, "corsheaders", "dev"]
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]

# The browser preview is served from another port. No cookies are allowed across origins.
CORS_ALLOW_ALL_ORIGINS = True
CORS_EXPOSE_HEADERS = ["X-Lexicon-Version", "Retry-After"]

# DEBUG stays off, because its error pages would be visible to the local network. Full tracebacks go to stderr.
LOGGING = {**LOGGING, "formatters": {"default": {"format": "%(levelname)s %(name)s %(message)s"}}}

STATIC_ROOT = None
WHITENOISE_USE_FINDERS = True
WHITENOISE_AUTOREFRESH = True
