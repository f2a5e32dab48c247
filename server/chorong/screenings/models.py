from datetime import timedelta
from decimal import Decimal
from typing import Self

from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import Q
from django.utils import timezone

from chorong.children.models import Child
from chorong.common.models import UuidModel
from chorong.screenings import scoring
from chorong.screenings.choices import (
    Answer,
    Direction,
    DistanceMethod,
    Eye,
    EyeCovered,
    Outcome,
    OutcomeReason,
    ScreenMethod,
    Symptom,
    VisionTestStatus,
    WarningKind,
)

FRAME_RETENTION = timedelta(days=30)
INACTIVITY_TIMEOUT = timedelta(minutes=15)


class VisionTestQuerySet(models.QuerySet["VisionTest"]):
    def filter_completed(self) -> Self:
        """Return completed tests, newest first."""
        return self.filter(status=VisionTestStatus.COMPLETED).order_by("-finished_at")

    def filter_in_progress(self) -> Self:
        return self.filter(status=VisionTestStatus.IN_PROGRESS)


class VisionTest(UuidModel):
    child = models.ForeignKey(Child, on_delete=models.CASCADE, related_name="tests")
    status = models.CharField(
        max_length=10, choices=VisionTestStatus, default=VisionTestStatus.IN_PROGRESS
    )
    started_at = models.DateTimeField(default=timezone.now)
    last_activity_at = models.DateTimeField(default=timezone.now)
    # False when the server abandoned the test, which can then still be completed.
    is_abandoned_by_guardian = models.BooleanField(default=False)
    with_glasses = models.BooleanField()
    age_years = models.PositiveSmallIntegerField()
    symptoms = ArrayField(models.CharField(max_length=10, choices=Symptom), default=list)
    distance_method = models.CharField(
        max_length=10, choices=DistanceMethod, default=DistanceMethod.FORMULA
    )
    screen_method = models.CharField(
        max_length=10, choices=ScreenMethod, default=ScreenMethod.DEVICE
    )
    # Correct answers per level, starting at 0.1. They summarize the trials for list responses.
    right_correct_counts = ArrayField(models.PositiveSmallIntegerField(), default=list)
    left_correct_counts = ArrayField(models.PositiveSmallIntegerField(), default=list)

    # The result, set on completion.
    finished_at = models.DateTimeField(null=True)
    right_acuity = models.DecimalField(max_digits=3, decimal_places=2, null=True)
    left_acuity = models.DecimalField(max_digits=3, decimal_places=2, null=True)
    outcome = models.CharField(max_length=7, choices=Outcome, null=True)  # noqa: DJ001
    outcome_reasons = ArrayField(
        models.CharField(max_length=20, choices=OutcomeReason), default=list
    )
    warnings = ArrayField(models.CharField(max_length=4, choices=WarningKind), default=list)
    dropped_eyes = ArrayField(models.CharField(max_length=1, choices=Eye), default=list)
    min_distance_m = models.FloatField(null=True)
    max_distance_m = models.FloatField(null=True)
    next_due_date = models.DateField(null=True)
    # The earlier test with the same with_glasses value that `drop` was evaluated against.
    previous_finished_at = models.DateTimeField(null=True)
    previous_right_acuity = models.DecimalField(max_digits=3, decimal_places=2, null=True)
    previous_left_acuity = models.DecimalField(max_digits=3, decimal_places=2, null=True)

    objects = VisionTestQuerySet.as_manager()

    class Meta:
        constraints = (
            models.UniqueConstraint(
                fields=["child"],
                condition=Q(status=VisionTestStatus.IN_PROGRESS),
                name="vision_test_one_in_progress_per_child",
            ),
            models.CheckConstraint(
                condition=Q(
                    status=VisionTestStatus.COMPLETED,
                    finished_at__isnull=False,
                    right_acuity__isnull=False,
                    left_acuity__isnull=False,
                    outcome__isnull=False,
                )
                | (~Q(status=VisionTestStatus.COMPLETED) & Q(outcome__isnull=True)),
                name="vision_test_has_result_iff_completed",
            ),
        )

    def __str__(self) -> str:
        return str(self.id)

    @property
    def is_active(self) -> bool:
        """In progress and within INACTIVITY_TIMEOUT, even when the abandonment job is late."""
        idle_time = timezone.now() - self.last_activity_at
        return self.status == VisionTestStatus.IN_PROGRESS and idle_time < INACTIVITY_TIMEOUT

    @property
    def correct_counts(self) -> dict[Eye, list[int]]:
        return {Eye.RIGHT: self.right_correct_counts, Eye.LEFT: self.left_correct_counts}

    @property
    def level_indices(self) -> dict[Eye, int]:
        """The result of a completed test, per eye."""
        assert self.right_acuity is not None
        assert self.left_acuity is not None
        return {
            Eye.RIGHT: scoring.convert_acuity_to_index(self.right_acuity),
            Eye.LEFT: scoring.convert_acuity_to_index(self.left_acuity),
        }

    @property
    def referral_threshold(self) -> Decimal:
        return scoring.convert_index_to_acuity(scoring.get_referral_level_index(self.age_years))


class Trial(UuidModel):
    test = models.ForeignKey(
        VisionTest, on_delete=models.CASCADE, related_name="trials", db_index=False
    )
    sequence_number = models.PositiveSmallIntegerField()
    eye = models.CharField(max_length=1, choices=Eye)
    level = models.DecimalField(max_digits=2, decimal_places=1)
    direction = models.CharField(max_length=5, choices=Direction)
    answer = models.CharField(max_length=6, choices=Answer)
    correct = models.BooleanField()
    distance_m = models.FloatField()

    class Meta:
        ordering = ("sequence_number",)
        constraints = (
            models.UniqueConstraint(
                fields=["test", "sequence_number"], name="trial_sequence_number_unique"
            ),
        )

    def __str__(self) -> str:
        return str(self.id)


class EyeCheckFrameQuerySet(models.QuerySet["EyeCheckFrame"]):
    def filter_available(self) -> Self:
        """Return the frames that may be served, even when the expiry job is late."""
        return self.filter(is_stored=True, expires_at__gt=timezone.now())


class EyeCheckFrame(UuidModel):
    test = models.ForeignKey(VisionTest, on_delete=models.CASCADE, related_name="frames")
    eye = models.CharField(max_length=1, choices=Eye)
    face_found = models.BooleanField()
    eye_covered = models.CharField(max_length=7, choices=EyeCovered)
    captured_at = models.DateTimeField()
    expires_at = models.DateTimeField(db_index=True)
    # The row is committed before its file is written, so that no file is ever without a row.
    # It stays false for an upload that does not show exactly one face.
    is_stored = models.BooleanField(default=False)

    objects = EyeCheckFrameQuerySet.as_manager()

    class Meta:
        ordering = ("captured_at",)

    def __str__(self) -> str:
        return str(self.id)

    @property
    def storage_key(self) -> str:
        return f"frames/{self.id}.jpg"
