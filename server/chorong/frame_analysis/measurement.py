"""Verifies one face candidate and measures its pupils and eyes."""

from dataclasses import replace

import numpy as np
from numpy.typing import NDArray

from chorong.frame_analysis.crops import Alignment, Points
from chorong.frame_analysis.decisions import FaceMeasurement
from chorong.frame_analysis.detection import Detection, resize_image
from chorong.frame_analysis.networks import EyeNetwork, FaceEstimate, FaceNetwork

IPD_PER_BOX_SIZE = 0.42
EYE_RADIUS_PER_IPD = 0.3
# The networks were trained on faces no larger than this.
MAX_WORKING_IPD_PX = 36
REGION_RADIUS_PER_BOX_SIZE = 1.5
MIN_CANDIDATE_PROBABILITY = 0.3
# Below 1, which magnifies the face in the crops that are measured.
FINAL_VIEW_SCALE = 0.95


class FaceMeasurer:
    def __init__(self) -> None:
        self._face_network = FaceNetwork()
        self._eye_network = EyeNetwork()

    def measure_face(
        self, image: NDArray[np.uint8], detection: Detection
    ) -> FaceMeasurement | None:
        """Return the measurement in image's pixels, or None if the candidate is clearly no face."""
        radius = REGION_RADIUS_PER_BOX_SIZE * detection.size
        left, top = np.maximum(detection.center - radius, 0).astype(int)
        right, bottom = np.maximum(detection.center + radius, 0).astype(int)
        ipd_px = IPD_PER_BOX_SIZE * detection.size
        scale = min(1, MAX_WORKING_IPD_PX / ipd_px)
        region = image[top:bottom, left:right]
        if min(region.shape[:2]) < ipd_px:
            return None
        region = resize_image(region, scale)

        region_origin: Points = np.array([left, top], np.float64)

        def convert_to_image(points: Points) -> Points:
            return (points + 0.5) / scale - 0.5 + region_origin

        eye_line = Alignment.from_pupils((detection.eyes - region_origin + 0.5) * scale - 0.5)
        alignment = replace(eye_line, x_axis=eye_line.x_axis * ipd_px * scale / eye_line.ipd_px)
        face = self._face_network.estimate_face(region, [alignment])
        if face.face_probability < MIN_CANDIDATE_PROBABILITY:
            return None
        alignment = Alignment.from_pupils(face.pupils)
        views = [
            Alignment(alignment.origin, alignment.x_axis * FINAL_VIEW_SCALE, is_mirrored)
            for is_mirrored in (False, True)
        ]
        face = self._face_network.estimate_face(region, views)
        eyes = self._eye_network.estimate_eyes(region, face.pupils)
        return FaceMeasurement(
            replace(
                face,
                pupils=convert_to_image(face.pupils),
                frontal_ipd_px=face.frontal_ipd_px / scale,
            ),
            replace(eyes, pupils=convert_to_image(eyes.pupils)),
            detection.score,
            _are_eyes_in_image(face, region),
        )


def _are_eyes_in_image(face: FaceEstimate, image: NDArray[np.uint8]) -> bool:
    """An eye beyond the image's edge is invisible, but it is not covered."""
    margins = np.minimum(face.pupils, np.array(image.shape[1::-1]) - face.pupils)
    return bool(margins.min() >= EYE_RADIUS_PER_IPD * face.frontal_ipd_px)
