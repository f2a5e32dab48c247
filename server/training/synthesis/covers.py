"""Places a cover on an eye, colours it, and measures how much of the eye stays visible."""

from collections.abc import Callable
from dataclasses import dataclass
from functools import partial
from typing import Literal

import cv2
import numpy as np
from numpy.random import Generator

from training.synthesis import cover_shapes, textures
from training.synthesis.canvas import (
    Array,
    Canvas,
    blend_images,
    convert_to_float,
    create_noise,
    create_superellipse,
    multiply_gain,
    rotate_points,
)
from training.synthesis.cover_shapes import LEFT_PUPIL, NEUTRAL_SHADING, CoverShape
from training.synthesis.portraits import Portrait

# "peeking" leaves the pupil just visible; "beside" rests on the cheek, temple or forehead.
Placement = Literal["covering", "peeking", "beside"]

PUPIL_SAMPLES = np.vstack([create_superellipse(0.04, 0.04)[::5], [(0, 0)]])
EYE_OPENING_SAMPLES = np.vstack([create_superellipse(0.2 * r, 0.06 * r)[:-1:4] for r in (0.5, 1)])
PLACEMENT_STEP = 0.03


@dataclass(frozen=True)
class CoverStyle:
    draw_shape: Callable[[Generator, Canvas], CoverShape]
    create_texture: textures.TextureFactory | None  # None selects the subject's skin


TRAINING_STYLES = {
    "hand": CoverStyle(cover_shapes.draw_hand, None),
    "fist": CoverStyle(cover_shapes.draw_fist, None),
    "plain patch": CoverStyle(cover_shapes.draw_patch, textures.create_plain_texture),
    "skin-tone patch": CoverStyle(cover_shapes.draw_patch, None),
    "patterned patch": CoverStyle(cover_shapes.draw_patch, textures.create_pattern_texture),
    "spoon": CoverStyle(cover_shapes.draw_spoon, textures.create_plain_texture),
    "paper": CoverStyle(cover_shapes.draw_paper, textures.create_any_texture),
    "irregular object": CoverStyle(cover_shapes.draw_irregular_object, textures.create_any_texture),
    "compound object": CoverStyle(cover_shapes.draw_compound_object, textures.create_any_texture),
}
_create_held_out_photo = partial(
    textures.create_photo_texture, photo_names=textures.HELD_OUT_PHOTOS
)
# No network is trained on these styles; they measure generalization to unknown covers.
HELD_OUT_STYLES = {
    "cartoon patch": CoverStyle(cover_shapes.draw_patch, textures.create_star_texture),
    "plush toy": CoverStyle(cover_shapes.draw_plush_toy, _create_held_out_photo),
    "sleeve": CoverStyle(cover_shapes.draw_sleeve, textures.create_plain_texture),
}
STYLES = TRAINING_STYLES | HELD_OUT_STYLES


@dataclass(frozen=True)
class Cover:
    style_name: str
    eye_index: int  # 0 is the subject's right eye, 1 the left
    placement: Placement = "covering"


def measure_coverage(mask: Array, canvas: Canvas, pupil: Array) -> float:
    """Return 1 for a hidden eye, 0 for one that can see, and 0.5 between the two."""
    pupil_opacity = _sample_opacity(mask, canvas, pupil + PUPIL_SAMPLES)
    opening_opacity = _sample_opacity(mask, canvas, pupil + EYE_OPENING_SAMPLES)
    if pupil_opacity > 0.95 and opening_opacity > 0.85:
        return 1.0
    return 0.0 if pupil_opacity < 0.65 or opening_opacity < 0.55 else 0.5


