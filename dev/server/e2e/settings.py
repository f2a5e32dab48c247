"""Settings for the end-to-end tests. Their routes reset and seed data without authentication."""

from dev.server.settings import *  # noqa: F403
from dev.server.settings import LOGGING

ROOT_URLCONF = "dev.server.e2e.urls"
# A task finishes before the response to the request that queued it.
CELERY_TASK_ALWAYS_EAGER = True
# Tests provoke 4xx responses, which Django logs as warnings.
LOGGING["handlers"]["console"]["level"] = "ERROR"
