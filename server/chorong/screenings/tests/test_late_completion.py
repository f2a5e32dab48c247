"""The app sends a finished test whose last upload failed at its next launch."""

from datetime import UTC, date, datetime, timedelta

import pytest

from chorong.children.tests.factories import ChildFactory
from chorong.common.tests.helpers import get_error
from chorong.screenings.tasks import abandon_inactive_tests
from chorong.screenings.tests.factories import VisionTestFactory, build_trials, run_screening
from chorong.screenings.tests.requests import analyze_frame

TAKEN_AT = datetime(2027, 3, 10, 12, tzinfo=UTC)  # 21:00 in Seoul


@pytest.fixture
def child(guardian, time_machine):
    time_machine.move_to(TAKEN_AT, tick=False)
    return ChildFactory(guardian=guardian)


@pytest.fixture
def inactive_test(child, time_machine):
    """A test that was taken at TAKEN_AT and abandoned by the job. It is now two days later."""
    test = VisionTestFactory(child=child)
    time_machine.shift(timedelta(days=2))
    abandon_inactive_tests()
    return test


@pytest.fixture
def send_result(create_client, guardian):
    def send_test_result(test, right_acuity=0.8, left_acuity=0.8):
        client = create_client(guardian)
        client.post(f"/tests/{test.id}/trials", {"trials": build_trials(right_acuity, left_acuity)})
        return client.post(f"/tests/{test.id}/complete")

    return send_test_result


def get_reminder_dates(child):
    return sorted(reminder.send_at.date() for reminder in child.reminders.all())


def test_result_is_dated_when_the_test_was_taken(inactive_test, send_result):
    body = send_result(inactive_test).json()

    assert (body["status"], body["finishedAt"]) == ("completed", "2027-03-10T12:00:00Z")


def test_date_is_the_same_when_the_job_has_not_run(child, send_result, time_machine):
    test = VisionTestFactory(child=child)
    time_machine.shift(timedelta(days=2))

    assert send_result(test).json()["finishedAt"] == "2027-03-10T12:00:00Z"


def test_due_date_and_reminders_count_from_that_date(child, inactive_test, send_result):
    send_result(inactive_test, 0.4, 0.4)

    child.refresh_from_db()
    assert child.next_due_date == date(2027, 4, 10)
    assert get_reminder_dates(child) == [date(2027, 4, 3), date(2027, 4, 10)]


def test_newer_test_keeps_the_due_date_and_reminders(child, inactive_test, send_result):
    run_screening(child, 0.4, 0.4)

    send_result(inactive_test, 1.0, 1.0)

    child.refresh_from_db()
    assert (child.next_due_date, child.is_referred) == (date(2027, 4, 12), True)
    assert get_reminder_dates(child) == [date(2027, 4, 5), date(2027, 4, 12)]


def test_late_test_is_not_compared_with_a_newer_one(child, inactive_test, send_result):
    run_screening(child, 1.0, 1.0)

    body = send_result(inactive_test, 0.7, 0.7).json()

    assert (body["warnings"], body["previousTest"]) == ([], None)


@pytest.mark.parametrize(("with_glasses", "expected"), [(False, ["drop"]), (True, [])])
def test_next_comparable_test_is_compared_with_the_late_one(
    child, inactive_test, send_result, with_glasses, expected
):
    newer_test = run_screening(child, 0.7, 0.7, with_glasses=with_glasses)

    send_result(inactive_test, 1.0, 1.0)

    newer_test.refresh_from_db()
    assert newer_test.warnings == expected


def test_test_that_a_newer_start_abandoned_can_be_completed(child, send_result, time_machine):
    test = VisionTestFactory(child=child)
    time_machine.shift(timedelta(minutes=5))
    run_screening(child, 0.9, 0.9)

    assert send_result(test).json()["finishedAt"] == "2027-03-10T12:00:00Z"


def test_guardians_abandonment_is_final(inactive_test, guardian_client, send_result):
    guardian_client.post(f"/tests/{inactive_test.id}/abandon")

    assert get_error(send_result(inactive_test)) == (409, "test_not_in_progress")


@pytest.mark.parametrize(("seconds", "expected_status"), [(-1, 200), (0, 409)])
def test_period_ends_after_30_days(
    inactive_test, send_result, time_machine, seconds, expected_status
):
    time_machine.move_to(TAKEN_AT + timedelta(days=30, seconds=seconds), tick=False)

    assert send_result(inactive_test).status_code == expected_status


def test_abandoned_test_cannot_be_resumed(inactive_test, guardian_client):
    response = analyze_frame(guardian_client, inactive_test)

    assert get_error(response) == (409, "test_not_in_progress")
