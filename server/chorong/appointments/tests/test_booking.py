from datetime import datetime, timedelta
from uuid import uuid4

import pytest
from django.db import IntegrityError

from chorong.accounts.models import Region
from chorong.appointments.models import Appointment
from chorong.appointments.services.booking import MAX_OPEN_APPOINTMENTS_PER_CHILD
from chorong.appointments.tests.factories import AppointmentFactory
from chorong.appointments.tests.helpers import add_hours_to_now, is_taken, post_booking
from chorong.children.tests.factories import ChildFactory
from chorong.clinics.tests.factories import SlotFactory
from chorong.common.tests.helpers import get_error
from chorong.screenings.tests.factories import CompletedTestFactory, VisionTestFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def slot(clinic):
    return SlotFactory(clinic=clinic)


def test_booking_creates_a_request_and_takes_the_slot(guardian_client, child, slot):
    response = post_booking(guardian_client, child, slot, note="She squints.")

    assert response.status_code == 201
    assert response.json()["status"] == "requested"
    assert response.json()["note"] == "She squints."
    assert is_taken(slot)


def test_photos_are_not_shared_by_default(guardian_client, child, slot):
    assert post_booking(guardian_client, child, slot).json()["sharePhotos"] is False


def test_booking_attaches_the_given_result(guardian_client, child, slot):
    older_test = CompletedTestFactory(child=child, finished_at=add_hours_to_now(-48))

    response = post_booking(guardian_client, child, slot, testId=older_test.id)

    assert response.json()["test"]["id"] == str(older_test.id)


def test_booking_defaults_to_the_latest_completed_result(guardian_client, child, slot):
    latest_test = CompletedTestFactory(child=child)
    VisionTestFactory(child=child)

    assert post_booking(guardian_client, child, slot).json()["testId"] == str(latest_test.id)


def test_booking_requires_a_completed_test(guardian, guardian_client, slot):
    response = post_booking(guardian_client, ChildFactory(guardian=guardian), slot)

    assert get_error(response) == (409, "completed_test_required")
    assert not is_taken(slot)


def test_a_siblings_result_cannot_be_attached(guardian, guardian_client, child, slot):
    sibling_test = CompletedTestFactory(child__guardian=guardian)

    response = post_booking(guardian_client, child, slot, testId=sibling_test.id)

    assert get_error(response) == (409, "completed_test_required")


def test_another_familys_child_is_not_found(guardian_client, slot):
    assert post_booking(guardian_client, CompletedTestFactory().child, slot).status_code == 404


def test_retry_returns_the_original(guardian_client, child, slot):
    appointment_id = uuid4()

    first_response = post_booking(guardian_client, child, slot, id=appointment_id)
    retry_response = post_booking(guardian_client, child, slot, id=appointment_id)

    assert retry_response.json() == first_response.json()
    assert Appointment.objects.count() == 1


def test_another_familys_appointment_id_is_a_conflict(guardian_client, child, slot):
    response = post_booking(guardian_client, child, slot, id=AppointmentFactory().id)

    assert get_error(response) == (409, "id_conflict")


def test_taken_slot_is_a_conflict(guardian_client, child):
    response = post_booking(guardian_client, child, AppointmentFactory().slot)

    assert get_error(response) == (409, "slot_taken")


def test_slot_less_than_three_hours_away_is_a_conflict(guardian_client, child):
    response = post_booking(guardian_client, child, SlotFactory(starts_at=add_hours_to_now(2.9)))

    assert get_error(response) == (409, "slot_taken")


def test_inactive_clinics_slot_is_a_conflict(guardian_client, child):
    response = post_booking(guardian_client, child, SlotFactory(clinic__active=False))

    assert get_error(response) == (409, "slot_taken")


def test_booking_is_refused_outside_korea(guardian, guardian_client, child, slot):
    guardian.region = Region.OTHER
    guardian.save()

    assert get_error(post_booking(guardian_client, child, slot)) == (403, "region_not_supported")


def test_note_of_200_characters_is_accepted(guardian_client, child, slot):
    assert post_booking(guardian_client, child, slot, note="가" * 200).status_code == 201


@pytest.mark.parametrize(
    ("field", "value"),
    [("note", "가" * 201), ("note", "\x00"), ("contactPhone", "call me"), ("slotId", "1")],
)
def test_invalid_field_is_named(guardian_client, child, slot, field, value):
    response = post_booking(guardian_client, child, slot, **{field: value})

    assert response.status_code == 400
    assert list(response.json()["fields"]) == [field]


def test_open_appointments_per_child_are_limited(guardian_client, child, slot):
    AppointmentFactory.create_batch(MAX_OPEN_APPOINTMENTS_PER_CHILD, child=child)

    response = post_booking(guardian_client, child, slot)

    assert get_error(response) == (409, "too_many_open_appointments")


@pytest.mark.parametrize(("hours_ahead", "expected_hours"), [(200, 72), (20, 18)])
def test_response_deadline_is_72_hours_or_2_hours_before_the_slot(
    guardian_client, child, hours_ahead, expected_hours
):
    slot = SlotFactory(starts_at=add_hours_to_now(hours_ahead))

    deadline = post_booking(guardian_client, child, slot).json()["responseDeadline"]

    error = datetime.fromisoformat(deadline) - add_hours_to_now(expected_hours)
    assert abs(error) < timedelta(minutes=10)


def test_database_refuses_a_second_holder_of_a_slot():
    appointment = AppointmentFactory()

    with pytest.raises(IntegrityError, match="appointment_one_holder_per_slot"):
        AppointmentFactory(clinic=appointment.clinic, slot=appointment.slot)
