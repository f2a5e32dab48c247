"""A copy of everything that is stored about a guardian and their children."""

from base64 import b64encode
from collections import defaultdict
from collections.abc import Sequence
from typing import Any

from django.db.models import Prefetch
from django.utils import timezone
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from chorong.accounts.models import Consent, User
from chorong.appointments.services.export import export_appointments
from chorong.children.models import Reminder
from chorong.common.serializers import serialize_output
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
    frames = Prefetch("frames", EyeCheckFrame.objects.filter_available())
    tests = list(get_guardian_tests(guardian).prefetch_related(frames).order_by("started_at"))
    _attach_trial_rows(tests)
    account = {
        "exported_at": timezone.now(),
        "user": guardian,
        "consents": guardian.consents.order_by("kind"),
        "children": get_children_with_latest_test(guardian),
        "tests": tests,
        "reminders": Reminder.objects.filter(child__guardian=guardian).order_by("send_at"),
        "appointments": export_appointments(guardian=guardian),
    }
    return serialize_output(AccountExportSerializer, account)


def _attach_trial_rows(tests: Sequence[Any]) -> None:
    """Set `trial_rows` to dictionaries: a test has up to 100, and model instances are slow."""
    rows_by_test_id = defaultdict(list)
    trials = Trial.objects.filter(test__in=tests).order_by("sequence_number")
    for row in trials.values(*TrialSerializer.Meta.fields):
        rows_by_test_id[row["test_id"]].append(row)
    for test in tests:
        test.trial_rows = rows_by_test_id[test.id]
