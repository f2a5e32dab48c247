from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest
from django.utils import timezone

from chorong.children.models import Child
from chorong.children.tests.factories import ChildFactory
from chorong.common.tests.helpers import count_queries, get_error, get_field_errors
from chorong.screenings.tests.factories import CompletedTestFactory, VisionTestFactory

NEW_CHILD = {"name": "서연", "birthDate": "2021-01-05", "wearsGlasses": False}


def create_child(client, **fields):
    return client.post("/children", {**NEW_CHILD, **fields})


def test_new_account_has_no_children(guardian_client):
    ChildFactory()

    assert guardian_client.get("/children").json() == {"results": [], "next": None}


def test_new_child_has_no_test_and_a_six_month_cycle(guardian_client):
    response = create_child(guardian_client)

    expected = {**NEW_CHILD, "sex": None, "cycleMonths": 6, "latestCompletedTest": None}
    assert response.status_code == 201
    assert response.json().items() >= expected.items()


def test_untested_child_stays_due_today(create_client, guardian, child, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=10))

    body = create_client(guardian).get(f"/children/{child.id}").json()

    assert body["nextDueDate"] == str(guardian.get_local_date(timezone.now()))


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"name": "가" * 31}, {"name": "max_length"}),
        ({"name": "   "}, {"name": "blank"}),
        ({"name": "\u200b\ufe0f"}, {"name": "blank"}),
        ({"name": "a\nb"}, {"name": "invalid"}),
        ({"name": "a\x00"}, {"name": "invalid"}),
        ({"birthDate": "2999-01-01"}, {"birthDate": "future_date"}),
        ({"birthDate": "0021-01-01"}, {"birthDate": "min_value"}),
        ({"birthDate": "2021-02-30"}, {"birthDate": "invalid"}),
        ({"cycleMonths": 4}, {"cycleMonths": "invalid_choice"}),
        ({"sex": ""}, {"sex": "invalid_choice"}),
        ({"wearsGlasses": None}, {"wearsGlasses": "null"}),
    ],
)
def test_bad_input_names_the_field(guardian_client, fields, expected):
    assert get_field_errors(create_child(guardian_client, **fields)) == expected


def test_name_of_30_characters_is_accepted(guardian_client):
    assert create_child(guardian_client, name="가" * 30).status_code == 201


def test_birth_date_can_be_today_in_the_guardians_time_zone(create_client, guardian, time_machine):
    time_machine.move_to(datetime(2027, 1, 30, 18, tzinfo=UTC))

    assert create_child(create_client(guardian), birthDate="2027-01-31").status_code == 201


def test_retry_keeps_one_child_with_the_latest_values(guardian_client):
    child_id = str(uuid4())
    create_child(guardian_client, id=child_id)

    create_child(guardian_client, id=child_id, name="하준")

    assert Child.objects.get().name == "하준"


def test_id_of_another_accounts_child_is_a_conflict(guardian_client):
    other_child = ChildFactory(name="Other")

    response = create_child(guardian_client, id=str(other_child.id))

    assert get_error(response) == (409, "id_conflict")
    assert Child.objects.get().name == "Other"


def test_update_changes_only_the_given_fields(guardian_client, child):
    body = guardian_client.patch(f"/children/{child.id}", {"wearsGlasses": True}).json()

    assert (body["wearsGlasses"], body["name"]) == (True, child.name)


def test_latest_completed_test_ignores_older_and_unfinished_tests(guardian_client, child):
    latest_test = CompletedTestFactory(child=child)
    CompletedTestFactory(child=child, finished_at=timezone.now() - timedelta(days=1))
    VisionTestFactory(child=child, status="abandoned")

    [body] = guardian_client.get("/children").json()["results"]

    assert body["latestCompletedTest"]["id"] == str(latest_test.id)


def test_next_leads_through_every_page(guardian, guardian_client):
    children = ChildFactory.create_batch(3, guardian=guardian)

    first_page = guardian_client.get("/children?pageSize=2").json()
    last_page = guardian_client.get(first_page["next"]).json()

    listed_ids = [body["id"] for body in first_page["results"] + last_page["results"]]
    assert listed_ids == [str(child.id) for child in children]
    assert last_page["next"] is None


def test_query_count_does_not_grow_with_the_list(guardian, guardian_client):
    CompletedTestFactory(child__guardian=guardian)
    expected = count_queries(guardian_client, "/children")
    CompletedTestFactory.create_batch(99, child__guardian=guardian)

    assert count_queries(guardian_client, "/children") == expected
