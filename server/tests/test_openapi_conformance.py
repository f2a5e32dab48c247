"""Schemathesis sends valid and invalid requests to every operation of openapi.yaml."""

import pytest
import schemathesis
from django.conf import settings
from django.core.signals import request_finished, request_started
from django.core.wsgi import get_wsgi_application
from django.db import close_old_connections, transaction
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from chorong.accounts.sessions import create_session
from chorong.screenings.tests.factories import build_jpeg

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


def use_existing_objects(case, ids):
    for parameter in case.path_parameters:
        case.path_parameters[parameter] = ids[get_object_name(parameter, case.path)]
    is_valid_case = case.meta.generation.mode.is_positive
    if is_valid_case and isinstance(case.body, dict):
        case.body |= {name: ids[OBJECT_NAMES[name]] for name in case.body.keys() & OBJECT_NAMES}
        if "frame" in case.body:
            case.body["frame"] = build_jpeg()


@schema.parametrize()
@hypothesis_settings(max_examples=15, suppress_health_check=list(HealthCheck))
def test_response_matches_the_schema(case, scenario):
    is_coordinator_route = case.path.startswith("/slots") or any(
        part in case.path for part in COORDINATOR_PATH_PARTS
    )
    use_existing_objects(case, scenario.ids)

    with transaction.atomic():
        user = scenario.coordinator if is_coordinator_route else scenario.guardian
        headers = {"Authorization": f"Bearer {create_session(user=user).access_token}"}
        case.call_and_validate(headers=headers, checks=CHECKS)
        transaction.set_rollback(True)
