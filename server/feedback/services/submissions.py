"""Stores what an install sends. Each function commits a row, then enqueues the task that completes the work."""

import logging
from collections.abc import Callable
from functools import partial
from uuid import UUID

from django.db import transaction
from django.utils import timezone
from kombu.exceptions import OperationalError as BrokerError
from redis import RedisError

from accounts.services import lock_active_install, lock_install
from feedback import tasks
from feedback.audio import Clip
from feedback.models import Message, VoiceFeedback
from feedback.services.clips import save_clip

logger = logging.getLogger(__name__)


@transaction.atomic
def create_feedback(*, install_id: UUID, record_id: str, audio: Clip | None = None, **fields: object) -> bool:
    """Return False, and change nothing, if the install has already sent `record_id`."""
    install = lock_active_install(install_id)
    feedback, is_created = VoiceFeedback.objects.get_or_create(install=install, record_id=record_id, defaults=fields)
    if is_created:
        if audio:
            save_clip(feedback=feedback, clip=audio)
        _enqueue_on_commit(partial(tasks.process_feedback.delay, feedback.pk))
    return is_created


@transaction.atomic
def create_message(*, install_id: UUID, record_id: str, **fields: object) -> bool:
    """Return False, and change nothing, if the install has already sent `record_id`."""
    install = lock_active_install(install_id)
    message, is_created = Message.objects.get_or_create(install=install, record_id=record_id, defaults=fields)
    if is_created:
        _enqueue_on_commit(partial(tasks.process_message.delay, message.pk))
    return is_created


@transaction.atomic
def request_deletion(*, install_id: UUID) -> bool:
    """Return True while the deletion is pending, and False once nothing of the install remains."""
    install = lock_install(install_id)
    if install is None:
        return False
    if install.deletion_requested_at is None:
        install.deletion_requested_at = timezone.now()
        install.save(update_fields=["deletion_requested_at"])
        _enqueue_on_commit(partial(tasks.process_deletion.delay, install_id))
    return True


def _enqueue_on_commit(enqueue_task: Callable[[], object]) -> None:
    def enqueue_or_defer() -> None:
        try:
            enqueue_task()
        except (BrokerError, RedisError):
            logger.warning("The broker is unreachable; enqueue_pending_work will enqueue the task.")

    transaction.on_commit(enqueue_or_defer)
