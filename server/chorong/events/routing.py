from channels.routing import URLRouter
from django.urls import path, re_path

from chorong.events.consumers import EventsConsumer, UnknownPathConsumer

websocket_router = URLRouter(
    [
        # types-channels does not accept the return type of path().
        path("events", EventsConsumer.as_asgi()),  # type: ignore[arg-type,list-item]
        re_path("", UnknownPathConsumer.as_asgi()),  # type: ignore[arg-type,list-item]
    ]
)
