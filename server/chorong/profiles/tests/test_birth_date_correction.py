"""0.5 in both eyes is Recheck at age 4 and Refer at age 6."""

from datetime import UTC, date, datetime

import pytest

from chorong.children.tests.factories import ChildFactory
from chorong.screenings.tests.factories import run_screening

AGE_4_BIRTH_DATE = date(2022, 6, 1)
AGE_6_BIRTH_DATE = date(2020, 6, 1)


@pytest.fixture(autouse=True)
def set_date(time_machine):
    time_machine.move_to(datetime(2027, 3, 10, 3, tzinfo=UTC))


def correct_birth_date(client, child, birth_date):
    return client.patch(f"/children/{child.id}", {"birthDate": birth_date}).json()


def test_correction_changes_the_outcome_and_the_due_date(guardian, guardian_client):
    child = ChildFactory(guardian=guardian, birth_date=AGE_4_BIRTH_DATE)
    run_screening(child, 0.5, 0.5)

    body = correct_birth_date(guardian_client, child, AGE_6_BIRTH_DATE)

    test = body["latestCompletedTest"]
    assert (test["ageYears"], test["outcome"], body["nextDueDate"]) == (6, "refer", "2027-04-10")


def test_earlier_test_is_rescored_without_moving_the_due_date(guardian, guardian_client):
    child = ChildFactory(guardian=guardian, birth_date=AGE_4_BIRTH_DATE)
    earlier_test = run_screening(child, 0.5, 0.5)
    run_screening(child, 1.0, 1.0)

    body = correct_birth_date(guardian_client, child, AGE_6_BIRTH_DATE)

    earlier_test.refresh_from_db()
    assert (earlier_test.outcome, body["nextDueDate"]) == ("refer", "2027-09-10")


def test_birth_date_that_makes_the_test_impossible_keeps_its_result(guardian, guardian_client):
    child = ChildFactory(guardian=guardian, birth_date=AGE_6_BIRTH_DATE)
    run_screening(child, 0.5, 0.5)

    test = correct_birth_date(guardian_client, child, "2027-01-01")["latestCompletedTest"]

    assert (test["ageYears"], test["outcome"]) == (6, "refer")
