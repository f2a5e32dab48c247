from datetime import timedelta

import pytest
import time_machine

from chorong.appointments import tasks
from chorong.appointments.services.deletion import cancel_open_appointments
from chorong.appointments.tests.factories import AppointmentFactory
from chorong.appointments.tests.helpers import add_hours_to_now, is_taken

pytestmark = pytest.mark.django_db

ONE_SECOND = timedelta(seconds=1)


def run_task_at(task, moment, appointment):
    with time_machine.travel(moment, tick=False):
        task()
    appointment.refresh_from_db()


@pytest.mark.parametrize(
    ("status", "expected_reason"),
    [("requested", "requestExpired"), ("proposed", "proposalExpired")],
)
def test_unanswered_appointment_is_declined_at_its_deadline(status, expected_reason):
    appointment = AppointmentFactory(status=status)

    deadline = appointment.response_deadline
    run_task_at(tasks.expire_unanswered_appointments, deadline + ONE_SECOND, appointment)

    assert (appointment.status, appointment.closure_reason) == ("declined", expected_reason)
    assert not is_taken(appointment.slot)


def test_request_is_kept_before_its_deadline():
    appointment = AppointmentFactory()

    deadline = appointment.response_deadline
    run_task_at(tasks.expire_unanswered_appointments, deadline - ONE_SECOND, appointment)

    assert appointment.status == "requested"


@pytest.mark.parametrize(
    ("offset", "expected_status"), [(-ONE_SECOND, "confirmed"), (ONE_SECOND, "completed")]
)
def test_confirmed_appointment_is_completed_when_its_slot_ends(offset, expected_status):
    appointment = AppointmentFactory(status="confirmed")

    run_task_at(tasks.complete_finished_appointments, appointment.ends_at + offset, appointment)

    assert appointment.status == expected_status


@pytest.mark.parametrize(
    "task", [tasks.expire_unanswered_appointments, tasks.complete_finished_appointments]
)
def test_job_is_on_the_beat_schedule(settings, task):
    assert task.name in [entry["task"] for entry in settings.CELERY_BEAT_SCHEDULE.values()]


def test_deletion_cancels_within_24_hours():
    appointment = AppointmentFactory(status="confirmed", slot__starts_at=add_hours_to_now(1))

    cancel_open_appointments(child_ids=[appointment.child_id])

    appointment.refresh_from_db()
    assert (appointment.status, appointment.closure_reason) == ("cancelled", "dataDeleted")
    assert not is_taken(appointment.slot)


def test_deletion_leaves_other_childrens_appointments(child):
    appointment = AppointmentFactory()

    cancel_open_appointments(child_ids=[child.id])

    assert is_taken(appointment.slot)
