import hashlib
from uuid import UUID

from django.contrib.admin.models import LogEntry
from django.contrib.auth.models import User
from django.db import connection, transaction
from django.utils.crypto import constant_time_compare

from accounts.exceptions import InstallBlocked, InstallDeleted, InstallNotRegistered, SecretMismatch
from accounts.models import Install, InstallTombstone


def lock_install(install_id: UUID) -> Install | None:
    """Serialize all writes for `install_id` until the transaction ends, and return its row if it has one.

    The lock is advisory because registration must also exclude a deletion that is removing the row.
    """
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_advisory_xact_lock(hashtextextended(%s, 0))", [str(install_id)])
    return Install.objects.select_related("user").filter(id=install_id).first()


def lock_active_install(install_id: UUID) -> Install:
    """Like `lock_install`, but raise unless the install may store data."""
    install = lock_install(install_id)
    if install is None:
        raise InstallDeleted if _has_tombstone(install_id) else InstallNotRegistered
    if install.deletion_requested_at:
        raise InstallDeleted
    if not install.user.is_active:
        raise InstallBlocked
    return install


@transaction.atomic
def authenticate_install(*, install_id: UUID, secret: str) -> User:
    """Return the account of `install_id`, registering it with `secret` on first use.

    A deleted install gets an unsaved account, whose token can only confirm the deletion.
    """
    secret_digest = _compute_digest(secret)
    if install := lock_install(install_id):
        if not constant_time_compare(install.secret_digest, secret_digest):
            raise SecretMismatch
        return install.user
    if _has_tombstone(install_id):
        return User(username=str(install_id))
    user = User.objects.create_user(username=str(install_id))
    Install.objects.create(id=install_id, user=user, secret_digest=secret_digest)
    return user


def replace_with_tombstone(install: Install) -> None:
    InstallTombstone.objects.create(id_digest=_compute_digest(str(install.id)))
    # Editing the account in the admin logs its username, which is the installId.
    LogEntry.objects.filter(object_repr=install.user.username).delete()
    install.delete()
    install.user.delete()


def _has_tombstone(install_id: UUID) -> bool:
    return InstallTombstone.objects.filter(id_digest=_compute_digest(str(install_id))).exists()


def _compute_digest(value: str) -> str:
    return hashlib.sha256(value.encode()).hexdigest()
