from typing import Any

from rest_framework import serializers

from chorong.appointments.models import (
    MAX_DECLINE_REASON_LENGTH,
    MAX_NOTE_LENGTH,
    Appointment,
    ClosureReason,
)
from chorong.appointments.selectors import AppointmentFilter
from chorong.children.models import Child
from chorong.clinics.serializers import ClinicSerializer
from chorong.screenings.models import EyeCheckFrame
from chorong.screenings.serializers import VisionTestSerializer


class AppointmentChildSerializer(serializers.ModelSerializer[Child]):
    class Meta:
        model = Child
        fields = ("id", "name", "birth_date", "sex", "wears_glasses")
        read_only_fields = fields


class AppointmentSlotSerializer(serializers.Serializer[Appointment]):
    """The current time of the appointment: the proposed one, once the clinic has proposed."""

    starts_at = serializers.DateTimeField(read_only=True)
    duration_min = serializers.IntegerField(read_only=True)


class GuardianContactSerializer(serializers.Serializer[Appointment]):
    email = serializers.EmailField(source="child.guardian.email", read_only=True)
    phone = serializers.CharField(
        source="contact_phone", read_only=True, help_text="Empty when the guardian gave none."
    )


class AppointmentSerializer(serializers.ModelSerializer[Appointment]):
    child_id = serializers.UUIDField(read_only=True)
    test_id = serializers.UUIDField(read_only=True)
    clinic_id = serializers.UUIDField(read_only=True)
    slot_id = serializers.UUIDField(
        read_only=True, allow_null=True, help_text="Null once a freed slot has been deleted."
    )
    child = AppointmentChildSerializer(read_only=True)
    test = VisionTestSerializer(read_only=True)
    clinic = ClinicSerializer(read_only=True)
    slot = AppointmentSlotSerializer(source="*", read_only=True)
    guardian_contact = GuardianContactSerializer(source="*", read_only=True)
    closure_reason = serializers.ChoiceField(ClosureReason.choices, read_only=True, allow_null=True)
    cancellation_deadline = serializers.DateTimeField(
        read_only=True, help_text="The last instant at which the guardian can cancel."
    )

    class Meta:
        model = Appointment
        fields = (
            "id",
            "status",
            "child_id",
            "test_id",
            "clinic_id",
            "slot_id",
            "child",
            "test",
            "clinic",
            "slot",
            "guardian_contact",
            "note",
            "share_photos",
            "requested_starts_at",
            "proposed_starts_at",
            "closure_reason",
            "decline_reason",
            "cancellation_deadline",
            "response_deadline",
            "created_at",
            "updated_at",
        )
        read_only_fields = fields
        extra_kwargs = {
            "decline_reason": {
                "help_text": "The clinic's text, when closureReason is clinicDeclined."
            },
            "response_deadline": {"help_text": "When an unanswered request or proposal expires."},
        }


class AppointmentQuerySerializer(serializers.Serializer[Any]):
    filter = serializers.ChoiceField(
        AppointmentFilter.choices,
        source="appointment_filter",
        required=False,
        help_text=(
            "requests: status requested. upcoming: for a guardian, open appointments and declined "
            "ones whose time is still ahead; for a coordinator, confirmed and proposed ones. "
            "past: all others, latest first."
        ),
    )
    search = serializers.CharField(
        required=False,
        allow_blank=True,
        max_length=100,
        help_text="Part of the child's name, the note, or the guardian's e-mail or phone.",
    )


class BookingSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField(
        source="appointment_id", help_text="Chosen by the client; a retry returns the original."
    )
    child_id = serializers.UUIDField()
    test_id = serializers.UUIDField(
        required=False, help_text="Defaults to the child's latest completed test."
    )
    slot_id = serializers.UUIDField()
    note = serializers.CharField(required=False, allow_blank=True, max_length=MAX_NOTE_LENGTH)
    contact_phone = serializers.RegexField(
        r"^(\+?[0-9][0-9 -]{6,18})?$", required=False, allow_blank=True
    )
    share_photos = serializers.BooleanField(required=False)


class ProposalSerializer(serializers.Serializer[Any]):
    slot_id = serializers.UUIDField()


class DeclineSerializer(serializers.Serializer[Any]):
    reason = serializers.CharField(max_length=MAX_DECLINE_REASON_LENGTH)


class SharedPhotoSerializer(serializers.ModelSerializer[EyeCheckFrame]):
    class Meta:
        model = EyeCheckFrame
        fields = ("id", "eye", "captured_at", "expires_at")
        read_only_fields = fields
