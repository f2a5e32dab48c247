from datetime import datetime

from celery import shared_task

from chorong.accounts.models import User
from chorong.appointments.models import Appointment
from chorong.clinics.models import CLINIC_TIME_ZONE
from chorong.common.after_commit import enqueue_after_commit
from chorong.common.mail import send_templated_mail
from chorong.common.roles import Role
from chorong.events.publishing import publish_appointment_changed


def notify_status_change(appointment: Appointment, *, is_clinic_action: bool) -> None:
    """After the commit, update both sides' open apps and queue the e-mails.

    The guardian gets an e-mail for every change, and the coordinators for those that their clinic
    did not make.
    """
    guardian_id = appointment.child.guardian_id
    publish_appointment_changed(
        appointment_id=appointment.id, guardian_id=guardian_id, clinic_id=appointment.clinic_id
    )

    recipient_ids = [guardian_id]
    if not is_clinic_action:
        recipient_ids += User.objects.filter(
            role=Role.COORDINATOR, clinic=appointment.clinic_id, is_active=True
        ).values_list("id", flat=True)
    # The task takes values, not the appointment's id: a deletion removes the row before it runs.
    change = appointment.closure_reason or appointment.status
    for recipient_id in recipient_ids:
        enqueue_after_commit(
            send_status_email, str(recipient_id), str(change), appointment.starts_at.isoformat()
        )


@shared_task(autoretry_for=(OSError,), retry_backoff=30, max_retries=10)
def send_status_email(recipient_id: str, change: str, starts_at: str) -> None:
    """Send a notice that holds the appointment's time, and no name, note or result.

    `change` is a ClosureReason, or an AppointmentStatus that has none.
    """
    recipient = User.objects.filter(id=recipient_id, is_active=True).first()
    if recipient is None:
        return
    local_start = datetime.fromisoformat(starts_at).astimezone(CLINIC_TIME_ZONE)
    send_templated_mail(
        template_prefix=f"appointments/email/{recipient.role}",
        email=recipient.email,
        language=recipient.language,
        context={"change": change, "starts_at": f"{local_start:%Y-%m-%d %H:%M}"},
    )
