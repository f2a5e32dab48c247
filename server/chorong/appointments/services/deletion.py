from collections.abc import Iterable
from uuid import UUID

from django.db import transaction

from chorong.appointments.models import OPEN_STATUSES, AppointmentStatus, ClosureReason
from chorong.appointments.services.slots import release_slots
from chorong.appointments.services.transitions import close_appointments, lock_appointments
from chorong.children.models import Child


@transaction.atomic
def cancel_open_appointments(*, child_ids: Iterable[UUID]) -> None:
    """Cancel the children's open appointments, whatever their cancellation deadline.

    The children stay locked until the caller's transaction ends, so that no booking can be made
    between this call and their deletion.
    """
    children = list(
        Child.objects.select_for_update(no_key=True).filter(id__in=child_ids).order_by("id")
    )
    appointments = lock_appointments().filter(child__in=children, status__in=OPEN_STATUSES)
    if open_appointments := list(appointments):
        close_appointments(open_appointments, ClosureReason.DATA_DELETED)


def delete_appointments(*, child: Child) -> None:
    """Delete the child's appointments, and leave no slot taken without a holder."""
    cancel_open_appointments(child_ids=[child.id])
    release_slots(child.appointments.filter(status=AppointmentStatus.COMPLETED))
    child.appointments.all().delete()
