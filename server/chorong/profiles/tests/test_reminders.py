"""Due dates and reminders, from a completed test to GET /reminders."""

from datetime import UTC, date, datetime, timedelta
from uuid import uuid4

import pytest

from chorong.accounts.tests.factories import GuardianFactory
from chorong.children.reminders import cancel_appointment_reminders, schedule_appointment_reminder
from chorong.children.tests.factories import ChildFactory
from chorong.common.tests.helpers import count_queries
from chorong.screenings.tests.factories import run_screening

# 31 January in Seoul, and still 30 January in New York.
NOW = datetime(2027, 1, 30, 18, tzinfo=UTC)


@pytest.fixture(autouse=True)
def freeze_time(db, time_machine):
    time_machine.move_to(NOW)


def list_reminders(client):
    return client.get("/reminders").json()["results"]


def list_send_times(client):
    return {reminder["kind"]: reminder["sendAt"] for reminder in list_reminders(client)}


def list_reminder_ids(client):
    return {reminder["id"] for reminder in list_reminders(client)}


def change_cycle(client, child, cycle_months):
    return client.patch(f"/children/{child.id}", {"cycleMonths": cycle_months}).json()


def test_completion_schedules_both_reminders_at_10_local_time(guardian_client, child):
    run_screening(child, 0.8, 0.8)

    assert list_send_times(guardian_client) == {
        "due7d": "2027-07-24T01:00:00Z",
        "due0d": "2027-07-31T01:00:00Z",
    }


def test_dates_follow_the_guardians_time_zone_and_its_summer_time(create_client):
    guardian = GuardianFactory(time_zone="America/New_York")

    test = run_screening(ChildFactory(guardian=guardian), 0.8, 0.8)

    assert test.next_due_date == date(2027, 7, 30)
    assert list_send_times(create_client(guardian))["due0d"] == "2027-07-30T14:00:00Z"


def test_time_zone_change_moves_the_reminders(guardian_client, child):
    run_screening(child, 0.8, 0.8)

    guardian_client.patch("/me", {"timeZone": "Europe/London"})

    assert list_send_times(guardian_client)["due0d"] == "2027-07-31T09:00:00Z"


def test_cycle_change_counts_from_the_last_test(create_client, guardian, child, time_machine):
    run_screening(child, 0.8, 0.8)
    time_machine.shift(timedelta(days=20))

    assert change_cycle(create_client(guardian), child, 3)["nextDueDate"] == "2027-04-30"


def test_cycle_change_recreates_the_reminders(guardian_client, child):
    run_screening(child, 0.8, 0.8)
    earlier_ids = list_reminder_ids(guardian_client)

    change_cycle(guardian_client, child, 12)

    assert list_reminder_ids(guardian_client).isdisjoint(earlier_ids)
    assert list_send_times(guardian_client) == {
        "due7d": "2028-01-24T01:00:00Z",
        "due0d": "2028-01-31T01:00:00Z",
    }


def test_cycle_change_never_postpones_a_referral(guardian_client, child):
    run_screening(child, 0.4, 1.0)

    assert change_cycle(guardian_client, child, 12)["nextDueDate"] == "2027-02-28"


def test_renaming_a_child_keeps_the_reminders(guardian_client, child):
    run_screening(child, 0.8, 0.8)
    earlier_ids = list_reminder_ids(guardian_client)

    guardian_client.patch(f"/children/{child.id}", {"name": "Ji-an"})

    assert list_reminder_ids(guardian_client) == earlier_ids


def test_toddler_is_reminded_of_the_third_birthday(guardian_client):
    body = {"name": "Ji-an", "birthDate": "2025-06-01", "wearsGlasses": False}

    guardian_client.post("/children", body)

    assert list_send_times(guardian_client)["due0d"] == "2028-06-01T01:00:00Z"


def test_no_reminder_for_a_test_that_is_due_after_age_12(guardian, guardian_client):
    run_screening(ChildFactory(guardian=guardian, birth_date=date(2014, 3, 1)), 0.8, 0.8)

    assert list_reminders(guardian_client) == []


def test_past_reminders_are_not_listed(create_client, guardian, child, time_machine):
    run_screening(child, 0.8, 0.8)
    time_machine.move_to(datetime(2027, 7, 25, tzinfo=UTC))

    assert list(list_send_times(create_client(guardian))) == ["due0d"]


def test_reminder_is_sent_once_its_time_has_passed(create_client, guardian, child, time_machine):
    run_screening(child, 0.8, 0.8)
    time_machine.move_to(datetime(2027, 7, 25, tzinfo=UTC))

    reminders = create_client(guardian).get("/me/export").json()["reminders"]

    assert {row["kind"]: row["sent"] for row in reminders} == {"due7d": True, "due0d": False}


def schedule_appointment(child, lead_time):
    appointment_id = uuid4()
    schedule_appointment_reminder(
        child_id=child.id, appointment_id=appointment_id, starts_at=NOW + lead_time
    )
    return appointment_id


def test_appointment_reminder_survives_a_cycle_change(guardian_client, child):
    schedule_appointment(child, timedelta(days=3))

    change_cycle(guardian_client, child, 3)

    assert list_send_times(guardian_client)["appt24h"] == "2027-02-01T18:00:00Z"


def test_appointment_within_24_hours_has_no_reminder(child):
    schedule_appointment(child, timedelta(hours=20))

    assert not child.reminders.exists()


def test_cancelled_appointment_has_no_reminder(child):
    cancel_appointment_reminders(appointment_ids=[schedule_appointment(child, timedelta(days=3))])

    assert not child.reminders.exists()


def test_list_holds_only_the_guardians_reminders(guardian_client):
    run_screening(ChildFactory(), 0.8, 0.8)

    assert list_reminders(guardian_client) == []


def test_query_count_does_not_grow_with_the_list(guardian_client, child):
    schedule_appointment(child, timedelta(days=3))
    expected = count_queries(guardian_client, "/reminders")
    for _ in range(99):
        schedule_appointment(child, timedelta(days=3))

    assert count_queries(guardian_client, "/reminders") == expected
