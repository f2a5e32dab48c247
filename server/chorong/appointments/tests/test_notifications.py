from datetime import UTC, datetime
from unittest import mock

import pytest
from redis import RedisError

from chorong.accounts.models import Language
from chorong.accounts.tests.factories import CoordinatorFactory, GuardianFactory
from chorong.appointments.notifications import build_status_mail
from chorong.appointments.tests.helpers import is_taken, post_booking, post_transition
from chorong.clinics.tests.factories import SlotFactory
from chorong.outbox.services import queue_mails
from chorong.outbox.tasks import send_queued_mail

# Notifications follow a commit, which only a transactional test has.
pytestmark = pytest.mark.django_db(transaction=True)

STARTS_AT = datetime(2030, 1, 11, 5, 30, tzinfo=UTC)
GUARDIAN_CHANGES = [
    "requested",
    "confirmed",
    "proposed",
    "completed",
    "clinicDeclined",
    "requestExpired",
    "proposalExpired",
    "guardianCancelled",
]


def get_recipients(mailoutbox):
    return sorted(address for message in mailoutbox for address in message.to)


def test_booking_is_mailed_to_the_guardian_and_the_active_coordinators(
    guardian, guardian_client, child, coordinator, mailoutbox
):
    CoordinatorFactory(clinic=coordinator.clinic, is_active=False)
    CoordinatorFactory()

    post_booking(guardian_client, child, SlotFactory(clinic=coordinator.clinic))

    assert get_recipients(mailoutbox) == sorted([guardian.email, coordinator.email])


def test_clinics_answer_is_mailed_to_the_guardian_only(
    guardian, create_appointment, coordinator_client, mailoutbox
):
    post_transition(coordinator_client, create_appointment(), "confirm")

    assert get_recipients(mailoutbox) == [guardian.email]
    assert mailoutbox[0].subject == "Your appointment is confirmed"


def test_mail_holds_no_name_note_or_result(guardian_client, child, coordinator, mailoutbox):
    clinic = coordinator.clinic
    post_booking(guardian_client, child, SlotFactory(clinic=clinic), note="She squints.")

    text = " ".join(message.subject + message.body for message in mailoutbox)

    assert "Appointment time" in text
    assert [value for value in (child.name, clinic.name, "squints", "0.8") if value in text] == []


def test_deleting_a_child_tells_the_clinic(
    guardian_client, create_appointment, coordinator, mailoutbox
):
    guardian_client.delete(f"/children/{create_appointment().child_id}")

    [message] = [message for message in mailoutbox if message.to == [coordinator.email]]
    assert message.subject == "An appointment was cancelled"


def test_account_deletion_tells_each_clinic_of_its_own_appointment_only(
    guardian, guardian_client, create_appointment, coordinator, mailoutbox
):
    other_coordinator = CoordinatorFactory()
    create_appointment()
    create_appointment(clinic=other_coordinator.clinic)

    guardian_client.post("/me/deletion")

    expected = [guardian.email, guardian.email, coordinator.email, other_coordinator.email]
    assert get_recipients(mailoutbox) == sorted(expected)


@pytest.mark.parametrize("language", Language.values)
def test_each_change_has_its_own_subject_and_message(mailoutbox, language):
    guardian = GuardianFactory(language=language)

    for change in GUARDIAN_CHANGES:
        queue_mails([build_status_mail(recipient=guardian, change=change, starts_at=STARTS_AT)])

    assert len({message.subject for message in mailoutbox}) == len(GUARDIAN_CHANGES)
    assert len({message.body for message in mailoutbox}) == len(GUARDIAN_CHANGES)


@pytest.mark.parametrize("language", Language.values)
@pytest.mark.parametrize("create_user", [GuardianFactory, CoordinatorFactory])
def test_mail_gives_the_time_in_korea(mailoutbox, create_user, language):
    recipient = create_user(language=language)

    queue_mails([build_status_mail(recipient=recipient, change="requested", starts_at=STARTS_AT)])

    assert "2030-01-11 14:30" in mailoutbox[0].body


def test_booking_succeeds_while_redis_is_down(guardian_client, child):
    slot = SlotFactory()

    with (
        mock.patch.object(send_queued_mail, "delay", side_effect=RedisError),
        mock.patch("channels.layers.InMemoryChannelLayer.group_send", side_effect=RedisError),
    ):
        response = post_booking(guardian_client, child, slot)

    assert response.status_code == 201
    assert is_taken(slot)


def test_decline_made_while_redis_is_down_is_mailed_by_the_job(
    create_appointment, coordinator_client, mailoutbox
):
    with mock.patch.object(send_queued_mail, "delay", side_effect=RedisError):
        post_transition(coordinator_client, create_appointment(), "decline", reason="Closed")
    assert mailoutbox == []

    send_queued_mail()

    assert mailoutbox[0].subject == "The clinic could not take your appointment"


def test_coordinator_with_a_pending_deletion_gets_no_mail(
    guardian, guardian_client, child, coordinator, coordinator_client, mailoutbox
):
    coordinator_client.post("/me/deletion")

    post_booking(guardian_client, child, SlotFactory(clinic=coordinator.clinic))

    assert get_recipients(mailoutbox) == [guardian.email]
