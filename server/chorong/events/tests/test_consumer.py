from contextlib import asynccontextmanager
from unittest import mock

import pytest
from channels.db import database_sync_to_async
from channels.testing import WebsocketCommunicator
from redis import RedisError
from rest_framework.test import APIClient

from chorong.accounts.sessions import create_session
from chorong.accounts.tests.factories import CoordinatorFactory, GuardianFactory
from chorong.appointments.services.transitions import confirm_request
from chorong.appointments.tests.factories import AppointmentFactory
from chorong.clinics.tests.factories import SlotFactory
from chorong.console.services import revoke_coordinator
from chorong.events import consumers
from chorong.events.consumers import CloseCode
from config.asgi import application

pytestmark = pytest.mark.django_db(transaction=True)

RECEIVE_TIMEOUT_SECONDS = 10


async def run_sync(function, *args, **kwargs):
    return await database_sync_to_async(function)(*args, **kwargs)


async def create_access_token(user):
    return (await run_sync(create_session, user=user)).access_token


def build_client(access_token):
    return APIClient(headers={"Authorization": f"Bearer {access_token}"})


@asynccontextmanager
async def open_socket():
    socket = WebsocketCommunicator(application, "/events")
    is_connected, _ = await socket.connect(RECEIVE_TIMEOUT_SECONDS)
    assert is_connected
    yield socket
    await socket.disconnect(timeout=RECEIVE_TIMEOUT_SECONDS)


@asynccontextmanager
async def open_authenticated_socket(access_token):
    async with open_socket() as socket:
        await socket.send_json_to({"type": "authenticate", "accessToken": access_token})
        assert await receive_event(socket) == {"type": "ready"}
        yield socket


async def receive_event(socket):
    return await socket.receive_json_from(RECEIVE_TIMEOUT_SECONDS)


async def receive_close_code(socket):
    return (await socket.receive_output(RECEIVE_TIMEOUT_SECONDS))["code"]


@pytest.fixture
def appointment():
    return AppointmentFactory()


@pytest.fixture
def guardian(appointment):
    return appointment.child.guardian


@pytest.fixture
def coordinator(appointment):
    return CoordinatorFactory(clinic=appointment.clinic)


@pytest.fixture(params=["guardian", "coordinator"])
def participant(request):
    return request.getfixturevalue(request.param)


async def test_participant_receives_the_changed_appointments_id(appointment, participant):
    async with open_authenticated_socket(await create_access_token(participant)) as socket:
        await run_sync(confirm_request, appointment_id=appointment.id)

        event = await receive_event(socket)

    assert event == {"type": "appointment.changed", "id": str(appointment.id)}


@pytest.mark.parametrize("create_user", [GuardianFactory, CoordinatorFactory])
async def test_unrelated_user_receives_nothing(appointment, create_user):
    access_token = await create_access_token(await run_sync(create_user))
    async with open_authenticated_socket(access_token) as socket:
        await run_sync(confirm_request, appointment_id=appointment.id)

        assert await socket.receive_nothing()


async def test_coordinator_receives_slot_changes(coordinator):
    slot = await run_sync(SlotFactory, clinic=coordinator.clinic)
    access_token = await create_access_token(coordinator)
    async with open_authenticated_socket(access_token) as socket:
        await run_sync(build_client(access_token).delete, f"/slots/{slot.id}")

        assert await receive_event(socket) == {"type": "slots.changed", "id": str(slot.clinic_id)}


async def test_sign_out_closes_only_that_sessions_socket(guardian):
    access_token = await create_access_token(guardian)
    async with (
        open_authenticated_socket(access_token) as socket,
        open_authenticated_socket(await create_access_token(guardian)) as other_socket,
    ):
        await run_sync(build_client(access_token).post, "/auth/sign-out")

        assert await receive_close_code(socket) == CloseCode.SESSION_ENDED
        assert await other_socket.receive_nothing()


async def test_revocation_closes_the_socket(coordinator):
    async with open_authenticated_socket(await create_access_token(coordinator)) as socket:
        await run_sync(revoke_coordinator, coordinator=coordinator)

        assert await receive_close_code(socket) == CloseCode.SESSION_ENDED


async def test_deletion_request_closes_the_socket():
    access_token = await create_access_token(await run_sync(GuardianFactory))
    async with open_authenticated_socket(access_token) as socket:
        await run_sync(build_client(access_token).post, "/me/deletion")

        assert await receive_close_code(socket) == CloseCode.SESSION_ENDED


async def test_account_with_a_pending_deletion_cannot_subscribe(guardian):
    access_token = await create_access_token(guardian)
    await run_sync(build_client(access_token).post, "/me/deletion")
    async with open_socket() as socket:
        await socket.send_json_to({"type": "authenticate", "accessToken": access_token})

        assert await receive_close_code(socket) == CloseCode.SESSION_ENDED


async def test_invalid_token_is_refused():
    async with open_socket() as socket:
        await socket.send_json_to({"type": "authenticate", "accessToken": "invalid"})

        assert await receive_close_code(socket) == CloseCode.TOKEN_REFUSED


@pytest.mark.parametrize(
    "message",
    [
        {"text_data": "not JSON"},
        {"text_data": "[]"},
        {"text_data": "[" * 2000},
        {"text_data": '{"type": "authenticate", "accessToken": null}'},
        {"text_data": " " * 3000},
        {"bytes_data": b"\x00"},
    ],
)
async def test_malformed_first_message_closes_the_socket(message):
    async with open_socket() as socket:
        await socket.send_to(**message)

        assert await receive_close_code(socket) == CloseCode.PROTOCOL_ERROR


async def test_silent_socket_is_closed(monkeypatch):
    monkeypatch.setattr(consumers, "AUTHENTICATION_TIMEOUT_SECONDS", 0)
    async with open_socket() as socket:
        assert await receive_close_code(socket) == CloseCode.PROTOCOL_ERROR


async def test_socket_is_closed_at_its_maximum_age(monkeypatch, guardian):
    monkeypatch.setattr(consumers, "MAX_CONNECTION_SECONDS", 0)
    async with open_authenticated_socket(await create_access_token(guardian)) as socket:
        assert await receive_close_code(socket) == CloseCode.NORMAL


async def test_redis_outage_closes_the_socket(guardian):
    access_token = await create_access_token(guardian)
    with mock.patch("channels.layers.InMemoryChannelLayer.group_add", side_effect=RedisError):
        async with open_socket() as socket:
            await socket.send_json_to({"type": "authenticate", "accessToken": access_token})

            assert await receive_close_code(socket) == CloseCode.SERVICE_UNAVAILABLE


async def test_unknown_path_is_refused():
    socket = WebsocketCommunicator(application, "/unknown")

    is_connected, _ = await socket.connect(RECEIVE_TIMEOUT_SECONDS)

    assert not is_connected
    await socket.disconnect()
