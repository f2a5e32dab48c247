"""Calls every route as each kind of caller. A new route fails until it is added to ROUTES."""

import re
from datetime import timedelta
from uuid import uuid4

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from django.db import transaction
from django.urls import URLResolver, get_resolver
from django.utils import timezone
from rest_framework.test import APIClient

from chorong.accounts.tests.factories import CoordinatorFactory, GuardianFactory
from chorong.clinics.tests.factories import get_district
from chorong.screenings.tests.factories import build_jpeg, build_level

CALLERS = (
    "anonymous",
    "guardian",
    "other guardian",
    "coordinator",
    "other clinic's coordinator",
    "guardian with a pending deletion",
)
HTTP_METHODS = ("get", "post", "put", "patch", "delete")
CONSOLE_PREFIX = "/admin"


def build_frame_upload(ids):
    frame = SimpleUploadedFile("frame.jpg", build_jpeg())
    return {"frame": frame, "eye": "R", "capturedAt": timezone.now().isoformat()}


def build_slot(ids):
    return {"startsAt": f"{timezone.localdate() + timedelta(days=20)}T01:00Z", "durationMin": 30}


def build_date_range(ids):
    today = timezone.localdate()
    return {"startDate": today + timedelta(days=20), "endDate": today + timedelta(days=27)}


def build_weekly_pattern(ids):
    time_ranges = [{"startTime": "09:00", "endTime": "10:00"}]
    return {**build_date_range(ids), "weekdays": [1], "timeRanges": time_ranges, "durationMin": 30}


BODIES = {
    "POST /auth/code": lambda ids: {"email": "new@example.com"},
    "POST /auth/verify": lambda ids: {"email": "new@example.com", "code": "000000"},
    "POST /auth/refresh": lambda ids: {"refreshToken": "invalid"},
    "POST /children": lambda ids: {"name": "A", "birthDate": "2020-01-01", "wearsGlasses": False},
    "POST /children/{child}/analyze": build_frame_upload,
    "POST /tests": lambda ids: {"childId": ids["child"], "withGlasses": False},
    "POST /tests/{started_test}/analyze": build_frame_upload,
    "POST /tests/{started_test}/frames": build_frame_upload,
    "POST /tests/{started_test}/trials": lambda ids: {"trials": build_level("R", 0.1)},
    "GET /clinics": lambda ids: {"testId": ids["completed_test"]},
    "POST /slots": build_slot,
    "GET /slots/days": build_date_range,
    "POST /slots/weekly-pattern": build_weekly_pattern,
    "POST /appointments": lambda ids: {
        "id": uuid4(),
        "childId": ids["child"],
        "slotId": ids["free_slot"],
    },
    "POST /appointments/{request}/propose": lambda ids: {"slotId": ids["free_slot"]},
    "POST /appointments/{request}/decline": lambda ids: {"reason": "Closed that day"},
}

