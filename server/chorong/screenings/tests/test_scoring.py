from decimal import Decimal

import pytest
from hypothesis import given
from hypothesis import strategies as st

from chorong.screenings import scoring
from chorong.screenings.choices import Eye

OUTCOME_SEVERITY = {"normal": 0, "recheck": 1, "refer": 2}

level_indices = st.integers(0, 10)
ages = st.integers(3, 12)


def build_levels(right_index, left_index):
    return {Eye.RIGHT: right_index, Eye.LEFT: left_index}


def compute_outcome(right_index, left_index, age_years):
    return scoring.compute_outcome(build_levels(right_index, left_index), age_years)


@pytest.mark.parametrize(
    ("correct_counts", "expected"),
    [
        ([2], "0.05"),
        ([3, 2], "0.1"),
        ([5] * 8 + [2], "0.8"),
        ([5] * 9 + [0], "0.9"),
        ([3] * 10, "1"),
    ],
)
def test_acuity_is_the_last_level_passed(correct_counts, expected):
    level_index = scoring.compute_level_index(correct_counts)

    assert scoring.convert_index_to_acuity(level_index) == Decimal(expected)


@pytest.mark.parametrize(
    ("right_index", "left_index", "age_years", "expected"),
    [
        (8, 8, 6, ("normal", [])),
        (7, 8, 5, ("normal", [])),
        (6, 7, 5, ("recheck", ["rightEyeBorderline"])),
        (6, 6, 12, ("recheck", ["rightEyeBorderline", "leftEyeBorderline"])),
        (6, 5, 5, ("refer", ["leftEyeLow"])),
        (6, 6, 4, ("normal", [])),
        (6, 5, 4, ("recheck", ["leftEyeBorderline"])),
        (4, 5, 3, ("refer", ["rightEyeLow"])),
        (4, 10, 6, ("refer", ["rightEyeLow", "gap"])),
        (6, 8, 6, ("refer", ["gap"])),
        (10, 8, 6, ("refer", ["gap"])),
        (0, 1, 6, ("refer", ["rightEyeLow", "leftEyeLow"])),
    ],
)
def test_outcome_and_reasons(right_index, left_index, age_years, expected):
    assert compute_outcome(right_index, left_index, age_years) == expected


@pytest.mark.parametrize(
    ("current", "previous", "expected"),
    [
        ((8, 8), (9, 9), []),
        ((8, 8), (10, 9), ["drop"]),
        ((6, 9), (9, 9), ["drop", "gap"]),
        ((6, 9), (6, 9), ["gap"]),
        ((9, 9), (5, 5), []),
        ((0, 1), (2, 1), ["drop"]),
    ],
)
def test_warnings(current, previous, expected):
    levels = build_levels(*current)
    dropped_eyes = scoring.find_dropped_eyes(levels, build_levels(*previous))

    assert scoring.compute_warnings(levels, dropped_eyes) == expected


@given(level_indices)
def test_acuity_converts_back_to_its_index(level_index):
    acuity = scoring.convert_index_to_acuity(level_index)

    assert scoring.convert_acuity_to_index(acuity) == level_index


@given(level_indices, level_indices, ages)
def test_outcome_does_not_depend_on_which_eye_is_worse(first, second, age_years):
    assert (
        compute_outcome(first, second, age_years)[0] == compute_outcome(second, first, age_years)[0]
    )


@given(st.integers(1, 10), level_indices, ages)
def test_lowering_the_worse_eye_never_improves_the_outcome(worse, other, age_years):
    better = max(worse, other)

    before, _ = compute_outcome(worse, better, age_years)
    after, _ = compute_outcome(worse - 1, better, age_years)

    assert OUTCOME_SEVERITY[after] >= OUTCOME_SEVERITY[before]


@given(level_indices, level_indices, ages)
def test_only_normal_has_no_reason(right_index, left_index, age_years):
    outcome, reasons = compute_outcome(right_index, left_index, age_years)

    assert (outcome == "normal") == (reasons == [])


@given(level_indices, level_indices, st.data())
def test_procedure_measures_a_consistent_child_exactly(right_index, left_index, data):
    true_levels = build_levels(right_index, left_index)
    correct_counts = {Eye.RIGHT: [], Eye.LEFT: []}

    while next_level := scoring.get_next_level(correct_counts):
        eye, level_index = next_level
        is_visible = level_index <= true_levels[eye]
        correct_counts[eye].append(
            data.draw(st.integers(3, 5) if is_visible else st.integers(0, 2))
        )

    measured = {eye: scoring.compute_level_index(counts) for eye, counts in correct_counts.items()}
    assert measured == true_levels
