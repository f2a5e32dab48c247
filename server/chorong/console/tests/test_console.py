import pytest
from django.contrib.admin.models import LogEntry

from chorong.accounts.models import User
from chorong.accounts.tests.factories import CoordinatorFactory, GuardianFactory
from chorong.appointments.tests.factories import AppointmentFactory
from chorong.clinics.models import Clinic
from chorong.clinics.tests.factories import ClinicFactory, get_district
from chorong.console.sites import operator_site

pytestmark = pytest.mark.django_db

PASSWORD = "a-long-operator-password"
COORDINATORS_PATH = "/admin/console/coordinator/"


@pytest.fixture
def operator():
    return User.objects.create_superuser("operator@example.com", PASSWORD)


@pytest.fixture
def operator_client(client, operator):
    client.force_login(operator)
    return client


def post_login(client, email, password):
    return client.post("/admin/login/", {"username": email, "password": password})


def post_invitation(client, email, clinic_id):
    body = {"email": email, "clinic": clinic_id, "language": "en"}
    return client.post(f"{COORDINATORS_PATH}add/", body)


def post_action(client, action, user):
    body = {"action": action, "_selected_action": [user.id]}
    return client.post(COORDINATORS_PATH, body, follow=True)


def test_operator_signs_in_with_a_password(client, operator):
    post_login(client, operator.email, PASSWORD)

    assert client.get("/admin/").status_code == 200


def test_five_wrong_passwords_block_the_sign_in(client, operator):
    for _ in range(5):
        post_login(client, operator.email, "wrong")

    assert "Too many failed login attempts" in post_login(client, operator.email, PASSWORD).text


def test_coordinator_cannot_open_the_console(client):
    client.force_login(CoordinatorFactory())

    assert client.get("/admin/").status_code == 302


def test_console_registers_no_family_model():
    model_names = {model.__name__ for model in operator_site._registry}

    assert model_names == {"Clinic", "Coordinator", "AccessLogEntry"}


def test_no_page_shows_a_familys_data(operator_client, create_client):
    appointment = AppointmentFactory(child__name="김서윤", note="She squints.")
    coordinator = CoordinatorFactory(clinic=appointment.clinic)
    create_client(coordinator).get("/appointments")
    guardian = appointment.child.guardian
    paths = [
        "/admin/",
        "/admin/clinics/clinic/",
        f"/admin/clinics/clinic/{appointment.clinic_id}/change/",
        f"{COORDINATORS_PATH}?clinic={appointment.clinic_id}",
        f"{COORDINATORS_PATH}{coordinator.id}/change/",
        f"{COORDINATORS_PATH}{guardian.id}/change/",
        "/admin/appointments/accesslogentry/",
    ]

    text = "".join(operator_client.get(path, follow=True).text for path in paths)

    assert coordinator.email in text
    assert [value for value in ("김서윤", "squints", guardian.email) if value in text] == []


def test_clinic_cannot_be_deleted(operator_client):
    path = f"/admin/clinics/clinic/{ClinicFactory().id}/delete/"

    assert operator_client.get(path).status_code == 403


def test_operator_adds_a_pediatric_clinic(operator_client):
    body = {
        "name": "예시 새봄안과",
        "address": "서울특별시 마포구 예시로 1",
        "district": get_district().code,
        "latitude": 37.55,
        "longitude": 126.93,
        "pediatric": "on",
        "specialties": ["strabismus", "amblyopia"],
    }
    assert operator_client.get("/admin/clinics/clinic/add/").status_code == 200

    operator_client.post("/admin/clinics/clinic/add/", body)

    clinic = Clinic.objects.get()
    assert (clinic.pediatric, clinic.specialties) == (True, ["strabismus", "amblyopia"])


def test_invitation_creates_a_coordinator_and_mails_them(
    operator_client, mailoutbox, django_capture_on_commit_callbacks
):
    clinic = ClinicFactory()

    with django_capture_on_commit_callbacks(execute=True):
        post_invitation(operator_client, " Desk@Example.com ", clinic.id)

    coordinator = clinic.coordinators.get()
    assert (coordinator.email, coordinator.role) == ("desk@example.com", "coordinator")
    assert [message.to for message in mailoutbox] == [["desk@example.com"]]


def test_change_history_holds_no_address(operator_client):
    post_invitation(operator_client, "desk@example.com", ClinicFactory().id)

    assert "desk@" not in LogEntry.objects.get().object_repr


def test_invitation_refuses_a_guardians_address(operator_client):
    response = post_invitation(operator_client, GuardianFactory().email, ClinicFactory().id)

    assert list(response.context["adminform"].errors) == ["email"]


def test_invitation_refuses_an_address_that_cannot_sign_in(operator_client):
    response = post_invitation(operator_client, "desk@예시.test", ClinicFactory().id)

    assert list(response.context["adminform"].errors) == ["email"]


def test_invitation_requires_a_clinic(operator_client):
    response = post_invitation(operator_client, "desk@example.com", "")

    assert list(response.context["adminform"].errors) == ["clinic"]


def test_revocation_ends_api_access(operator_client, create_client):
    coordinator = CoordinatorFactory()
    coordinator_client = create_client(coordinator)

    post_action(operator_client, "revoke_selected", coordinator)

    assert coordinator_client.get("/appointments").status_code == 401


def test_revoking_the_last_coordinator_warns(operator_client):
    response = post_action(operator_client, "revoke_selected", CoordinatorFactory())

    assert "has no coordinator left" in response.text


def test_revoked_coordinator_can_be_invited_again(operator_client):
    coordinator = CoordinatorFactory(is_active=False)

    post_action(operator_client, "invite_selected", coordinator)

    coordinator.refresh_from_db()
    assert coordinator.is_active


@pytest.mark.parametrize("is_active", [True, False])
def test_only_a_revoked_coordinator_can_change_clinic(operator_client, is_active):
    coordinator = CoordinatorFactory(is_active=is_active)
    new_clinic = ClinicFactory()

    operator_client.post(
        f"{COORDINATORS_PATH}{coordinator.id}/change/", {"clinic": new_clinic.id, "language": "en"}
    )

    assert new_clinic.coordinators.exists() == (not is_active)
