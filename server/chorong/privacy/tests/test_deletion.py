import re

import pytest
from django.core import mail
from django.db import connection

from chorong.accounts.models import User
from chorong.accounts.sign_in import SignUp, create_guardian, send_sign_in_code
from chorong.accounts.tests.factories import CoordinatorFactory, GuardianFactory
from chorong.appointments.models import Appointment
from chorong.appointments.tests.factories import AppointmentFactory
from chorong.children.models import Child, Reminder
from chorong.children.tests.factories import ChildFactory
from chorong.common.tests.helpers import get_error, run_concurrently
from chorong.privacy import deletion
from chorong.privacy.deletion import request_deletion
from chorong.privacy.models import DeletionRequest
from chorong.privacy.tasks import process_deletion_requests
from chorong.screenings.models import EyeCheckFrame
from chorong.screenings.tests.factories import EyeCheckFrameFactory, run_screening
from chorong.screenings.tests.requests import upload_frame

pytestmark = pytest.mark.django_db


def read_all_tables():
    """Return {table name: set of rows as text} for every table of the database."""
    tables = {}
    with connection.cursor() as cursor:
        for table in connection.introspection.table_names():
            cursor.execute(f'SELECT t::text FROM "{table}" t')
            tables[table] = {row for (row,) in cursor.fetchall()}
    return tables


def list_files(settings):
    return {path for path in settings.MEDIA_ROOT.rglob("*") if path.is_file()}


def test_no_row_and_no_file_of_the_account_is_left(
    create_client, settings, django_capture_on_commit_callbacks
):
    other_appointment = AppointmentFactory()
    EyeCheckFrameFactory(test=other_appointment.test)
    coordinator_client = create_client(CoordinatorFactory(clinic=other_appointment.clinic))
    tables_before, files_before = read_all_tables(), list_files(settings)

    guardian = create_guardian(email="leaving@example.com", sign_up=SignUp("KR", "UTC", "en"))
    client = create_client(guardian)
    send_sign_in_code(email=guardian.email, language="en")
    child = ChildFactory(guardian=guardian)
    test = run_screening(child, 0.4, 1.0)
    upload_frame(client, test)
    appointment = AppointmentFactory(child=child, test=test, clinic=other_appointment.clinic)
    assert coordinator_client.post(f"/appointments/{appointment.id}/confirm").status_code == 200
    assert coordinator_client.get(f"/appointments/{appointment.id}").status_code == 200

    client.post("/me/deletion")
    with django_capture_on_commit_callbacks(execute=True):
        process_deletion_requests()

    new_rows = {
        table: rows - tables_before[table]
        for table, rows in read_all_tables().items()
        if rows != tables_before[table]
    }
    assert list_files(settings) == files_before
    # The freed slot, and two records that no longer refer to the family.
    assert set(new_rows) == {
        "clinics_slot",
        "appointments_accesslogentry",
        "privacy_deletionrequest",
    }
    for identifier in (guardian.id, guardian.email, child.id, test.id, appointment.id):
        assert str(identifier) not in str(new_rows)


def test_status_is_null_before_a_request(guardian_client):
    assert guardian_client.get("/me/deletion").json() == {"status": None, "requestedAt": None}


def test_status_is_pending_after_a_request(guardian_client):
    assert guardian_client.post("/me/deletion").json()["status"] == "pending"
    assert guardian_client.get("/me/deletion").json()["status"] == "pending"
    assert guardian_client.get("/me").json()["deletionStatus"] == "pending"


def test_request_can_be_retried(guardian_client):
    bodies = [guardian_client.post("/me/deletion").json() for _ in range(2)]

    assert bodies[0] == bodies[1]


def test_request_cancels_open_appointments_and_reminders_at_once(guardian_client, child):
    test = run_screening(child, 0.8, 0.8)
    appointment = AppointmentFactory(child=child, test=test, status="confirmed")

    guardian_client.post("/me/deletion")

    appointment.refresh_from_db()
    assert (appointment.status, appointment.slot.taken) == ("cancelled", False)
    assert not Reminder.objects.exists()


