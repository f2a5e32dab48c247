from datetime import datetime

from chorong.accounts.models import User
from chorong.appointments.models import Appointment
from chorong.clinics.models import CLINIC_TIME_ZONE
from chorong.events.publishing import publish_appointment_changed
from chorong.outbox.services import queue_mail


def notify_status_change(appointment: Appointment, *, is_clinic_action: bool) -> None:
    """Queue the e-mails, and update both sides' open apps after the commit.

    The guardian gets an e-mail for every change, and the coordinators for those that their clinic
    did not make.
    """
    guardian = appointment.child.guardian
    publish_appointment_changed(
        appointment_id=appointment.id, guardian_id=guardian.id, clinic_id=appointment.clinic_id
    )

    recipients = [guardian]
    if not is_clinic_action:
        recipients += User.objects.filter(
            clinic=appointment.clinic_id, is_active=True, deletion_requested_at=None
        )
    change = appointment.closure_reason or appointment.status
    for recipient in recipients:
        queue_status_mail(recipient=recipient, change=change, starts_at=appointment.starts_at)


def queue_status_mail(*, recipient: User, change: str, starts_at: datetime) -> None:
    """Queue a notice that holds the appointment's time, and no name, note or result.

    `change` is a ClosureReason, or an AppointmentStatus that has none.
    """
    local_start = starts_at.astimezone(CLINIC_TIME_ZONE)
    queue_mail(
        recipient=recipient,
        template_prefix=f"appointments/email/{recipient.role}",
        context={"change": change, "starts_at": f"{local_start:%Y-%m-%d %H:%M}"},
    )
