import uuid
from datetime import date, datetime, timedelta
from typing import Any

from django.utils import timezone
from rest_framework import serializers

from chorong.appointments.services.slots import WeeklyPattern
from chorong.clinics.models import CLINIC_TIME_ZONE, Slot
from chorong.clinics.serializers import SlotSerializer
from chorong.common.errors import FieldErrorCode

MIN_DURATION_MIN, MAX_DURATION_MIN = 5, 240
MAX_DAYS_AHEAD = 366
MAX_DATE_RANGE_DAYS = 186
MAX_PATTERN_SLOT_COUNT = 5000
MAX_TIME_RANGE_COUNT = 6


class SchedulingDateField(serializers.DateField):
    """A date within MAX_DAYS_AHEAD days of today, in either direction."""

    def to_internal_value(self, value: date | str) -> date:
        day = super().to_internal_value(value)
        if abs(day - timezone.localdate(timezone=CLINIC_TIME_ZONE)).days > MAX_DAYS_AHEAD:
            raise serializers.ValidationError(
                f"{day} is more than {MAX_DAYS_AHEAD} days from today."
            )
        return day


class ClinicDateTimeField(serializers.DateTimeField):
    """Reads a time without an offset in CLINIC_TIME_ZONE."""

    timezone = CLINIC_TIME_ZONE

    def enforce_timezone(self, value: datetime) -> datetime:
        try:
            return super().enforce_timezone(value)
        except OverflowError:
            # DRF catches this only for a time with an offset.
            self.fail("overflow")


class SlotQuerySerializer(serializers.Serializer[Any]):
    date = SchedulingDateField(
        required=False, help_text="A day in Asia/Seoul. When omitted, every future slot."
    )


class DateRangeSerializer(serializers.Serializer[Any]):
    start_date = SchedulingDateField()
    end_date = SchedulingDateField(
        help_text=f"Inclusive; the range spans at most {MAX_DATE_RANGE_DAYS} days."
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        day_count = (attrs["end_date"] - attrs["start_date"]).days + 1
        if not 1 <= day_count <= MAX_DATE_RANGE_DAYS:
            raise serializers.ValidationError(
                {"end_date": f"Must be 0 to {MAX_DATE_RANGE_DAYS - 1} days after startDate."},
            )
        return attrs


class ScheduleSlotSerializer(SlotSerializer):
    appointment_id = serializers.UUIDField(
        read_only=True, allow_null=True, help_text="The appointment that holds a taken slot."
    )

    class Meta:
        model = Slot
        fields = (*SlotSerializer.Meta.fields, "appointment_id")
        read_only_fields = fields


class SlotDaySerializer(serializers.Serializer[Any]):
    date = serializers.DateField()
    free_count = serializers.IntegerField()
    taken_count = serializers.IntegerField()


class NewSlotSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField(
        source="slot_id",
        default=uuid.uuid4,
        help_text="Chosen by the client; a retry returns the original.",
    )
    starts_at = ClinicDateTimeField()
    duration_min = serializers.IntegerField(min_value=MIN_DURATION_MIN, max_value=MAX_DURATION_MIN)

    def validate_starts_at(self, starts_at: datetime) -> datetime:
        now = timezone.now()
        if starts_at <= now:
            raise serializers.ValidationError(
                "Must be in the future.", code=FieldErrorCode.MIN_VALUE
            )
        if starts_at > now + timedelta(days=MAX_DAYS_AHEAD):
            raise serializers.ValidationError(
                f"Must be at most {MAX_DAYS_AHEAD} days ahead.", code=FieldErrorCode.MAX_VALUE
            )
        return starts_at


class TimeRangeSerializer(serializers.Serializer[Any]):
    start_time = serializers.TimeField(input_formats=["%H:%M", "%H:%M:%S"], help_text="HH:MM")
    end_time = serializers.TimeField(input_formats=["%H:%M", "%H:%M:%S"], help_text="HH:MM")

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["end_time"] <= attrs["start_time"]:
            raise serializers.ValidationError(
                {"end_time": "Must be after startTime."}, code=FieldErrorCode.MIN_VALUE
            )
        return attrs


class WeeklyPatternSerializer(DateRangeSerializer):
    """Back-to-back slots within each time range. Dates and times are in Asia/Seoul."""

    weekdays = serializers.ListField(
        child=serializers.IntegerField(min_value=1, max_value=7),
        min_length=1,
        max_length=7,
        help_text="ISO 8601: Monday is 1 and Sunday is 7.",
    )
    time_ranges = serializers.ListField(
        child=TimeRangeSerializer(), min_length=1, max_length=MAX_TIME_RANGE_COUNT
    )
    duration_min = serializers.IntegerField(min_value=MIN_DURATION_MIN, max_value=MAX_DURATION_MIN)
    excluded_dates = serializers.ListField(
        child=serializers.DateField(), required=False, max_length=MAX_DATE_RANGE_DAYS
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        values = super().validate(attrs)
        values["time_ranges"] = [
            (item["start_time"], item["end_time"]) for item in values["time_ranges"]
        ]
        pattern = WeeklyPattern(**values)
        slot_count = sum(1 for _ in pattern.generate_intervals())
        if slot_count > MAX_PATTERN_SLOT_COUNT:
            message = f"The pattern has {slot_count} slots; the limit is {MAX_PATTERN_SLOT_COUNT}."
            raise serializers.ValidationError({"end_date": message}, code=FieldErrorCode.MAX_VALUE)
        return {"pattern": pattern}


class WeeklyPatternResultSerializer(serializers.Serializer[Any]):
    created_count = serializers.IntegerField()
    skipped_count = serializers.IntegerField(
        help_text="Slots left out because they are in the past or overlap another."
    )


class CoordinatorStatisticsSerializer(serializers.Serializer[Any]):
    to_answer_count = serializers.IntegerField()
    today_count = serializers.IntegerField(
        help_text="Confirmed and completed appointments of today in Asia/Seoul."
    )
    open_slot_count = serializers.IntegerField(help_text="Slots that families can book now.")