def test_sign_in_finds_no_account_after_processing(guardian, anonymous_client):
    request_deletion(user=guardian)
    process_deletion_requests()

    anonymous_client.post("/auth/code", {"email": guardian.email})
    code = re.search(r"\d{6}", mail.outbox[-1].body).group()
    response = anonymous_client.post("/auth/verify", {"email": guardian.email, "code": code})

    assert get_error(response) == (404, "account_not_found")


def test_token_ends_with_the_account(guardian_client):
    guardian_client.post("/me/deletion")

    process_deletion_requests()

    assert guardian_client.get("/me/deletion").status_code == 401


def test_repeated_job_sends_one_confirmation(guardian, django_capture_on_commit_callbacks):
    request_deletion(user=guardian)

    with django_capture_on_commit_callbacks(execute=True):
        process_deletion_requests()
        process_deletion_requests()

    assert [(message.to, message.subject) for message in mail.outbox] == [
        ([guardian.email], "Your Chorong account has been deleted")
    ]


def test_interrupted_job_is_finished_by_the_next_run(guardian, monkeypatch, settings):
    EyeCheckFrameFactory(test__child__guardian=guardian)
    request_deletion(user=guardian)
    with monkeypatch.context() as patch:
        patch.setattr(deletion, "revoke_user_sessions", lambda user: 1 / 0)
        process_deletion_requests()
    assert DeletionRequest.objects.get().status == "pending"

    process_deletion_requests()

    assert DeletionRequest.objects.get().status == "done"
    assert not User.objects.exists()
    assert list_files(settings) == set()


def test_one_failing_request_does_not_block_the_others(guardian, child, monkeypatch):
    request_deletion(user=guardian)
    request_deletion(user=GuardianFactory())
    monkeypatch.setattr(deletion, "delete_frames", lambda frames: 1 / 0)

    process_deletion_requests()

    assert list(User.objects.all()) == [guardian]


def test_coordinator_can_be_deleted_without_the_clinics_appointments(create_client):
    appointment = AppointmentFactory()
    coordinator = CoordinatorFactory(clinic=appointment.clinic)
    client = create_client(coordinator)
    client.get(f"/appointments/{appointment.id}")

    client.post("/me/deletion")
    process_deletion_requests()

    assert not User.objects.filter(id=coordinator.id).exists()
    assert Appointment.objects.get().status == "requested"


def test_deleting_a_child_frees_the_slot_and_tells_the_clinic(
    guardian_client, child, django_capture_on_commit_callbacks
):
    appointment = AppointmentFactory(child=child, status="confirmed")
    coordinator = CoordinatorFactory(clinic=appointment.clinic)

    with django_capture_on_commit_callbacks(execute=True):
        response = guardian_client.delete(f"/children/{child.id}")

    appointment.slot.refresh_from_db()
    assert response.status_code == 204
    assert not appointment.slot.taken
    assert [coordinator.email] in [message.to for message in mail.outbox]


def test_deleting_a_child_frees_the_slot_of_a_completed_appointment(guardian_client, child):
    slot = AppointmentFactory(child=child, status="completed").slot

    guardian_client.delete(f"/children/{child.id}")

    slot.refresh_from_db()
    assert not slot.taken


def test_deleting_a_child_keeps_the_sibling(guardian, guardian_client, child):
    sibling_frame = EyeCheckFrameFactory(test__child__guardian=guardian)
    EyeCheckFrameFactory(test__child=child)

    guardian_client.delete(f"/children/{child.id}")

    assert list(Child.objects.all()) == [sibling_frame.test.child]
    assert list(EyeCheckFrame.objects.all()) == [sibling_frame]


@pytest.mark.django_db(transaction=True)
def test_uploads_that_race_a_deletion_leave_no_file(guardian_client, child, started_test, settings):
    uploads = [lambda: upload_frame(guardian_client, started_test)] * 6

    responses = run_concurrently(
        [lambda: guardian_client.delete(f"/children/{child.id}"), *uploads]
    )

    assert {response.status_code for response in responses} <= {201, 204, 404}
    assert list_files(settings) == set()
