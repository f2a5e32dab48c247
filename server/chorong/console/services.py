from django.db import transaction

from chorong.accounts.models import User
from chorong.accounts.sessions import revoke_user_sessions
from chorong.common.roles import Role
from chorong.outbox.services import build_mail, queue_mails


@transaction.atomic
def invite_coordinator(*, coordinator: User) -> None:
    """Save a new or revoked coordinator as active, and e-mail them how to sign in."""
    coordinator.role = Role.COORDINATOR
    coordinator.is_active = True
    coordinator.set_unusable_password()
    coordinator.save()
    mail = build_mail(recipient=coordinator, template_prefix="console/invitation")
    queue_mails([mail])


@transaction.atomic
def revoke_coordinator(*, coordinator: User) -> None:
    """End the coordinator's sessions and WebSockets. The row stays for the access log."""
    coordinator.is_active = False
    coordinator.save(update_fields=["is_active"])
    revoke_user_sessions(user=coordinator)
