"""What installs contribute. No `__str__` holds a user's text, because the admin's action log would keep a copy."""

from django.db import models

from accounts.models import Install
from common.choices import DIALECT_CHOICES, LANGUAGE_CHOICES

MAX_ID_LENGTH = 64


class Verdict(models.TextChoices):
    CORRECT = "correct"
    FIXED = "fixed"


class MessageKind(models.TextChoices):
    FEEDBACK = "feedback"
    ENTRY_CORRECTION = "entryCorrection"
    TRANSLATION_CORRECTION = "translationCorrection"


class ReviewStatus(models.TextChoices):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"


class InstallRecord(models.Model):
    """An upload, unique by the id that the app gave it. `processed_at` is null until its task has succeeded."""

    install = models.ForeignKey(Install, on_delete=models.CASCADE)
    record_id = models.CharField(max_length=MAX_ID_LENGTH)
    received_at = models.DateTimeField(auto_now_add=True, db_index=True)
    processed_at = models.DateTimeField(null=True, db_index=True)

    class Meta:
        abstract = True
        constraints = [models.UniqueConstraint(fields=["install", "record_id"], name="unique_%(class)s_record_id")]


class VoiceFeedback(InstallRecord):
    lang = models.CharField("language", max_length=3, choices=LANGUAGE_CHOICES)
    dialect = models.CharField(max_length=16, choices=DIALECT_CHOICES)
    raw_transcript = models.TextField()
    ai_transcript = models.TextField("corrected transcript", blank=True)
    final_text = models.TextField()
    verdict = models.CharField(max_length=16, choices=Verdict.choices)
    created_at = models.DateTimeField("recorded at")
    clip = models.FileField(max_length=200, blank=True)

    class Meta(InstallRecord.Meta):
        verbose_name_plural = "voice feedback"
        default_related_name = "voice_feedback"

    def __str__(self) -> str:
        return f"Voice feedback {self.pk}"


class WordCorrection(models.Model):
    """Recognized words and their replacement. It exists only while some feedback supports it."""

    dialect = models.CharField(max_length=16, choices=DIALECT_CHOICES)
    recognized_text = models.TextField()
    replacement = models.TextField()
    status = models.CharField(max_length=16, choices=ReviewStatus.choices, default=ReviewStatus.PENDING, db_index=True)
    feedback = models.ManyToManyField(VoiceFeedback, related_name="word_corrections")

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["dialect", "recognized_text", "replacement"], name="unique_word_correction")
        ]

    def __str__(self) -> str:
        return f"Word correction {self.pk}"


class Message(InstallRecord):
    kind = models.CharField(max_length=32, choices=MessageKind.choices)
    text = models.TextField()
    dialect = models.CharField(max_length=16, choices=DIALECT_CHOICES, blank=True)
    entry_id = models.TextField(blank=True)
    source_text = models.TextField(blank=True)
    target_text = models.TextField(blank=True)

    def __str__(self) -> str:
        return f"Message {self.pk}"
