"""Whole camera frames with their ground truth, for evaluation."""

from dataclasses import dataclass
from typing import Literal

import cv2
import numpy as np
from numpy.random import Generator

from training.synthesis.camera import CameraOptions, capture_jpeg
from training.synthesis.canvas import Array
from training.synthesis.heads import HeadOptions
from training.synthesis.persons import Person, draw_person
from training.synthesis.portraits import Portrait
from training.synthesis.rooms import render_room
from training.synthesis.textures import HELD_OUT_PHOTOS, TRAINING_PHOTOS

Lighting = Literal["normal", "dim", "side", "back"]

FRAME_SIZE = (1080, 1920)
GUARDIAN_IPD_MM = 62
RENDERING_IPD_PX = 70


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
        identity = (scene.portrait, scene.portrait.landmarks)
        child = Person(identity, scene.head, position, scene.ipd_px, scene.roll)
        pupils, coverage = draw_person(rng, image, child, RENDERING_IPD_PX)
    if scene.guardian is not None:
        guardian = Person(
            identity=(scene.guardian, scene.guardian.landmarks),
            head=HeadOptions(yaw=rng.normal(0, 10)),
            position=np.array([rng.choice([0.15, 0.85]), rng.uniform(0.85, 0.92)]) * FRAME_SIZE,
            ipd_px=scene.focal_length_px * GUARDIAN_IPD_MM / rng.uniform(450, 1000),
            roll=rng.normal(0, 6),
        )
        draw_person(rng, image, guardian, RENDERING_IPD_PX)
    return Frame(capture_jpeg(rng, image, scene.camera), pupils, coverage)
