import unicodedata
from datetime import date
from typing import Any

from django.utils import timezone
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from chorong.accounts.models import Language, Region, User
from chorong.accounts.serializers import validate_time_zone
from chorong.children.models import MAX_NAME_LENGTH, Child, CycleMonths, Reminder, Sex
from chorong.children.services import get_due_date
from chorong.clinics.models import Clinic, District
from chorong.clinics.serializers import DistrictSerializer
from chorong.common.errors import FieldErrorCode
from chorong.common.roles import APP_ROLES
from chorong.common.serializers import serialize_output
from chorong.privacy.models import DeletionStatus
from chorong.screenings.serializers import VisionTestSerializer

MIN_BIRTH_DATE = date(1900, 1, 1)
# Unicode general categories: format characters, nonspacing marks and spaces.
INVISIBLE_CATEGORIES = ("Cf", "Mn", "Zs")


class UserClinicSerializer(serializers.ModelSerializer[Clinic]):
    class Meta:
        model = Clinic
        fields = ("id", "name")
        read_only_fields = fields


class UserSerializer(serializers.ModelSerializer[User]):
    role = serializers.ChoiceField(APP_ROLES, read_only=True)
    district = DistrictSerializer(read_only=True, allow_null=True)
    clinic_id = serializers.UUIDField(read_only=True, allow_null=True)
    clinic = UserClinicSerializer(read_only=True, allow_null=True)
    deletion_status = serializers.ChoiceField(
        DeletionStatus.choices, source="deletion_request.status", read_only=True, allow_null=True
    )

    class Meta:
        model = User
        fields = (
            "id",
            "email",
            "role",
            "region",
            "district",
            "language",
            "time_zone",
            "push_token",
            "clinic_id",
            "clinic",
            "deletion_status",
            "created_at",
        )
        read_only_fields = fields


class UserUpdateSerializer(serializers.Serializer[Any]):
    region = serializers.ChoiceField(Region.choices)
    district = serializers.CharField(allow_null=True, help_text="A district code.")
    language = serializers.ChoiceField(Language.choices)
    time_zone = serializers.CharField(validators=[validate_time_zone])
    push_token = serializers.CharField(max_length=512, allow_null=True)

    def validate_district(self, code: str | None) -> District | None:
        district = District.objects.filter(code=code).first()
        if code and district is None:
            raise serializers.ValidationError(
                "No district has this code.", FieldErrorCode.DOES_NOT_EXIST
            )
        return district


class ChildSerializer(serializers.ModelSerializer[Child]):
    guardian_id = serializers.UUIDField(read_only=True)
    next_due_date = serializers.SerializerMethodField()
    latest_completed_test = serializers.SerializerMethodField()

    class Meta:
        model = Child
        fields = (
            "id",
            "guardian_id",
            "name",
            "birth_date",
            "sex",
            "wears_glasses",
            "cycle_months",
            "next_due_date",
            "latest_completed_test",
            "created_at",
        )
        read_only_fields = fields

    def get_next_due_date(self, child: Child) -> date:
        return get_due_date(child)

    @extend_schema_field(VisionTestSerializer(allow_null=True))
    def get_latest_completed_test(self, child: Any) -> dict[str, Any] | None:
        # Prefetched by get_children_with_latest_test.
        tests = child.latest_completed_tests
        return serialize_output(VisionTestSerializer, tests[0]) if tests else None


class ChildUpdateSerializer(serializers.Serializer[Any]):
    name = serializers.CharField(max_length=MAX_NAME_LENGTH)
    birth_date = serializers.DateField()
    sex = serializers.ChoiceField(Sex.choices, required=False, allow_null=True)
    wears_glasses = serializers.BooleanField()
    cycle_months = serializers.ChoiceField(CycleMonths.choices, required=False)

    def validate_name(self, name: str) -> str:
        if any(unicodedata.category(character) == "Cc" for character in name):
            raise serializers.ValidationError("Must not contain a line break or control character.")
        if all(unicodedata.category(character) in INVISIBLE_CATEGORIES for character in name):
            raise serializers.ValidationError(
                "Must have a visible character.", FieldErrorCode.BLANK
            )
        return name

    def validate_birth_date(self, birth_date: date) -> date:
        if birth_date > self.context["guardian"].get_local_date(timezone.now()):
            raise serializers.ValidationError(
                "Must not be in the future.", FieldErrorCode.FUTURE_DATE
            )
        if birth_date < MIN_BIRTH_DATE:
            raise serializers.ValidationError(
                f"Must not be before {MIN_BIRTH_DATE}.", FieldErrorCode.MIN_VALUE
            )
        return birth_date


class ChildCreateSerializer(ChildUpdateSerializer):
    id = serializers.UUIDField(required=False)


class ReminderSerializer(serializers.ModelSerializer[Reminder]):
    child_id = serializers.UUIDField(read_only=True)

    class Meta:
        model = Reminder
        fields = ("id", "child_id", "kind", "send_at", "sent", "appointment_id")
        read_only_fields = fields
