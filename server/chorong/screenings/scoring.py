"""The screening rules, as pure functions.

Levels are compared as integer indices: 0 is "<0.1" (stored as 0.05), 1 is 0.1 and 10 is 1.0.
"""

from collections.abc import Mapping, Sequence
from decimal import Decimal

from chorong.screenings.choices import Eye, Outcome, OutcomeReason, WarningKind

MAX_LEVEL_INDEX = 10
TRIALS_PER_LEVEL = 5
MIN_CORRECT_COUNT = 3
SIGNIFICANT_LEVEL_DIFFERENCE = 2
BELOW_FIRST_LEVEL_ACUITY = Decimal("0.05")
EYE_ORDER = (Eye.RIGHT, Eye.LEFT)

LOW_REASONS = {Eye.RIGHT: OutcomeReason.RIGHT_EYE_LOW, Eye.LEFT: OutcomeReason.LEFT_EYE_LOW}
BORDERLINE_REASONS = {
    Eye.RIGHT: OutcomeReason.RIGHT_EYE_BORDERLINE,
    Eye.LEFT: OutcomeReason.LEFT_EYE_BORDERLINE,
}

# The number of correct answers at each level that an eye was shown, starting at 0.1.
CorrectCounts = Mapping[Eye, Sequence[int]]
LevelIndices = Mapping[Eye, int]


def convert_index_to_acuity(level_index: int) -> Decimal:
    return Decimal(level_index) / 10 if level_index else BELOW_FIRST_LEVEL_ACUITY


def convert_acuity_to_index(acuity: Decimal) -> int:
    return int(acuity * 10)


def get_next_level(correct_counts: CorrectCounts) -> tuple[Eye, int] | None:
    """Return the eye and level index that the procedure shows next, or None when it has ended."""
    for eye in EYE_ORDER:
        counts = correct_counts[eye]
        has_failed = any(count < MIN_CORRECT_COUNT for count in counts)
        if not has_failed and len(counts) < MAX_LEVEL_INDEX:
            return eye, len(counts) + 1
    return None


def compute_level_index(correct_counts: Sequence[int]) -> int:
    """Return the index of the last level passed before the first failure."""
    for passed_level_count, correct_count in enumerate(correct_counts):
        if correct_count < MIN_CORRECT_COUNT:
            return passed_level_count
    return len(correct_counts)


def get_referral_level_index(age_years: int) -> int:
    """Return the highest level index that is referred: 0.4 at ages 3 and 4, then 0.5."""
    return 5 if age_years >= 5 else 4


def compute_outcome(levels: LevelIndices, age_years: int) -> tuple[Outcome, list[OutcomeReason]]:
    """Return the outcome and the reasons for it. Refer outranks Recheck."""
    referral_index = get_referral_level_index(age_years)

    refer_reasons = [LOW_REASONS[eye] for eye in EYE_ORDER if levels[eye] <= referral_index]
    if has_gap(levels):
        refer_reasons.append(OutcomeReason.GAP)
    if refer_reasons:
        return Outcome.REFER, refer_reasons

    recheck_reasons = [
        BORDERLINE_REASONS[eye] for eye in EYE_ORDER if levels[eye] == referral_index + 1
    ]
    if recheck_reasons:
        return Outcome.RECHECK, recheck_reasons

    return Outcome.NORMAL, []


def has_gap(levels: LevelIndices) -> bool:
    return abs(levels[Eye.RIGHT] - levels[Eye.LEFT]) >= SIGNIFICANT_LEVEL_DIFFERENCE


def find_dropped_eyes(levels: LevelIndices, previous_levels: LevelIndices) -> list[Eye]:
    return [
        eye
        for eye in EYE_ORDER
        if previous_levels[eye] - levels[eye] >= SIGNIFICANT_LEVEL_DIFFERENCE
    ]


def compute_warnings(levels: LevelIndices, dropped_eyes: Sequence[Eye]) -> list[WarningKind]:
    """Return the warnings in order of rank."""
    warnings = []
    if dropped_eyes:
        warnings.append(WarningKind.DROP)
    if has_gap(levels):
        warnings.append(WarningKind.GAP)
    return warnings
