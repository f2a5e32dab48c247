"""Side effects that follow a commit. Their failure is logged and never fails the request."""

import asyncio
import logging
from collections.abc import Callable, Sequence
from typing import Any

from asgiref.sync import async_to_sync
from channels.layers import get_channel_layer
from django.db import transaction

logger = logging.getLogger(__name__)

PUBLISH_TIMEOUT_SECONDS = 1.0

# A channel-layer group, and the message for its members.
GroupMessage = tuple[str, dict[str, Any]]


def run_after_commit(callback: Callable[[], object]) -> None:
    def run_callback() -> None:
        try:
            callback()
        except Exception:
            logger.exception("A side effect failed after its transaction was committed.")

    transaction.on_commit(run_callback)


def publish_after_commit(messages: Sequence[GroupMessage]) -> None:
    run_after_commit(lambda: async_to_sync(_publish_messages)(messages))


async def _publish_messages(messages: Sequence[GroupMessage]) -> None:
    channel_layer = get_channel_layer()
    assert channel_layer is not None
    # The channel layer has no socket timeout, so an unresponsive Redis would block the request.
    async with asyncio.timeout(PUBLISH_TIMEOUT_SECONDS):
        for group, message in messages:
            await channel_layer.group_send(group, message)
