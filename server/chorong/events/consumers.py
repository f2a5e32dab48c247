import asyncio
import json
import logging
from enum import IntEnum
from typing import Any

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncWebsocketConsumer
from django.db import OperationalError
from redis import RedisError
from rest_framework import serializers
from rest_framework.exceptions import AuthenticationFailed

from chorong.accounts.sessions import authenticate_access_token, get_session_group
from chorong.events.publishing import get_clinic_group, get_user_group

logger = logging.getLogger(__name__)

AUTHENTICATION_TIMEOUT_SECONDS = 5.0
# Below the channel layer's group expiry of one day, after which no revocation would arrive.
MAX_CONNECTION_SECONDS = 3600.0
MAX_MESSAGE_LENGTH = 2048


class CloseCode(IntEnum):
    NORMAL = 1000
    SERVICE_UNAVAILABLE = 1011
    PROTOCOL_ERROR = 4400
    TOKEN_REFUSED = 4401
    SESSION_ENDED = 4403


class AuthenticationMessageSerializer(serializers.Serializer[None]):
    type = serializers.ChoiceField(["authenticate"])
    accessToken = serializers.CharField()  # noqa: N815 - WebSocket messages bypass the parsers.


def parse_access_token(message_text: str | None) -> str | None:
    """Return the token of an authentication message, or None for any other message."""
    if message_text is None or len(message_text) > MAX_MESSAGE_LENGTH:
        return None
    try:
        serializer = AuthenticationMessageSerializer(data=json.loads(message_text))
    except (ValueError, RecursionError):
        return None
    return serializer.validated_data["accessToken"] if serializer.is_valid() else None


class EventsConsumer(AsyncWebsocketConsumer):
    """Forwards change events to one session.

    The client authenticates in its first message, because browsers cannot set an Authorization
    header on a WebSocket and a token in the URL would reach access logs.
    """

    def __init__(self) -> None:
        super().__init__()
        # The base class discards the memberships in `groups` on disconnect.
        self.groups: list[str] = []
        self.close_timer: asyncio.Task[None] | None = None

    async def __call__(self, scope: Any, receive: Any, send: Any) -> None:
        try:
            await super().__call__(scope, receive, send)
        except (RedisError, OperationalError):
            # Events would be lost from here on, so the client must reconnect and refetch.
            logger.warning("Closing a WebSocket because Redis or PostgreSQL is unavailable.")
            await self.close(CloseCode.SERVICE_UNAVAILABLE)
        finally:
            self.cancel_close_timer()

    async def connect(self) -> None:
        await self.accept()
        self.schedule_close(AUTHENTICATION_TIMEOUT_SECONDS, CloseCode.PROTOCOL_ERROR)

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        access_token = parse_access_token(text_data)
        if access_token is None or self.groups:
            await self.close(CloseCode.PROTOCOL_ERROR)
            return
        try:
            await self.subscribe(access_token)
        except AuthenticationFailed:
            await self.close(CloseCode.TOKEN_REFUSED)

    async def subscribe(self, access_token: str) -> None:
        authenticate = database_sync_to_async(authenticate_access_token)
        session = await authenticate(access_token)
        await self.join_group(get_session_group(session.id))

        # A revocation between the first check and joining the group would be missed.
        user = (await authenticate(access_token)).user
        if user.deletion_requested_at is not None:
            await self.close(CloseCode.SESSION_ENDED)
            return
        await self.join_group(
            get_clinic_group(user.clinic_id) if user.clinic_id else get_user_group(user.id)
        )
        self.schedule_close(MAX_CONNECTION_SECONDS, CloseCode.NORMAL)
        await self.send(json.dumps({"type": "ready"}))

    async def forward_event(self, message: dict[str, Any]) -> None:
        await self.send(json.dumps(message["event"]))

    async def session_revoked(self, message: dict[str, Any]) -> None:
        await self.close(CloseCode.SESSION_ENDED)

    async def join_group(self, group: str) -> None:
        self.groups.append(group)
        await self.channel_layer.group_add(group, self.channel_name)

    def schedule_close(self, delay_seconds: float, code: CloseCode) -> None:
        async def close_after_delay() -> None:
            await asyncio.sleep(delay_seconds)
            await self.close(code)

        self.cancel_close_timer()
        self.close_timer = asyncio.create_task(close_after_delay())

    def cancel_close_timer(self) -> None:
        if self.close_timer:
            self.close_timer.cancel()


class UnknownPathConsumer(AsyncWebsocketConsumer):
    """Refuses the handshake. Without it, URLRouter raises and the server logs an error."""

    async def connect(self) -> None:
        await self.close()
