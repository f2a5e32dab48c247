"""Whole camera frames with their ground truth, for evaluation."""

from dataclasses import dataclass, replace
from typing import Literal

import cv2
import numpy as np
from numpy.random import Generator

from training.synthesis.camera import CameraOptions, capture_jpeg
from training.synthesis.canvas import Array, Canvas, blend_images, convert_to_float
from training.synthesis.heads import HeadOptions, render_head
from training.synthesis.portraits import Portrait
from training.synthesis.rooms import render_room
from training.synthesis.textures import HELD_OUT_PHOTOS, TRAINING_PHOTOS, create_any_texture

Lighting = Literal["normal", "dim", "side", "back"]

FRAME_SIZE = (1080, 1920)
GUARDIAN_IPD_MM = 62
PERSON_EXTENT = (-3.2, -2.8, 3.2, 6.0)
TORSO = np.array([(-0.8, 2.7), (0, 3.1), (0.8, 2.7), (2.6, 3.3), (2.9, 6), (-2.9, 6), (-2.6, 3.3)])


@dataclass(frozen=True)
class Scene:
    """portrait is None for an empty room."""

    portrait: Portrait | None
    head: HeadOptions
    distance_m: float
    focal_length_px: float
    ipd_mm: float
    roll: float
    lighting: Lighting
    camera: CameraOptions
    guardian: Portrait | None = None

    @property
    def ipd_px(self) -> float:
        return self.focal_length_px * self.ipd_mm / (1000 * self.distance_m)


@dataclass(frozen=True)
class Frame:
    """pupils are in pixels of the upright frame; coverage is as in Head."""

    jpeg: bytes
    pupils: Array
    coverage: tuple[float, float]


def render_frame(rng: Generator, scene: Scene) -> Frame:
    image = render_room(rng, FRAME_SIZE, TRAINING_PHOTOS + HELD_OUT_PHOTOS)
    pupils, coverage = np.zeros((2, 2)), (0.0, 0.0)
    position = rng.uniform((0.3, 0.3), (0.7, 0.6)) * FRAME_SIZE
    if scene.lighting == "back":
        window = (position + np.array([(-5, -6), (5, 5)]) * scene.ipd_px).astype(int).tolist()
        cv2.rectangle(image, window[0], window[1], (2.5, 2.5, 2.6), -1)
    if scene.portrait is not None:
        pupils, coverage = _draw_person(rng, image, scene.portrait, scene, position)
    if scene.guardian is not None:
        distance_m = rng.uniform(0.45, 1) * scene.focal_length_px / 1400
        guardian = replace(
            scene,
            head=HeadOptions(yaw=rng.normal(0, 10)),
            ipd_mm=GUARDIAN_IPD_MM,
            distance_m=distance_m,
        )
        guardian_position = (
            np.array([rng.choice([0.15, 0.85]), rng.uniform(0.85, 0.92)]) * FRAME_SIZE
        )
        _draw_person(rng, image, scene.guardian, guardian, guardian_position)
    return Frame(capture_jpeg(rng, image, scene.camera), pupils, coverage)


def _draw_person(
    rng: Generator, image: Array, portrait: Portrait, scene: Scene, position: Array
) -> tuple[Array, tuple[float, float]]:
    """Draw into image with the midpoint of the pupils at position; return pupils and coverage."""
    # Supersampling by an integer factor makes the reduction an exact box filter.
    factor = max(1, round(70 / scene.ipd_px))
    canvas = Canvas(scene.ipd_px * factor, *PERSON_EXTENT)
    to_image = cv2.getRotationMatrix2D((0, 0), scene.roll, 1 / factor)
    to_image[:, 2] = position - to_image[:, :2] @ canvas.convert_to_pixels((0, 0))
    background = cv2.warpAffine(
        image,
        to_image,
        canvas.size,
        flags=cv2.INTER_LINEAR | cv2.WARP_INVERSE_MAP,
        borderMode=cv2.BORDER_REPLICATE,
    )
    torso = canvas.create_mask()
    canvas.fill_polygon(torso, TORSO)
    shirt = create_any_texture(rng, canvas)
    dressed = blend_images(background, shirt, convert_to_float(torso))
    head = render_head(rng, canvas, dressed, (portrait, portrait.landmarks), scene.head)

    # A box filter of even size moves the image by half a pixel.
    shift = 0.5 if factor % 2 == 0 else 0
    to_image[:, 2] -= to_image[:, :2] @ (shift, shift)
    filtered = cv2.blur(head.image, (factor, factor))
    cv2.warpAffine(filtered, to_image, FRAME_SIZE, dst=image, borderMode=cv2.BORDER_TRANSPARENT)
    pupils = (canvas.convert_to_pixels(head.pupils) + shift) @ to_image[:, :2].T + to_image[:, 2]
    return pupils, head.coverage
