from datetime import timedelta
from io import BytesIO

import pytest
from django.utils import timezone
from pypdf import PdfReader

from chorong.children.tests.factories import ChildFactory
from chorong.common.tests.helpers import get_error, get_field_errors
from chorong.screenings.choices import Symptom
from chorong.screenings.report.formatting import format_logmar
from chorong.screenings.tests.factories import CompletedTestFactory, run_screening


def read_report(client, test, **query):
    """Return the text of the report's only page."""
    response = client.get(f"/tests/{test.id}/report", query, HTTP_ACCEPT="application/pdf")
    assert response["Content-Type"] == "application/pdf"
    [page] = PdfReader(BytesIO(response.content)).pages
    return " ".join(page.extract_text().split())


@pytest.mark.parametrize(
    ("level_index", "expected"), [(0, ">1.00"), (1, "1.00"), (5, "0.30"), (8, "0.10"), (10, "0.00")]
)
def test_logmar(level_index, expected):
    assert format_logmar(level_index) == expected


def test_report_holds_the_result_and_its_conditions(guardian_client, child):
    test = run_screening(
        child, 0.4, 1.0, with_glasses=True, symptoms=["headTilt"], distance_method="calibrated"
    )

    text = read_report(guardian_client, test)

    for expected in (
        "Right eye 0.4 logMAR 0.40",
        "Left eye 1.0 logMAR 0.00",
        "Refer The right eye is at or below 0.5, the limit for this age.",
        "The eyes differ by 6 levels.",
        "Right eye 5/5 5/5 5/5 5/5 2/5 –",
        "Glasses Worn",
        "2.94–3.07 m",
        "Tape-measured at 3 m",
        "Head tilt",
        "Please see an eye doctor, whatever this result says.",
        "This is a screening, not a diagnosis.",
    ):
        assert expected in text


def test_report_in_korean(guardian, guardian_client):
    test = run_screening(ChildFactory(guardian=guardian, name="김서연"), 0.6, 0.7)

    text = read_report(guardian_client, test, language="ko")

    assert "김서연" in text
    assert "재검사 오른쪽 눈이 이 나이의 기준(0.5)보다 한 단계만 높아요." in text


def test_drop_with_a_normal_outcome_advises_a_doctor(guardian_client, child):
    run_screening(child, 1.0, 1.0)

    text = read_report(guardian_client, run_screening(child, 0.9, 0.8))

    assert "Left eye dropped from 1.0 to 0.8" in text
    assert "Please ask an eye doctor about this change." in text


def test_report_leaves_out_later_tests(guardian_client, child):
    first_test = run_screening(child, 1.0, 1.0)
    run_screening(child, 0.3, 0.3)

    assert "Not worn Refer" not in read_report(guardian_client, first_test)


def test_markup_in_a_name_stays_text(guardian, guardian_client):
    test = CompletedTestFactory(child__guardian=guardian, child__name="<b>A & B</i>")

    assert "<b>A & B</i>" in read_report(guardian_client, test)


@pytest.mark.parametrize("name", ["金서연 瑞姸", "王小明", "さくら", "Nguyễn Đức", "Мария"])
def test_name_is_printed_whole(guardian, guardian_client, name):
    test = CompletedTestFactory(child__guardian=guardian, child__name=name)

    assert f"{name} Born" in read_report(guardian_client, test)


def test_character_that_no_font_has_is_printed_as_its_code_point(guardian, guardian_client):
    test = CompletedTestFactory(child__guardian=guardian, child__name="서연🐰")

    assert "서연[U+1F430] [U+…] is the Unicode number" in read_report(guardian_client, test)


@pytest.mark.parametrize("language", ["en", "ko"])
def test_report_with_the_most_content_fits_one_page(guardian, guardian_client, language):
    child = ChildFactory(guardian=guardian, name="별" * 30)
    for index in range(1, 200):
        CompletedTestFactory(child=child, finished_at=timezone.now() - timedelta(days=index))
    test = run_screening(child, 0.05, 0.4, symptoms=Symptom.values)

    text = read_report(guardian_client, test, language=language)

    assert child.name in text
    assert "192" in text  # The number of tests that the table leaves out.


def test_unfinished_test_has_no_report(guardian_client, started_test):
    response = guardian_client.get(f"/tests/{started_test.id}/report")

    assert get_error(response) == (409, "test_not_completed")


def test_unknown_language_names_the_field(guardian_client, started_test):
    response = guardian_client.get(f"/tests/{started_test.id}/report?language=fr")

    assert get_field_errors(response) == {"language": "invalid_choice"}
