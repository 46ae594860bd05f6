from django.conf import settings
from django.core.mail import send_mail
from django.db import transaction
from django.urls import reverse
from django.utils import timezone

from feedback.models import Message


@transaction.atomic
def notify_maintainers(*, message_id: int) -> None:
    """Mail a link to the message and none of its text, so that no copy outlives a deletion."""
    message = Message.objects.select_for_update(skip_locked=True).filter(pk=message_id, processed_at=None).first()
    if message is None:
        return
    admin_url = settings.PUBLIC_URL + reverse("admin:feedback_message_change", args=[message.pk])
    send_mail(
        subject=f"Mantenha: new {message.get_kind_display().lower()}",
        message=f"A user sent a message. Read it here:\n\n{admin_url}\n",
        from_email=None,
        recipient_list=settings.MAINTAINER_EMAILS,
    )
    message.processed_at = timezone.now()
    message.save(update_fields=["processed_at"])
