import gc
import os
from importlib import import_module

from channels.routing import ProtocolTypeRouter
from django.conf import settings
from django.core.asgi import get_asgi_application

from chorong.common.body_limit import JsonBodyLimitMiddleware

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings.production")

django_application = get_asgi_application()

# The consumers import models, which need the app registry that the line above loads.
from chorong.events.routing import websocket_router  # noqa: E402

application = ProtocolTypeRouter(
    {
        # Django buffers a whole request body before its own middleware runs.
        "http": JsonBodyLimitMiddleware(
            django_application,  # type: ignore[arg-type]
            max_body_size=settings.MAX_REQUEST_BODY_BYTES,
        ),
        "websocket": websocket_router,
    }
)

# A full garbage collection scans every imported object, and stalls all requests for about 80 ms.
# Importing the views now and freezing the result leaves it only the objects of requests.
import_module(settings.ROOT_URLCONF)
gc.freeze()
