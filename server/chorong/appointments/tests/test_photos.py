import pytest

from chorong.accounts.tests.factories import CoordinatorFactory
from chorong.appointments.models import AccessLogEntry
from chorong.appointments.tests.helpers import add_hours_to_now, get_ids, get_result_ids
from chorong.screenings.tests.factories import EyeCheckFrameFactory

pytestmark = pytest.mark.django_db


def get_photo(client, appointment, frame):
    return client.get(f"/appointments/{appointment.id}/photos/{frame.id}")


def list_photo_ids(client, appointment):
    return get_result_ids(client.get(f"/appointments/{appointment.id}/photos"))


def test_shared_photo_is_listed_and_served(create_appointment, coordinator_client):
    appointment = create_appointment(share_photos=True)
    frame = EyeCheckFrameFactory(test=appointment.test)

    assert list_photo_ids(coordinator_client, appointment) == get_ids(frame)
    assert get_photo(coordinator_client, appointment, frame).content.startswith(b"\xff\xd8")


def test_each_read_is_logged(create_appointment, coordinator_client):
    appointment = create_appointment(share_photos=True)
    frame = EyeCheckFrameFactory(test=appointment.test)

    list_photo_ids(coordinator_client, appointment)
    get_photo(coordinator_client, appointment, frame)

    resources = AccessLogEntry.objects.order_by("id").values_list("resource", flat=True)
    assert list(resources) == ["photoList", "photo"]


@pytest.mark.parametrize(
    ("share_photos", "status"), [(False, "confirmed"), (True, "cancelled"), (True, "declined")]
)
def test_unshared_photo_is_hidden(create_appointment, coordinator_client, share_photos, status):
    appointment = create_appointment(share_photos=share_photos, status=status)
    frame = EyeCheckFrameFactory(test=appointment.test)

    assert list_photo_ids(coordinator_client, appointment) == []
    assert get_photo(coordinator_client, appointment, frame).status_code == 404


def test_expired_photo_is_hidden(create_appointment, coordinator_client):
    appointment = create_appointment(share_photos=True)
    frame = EyeCheckFrameFactory(test=appointment.test, expires_at=add_hours_to_now(-1))

    assert list_photo_ids(coordinator_client, appointment) == []
    assert get_photo(coordinator_client, appointment, frame).status_code == 404


def test_photo_of_an_unattached_test_is_hidden(create_appointment, coordinator_client, child):
    appointment = create_appointment(share_photos=True)
    frame = EyeCheckFrameFactory(test__child=child)

    assert get_photo(coordinator_client, appointment, frame).status_code == 404


def test_photo_is_hidden_from_another_clinic(create_appointment, create_client):
    appointment = create_appointment(share_photos=True)
    frame = EyeCheckFrameFactory(test=appointment.test)

    assert get_photo(create_client(CoordinatorFactory()), appointment, frame).status_code == 404
