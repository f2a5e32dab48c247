"""Races between requests, each on a thread with a database connection of its own."""

from collections import Counter
from functools import partial
from uuid import uuid4

import pytest

from chorong.appointments.models import Appointment
from chorong.appointments.tests.factories import AppointmentFactory
from chorong.appointments.tests.helpers import (
    add_hours_to_now,
    assert_slots_match_holders,
    is_taken,
    post_booking,
    post_transition,
)
from chorong.children.models import Reminder
from chorong.clinics.tests.factories import SlotFactory
from chorong.common.tests.helpers import run_concurrently
from chorong.screenings.tests.factories import CompletedTestFactory

pytestmark = pytest.mark.django_db(transaction=True)

ROUND_COUNT = 5


def count_status_codes(responses):
    return Counter(response.status_code for response in responses)


def test_fifty_bookings_of_one_slot_give_one_success(create_client):
    slot = SlotFactory()
    children = [test.child for test in CompletedTestFactory.create_batch(50)]

    responses = run_concurrently(
        [partial(post_booking, create_client(child.guardian), child, slot) for child in children]
    )

    assert count_status_codes(responses) == {201: 1, 409: 49}
    assert_slots_match_holders()


def test_concurrent_retries_create_one_appointment(create_client, guardian, child):
    slot, appointment_id = SlotFactory(), uuid4()

    responses = run_concurrently(
        [
            partial(post_booking, create_client(guardian), child, slot, id=appointment_id)
            for _ in range(8)
        ]
    )

    assert count_status_codes(responses) == {201: 8}
    assert Appointment.objects.count() == 1


def test_confirm_against_cancel_ends_cancelled(
    create_appointment, guardian_client, coordinator_client
):
    for _ in range(ROUND_COUNT):
        appointment = create_appointment()

        confirmation, cancellation = run_concurrently(
            [
                partial(post_transition, coordinator_client, appointment, "confirm"),
                partial(post_transition, guardian_client, appointment, "cancel"),
            ]
        )

        assert confirmation.status_code in (200, 409)
        assert cancellation.json()["status"] == "cancelled"
        assert not Reminder.objects.filter(appointment_id=appointment.id).exists()
        assert_slots_match_holders()


def test_propose_against_book_has_one_winner(clinic, child, guardian_client, coordinator_client):
    for _ in range(ROUND_COUNT):
        appointment = AppointmentFactory(clinic=clinic)
        slot = SlotFactory(clinic=clinic)

        proposal, booking = run_concurrently(
            [
                partial(
                    post_transition, coordinator_client, appointment, "propose", slotId=slot.id
                ),
                partial(post_booking, guardian_client, child, slot),
            ]
        )

        assert (proposal.status_code, booking.status_code) in [(200, 409), (409, 201)]
        assert_slots_match_holders()


def test_slot_deletion_against_book_has_one_winner(
    clinic, child, guardian_client, coordinator_client
):
    for _ in range(ROUND_COUNT):
        slot = SlotFactory(clinic=clinic)

        deletion, booking = run_concurrently(
            [
                partial(coordinator_client.delete, f"/slots/{slot.id}"),
                partial(post_booking, guardian_client, child, slot),
            ]
        )

        assert (deletion.status_code, booking.status_code) in [(204, 409), (409, 201)]
        assert_slots_match_holders()


def test_child_deletion_against_book_leaves_the_slot_free(create_client, guardian):
    for _ in range(ROUND_COUNT):
        child = CompletedTestFactory(child__guardian=guardian).child
        slot = SlotFactory()

        deletion, booking = run_concurrently(
            [
                partial(create_client(guardian).delete, f"/children/{child.id}"),
                partial(post_booking, create_client(guardian), child, slot),
            ]
        )

        assert deletion.status_code == 204
        assert booking.status_code in (201, 404)
        assert not is_taken(slot)


def test_overlapping_slots_added_at_once_give_one_success(create_client, coordinator):
    body = {"startsAt": add_hours_to_now(30), "durationMin": 30}

    responses = run_concurrently(
        [partial(create_client(coordinator).post, "/slots", body) for _ in range(8)]
    )

    assert count_status_codes(responses) == {201: 1, 409: 7}
