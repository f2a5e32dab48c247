"""Schemathesis sends valid and invalid requests to every operation of openapi.yaml."""

import re
from datetime import timedelta

import pytest
import schemathesis
from django.conf import settings
from django.core import mail
from django.core.cache import cache
from django.core.signals import request_finished, request_started
from django.core.wsgi import get_wsgi_application
from django.db import close_old_connections, transaction
from django.utils import timezone
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from chorong.accounts.sessions import create_session
from chorong.accounts.sign_in import send_sign_in_code
from chorong.screenings.tests.factories import build_jpeg, build_level

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
COORDINATOR_PATH_PARTS = ("/coordinator/", "/confirm", "/propose", "/decline")
# The scenario's object for each id parameter, so that requests get past the 404.
OBJECT_NAMES = {
    "appointmentId": "request",
    "childId": "child",
    "clinicId": "clinic",
    "photoId": "photo",
    "slotId": "free_slot",
    "testId": "completed_test",
}

schema = schemathesis.openapi.from_path(settings.BASE_DIR / "openapi.yaml")
schema.app = get_wsgi_application()


@pytest.fixture(autouse=True)
def keep_database_connection():
    """As Django's test client does, keep the test's transaction open across requests."""
    for signal in (request_started, request_finished):
        signal.disconnect(close_old_connections)
    yield
    for signal in (request_started, request_finished):
        signal.connect(close_old_connections)


def get_object_name(parameter, path):
    if parameter == "appointmentId" and path.endswith(("/accept", "/reject")):
        return "proposal"
    if parameter != "id":
        return OBJECT_NAMES[parameter]
    if path.startswith("/children"):
        return "child"
    return "completed_test" if path.endswith(("}", "/report", "/complete")) else "started_test"


def build_accepted_values(operation_id, scenario):
    """Return the values that no generator can find, since they depend on state or the date."""
    day = timezone.localdate() + timedelta(days=20)
    date_range = {"startDate": str(day), "endDate": str(day + timedelta(days=7))}
    match operation_id:
        case "verifySignInCode":
            send_sign_in_code(email=scenario.guardian.email, language="en")
            code = re.search(r"\d{6}", mail.outbox[-1].body).group()
            return {"email": scenario.guardian.email, "code": code}
        case "refreshSession":
            return {"refreshToken": create_session(user=scenario.guardian).refresh_token}
        case "createChild":
            return {"birthDate": "2021-01-05"}
        case "recordTrials":
            return {"trials": build_level("R", 0.1)}
        case "createSlot":
            return {"startsAt": f"{day}T01:00:00Z"}
        case "listSlotDays":
            return date_range
        case "createWeeklySlots":
            return {**date_range, "timeRanges": [{"startTime": "09:00", "endTime": "13:00"}]}
    return {}


def use_existing_objects(case, scenario):
    """Point every case at the scenario's objects, and make a schema-valid case acceptable."""
    for parameter in case.path_parameters:
        case.path_parameters[parameter] = scenario.ids[get_object_name(parameter, case.path)]
    values = case.query if case.method.upper() == "GET" else case.body
    if case.meta.generation.mode.is_positive and isinstance(values, dict):
        values |= {name: scenario.ids[OBJECT_NAMES[name]] for name in values.keys() & OBJECT_NAMES}
        values |= build_accepted_values(case.operation.definition.raw["operationId"], scenario)
        if "frame" in values:
            values["frame"] = build_jpeg()


@pytest.fixture
def response_statuses():
    """Fails an operation that was always refused, since its success response went unchecked."""
    statuses = set()
    yield statuses
    assert any(status < 300 for status in statuses), f"Every request was refused: {statuses}"


@schema.parametrize()
@hypothesis_settings(max_examples=15, suppress_health_check=list(HealthCheck))
def test_response_matches_the_schema(case, scenario, response_statuses):
    is_coordinator_route = case.path.startswith("/slots") or any(
        part in case.path for part in COORDINATOR_PATH_PARTS
    )
    cache.clear()  # Resets the sign-in rate limit.

    with transaction.atomic():
        use_existing_objects(case, scenario)
        user = scenario.coordinator if is_coordinator_route else scenario.guardian
        headers = {"Authorization": f"Bearer {create_session(user=user).access_token}"}
        response_statuses.add(case.call_and_validate(headers=headers, checks=CHECKS).status_code)
        transaction.set_rollback(True)
