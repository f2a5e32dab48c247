import pytest

from chorong.accounts.models import Region
from chorong.accounts.tests.factories import GuardianFactory
from chorong.appointments.tests.helpers import add_hours_to_now, get_ids, get_result_ids
from chorong.clinics.tests.factories import ClinicFactory, SlotFactory
from chorong.common.tests.helpers import count_queries, get_error
from chorong.screenings.choices import Outcome
from chorong.screenings.tests.factories import CompletedTestFactory

pytestmark = pytest.mark.django_db


def test_clinics_are_sorted_by_distance_alone(guardian, guardian_client):
    far_clinic = SlotFactory(clinic__latitude=35.1, clinic__pediatric=True).clinic
    near_clinic = ClinicFactory(latitude=guardian.district.latitude + 0.01)

    assert get_result_ids(guardian_client.get("/clinics")) == get_ids(near_clinic, far_clinic)


def test_distance_is_the_great_circle_distance(guardian, guardian_client):
    district = guardian.district
    district.latitude, district.longitude = 37.5665, 126.9780  # Seoul
    district.save()
    ClinicFactory(latitude=35.1796, longitude=129.0756)  # Busan

    [result] = guardian_client.get("/clinics").json()["results"]

    assert result["distanceKm"] == pytest.approx(325.1, abs=0.2)


@pytest.mark.parametrize(
    ("outcome", "extra_query", "expected_flags"),
    [
        (Outcome.REFER, "", {True}),
        (Outcome.REFER, "&pediatric=false", {False}),
        (Outcome.RECHECK, "", {True, False}),
        (Outcome.RECHECK, "&pediatric=true", {True}),
    ],
)
def test_result_filters_clinics(child, guardian_client, outcome, extra_query, expected_flags):
    ClinicFactory(pediatric=True)
    ClinicFactory(pediatric=False)
    test = CompletedTestFactory(child=child, outcome=outcome)

    results = guardian_client.get(f"/clinics?testId={test.id}{extra_query}").json()["results"]

    assert {result["pediatric"] for result in results} == expected_flags


def test_another_familys_result_is_not_found(guardian_client):
    assert guardian_client.get(f"/clinics?testId={CompletedTestFactory().id}").status_code == 404


def test_inactive_clinic_is_hidden(guardian_client):
    clinic = ClinicFactory(active=False)

    assert get_result_ids(guardian_client.get("/clinics")) == []
    assert guardian_client.get(f"/clinics/{clinic.id}/slots").status_code == 404


def test_each_clinic_carries_its_six_next_free_slots(guardian_client):
    expected_slot_ids = {}
    for clinic in ClinicFactory.create_batch(2):
        SlotFactory(clinic=clinic, starts_at=add_hours_to_now(2.9))
        SlotFactory(clinic=clinic, taken=True)
        expected_slot_ids[str(clinic.id)] = get_ids(*SlotFactory.create_batch(7, clinic=clinic)[:6])

    results = guardian_client.get("/clinics").json()["results"]

    assert {
        result["id"]: [slot["id"] for slot in result["nextSlots"]] for result in results
    } == expected_slot_ids


def test_free_slots_exclude_taken_and_imminent_ones(clinic, guardian_client):
    SlotFactory(clinic=clinic, starts_at=add_hours_to_now(2.4))
    free_slot = SlotFactory(clinic=clinic, starts_at=add_hours_to_now(3.1))
    SlotFactory(clinic=clinic, taken=True)

    assert get_result_ids(guardian_client.get(f"/clinics/{clinic.id}/slots")) == get_ids(free_slot)


def test_coordinator_reads_only_their_own_clinics_free_slots(clinic, coordinator_client):
    assert coordinator_client.get(f"/clinics/{clinic.id}/slots").status_code == 200
    assert coordinator_client.get(f"/clinics/{ClinicFactory().id}/slots").status_code == 404


@pytest.mark.parametrize("path", ["/clinics", "/clinics/{id}", "/clinics/{id}/slots"])
def test_clinics_are_refused_outside_korea(clinic, create_client, path):
    client = create_client(GuardianFactory(region=Region.OTHER))

    assert get_error(client.get(path.format(id=clinic.id))) == (403, "region_not_supported")


def test_clinic_list_requires_a_district(create_client):
    response = create_client(GuardianFactory()).get("/clinics")

    assert get_error(response) == (409, "district_required")


def test_clinic_list_query_count_is_constant(guardian_client):
    SlotFactory()
    single_row_query_count = count_queries(guardian_client, "/clinics?pageSize=100")
    SlotFactory.create_batch(99)

    assert count_queries(guardian_client, "/clinics?pageSize=100") == single_row_query_count
