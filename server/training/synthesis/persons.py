"""Draws a head with shoulders into an image."""

from dataclasses import dataclass

import cv2
import numpy as np
from numpy.random import Generator

from training.synthesis.canvas import Array, Canvas, blend_images, convert_to_float
from training.synthesis.heads import HeadOptions, render_head
from training.synthesis.portraits import PUPILS, Portrait
from training.synthesis.textures import create_any_texture

PERSON_EXTENT = (-3.2, -2.8, 3.2, 6.0)
TORSO = np.array([(-0.8, 2.7), (0, 3.1), (0.8, 2.7), (2.6, 3.3), (2.9, 6), (-2.9, 6), (-2.6, 3.3)])


@dataclass(frozen=True)
class Person:
    """position is the midpoint of the pupils, in pixels."""

    identity: tuple[Portrait, Array]
    head: HeadOptions
    position: Array
    ipd_px: float
    roll: float


def draw_person(
    rng: Generator, image: Array, person: Person, rendering_ipd_px: float
) -> tuple[Array, tuple[float, float]]:
    """Draw into image, supersampled to about rendering_ipd_px; return pupils and coverage."""
    # Supersampling by an integer factor makes the reduction an exact box filter.
    factor = max(1, round(rendering_ipd_px / person.ipd_px))
    canvas = Canvas(person.ipd_px * factor, *PERSON_EXTENT)
    to_image = cv2.getRotationMatrix2D((0, 0), person.roll, 1 / factor)
    to_image[:, 2] = person.position - to_image[:, :2] @ canvas.convert_to_pixels((0, 0))
    background = cv2.warpAffine(
        image,
        to_image,
        canvas.size,
        flags=cv2.INTER_LINEAR | cv2.WARP_INVERSE_MAP,
        borderMode=cv2.BORDER_REPLICATE,
    )
    torso = canvas.create_mask()
    canvas.fill_polygon(torso, TORSO)
    dressed = blend_images(background, create_any_texture(rng, canvas), convert_to_float(torso))
    head = render_head(rng, canvas, dressed, person.identity, person.head)

    # A box filter of even size moves the image by half a pixel.
    shift = 0.5 if factor % 2 == 0 else 0
    to_image[:, 2] -= to_image[:, :2] @ (shift, shift)
    filtered = cv2.blur(head.image, (factor, factor))
    cv2.warpAffine(
        filtered, to_image, image.shape[1::-1], dst=image, borderMode=cv2.BORDER_TRANSPARENT
    )
    pupils = canvas.convert_to_pixels(head.landmarks[PUPILS]) + shift
    return pupils @ to_image[:, :2].T + to_image[:, 2], head.coverage
