from collections.abc import Callable

from django.db import transaction
from django.db.models import Q
from django.utils import timezone

from chorong.appointments.models import (
    UNANSWERED_STATUSES,
    Appointment,
    AppointmentStatus,
    ClosureReason,
)
from chorong.appointments.notifications import notify_status_changes
from chorong.appointments.services.transitions import close_appointments, lock_appointments


def expire_unanswered_appointments() -> None:
    _process_each(
        Q(status__in=UNANSWERED_STATUSES, response_deadline__lte=timezone.now()),
        _expire_appointment,
    )


def complete_finished_appointments() -> None:
    _process_each(
        Q(status=AppointmentStatus.CONFIRMED, ends_at__lte=timezone.now()), _complete_appointment
    )


def _expire_appointment(appointment: Appointment) -> None:
    is_request = appointment.status == AppointmentStatus.REQUESTED
    close_appointments(
        [appointment],
        ClosureReason.REQUEST_EXPIRED if is_request else ClosureReason.PROPOSAL_EXPIRED,
    )


def _complete_appointment(appointment: Appointment) -> None:
    appointment.status = AppointmentStatus.COMPLETED
    appointment.save()
    notify_status_changes([appointment], is_clinic_action=True)


def _process_each(condition: Q, process: Callable[[Appointment], None]) -> None:
    """Use one transaction per appointment, and check `condition` again under its lock."""
    for appointment_id in Appointment.objects.filter(condition).values_list("id", flat=True):
        with transaction.atomic():
            if appointment := lock_appointments().filter(condition, id=appointment_id).first():
                process(appointment)
