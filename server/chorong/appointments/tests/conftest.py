import pytest

from chorong.accounts.tests.factories import CoordinatorFactory, GuardianFactory
from chorong.appointments.tests.factories import AppointmentFactory
from chorong.children.tests.factories import ChildFactory
from chorong.clinics.tests.factories import ClinicFactory, get_district
from chorong.screenings.tests.factories import CompletedTestFactory


@pytest.fixture
def guardian(db):
    return GuardianFactory(district=get_district())


@pytest.fixture
def child(guardian):
    """A child with one completed test."""
    child = ChildFactory(guardian=guardian)
    CompletedTestFactory(child=child)
    return child


@pytest.fixture
def clinic(db):
    return ClinicFactory()


@pytest.fixture
def coordinator(clinic):
    return CoordinatorFactory(clinic=clinic)


@pytest.fixture
def coordinator_client(create_client, coordinator):
    return create_client(coordinator)


@pytest.fixture
def create_appointment(child, clinic):
    """Return a function that stores an appointment of `child` at `clinic`."""

    def create_child_appointment(**fields):
        return AppointmentFactory(**{"child": child, "clinic": clinic} | fields)

    return create_child_appointment
