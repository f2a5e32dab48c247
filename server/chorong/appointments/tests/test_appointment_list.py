import pytest

from chorong.appointments.models import AccessLogEntry, AppointmentStatus
from chorong.appointments.tests.factories import AppointmentFactory
from chorong.appointments.tests.helpers import add_hours_to_now, get_ids, get_result_ids
from chorong.common.tests.helpers import count_queries

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize(
    ("client_fixture", "appointment_filter", "expected_statuses"),
    [
        ("guardian_client", "upcoming", {"requested", "proposed", "confirmed", "declined"}),
        ("guardian_client", "past", {"cancelled", "completed"}),
        ("coordinator_client", "requests", {"requested"}),
        ("coordinator_client", "upcoming", {"proposed", "confirmed"}),
        ("coordinator_client", "past", {"declined", "cancelled", "completed"}),
    ],
)
def test_filter_selects_statuses(
    request, create_appointment, client_fixture, appointment_filter, expected_statuses
):
    for status in AppointmentStatus.values:
        create_appointment(status=status)
    client = request.getfixturevalue(client_fixture)

    results = client.get(f"/appointments?filter={appointment_filter}").json()["results"]

    assert {result["status"] for result in results} == expected_statuses


def test_declined_appointment_moves_to_the_past_after_its_time(create_appointment, guardian_client):
    appointment = create_appointment(status="declined", slot__starts_at=add_hours_to_now(-1))

    assert get_result_ids(guardian_client.get("/appointments?filter=past")) == get_ids(appointment)


def test_requests_are_soonest_first(create_appointment, coordinator_client):
    later = create_appointment(slot__starts_at=add_hours_to_now(50))
    sooner = create_appointment(slot__starts_at=add_hours_to_now(10))

    response = coordinator_client.get("/appointments?filter=requests")

    assert get_result_ids(response) == get_ids(sooner, later)


def test_past_appointments_are_latest_first(create_appointment, guardian_client):
    older = create_appointment(status="completed", slot__starts_at=add_hours_to_now(-50))
    newer = create_appointment(status="completed", slot__starts_at=add_hours_to_now(-10))

    assert get_result_ids(guardian_client.get("/appointments?filter=past")) == get_ids(newer, older)


@pytest.mark.parametrize("search", ["서윤", "KIM@", "5678", "squint", "100%"])
def test_search_matches_name_contact_and_note(clinic, coordinator_client, search):
    AppointmentFactory(clinic=clinic, note="100 days")
    match = AppointmentFactory(
        clinic=clinic,
        child__name="김서윤",
        child__guardian__email="kim@example.com",
        contact_phone="010-1234-5678",
        note="She squints 100% of the time.",
    )

    response = coordinator_client.get("/appointments", {"search": search})

    assert get_result_ids(response) == get_ids(match)


@pytest.mark.parametrize("client_fixture", ["guardian_client", "coordinator_client"])
def test_unrelated_appointments_are_hidden(request, client_fixture):
    client = request.getfixturevalue(client_fixture)
    appointment = AppointmentFactory()

    assert get_result_ids(client.get("/appointments")) == []
    assert client.get(f"/appointments/{appointment.id}").status_code == 404


def test_coordinator_sees_the_contact_and_the_answers_per_level(
    guardian, create_appointment, coordinator_client
):
    appointment = create_appointment(contact_phone="010-1234-5678")

    body = coordinator_client.get(f"/appointments/{appointment.id}").json()

    assert body["guardianContact"] == {"email": guardian.email, "phone": "010-1234-5678"}
    assert body["test"]["rightLevels"][-1] == {"level": 0.9, "correctCount": 2}


def test_clinics_access_ends_30_days_after_the_appointment(
    create_appointment, guardian_client, coordinator_client
):
    starts_at = add_hours_to_now(-30 * 24 - 1)
    appointment = create_appointment(status="completed", slot__starts_at=starts_at)

    assert coordinator_client.get(f"/appointments/{appointment.id}").status_code == 404
    assert guardian_client.get(f"/appointments/{appointment.id}").status_code == 200


@pytest.mark.parametrize("path", ["/appointments", "/appointments/{id}"])
def test_coordinators_read_is_logged(create_appointment, coordinator, coordinator_client, path):
    appointment = create_appointment()

    coordinator_client.get(path.format(id=appointment.id))

    entry = AccessLogEntry.objects.get()
    assert (entry.coordinator, entry.appointment) == (coordinator, appointment)


def test_guardians_read_is_not_logged(create_appointment, guardian_client):
    guardian_client.get(f"/appointments/{create_appointment().id}")

    assert not AccessLogEntry.objects.exists()


def test_log_keeps_no_link_to_a_deleted_child(
    create_appointment, guardian_client, coordinator_client
):
    appointment = create_appointment()
    coordinator_client.get("/appointments")

    guardian_client.delete(f"/children/{appointment.child_id}")

    assert AccessLogEntry.objects.get().appointment_id is None


@pytest.mark.parametrize("client_fixture", ["guardian_client", "coordinator_client"])
def test_appointment_list_query_count_is_constant(request, create_appointment, client_fixture):
    client = request.getfixturevalue(client_fixture)
    create_appointment()
    single_row_query_count = count_queries(client, "/appointments?pageSize=100")
    for _ in range(99):
        create_appointment()

    assert count_queries(client, "/appointments?pageSize=100") == single_row_query_count
