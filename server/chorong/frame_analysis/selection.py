"""Picks the child's face among the faces in an image."""

import math

import numpy as np

from chorong.frame_analysis.crops import Points
from chorong.frame_analysis.decisions import FaceMeasurement

TYPICAL_IPD_M = 0.052
TEST_DISTANCE_M = 3.0
# Nearer is the guardian at the phone; farther is a portrait on the wall or another room.
MIN_DISTANCE_M = 1.3
MAX_DISTANCE_M = 5.5


def rank_faces(
    measurements: list[FaceMeasurement], focal_length_px: float, image_center: Points
) -> list[FaceMeasurement]:
    """Return the faces that could be the child's, the most central first.

    If no face is at a plausible distance, return the least implausible one alone, so that the
    app can tell a child who is too near or too far to move.
    """

    def get_distance_m(measurement: FaceMeasurement) -> float:
        return focal_length_px * TYPICAL_IPD_M / measurement.face.frontal_ipd_px

    plausible = [m for m in measurements if MIN_DISTANCE_M <= get_distance_m(m) <= MAX_DISTANCE_M]
    if not plausible:
        return [min(measurements, key=lambda m: abs(math.log(get_distance_m(m) / TEST_DISTANCE_M)))]
    return sorted(plausible, key=lambda m: np.hypot(*(m.face.pupils.mean(axis=0) - image_center)))
