import numpy as np
import pytest

from chorong.frame_analysis.crops import EYE_LAYOUT, Alignment, extract_crop

PUPILS = np.array([(40.0, 50.0), (64.0, 57.0)])


@pytest.mark.parametrize("is_mirrored", [False, True])
def test_coordinate_conversions_are_inverses(is_mirrored):
    alignment = Alignment(np.array([10.0, 20.0]), np.array([24.0, 7.0]), is_mirrored)

    assert alignment.convert_to_image(alignment.convert_from_image(PUPILS)) == pytest.approx(PUPILS)


def test_pupils_lie_half_an_ipd_from_the_origin():
    points = Alignment.from_pupils(PUPILS).convert_from_image(PUPILS)

    assert points == pytest.approx(np.array([(-0.5, 0), (0.5, 0)]))


def test_a_mirrored_alignment_flips_the_crop():
    image = np.random.default_rng(0).integers(0, 255, (100, 100, 3), np.uint8)
    plain, mirrored = (
        extract_crop(
            image, Alignment(np.array([50.5, 50.5]), np.array([26.0, 0]), flag), EYE_LAYOUT
        )
        for flag in (False, True)
    )

    assert mirrored == pytest.approx(plain[:, ::-1])
