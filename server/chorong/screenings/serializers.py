"""Response bodies."""

from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from chorong.frame_analysis.results import BoundingBox, FrameAnalysis
from chorong.screenings.choices import (
    Eye,
    EyeCovered,
    OutcomeReason,
    PrimaryWarning,
    Symptom,
    WarningKind,
)
from chorong.screenings.models import EyeCheckFrame, Trial, VisionTest
from chorong.screenings.scoring import convert_index_to_acuity


class LevelResultSerializer(serializers.Serializer[Any]):
    level = serializers.FloatField()
    correct_count = serializers.IntegerField(help_text="Out of 5; 3 or more passes the level.")


@extend_schema_field(LevelResultSerializer(many=True))
class LevelResultsField(serializers.ReadOnlyField):
    def to_representation(self, value: list[int]) -> list[dict[str, float]]:
        return [
            {"level": float(convert_index_to_acuity(index)), "correct_count": correct_count}
            for index, correct_count in enumerate(value, start=1)
        ]


class PreviousTestSerializer(serializers.Serializer[VisionTest]):
    """The latest earlier test with the same `withGlasses`, which `drop` compares with."""

    finished_at = serializers.DateTimeField(source="previous_finished_at")
    right_acuity = serializers.FloatField(source="previous_right_acuity")
    left_acuity = serializers.FloatField(source="previous_left_acuity")

    def get_attribute(self, instance: VisionTest) -> VisionTest | None:
        return instance if instance.previous_finished_at else None


class VisionTestSerializer(serializers.ModelSerializer[VisionTest]):
    """A test. Its result fields are null or empty until it is completed. 0.05 means "<0.1"."""

    child_id = serializers.UUIDField(read_only=True)
    right_acuity = serializers.FloatField(read_only=True, allow_null=True)
    left_acuity = serializers.FloatField(read_only=True, allow_null=True)
    outcome_reasons = serializers.ListField(
        child=serializers.ChoiceField(OutcomeReason.choices),
        read_only=True,
        help_text="Refer has `*Low` or `gap`, Recheck has `*Borderline`, Normal has none.",
    )
    warnings = serializers.ListField(
        child=serializers.ChoiceField(WarningKind.choices), read_only=True
    )
    warning = serializers.SerializerMethodField(help_text="`drop` outranks `gap`.")
    dropped_eyes = serializers.ListField(child=serializers.ChoiceField(Eye.choices), read_only=True)
    previous_test = PreviousTestSerializer(read_only=True, allow_null=True)
    referral_threshold = serializers.FloatField(
        read_only=True, help_text="An acuity at or below this value is referred at `ageYears`."
    )
    right_levels = LevelResultsField(source="right_correct_counts")
    left_levels = LevelResultsField(source="left_correct_counts")
    symptoms = serializers.ListField(child=serializers.ChoiceField(Symptom.choices), read_only=True)

    class Meta:
        model = VisionTest
        fields = (
            "id",
            "child_id",
            "status",
            "started_at",
            "finished_at",
            "with_glasses",
            "age_years",
            "right_acuity",
            "left_acuity",
            "outcome",
            "outcome_reasons",
            "warnings",
            "warning",
            "dropped_eyes",
            "previous_test",
            "referral_threshold",
            "min_distance_m",
            "max_distance_m",
            "right_levels",
            "left_levels",
            "symptoms",
            "distance_method",
            "screen_method",
            "next_due_date",
        )
        read_only_fields = fields

    @extend_schema_field(serializers.ChoiceField(PrimaryWarning.choices, allow_null=True))
    def get_warning(self, test: VisionTest) -> str | None:
        if test.outcome is None:
            return None
        return str(test.warnings[0]) if test.warnings else PrimaryWarning.NONE


class TrialSerializer(serializers.ModelSerializer[Trial]):
    test_id = serializers.UUIDField(read_only=True)
    level = serializers.FloatField(read_only=True)

    class Meta:
        model = Trial
        fields = ("id", "test_id", "eye", "level", "direction", "answer", "correct", "distance_m")
        read_only_fields = fields


class EyeCheckFrameSerializer(serializers.ModelSerializer[EyeCheckFrame]):
    test_id = serializers.UUIDField(read_only=True)

    class Meta:
        model = EyeCheckFrame
        fields = ("id", "test_id", "eye", "face_found", "eye_covered", "captured_at", "expires_at")
        read_only_fields = fields


class BoundingBoxSerializer(serializers.Serializer[BoundingBox]):
    """In pixels of the upright uploaded image."""

    x = serializers.IntegerField()
    y = serializers.IntegerField()
    width = serializers.IntegerField()
    height = serializers.IntegerField()


class FrameAnalysisSerializer(serializers.Serializer[FrameAnalysis]):
    face_found = serializers.BooleanField()
    ipd_px = serializers.FloatField(allow_null=True)
    eye_covered = serializers.ChoiceField(
        EyeCovered.choices, help_text="The child's anatomical side, in an unmirrored frame."
    )
    face_bounding_box = BoundingBoxSerializer(allow_null=True)
    face_count = serializers.IntegerField()
    is_underexposed = serializers.BooleanField()
