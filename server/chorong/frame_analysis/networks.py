"""Runs the face and eye networks, and defines the columns of their outputs."""

from dataclasses import dataclass
from pathlib import Path

import cv2
import numpy as np
from numpy.typing import NDArray

from chorong.frame_analysis.crops import (
    EYE_LAYOUT,
    FACE_LAYOUT,
    Alignment,
    CropLayout,
    Points,
    extract_crop,
)

MODEL_DIRECTORY = Path(__file__).parent / "model_files"


class FaceColumns:
    """Lengths are in units of the crop's nominal IPD; the eye on the crop's left is first."""

    LOG_FRONTAL_IPD = 0
    YAW_RADIANS = 1
    LOG_IPD_ERROR = 2
    FACE_LOGIT = 3
    COVERED_LOGITS = slice(4, 6)
    SCALAR_COUNT = 6
    # The landmarks' (x, y), of which the first two are the pupils.
    LANDMARKS = slice(6, None)
    PUPILS = slice(6, 10)


class EyeColumns:
    COVERED_LOGIT = 0
    PUPIL = slice(1, 3)


EYE_VIEW_SCALES = (0.9, 1.05)


@dataclass(frozen=True)
class FaceEstimate:
    """Per-eye arrays list the subject's right eye first. ipd_error is the expected relative one."""

    pupils: Points
    frontal_ipd_px: float
    ipd_error: float
    yaw_degrees: float
    face_probability: float
    covered_probabilities: NDArray[np.float64]


@dataclass(frozen=True)
class EyeEstimates:
    pupils: Points
    covered_probabilities: NDArray[np.float64]


def load_network(file_name: str) -> cv2.dnn.Net:
    return cv2.dnn.readNetFromONNX(str(MODEL_DIRECTORY / file_name))


def compute_probabilities(logits: NDArray[np.floating]) -> NDArray[np.float64]:
    return np.asarray(0.5 + 0.5 * np.tanh(logits / 2), np.float64)


class FaceNetwork:
    """Estimates both pupils, hidden or not, and the IPD that a frontal view would show."""

    def __init__(self) -> None:
        self._network = load_network("face_network.onnx")

    def estimate_face(self, image: NDArray[np.uint8], alignments: list[Alignment]) -> FaceEstimate:
        """Return the mean estimate over alignments, each of which may be mirrored."""
        outputs = _run_network(self._network, image, alignments, FACE_LAYOUT)
        pupils = []
        for alignment, output in zip(alignments, outputs, strict=True):
            crop_pupils = alignment.convert_to_image(output[FaceColumns.PUPILS].reshape(2, 2))
            pupils.append(crop_pupils[::-1] if alignment.is_mirrored else crop_pupils)
            output[FaceColumns.LOG_FRONTAL_IPD] += np.log(alignment.ipd_px)
            if alignment.is_mirrored:
                output[FaceColumns.YAW_RADIANS] *= -1
                output[FaceColumns.COVERED_LOGITS] = output[FaceColumns.COVERED_LOGITS][::-1]
        mean = outputs.mean(axis=0)
        return FaceEstimate(
            pupils=np.mean(pupils, axis=0),
            frontal_ipd_px=float(np.exp(mean[FaceColumns.LOG_FRONTAL_IPD])),
            ipd_error=float(np.exp(mean[FaceColumns.LOG_IPD_ERROR])),
            yaw_degrees=float(np.degrees(mean[FaceColumns.YAW_RADIANS])),
            face_probability=float(compute_probabilities(mean[FaceColumns.FACE_LOGIT])),
            covered_probabilities=compute_probabilities(mean[FaceColumns.COVERED_LOGITS]),
        )


class EyeNetwork:
    """Looks at one eye at a time, so the other eye's state cannot bias it."""

    def __init__(self) -> None:
        self._network = load_network("eye_network.onnx")

    def estimate_eyes(self, image: NDArray[np.uint8], pupils: Points) -> EyeEstimates:
        """Refine pupils, of which only the visible ones are meaningful in the result."""
        x_axis = pupils[1] - pupils[0]
        refined_pupils, logits = [], []
        # The left eye is mirrored, so the nose is always on the crop's right.
        for pupil, is_mirrored in zip(pupils, (False, True), strict=True):
            views = [Alignment(pupil, x_axis * scale, is_mirrored) for scale in EYE_VIEW_SCALES]
            outputs = _run_network(self._network, image, views, EYE_LAYOUT)
            offsets = outputs[:, EyeColumns.PUPIL]
            positions = [
                view.convert_to_image(offset) for view, offset in zip(views, offsets, strict=True)
            ]
            refined_pupils.append(np.mean(positions, axis=0))
            logits.append(outputs[:, EyeColumns.COVERED_LOGIT].mean())
        return EyeEstimates(np.array(refined_pupils), compute_probabilities(np.array(logits)))


def _run_network(
    network: cv2.dnn.Net, image: NDArray[np.uint8], alignments: list[Alignment], layout: CropLayout
) -> NDArray[np.float64]:
    # One crop per call: cv2.dnn reallocates the network whenever the batch size changes.
    outputs = []
    for alignment in alignments:
        network.setInput(cv2.dnn.blobFromImage(extract_crop(image, alignment, layout)))
        outputs.append(network.forward()[0])
    return np.array(outputs, np.float64)
