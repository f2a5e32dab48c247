"""The life cycle of a test: start, activity and abandonment."""

from datetime import timedelta
from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from django.utils import timezone

from chorong.accounts.models import User
from chorong.children.dates import (
    MAX_AGE_YEARS,
    MIN_AGE_YEARS,
    compute_age_years,
    is_eligible_age,
)
from chorong.children.services import lock_child
from chorong.common.errors import ConflictError, ErrorCode, IdConflictError
from chorong.screenings.choices import VisionTestStatus
from chorong.screenings.models import VisionTest

ACTIVITY_WRITE_INTERVAL = timedelta(minutes=1)
LATE_COMPLETION_PERIOD = timedelta(days=30)


def get_guardian_tests(guardian: User) -> QuerySet[VisionTest]:
    return VisionTest.objects.filter(child__guardian=guardian)


def lock_test(*, guardian: User, test_id: UUID) -> VisionTest:
    tests = get_guardian_tests(guardian).select_for_update(of=["self"], no_key=True)
    return get_object_or_404(tests, id=test_id)


def check_in_progress(test: VisionTest) -> None:
    if test.status != VisionTestStatus.IN_PROGRESS:
        raise ConflictError(ErrorCode.TEST_NOT_IN_PROGRESS, f"The test's status is {test.status}.")


def check_accepts_trials(test: VisionTest) -> None:
    """Also accept a test that the server abandoned, since its last upload may have failed."""
    is_recoverable = (
        test.status == VisionTestStatus.ABANDONED
        and not test.is_abandoned_by_guardian
        and timezone.now() - test.last_activity_at < LATE_COMPLETION_PERIOD
    )
    if not is_recoverable:
        check_in_progress(test)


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
        raise ConflictError(
            ErrorCode.AGE_NOT_ELIGIBLE,
            f"The child is {age_years}; a test needs {MIN_AGE_YEARS} to {MAX_AGE_YEARS} years.",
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
    """Abandon a test, which rules out a late completion. A completed test keeps its result."""
    test = lock_test(guardian=guardian, test_id=test_id)
    if test.status != VisionTestStatus.COMPLETED:
        test.status = VisionTestStatus.ABANDONED
        test.is_abandoned_by_guardian = True
        test.save(update_fields=["status", "is_abandoned_by_guardian"])
    return test
