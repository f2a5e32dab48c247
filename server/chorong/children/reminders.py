from datetime import datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from django.utils import timezone

from chorong.children.dates import compute_age_years, is_eligible_age
from chorong.children.models import Child, Reminder, ReminderKind

DUE_REMINDER_LOCAL_TIME = time(10, 0)
DUE_REMINDER_LEAD_TIMES = {
    ReminderKind.DUE_IN_7_DAYS: timedelta(days=7),
    ReminderKind.DUE_TODAY: timedelta(days=0),
}
APPOINTMENT_REMINDER_LEAD_TIME = timedelta(hours=24)


def reschedule_due_reminders(*, child: Child) -> None:
    """Delete and re-create due7d and due0d. The caller holds the lock on `child`."""
    child.reminders.filter(kind__in=DUE_REMINDER_LEAD_TIMES).delete()

    age_when_due = compute_age_years(birth_date=child.birth_date, on_date=child.next_due_date)
    if not is_eligible_age(age_when_due):
        return

    time_zone = ZoneInfo(child.guardian.time_zone)
    for kind, lead_time in DUE_REMINDER_LEAD_TIMES.items():
        send_date = child.next_due_date - lead_time
        send_at = datetime.combine(send_date, DUE_REMINDER_LOCAL_TIME, tzinfo=time_zone)
        _create_future_reminder(child_id=child.id, kind=kind, send_at=send_at)


def schedule_appointment_reminder(
    *, child_id: UUID, appointment_id: UUID, starts_at: datetime
) -> None:
    cancel_appointment_reminders(appointment_ids=[appointment_id])
    _create_future_reminder(
        child_id=child_id,
        kind=ReminderKind.APPOINTMENT_IN_24_HOURS,
        send_at=starts_at - APPOINTMENT_REMINDER_LEAD_TIME,
        appointment_id=appointment_id,
    )


def cancel_appointment_reminders(*, appointment_ids: list[UUID]) -> None:
    Reminder.objects.filter(appointment_id__in=appointment_ids).delete()


def _create_future_reminder(
    *, child_id: UUID, kind: ReminderKind, send_at: datetime, appointment_id: UUID | None = None
) -> None:
    if send_at > timezone.now():
        Reminder.objects.create(
            child_id=child_id, kind=kind, send_at=send_at, appointment_id=appointment_id
        )
