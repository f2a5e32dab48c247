from django.db import models

from chorong.accounts.models import User
from chorong.common.models import UuidModel


class DeletionStatus(models.TextChoices):
    PENDING = "pending"
    DONE = "done"


class DeletionRequest(UuidModel):
    """The record of a deletion. Once it is done, nothing links it to the person."""

    user = models.OneToOneField(
        User, null=True, on_delete=models.SET_NULL, related_name="deletion_request"
    )
    status = models.CharField(max_length=7, choices=DeletionStatus, default=DeletionStatus.PENDING)
    requested_at = models.DateTimeField(auto_now_add=True)
    completed_at = models.DateTimeField(null=True)

    def __str__(self) -> str:
        return f"{self.id} ({self.status})"
