from datetime import date

import pytest

from chorong.children.dates import (
    compute_age_years,
    compute_first_due_date,
    compute_next_due_date,
)


@pytest.mark.parametrize(
    ("birth_date", "on_date", "expected"),
    [
        (date(2021, 5, 10), date(2026, 5, 9), 4),
        (date(2021, 5, 10), date(2026, 5, 10), 5),
        (date(2020, 2, 29), date(2023, 2, 27), 2),
        (date(2020, 2, 29), date(2023, 2, 28), 3),
        (date(2020, 2, 29), date(2024, 2, 28), 3),
        (date(2020, 2, 29), date(2024, 2, 29), 4),
    ],
)
def test_age_is_in_completed_years(birth_date, on_date, expected):
    assert compute_age_years(birth_date=birth_date, on_date=on_date) == expected


@pytest.mark.parametrize(
    ("last_test_date", "cycle_months", "expected"),
    [
        (date(2027, 1, 15), 6, date(2027, 7, 15)),
        (date(2026, 11, 30), 3, date(2027, 2, 28)),
        (date(2027, 8, 31), 6, date(2028, 2, 29)),
        (date(2028, 2, 29), 12, date(2029, 2, 28)),
    ],
)
def test_due_date_adds_the_cycle_and_clamps_to_month_end(last_test_date, cycle_months, expected):
    due_date = compute_next_due_date(
        last_test_date=last_test_date, cycle_months=cycle_months, is_referred=False
    )

    assert due_date == expected


def test_referral_is_due_in_one_month_whatever_the_cycle():
    due_date = compute_next_due_date(
        last_test_date=date(2027, 1, 31), cycle_months=12, is_referred=True
    )

    assert due_date == date(2027, 2, 28)


@pytest.mark.parametrize(
    ("birth_date", "expected"),
    [(date(2021, 1, 1), date(2027, 1, 10)), (date(2025, 6, 1), date(2028, 6, 1))],
)
def test_first_test_is_due_today_or_on_the_third_birthday(birth_date, expected):
    assert compute_first_due_date(birth_date=birth_date, today=date(2027, 1, 10)) == expected
