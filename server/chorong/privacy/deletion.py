"""Deletes a child or a whole account, with every row and file."""

from uuid import UUID

from django.db import transaction
from django.utils import timezone

from chorong.accounts.models import SignInCode, User
from chorong.accounts.sessions import close_session_sockets, revoke_user_sessions
from chorong.appointments.services.deletion import cancel_open_appointments, delete_appointments
from chorong.children.models import Reminder
from chorong.children.services import lock_child
from chorong.outbox.services import build_mail, queue_mails
from chorong.privacy.models import DeletionRequest, DeletionStatus
from chorong.screenings.frames import delete_frames
from chorong.screenings.models import EyeCheckFrame


@transaction.atomic
def delete_child(*, guardian: User, child_id: UUID) -> None:
    child = lock_child(guardian=guardian, child_id=child_id)
    delete_appointments(child=child)
    # Evaluating the query locks the tests, so no frame can be added from here on.
    tests = list(child.tests.select_for_update(no_key=True))
    delete_frames(EyeCheckFrame.objects.filter(test__in=tests))
    child.delete()


@transaction.atomic
def request_deletion(*, user: User) -> DeletionRequest:
    """Cancel open appointments and end access, except to the request's status. Idempotent."""
    deletion_request, is_created = DeletionRequest.objects.get_or_create(user=user)
    if is_created:
        User.objects.filter(id=user.id).update(deletion_requested_at=deletion_request.requested_at)
        cancel_open_appointments(child_ids=user.children.values_list("id", flat=True))
        Reminder.objects.filter(child__guardian=user).delete()
        for session in user.sessions.all():
            close_session_sockets(session=session)
    return deletion_request


@transaction.atomic
def complete_deletion(*, deletion_request_id: UUID) -> None:
    """Delete the account. If this is interrupted, the request stays pending and can be repeated."""
    deletion_request = DeletionRequest.objects.select_for_update().get(id=deletion_request_id)
    if deletion_request.status == DeletionStatus.DONE:
        return

    if user := deletion_request.user:
        _delete_account(user)
    deletion_request.user = None
    deletion_request.status = DeletionStatus.DONE
    deletion_request.completed_at = timezone.now()
    deletion_request.save()


def _delete_account(user: User) -> None:
    for child_id in user.children.order_by("id").values_list("id", flat=True):
        delete_child(guardian=user, child_id=child_id)
    revoke_user_sessions(user=user)
    SignInCode.objects.filter(email=user.email).delete()
    mail = build_mail(
        recipient=user, template_prefix="privacy/account_deleted", outlives_account=True
    )
    queue_mails([mail])
    user.delete()
