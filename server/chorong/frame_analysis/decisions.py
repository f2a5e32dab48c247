"""Turns the networks' estimates into the reported values. Doubt always yields "unclear"."""

from dataclasses import dataclass

import numpy as np
from numpy.typing import ArrayLike, NDArray

from chorong.frame_analysis.crops import Alignment
from chorong.frame_analysis.networks import EyeEstimates, FaceEstimate, compute_probabilities
from chorong.frame_analysis.results import EyeCovered

MIN_FACE_PROBABILITY = 0.97
MIN_COVERED_PROBABILITY = 0.93
MAX_UNCOVERED_PROBABILITY = 0.2
MAX_YAW_DEGREES = 27
MAX_IPD_ERROR = 0.06
MIN_IPD_PX = 8
# Keeps the log-odds finite, and bounds how far one network can outvote the other.
PROBABILITY_MARGIN = 1e-4


@dataclass(frozen=True)
class FaceMeasurement:
    face: FaceEstimate
    eyes: EyeEstimates
    detector_score: float
    are_eyes_in_image: bool


def is_face(measurement: FaceMeasurement) -> bool:
    probability = _combine_probabilities(
        measurement.detector_score, measurement.face.face_probability
    )
    return bool(probability >= MIN_FACE_PROBABILITY)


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
    probabilities = _combine_probabilities(eyes.covered_probabilities, face.covered_probabilities)
    is_right_covered, is_left_covered = probabilities >= MIN_COVERED_PROBABILITY
    is_right_free, is_left_free = probabilities <= MAX_UNCOVERED_PROBABILITY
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
    # With both pupils visible, the eye network gives a second, independent estimate.
    foreshortening = float(np.cos(np.radians(face.yaw_degrees)))
    return (face.frontal_ipd_px + Alignment.from_pupils(eyes.pupils).ipd_px / foreshortening) / 2


def _combine_probabilities(first: ArrayLike, second: ArrayLike) -> NDArray[np.float64]:
    """Average two networks' log-odds, so that a contradiction between them yields doubt."""
    probabilities = np.clip(np.array([first, second]), PROBABILITY_MARGIN, 1 - PROBABILITY_MARGIN)
    return compute_probabilities(np.log(probabilities / (1 - probabilities)).mean(axis=0))
