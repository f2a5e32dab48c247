"""Settings for the test suite, type checking and schema generation."""

from config.settings.base import *  # noqa: F403

SECRET_KEY = "test-only-secret-key-of-at-least-32-bytes"  # noqa: S105
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]

CACHES = {"default": {"BACKEND": "django.core.cache.backends.locmem.LocMemCache"}}
CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
CELERY_TASK_ALWAYS_EAGER = True
