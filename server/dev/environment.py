import os

import redis

from config.settings.environment import env
from dev.local_secrets import get_or_create_secret


def set_default_variables() -> None:
    """Give each variable that production requires a development value, unless the environment or .env sets it."""
    defaults = {
        "SECRET_KEY": get_or_create_secret("secret-key", byte_count=48),
        "ALLOWED_HOSTS": "*",
        "DATABASE_URL": "postgres:///mantenha",
        "REDIS_URL": "redis://localhost:6379/0",
        "PUBLIC_URL": "http://localhost:8000",
        "EMAIL_URL": "consolemail://",
        "MAINTAINER_EMAILS": "maintainers@localhost",
    }
    os.environ.update({name: value for name, value in defaults.items() if not env.str(name, default="")})


def delete_redis_keys(prefix: str) -> None:
    with redis.Redis.from_url(env.str("REDIS_URL")) as client:
        for key in client.scan_iter(f"{prefix}*"):
            client.delete(key)
