from datetime import datetime, timedelta
from uuid import uuid4

import pytest
import time_machine

from chorong.appointments.tests.helpers import get_ids, get_result_ids
from chorong.clinics.models import CLINIC_TIME_ZONE, Slot
from chorong.clinics.tests.factories import SlotFactory
from chorong.common.tests.helpers import count_queries, get_error

pytestmark = pytest.mark.django_db

WEEKLY_PATTERN = {
    "weekdays": [1, 3],
    "timeRanges": [
        {"startTime": "09:00", "endTime": "10:15"},
        {"startTime": "14:00", "endTime": "14:30"},
    ],
    "durationMin": 30,
    "startDate": "2030-01-14",
    "endDate": "2030-01-21",
}


def build_seoul_time(day, hour, minute=0):
    return datetime(2030, 1, day, hour, minute, tzinfo=CLINIC_TIME_ZONE)


@pytest.fixture(autouse=True)
def freeze_time():
    """Monday 7 January 2030, noon in Seoul."""
    with time_machine.travel(build_seoul_time(7, 12).timestamp(), tick=False):
        yield


def post_slot(client, starts_at, **fields):
    return client.post("/slots", {"startsAt": starts_at, "durationMin": 30} | fields)


def post_pattern(client, **fields):
    return client.post("/slots/weekly-pattern", WEEKLY_PATTERN | fields)


def test_slot_is_added_to_the_coordinators_clinic(clinic, coordinator_client):
    response = post_slot(coordinator_client, build_seoul_time(8, 10), durationMin=20)

    assert response.status_code == 201
    assert clinic.slots.get().ends_at == build_seoul_time(8, 10, 20)


def test_time_without_an_offset_is_read_as_korean_time(clinic, coordinator_client):
    post_slot(coordinator_client, "2030-01-08T10:00")

    assert clinic.slots.get().starts_at == build_seoul_time(8, 10)


def test_retry_adds_no_second_slot(coordinator_client):
    slot_id = uuid4()
    post_slot(coordinator_client, build_seoul_time(8, 10), id=slot_id)

    assert post_slot(coordinator_client, build_seoul_time(8, 10), id=slot_id).status_code == 201
    assert Slot.objects.count() == 1


def test_overlapping_slot_is_a_conflict(clinic, coordinator_client):
    SlotFactory(clinic=clinic, starts_at=build_seoul_time(8, 10))

    response = post_slot(coordinator_client, build_seoul_time(8, 10, 29))

    assert get_error(response) == (409, "slot_overlap")


def test_adjacent_slot_and_another_clinics_slot_do_not_overlap(clinic, coordinator_client):
    SlotFactory(clinic=clinic, starts_at=build_seoul_time(8, 10))
    SlotFactory(starts_at=build_seoul_time(8, 10, 30))

    assert post_slot(coordinator_client, build_seoul_time(8, 10, 30)).status_code == 201


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("startsAt", build_seoul_time(7, 11)),
        ("startsAt", "2032-01-01T10:00Z"),
        ("startsAt", "0001-01-01T00:00"),
        ("durationMin", 0),
    ],
)
def test_invalid_slot_field_is_named(coordinator_client, field, value):
    response = post_slot(coordinator_client, build_seoul_time(8, 10), **{field: value})

    assert list(response.json()["fields"]) == [field]


def test_taken_slot_cannot_be_deleted(create_appointment, coordinator_client):
    response = coordinator_client.delete(f"/slots/{create_appointment().slot_id}")

    assert get_error(response) == (409, "slot_taken")


def test_another_clinics_slot_cannot_be_deleted(coordinator_client):
    assert coordinator_client.delete(f"/slots/{SlotFactory().id}").status_code == 404


def test_deleting_a_freed_slot_keeps_the_appointments_time(create_appointment, coordinator_client):
    appointment = create_appointment(status="cancelled", slot__starts_at=build_seoul_time(9, 9))

    assert coordinator_client.delete(f"/slots/{appointment.slot_id}").status_code == 204

    body = coordinator_client.get(f"/appointments/{appointment.id}").json()
    assert body["slotId"] is None
    assert body["slot"] == {"startsAt": "2030-01-09T00:00:00Z", "durationMin": 30}


def test_time_without_an_offset_is_in_korea(coordinator_client):
    response = post_slot(coordinator_client, "2030-01-09T10:00")

    assert response.json()["startsAt"] == "2030-01-09T01:00:00Z"


