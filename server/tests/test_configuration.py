import json
import re

from channels.testing import HttpCommunicator
from django.conf import settings

from config.asgi import application
from config.celery import app as celery_app


async def test_oversized_body_is_refused_before_it_is_read():
    content_length = str(settings.MAX_REQUEST_BODY_BYTES + 1).encode()
    communicator = HttpCommunicator(
        application, "POST", "/auth/code", headers=[(b"content-length", content_length)]
    )

    response = await communicator.get_response(timeout=10)

    assert (response["status"], json.loads(response["body"])["code"]) == (413, "request_too_large")


async def test_oversized_body_without_a_declared_length_is_refused():
    body = bytes(settings.MAX_REQUEST_BODY_BYTES + 1)
    communicator = HttpCommunicator(application, "POST", "/auth/code", body)

    response = await communicator.get_response(timeout=10)

    assert (response["status"], json.loads(response["body"])["code"]) == (413, "request_too_large")


def test_every_scheduled_task_exists():
    celery_app.loader.import_default_modules()

    scheduled_tasks = {entry["task"] for entry in settings.CELERY_BEAT_SCHEDULE.values()}

    assert scheduled_tasks <= celery_app.tasks.keys()


def test_each_app_imports_only_the_apps_listed_before_it():
    apps = [name.split(".")[1] for name in settings.INSTALLED_APPS if name.startswith("chorong.")]
    violations = [
        (path.name, app, imported_app)
        for index, app in enumerate(apps)
        for path in (settings.BASE_DIR / "chorong" / app).rglob("*.py")
        if "tests" not in path.relative_to(settings.BASE_DIR).parts
        for imported_app in re.findall(r"from chorong\.(\w+)", path.read_text())
        if imported_app in apps[index + 1 :]
    ]

    assert violations == []
