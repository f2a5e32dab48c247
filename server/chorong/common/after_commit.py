"""Side effects that follow a commit. Their failure is logged and never fails the request."""

import asyncio
import logging
from collections.abc import Callable
from typing import Any

from asgiref.sync import async_to_sync
from channels.layers import get_channel_layer
from django.db import transaction

logger = logging.getLogger(__name__)

PUBLISH_TIMEOUT_SECONDS = 1.0


def run_after_commit(callback: Callable[[], object]) -> None:
    def run_callback() -> None:
        try:
            callback()
        except Exception:
            logger.exception("A side effect failed after its transaction was committed.")

    transaction.on_commit(run_callback)


def publish_after_commit(group: str, message: dict[str, Any]) -> None:
    run_after_commit(lambda: async_to_sync(_publish_message)(group, message))


async def _publish_message(group: str, message: dict[str, Any]) -> None:
    channel_layer = get_channel_layer()
    assert channel_layer is not None
    # The channel layer has no socket timeout, so an unresponsive Redis would block the request.
    async with asyncio.timeout(PUBLISH_TIMEOUT_SECONDS):
        await channel_layer.group_send(group, message)
