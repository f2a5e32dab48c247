from datetime import timedelta

import pytest
from dateutil.relativedelta import relativedelta
from django.utils import timezone

from chorong.common.tests.helpers import count_queries
from chorong.screenings.tests.factories import (
    CompletedTestFactory,
    VisionTestFactory,
    build_trials,
    run_screening,
)


@pytest.fixture
def take_test(guardian_client, child):
    """Return a function that runs a whole test over HTTP and returns its result."""

    def take_test_over_http(right_acuity, left_acuity, with_glasses=False):
        body = {"childId": str(child.id), "withGlasses": with_glasses}
        path = f"/tests/{guardian_client.post('/tests', body).json()['id']}"
        guardian_client.post(f"{path}/trials", {"trials": build_trials(right_acuity, left_acuity)})
        return guardian_client.post(f"{path}/complete").json()

    return take_test_over_http


def list_tests(client, child):
    return client.get(f"/children/{child.id}/tests").json()


def test_two_of_five_at_0_9_scores_0_8_and_normal(take_test):
    result = take_test(0.8, 0.8)

    assert (result["rightAcuity"], result["leftAcuity"], result["outcome"]) == (0.8, 0.8, "normal")
    assert (result["warnings"], result["warning"]) == ([], "none")


def test_refer_is_due_one_month_after_the_test(take_test, guardian, guardian_client, child):
    result = take_test(0.4, 1.0)

    expected = str(guardian.get_local_date(timezone.now()) + relativedelta(months=1))
    assert (result["outcome"], result["nextDueDate"]) == ("refer", expected)
    assert guardian_client.get(f"/children/{child.id}").json()["nextDueDate"] == expected


def test_failing_the_first_level_scores_0_05(take_test):
    assert take_test(0.05, 0.1)["rightAcuity"] == 0.05


def test_result_holds_the_answers_distances_and_threshold(take_test):
    result = take_test(0.1, 0.05)

    assert result["rightLevels"] == [
        {"level": 0.1, "correctCount": 5},
        {"level": 0.2, "correctCount": 2},
    ]
    assert result["leftLevels"] == [{"level": 0.1, "correctCount": 2}]
    assert (result["minDistanceM"], result["maxDistanceM"]) == (2.94, 3.07)
    assert result["referralThreshold"] == 0.5


def test_drop_outranks_gap_and_names_the_earlier_values(take_test):
    earlier = take_test(0.9, 0.9)

    result = take_test(0.6, 0.9)

    assert (result["warnings"], result["warning"]) == (["drop", "gap"], "drop")
    assert result["droppedEyes"] == ["R"]
    assert result["previousTest"] == {
        "finishedAt": earlier["finishedAt"],
        "rightAcuity": 0.9,
        "leftAcuity": 0.9,
    }


def test_gap_needs_no_earlier_test(take_test):
    result = take_test(0.7, 0.9)

    assert (result["warning"], result["previousTest"]) == ("gap", None)


def test_taking_glasses_off_is_no_drop(take_test):
    take_test(1.0, 1.0, with_glasses=True)

    assert take_test(0.7, 0.7, with_glasses=False)["warnings"] == []


def test_drop_skips_tests_with_the_other_glasses_value(take_test):
    take_test(1.0, 1.0, with_glasses=True)
    take_test(0.7, 0.7, with_glasses=False)

    assert take_test(0.8, 0.8, with_glasses=True)["warnings"] == ["drop"]


def test_drop_compares_with_the_latest_test_only(take_test):
    take_test(1.0, 1.0)
    take_test(0.9, 0.9)

    assert take_test(0.8, 0.8)["warnings"] == []


def test_drop_ignores_a_sibling(take_test, guardian):
    CompletedTestFactory(child__guardian=guardian, right_acuity=1, left_acuity=1)

    assert take_test(0.7, 0.7)["warnings"] == []


def test_symptoms_leave_the_outcome_unchanged(child):
    assert run_screening(child, 1.0, 1.0, symptoms=["whitePupil"]).outcome == "normal"


def test_history_lists_completed_tests_newest_first(guardian_client, child):
    newer = CompletedTestFactory(child=child)
    older = CompletedTestFactory(child=child, finished_at=timezone.now() - timedelta(days=1))
    VisionTestFactory(child=child)
    VisionTestFactory(child=child, status="abandoned")

    listed_ids = [body["id"] for body in list_tests(guardian_client, child)["results"]]

    assert listed_ids == [str(newer.id), str(older.id)]


def test_history_holds_everything_that_the_result_does(take_test, guardian_client, child):
    result = take_test(0.6, 0.9)

    assert list_tests(guardian_client, child)["results"] == [result]


def test_200_tests_are_one_page_at_a_constant_query_count(guardian_client, child):
    CompletedTestFactory(child=child)
    expected = count_queries(guardian_client, f"/children/{child.id}/tests")
    CompletedTestFactory.create_batch(199, child=child)

    assert count_queries(guardian_client, f"/children/{child.id}/tests") == expected
    assert list_tests(guardian_client, child)["next"] is None
