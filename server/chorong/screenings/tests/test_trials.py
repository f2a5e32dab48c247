import pytest

from chorong.common.tests.helpers import get_error, get_field_errors, run_concurrently
from chorong.screenings.models import Trial
from chorong.screenings.tests.factories import VisionTestFactory, build_level, build_trials


@pytest.fixture
def post_trials(guardian_client, started_test):
    return lambda trials: guardian_client.post(
        f"/tests/{started_test.id}/trials", {"trials": trials}
    )


def test_server_derives_correct_and_unsure_is_wrong(post_trials):
    trials = build_level("R", 0.1)
    trials[0] |= {"direction": "up", "answer": "down", "correct": True}
    trials[1] |= {"answer": "unsure"}

    assert post_trials(trials).status_code == 204
    assert list(Trial.objects.values_list("correct", flat=True)) == [False, False, True, True, True]


def test_each_trial_keeps_its_distance(post_trials):
    trials = build_level("R", 0.1)

    post_trials(trials)

    stored_distances = list(Trial.objects.values_list("distance_m", flat=True))
    assert stored_distances == [trial["distanceM"] for trial in trials]


def test_level_tolerates_floating_point_error(post_trials):
    trials = build_level("R", 0.1) + build_level("R", 0.2) + build_level("R", 0.1 * 3)

    assert post_trials(trials).status_code == 204


@pytest.mark.parametrize(
    ("levels", "expected_path"),
    [
        pytest.param([("R", 0.2, 5)], "trials.0.level", id="starts above 0.1"),
        pytest.param([("R", 0.1, 5), ("R", 0.3, 5)], "trials.5.level", id="skips a level"),
        pytest.param([("R", 0.1, 5), ("R", 0.1, 5)], "trials.5.level", id="repeats a level"),
        pytest.param([("L", 0.1, 5)], "trials.0.eye", id="left eye first"),
        pytest.param([("R", 0.1, 5), ("L", 0.1, 5)], "trials.5.eye", id="switches eye early"),
        pytest.param([("R", 0.1, 2), ("R", 0.2, 5)], "trials.5.eye", id="goes on after a failure"),
        pytest.param(
            [("R", 0.1, 2), ("L", 0.1, 2), ("L", 0.2, 5)], "trials.10.level", id="after the end"
        ),
    ],
)
def test_trials_out_of_sequence_are_refused_as_a_whole(post_trials, levels, expected_path):
    response = post_trials([trial for level in levels for trial in build_level(*level)])

    assert get_field_errors(response) == {expected_path: "out_of_sequence"}
    assert not Trial.objects.exists()


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"level": 0.15}, {"trials.3.level": "invalid"}),
        ({"answer": "sideways"}, {"trials.3.answer": "invalid_choice"}),
        ({"distanceM": -3}, {"trials.3.distanceM": "min_value"}),
        ({"distanceM": "NaN"}, {"trials.3.distanceM": "invalid"}),
    ],
)
def test_bad_trial_names_the_field(post_trials, fields, expected):
    trials = build_level("R", 0.1)
    trials[3] |= fields

    assert get_field_errors(post_trials(trials)) == expected


def test_partial_level_is_refused(post_trials):
    trials = build_level("R", 0.1) + build_level("R", 0.2)[:3]

    assert get_field_errors(post_trials(trials)) == {"trials": "invalid"}


def test_duplicate_ids_are_refused(post_trials):
    assert get_field_errors(post_trials(build_level("R", 0.1)[:1] * 5)) == {"trials": "invalid"}


def test_retry_with_a_further_level_stores_only_the_new_one(post_trials, started_test):
    first_level = build_level("R", 0.1)
    post_trials(first_level)

    response = post_trials(first_level + build_level("R", 0.2, 4))

    started_test.refresh_from_db()
    assert response.status_code == 204
    assert (Trial.objects.count(), started_test.right_correct_counts) == (10, [5, 4])


def test_retry_with_a_different_answer_is_a_conflict(post_trials):
    trials = build_level("R", 0.1)
    post_trials(trials)
    trials[4]["answer"] = "unsure"

    assert get_error(post_trials(trials)) == (409, "id_conflict")


def test_ids_of_another_test_are_a_conflict(post_trials, guardian, guardian_client):
    trials = build_level("R", 0.1)
    other_test = VisionTestFactory(child__guardian=guardian)
    guardian_client.post(f"/tests/{other_test.id}/trials", {"trials": trials})

    assert get_error(post_trials(trials)) == (409, "id_conflict")


def test_retry_after_completion_succeeds(post_trials, guardian_client, started_test):
    trials = build_trials(0.1, 0.1)
    post_trials(trials)
    guardian_client.post(f"/tests/{started_test.id}/complete")

    assert post_trials(trials).status_code == 204


def test_abandoned_test_takes_no_trials(post_trials, guardian_client, started_test):
    guardian_client.post(f"/tests/{started_test.id}/abandon")

    assert get_error(post_trials(build_level("R", 0.1))) == (409, "test_not_in_progress")


@pytest.mark.django_db(transaction=True)
def test_concurrent_retries_store_a_level_once(post_trials):
    trials = build_level("R", 0.1)

    responses = run_concurrently([lambda: post_trials(trials)] * 6)

    assert {response.status_code for response in responses} == {204}
    assert Trial.objects.count() == 5
