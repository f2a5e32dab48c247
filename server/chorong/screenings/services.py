"""The life cycle of a test: start, then complete or abandon."""

from datetime import timedelta
from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import Max, Min, QuerySet
from django.shortcuts import get_object_or_404
from django.utils import timezone
from rest_framework import status

from chorong.accounts.models import User
from chorong.children.dates import (
    MAX_AGE_YEARS,
    MIN_AGE_YEARS,
    compute_age_years,
    is_eligible_age,
)
from chorong.children.services import lock_child, record_completed_test
from chorong.common.errors import ApiError, ErrorCode, IdConflictError
from chorong.screenings import scoring
from chorong.screenings.choices import Eye, Outcome, VisionTestStatus
from chorong.screenings.models import VisionTest

ACTIVITY_WRITE_INTERVAL = timedelta(minutes=1)


def get_guardian_tests(guardian: User) -> QuerySet[VisionTest]:
    return VisionTest.objects.filter(child__guardian=guardian)


def lock_test(*, guardian: User, test_id: UUID) -> VisionTest:
    tests = get_guardian_tests(guardian).select_for_update(of=["self"], no_key=True)
    return get_object_or_404(tests, id=test_id)


def check_in_progress(test: VisionTest) -> None:
    if test.status != VisionTestStatus.IN_PROGRESS:
        raise ApiError(
            ErrorCode.TEST_NOT_IN_PROGRESS,
            f"The test's status is {test.status}.",
            status_code=status.HTTP_409_CONFLICT,
        )


@transaction.atomic
def start_test(
    *, guardian: User, test_id: UUID, child_id: UUID, fields: dict[str, Any]
) -> VisionTest:
    """Start a test and abandon the child's unfinished one. Idempotent on `test_id`."""
    child = lock_child(guardian=guardian, child_id=child_id)

    if existing_test := VisionTest.objects.filter(id=test_id).first():
        if existing_test.child_id != child.id:
            raise IdConflictError
        return existing_test

    today = guardian.get_local_date(timezone.now())
    age_years = compute_age_years(birth_date=child.birth_date, on_date=today)
    if not is_eligible_age(age_years):
        raise ApiError(
            ErrorCode.AGE_NOT_ELIGIBLE,
            f"The child is {age_years}; a test needs {MIN_AGE_YEARS} to {MAX_AGE_YEARS} years.",
            status_code=status.HTTP_409_CONFLICT,
        )

    child.tests.filter_in_progress().update(status=VisionTestStatus.ABANDONED)
    return child.tests.create(id=test_id, age_years=age_years, **fields)


def record_activity(*, test: VisionTest) -> None:
    """Keep the test from being abandoned, with at most one write per ACTIVITY_WRITE_INTERVAL."""
    now = timezone.now()
    if now - test.last_activity_at >= ACTIVITY_WRITE_INTERVAL:
        VisionTest.objects.filter(id=test.id).update(last_activity_at=now)


@transaction.atomic
def abandon_test(*, guardian: User, test_id: UUID) -> VisionTest:
    """Abandon a test in progress. A completed test keeps its result."""
    test = lock_test(guardian=guardian, test_id=test_id)
    if test.status == VisionTestStatus.IN_PROGRESS:
        test.status = VisionTestStatus.ABANDONED
        test.save(update_fields=["status"])
    return test


@transaction.atomic
def complete_test(*, guardian: User, test_id: UUID) -> VisionTest:
    """Score the stored trials and move the child's due date. A retry returns the same result."""
    child_id = get_object_or_404(get_guardian_tests(guardian), id=test_id).child_id
    child = lock_child(guardian=guardian, child_id=child_id)
    test = lock_test(guardian=guardian, test_id=test_id)
    if test.status == VisionTestStatus.COMPLETED:
        return test
    check_in_progress(test)
    _check_procedure_ended(test)

    _score_test(test)
    test.finished_at = timezone.now()
    record_completed_test(
        child=child,
        test_date=guardian.get_local_date(test.finished_at),
        is_referred=test.outcome == Outcome.REFER,
    )
    test.next_due_date = child.next_due_date
    test.status = VisionTestStatus.COMPLETED
    test.save()
    return test


def _check_procedure_ended(test: VisionTest) -> None:
    if next_level := scoring.get_next_level(test.correct_counts):
        eye, level_index = next_level
        raise ApiError(
            ErrorCode.TRIALS_INCOMPLETE,
            f"trials lacks eye {eye} at level {scoring.convert_index_to_acuity(level_index)}.",
            status_code=status.HTTP_409_CONFLICT,
            field="trials",
        )


def _score_test(test: VisionTest) -> None:
    levels = {
        eye: scoring.compute_level_index(counts) for eye, counts in test.correct_counts.items()
    }
    test.right_acuity = scoring.convert_index_to_acuity(levels[Eye.RIGHT])
    test.left_acuity = scoring.convert_index_to_acuity(levels[Eye.LEFT])
    test.outcome, test.outcome_reasons = scoring.compute_outcome(levels, test.age_years)

    dropped_eyes: list[Eye] = []
    comparable_tests = VisionTest.objects.filter(
        child_id=test.child_id, with_glasses=test.with_glasses
    )
    if previous_test := comparable_tests.filter_completed().first():
        test.previous_finished_at = previous_test.finished_at
        test.previous_right_acuity = previous_test.right_acuity
        test.previous_left_acuity = previous_test.left_acuity
        dropped_eyes = scoring.find_dropped_eyes(levels, previous_test.level_indices)
    test.dropped_eyes = dropped_eyes
    test.warnings = scoring.compute_warnings(levels, dropped_eyes)

    distances = test.trials.aggregate(min=Min("distance_m"), max=Max("distance_m"))
    test.min_distance_m = round(distances["min"], 2)
    test.max_distance_m = round(distances["max"], 2)
