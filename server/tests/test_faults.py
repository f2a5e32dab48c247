"""With a dependency down, the response is clear and nothing is lost or doubled."""

import re
import socket
from uuid import uuid4

import pytest
from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Mailbox
from botocore.config import Config
from django.core import mail
from django.db import OperationalError
from django.utils import timezone

from chorong.appointments.models import Appointment
from chorong.children.models import Child
from chorong.common.errors import ApiError
from chorong.common.tests.helpers import find_free_port, get_error
from chorong.privacy.models import DeletionRequest
from chorong.privacy.tasks import process_deletion_requests
from chorong.screenings.models import EyeCheckFrame
from chorong.screenings.tasks import delete_expired_frames
from chorong.screenings.tests.factories import build_trials
from chorong.screenings.tests.requests import analyze_frame, upload_frame

# After-commit side effects run only when the transactions are real.
pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def stop_redis(settings, closed_port):
    url = f"redis://127.0.0.1:{closed_port}"
    settings.CACHES = {
        "default": {"BACKEND": "django.core.cache.backends.redis.RedisCache", "LOCATION": url}
    }
    settings.CHANNEL_LAYERS = build_channel_layers(closed_port)


def build_channel_layers(port):
    config = {"hosts": [{"address": f"redis://127.0.0.1:{port}", "socket_timeout": None}]}
    return {"default": {"BACKEND": "channels_redis.core.RedisChannelLayer", "CONFIG": config}}


def use_smtp_server(settings, port):
    settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
    settings.EMAIL_HOST, settings.EMAIL_PORT = "127.0.0.1", port


@pytest.fixture
def set_storage_available(settings, closed_port):
    local_storages = settings.STORAGES
    unreachable_storage = {
        "BACKEND": "storages.backends.s3.S3Storage",
        "OPTIONS": {
            "bucket_name": "frames",
            "endpoint_url": f"http://127.0.0.1:{closed_port}",
            "access_key": "test",
            "secret_key": "test",
            "client_config": Config(retries={"total_max_attempts": 1}),
        },
    }

    def set_available(is_available):
        overrides = {} if is_available else {"default": unreachable_storage}
        settings.STORAGES = local_storages | overrides

    return set_available


@pytest.fixture
def family_client(scenario, create_client):
    return create_client(scenario.guardian)


def finish_test(client, test):
    client.post(f"/tests/{test.id}/trials", {"trials": build_trials(0.8, 0.8)})
    return client.post(f"/tests/{test.id}/complete")


def book_slot(client, ids, appointment_id):
    body = {"id": appointment_id, "childId": ids["child"], "slotId": ids["free_slot"]}
    return client.post("/appointments", body)


@pytest.mark.usefixtures("stop_redis")
class TestRedisDown:
    def test_sign_in_is_refused_rather_than_left_unlimited(self, anonymous_client):
        response = anonymous_client.post("/auth/code", {"email": "new@example.com"})

        assert get_error(response) == (503, "service_unavailable")

    def test_screening_works(self, guardian_client, started_test):
        assert analyze_frame(guardian_client, started_test).status_code == 200
        assert finish_test(guardian_client, started_test).json()["outcome"] == "normal"

    def test_retried_booking_is_stored_once(self, family_client, scenario):
        appointment_id = uuid4()

        responses = [book_slot(family_client, scenario.ids, appointment_id) for _ in range(2)]

        assert [response.json()["id"] for response in responses] == [str(appointment_id)] * 2
        assert Appointment.objects.filter(slot=scenario.ids["free_slot"]).count() == 1

    def test_sign_out_ends_access(self, guardian_client):
        assert guardian_client.post("/auth/sign-out").status_code == 204
        assert guardian_client.get("/me").status_code == 401


def test_unresponsive_redis_does_not_block_a_request(guardian_client, settings, monkeypatch):
    monkeypatch.setattr("chorong.common.after_commit.PUBLISH_TIMEOUT_SECONDS", 0.05)
    with socket.create_server(("127.0.0.1", 0)) as silent_server:
        settings.CHANNEL_LAYERS = build_channel_layers(silent_server.getsockname()[1])

        assert guardian_client.post("/auth/sign-out").status_code == 204


