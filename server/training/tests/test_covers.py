import numpy as np
import pytest

from training.synthesis.canvas import create_superellipse
from training.synthesis.covers import HELD_OUT_STYLES, STYLES, Cover, measure_coverage, place_cover
from training.synthesis.samples import NOMINAL_PUPILS, SAMPLE_CANVAS, STYLE_PROBABILITIES


def measure_both_eyes(cover):
    shape = place_cover(np.random.default_rng(0), SAMPLE_CANVAS, cover, NOMINAL_PUPILS)
    return [measure_coverage(shape.mask, SAMPLE_CANVAS, pupil) for pupil in NOMINAL_PUPILS]


@pytest.mark.parametrize("style_name", STYLES)
@pytest.mark.parametrize(("eye_index", "expected"), [(0, [1, 0]), (1, [0, 1])])
def test_a_cover_hides_its_own_eye_only(style_name, eye_index, expected):
    assert measure_both_eyes(Cover(style_name, eye_index)) == expected


@pytest.mark.parametrize("style_name", STYLES)
def test_a_peeking_eye_is_labelled_uncovered(style_name):
    assert measure_both_eyes(Cover(style_name, 0, "peeking")) == [0, 0]


def test_a_cover_on_the_pupil_alone_is_not_labelled_covered():
    mask = SAMPLE_CANVAS.create_mask()
    SAMPLE_CANVAS.fill_polygon(mask, create_superellipse(0.12, 0.12))

    assert measure_coverage(mask, SAMPLE_CANVAS, np.zeros(2)) < 1


def test_training_draws_no_held_out_style():
    assert STYLE_PROBABILITIES.keys().isdisjoint(HELD_OUT_STYLES)
