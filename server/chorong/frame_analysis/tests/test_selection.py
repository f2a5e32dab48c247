import numpy as np

from chorong.frame_analysis.selection import rank_faces
from chorong.frame_analysis.tests.factories import build_measurement
from chorong.frame_analysis.tests.frames import FOCAL_LENGTH_PX, get_ipd_px


def rank_distances(x_by_distance_m):
    faces = [
        build_measurement(ipd_px=get_ipd_px(distance_m), center=(x, 0))
        for distance_m, x in x_by_distance_m.items()
    ]
    ranked = rank_faces(faces, FOCAL_LENGTH_PX, image_center=np.zeros(2))
    return [round(get_ipd_px(1) / face.face.frontal_ipd_px, 1) for face in ranked]


def test_ignores_a_guardian_near_the_phone():
    assert rank_distances({0.6: 0, 3.0: 300}) == [3.0]


def test_ignores_a_small_portrait_on_the_wall():
    assert rank_distances({8.0: 0, 3.0: 300}) == [3.0]


def test_ranks_the_more_central_of_two_plausible_faces_first():
    assert rank_distances({3.0: 300, 2.5: 20}) == [2.5, 3.0]


def test_keeps_the_farther_face_when_all_are_near():
    assert rank_distances({0.5: 0, 1.0: 300}) == [1.0]
