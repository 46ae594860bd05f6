from uuid import UUID

from django.db import transaction

from accounts.services import lock_install, replace_with_tombstone
from feedback.events import publish_event
from feedback.models import WordCorrection
from feedback.services.clips import delete_clips


@transaction.atomic
def delete_install_data(*, install_id: UUID) -> None:
    """Carry out a recorded deletion request. Files go first, so that an interrupted run is still pending."""
    install = lock_install(install_id)
    if install is None or install.deletion_requested_at is None:
        return
    delete_clips(install_id=install_id)
    # The row locks serialize two installs that delete the last support of one correction.
    supported_corrections = WordCorrection.objects.filter(feedback__install=install).select_for_update(of=["self"])
    correction_ids = list(supported_corrections.order_by("dialect", "recognized_text").values_list("pk", flat=True))
    replace_with_tombstone(install)
    WordCorrection.objects.filter(pk__in=correction_ids, feedback=None).delete()
    publish_event(install_id=install_id, event={"type": "deletion.completed"})
