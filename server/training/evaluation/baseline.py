"""The baseline: OpenCV's Haar face and eye cascades on the whole frame."""

import cv2
import numpy as np
from numpy.typing import NDArray

from chorong.frame_analysis.results import BoundingBox, EyeCovered, FrameAnalysis

IPD_PER_FACE_WIDTH = 0.39
UPSAMPLED_FACE_SIZE = 200
EYE_BAND = slice(35, 125)
EYE_COVERED_BY_VISIBILITY: dict[tuple[bool, bool], EyeCovered] = {
    (True, True): "none",
    (False, True): "R",
    (True, False): "L",
    (False, False): "unclear",
}


class HaarFrameAnalyzer:
    def __init__(self) -> None:
        self._faces = cv2.CascadeClassifier(
            cv2.data.haarcascades + "haarcascade_frontalface_default.xml"
        )
        self._eyes = cv2.CascadeClassifier(cv2.data.haarcascades + "haarcascade_eye.xml")

    def analyze_frame(
        self, image: NDArray[np.uint8], focal_length_px: float | None
    ) -> FrameAnalysis:
        gray = cv2.cvtColor(image, cv2.COLOR_RGB2GRAY)
        faces, votes = self._faces.detectMultiScale2(gray, 1.1, minNeighbors=4, minSize=(24, 24))
        if len(faces) == 0:
            return FrameAnalysis(False, None, "unclear", None, 0, is_underexposed=False)
        x, y, width, height = faces[np.argmax(votes)].tolist()
        face = cv2.resize(gray[y : y + height, x : x + width], (UPSAMPLED_FACE_SIZE,) * 2)
        eyes = self._eyes.detectMultiScale(face[EYE_BAND], 1.1, minNeighbors=3)
        eye_positions = [(left + size / 2) / UPSAMPLED_FACE_SIZE for left, _, size, _ in eyes]
        right_eyes = [position for position in eye_positions if position < 0.5]
        left_eyes = [position for position in eye_positions if position >= 0.5]
        relative_ipd = (
            left_eyes[0] - right_eyes[0] if right_eyes and left_eyes else IPD_PER_FACE_WIDTH
        )
        return FrameAnalysis(
            face_found=True,
            ipd_px=float(relative_ipd * width),
            eye_covered=EYE_COVERED_BY_VISIBILITY[bool(right_eyes), bool(left_eyes)],
            face_bounding_box=BoundingBox(x, y, width, height),
            face_count=len(faces),
            is_underexposed=False,
        )
