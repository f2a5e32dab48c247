"""Aligned, normalized crops: the networks' input, both in training and in production."""

from dataclasses import dataclass

import cv2
import numpy as np
from numpy.typing import NDArray

Points = NDArray[np.float64]

# Added to a crop's standard deviation, so that the noise of a flat crop is not amplified.
CONTRAST_FLOOR = 3.0


@dataclass(frozen=True)
class CropLayout:
    """A square crop of size pixels, in which the IPD is ipd_px and the origin is at origin_px."""

    size: int
    ipd_px: float
    origin_px: tuple[float, float]


FACE_LAYOUT = CropLayout(size=80, ipd_px=26, origin_px=(39.5, 27.5))
EYE_LAYOUT = CropLayout(size=32, ipd_px=26, origin_px=(15.5, 15.5))


@dataclass(frozen=True)
class Alignment:
    """A coordinate system in an image. x_axis is one IPD long and parallel to the eye line."""

    origin: Points
    x_axis: Points
    is_mirrored: bool = False

    @classmethod
    def from_pupils(cls, pupils: Points) -> "Alignment":
        """pupils has the rows (x, y) of the subject's right pupil, then of the left."""
        return cls(pupils.mean(axis=0), pupils[1] - pupils[0])

    @property
    def ipd_px(self) -> float:
        return float(np.hypot(*self.x_axis))

    @property
    def axes(self) -> Points:
        """The x and y axes, as rows."""
        x, y = self.x_axis
        return np.array([(-x, -y) if self.is_mirrored else (x, y), (-y, x)])

    def convert_to_image(self, points: Points) -> Points:
        return self.origin + points @ self.axes

    def convert_from_image(self, points: Points) -> Points:
        return (points - self.origin) @ self.axes.T / self.ipd_px**2


def extract_crop(
    image: NDArray[np.uint8], alignment: Alignment, layout: CropLayout
) -> NDArray[np.float32]:
    """Return a crop of shape (size, size, 3) with zero mean and about unit variance."""
    pixel_axes = alignment.axes / layout.ipd_px
    top_left = alignment.origin - np.array(layout.origin_px) @ pixel_axes
    crop = cv2.warpAffine(
        image,
        np.column_stack([pixel_axes.T, top_left]),
        (layout.size, layout.size),
        flags=cv2.INTER_LINEAR | cv2.WARP_INVERSE_MAP,
        borderMode=cv2.BORDER_REPLICATE,
    )
    means, deviations = cv2.meanStdDev(crop)
    gain = 1 / (float(np.mean(np.asarray(deviations))) + CONTRAST_FLOOR)
    normalization = np.column_stack([np.eye(3), np.negative(means)]) * gain
    return np.asarray(cv2.transform(crop.astype(np.float32), normalization), np.float32)
