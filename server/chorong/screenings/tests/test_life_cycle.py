from datetime import UTC, date, datetime, timedelta
from uuid import uuid4

import pytest
from django.utils import timezone

from chorong.children.tests.factories import ChildFactory
from chorong.common.tests.helpers import get_error, run_concurrently
from chorong.screenings.models import VisionTest
from chorong.screenings.tasks import abandon_inactive_tests
from chorong.screenings.tests.factories import (
    VisionTestFactory,
    build_level,
    build_trials,
    run_screening,
)
from chorong.screenings.tests.requests import analyze_frame


def start_test(client, child, **fields):
    return client.post("/tests", {"childId": str(child.id), "withGlasses": False, **fields})


def get_status(test):
    test.refresh_from_db()
    return test.status


def test_started_test_has_its_conditions_and_no_result(guardian_client, child):
    conditions = {"withGlasses": True, "distanceMethod": "calibrated", "symptoms": ["eyeTurn"]}

    body = start_test(guardian_client, child, **conditions).json()

    expected = {"status": "inProgress", "ageYears": 6, "screenMethod": "device", "outcome": None}
    assert body.items() >= (conditions | expected).items()
    assert body["warning"] is None


@pytest.mark.parametrize(
    ("birth_date", "expected_status"),
    [
        (date(2024, 2, 1), 409),
        (date(2024, 1, 31), 201),
        (date(2014, 2, 1), 201),
        (date(2014, 1, 31), 409),
    ],
)
def test_child_is_eligible_from_3_to_12_in_the_guardians_time_zone(
    create_client, guardian, time_machine, birth_date, expected_status
):
    time_machine.move_to(datetime(2027, 1, 30, 18, tzinfo=UTC))  # 31 January in Seoul
    child = ChildFactory(guardian=guardian, birth_date=birth_date)

    assert start_test(create_client(guardian), child).status_code == expected_status


def test_start_abandons_the_childs_unfinished_test(guardian_client, child, started_test):
    start_test(guardian_client, child)

    assert get_status(started_test) == "abandoned"


def test_retried_start_returns_the_same_test(guardian_client, child):
    test_id = str(uuid4())

    bodies = [start_test(guardian_client, child, id=test_id).json() for _ in range(2)]

    assert bodies[0] == bodies[1]
    assert VisionTest.objects.get().status == "inProgress"


def test_id_of_another_childs_test_is_a_conflict(guardian_client, child):
    response = start_test(guardian_client, child, id=str(VisionTestFactory().id))

    assert get_error(response) == (409, "id_conflict")


@pytest.mark.django_db(transaction=True)
def test_concurrent_starts_leave_one_test_in_progress(guardian_client, child):
    responses = run_concurrently([lambda: start_test(guardian_client, child)] * 5)

    assert {response.status_code for response in responses} == {201}
    assert VisionTest.objects.filter_in_progress().count() == 1


@pytest.mark.parametrize(
    "trials",
    [[], build_level("R", 0.1, 2), build_level("R", 0.1, 2) + build_level("L", 0.1)],
    ids=["no trials", "left eye missing", "left eye stops before a failure"],
)
def test_unfinished_procedure_cannot_be_completed(guardian_client, started_test, trials):
    guardian_client.post(f"/tests/{started_test.id}/trials", {"trials": trials})

    response = guardian_client.post(f"/tests/{started_test.id}/complete")

    assert get_error(response) == (409, "trials_incomplete")


@pytest.mark.django_db(transaction=True)
def test_concurrent_completions_return_one_result(guardian_client, started_test):
    guardian_client.post(f"/tests/{started_test.id}/trials", {"trials": build_trials(0.8, 0.8)})

    responses = run_concurrently(
        [lambda: guardian_client.post(f"/tests/{started_test.id}/complete")] * 5
    )

    assert responses[0].status_code == 200
    assert len({response.content for response in responses}) == 1


def test_abandoned_test_is_not_scored(guardian_client, child, started_test):
    guardian_client.post(f"/tests/{started_test.id}/trials", {"trials": build_trials(0.8, 0.8)})
    guardian_client.post(f"/tests/{started_test.id}/abandon")

    response = guardian_client.post(f"/tests/{started_test.id}/complete")

    child.refresh_from_db()
    assert get_error(response) == (409, "test_not_in_progress")
    assert child.last_test_date is None


def test_abandon_can_be_retried(guardian_client, started_test):
    bodies = [guardian_client.post(f"/tests/{started_test.id}/abandon").json() for _ in range(2)]

    assert [body["status"] for body in bodies] == ["abandoned", "abandoned"]


def test_abandon_keeps_a_completed_result(guardian_client, child):
    test = run_screening(child, 0.4, 1.0)

    body = guardian_client.post(f"/tests/{test.id}/abandon").json()

    assert (body["status"], body["outcome"]) == ("completed", "refer")


@pytest.mark.parametrize(("minutes", "expected"), [(14, "inProgress"), (15, "abandoned")])
def test_job_abandons_a_test_after_15_inactive_minutes(
    started_test, time_machine, minutes, expected
):
    time_machine.move_to(timezone.now() + timedelta(minutes=minutes))

    abandon_inactive_tests()

    assert get_status(started_test) == expected


def post_first_level(client, test):
    return client.post(f"/tests/{test.id}/trials", {"trials": build_level("R", 0.1)})


@pytest.mark.parametrize("send_request", [analyze_frame, post_first_level])
def test_analysis_and_trials_count_as_activity(
    guardian_client, started_test, time_machine, send_request
):
    time_machine.move_to(timezone.now() + timedelta(minutes=10))
    send_request(guardian_client, started_test)
    time_machine.shift(timedelta(minutes=10))

    abandon_inactive_tests()

    assert get_status(started_test) == "inProgress"


def test_birth_date_corrected_during_a_test_sets_the_threshold(guardian_client, child):
    correct_birth_date = child.birth_date
    wrong_birth_date = correct_birth_date + timedelta(days=2 * 365)
    guardian_client.patch(f"/children/{child.id}", {"birthDate": wrong_birth_date})
    test_id = start_test(guardian_client, child).json()["id"]
    guardian_client.patch(f"/children/{child.id}", {"birthDate": correct_birth_date})
    guardian_client.post(f"/tests/{test_id}/trials", {"trials": build_trials(0.5, 0.5)})

    body = guardian_client.post(f"/tests/{test_id}/complete").json()

    assert (body["ageYears"], body["outcome"]) == (6, "refer")
