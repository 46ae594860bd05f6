"""Development settings, with the real translation model, corrector and voice."""

import os

from config.settings.environment import env
from dev.local_secrets import get_or_create_secret

_DEFAULT_VARIABLES = {
    "SECRET_KEY": get_or_create_secret("secret-key", byte_count=48),
    "ALLOWED_HOSTS": "*",
    "DATABASE_URL": "postgres:///mantenha",
    "REDIS_URL": "redis://localhost:6379/0",
    "PUBLIC_URL": "http://localhost:8000",
    "EMAIL_URL": "consolemail://",
    "MAINTAINER_EMAILS": "maintainers@localhost",
}
os.environ.update({name: value for name, value in _DEFAULT_VARIABLES.items() if not env.str(name, default="")})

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
