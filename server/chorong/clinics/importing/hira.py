"""Parses HIRA's hospital (병원정보서비스) and department (진료과목정보) files."""

import re
from collections.abc import Iterable
from dataclasses import dataclass, field

from chorong.clinics import models
from chorong.clinics.importing.addresses import DistrictIndex, find_nearest_district
from chorong.clinics.importing.tables import Row

CODE_COLUMN = "암호화요양기호"
NAME_COLUMN = "요양기관명"
ADDRESS_COLUMN = "주소"
PHONE_COLUMN = "전화번호"
LONGITUDE_COLUMN = "좌표(X)"
LATITUDE_COLUMN = "좌표(Y)"
DEPARTMENT_COLUMN = "진료과목코드명"
SPECIALIST_COUNT_COLUMN = "과목별 전문의수"

HOSPITAL_COLUMNS = (
    CODE_COLUMN,
    NAME_COLUMN,
    ADDRESS_COLUMN,
    PHONE_COLUMN,
    LONGITUDE_COLUMN,
    LATITUDE_COLUMN,
)
DEPARTMENT_COLUMNS = (CODE_COLUMN, DEPARTMENT_COLUMN, SPECIALIST_COUNT_COLUMN)

EYE_DEPARTMENT = "안과"
REQUIRED_COLUMN_MAX_LENGTHS = {CODE_COLUMN: 120, NAME_COLUMN: 100, ADDRESS_COLUMN: 200}
# With an area code, or a nationwide number such as 1588-0000.
PHONE_PATTERN = re.compile(r"0\d{1,3}-?\d{3,4}-?\d{4}|1[5-8]\d{2}-?\d{4}", re.ASCII)
ZERO_PATTERN = re.compile(r"0+([.,]0+)?")

FieldValues = dict[str, str | float | bool]


@dataclass
class EyeClinics:
    # Clinic field values by HIRA code. A field is absent when the row had no usable value.
    values_by_code: dict[str, FieldValues] = field(default_factory=dict)
    # Every eye clinic of the hospital file, with those whose row was unusable.
    listed_codes: set[str] = field(default_factory=set)
    without_specialist_count: int = 0
    problems: list[str] = field(default_factory=list)


class UnusableRowError(Exception):
    pass


def parse_eye_clinics(
    *, hospital_rows: Iterable[Row], department_rows: Iterable[Row], districts: DistrictIndex
) -> EyeClinics:
    clinics = EyeClinics()
    eye_department_rows = _select_eye_departments(department_rows, clinics)

    for row in hospital_rows:
        code = row.values[CODE_COLUMN]
        if code not in eye_department_rows:
            continue
        if code in clinics.listed_codes:
            clinics.problems.append(
                row.describe_problem(CODE_COLUMN, f"{code!r} is repeated; row skipped.")
            )
            continue
        clinics.listed_codes.add(code)
        try:
            clinics.values_by_code[code] = _parse_hospital(row, districts, clinics.problems)
        except UnusableRowError as error:
            clinics.problems.append(f"{error}; row skipped.")

    clinics.problems += [
        row.describe_problem(CODE_COLUMN, f"{code!r} is not in the hospital file; row skipped.")
        for code, row in eye_department_rows.items()
        if code not in clinics.listed_codes
    ]
    return clinics


def _select_eye_departments(rows: Iterable[Row], clinics: EyeClinics) -> dict[str, Row]:
    rows_by_code = {}
    for row in rows:
        if row.values[DEPARTMENT_COLUMN] != EYE_DEPARTMENT:
            continue
        if not row.values[CODE_COLUMN]:
            clinics.problems.append(row.describe_problem(CODE_COLUMN, "empty; row skipped."))
        # A general practice can register the department without employing an ophthalmologist.
        elif ZERO_PATTERN.fullmatch(row.values[SPECIALIST_COUNT_COLUMN]):
            clinics.without_specialist_count += 1
        else:
            rows_by_code[row.values[CODE_COLUMN]] = row
    return rows_by_code


def _parse_hospital(row: Row, districts: DistrictIndex, problems: list[str]) -> FieldValues:
    for column, max_length in REQUIRED_COLUMN_MAX_LENGTHS.items():
        text = row.values[column]
        if not (text.isprintable() and 1 <= len(text) <= max_length):
            message = f"expected 1 to {max_length} printable characters, got {text[:60]!r}"
            raise UnusableRowError(row.describe_problem(column, message))

    coordinates = _parse_coordinates(row, problems)
    values: FieldValues = {
        "name": row.values[NAME_COLUMN],
        "address": row.values[ADDRESS_COLUMN],
        "district_id": _find_district(row, districts, coordinates).code,
    }
    if coordinates:
        values["latitude"], values["longitude"] = coordinates

    phone = re.sub(r"\D+", "-", row.values[PHONE_COLUMN]).strip("-")
    if PHONE_PATTERN.fullmatch(phone):
        values["phone"] = phone
    elif row.values[PHONE_COLUMN]:
        message = f"{row.values[PHONE_COLUMN]!r} is not a number with an area code; value ignored."
        problems.append(row.describe_problem(PHONE_COLUMN, message))
    return values


def _parse_coordinates(row: Row, problems: list[str]) -> tuple[float, float] | None:
    """Return (latitude, longitude), or None when either is unusable."""
    degrees = []
    for column, minimum, maximum in (
        (LATITUDE_COLUMN, models.MIN_LATITUDE, models.MAX_LATITUDE),
        (LONGITUDE_COLUMN, models.MIN_LONGITUDE, models.MAX_LONGITUDE),
    ):
        text = row.values[column]
        value = _parse_decimal(text)
        if value is None or not minimum <= value <= maximum:
            message = (
                f"expected degrees from {minimum} to {maximum}, got {text!r}; "
                "a new clinic gets its district's centre."
            )
            problems.append(row.describe_problem(column, message))
            return None
        degrees.append(value)
    return degrees[0], degrees[1]


def _parse_decimal(text: str) -> float | None:
    # No coordinate reaches 1,000, so a comma can only be the decimal separator.
    try:
        return float(text.replace(",", "."))
    except ValueError:
        return None


def _find_district(
    row: Row, districts: DistrictIndex, coordinates: tuple[float, float] | None
) -> models.District:
    address = row.values[ADDRESS_COLUMN]
    candidates = districts.find_candidates(address)
    if len(candidates) == 1:
        return candidates[0]
    if candidates and coordinates:
        return find_nearest_district(candidates, *coordinates)
    cause = "needs a ward or coordinates" if candidates else "names no known district"
    raise UnusableRowError(row.describe_problem(ADDRESS_COLUMN, f"{address!r} {cause}"))
