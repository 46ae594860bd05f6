"""The production settings, with the fakes and a Redis key prefix that no other run shares."""

import os
import secrets

from dev.environment import set_default_variables

os.environ.update(
    REDIS_KEY_PREFIX=f"mantenha-test-{secrets.token_hex(4)}",
    ALLOWED_HOSTS="testserver,127.0.0.1",
    PUBLIC_URL="https://mantenha.test",
    MAINTAINER_EMAILS="maintainers@mantenha.test",
    EMAIL_URL="dummymail://",
    CLIP_BUCKET="",
    LANGUAGE_MODEL_URL="",
    NUM_PROXIES="0",
    THROTTLE_RATES="",
    # On a loaded machine the default expires, and /installs then answers 503. Child processes inherit this value.
    THROTTLE_TIMEOUT_SECONDS="10",
)
set_default_variables()

from config.settings.production import *  # noqa: E402
from dev.fake_selection import *  # noqa: E402

FAKE_BEHAVIOR = "succeed"
FAKE_DELAY_SECONDS = 0
SECURE_SSL_REDIRECT = False
STATIC_ROOT = None
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
