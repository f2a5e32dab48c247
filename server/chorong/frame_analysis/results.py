"""The analyzer's interface and result types."""

from dataclasses import dataclass
from typing import Literal, Protocol

import numpy as np
from numpy.typing import NDArray

# "R" and "L" are the child's anatomical sides in an upright, unmirrored frame.
EyeCovered = Literal["R", "L", "none", "unclear"]


@dataclass(frozen=True)
class BoundingBox:
    """A rectangle in pixels of the upright uploaded image, entirely inside that image."""

    x: int
    y: int
    width: int
    height: int


@dataclass(frozen=True)
class FrameAnalysis:
    """The result for one frame. Without a face, ipd_px is None and eye_covered is "unclear"."""

    face_found: bool
    ipd_px: float | None
    eye_covered: EyeCovered
    face_bounding_box: BoundingBox | None
    face_count: int
    is_underexposed: bool


class FrameAnalyzer(Protocol):
    def analyze_frame(
        self, image: NDArray[np.uint8], focal_length_px: float | None
    ) -> FrameAnalysis:
        """Analyze an upright RGB image of shape (height, width, 3)."""
        ...
