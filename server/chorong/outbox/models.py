from django.db import models

from chorong.accounts.models import User


class QueuedMail(models.Model):
    """An e-mail that has not been sent yet. Sending it deletes the row."""

    # Null for the confirmation of an account's deletion, which must outlive the account.
    recipient = models.ForeignKey(User, null=True, on_delete=models.CASCADE, related_name="+")
    email = models.EmailField()
    language = models.CharField(max_length=2)
    template_prefix = models.CharField(max_length=100)
    context = models.JSONField(default=dict)
    created_at = models.DateTimeField(auto_now_add=True)

    def __str__(self) -> str:
        return f"{self.template_prefix} at {self.created_at}"
