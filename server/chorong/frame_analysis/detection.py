"""Finds face candidates with MediaPipe's full-range detector."""

from dataclasses import dataclass

import cv2
import numpy as np
from numpy.typing import NDArray

from chorong.frame_analysis.crops import Points
from chorong.frame_analysis.networks import compute_probabilities, load_network

INPUT_SIZE_MULTIPLE = 32
MIN_INPUT_SIDE = 12
ANCHOR_STRIDE = 4
MIN_SCORE = 0.28
MAX_OVERLAP = 0.3
# Columns of the geometry output, in input pixels; positions are relative to the anchor.
CENTER, SIZE, EYES = slice(0, 2), slice(2, 4), slice(4, 8)

TARGET_BRIGHTNESS = 130
MAX_GAIN = 6


@dataclass(frozen=True)
class Detection:
    """A square face box and approximate eye positions, the subject's right eye first."""

    score: float
    center: Points
    size: float
    eyes: Points


class FaceDetector:
    """Changing the input size reallocates the network, so keep one instance per usual size."""

    def __init__(self) -> None:
        self._network = load_network("face_detector.onnx")

    def detect_faces(
        self, image: NDArray[np.uint8], scale: float, min_score: float = MIN_SCORE
    ) -> list[Detection]:
        """Search image resized by scale. Return detections in image's pixels, best first."""
        if min(image.shape[:2]) * min(scale, 1) < MIN_INPUT_SIDE:
            return []
        resized = equalize_brightness(resize_image(image, scale))
        height, width = resized.shape[:2]
        bottom, right = -height % INPUT_SIZE_MULTIPLE, -width % INPUT_SIZE_MULTIPLE
        padded = cv2.copyMakeBorder(resized, 0, bottom, 0, right, cv2.BORDER_CONSTANT)
        self._network.setInput(cv2.dnn.blobFromImage(padded, 1 / 127.5, mean=(127.5,) * 3))
        logits, geometry = self._network.forward(["logits", "geometry"])

        all_scores = compute_probabilities(np.asarray(logits[0, 0], np.float32))
        rows, columns = np.nonzero(all_scores >= min_score)
        values = geometry[0][:, rows, columns].T.astype(np.float64)
        anchors = (np.column_stack([columns, rows]) + 0.5) * ANCHOR_STRIDE
        centers = (anchors + values[:, CENTER]) / scale
        sizes = np.maximum(values[:, SIZE].mean(axis=1), ANCHOR_STRIDE) / scale
        eyes = (anchors[:, None] + values[:, EYES].reshape(-1, 2, 2)) / scale - 0.5
        scores = all_scores[rows, columns]
        boxes = np.column_stack([centers - sizes[:, None] / 2, sizes, sizes])
        kept = cv2.dnn.NMSBoxes(boxes.tolist(), scores.tolist(), 0, MAX_OVERLAP)
        return [Detection(float(scores[i]), centers[i], float(sizes[i]), eyes[i]) for i in kept]


def resize_image(image: NDArray[np.uint8], scale: float) -> NDArray[np.uint8]:
    """Resize without aliasing: position p maps to (p + 0.5) * scale - 0.5."""
    # Halving has a fast path in OpenCV, unlike area interpolation by any other factor.
    while scale <= 0.5:
        image = np.asarray(cv2.resize(image, None, fx=0.5, fy=0.5, interpolation=cv2.INTER_AREA))
        scale *= 2
    return np.asarray(cv2.resize(image, None, fx=scale, fy=scale), np.uint8)


def extract_square(image: NDArray[np.uint8], top_left: Points, side: int) -> NDArray[np.uint8]:
    """Copy a square at integer coordinates; what lies outside image is black."""
    translation = np.column_stack([np.eye(2), -top_left])
    return np.asarray(cv2.warpAffine(image, translation, (side, side), flags=cv2.INTER_NEAREST))


def equalize_brightness(image: NDArray[np.uint8]) -> NDArray[np.uint8]:
    """Brighten dark regions, since the detector misses dim and backlit faces."""
    gray = cv2.cvtColor(image, cv2.COLOR_RGB2GRAY)
    local_mean = cv2.blur(cv2.blur(gray, (31, 31)), (31, 31)).astype(np.float32)
    gain = np.clip(TARGET_BRIGHTNESS / (local_mean + 1), 1, MAX_GAIN)
    gains = cv2.cvtColor(gain, cv2.COLOR_GRAY2RGB)
    return np.asarray(cv2.multiply(image, gains, dtype=cv2.CV_8U), np.uint8)
