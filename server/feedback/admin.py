"""The reviewers' interface. Users' contributions are read-only in it."""

from pathlib import PurePosixPath
from typing import TYPE_CHECKING, Any

from django.contrib import admin
from django.core.exceptions import PermissionDenied
from django.db.models import QuerySet
from django.http import Http404, HttpRequest, HttpResponse
from django.shortcuts import get_object_or_404
from django.urls import URLPattern, path, reverse
from django.utils.html import format_html, format_html_join

from feedback.audio import CONTENT_TYPE_BY_SUFFIX
from feedback.models import Message, ReviewStatus, VoiceFeedback, WordCorrection
from feedback.services.corrections import order_by_agreement

MAX_EXAMPLE_COUNT = 20

if TYPE_CHECKING:
    ModelAdmin = admin.ModelAdmin[Any]
else:
    ModelAdmin = admin.ModelAdmin


def _render_clip_player(feedback: VoiceFeedback | None) -> str:
    if feedback is None or not feedback.clip:
        return "No recording"
    url = reverse("admin:feedback_voicefeedback_clip", args=[feedback.pk])
    return format_html('<audio controls preload="none" src="{}"></audio>', url)


class ContributionAdmin(ModelAdmin):
    def has_add_permission(self, request: HttpRequest) -> bool:
        return False


@admin.register(WordCorrection)
class WordCorrectionAdmin(ContributionAdmin):
    list_display = ("recognized_text", "replacement", "dialect", "get_install_count", "status", "render_latest_clip")
    list_filter = ("status", "dialect")
    search_fields = ("recognized_text", "replacement")
    readonly_fields = ("recognized_text", "replacement", "dialect", "get_install_count", "render_examples")
    fields = (*readonly_fields, "status")
    actions = ("approve_corrections", "reject_corrections")

    def get_queryset(self, request: HttpRequest) -> QuerySet[WordCorrection]:
        return order_by_agreement(super().get_queryset(request))

    def has_delete_permission(self, request: HttpRequest, obj: object = None) -> bool:
        return False

    def save_model(self, request: HttpRequest, obj: WordCorrection, form: object, change: bool) -> None:
        # save() would insert the row again if a deletion has just removed it.
        WordCorrection.objects.filter(pk=obj.pk).update(status=obj.status)

    @admin.display(description="Installs that agree", ordering="install_count")
    def get_install_count(self, correction: Any) -> int:
        return int(correction.install_count)

    @admin.display(description="Latest recording")
    def render_latest_clip(self, correction: WordCorrection) -> str:
        return _render_clip_player(correction.feedback.exclude(clip="").order_by("received_at").last())

    @admin.display(description="Examples")
    def render_examples(self, correction: WordCorrection) -> str:
        examples = correction.feedback.order_by("-received_at")[:MAX_EXAMPLE_COUNT]
        return format_html_join(
            "",
            "<p>Heard: {}<br>Fixed: {}<br>{}</p>",
            ((example.raw_transcript, example.final_text, _render_clip_player(example)) for example in examples),
        )

    @admin.action(description="Approve for everyone", permissions=["change"])
    def approve_corrections(self, request: HttpRequest, corrections: QuerySet[WordCorrection]) -> None:
        self._set_status(request, corrections, ReviewStatus.APPROVED)

    @admin.action(description="Reject", permissions=["change"])
    def reject_corrections(self, request: HttpRequest, corrections: QuerySet[WordCorrection]) -> None:
        self._set_status(request, corrections, ReviewStatus.REJECTED)

    def _set_status(self, request: HttpRequest, corrections: QuerySet[WordCorrection], status: ReviewStatus) -> None:
        # update() refuses a queryset that is ordered by an aggregate.
        row_count = corrections.order_by().update(status=status)
        self.message_user(request, f"{status.label}: {row_count}")


@admin.register(VoiceFeedback)
class VoiceFeedbackAdmin(ContributionAdmin):
    list_display = ("raw_transcript", "final_text", "verdict", "lang", "dialect", "received_at", "render_clip")
    list_filter = ("verdict", "lang", "dialect")
    search_fields = ("raw_transcript", "final_text")
    fields = (*list_display, "ai_transcript", "install")

    def has_change_permission(self, request: HttpRequest, obj: object = None) -> bool:
        return False

    def has_delete_permission(self, request: HttpRequest, obj: object = None) -> bool:
        return False

    def get_urls(self) -> list[URLPattern]:
        clip_view = self.admin_site.admin_view(self.serve_clip)
        return [path("<int:feedback_id>/clip", clip_view, name="feedback_voicefeedback_clip"), *super().get_urls()]

    @admin.display(description="Recording")
    def render_clip(self, feedback: VoiceFeedback) -> str:
        return _render_clip_player(feedback)

    def serve_clip(self, request: HttpRequest, feedback_id: int) -> HttpResponse:
        if not self.has_view_permission(request):
            raise PermissionDenied
        feedback = get_object_or_404(VoiceFeedback.objects.exclude(clip=""), pk=feedback_id)
        content_type = CONTENT_TYPE_BY_SUFFIX[PurePosixPath(str(feedback.clip)).suffix]
        try:
            with feedback.clip.open() as clip:
                return HttpResponse(clip.read(), content_type=content_type)
        except FileNotFoundError as error:
            raise Http404 from error


@admin.register(Message)
class MessageAdmin(ContributionAdmin):
    list_display = ("received_at", "kind", "text", "dialect")
    list_filter = ("kind", "dialect")
    search_fields = ("text", "source_text", "entry_id")
    fields = (*list_display, "entry_id", "source_text", "target_text", "install")

    def has_change_permission(self, request: HttpRequest, obj: object = None) -> bool:
        return False
