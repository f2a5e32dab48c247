"""Status changes. Each one locks the appointment, checks its status and writes, atomically.

Callers check that the appointment is visible to the acting user.
"""

from collections.abc import Collection, Sequence
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone
from rest_framework.exceptions import NotFound

from chorong.appointments.models import (
    OPEN_STATUSES,
    Appointment,
    AppointmentStatus,
    ClosureReason,
)
from chorong.appointments.notifications import notify_status_changes
from chorong.appointments.services.booking import compute_response_deadline
from chorong.appointments.services.slots import release_slots, take_slot
from chorong.children.reminders import cancel_appointment_reminders, schedule_appointment_reminder
from chorong.clinics.models import Slot
from chorong.common.errors import ConflictError, ErrorCode

CANCELLATION_REASONS = (
    ClosureReason.GUARDIAN_CANCELLED,
    ClosureReason.PROPOSAL_REJECTED,
    ClosureReason.DATA_DELETED,
)


@transaction.atomic
def confirm_request(*, appointment_id: UUID) -> None:
    appointment = _lock_in_status(appointment_id, [AppointmentStatus.REQUESTED])
    _set_confirmed(appointment, is_clinic_action=True)


@transaction.atomic
def propose_time(*, appointment_id: UUID, slot_id: UUID) -> None:
    appointment = _lock_in_status(appointment_id, [AppointmentStatus.REQUESTED])
    slot = take_slot(Slot.objects.filter(clinic_id=appointment.clinic_id), slot_id)
    release_slots([appointment])
    appointment.status = AppointmentStatus.PROPOSED
    appointment.slot = slot
    appointment.starts_at = appointment.proposed_starts_at = slot.starts_at
    appointment.ends_at = slot.ends_at
    appointment.response_deadline = compute_response_deadline(slot)
    appointment.save()
    notify_status_changes([appointment], is_clinic_action=True)


@transaction.atomic
def decline_appointment(*, appointment_id: UUID, reason: str) -> None:
    appointment = _lock_in_status(appointment_id, OPEN_STATUSES)
    close_appointments([appointment], ClosureReason.CLINIC_DECLINED, decline_reason=reason)


@transaction.atomic
def accept_proposal(*, appointment_id: UUID) -> None:
    appointment = _lock_in_status(appointment_id, [AppointmentStatus.PROPOSED])
    _set_confirmed(appointment, is_clinic_action=False)


@transaction.atomic
def reject_proposal(*, appointment_id: UUID) -> None:
    appointment = _lock_in_status(appointment_id, [AppointmentStatus.PROPOSED])
    close_appointments([appointment], ClosureReason.PROPOSAL_REJECTED)


@transaction.atomic
def cancel_appointment(*, appointment_id: UUID) -> None:
    appointment = _lock_in_status(appointment_id, OPEN_STATUSES)
    if timezone.now() > appointment.cancellation_deadline:
        raise ConflictError(
            ErrorCode.CANCELLATION_DEADLINE_PASSED,
            f"Cancellation was possible until {appointment.cancellation_deadline.isoformat()}.",
        )
    close_appointments([appointment], ClosureReason.GUARDIAN_CANCELLED)


def close_appointments(
    appointments: Sequence[Appointment], reason: ClosureReason, decline_reason: str | None = None
) -> None:
    """Decline or cancel open appointments that the caller has locked, and free their slots."""
    is_cancellation = reason in CANCELLATION_REASONS
    status = AppointmentStatus.CANCELLED if is_cancellation else AppointmentStatus.DECLINED
    appointment_ids = [appointment.id for appointment in appointments]
    Appointment.objects.filter(id__in=appointment_ids).update(
        status=status,
        closure_reason=reason,
        decline_reason=decline_reason,
        response_deadline=None,
        updated_at=timezone.now(),
    )
    for appointment in appointments:
        appointment.status, appointment.closure_reason = status, reason
    release_slots(appointments)
    cancel_appointment_reminders(appointment_ids=appointment_ids)
    notify_status_changes(appointments, is_clinic_action=reason == ClosureReason.CLINIC_DECLINED)


def lock_appointments() -> QuerySet[Appointment]:
    """Return a queryset that locks the appointments it reads, and not their joined rows."""
    appointments = Appointment.objects.select_related("child__guardian")
    return appointments.select_for_update(of=("self",), no_key=True)


def _set_confirmed(appointment: Appointment, *, is_clinic_action: bool) -> None:
    appointment.status = AppointmentStatus.CONFIRMED
    appointment.response_deadline = None
    appointment.save()
    schedule_appointment_reminder(
        child_id=appointment.child_id,
        appointment_id=appointment.id,
        starts_at=appointment.starts_at,
    )
    notify_status_changes([appointment], is_clinic_action=is_clinic_action)


def _lock_in_status(appointment_id: UUID, allowed_statuses: Collection[str]) -> Appointment:
    appointment = lock_appointments().filter(id=appointment_id).first()
    if appointment is None:
        raise NotFound(f"No appointment with id {appointment_id}.")
    if appointment.status not in allowed_statuses:
        raise ConflictError(
            ErrorCode.INVALID_TRANSITION,
            f"status is {appointment.status}; expected {' or '.join(allowed_statuses)}.",
        )
    # The periodic jobs can be late; what they are about to close cannot change any more.
    deadline = appointment.response_deadline or appointment.ends_at
    if timezone.now() >= deadline:
        raise ConflictError(
            ErrorCode.INVALID_TRANSITION,
            f"The appointment could be changed until {deadline.isoformat()}.",
        )
    return appointment
