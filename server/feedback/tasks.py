"""Idempotent tasks. The database, not the queue, records what remains to be done."""

from datetime import timedelta
from uuid import UUID

from django.conf import settings
from django.utils import timezone

from accounts.models import Install
from config.celery import app
from feedback.models import Message, VoiceFeedback
from feedback.services.clips import delete_expired_clips
from feedback.services.corrections import learn_from_feedback
from feedback.services.deletion import delete_install_data
from feedback.services.notifications import notify_maintainers

# Bounds the SMTP timeouts that can occupy the workers during a mail outage.
MAX_MESSAGE_RETRIES_PER_RUN = 5


@app.task
def process_feedback(feedback_id: int) -> None:
    learn_from_feedback(feedback_id=feedback_id)


@app.task
def process_message(message_id: int) -> None:
    notify_maintainers(message_id=message_id)


@app.task
def process_deletion(install_id: UUID) -> None:
    delete_install_data(install_id=install_id)


@app.task
def enforce_clip_retention() -> None:
    delete_expired_clips()


@app.task
def enqueue_pending_work() -> None:
    """Enqueue again what a broker outage, a killed worker or a failed task left undone."""
    cutoff = timezone.now() - timedelta(seconds=settings.PENDING_WORK_INTERVAL_SECONDS)
    overdue = {"processed_at": None, "received_at__lt": cutoff}
    for install_id in Install.objects.filter(deletion_requested_at__lt=cutoff).values_list("pk", flat=True):
        process_deletion.delay(install_id)
    for feedback_id in VoiceFeedback.objects.filter(**overdue).values_list("pk", flat=True):
        process_feedback.delay(feedback_id)
    for message_id in Message.objects.filter(**overdue).values_list("pk", flat=True)[:MAX_MESSAGE_RETRIES_PER_RUN]:
        process_message.delay(message_id)
