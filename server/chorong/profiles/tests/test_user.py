from base64 import b64decode

import pytest

from chorong.accounts.tests.factories import CoordinatorFactory
from chorong.appointments.tests.factories import AppointmentFactory
from chorong.clinics.tests.factories import get_district
from chorong.common.tests.helpers import get_field_errors
from chorong.screenings.tests.factories import EyeCheckFrameFactory, build_jpeg, run_screening


def test_guardian_starts_without_district_clinic_or_deletion(guardian_client):
    body = guardian_client.get("/me").json()

    assert (body["district"], body["clinic"], body["deletionStatus"]) == (None, None, None)


def test_coordinator_sees_the_clinic(db, create_client):
    coordinator = CoordinatorFactory()

    body = create_client(coordinator).get("/me").json()

    assert body["clinic"] == {"id": str(coordinator.clinic_id), "name": coordinator.clinic.name}


def test_district_is_written_by_code_and_read_with_its_names(guardian_client):
    guardian_client.patch("/me", {"district": get_district().code})

    district = guardian_client.get("/me").json()["district"]

    assert (district["nameKo"], district["nameEn"]) == ("마포구", "Mapo-gu")


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"district": "00000"}, {"district": "does_not_exist"}),
        ({"district": "1\x00"}, {"district": "invalid"}),
        ({"region": "US"}, {"region": "invalid_choice"}),
        ({"timeZone": "Seoul"}, {"timeZone": "invalid"}),
    ],
)
def test_bad_input_names_the_field(guardian_client, fields, expected):
    assert get_field_errors(guardian_client.patch("/me", fields)) == expected


def test_role_and_email_cannot_be_changed(guardian, guardian_client):
    body = guardian_client.patch("/me", {"role": "coordinator", "email": "x@example.com"}).json()

    assert (body["role"], body["email"]) == ("guardian", guardian.email)


def test_export_holds_the_familys_data(guardian, guardian_client, child):
    test = run_screening(child, 0.1, 0.1)
    EyeCheckFrameFactory(test=test)
    appointment = AppointmentFactory(child=child, test=test)

    export = guardian_client.get("/me/export").json()

    [exported_test] = export["tests"]
    assert export["user"]["email"] == guardian.email
    assert [body["name"] for body in export["children"]] == [child.name]
    assert [trial["level"] for trial in exported_test["trials"]] == ([0.1] * 5 + [0.2] * 5) * 2
    assert b64decode(exported_test["frames"][0]["jpegBase64"]) == build_jpeg()
    assert [body["id"] for body in export["appointments"]] == [str(appointment.id)]


def test_export_lists_each_trial_under_its_own_test(guardian_client, child):
    first, second = run_screening(child, 0.1, 0.1), run_screening(child, 0.2, 0.2)

    tests = guardian_client.get("/me/export").json()["tests"]

    assert [[trial["testId"] for trial in test["trials"]] for test in tests] == [
        [str(first.id)] * 20,
        [str(second.id)] * 30,
    ]


def test_export_holds_nothing_of_other_families(guardian_client):
    AppointmentFactory()

    export = guardian_client.get("/me/export").json()

    assert export["children"] == export["tests"] == export["appointments"] == []
