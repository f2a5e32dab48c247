"""Stores trials one whole level at a time, in the order of the procedure."""

from collections.abc import Sequence
from dataclasses import asdict, dataclass
from decimal import Decimal
from uuid import UUID

from django.db import transaction
from django.utils import timezone
from rest_framework.exceptions import ValidationError

from chorong.accounts.models import User
from chorong.common.errors import FieldErrorCode, IdConflictError
from chorong.screenings import scoring
from chorong.screenings.models import Trial, VisionTest
from chorong.screenings.scoring import TRIALS_PER_LEVEL
from chorong.screenings.services import check_accepts_trials, lock_test


@dataclass(frozen=True)
class TrialInput:
    id: UUID
    eye: str
    level: Decimal
    direction: str
    answer: str
    distance_m: float

    @property
    def is_correct(self) -> bool:
        return self.answer == self.direction


@transaction.atomic
def record_trials(*, guardian: User, test_id: UUID, trials: Sequence[TrialInput]) -> None:
    """Store all of `trials` or none. Levels that an earlier request stored are skipped."""
    test = lock_test(guardian=guardian, test_id=test_id)
    stored_trials = Trial.objects.in_bulk([trial.id for trial in trials])

    new_rows: list[Trial] = []
    for offset in range(0, len(trials), TRIALS_PER_LEVEL):
        level_trials = trials[offset : offset + TRIALS_PER_LEVEL]
        if any(trial.id in stored_trials for trial in level_trials):
            _check_repeated_level(test, level_trials, stored_trials)
        else:
            check_accepts_trials(test)
            new_rows += _append_level(test, level_trials, offset)

    if new_rows:
        Trial.objects.bulk_create(new_rows)
        # A late upload is not activity: last_activity_at dates the test on its completion.
        if test.is_active:
            test.last_activity_at = timezone.now()
        test.save(update_fields=["right_correct_counts", "left_correct_counts", "last_activity_at"])


def _check_repeated_level(
    test: VisionTest, level_trials: Sequence[TrialInput], stored_trials: dict[UUID, Trial]
) -> None:
    """Accept a retry only if it repeats the stored answers, so that none is silently dropped."""
    for trial in level_trials:
        stored = stored_trials.get(trial.id)
        if (
            stored is None
            or stored.test_id != test.id
            or (stored.eye, stored.level, stored.direction, stored.answer)
            != (trial.eye, trial.level, trial.direction, trial.answer)
        ):
            raise IdConflictError("trials")


def _append_level(test: VisionTest, level_trials: Sequence[TrialInput], offset: int) -> list[Trial]:
    next_level = scoring.get_next_level(test.correct_counts)
    if next_level is None:
        raise _build_sequence_error(f"trials.{offset}.level", "Both eyes have been tested.")

    eye, level_index = next_level
    level = scoring.convert_index_to_acuity(level_index)
    for index, trial in enumerate(level_trials, start=offset):
        if trial.eye != eye:
            raise _build_sequence_error(f"trials.{index}.eye", f"Expected eye {eye}.")
        if trial.level != level:
            raise _build_sequence_error(f"trials.{index}.level", f"Expected level {level}.")

    stored_level_count = sum(len(counts) for counts in test.correct_counts.values())
    test.correct_counts[eye].append(sum(trial.is_correct for trial in level_trials))
    return [
        Trial(test=test, sequence_number=number, correct=trial.is_correct, **asdict(trial))
        for number, trial in enumerate(level_trials, start=stored_level_count * TRIALS_PER_LEVEL)
    ]


def _build_sequence_error(field_path: str, detail: str) -> ValidationError:
    return ValidationError({field_path: detail}, FieldErrorCode.OUT_OF_SEQUENCE)
