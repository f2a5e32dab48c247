import socket
from dataclasses import dataclass

import pytest

from chorong.accounts.models import User
from chorong.accounts.tests.factories import CoordinatorFactory, GuardianFactory
from chorong.appointments.tests.factories import AppointmentFactory
from chorong.children.tests.factories import ChildFactory
from chorong.clinics.tests.factories import ClinicFactory, SlotFactory, get_district
from chorong.screenings.tests.factories import (
    EyeCheckFrameFactory,
    VisionTestFactory,
    run_screening,
)


@dataclass(frozen=True)
class Scenario:
    guardian: User
    coordinator: User
    ids: dict[str, str]


@pytest.fixture
def scenario(db):
    """A family with tests, a shared photo and appointments, and the clinic that they booked."""
    guardian = GuardianFactory(district=get_district())
    clinic = ClinicFactory(pediatric=True)
    child = ChildFactory(guardian=guardian)
    run_screening(child, 0.3, 0.3)
    completed_test = run_screening(child, 0.1, 0.3)
    booking = {"child": child, "test": completed_test, "clinic": clinic, "share_photos": True}
    objects = {
        "clinic": clinic,
        "child": child,
        "completed_test": completed_test,
        "started_test": VisionTestFactory(child=child),
        "photo": EyeCheckFrameFactory(test=completed_test),
        "request": AppointmentFactory(**booking),
        "proposal": AppointmentFactory(**booking, status="proposed"),
        "free_slot": SlotFactory(clinic=clinic),
    }
    ids = {name: str(instance.id) for name, instance in objects.items()}
    return Scenario(guardian, CoordinatorFactory(clinic=clinic), ids)


@pytest.fixture
def closed_port():
    """A loopback port that this test holds without listening, so connections are refused."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        yield reserved_socket.getsockname()[1]