# The expected status for each of CALLERS, in that order.
# fmt: off
ROUTES = {
    "GET /health":                                (200, 200, 200, 200, 200, 200),
    "POST /auth/code":                            (204, 204, 204, 204, 204, 204),
    "POST /auth/verify":                          (400, 400, 400, 400, 400, 400),
    "POST /auth/refresh":                         (401, 401, 401, 401, 401, 401),
    "POST /auth/sign-out":                        (401, 204, 204, 204, 204, 204),
    "GET /me":                                    (401, 200, 200, 200, 200, 200),
    "PATCH /me":                                  (401, 200, 200, 200, 200, 403),
    "GET /me/deletion":                           (401, 200, 200, 200, 200, 200),
    "POST /me/deletion":                          (401, 202, 202, 202, 202, 202),
    "GET /me/export":                             (401, 200, 200, 403, 403, 403),
    "GET /reminders":                             (401, 200, 200, 403, 403, 403),
    "GET /children":                              (401, 200, 200, 403, 403, 403),
    "POST /children":                             (401, 201, 201, 403, 403, 403),
    "GET /children/{child}":                      (401, 200, 404, 403, 403, 403),
    "PATCH /children/{child}":                    (401, 200, 404, 403, 403, 403),
    "DELETE /children/{child}":                   (401, 204, 404, 403, 403, 403),
    "GET /children/{child}/tests":                (401, 200, 404, 403, 403, 403),
    "POST /children/{child}/analyze":             (401, 200, 404, 403, 403, 403),
    "POST /tests":                                (401, 201, 404, 403, 403, 403),
    "GET /tests/{completed_test}":                (401, 200, 404, 403, 403, 403),
    "GET /tests/{completed_test}/report":         (401, 200, 404, 403, 403, 403),
    "POST /tests/{completed_test}/complete":      (401, 200, 404, 403, 403, 403),
    "POST /tests/{started_test}/abandon":         (401, 200, 404, 403, 403, 403),
    "POST /tests/{started_test}/analyze":         (401, 200, 404, 403, 403, 403),
    "POST /tests/{started_test}/frames":          (401, 201, 404, 403, 403, 403),
    "POST /tests/{started_test}/trials":          (401, 204, 404, 403, 403, 403),
    "GET /districts":                             (401, 200, 200, 200, 200, 403),
    "GET /clinics":                               (401, 200, 404, 403, 403, 403),
    "GET /clinics/{clinic}":                      (401, 200, 200, 200, 404, 403),
    "GET /clinics/{clinic}/slots":                (401, 200, 200, 200, 404, 403),
    "GET /coordinator/statistics":                (401, 403, 403, 200, 200, 403),
    "GET /slots":                                 (401, 403, 403, 200, 200, 403),
    "POST /slots":                                (401, 403, 403, 201, 201, 403),
    "GET /slots/days":                            (401, 403, 403, 200, 200, 403),
    "POST /slots/weekly-pattern":                 (401, 403, 403, 201, 201, 403),
    "DELETE /slots/{free_slot}":                  (401, 403, 403, 204, 404, 403),
    "GET /appointments":                          (401, 200, 200, 200, 200, 403),
    "POST /appointments":                         (401, 201, 404, 403, 403, 403),
    "GET /appointments/{request}":                (401, 200, 404, 200, 404, 403),
    "POST /appointments/{request}/cancel":        (401, 200, 404, 403, 403, 403),
    "POST /appointments/{proposal}/accept":       (401, 200, 404, 403, 403, 403),
    "POST /appointments/{proposal}/reject":       (401, 200, 404, 403, 403, 403),
    "POST /appointments/{request}/confirm":       (401, 403, 403, 200, 404, 403),
    "POST /appointments/{request}/propose":       (401, 403, 403, 200, 404, 403),
    "POST /appointments/{request}/decline":       (401, 403, 403, 200, 404, 403),
    "GET /appointments/{request}/photos":         (401, 200, 404, 200, 404, 403),
    "GET /appointments/{request}/photos/{photo}": (401, 200, 404, 200, 404, 403),
}
# fmt: on


def list_url_patterns(patterns, prefix="/"):
    for pattern in patterns:
        path = prefix + str(pattern.pattern)
        if isinstance(pattern, URLResolver):
            yield from list_url_patterns(pattern.url_patterns, path)
        elif not path.startswith(CONSOLE_PREFIX):
            yield path, pattern.callback.view_class


def remove_parameter_names(route):
    return re.sub(r"<[^>]+>|\{[^}]+\}", "*", route)


def build_client(caller, scenario, create_client):
    match caller:
        case "anonymous":
            return APIClient()
        case "guardian":
            return create_client(scenario.guardian)
        case "other guardian":
            return create_client(GuardianFactory(district=get_district()))
        case "coordinator":
            return create_client(scenario.coordinator)
        case "other clinic's coordinator":
            return create_client(CoordinatorFactory())
        case "guardian with a pending deletion":
            client = create_client(scenario.guardian)
            client.post("/me/deletion")
            return client


def call_route(client, route, ids):
    method, path = route.split()
    body = BODIES[route](ids) if route in BODIES else {}
    send_request = getattr(client, method.lower())
    return send_request(path.format(**ids), body, format="multipart" if "frame" in body else None)


def test_every_route_is_listed():
    served_routes = {
        remove_parameter_names(f"{method.upper()} {path}")
        for path, view_class in list_url_patterns(get_resolver().url_patterns)
        for method in HTTP_METHODS
        if hasattr(view_class, method)
    }

    assert served_routes == {remove_parameter_names(route) for route in ROUTES}


@pytest.mark.parametrize("route", ROUTES)
def test_status_for_each_caller(route, scenario, create_client):
    statuses = {}
    for caller in CALLERS:
        with transaction.atomic():
            client = build_client(caller, scenario, create_client)
            statuses[caller] = call_route(client, route, scenario.ids).status_code
            transaction.set_rollback(True)

    assert statuses == dict(zip(CALLERS, ROUTES[route], strict=True))


@pytest.mark.parametrize("caller", ["other guardian", "other clinic's coordinator"])
def test_no_response_to_an_unrelated_user_mentions_the_family(caller, scenario, create_client):
    client = build_client(caller, scenario, create_client)
    read_routes = [route for route in ROUTES if route.startswith("GET")]

    text = "".join(call_route(client, route, scenario.ids).text for route in read_routes)

    for private_value in (scenario.guardian.email, scenario.ids["child"], scenario.ids["request"]):
        assert private_value not in text


@pytest.mark.parametrize("role", ["guardian", "coordinator"])
def test_app_user_cannot_open_the_operator_console(role, scenario, client):
    client.force_login(getattr(scenario, role))

    assert client.get(f"{CONSOLE_PREFIX}/").url.startswith(f"{CONSOLE_PREFIX}/login/")
