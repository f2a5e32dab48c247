"""Settings that every environment shares."""

from datetime import timedelta
from pathlib import Path
from typing import Any

import environ
from celery.schedules import crontab

from config.settings.api import REST_FRAMEWORK as REST_FRAMEWORK
from config.settings.api import SPECTACULAR_SETTINGS as SPECTACULAR_SETTINGS

env = environ.Env()
BASE_DIR = Path(__file__).resolve().parents[2]

INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.messages",
    "django.contrib.postgres",
    "django.contrib.sessions",
    "django.contrib.staticfiles",
    "allauth",
    "allauth.account",
    "rest_framework",
    "drf_spectacular",
    # An app imports only the apps above it.
    "chorong.common",
    "chorong.clinics",
    "chorong.accounts",
    "chorong.outbox",
    "chorong.children",
    "chorong.screenings",
    "chorong.events",
    "chorong.appointments",
    "chorong.privacy",
    "chorong.profiles",
    "chorong.console",
    # Last, so that the console's templates override its own.
    "django.contrib.admin",
]

MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "chorong.common.middleware.disable_response_caching",
    "chorong.common.middleware.ignore_request_charset",
    "django.contrib.sessions.middleware.SessionMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.contrib.auth.middleware.AuthenticationMiddleware",
    "django.contrib.messages.middleware.MessageMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
    "allauth.account.middleware.AccountMiddleware",
    "djangorestframework_camel_case.middleware.CamelCaseMiddleWare",
]

ROOT_URLCONF = "config.urls"
TIME_ZONE = "UTC"
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
STATIC_URL = "static/"

TEMPLATES = [
    {
        "BACKEND": "django.template.backends.django.DjangoTemplates",
        "APP_DIRS": True,
        "OPTIONS": {
            "context_processors": [
                "django.template.context_processors.request",
                "django.contrib.auth.context_processors.auth",
                "django.contrib.messages.context_processors.messages",
            ]
        },
    }
]

# PostgreSQL and Redis

DATABASES = {"default": env.db("DATABASE_URL", default="postgres:///chorong")}
DATABASES["default"]["CONN_HEALTH_CHECKS"] = True
DATABASES["default"].setdefault("OPTIONS", {})["pool"] = {
    "min_size": 1,
    "max_size": env.int("DATABASE_POOL_SIZE", default=20),
    "timeout": 10,
}

REDIS_URL = env.str("REDIS_URL", default="redis://127.0.0.1:6379/0")
REDIS_TIMEOUTS = {"socket_connect_timeout": 2, "socket_timeout": 2}

CACHES: dict[str, dict[str, Any]] = {
    "default": {
        "BACKEND": "django.core.cache.backends.redis.RedisCache",
        "LOCATION": REDIS_URL,
        "OPTIONS": REDIS_TIMEOUTS,
    }
}

CHANNEL_LAYERS: dict[str, dict[str, Any]] = {
    "default": {
        "BACKEND": "channels_redis.core.RedisChannelLayer",
        # With a socket_timeout, the blocking read of an idle WebSocket would time out.
        "CONFIG": {"hosts": [{"address": REDIS_URL, **REDIS_TIMEOUTS, "socket_timeout": None}]},
    }
}

# Jobs

CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_TRANSPORT_OPTIONS = {**REDIS_TIMEOUTS, "max_retries": 0}
CELERY_TASK_PUBLISH_RETRY = False
CELERY_TASK_IGNORE_RESULT = True
CELERY_WORKER_HIJACK_ROOT_LOGGER = False
CELERY_TIMEZONE = "Asia/Seoul"
CELERY_BEAT_SCHEDULE = {
    "abandon-inactive-tests": {
        "task": "chorong.screenings.tasks.abandon_inactive_tests",
        "schedule": timedelta(minutes=1),
    },
    "expire-unanswered-appointments": {
        "task": "chorong.appointments.tasks.expire_unanswered_appointments",
        "schedule": timedelta(minutes=1),
    },
    "complete-finished-appointments": {
        "task": "chorong.appointments.tasks.complete_finished_appointments",
        "schedule": timedelta(minutes=1),
    },
    "send-queued-mail": {
        "task": "chorong.outbox.tasks.send_queued_mail",
        "schedule": timedelta(minutes=5),
    },
    "delete-expired-frames": {
        "task": "chorong.screenings.tasks.delete_expired_frames",
        "schedule": crontab(hour=3, minute=0),
    },
    "process-deletion-requests": {
        "task": "chorong.privacy.tasks.process_deletion_requests",
        "schedule": crontab(hour=3, minute=20),
    },
    "delete-expired-credentials": {
        "task": "chorong.accounts.tasks.delete_expired_credentials",
        "schedule": crontab(hour=3, minute=40),
    },
}

# Accounts

AUTH_USER_MODEL = "accounts.User"
AUTHENTICATION_BACKENDS = ["allauth.account.auth_backends.AuthenticationBackend"]
AUTH_PASSWORD_VALIDATORS = [
    {
        "NAME": "django.contrib.auth.password_validation.MinimumLengthValidator",
        "OPTIONS": {"min_length": 12},
    },
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
]

ACCOUNT_LOGIN_METHODS = {"email"}
ACCOUNT_SIGNUP_FIELDS = ["email*", "password1*"]
ACCOUNT_USER_MODEL_USERNAME_FIELD = None
ACCOUNT_EMAIL_SUBJECT_PREFIX = ""
ALLAUTH_USER_CODE_FORMAT = {"length": 6, "numeric": True, "dashed": False}

SIMPLE_JWT = {
    "ACCESS_TOKEN_LIFETIME": timedelta(minutes=30),
    "REFRESH_TOKEN_LIFETIME": timedelta(days=180),
}

SIGN_IN_CODES_PER_ADDRESS_PER_HOUR = env.int("SIGN_IN_CODES_PER_ADDRESS_PER_HOUR", default=5)

EMAIL_TIMEOUT = 5

# Frames

FRAME_ANALYZER_CLASS = "chorong.frame_analysis.analyzer.NeuralFrameAnalyzer"
FRAME_ANALYZER_THREAD_COUNT = env.int("FRAME_ANALYZER_THREAD_COUNT", default=1)
FRAME_ANALYZER_QUEUE_SIZE = env.int("FRAME_ANALYZER_QUEUE_SIZE", default=12)

MAX_REQUEST_BODY_BYTES = 10 * 1024 * 1024
# Uploads stay in memory, so an analyzed frame never reaches the disk.
FILE_UPLOAD_MAX_MEMORY_SIZE = MAX_REQUEST_BODY_BYTES

STORAGES: dict[str, dict[str, Any]] = {
    "default": {
        "BACKEND": "django.core.files.storage.FileSystemStorage",
        "OPTIONS": {"allow_overwrite": True, "file_permissions_mode": 0o600},
    },
    "staticfiles": {"BACKEND": "django.contrib.staticfiles.storage.StaticFilesStorage"},
}

LOGGING: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "default": {
            "class": "chorong.common.log_formatting.RedactingFormatter",
            "format": "%(asctime)s %(levelname)s %(name)s %(message)s",
        }
    },
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "default"}},
    "root": {"handlers": ["console"], "level": "INFO"},
    # These loggers come with handlers of their own, which would bypass the formatter.
    "loggers": {
        name: {"handlers": [], "propagate": True}
        for name in ("django", "uvicorn", "uvicorn.access")
    },
}
