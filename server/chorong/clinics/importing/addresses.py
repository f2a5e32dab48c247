"""Finds the district of a road address. HIRA's own district codes are not the ministry's."""

import math
from collections import defaultdict
from collections.abc import Iterable

from chorong.clinics.models import District

# Short and former names of each province.
PROVINCE_ALIASES = {
    "서울특별시": ["서울", "서울시"],
    "전남광주통합특별시": ["광주", "광주광역시", "전남", "전라남도"],
    "부산광역시": ["부산"],
    "대구광역시": ["대구"],
    "인천광역시": ["인천"],
    "대전광역시": ["대전"],
    "울산광역시": ["울산"],
    "세종특별자치시": ["세종", "세종시"],
    "경기도": ["경기"],
    "충청북도": ["충북"],
    "충청남도": ["충남"],
    "경상북도": ["경북"],
    "경상남도": ["경남"],
    "제주특별자치도": ["제주", "제주도"],
    "강원특별자치도": ["강원", "강원도"],
    "전북특별자치도": ["전북", "전라북도"],
}
PROVINCES_BY_ALIAS = {
    alias: province for province, aliases in PROVINCE_ALIASES.items() for alias in aliases
}

# Former districts, with the codes of their successors.
SUCCESSOR_CODES = {
    ("인천광역시", "중구"): ["28125", "28155"],
    ("인천광역시", "동구"): ["28125"],
    ("인천광역시", "서구"): ["28275", "28290"],
    ("인천광역시", "남구"): ["28177"],
    ("경상북도", "군위군"): ["27720"],
}


class DistrictIndex:
    def __init__(self, districts: Iterable[District]) -> None:
        self._districts_by_name: dict[tuple[str, ...], list[District]] = defaultdict(list)
        for district in districts:
            # "성남시 분당구" is indexed under its province, under "성남시" and under its full name.
            words = (district.province_ko, *district.name_ko.split())
            for word_count in range(1, len(words) + 1):
                self._districts_by_name[words[:word_count]].append(district)
            for former_name, codes in SUCCESSOR_CODES.items():
                if district.code in codes:
                    self._districts_by_name[former_name].append(district)

    def find_candidates(self, address: str) -> list[District]:
        """Return the districts that `address` can be in.

        There are several when it names a district that was split since, or a city but no ward.
        """
        first_word, *other_words = address.split() or [""]
        province = PROVINCES_BY_ALIAS.get(first_word, first_word)
        for word_count in (2, 1):
            words = (province, *other_words[:word_count])
            if len(words) > 1 and words in self._districts_by_name:
                return self._districts_by_name[words]
        # Sejong has a single district, which its addresses do not name.
        province_districts = self._districts_by_name.get((province,), [])
        return province_districts if len(province_districts) == 1 else []


def find_nearest_district(districts: list[District], latitude: float, longitude: float) -> District:
    longitude_scale = math.cos(math.radians(latitude))
    return min(
        districts,
        key=lambda district: math.hypot(
            district.latitude - latitude, (district.longitude - longitude) * longitude_scale
        ),
    )
