from uuid import UUID

from django.db import transaction
from django.db.models import Count, F, Max, QuerySet, TextField, Value
from django.utils import timezone

from accounts.services import lock_install
from feedback.alignment import derive_word_corrections, split_words
from feedback.events import publish_event
from feedback.models import ReviewStatus, Verdict, VoiceFeedback, WordCorrection
from kriolu.contracts import Dialect, Language


@transaction.atomic
def learn_from_feedback(*, feedback_id: int) -> None:
    """Derive the word corrections of one feedback record. Does nothing the second time, or after a deletion."""
    unprocessed_feedback = VoiceFeedback.objects.filter(pk=feedback_id, processed_at=None)
    feedback = unprocessed_feedback.first()
    if feedback is None:
        return
    lock_install(feedback.install_id)
    if not unprocessed_feedback.update(processed_at=timezone.now()):
        return
    if feedback.lang == Language.KRIOLU and feedback.verdict == Verdict.FIXED:
        _store_word_corrections(feedback)
    publish_event(install_id=feedback.install_id, event={"type": "feedback.processed", "id": feedback.record_id})


def _store_word_corrections(feedback: VoiceFeedback) -> None:
    replacements = derive_word_corrections(
        raw_transcript=feedback.raw_transcript, ai_transcript=feedback.ai_transcript, final_text=feedback.final_text
    )
    for recognized_text, replacement in sorted(replacements.items()):
        # The row lock stops another install's deletion from removing the correction before it is linked.
        correction, _ = WordCorrection.objects.select_for_update().get_or_create(
            dialect=feedback.dialect, recognized_text=recognized_text, replacement=replacement
        )
        correction.feedback.add(feedback)


def get_word_corrections(*, raw_transcript: str, dialect: Dialect, install_id: UUID | None) -> dict[str, str]:
    """Return the corrections that can apply to `raw_transcript`.

    The install's own latest fix takes precedence, then the approved correction that most installs agree on.
    """
    transcript = Value(" ".join(split_words(raw_transcript)).lower(), output_field=TextField())
    candidates = WordCorrection.objects.alias(transcript=transcript).filter(
        dialect=dialect, transcript__contains=F("recognized_text")
    )
    approved = order_by_agreement(candidates.filter(status=ReviewStatus.APPROVED)).reverse()
    corrections = dict(approved.values_list("recognized_text", "replacement"))
    if install_id:
        own = candidates.filter(feedback__install=install_id).alias(fixed_at=Max("feedback__created_at"))
        corrections.update(own.order_by("fixed_at", "pk").values_list("recognized_text", "replacement"))
    return corrections


def order_by_agreement(corrections: QuerySet[WordCorrection]) -> QuerySet[WordCorrection]:
    """Annotate `install_count`, and order by it, highest first."""
    install_count = Count("feedback__install", distinct=True)
    return corrections.annotate(install_count=install_count).order_by("-install_count", "-pk")