def place_cover(rng: Generator, canvas: Canvas, cover: Cover, pupils: Array) -> CoverShape:
    """Draw the cover's shape, repeating until it meets its placement and frees the other eye."""
    side = 1 if cover.eye_index else -1
    other_pupil = (pupils[1 - cover.eye_index] - pupils[cover.eye_index]) * (side, 1) + LEFT_PUPIL
    while True:
        has_finger_gap = (
            cover.style_name == "hand" and cover.placement == "peeking" and rng.random() < 0.6
        )
        if has_finger_gap:
            shape = cover_shapes.draw_hand(rng, canvas, finger_gap=rng.uniform(0.1, 0.3))
        else:
            shape = STYLES[cover.style_name].draw_shape(rng, canvas)
        offset = _find_offset(rng, canvas, shape.mask, cover.placement)
        coverage = measure_coverage(shape.mask, canvas, LEFT_PUPIL + offset)
        other_opacity = _sample_opacity(
            shape.mask, canvas, other_pupil + offset + EYE_OPENING_SAMPLES
        )
        if coverage == (cover.placement == "covering") and other_opacity < 0.2:
            break
    source = canvas.convert_to_pixels(LEFT_PUPIL + offset)
    target = canvas.convert_to_pixels(pupils[cover.eye_index])
    transform = np.array([[side, 0, target[0] - side * source[0]], [0, 1, target[1] - source[1]]])
    mask, shading = (
        cv2.warpAffine(layer, transform, canvas.size, borderMode=cv2.BORDER_REPLICATE)
        for layer in (shape.mask, shape.shading)
    )
    return CoverShape(mask, shading)


def create_cover_texture(rng: Generator, canvas: Canvas, cover: Cover, portrait: Portrait) -> Array:
    create_texture = STYLES[cover.style_name].create_texture
    if create_texture is None:
        return textures.create_skin_texture(rng, canvas, portrait)
    return create_texture(rng, canvas)


def paint_cover(
    rng: Generator, canvas: Canvas, image: Array, shape: CoverShape, texture: Array
) -> Array:
    """Return image with the shaded cover and its drop shadow."""
    alpha = canvas.blur_image(convert_to_float(shape.mask), rng.uniform(0, 0.025))
    shading = canvas.blur_image(shape.shading.astype(np.float32), rng.uniform(0.005, 0.035))
    unevenness = 1 + rng.uniform(0, 0.12) * create_noise(rng, canvas.size, int(rng.integers(4, 16)))
    if rng.random() < 0.75:
        shadow_offset = rng.normal((0, 0.04), 0.05) * canvas.pixels_per_ipd
        shadow = cv2.warpAffine(alpha, np.column_stack([np.eye(2), shadow_offset]), canvas.size)
        shadow = canvas.blur_image(shadow, rng.uniform(0.02, 0.08))
        image = multiply_gain(image, 1 - rng.uniform(0.1, 0.55) * shadow)
    return blend_images(
        image, multiply_gain(texture, shading / NEUTRAL_SHADING * unevenness), alpha
    )


def _find_offset(rng: Generator, canvas: Canvas, mask: Array, placement: Placement) -> Array:
    """Return the eye's position relative to the point that the shape was drawn to cover."""
    if placement == "covering":
        # An off-centre cover keeps its position from revealing the hidden pupil's.
        return rng.normal(0, (0.1, 0.05))
    offset = np.zeros(2)
    step = rotate_points(
        (PLACEMENT_STEP, 0), rng.choice([rng.uniform(0, 360), rng.normal(-110, 35)])
    )
    while measure_coverage(mask, canvas, LEFT_PUPIL + offset) > 0 and np.hypot(*offset) < 2:
        offset += step
    margin = rng.uniform(0, 0.1) if placement == "peeking" else rng.uniform(0.15, 0.6)
    # An eye that is already visible through a finger gap stays centred in it.
    return np.asarray(offset + step / PLACEMENT_STEP * margin * offset.any())


def _sample_opacity(mask: Array, canvas: Canvas, points: Array) -> float:
    x, y = np.rint(canvas.convert_to_pixels(points)).astype(int).T
    return float(mask[y.clip(0, mask.shape[0] - 1), x.clip(0, mask.shape[1] - 1)].mean() / 255)
