"""Optics, exposure, sensor noise and JPEG compression of a phone's front camera."""

from dataclasses import dataclass
from io import BytesIO

import cv2
import numpy as np
from numpy.random import Generator
from PIL import ExifTags, Image

from training.synthesis.canvas import Array, convert_to_bytes, rotate_points

# For each EXIF orientation, the counter-clockwise quarter turns from upright to stored pixels.
QUARTER_TURNS_BY_ORIENTATION = {1: 0, 6: 1, 3: 2, 8: 3}


@dataclass(frozen=True)
class CameraOptions:
    exposure: float = 1
    noise_sigma: float = 0.008
    defocus_sigma_px: float = 0.5
    motion_blur_px: float = 0
    veiling_glare: float = 0
    jpeg_quality: int = 85
    exif_orientation: int = 1


def capture_jpeg(rng: Generator, scene: Array, options: CameraOptions) -> bytes:
    image = cv2.GaussianBlur(scene, (0, 0), options.defocus_sigma_px)
    if options.motion_blur_px:
        image = cv2.filter2D(image, -1, _create_motion_kernel(rng, options.motion_blur_px))
    warmth = rng.normal(0, 0.06)
    gains = options.exposure * np.array([1 + warmth, rng.normal(1, 0.02), 1 - warmth])
    image = cv2.transform(
        image, np.column_stack([np.diag(gains), np.full(3, options.veiling_glare)])
    )
    cv2.setRNGSeed(int(rng.integers(2**31)))
    noise = cv2.randn(np.empty_like(image), np.zeros(3), np.full(3, options.noise_sigma))
    pixels = np.rot90(
        convert_to_bytes(image + noise), QUARTER_TURNS_BY_ORIENTATION[options.exif_orientation]
    )
    return encode_jpeg(pixels, options.jpeg_quality, options.exif_orientation)


def encode_jpeg(pixels: Array, quality: int, exif_orientation: int = 1) -> bytes:
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = exif_orientation
    output = BytesIO()
    Image.fromarray(pixels).save(output, "JPEG", quality=quality, exif=exif)
    return output.getvalue()


def _create_motion_kernel(rng: Generator, length_px: float) -> Array:
    radius = int(length_px / 2) + 2
    direction = rotate_points((length_px / 2, 0), rng.uniform(0, 180))
    x, y = np.rint(np.outer(np.linspace(-1, 1, 21), direction)).astype(int).T + radius
    kernel = np.zeros((2 * radius + 1, 2 * radius + 1), np.float32)
    np.add.at(kernel, (y, x), 1 / len(x))
    return kernel