def test_day_view_follows_korean_midnight(clinic, coordinator_client):
    _, first, last, _ = [
        SlotFactory(clinic=clinic, starts_at=build_seoul_time(*time))
        for time in [(7, 23, 30), (8, 0), (8, 23, 30), (9, 0)]
    ]

    assert get_result_ids(coordinator_client.get("/slots?date=2030-01-08")) == get_ids(first, last)


def test_day_view_names_the_current_holder(create_appointment, coordinator_client):
    cancelled = create_appointment(status="cancelled")
    holder = create_appointment(slot=cancelled.slot)

    [result] = coordinator_client.get("/slots").json()["results"]

    assert result["appointmentId"] == str(holder.id)


def test_slots_are_counted_by_korean_day(clinic, coordinator_client):
    SlotFactory(clinic=clinic, starts_at=build_seoul_time(8, 1))
    SlotFactory(clinic=clinic, starts_at=build_seoul_time(8, 15), taken=True)
    SlotFactory(clinic=clinic, starts_at=build_seoul_time(10, 0))

    response = coordinator_client.get("/slots/days?startDate=2030-01-07&endDate=2030-01-09")

    assert response.json()["results"] == [{"date": "2030-01-08", "freeCount": 1, "takenCount": 1}]


def test_pattern_fills_its_weekdays_except_excluded_dates(clinic, coordinator_client):
    post_pattern(coordinator_client, excludedDates=["2030-01-16"])

    assert sorted(clinic.slots.values_list("starts_at", flat=True)) == [
        build_seoul_time(day, *time) for day in (14, 21) for time in [(9, 0), (9, 30), (14, 0)]
    ]


def test_pattern_skips_overlapping_slots(clinic, coordinator_client):
    SlotFactory(clinic=clinic, starts_at=build_seoul_time(14, 9, 15))

    assert post_pattern(coordinator_client).json() == {"createdCount": 7, "skippedCount": 2}


def test_pattern_skips_past_slots(coordinator_client):
    response = post_pattern(coordinator_client, startDate="2030-01-07", endDate="2030-01-07")

    assert response.json() == {"createdCount": 1, "skippedCount": 2}


def test_overlapping_time_ranges_add_each_slot_once(coordinator_client):
    response = post_pattern(coordinator_client, timeRanges=WEEKLY_PATTERN["timeRanges"] * 2)

    assert response.json() == {"createdCount": 9, "skippedCount": 9}


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"endDate": "2030-01-13"}, "endDate"),
        ({"endDate": "2030-12-31"}, "endDate"),
        ({"startDate": "0001-01-01"}, "startDate"),
        ({"weekdays": []}, "weekdays"),
        ({"weekdays": [0]}, "weekdays.0"),
        ({"timeRanges": [{"startTime": "10:00", "endTime": "09:00"}]}, "timeRanges.0.endTime"),
        (
            {
                "timeRanges": [{"startTime": "00:00", "endTime": "23:00"}],
                "durationMin": 5,
                "endDate": "2030-06-30",
            },
            "endDate",
        ),
    ],
)
def test_invalid_pattern_field_is_named(coordinator_client, fields, expected_field):
    assert list(post_pattern(coordinator_client, **fields).json()["fields"]) == [expected_field]


def test_statistics_count_requests_todays_visits_and_open_slots(
    clinic, create_appointment, coordinator_client
):
    create_appointment(status="completed", slot__starts_at=build_seoul_time(6, 23))
    create_appointment(status="completed", slot__starts_at=build_seoul_time(7, 8))
    create_appointment(status="confirmed", slot__starts_at=build_seoul_time(7, 16))
    create_appointment(status="confirmed", slot__starts_at=build_seoul_time(8, 0))
    create_appointment(status="requested", slot__starts_at=build_seoul_time(7, 17))
    SlotFactory(clinic=clinic, starts_at=build_seoul_time(7, 13))
    SlotFactory.create_batch(3, clinic=clinic)

    statistics = coordinator_client.get("/coordinator/statistics").json()

    assert statistics == {"toAnswerCount": 1, "todayCount": 2, "openSlotCount": 3}


@pytest.mark.parametrize(
    "path", ["/slots", "/clinics/{id}/slots", "/slots/days?startDate=2030-01-07&endDate=2030-06-01"]
)
def test_slot_list_query_count_is_constant(clinic, coordinator_client, path):
    path = path.format(id=clinic.id)
    first_slot = SlotFactory(clinic=clinic)
    single_row_query_count = count_queries(coordinator_client, path)
    for day_offset in range(1, 100):
        SlotFactory(clinic=clinic, starts_at=first_slot.starts_at + timedelta(days=day_offset))

    assert count_queries(coordinator_client, path) == single_row_query_count
