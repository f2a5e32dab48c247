import csv
from io import StringIO
from pathlib import Path

import openpyxl
import pytest
from django.core.management import CommandError, call_command

from chorong.clinics.models import Clinic

pytestmark = pytest.mark.django_db

# Invented rows under HIRA's column names, in CP949.
HOSPITALS_PATH = Path(__file__).parent / "data" / "hospitals.csv"
DEPARTMENTS_PATH = Path(__file__).parent / "data" / "departments.csv"
EXPECTED_DISTRICTS = {
    "SAMPLE0001": "11440",
    "SAMPLE0002": "11140",
    "SAMPLE0003": "26110",
    "SAMPLE0004": "28237",
    "SAMPLE0005": "41135",
}


def read_table(path=HOSPITALS_PATH):
    return list(csv.reader(path.read_text(encoding="cp949").splitlines()))


def edit_first_row(changes, path=HOSPITALS_PATH):
    table = read_table(path)
    for column, value in changes.items():
        table[1][table[0].index(column)] = value
    return table


@pytest.fixture
def write_csv(tmp_path):
    def write_table(table, encoding="utf-8", delimiter=","):
        path = tmp_path / "edited.csv"
        with path.open("w", encoding=encoding, newline="") as file:
            csv.writer(file, delimiter=delimiter).writerows(table)
        return path

    return write_table


def run_import(hospitals_path=HOSPITALS_PATH, departments_path=DEPARTMENTS_PATH, **options):
    output = StringIO()
    call_command(
        "import_clinics", hospitals_path, departments_path, stdout=output, stderr=output, **options
    )
    return output.getvalue()


def get_imported_districts():
    return dict(Clinic.objects.values_list("hira_code", "district"))


def get_first_clinic():
    return Clinic.objects.get(hira_code="SAMPLE0001")


def test_import_keeps_the_eye_clinics_with_their_districts():
    run_import()

    assert get_imported_districts() == EXPECTED_DISTRICTS


def test_import_reads_name_phone_and_coordinates():
    run_import()

    clinic = get_first_clinic()
    assert (clinic.name, clinic.phone) == ("예시맑은눈안과의원", "02-000-0001")
    assert (clinic.latitude, clinic.longitude) == (37.5446, 126.9512)


def test_import_shows_progress(capsys):
    run_import()

    assert "hospitals.csv: 6 rows" in capsys.readouterr().err


def test_blank_coordinates_become_the_districts_centre():
    output = run_import()

    clinic = Clinic.objects.get(hira_code="SAMPLE0004")
    assert clinic.latitude == clinic.district.latitude
    assert "hospitals.csv, row 5, column 좌표(Y)" in output


@pytest.mark.parametrize(
    ("encoding", "delimiter"), [("utf-8-sig", ","), ("cp949", ";"), ("utf-16", "\t")]
)
def test_csv_saved_again_from_excel_is_read(write_csv, encoding, delimiter):
    run_import(write_csv([["병원정보서비스"], [], *read_table()], encoding, delimiter))

    assert get_imported_districts() == EXPECTED_DISTRICTS


def test_workbook_with_a_cover_sheet_and_an_offset_table_is_read(tmp_path):
    workbook = openpyxl.Workbook()
    sheet = workbook.create_sheet()
    for row in [[], [], *edit_first_row({"좌표(X)": 126.9512})]:
        sheet.append([None, *row])
    workbook.save(tmp_path / "hospitals.xlsx")

    output = run_import(tmp_path / "hospitals.xlsx")

    assert get_first_clinic().longitude == 126.9512
    assert "hospitals.xlsx, row 7, column 좌표(Y)" in output


def test_padding_is_removed(write_csv):
    run_import(write_csv(edit_first_row({"요양기관명": " 예시안과\u3000\0"})))

    assert get_first_clinic().name == "예시안과"


def test_decimal_comma_is_read(write_csv):
    run_import(write_csv(edit_first_row({"좌표(X)": "126,9512"})))

    assert get_first_clinic().longitude == 126.9512


def test_split_district_is_resolved_by_coordinates(write_csv):
    changes = {"주소": "인천광역시 중구 예시로 1", "좌표(X)": "126.52", "좌표(Y)": "37.49"}

    run_import(write_csv(edit_first_row(changes)))

    assert get_first_clinic().district.name_en == "Yeongjong-gu"


@pytest.mark.parametrize(
    ("column", "value"), [("요양기관명", ""), ("요양기관명", "안" * 101), ("주소", "어딘가 1")]
)
def test_unusable_row_is_named_and_skipped(write_csv, column, value):
    output = run_import(write_csv(edit_first_row({column: value})))

    assert f"edited.csv, row 2, column {column}" in output
    assert Clinic.objects.count() == 4


@pytest.mark.parametrize(
    ("column", "value"), [("전화번호", "20000001"), ("좌표(X)", "37.5"), ("좌표(Y)", "nan")]
)
def test_unusable_value_is_named_and_keeps_the_stored_one(write_csv, column, value):
    run_import()

    output = run_import(write_csv(edit_first_row({column: value})))

    assert f"edited.csv, row 2, column {column}" in output
    assert "updated 0" in output


def test_repeated_code_is_named(write_csv):
    output = run_import(write_csv([*read_table(), read_table()[1]]))

    assert "row 8, column 암호화요양기호: 'SAMPLE0001' is repeated" in output


def test_department_without_an_ophthalmologist_is_left_out(write_csv):
    table = edit_first_row({"과목별 전문의수": "0"}, DEPARTMENTS_PATH)

    run_import(departments_path=write_csv(table))

    assert "SAMPLE0001" not in get_imported_districts()


def test_swapped_files_name_the_missing_columns():
    with pytest.raises(CommandError, match=r"hospitals\.csv: .* 진료과목코드명"):
        run_import(DEPARTMENTS_PATH, HOSPITALS_PATH)


@pytest.mark.parametrize(
    ("file_name", "content"),
    [("empty.csv", b""), ("binary.csv", bytes(range(256))), ("corrupt.xlsx", b"PK\x03\x04")],
)
def test_unreadable_file_is_named(tmp_path, file_name, content):
    (tmp_path / file_name).write_bytes(content)

    with pytest.raises(CommandError, match=file_name):
        run_import(tmp_path / file_name)


def test_repeated_import_changes_nothing():
    run_import()

    assert "Created 0, updated 0, unchanged 5" in run_import()


def test_repeated_import_updates_fields_except_the_operators_edits(write_csv):
    run_import()
    Clinic.objects.update(name="맑은눈안과", pediatric=True, active=False)

    run_import(write_csv(edit_first_row({"요양기관명": "새이름의원", "전화번호": "02-000-9999"})))

    clinic = get_first_clinic()
    assert (clinic.name, clinic.pediatric, clinic.active) == ("맑은눈안과", True, False)
    assert clinic.phone == "02-000-9999"


@pytest.mark.parametrize("deactivate_missing", [True, False])
def test_missing_clinic_is_deactivated_only_on_request(write_csv, deactivate_missing):
    run_import()
    header, _, *other_rows = read_table()

    output = run_import(write_csv([header, *other_rows]), deactivate_missing=deactivate_missing)

    assert "Missing from the files: 예시맑은눈안과의원" in output
    assert get_first_clinic().active == (not deactivate_missing)


def test_dry_run_stores_nothing():
    assert "Created 5" in run_import(dry_run=True)
    assert not Clinic.objects.exists()
