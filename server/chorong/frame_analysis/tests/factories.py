import numpy as np

from chorong.frame_analysis.decisions import FaceMeasurement
from chorong.frame_analysis.networks import EyeEstimates, FaceEstimate


def build_measurement(
    covered=(0.0, 0.0),
    face_covered=None,
    ipd_px=24.0,
    yaw_degrees=0.0,
    ipd_error=0.02,
    center=(0, 0),
):
    """covered is the eye network's output; face_covered, the face network's, defaults to it."""
    half_width = ipd_px * np.cos(np.radians(yaw_degrees)) / 2
    pupils = np.array([(-half_width, 0), (half_width, 0)]) + center
    face = FaceEstimate(
        pupils=pupils,
        frontal_ipd_px=ipd_px,
        ipd_error=ipd_error,
        yaw_degrees=yaw_degrees,
        face_probability=1.0,
        covered_probabilities=np.array(face_covered or covered),
    )
    return FaceMeasurement(
        face, EyeEstimates(pupils, np.array(covered)), detector_score=0.9, are_eyes_in_image=True
    )
