"""Age and due-date rules. Every date is a calendar date in the guardian's time zone."""

from datetime import date

from dateutil.relativedelta import relativedelta

MIN_AGE_YEARS = 3
MAX_AGE_YEARS = 12
REFERRAL_CYCLE_MONTHS = 1


def compute_age_years(*, birth_date: date, on_date: date) -> int:
    return relativedelta(on_date, birth_date).years


def is_eligible_age(age_years: int) -> bool:
    return MIN_AGE_YEARS <= age_years <= MAX_AGE_YEARS


def compute_first_due_date(*, birth_date: date, today: date) -> date:
    return max(today, birth_date + relativedelta(years=MIN_AGE_YEARS))


def compute_next_due_date(*, last_test_date: date, cycle_months: int, is_referred: bool) -> date:
    """Add the cycle to `last_test_date`, clamping to the end of a shorter month."""
    months = REFERRAL_CYCLE_MONTHS if is_referred else cycle_months
    return last_test_date + relativedelta(months=months)
