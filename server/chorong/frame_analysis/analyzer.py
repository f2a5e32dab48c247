"""The production frame analyzer. See docs/analyzer.md for the method and its limits."""

import cv2
import numpy as np
from numpy.typing import NDArray

from chorong.frame_analysis.crops import Alignment
from chorong.frame_analysis.decisions import (
    FaceMeasurement,
    classify_covered_eye,
    compute_ipd_px,
)
from chorong.frame_analysis.results import BoundingBox, FrameAnalysis
from chorong.frame_analysis.search import FaceSearch
from chorong.frame_analysis.selection import rank_faces

TYPICAL_FOCAL_LENGTH_PER_LONG_SIDE = 0.73
# A crop's size says nothing about the lens, so the estimate assumes at least a 720p frame.
MIN_FRAME_LONG_SIDE = 1280
BOX_SIZE_PER_IPD = 2.4
BOX_CENTER = np.array([0, 0.5])  # in IPDs from the midpoint of the pupils
# A high percentile reflects the light, whereas a mean would reflect the skin's tone.
EXPOSURE_PERCENTILE = 95
MIN_EXPOSED_LUMA = 40
EXPOSURE_SAMPLES_PER_SIDE = 64


class NeuralFrameAnalyzer:
    """Not thread-safe: each instance owns its networks' buffers."""

    def __init__(self) -> None:
        # Requests run in parallel, one core each; OpenCV's own thread pool would compete with them.
        cv2.setNumThreads(1)
        self._search = FaceSearch()

    def analyze_frame(
        self, image: NDArray[np.uint8], focal_length_px: float | None
    ) -> FrameAnalysis:
        """Analyze a whole frame or an unscaled crop of one, as upright RGB pixels."""
        if focal_length_px is None:
            focal_length_px = _estimate_focal_length_px(image)
        measurements = self._search.find_faces(image, focal_length_px)
        if not measurements:
            return FrameAnalysis(
                face_found=False,
                ipd_px=None,
                eye_covered="unclear",
                face_bounding_box=None,
                face_count=0,
                is_underexposed=_is_underexposed(image),
            )
        faces = rank_faces(measurements, focal_length_px, np.array(image.shape[1::-1]) / 2)
        child = faces[0]
        box = _compute_bounding_box(child, image)
        return FrameAnalysis(
            face_found=True,
            ipd_px=compute_ipd_px(child),
            eye_covered=classify_covered_eye(child),
            face_bounding_box=box,
            face_count=len(faces),
            is_underexposed=_is_underexposed(
                image[box.y : box.y + box.height, box.x : box.x + box.width]
            ),
        )


def _estimate_focal_length_px(image: NDArray[np.uint8]) -> float:
    """Return a typical value, which guides the search but never enters the reported IPD."""
    return TYPICAL_FOCAL_LENGTH_PER_LONG_SIDE * max(*image.shape[:2], MIN_FRAME_LONG_SIDE)


def _compute_bounding_box(measurement: FaceMeasurement, image: NDArray[np.uint8]) -> BoundingBox:
    center = Alignment.from_pupils(measurement.face.pupils).convert_to_image(BOX_CENTER)
    radius = BOX_SIZE_PER_IPD * measurement.face.frontal_ipd_px / 2
    image_size = np.array(image.shape[1::-1])
    top_left = np.clip(np.rint(center - radius), 0, image_size - 1).astype(int)
    bottom_right = np.clip(np.rint(center + radius), top_left + 1, image_size).astype(int)
    return BoundingBox(*top_left.tolist(), *(bottom_right - top_left).tolist())


def _is_underexposed(image: NDArray[np.uint8]) -> bool:
    step = max(1, max(image.shape[:2]) // EXPOSURE_SAMPLES_PER_SIDE)
    luma = cv2.cvtColor(image[::step, ::step], cv2.COLOR_RGB2GRAY)
    return bool(np.percentile(np.asarray(luma, np.uint8), EXPOSURE_PERCENTILE) < MIN_EXPOSED_LUMA)
