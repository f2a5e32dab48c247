from datetime import datetime, timedelta

import pytest
import time_machine
from django.utils import timezone

from chorong.appointments.models import AppointmentStatus
from chorong.appointments.tests.factories import AppointmentFactory
from chorong.appointments.tests.helpers import (
    add_hours_to_now,
    get_result_ids,
    is_taken,
    post_booking,
    post_transition,
)
from chorong.children.models import Reminder, ReminderKind
from chorong.clinics.tests.factories import SlotFactory
from chorong.common.tests.helpers import get_error

pytestmark = pytest.mark.django_db

GUARDIAN_ACTIONS = ("cancel", "accept", "reject")
COORDINATOR_ACTIONS = ("confirm", "propose", "decline")
# (status, action) -> new status. Every other pair is a conflict.
TRANSITIONS = {
    ("requested", "confirm"): "confirmed",
    ("requested", "propose"): "proposed",
    ("requested", "decline"): "declined",
    ("requested", "cancel"): "cancelled",
    ("proposed", "accept"): "confirmed",
    ("proposed", "reject"): "cancelled",
    ("proposed", "decline"): "declined",
    ("proposed", "cancel"): "cancelled",
    ("confirmed", "decline"): "declined",
    ("confirmed", "cancel"): "cancelled",
}
INVALID_TRANSITIONS = [
    (status, action)
    for status in AppointmentStatus.values
    for action in GUARDIAN_ACTIONS + COORDINATOR_ACTIONS
    if (status, action) not in TRANSITIONS
]


@pytest.fixture
def post_action(guardian_client, coordinator_client, clinic):
    """Return a function that posts a valid body for an action, as the role that may take it."""

    def post_action_as_its_role(appointment, action):
        client = guardian_client if action in GUARDIAN_ACTIONS else coordinator_client
        body = {"slotId": SlotFactory(clinic=clinic).id, "reason": "The doctor is away."}
        return post_transition(client, appointment, action, **body)

    return post_action_as_its_role


@pytest.mark.parametrize(("status", "action"), TRANSITIONS)
def test_valid_transition_sets_status_and_slot(create_appointment, post_action, status, action):
    appointment = create_appointment(status=status)

    new_status = post_action(appointment, action).json()["status"]

    assert new_status == TRANSITIONS[status, action]
    assert is_taken(appointment.slot) == (new_status == "confirmed")


@pytest.mark.parametrize(("status", "action"), INVALID_TRANSITIONS)
def test_transition_from_a_stale_status_is_a_conflict(
    create_appointment, post_action, status, action
):
    response = post_action(create_appointment(status=status), action)

    assert get_error(response) == (409, "invalid_transition")


@pytest.mark.parametrize("action", GUARDIAN_ACTIONS + COORDINATOR_ACTIONS)
def test_unrelated_appointment_is_not_found(post_action, action):
    assert post_action(AppointmentFactory(), action).status_code == 404


def test_booking_round_trip(guardian_client, coordinator_client, child, clinic):
    appointment_id = post_booking(guardian_client, child, SlotFactory(clinic=clinic)).json()["id"]

    coordinator_client.post(f"/appointments/{appointment_id}/confirm")

    assert guardian_client.get(f"/appointments/{appointment_id}").json()["status"] == "confirmed"
    assert get_result_ids(guardian_client.get(f"/clinics/{clinic.id}/slots")) == []


def test_proposal_takes_the_new_slot_and_keeps_both_times(
    create_appointment, coordinator_client, clinic
):
    appointment = create_appointment()
    new_slot = SlotFactory(clinic=clinic)

    body = post_transition(coordinator_client, appointment, "propose", slotId=new_slot.id).json()

    assert is_taken(new_slot)
    assert datetime.fromisoformat(body["requestedStartsAt"]) == appointment.slot.starts_at
    assert datetime.fromisoformat(body["proposedStartsAt"]) == new_slot.starts_at
    assert body["slot"]["startsAt"] == body["proposedStartsAt"]


def test_failed_proposal_keeps_the_original_slot(create_appointment, coordinator_client):
    appointment = create_appointment()
    other_clinics_slot = SlotFactory()

    response = post_transition(
        coordinator_client, appointment, "propose", slotId=other_clinics_slot.id
    )

    assert get_error(response) == (409, "slot_taken")
    assert is_taken(appointment.slot)


def test_decline_stores_the_reason(create_appointment, post_action):
    body = post_action(create_appointment(), "decline").json()

    assert body["closureReason"] == "clinicDeclined"
    assert body["declineReason"] == "The doctor is away."


def test_decline_requires_a_reason(create_appointment, coordinator_client):
    response = post_transition(coordinator_client, create_appointment(), "decline", reason="  ")

    assert response.json()["fields"]["reason"]["code"] == "blank"


@pytest.mark.parametrize(
    ("lead_time", "expected_status_code"),
    [(timedelta(hours=24), 200), (timedelta(hours=24, microseconds=-1), 409)],
)
def test_cancellation_is_allowed_until_exactly_24_hours_before(
    create_appointment, post_action, lead_time, expected_status_code
):
    with time_machine.travel(timezone.now().replace(microsecond=0), tick=False):
        starts_at = timezone.now() + lead_time
        appointment = create_appointment(status="confirmed", slot__starts_at=starts_at)

        assert post_action(appointment, "cancel").status_code == expected_status_code


def test_late_cancellation_keeps_the_slot(create_appointment, post_action):
    appointment = create_appointment(status="confirmed", slot__starts_at=add_hours_to_now(20))

    assert get_error(post_action(appointment, "cancel")) == (409, "cancellation_deadline_passed")
    assert is_taken(appointment.slot)


def test_proposal_can_be_rejected_within_24_hours(create_appointment, post_action):
    appointment = create_appointment(status="proposed", slot__starts_at=add_hours_to_now(5))

    assert post_action(appointment, "reject").json()["closureReason"] == "proposalRejected"


def test_overdue_request_cannot_be_confirmed_before_the_job_runs(create_appointment, post_action):
    appointment = create_appointment(response_deadline=add_hours_to_now(-1))

    assert get_error(post_action(appointment, "confirm")) == (409, "invalid_transition")


@pytest.mark.parametrize(("status", "action"), [("requested", "confirm"), ("proposed", "accept")])
def test_confirmation_schedules_the_reminder(create_appointment, post_action, status, action):
    appointment = create_appointment(status=status)

    post_action(appointment, action)

    reminder = Reminder.objects.get(kind=ReminderKind.APPOINTMENT_IN_24_HOURS)
    assert reminder.send_at == appointment.starts_at - timedelta(hours=24)


@pytest.mark.parametrize("action", ["cancel", "decline"])
def test_closing_removes_the_reminder(create_appointment, post_action, action):
    appointment = create_appointment()
    post_action(appointment, "confirm")

    post_action(appointment, action)

    assert not Reminder.objects.filter(appointment_id=appointment.id).exists()
