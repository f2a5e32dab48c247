"""Queries behind a coordinator's day view and statistics."""

from dataclasses import dataclass
from datetime import date, timedelta
from typing import Any
from uuid import UUID

from django.db.models import Count, OuterRef, Q, QuerySet, Subquery
from django.db.models.functions import TruncDate
from django.utils import timezone

from chorong.appointments.models import SLOT_HOLDING_STATUSES, Appointment, AppointmentStatus
from chorong.clinics.models import CLINIC_TIME_ZONE, Slot


def list_slots(clinic_id: UUID, day: date | None) -> QuerySet[Slot]:
    """Return the slots of `day`, or all future ones, each with its holder's `appointment_id`."""
    slots = Slot.objects.filter(clinic=clinic_id)
    slots = slots.filter_dates(day, day) if day else slots.filter(starts_at__gt=timezone.now())
    holder = Appointment.objects.filter(slot=OuterRef("id"), status__in=SLOT_HOLDING_STATUSES)
    return slots.annotate(appointment_id=Subquery(holder.values("id"))).order_by("starts_at")


def count_slots_by_day(clinic_id: UUID, start_date: date, end_date: date) -> QuerySet[Slot, Any]:
    return (
        Slot.objects.filter(clinic=clinic_id)
        .filter_dates(start_date, end_date)
        .values(date=TruncDate("starts_at", tzinfo=CLINIC_TIME_ZONE))
        .annotate(
            free_count=Count("id", filter=Q(taken=False)),
            taken_count=Count("id", filter=Q(taken=True)),
        )
        .order_by("date")
    )


@dataclass(frozen=True)
class CoordinatorStatistics:
    to_answer_count: int
    today_count: int
    open_slot_count: int


def get_coordinator_statistics(clinic_id: UUID) -> CoordinatorStatistics:
    now = timezone.now()
    day_start = now.astimezone(CLINIC_TIME_ZONE).replace(hour=0, minute=0, second=0, microsecond=0)
    counts = Appointment.objects.filter(clinic=clinic_id, starts_at__gte=day_start).aggregate(
        to_answer_count=Count("id", filter=Q(status=AppointmentStatus.REQUESTED)),
        today_count=Count(
            "id",
            filter=Q(
                status__in=[AppointmentStatus.CONFIRMED, AppointmentStatus.COMPLETED],
                starts_at__lt=day_start + timedelta(days=1),
            ),
        ),
    )
    open_slot_count = Slot.objects.filter(clinic=clinic_id).filter_bookable(now).count()
    return CoordinatorStatistics(**counts, open_slot_count=open_slot_count)
