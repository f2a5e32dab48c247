"""Runs an analyzer on a frame as the server does, and compares its result with the truth."""

import time
from dataclasses import dataclass, replace

import numpy as np

from chorong.frame_analysis.decoding import decode_frame
from chorong.frame_analysis.results import BoundingBox, EyeCovered, FrameAnalysis, FrameAnalyzer
from training.synthesis.camera import encode_jpeg
from training.synthesis.frames import Frame, Scene

# These three follow the app's src/domain/faceTracking.ts.
WHOLE_FRAME_QUALITY = 40
TRACKED_CROP_SIDE_PER_BOX_SIDE = 3
TRACKED_CROP_QUALITY = 90
EYE_COVERED_BY_COVERAGE: dict[tuple[float, float], EyeCovered] = {
    (0, 0): "none",
    (1, 0): "R",
    (0, 1): "L",
}


@dataclass(frozen=True)
class Trial:
    """frame.pupils are in pixels of the analyzed image; cpu_ms includes JPEG decoding."""

    group: str
    scene: Scene
    frame: Frame
    analysis: FrameAnalysis
    cpu_ms: float

    @property
    def expected(self) -> EyeCovered:
        return EYE_COVERED_BY_COVERAGE.get(self.frame.coverage, "unclear")

    @property
    def is_child_found(self) -> bool:
        box = self.analysis.face_bounding_box
        x, y = self.frame.pupils.mean(axis=0)
        return box is not None and 0 <= x - box.x <= box.width and 0 <= y - box.y <= box.height

    @property
    def is_eye_correct(self) -> bool:
        return self.is_child_found and self.analysis.eye_covered == self.expected

    @property
    def is_dangerous(self) -> bool:
        """One eye is reported as covered although it can see, or although both are covered."""
        return (
            self.analysis.eye_covered in ("R", "L") and self.analysis.eye_covered != self.expected
        )

    @property
    def ipd_error(self) -> float:
        assert self.analysis.ipd_px is not None
        return self.analysis.ipd_px / self.scene.ipd_px - 1


def run_trial(analyzer: FrameAnalyzer, group: str, scene: Scene, frame: Frame) -> Trial:
    start = time.process_time()
    analysis = analyzer.analyze_frame(decode_frame(frame.jpeg), scene.focal_length_px)
    return Trial(group, scene, frame, analysis, 1000 * (time.process_time() - start))


def compress_whole_frame(frame: Frame) -> Frame:
    """Return the frame at the quality with which the app uploads it."""
    return replace(frame, jpeg=encode_jpeg(decode_frame(frame.jpeg), WHOLE_FRAME_QUALITY))


def crop_tracked_frame(frame: Frame, box: BoundingBox) -> Frame:
    """Return the unscaled square that the app uploads once it knows the face's box."""
    radius = TRACKED_CROP_SIDE_PER_BOX_SIDE * max(box.width, box.height) / 2
    center = np.array([box.x + box.width / 2, box.y + box.height / 2])
    left, top = np.maximum(center - radius, 0).astype(int)
    right, bottom = (center + radius).astype(int)
    jpeg = encode_jpeg(decode_frame(frame.jpeg)[top:bottom, left:right], TRACKED_CROP_QUALITY)
    return Frame(jpeg, frame.pupils - (left, top), frame.coverage)
