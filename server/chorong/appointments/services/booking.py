"""Creation of appointments.

Every service locks rows in the order child, appointment, slot, so no two can deadlock.
"""

from datetime import datetime
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from chorong.accounts.models import User
from chorong.appointments.models import (
    MIN_RESPONSE_LEAD_TIME,
    OPEN_STATUSES,
    RESPONSE_TIMEOUT,
    Appointment,
)
from chorong.appointments.notifications import notify_status_changes
from chorong.appointments.services.slots import take_slot
from chorong.children.models import Child
from chorong.children.services import lock_child
from chorong.clinics.models import Slot
from chorong.common.errors import ConflictError, ErrorCode, IdConflictError
from chorong.screenings.models import VisionTest

MAX_OPEN_APPOINTMENTS_PER_CHILD = 5


@transaction.atomic
def book_appointment(
    *,
    guardian: User,
    appointment_id: UUID,
    child_id: UUID,
    slot_id: UUID,
    test_id: UUID | None = None,
    note: str = "",
    contact_phone: str = "",
    share_photos: bool = False,
) -> Appointment:
    """Request `slot_id` for a child. A retry with the same id returns the original."""
    # The lock serializes retries of one request, and booking against deletion of the child.
    child = lock_child(guardian=guardian, child_id=child_id)

    if original := Appointment.objects.select_related("child").filter(id=appointment_id).first():
        if original.child.guardian_id != guardian.id:
            raise IdConflictError
        return original

    test = _get_attached_test(child, test_id)
    _check_open_appointment_limit(child)
    slot = take_slot(Slot.objects.filter(clinic__active=True), slot_id)
    appointment = Appointment.objects.create(
        id=appointment_id,
        child=child,
        test=test,
        clinic_id=slot.clinic_id,
        slot=slot,
        starts_at=slot.starts_at,
        ends_at=slot.ends_at,
        requested_starts_at=slot.starts_at,
        response_deadline=compute_response_deadline(slot),
        note=note,
        contact_phone=contact_phone,
        share_photos=share_photos,
    )
    notify_status_changes([appointment], is_clinic_action=False)
    return appointment


def compute_response_deadline(slot: Slot) -> datetime:
    return min(timezone.now() + RESPONSE_TIMEOUT, slot.starts_at - MIN_RESPONSE_LEAD_TIME)


def _get_attached_test(child: Child, test_id: UUID | None) -> VisionTest:
    tests = child.tests.filter_completed()
    if test_id:
        tests = tests.filter(id=test_id)
    test = tests.first()
    if test is None:
        raise ConflictError(
            ErrorCode.COMPLETED_TEST_REQUIRED,
            f"Child {child.id} has no completed test"
            + (f" with testId {test_id}." if test_id else "."),
        )
    return test


def _check_open_appointment_limit(child: Child) -> None:
    open_count = Appointment.objects.filter(child=child, status__in=OPEN_STATUSES).count()
    if open_count >= MAX_OPEN_APPOINTMENTS_PER_CHILD:
        raise ConflictError(
            ErrorCode.TOO_MANY_OPEN_APPOINTMENTS,
            f"A child can have at most {MAX_OPEN_APPOINTMENTS_PER_CHILD} open appointments.",
        )
