from collections.abc import Sequence
from datetime import datetime

from chorong.accounts.models import User
from chorong.appointments.models import Appointment
from chorong.clinics.models import CLINIC_TIME_ZONE
from chorong.common.after_commit import publish_after_commit
from chorong.events.publishing import build_appointment_messages
from chorong.outbox.models import QueuedMail
from chorong.outbox.services import build_mail, queue_mails


def notify_status_changes(appointments: Sequence[Appointment], *, is_clinic_action: bool) -> None:
    """Queue the e-mails, and update both sides' open apps after the commit.

    The guardian gets an e-mail for every change, and the coordinators for those that their clinic
    did not make.
    """
    coordinators = [] if is_clinic_action else _list_coordinators(appointments)
    messages, mails = [], []
    for appointment in appointments:
        guardian, clinic_id = appointment.child.guardian, appointment.clinic_id
        messages += build_appointment_messages(
            appointment_id=appointment.id, guardian_id=guardian.id, clinic_id=clinic_id
        )
        recipients = [guardian, *(user for user in coordinators if user.clinic_id == clinic_id)]
        change = appointment.closure_reason or appointment.status
        mails += [
            build_status_mail(recipient=recipient, change=change, starts_at=appointment.starts_at)
            for recipient in recipients
        ]
    publish_after_commit(messages)
    queue_mails(mails)


def _list_coordinators(appointments: Sequence[Appointment]) -> list[User]:
    clinic_ids = {appointment.clinic_id for appointment in appointments}
    return list(
        User.objects.filter(clinic__in=clinic_ids, is_active=True, deletion_requested_at=None)
    )


def build_status_mail(*, recipient: User, change: str, starts_at: datetime) -> QueuedMail:
    """Build a notice that holds the appointment's time, and no name, note or result.

    `change` is a ClosureReason, or an AppointmentStatus that has none.
    """
    local_start = starts_at.astimezone(CLINIC_TIME_ZONE)
    return build_mail(
        recipient=recipient,
        template_prefix=f"appointments/email/{recipient.role}",
        context={"change": change, "starts_at": f"{local_start:%Y-%m-%d %H:%M}"},
    )
