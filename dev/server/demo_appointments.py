"""Invented families that fill the demo coordinator's inbox, and the demo family's bookings."""

from datetime import datetime, time, timedelta
from typing import Any

import time_machine
from django.utils import timezone

from chorong.accounts.models import User
from chorong.appointments.models import AppointmentStatus, ClosureReason
from chorong.appointments.tests.factories import AppointmentFactory
from chorong.children.models import Child, Sex
from chorong.children.reminders import schedule_appointment_reminder
from chorong.children.tests.factories import ChildFactory
from chorong.clinics.models import CLINIC_TIME_ZONE, Clinic, Slot
from chorong.screenings.models import VisionTest
from chorong.screenings.tests.factories import run_screening

# (name, sex, age, right acuity, left acuity, status, days from today, hour, note)
INBOX = (
    ("김서윤", Sex.FEMALE, 6, 0.4, 1.0, "requested", 1, 14, "TV를 볼 때 눈을 자주 찡그려요."),
    ("이민준", Sex.MALE, 8, 0.6, 0.7, "requested", 2, 11, ""),
    ("박하은", Sex.FEMALE, 4, 0.3, 0.4, "requested", 3, 10, "낯을 많이 가려요. 오전이 좋아요."),
    ("Oliver", Sex.MALE, 9, 0.5, 0.5, "requested", 4, 16, "We would prefer English, please."),
    ("최지우", Sex.FEMALE, 5, 0.7, 0.4, "proposed", 3, 15, "피곤하면 왼쪽 눈이 바깥으로 돌아가요."),
    ("정도윤", Sex.MALE, 7, 0.5, 0.6, "confirmed", 0, 15, "칠판 글씨가 잘 안 보인대요."),
    ("강수아", Sex.FEMALE, 10, 0.3, 0.3, "confirmed", 0, 16, ""),
    ("조시우", Sex.MALE, 6, 0.9, 0.6, "confirmed", 2, 15, ""),
    ("윤예린", Sex.FEMALE, 7, 0.4, 0.5, "completed", -2, 10, ""),
    ("장주원", Sex.MALE, 5, 0.6, 0.6, "cancelled", -4, 11, ""),
)


def create_demo_appointments(guardian: User) -> None:
    """Store the rows directly, so that loading demo data sends no e-mail."""
    coordinated_clinic = Clinic.objects.get(hira_code="DEMO1")
    for index, row in enumerate(INBOX, start=1):
        name, sex, age_years, right_acuity, left_acuity, status, day_offset, hour, note = row
        child = ChildFactory(
            guardian__email=f"family{index}@example.com", name=name, sex=sex, age_years=age_years
        )
        with time_machine.travel(timezone.now() - timedelta(days=1 - min(day_offset, 0))):
            run_screening(child, right_acuity, left_acuity)
        _create_appointment(
            child,
            _get_slot(coordinated_clinic, day_offset, hour),
            status,
            note=note,
            contact_phone=f"010-0000-{index:04}" if index % 2 else "",
            closure_reason=ClosureReason.GUARDIAN_CANCELLED if status == "cancelled" else None,
        )

    older_child, younger_child = guardian.children.order_by("birth_date")
    other_clinic = Clinic.objects.get(hira_code="DEMO2")
    _create_appointment(older_child, _get_slot(coordinated_clinic, 5, 10), "proposed")
    _create_appointment(younger_child, _get_slot(other_clinic, 11, 16), "confirmed")
    _create_appointment(younger_child, _get_slot(other_clinic, -160, 11), "completed")


def _get_slot(clinic: Clinic, day_offset: int, hour: int) -> Slot:
    day = timezone.localdate(timezone=CLINIC_TIME_ZONE) + timedelta(days=day_offset)
    starts_at = datetime.combine(day, time(hour), CLINIC_TIME_ZONE)
    slot, _ = clinic.slots.get_or_create(
        starts_at=starts_at, defaults={"ends_at": starts_at + timedelta(minutes=30)}
    )
    return slot


def _create_appointment(child: Child, slot: Slot, status: str, **fields: Any) -> None:
    if status == AppointmentStatus.PROPOSED:
        fields["requested_starts_at"] = slot.starts_at - timedelta(days=1, hours=-1)
    appointment = AppointmentFactory(
        child=child,
        test=VisionTest.objects.filter_completed().filter(child=child).first(),
        clinic=slot.clinic,
        slot=slot,
        status=status,
        **fields,
    )
    if status == AppointmentStatus.CONFIRMED:
        schedule_appointment_reminder(
            child_id=child.id, appointment_id=appointment.id, starts_at=slot.starts_at
        )
