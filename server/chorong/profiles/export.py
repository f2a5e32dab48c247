"""A copy of everything that is stored about a guardian and their children."""

from base64 import b64encode
from typing import Any

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import OuterRef, Prefetch
from django.db.models.functions import JSONObject
from django.utils import timezone
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from chorong.accounts.models import Consent, User
from chorong.appointments.services.export import export_appointments
from chorong.children.models import Reminder
from chorong.profiles.serializers import ChildSerializer, ReminderSerializer, UserSerializer
from chorong.profiles.services import get_children_with_latest_test
from chorong.screenings.frames import read_frame_file
from chorong.screenings.models import EyeCheckFrame, Trial
from chorong.screenings.serializers import (
    EyeCheckFrameSerializer,
    TrialSerializer,
    VisionTestSerializer,
)
from chorong.screenings.services import get_guardian_tests


class ConsentSerializer(serializers.ModelSerializer[Consent]):
    class Meta:
        model = Consent
        fields = ("kind", "text_version", "granted_at")
        read_only_fields = fields


class ExportedFrameSerializer(EyeCheckFrameSerializer):
    jpeg_base64 = serializers.SerializerMethodField()

    class Meta:
        model = EyeCheckFrame
        fields = (*EyeCheckFrameSerializer.Meta.fields, "jpeg_base64")
        read_only_fields = fields

    def get_jpeg_base64(self, frame: EyeCheckFrame) -> str | None:
        jpeg = read_frame_file(frame)
        return b64encode(jpeg).decode() if jpeg else None


class ExportedTestSerializer(VisionTestSerializer):
    trials = serializers.SerializerMethodField()
    frames = ExportedFrameSerializer(many=True, read_only=True)

    class Meta:
        model = VisionTestSerializer.Meta.model
        fields = (*VisionTestSerializer.Meta.fields, "trials", "frames")
        read_only_fields = fields

    @extend_schema_field(TrialSerializer(many=True))
    def get_trials(self, test: Any) -> Any:
        return test.trial_rows


class AccountExportSerializer(serializers.Serializer[Any]):
    exported_at = serializers.DateTimeField()
    user = UserSerializer()
    consents = ConsentSerializer(many=True)
    children = ChildSerializer(many=True)
    tests = ExportedTestSerializer(many=True)
    reminders = ReminderSerializer(many=True)
    appointments = serializers.ListField(child=serializers.DictField())


def export_account(*, guardian: User) -> dict[str, Any]:
    # PostgreSQL builds the trials' JSON: a test has up to 100, and model instances are slow.
    trial_rows = Trial.objects.filter(test=OuterRef("id")).values(
        json=JSONObject(**{name: name for name in TrialSerializer.Meta.fields})
    )
    tests = (
        get_guardian_tests(guardian)
        .annotate(trial_rows=ArraySubquery(trial_rows.order_by("sequence_number")))
        .prefetch_related(Prefetch("frames", EyeCheckFrame.objects.filter_available()))
    )
    account = {
        "exported_at": timezone.now(),
        "user": guardian,
        "consents": guardian.consents.order_by("kind"),
        "children": get_children_with_latest_test(guardian),
        "tests": tests.order_by("started_at"),
        "reminders": Reminder.objects.filter(child__guardian=guardian).order_by("send_at"),
        "appointments": export_appointments(guardian=guardian),
    }
    return AccountExportSerializer(account).data
