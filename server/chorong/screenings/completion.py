"""Scores a test from its stored trials, and updates what depends on the result."""

from uuid import UUID

from django.db import transaction
from django.db.models import Max, Min
from django.shortcuts import get_object_or_404
from django.utils import timezone

from chorong.accounts.models import User
from chorong.children.dates import compute_age_years, compute_next_due_date, is_eligible_age
from chorong.children.models import Child
from chorong.children.services import lock_child, record_completed_test
from chorong.common.errors import ConflictError, ErrorCode
from chorong.screenings import scoring
from chorong.screenings.choices import Eye, Outcome, VisionTestStatus
from chorong.screenings.models import VisionTest
from chorong.screenings.services import check_accepts_trials, get_guardian_tests, lock_test


@transaction.atomic
def complete_test(*, guardian: User, test_id: UUID) -> VisionTest:
    """Score the test and move the child's due date. A retry returns the same result.

    A late completion is dated at the test's last activity, so newer tests can already exist.
    """
    child_id = get_object_or_404(get_guardian_tests(guardian), id=test_id).child_id
    child = lock_child(guardian=guardian, child_id=child_id)
    test = lock_test(guardian=guardian, test_id=test_id)
    if test.status == VisionTestStatus.COMPLETED:
        return test
    check_accepts_trials(test)
    _check_procedure_ended(test)

    test.finished_at = timezone.now() if test.is_active else test.last_activity_at
    _set_measurements(test)
    _set_outcome(test, child)

    completed_tests = child.tests.filter_completed()
    earlier_tests = completed_tests.filter(finished_at__lte=test.finished_at)
    later_tests = completed_tests.filter(finished_at__gt=test.finished_at)
    _set_warnings(test, earlier_tests.filter(with_glasses=test.with_glasses).first())
    if next_test := later_tests.filter(with_glasses=test.with_glasses).last():
        _set_warnings(next_test, test)
        next_test.save()

    _set_due_dates(test, child, is_latest=not later_tests.exists())
    test.status = VisionTestStatus.COMPLETED
    test.save()
    return test


def rescore_tests(*, child: Child) -> None:
    """Apply a corrected birth date, on which the referral threshold depends.

    The caller holds the lock on `child`.
    """
    for index, test in enumerate(child.tests.filter_completed()):
        previous_outcome = test.outcome
        _set_outcome(test, child)
        if test.outcome != previous_outcome:
            _set_due_dates(test, child, is_latest=index == 0)
        test.save()


def _check_procedure_ended(test: VisionTest) -> None:
    if next_level := scoring.get_next_level(test.correct_counts):
        eye, level_index = next_level
        raise ConflictError(
            ErrorCode.TRIALS_INCOMPLETE,
            f"trials lacks eye {eye} at level {scoring.convert_index_to_acuity(level_index)}.",
            field="trials",
        )


def _set_measurements(test: VisionTest) -> None:
    levels = {
        eye: scoring.compute_level_index(counts) for eye, counts in test.correct_counts.items()
    }
    test.right_acuity = scoring.convert_index_to_acuity(levels[Eye.RIGHT])
    test.left_acuity = scoring.convert_index_to_acuity(levels[Eye.LEFT])

    distances = test.trials.aggregate(min=Min("distance_m"), max=Max("distance_m"))
    test.min_distance_m = round(distances["min"], 2)
    test.max_distance_m = round(distances["max"], 2)


def _set_outcome(test: VisionTest, child: Child) -> None:
    start_date = child.guardian.get_local_date(test.started_at)
    age_years = compute_age_years(birth_date=child.birth_date, on_date=start_date)
    # The rules define no threshold for any other age, so the stored one is kept.
    if is_eligible_age(age_years):
        test.age_years = age_years
    test.outcome, test.outcome_reasons = scoring.compute_outcome(test.level_indices, test.age_years)


def _set_due_dates(test: VisionTest, child: Child, *, is_latest: bool) -> None:
    """Set the due date that the test's report shows. Only the latest test moves the child's."""
    assert test.finished_at is not None
    test_date = child.guardian.get_local_date(test.finished_at)
    is_referred = test.outcome == Outcome.REFER
    test.next_due_date = compute_next_due_date(
        last_test_date=test_date, cycle_months=child.cycle_months, is_referred=is_referred
    )
    if is_latest:
        record_completed_test(child=child, test_date=test_date, is_referred=is_referred)


def _set_warnings(test: VisionTest, previous_test: VisionTest | None) -> None:
    dropped_eyes: list[Eye] = []
    if previous_test:
        test.previous_finished_at = previous_test.finished_at
        test.previous_right_acuity = previous_test.right_acuity
        test.previous_left_acuity = previous_test.left_acuity
        dropped_eyes = scoring.find_dropped_eyes(test.level_indices, previous_test.level_indices)
    test.dropped_eyes = dropped_eyes
    test.warnings = scoring.compute_warnings(test.level_indices, dropped_eyes)
