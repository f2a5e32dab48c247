import cv2
import numpy as np
import pytest
from skimage import data

from chorong.frame_analysis.analyzer import NeuralFrameAnalyzer
from chorong.frame_analysis.results import FrameAnalysis
from chorong.frame_analysis.tests.frames import (
    FOCAL_LENGTH_PX,
    SKIN_COLOR,
    build_frame,
    build_photo,
    build_room,
    draw_fingers,
    draw_patch,
    get_ipd_px,
)

NO_FACE = FrameAnalysis(False, None, "unclear", None, 0, is_underexposed=False)


@pytest.fixture(scope="module")
def analyze_frame():
    analyzer = NeuralFrameAnalyzer()
    return lambda frame, focal_length_px=FOCAL_LENGTH_PX: analyzer.analyze_frame(
        frame, focal_length_px
    )


@pytest.mark.parametrize("distance_m", [0.3, 0.6, 1, 2, 3, 4, 5])
def test_measures_an_uncovered_ipd(analyze_frame, distance_m):
    analysis = analyze_frame(build_frame(build_photo(), distance_m))

    assert analysis.eye_covered == "none"
    assert analysis.ipd_px == pytest.approx(get_ipd_px(distance_m), rel=0.03)


@pytest.mark.parametrize("eye", ["R", "L"])
def test_measures_the_ipd_with_a_hidden_pupil(analyze_frame, eye):
    analysis = analyze_frame(build_frame(draw_patch(build_photo(), eye)))

    assert analysis.ipd_px == pytest.approx(get_ipd_px(3), rel=0.05)


@pytest.mark.parametrize("eye", ["R", "L"])
@pytest.mark.parametrize("color", [(30, 30, 35), (245, 245, 245), (60, 170, 160), SKIN_COLOR])
def test_names_the_anatomical_side_of_a_patch(analyze_frame, eye, color):
    assert analyze_frame(build_frame(draw_patch(build_photo(), eye, color))).eye_covered == eye


@pytest.mark.parametrize("roll", [-15, 0, 15])
def test_detects_closed_fingers_over_an_eye(analyze_frame, roll):
    frame = build_frame(draw_fingers(build_photo(), "L"), roll=roll)

    assert analyze_frame(frame).eye_covered == "L"


def test_peeking_between_fingers_is_not_covered(analyze_frame):
    frame = build_frame(draw_fingers(build_photo(), "L", offsets=(-23, -11, 11, 23)))

    assert analyze_frame(frame).eye_covered in ("none", "unclear")


@pytest.mark.parametrize("offset", [(-21, 0), (0, 18), (0, -18)])
def test_peeking_past_a_patch_is_not_covered(analyze_frame, offset):
    frame = build_frame(draw_patch(build_photo(), "R", offset=offset))

    assert analyze_frame(frame).eye_covered in ("none", "unclear")


def test_two_covered_eyes_are_unclear(analyze_frame):
    frame = build_frame(draw_patch(draw_patch(build_photo(), "R"), "L"))

    assert analyze_frame(frame).eye_covered == "unclear"


@pytest.mark.parametrize("focal_length_px", [FOCAL_LENGTH_PX, None])
def test_a_tracked_crop_agrees_with_the_whole_frame(analyze_frame, focal_length_px):
    frame = build_frame(draw_patch(build_photo(), "R"))
    whole = analyze_frame(frame, focal_length_px)
    box = whole.face_bounding_box
    crop = frame[
        box.y - box.height : box.y + 2 * box.height, box.x - box.width : box.x + 2 * box.width
    ]

    tracked = analyze_frame(crop, focal_length_px)

    assert tracked.eye_covered == "R"
    assert tracked.ipd_px == pytest.approx(whole.ipd_px, rel=0.02)


def test_the_bounding_box_stays_inside_the_frame(analyze_frame):
    box = analyze_frame(build_frame(build_photo(), position=(26, 900))).face_bounding_box

    assert box.x == 0
    assert box.y < 900 < box.y + box.height


@pytest.mark.parametrize("x", [0, 5, 10, 1070, 1075])
def test_an_eye_outside_the_frame_is_not_covered(analyze_frame, x):
    assert analyze_frame(build_frame(build_photo(), position=(x, 900))).eye_covered == "unclear"


def test_ignores_a_guardian_near_the_phone(analyze_frame):
    room = build_frame(build_photo(), distance_m=0.6, position=(300, 1500))

    analysis = analyze_frame(build_frame(draw_patch(build_photo(), "L"), room=room))

    assert (analysis.eye_covered, analysis.face_count) == ("L", 1)


def test_counts_a_second_face_at_the_same_distance(analyze_frame):
    room = build_frame(build_photo(), position=(200, 900))

    assert analyze_frame(build_frame(build_photo(), room=room)).face_count == 2


@pytest.mark.parametrize("load_photo", [data.rocket, data.coffee, data.colorwheel])
def test_finds_no_face_in_a_photo_of_objects(analyze_frame, load_photo):
    assert not analyze_frame(cv2.resize(load_photo(), (1080, 1920))).face_found


@pytest.mark.parametrize("shape", [(1920, 1080), (1, 1), (32, 32), (32, 60000), (5000, 3)])
@pytest.mark.parametrize("focal_length_px", [None, 1, 1e6])
def test_a_blank_image_of_any_shape_has_no_face(analyze_frame, shape, focal_length_px):
    assert analyze_frame(np.full((*shape, 3), 128, np.uint8), focal_length_px) == NO_FACE


def test_a_dark_room_is_underexposed(analyze_frame):
    assert analyze_frame(build_room() // 10).is_underexposed


@pytest.mark.parametrize(("divisor", "expected"), [(1, False), (2, False), (8, True)])
def test_exposure_is_judged_on_the_face(analyze_frame, divisor, expected):
    analysis = analyze_frame(build_frame(build_photo() // divisor))

    assert analysis.is_underexposed is expected
