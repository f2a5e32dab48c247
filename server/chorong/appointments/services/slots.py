from collections.abc import Collection, Iterator
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from uuid import UUID

from django.db import transaction
from django.utils import timezone
from rest_framework.exceptions import NotFound

from chorong.appointments.models import Appointment
from chorong.clinics.models import CLINIC_TIME_ZONE, Clinic, Slot, SlotQuerySet
from chorong.common.errors import ConflictError, ErrorCode
from chorong.events.publishing import publish_slots_changed


def take_slot(candidates: SlotQuerySet, slot_id: UUID) -> Slot:
    """Lock a bookable slot and mark it taken. Must run in the transaction that stores its holder.

    A slot that was deleted or is too soon gets the same error as a taken one, since the client's
    remedy is the same: choose another.
    """
    slot = (
        candidates.filter_bookable(timezone.now())
        .select_for_update(of=("self",))
        .filter(id=slot_id)
        .first()
    )
    if slot is None:
        raise ConflictError(
            ErrorCode.SLOT_TAKEN, f"slotId {slot_id} is taken or no longer offered."
        )
    slot.taken = True
    slot.save(update_fields=["taken"])
    publish_slots_changed(clinic_ids=[slot.clinic_id])
    return slot


def release_slots(appointments: Collection[Appointment]) -> None:
    slot_ids = [appointment.slot_id for appointment in appointments if appointment.slot_id]
    Slot.objects.filter(id__in=slot_ids).update(taken=False)
    publish_slots_changed(clinic_ids={appointment.clinic_id for appointment in appointments})


@transaction.atomic
def create_slot(*, clinic_id: UUID, slot_id: UUID, starts_at: datetime, duration_min: int) -> Slot:
    """Add one slot. A retry with the same `slot_id` returns the original."""
    ends_at = starts_at + timedelta(minutes=duration_min)
    _insert_slots(
        clinic_id, [Slot(id=slot_id, clinic_id=clinic_id, starts_at=starts_at, ends_at=ends_at)]
    )
    slot = Slot.objects.filter(id=slot_id, clinic_id=clinic_id).first()
    if slot is None:
        raise ConflictError(
            ErrorCode.SLOT_OVERLAP,
            f"{starts_at.isoformat()} to {ends_at.isoformat()} overlaps another slot.",
        )
    return slot


@transaction.atomic
def delete_slot(*, clinic_id: UUID, slot_id: UUID) -> None:
    slot = Slot.objects.select_for_update().filter(id=slot_id, clinic_id=clinic_id).first()
    if slot is None:
        raise NotFound(f"No slot with id {slot_id}.")
    if slot.taken:
        raise ConflictError(ErrorCode.SLOT_TAKEN, f"Slot {slot_id} is held by an appointment.")
    slot.delete()
    publish_slots_changed(clinic_ids=[clinic_id])


@dataclass(frozen=True)
class WeeklyPattern:
    """Back-to-back slots within each time range. Dates are inclusive and in CLINIC_TIME_ZONE."""

    weekdays: Collection[int]  # ISO 8601: Monday is 1.
    time_ranges: Collection[tuple[time, time]]
    duration_min: int
    start_date: date
    end_date: date
    excluded_dates: Collection[date] = ()

    def generate_intervals(self) -> Iterator[tuple[datetime, datetime]]:
        duration = timedelta(minutes=self.duration_min)
        for day in self._generate_days():
            for start_time, end_time in self.time_ranges:
                starts_at = datetime.combine(day, start_time, CLINIC_TIME_ZONE)
                range_end = datetime.combine(day, end_time, CLINIC_TIME_ZONE)
                while starts_at + duration <= range_end:
                    yield starts_at, starts_at + duration
                    starts_at += duration

    def _generate_days(self) -> Iterator[date]:
        for day_offset in range((self.end_date - self.start_date).days + 1):
            day = self.start_date + timedelta(days=day_offset)
            if day.isoweekday() in self.weekdays and day not in self.excluded_dates:
                yield day


@dataclass(frozen=True)
class WeeklyPatternResult:
    created_count: int
    skipped_count: int


@transaction.atomic
def create_weekly_slots(*, clinic_id: UUID, pattern: WeeklyPattern) -> WeeklyPatternResult:
    """Add the pattern's slots, skipping those in the past or overlapping an existing slot."""
    now = timezone.now()
    intervals = list(pattern.generate_intervals())
    slots = [
        Slot(clinic_id=clinic_id, starts_at=starts_at, ends_at=ends_at)
        for starts_at, ends_at in intervals
        if starts_at > now
    ]
    _insert_slots(clinic_id, slots)
    created_count = Slot.objects.filter(id__in=[slot.id for slot in slots]).count()
    return WeeklyPatternResult(created_count, skipped_count=len(intervals) - created_count)


def _insert_slots(clinic_id: UUID, slots: list[Slot]) -> None:
    """Insert the slots that violate neither the primary key nor the slot_no_overlap constraint."""
    # Concurrent inserts under an exclusion constraint can deadlock; the lock serializes them.
    Clinic.objects.select_for_update(no_key=True).get(id=clinic_id)
    Slot.objects.bulk_create(slots, ignore_conflicts=True)
    publish_slots_changed(clinic_ids=[clinic_id])
