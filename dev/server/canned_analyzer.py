"""A stand-in analyzer that ignores the frame. PUT /dev/canned-analyzer sets what it answers."""

from dataclasses import dataclass

import numpy as np
from django.core.cache import cache
from numpy.typing import NDArray

from chorong.frame_analysis.results import BoundingBox, EyeCovered, FrameAnalysis

CACHE_KEY = "canned-analyzer"
CHILD_IPD_M = 0.052
DEFAULT_FOCAL_LENGTH_PX = 1400.0


@dataclass(frozen=True)
class CannedScene:
    is_failing: bool = False
    distance_m: float = 3.0
    eye_covered: EyeCovered = "L"


def set_canned_scene(scene: CannedScene) -> None:
    cache.set(CACHE_KEY, scene, timeout=None)


class CannedFrameAnalyzer:
    def analyze_frame(
        self, image: NDArray[np.uint8], focal_length_px: float | None
    ) -> FrameAnalysis:
        scene: CannedScene = cache.get(CACHE_KEY, CannedScene())
        if scene.is_failing:
            raise RuntimeError("The canned analyzer is set to fail.")

        ipd_px = (focal_length_px or DEFAULT_FOCAL_LENGTH_PX) * CHILD_IPD_M / scene.distance_m
        height, width = image.shape[:2]
        side = min(round(ipd_px * 2.5), width, height)
        return FrameAnalysis(
            face_found=True,
            ipd_px=ipd_px,
            eye_covered=scene.eye_covered,
            face_bounding_box=BoundingBox((width - side) // 2, (height - side) // 2, side, side),
            face_count=1,
            is_underexposed=False,
        )
