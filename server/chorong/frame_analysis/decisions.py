"""Turns the networks' estimates into the reported values. Doubt always yields "unclear"."""

from dataclasses import dataclass

import numpy as np

from chorong.frame_analysis.crops import Alignment
from chorong.frame_analysis.networks import EyeEstimates, FaceEstimate
from chorong.frame_analysis.results import EyeCovered

MIN_COVERED_PROBABILITY = 0.85
MAX_UNCOVERED_PROBABILITY = 0.3
# The face network is the weaker classifier, so it only vetoes what it clearly contradicts.
FACE_VETO_PROBABILITY = 0.1
MAX_YAW_DEGREES = 27
MAX_IPD_ERROR = 0.06
MIN_IPD_PX = 8


@dataclass(frozen=True)
class FaceMeasurement:
    face: FaceEstimate
    eyes: EyeEstimates
    detector_score: float
    are_eyes_in_image: bool


def classify_covered_eye(measurement: FaceMeasurement) -> EyeCovered:
    face, eyes = measurement.face, measurement.eyes
    is_measurable = (
        measurement.are_eyes_in_image
        and abs(face.yaw_degrees) <= MAX_YAW_DEGREES
        and face.ipd_error <= MAX_IPD_ERROR
        and face.frontal_ipd_px >= MIN_IPD_PX
    )
    if not is_measurable:
        return "unclear"
    is_right_covered, is_left_covered = (eyes.covered_probabilities >= MIN_COVERED_PROBABILITY) & (
        face.covered_probabilities > FACE_VETO_PROBABILITY
    )
    is_right_free, is_left_free = (eyes.covered_probabilities <= MAX_UNCOVERED_PROBABILITY) & (
        face.covered_probabilities < 1 - FACE_VETO_PROBABILITY
    )
    if is_right_covered and is_left_free:
        return "R"
    if is_left_covered and is_right_free:
        return "L"
    return "none" if is_right_free and is_left_free else "unclear"


def compute_ipd_px(measurement: FaceMeasurement) -> float:
    """Return the IPD that a frontal view would show, so that yaw does not read as distance."""
    face, eyes = measurement.face, measurement.eyes
    if classify_covered_eye(measurement) != "none":
        return face.frontal_ipd_px
    # With both pupils visible, the eye network's positions are the more precise.
    foreshortening = float(np.cos(np.radians(face.yaw_degrees)))
    return Alignment.from_pupils(eyes.pupils).ipd_px / foreshortening
