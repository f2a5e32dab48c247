import pytest

from chorong.clinics.importing.addresses import DistrictIndex
from chorong.clinics.models import District

pytestmark = pytest.mark.django_db


@pytest.fixture
def district_index():
    return DistrictIndex(District.objects.all())


def test_all_districts_come_in_one_page(guardian_client):
    body = guardian_client.get("/districts").json()

    assert (len(body["results"]), body["next"]) == (256, None)
    assert body["results"][0] == {
        "code": "11110",
        "provinceKo": "서울특별시",
        "provinceEn": "Seoul",
        "nameKo": "종로구",
        "nameEn": "Jongno-gu",
    }


def test_every_district_is_found_by_its_own_address(district_index):
    for district in District.objects.all():
        assert district_index.find_candidates(f"{district} 예시로 1") == [district]


@pytest.mark.parametrize(
    ("address", "expected_names"),
    [
        ("서울 마포구 예시로 1", ["서울특별시 마포구"]),
        ("경남 진주시 예시로 1", ["경상남도 진주시"]),
        ("세종특별자치시 예시대로 1", ["세종특별자치시 세종시"]),
        ("강원도 춘천시 예시로 1", ["강원특별자치도 춘천시"]),
        ("광주광역시 북구 예시로 1", ["전남광주통합특별시 북구"]),
        ("경상북도 군위군 예시로 1", ["대구광역시 군위군"]),
        ("인천광역시 서구 예시로 1", ["인천광역시 서해구", "인천광역시 검단구"]),
        ("경기도 안양시 예시로 1", ["경기도 안양시 만안구", "경기도 안양시 동안구"]),
        ("서울특별시 없는구 예시로 1", []),
        ("경상 진주시 예시로 1", []),
        ("마포구 예시로 1", []),
        ("", []),
    ],
)
def test_address_names_its_candidate_districts(district_index, address, expected_names):
    assert [str(district) for district in district_index.find_candidates(address)] == expected_names