class TestSmtp:
    def test_code_is_delivered_while_the_server_is_up(self, anonymous_client, settings, tmp_path):
        handler = Mailbox(tmp_path / "mail")
        smtp_server = Controller(handler, hostname="127.0.0.1", port=find_free_port())
        use_smtp_server(settings, smtp_server.port)
        smtp_server.start()
        try:
            anonymous_client.post("/auth/code", {"email": "new@example.com"})
        finally:
            smtp_server.stop()

        [message] = handler.mailbox
        assert re.fullmatch(r"Your Chorong code is \d{6}", message["Subject"])

    def test_failed_delivery_keeps_the_earlier_code(
        self, anonymous_client, guardian, settings, closed_port
    ):
        anonymous_client.post("/auth/code", {"email": guardian.email})
        code = re.search(r"\d{6}", mail.outbox[0].body).group()
        use_smtp_server(settings, closed_port)

        response = anonymous_client.post("/auth/code", {"email": guardian.email})

        assert get_error(response) == (503, "mail_unavailable")
        body = {"email": guardian.email, "code": code}
        assert anonymous_client.post("/auth/verify", body).status_code == 200

    def test_booking_and_deletion_do_not_need_mail(
        self, family_client, scenario, settings, closed_port
    ):
        use_smtp_server(settings, closed_port)

        assert book_slot(family_client, scenario.ids, uuid4()).status_code == 201
        family_client.post("/me/deletion")
        process_deletion_requests()

        assert DeletionRequest.objects.get().status == "done"


class TestStorageDown:
    def test_failed_upload_does_not_stop_the_test(
        self, guardian_client, started_test, set_storage_available
    ):
        set_storage_available(False)

        response = upload_frame(guardian_client, started_test)

        assert get_error(response) == (503, "storage_unavailable")
        assert not EyeCheckFrame.objects.filter_available().exists()
        assert finish_test(guardian_client, started_test).status_code == 200

    def test_retried_upload_is_stored_once(
        self, guardian_client, started_test, set_storage_available
    ):
        frame_id = uuid4()
        set_storage_available(False)
        upload_frame(guardian_client, started_test, id=frame_id)
        set_storage_available(True)

        upload_frame(guardian_client, started_test, id=frame_id)

        assert EyeCheckFrame.objects.get().is_stored

    def test_failed_child_deletion_changes_nothing(
        self, family_client, scenario, set_storage_available
    ):
        set_storage_available(False)

        response = family_client.delete(f"/children/{scenario.ids['child']}")

        assert get_error(response) == (503, "storage_unavailable")
        assert Appointment.objects.get(id=scenario.ids["request"]).status == "requested"

    def test_account_deletion_waits_for_the_storage(self, family_client, set_storage_available):
        family_client.post("/me/deletion")
        set_storage_available(False)
        process_deletion_requests()
        assert DeletionRequest.objects.get().status == "pending"

        set_storage_available(True)
        process_deletion_requests()

        assert not Child.objects.exists()

    def test_expiry_keeps_the_row_until_the_file_is_gone(self, scenario, set_storage_available):
        EyeCheckFrame.objects.update(expires_at=timezone.now())
        set_storage_available(False)

        with pytest.raises(ApiError):
            delete_expired_frames()

        assert EyeCheckFrame.objects.exists()


def test_database_failure_during_completion_can_be_retried(
    guardian_client, started_test, monkeypatch
):
    def lose_connection(*, child):
        raise OperationalError

    with monkeypatch.context() as patch:
        patch.setattr("chorong.children.services.reschedule_due_reminders", lose_connection)
        response = finish_test(guardian_client, started_test)

    assert get_error(response) == (503, "service_unavailable")
    assert guardian_client.post(f"/tests/{started_test.id}/complete").json()["rightAcuity"] == 0.8
