"""Renders a head with its covers and accessories over a background."""

from dataclasses import dataclass

import cv2
import numpy as np
from numpy.random import Generator

from training.synthesis import accessories
from training.synthesis.canvas import Array, Canvas, blend_images, convert_to_float, multiply_gain
from training.synthesis.covers import (
    Cover,
    create_cover_texture,
    measure_coverage,
    paint_cover,
    place_cover,
)
from training.synthesis.geometry import (
    apply_child_proportions,
    apply_smile,
    project_landmarks,
    warp_portrait,
)
from training.synthesis.portraits import LANDMARK_COUNT, MOUTH_CORNERS, PUPILS, Portrait


@dataclass(frozen=True)
class HeadOptions:
    covers: tuple[Cover, ...] = ()
    has_glasses: bool = False
    has_fringe: bool = False
    closed_eye_indices: tuple[int, ...] = ()
    child_strength: float = 0
    smile_strength: float = 0
    eye_opening: float = 1
    side_light: float = 0
    yaw: float = 0
    pitch: float = 0


@dataclass(frozen=True)
class Head:
    """landmarks has the rows of Portrait.landmarks; coverage lists the right eye first."""

    image: Array
    landmarks: Array
    coverage: tuple[float, float]


def render_head(
    rng: Generator,
    canvas: Canvas,
    background: Array,
    identity: tuple[Portrait, Array],
    options: HeadOptions,
) -> Head:
    """Render identity, a texture with the landmarks to warp it to."""
    portrait, landmarks = identity
    landmarks = apply_child_proportions(rng, landmarks, options.child_strength)
    landmarks = apply_smile(landmarks, options.smile_strength)
    points = project_landmarks(rng, landmarks, options.yaw, options.pitch)
    pupils = points[PUPILS]
    eye_size = 1 + options.child_strength * rng.uniform(0, 0.2)
    pixels = warp_portrait(portrait, points, canvas, (eye_size, eye_size * options.eye_opening))
    alpha = convert_to_float(pixels[..., 3])
    face = convert_to_float(cv2.cvtColor(pixels, cv2.COLOR_RGBA2RGB))
    image = blend_images(background, face, alpha)

    if options.smile_strength > 0.6:
        image = accessories.draw_open_mouth(rng, canvas, image, points[MOUTH_CORNERS])
    for eye_index in options.closed_eye_indices:
        image = accessories.draw_closed_eyelid(
            rng, canvas, image, pupils[eye_index], portrait.get_skin_color()
        )
    if rng.random() < 0.4:
        image = accessories.draw_socket_shadows(rng, canvas, image, pupils)
    if options.has_fringe:
        image = accessories.draw_fringe(rng, canvas, image, pupils)

    is_patch = any("patch" in cover.style_name for cover in options.covers)
    are_glasses_on_top = is_patch and rng.random() < 0.6
    if options.has_glasses and not are_glasses_on_top:
        image = accessories.draw_glasses(rng, canvas, image, pupils, options.yaw)
    cover_mask = canvas.create_mask()
    for cover in options.covers:
        shape = place_cover(rng, canvas, cover, pupils)
        image = paint_cover(
            rng, canvas, image, shape, create_cover_texture(rng, canvas, cover, portrait)
        )
        cover_mask = np.maximum(cover_mask, shape.mask)
    if options.has_glasses and are_glasses_on_top:
        image = accessories.draw_glasses(rng, canvas, image, pupils, options.yaw)

    shading = accessories.create_face_shading(rng, canvas, pupils, options.side_light)
    image = multiply_gain(
        image, 1 + (shading - 1) * np.maximum(alpha, convert_to_float(cover_mask))
    )
    right_coverage, left_coverage = (
        measure_coverage(cover_mask, canvas, pupil) for pupil in pupils
    )
    return Head(image, points[:LANDMARK_COUNT], (right_coverage, left_coverage))
