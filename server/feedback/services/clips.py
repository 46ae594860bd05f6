from contextlib import suppress
from datetime import timedelta
from uuid import UUID

from botocore.exceptions import BotoCoreError, ClientError
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.utils import timezone

from common.exceptions import ServiceUnavailable
from feedback.audio import Clip
from feedback.models import VoiceFeedback

CLIP_RETENTION = timedelta(days=365)


def save_clip(*, feedback: VoiceFeedback, clip: Clip) -> None:
    name = f"{_get_clip_directory(feedback.install_id)}/{feedback.record_id}{clip.suffix}"
    try:
        feedback.clip.save(name, ContentFile(clip.content))
    except (OSError, BotoCoreError, ClientError) as error:
        raise ServiceUnavailable("The clip storage is unavailable. Retry later.") from error


def delete_clips(*, install_id: UUID) -> None:
    """Delete by directory listing, which includes files whose row was never committed."""
    directory = _get_clip_directory(install_id)
    with suppress(FileNotFoundError):
        _, file_names = default_storage.listdir(directory)
        for file_name in file_names:
            default_storage.delete(f"{directory}/{file_name}")
        default_storage.delete(directory)


def delete_expired_clips() -> None:
    expired_feedback = VoiceFeedback.objects.filter(received_at__lt=timezone.now() - CLIP_RETENTION).exclude(clip="")
    for feedback_id, clip_name in expired_feedback.values_list("pk", "clip"):
        default_storage.delete(clip_name)
        # save() would insert the row again if a deletion has just removed it.
        VoiceFeedback.objects.filter(pk=feedback_id).update(clip="")


def _get_clip_directory(install_id: UUID) -> str:
    return f"clips/{install_id}"
