"""Request bodies and query parameters."""

import math
from decimal import Decimal
from typing import IO, Any

from rest_framework import serializers

from chorong.accounts.models import Language
from chorong.common.serializers import FiniteFloatField
from chorong.screenings.choices import (
    Answer,
    Direction,
    DistanceMethod,
    Eye,
    ScreenMethod,
    Symptom,
)
from chorong.screenings.scoring import (
    EYE_ORDER,
    MAX_LEVEL_INDEX,
    TRIALS_PER_LEVEL,
    convert_index_to_acuity,
)
from chorong.screenings.trials import TrialInput

MAX_TRIAL_COUNT = len(EYE_ORDER) * MAX_LEVEL_INDEX * TRIALS_PER_LEVEL
MIN_FOCAL_LENGTH_PX, MAX_FOCAL_LENGTH_PX = 200, 10_000


class StartTestSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField(required=False)
    child_id = serializers.UUIDField()
    with_glasses = serializers.BooleanField()
    symptoms = serializers.ListField(child=serializers.ChoiceField(Symptom.choices), required=False)
    distance_method = serializers.ChoiceField(DistanceMethod.choices, required=False)
    screen_method = serializers.ChoiceField(ScreenMethod.choices, required=False)

    def validate_symptoms(self, symptoms: list[str]) -> list[str]:
        return [symptom for symptom in Symptom.values if symptom in symptoms]


class TrialInputSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    eye = serializers.ChoiceField(Eye.choices)
    level = FiniteFloatField(min_value=0.1, max_value=1.0)
    direction = serializers.ChoiceField(Direction.choices)
    answer = serializers.ChoiceField(Answer.choices)
    distance_m = FiniteFloatField(min_value=0.1, max_value=30)

    def validate_level(self, level: float) -> Decimal:
        level_index = round(level * 10)
        if not math.isclose(level * 10, level_index):
            raise serializers.ValidationError("Must be a multiple of 0.1.")
        return convert_index_to_acuity(level_index)


class RecordTrialsSerializer(serializers.Serializer[Any]):
    trials = serializers.ListField(
        child=TrialInputSerializer(), min_length=TRIALS_PER_LEVEL, max_length=MAX_TRIAL_COUNT
    )

    def validate_trials(self, trials: list[dict[str, Any]]) -> list[TrialInput]:
        if len(trials) % TRIALS_PER_LEVEL:
            raise serializers.ValidationError(
                f"Must hold whole levels of {TRIALS_PER_LEVEL} trials; got {len(trials)}."
            )
        if len({trial["id"] for trial in trials}) < len(trials):
            raise serializers.ValidationError("Each trial needs its own id.")
        return [TrialInput(**trial) for trial in trials]


class AnalyzeFrameSerializer(serializers.Serializer[Any]):
    frame = serializers.FileField(help_text="A JPEG of at most 8 MB and 16 megapixels.")
    focal_length_px = FiniteFloatField(
        min_value=MIN_FOCAL_LENGTH_PX, max_value=MAX_FOCAL_LENGTH_PX, required=False
    )

    def validate_frame(self, frame: IO[bytes]) -> bytes:
        return frame.read()


class StoreFrameSerializer(AnalyzeFrameSerializer):
    id = serializers.UUIDField(required=False)
    eye = serializers.ChoiceField(Eye.choices, help_text="The eye under test.")
    captured_at = serializers.DateTimeField()


class ReportQuerySerializer(serializers.Serializer[Any]):
    language = serializers.ChoiceField(
        Language.choices, required=False, help_text="Defaults to the user's language."
    )
