"""Chooses the scales at which to search an image, and keeps the candidates that are faces."""

import numpy as np
from numpy.typing import NDArray

from chorong.frame_analysis.decisions import FaceMeasurement, is_face
from chorong.frame_analysis.detection import Detection, FaceDetector, extract_square
from chorong.frame_analysis.measurement import FaceMeasurer

# At this focal length a child's face at 4 m is 11 px wide, about the least the detector finds.
SEARCH_FOCAL_LENGTH_PX = 380
MAX_SEARCH_PIXELS = 420_000
# The size to which a tracked crop, a close face's frame and a candidate's surroundings are resized.
OVERVIEW_SIZE = 96
SURROUNDINGS_PER_BOX_SIZE = 3.5
MAX_CANDIDATE_COUNT = 4


class FaceSearch:
    def __init__(self) -> None:
        self._frame_detector = FaceDetector()
        self._overview_detector = FaceDetector()
        self._measurer = FaceMeasurer()

    def find_faces(self, image: NDArray[np.uint8], focal_length_px: float) -> list[FaceMeasurement]:
        scale = compute_search_scale(image.shape[1], image.shape[0], focal_length_px)
        long_side = max(image.shape[:2])
        if scale * long_side > OVERVIEW_SIZE:
            candidates = self._frame_detector.detect_faces(image, scale)[:MAX_CANDIDATE_COUNT]
            detections = [
                detection
                for candidate in candidates
                if (detection := self._redetect_face(image, candidate, scale))
            ]
            if measurements := self._measure_faces(image, detections):
                return measurements
        detections = self._overview_detector.detect_faces(image, OVERVIEW_SIZE / long_side)
        return self._measure_faces(image, detections[:MAX_CANDIDATE_COUNT])

    def _redetect_face(
        self, image: NDArray[np.uint8], candidate: Detection, search_scale: float
    ) -> Detection | None:
        """Detect a small candidate again, magnified to where the detector is more reliable."""
        side = round(SURROUNDINGS_PER_BOX_SIZE * candidate.size)
        if side * search_scale >= OVERVIEW_SIZE:
            return candidate
        top_left = np.rint(candidate.center - side / 2)
        surroundings = extract_square(image, top_left, side)
        for detection in self._overview_detector.detect_faces(surroundings, OVERVIEW_SIZE / side):
            moved = Detection(
                detection.score,
                detection.center + top_left,
                detection.size,
                detection.eyes + top_left,
            )
            if np.hypot(*(moved.center - candidate.center)) < candidate.size / 2:
                return moved
        return None

    def _measure_faces(
        self, image: NDArray[np.uint8], detections: list[Detection]
    ) -> list[FaceMeasurement]:
        faces: list[FaceMeasurement] = []
        for detection in detections:
            measurement = self._measurer.measure_face(image, detection)
            if (
                measurement
                and is_face(measurement)
                and not any(_is_same_face(measurement, face) for face in faces)
            ):
                faces.append(measurement)
        return faces


def compute_search_scale(width: int, height: int, focal_length_px: float) -> float:
    """Return the smallest scale that shows a face at 4 m, within the limit on detector work."""
    scale = SEARCH_FOCAL_LENGTH_PX / max(focal_length_px, SEARCH_FOCAL_LENGTH_PX)
    return min(scale, float(np.sqrt(MAX_SEARCH_PIXELS / (width * height))))


def _is_same_face(first: FaceMeasurement, second: FaceMeasurement) -> bool:
    distance = np.hypot(*(first.face.pupils - second.face.pupils).mean(axis=0))
    return bool(distance < 1.5 * max(first.face.frontal_ipd_px, second.face.frontal_ipd_px))
