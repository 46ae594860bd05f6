from typing import Any

import psycopg
import redis
from django.conf import settings
from django.contrib.auth.models import User
from django.core.management import call_command
from django.core.management.base import BaseCommand, CommandError

from config.settings.environment import env
from dev.database import create_database_if_missing
from dev.local_secrets import get_or_create_secret

ADMIN_USERNAME = "admin"


class Command(BaseCommand):
    help = "Create and migrate the development database, and print the admin's test login."
    requires_system_checks = ()

    def handle(self, **options: Any) -> None:
        try:
            with redis.Redis.from_url(settings.REDIS_URL, socket_connect_timeout=2, socket_timeout=2) as client:
                client.ping()
        except redis.RedisError as error:
            raise CommandError(f"Redis is unreachable; start it or set REDIS_URL ({_summarize(error)})") from error
        try:
            create_database_if_missing(env.str("DATABASE_URL"))
        except psycopg.Error as error:
            message = f"PostgreSQL is unreachable or refused; start it or set DATABASE_URL ({_summarize(error)})"
            raise CommandError(message) from error
        call_command("migrate", verbosity=0)
        self.stdout.write(f"Admin: {settings.PUBLIC_URL}/admin/ (user {ADMIN_USERNAME}, password {_create_admin()})")


def _create_admin() -> str:
    password = get_or_create_secret("admin-password", byte_count=18)
    user, _ = User.objects.get_or_create(username=ADMIN_USERNAME, defaults={"is_staff": True, "is_superuser": True})
    if not user.check_password(password):
        user.set_password(password)
        user.save()
    return password


def _summarize(error: Exception) -> str:
    return str(error).partition("\n")[0]
