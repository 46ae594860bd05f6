from django.conf import settings
from django.db import models


class Install(models.Model):
    """One installation of the app. Its account has no usable password, so it cannot log in to the admin."""

    id = models.UUIDField(primary_key=True)
    user = models.OneToOneField(settings.AUTH_USER_MODEL, on_delete=models.PROTECT)
    # The secret is random, so a fast hash suffices; a password hasher would make /installs expensive to serve.
    secret_digest = models.CharField(max_length=64)
    deletion_requested_at = models.DateTimeField(null=True, db_index=True)

    def __str__(self) -> str:
        return str(self.id)


class InstallTombstone(models.Model):
    """The hash of a deleted installId, which stops a late upload from registering that id again."""

    id_digest = models.CharField(primary_key=True, max_length=64)

    def __str__(self) -> str:
        return self.id_digest
