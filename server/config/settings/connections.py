"""PostgreSQL, Redis, clip storage and mail."""

from botocore.config import Config
from celery.schedules import crontab

from config.settings.environment import BASE_DIR, env, get_required_variable

_database = env.db_url_config(get_required_variable("DATABASE_URL"))
DATABASES = {
    "default": {
        **_database,
        "CONN_HEALTH_CHECKS": True,
        "OPTIONS": {
            "connect_timeout": 2,
            # The defaults wait 30 s for a connection and back off for up to 300 s after an outage.
            "pool": {"min_size": 1, "max_size": 10, "timeout": 3, "reconnect_timeout": 3},
            **_database.get("OPTIONS", {}),
        },
    },
}

REDIS_URL = get_required_variable("REDIS_URL")
REDIS_KEY_PREFIX = env.str("REDIS_KEY_PREFIX", default="mantenha")
THROTTLE_TIMEOUT_SECONDS = env.float("THROTTLE_TIMEOUT_SECONDS", default=0.2)

CACHES = {
    "default": {
        "BACKEND": "django_redis.cache.RedisCache",
        "LOCATION": REDIS_URL,
        "KEY_PREFIX": REDIS_KEY_PREFIX,
        "OPTIONS": {
            "IGNORE_EXCEPTIONS": True,
            "SOCKET_CONNECT_TIMEOUT": THROTTLE_TIMEOUT_SECONDS,
            "SOCKET_TIMEOUT": THROTTLE_TIMEOUT_SECONDS,
            # One connection for each concurrent request; an exhausted pool would disable the throttles.
            "CONNECTION_POOL_KWARGS": {"max_connections": 1000},
        },
    },
}

CHANNEL_LAYERS = {
    "default": {
        "BACKEND": "channels_redis.core.RedisChannelLayer",
        "CONFIG": {
            # socket_timeout must exceed the layer's 5 s blocking read, or idle WebSockets are closed.
            "hosts": [{"address": REDIS_URL, "socket_timeout": 15, "socket_connect_timeout": 2}],
            "prefix": f"{REDIS_KEY_PREFIX}:channels",
        },
    },
}

CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_TRANSPORT_OPTIONS = {
    "global_keyprefix": f"{REDIS_KEY_PREFIX}:",
    "socket_connect_timeout": 1,
    "socket_timeout": 3,
    # A publisher fails at once: enqueue_pending_work recovers the task from its database row.
    "max_retries": 0,
}
CELERY_TASK_PUBLISH_RETRY = False
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
CELERY_TASK_IGNORE_RESULT = True
CELERY_TASK_TIME_LIMIT = 600
CELERY_WORKER_HIJACK_ROOT_LOGGER = False
CELERY_WORKER_REDIRECT_STDOUTS = False

PENDING_WORK_INTERVAL_SECONDS = env.float("PENDING_WORK_INTERVAL_SECONDS", default=60)
CELERY_BEAT_SCHEDULE = {
    "enqueue-pending-work": {
        "task": "feedback.tasks.enqueue_pending_work",
        "schedule": PENDING_WORK_INTERVAL_SECONDS,
        "options": {"expires": PENDING_WORK_INTERVAL_SECONDS},
    },
    "enforce-clip-retention": {"task": "feedback.tasks.enforce_clip_retention", "schedule": crontab(minute="0")},
}

MEDIA_ROOT = env.str("MEDIA_ROOT", default=str(BASE_DIR / "media"))
_clip_bucket = env.str("CLIP_BUCKET", default="")
# An upload holds a database connection, and boto3's defaults wait 60 s on each of 5 attempts.
_bucket_client_config = Config(connect_timeout=3, read_timeout=10, retries={"total_max_attempts": 2})
STORAGES = {
    # A clip's name is derived from its record id, so a repeated upload overwrites an orphaned file.
    "default": (
        {
            "BACKEND": "storages.backends.s3.S3Storage",
            "OPTIONS": {"bucket_name": _clip_bucket, "client_config": _bucket_client_config},
        }
        if _clip_bucket
        else {"BACKEND": "django.core.files.storage.FileSystemStorage", "OPTIONS": {"allow_overwrite": True}}
    ),
    "staticfiles": {"BACKEND": "django.contrib.staticfiles.storage.StaticFilesStorage"},
}
FILE_UPLOAD_PERMISSIONS = 0o640

vars().update(env.email_url("EMAIL_URL", default="smtp://localhost:25"))
EMAIL_TIMEOUT = 10
DEFAULT_FROM_EMAIL = env.str("DEFAULT_FROM_EMAIL", default="mantenha@localhost")
MAINTAINER_EMAILS = env.list("MAINTAINER_EMAILS", default=[])
