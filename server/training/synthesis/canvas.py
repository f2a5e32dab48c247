"""A raster addressed in face coordinates, and the drawing primitives on it."""

from dataclasses import dataclass
from typing import Any

import cv2
import numpy as np
from numpy.random import Generator
from numpy.typing import ArrayLike, NDArray

# OpenCV's stubs do not preserve element types.
Array = NDArray[Any]
SUBPIXEL_BITS = 4


@dataclass(frozen=True)
class Canvas:
    pixels_per_ipd: float
    left: float
    top: float
    right: float
    bottom: float

    @property
    def size(self) -> tuple[int, int]:
        """(width, height) in pixels."""
        return (
            round((self.right - self.left) * self.pixels_per_ipd),
            round((self.bottom - self.top) * self.pixels_per_ipd),
        )

    def convert_to_pixels(self, points: ArrayLike) -> Array:
        return np.asarray((np.asarray(points) - (self.left, self.top)) * self.pixels_per_ipd)

    def create_mask(self, value: int = 0) -> Array:
        return np.full(self.size[::-1], value, np.uint8)

    def create_axes(self) -> tuple[Array, Array]:
        """Return the face coordinates of the pixels: x as a row and y as a column."""
        width, height = self.size
        x = np.arange(width, dtype=np.float32) / self.pixels_per_ipd + self.left
        y = np.arange(height, dtype=np.float32) / self.pixels_per_ipd + self.top
        return x[None, :], y[:, None]

    def fill_polygon(self, mask: Array, points: Array, value: float = 255) -> None:
        cv2.fillPoly(mask, [self._quantize(points)], (value,), cv2.LINE_AA, SUBPIXEL_BITS)

    def draw_line(self, mask: Array, points: ArrayLike, width: float, value: float = 255) -> None:
        thickness = max(1, round(width * self.pixels_per_ipd))
        vertices = [self._quantize(points)]
        cv2.polylines(mask, vertices, False, (value,), thickness, cv2.LINE_AA, SUBPIXEL_BITS)

    def blur_image(self, image: Array, sigma: float) -> Array:
        return cv2.GaussianBlur(image, (0, 0), max(0.3, sigma * self.pixels_per_ipd))

    def _quantize(self, points: ArrayLike) -> Array:
        return np.rint(self.convert_to_pixels(points) * 2**SUBPIXEL_BITS).astype(np.int32)


def create_superellipse(half_width: float, half_height: float, exponent: float = 2) -> Array:
    """Return a closed outline: an ellipse for exponent 2, nearly a rectangle above 6."""
    angles = np.linspace(0, 2 * np.pi, 41)
    circle = np.column_stack([np.cos(angles), np.sin(angles)])
    return np.asarray(np.sign(circle) * abs(circle) ** (2 / exponent) * (half_width, half_height))


def rotate_points(points: ArrayLike, degrees: float) -> Array:
    """Rotate about the origin, clockwise on the screen."""
    cosine, sine = np.cos(np.radians(degrees)), np.sin(np.radians(degrees))
    return np.asarray(np.asarray(points) @ np.array([[cosine, sine], [-sine, cosine]]))


def create_noise(rng: Generator, size: tuple[int, int], cell_count: int) -> Array:
    """Return smooth noise with a standard deviation near 1 and cell_count cells per side."""
    cells = rng.standard_normal((cell_count, cell_count), dtype=np.float32)
    return cv2.resize(cells, size, interpolation=cv2.INTER_CUBIC)


def fill_color(size: tuple[int, int], color: ArrayLike) -> Array:
    return cv2.repeat(np.tile(np.asarray(color, np.float32), (1, size[0], 1)), size[1], 1)


def multiply_gain(image: Array, gain: Array) -> Array:
    """Multiply every channel of image by the single-channel gain."""
    return cv2.multiply(image, cv2.cvtColor(gain.astype(np.float32), cv2.COLOR_GRAY2RGB))


def blend_images(background: Array, foreground: Array, alpha: Array) -> Array:
    weights = alpha.astype(np.float32)
    return cv2.blendLinear(foreground, background, weights, 1 - weights)


def convert_to_float(pixels: Array) -> Array:
    return pixels.astype(np.float32) / 255


def convert_to_bytes(image: Array) -> Array:
    return cv2.convertScaleAbs(np.maximum(image, 0), alpha=255)
