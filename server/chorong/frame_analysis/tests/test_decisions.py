import pytest

from chorong.frame_analysis.decisions import classify_covered_eye, compute_ipd_px
from chorong.frame_analysis.tests.factories import build_measurement


@pytest.mark.parametrize(
    ("covered", "expected"),
    [((0.99, 0.01), "R"), ((0.01, 0.99), "L"), ((0.01, 0.01), "none"), ((0.99, 0.99), "unclear")],
)
def test_names_the_covered_eye(covered, expected):
    assert classify_covered_eye(build_measurement(covered)) == expected


@pytest.mark.parametrize("covered", [(0.6, 0.01), (0.99, 0.5)])
def test_doubt_about_either_eye_is_unclear(covered):
    assert classify_covered_eye(build_measurement(covered)) == "unclear"


@pytest.mark.parametrize("face_covered", [(0.01, 0.01), (0.99, 0.99), (0.3, 0.01)])
def test_contradiction_between_the_networks_is_unclear(face_covered):
    assert classify_covered_eye(build_measurement((0.99, 0.01), face_covered)) == "unclear"


@pytest.mark.parametrize(
    "options", [{"yaw_degrees": 35}, {"yaw_degrees": -35}, {"ipd_error": 0.1}, {"ipd_px": 6}]
)
def test_an_unreliable_distance_is_unclear(options):
    assert classify_covered_eye(build_measurement((0.99, 0.01), **options)) == "unclear"


@pytest.mark.parametrize("covered", [(0.0, 0.0), (1.0, 0.0)])
def test_yaw_does_not_shorten_the_ipd(covered):
    measurement = build_measurement(covered, ipd_px=24, yaw_degrees=20)

    assert compute_ipd_px(measurement) == pytest.approx(24)
