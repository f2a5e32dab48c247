"""Outlines and shading of objects that cover the left eye, at (0.5, 0)."""

from dataclasses import dataclass

import numpy as np
from numpy.random import Generator

from training.synthesis.canvas import Array, Canvas, create_superellipse, rotate_points

LEFT_PUPIL = np.array([0.5, 0.0])
NEUTRAL_SHADING = 200


@dataclass(frozen=True)
class CoverShape:
    """mask is the opacity in bytes; shading is the brightness, NEUTRAL_SHADING for gain 1."""

    mask: Array
    shading: Array


def create_empty_shape(canvas: Canvas) -> CoverShape:
    return CoverShape(canvas.create_mask(), canvas.create_mask(NEUTRAL_SHADING))


def draw_patch(rng: Generator, canvas: Canvas) -> CoverShape:
    """An adhesive patch, or a fabric one with a strap."""
    shape = create_empty_shape(canvas)
    outline = create_superellipse(
        rng.uniform(0.28, 0.58), rng.uniform(0.2, 0.5), rng.uniform(1.8, 4)
    )
    outline[:, 1] *= 1 + outline[:, 0] * rng.uniform(0, 0.5)
    outline = rotate_points(outline, rng.normal(0, 15))
    center = LEFT_PUPIL + rng.normal((0.03, 0), 0.05)
    if rng.random() < 0.35:
        strap = np.array(
            [(-1.1, rng.uniform(-1, -0.3)), center - (0, 0.15), (1.2, rng.normal(0, 0.2))]
        )
        strap_width = rng.uniform(0.02, 0.1)
        canvas.draw_line(shape.mask, strap, strap_width)
        canvas.draw_line(shape.shading, strap, strap_width + 0.03, rng.uniform(20, 200))
    _draw_plate(rng, canvas, shape, outline, center)
    return shape


def draw_spoon(rng: Generator, canvas: Canvas) -> CoverShape:
    """A spoon or an occluder paddle, with a specular highlight."""
    shape = create_empty_shape(canvas)
    angle = rng.uniform(-85, 20)
    center = LEFT_PUPIL + rng.normal((0.03, 0), 0.05)
    _draw_limb(
        rng, canvas, shape, rotate_points([(0, 0), (0, 3)], angle) + center, rng.uniform(0.08, 0.25)
    )
    half_width = rng.uniform(0.28, 0.55)
    outline = rotate_points(
        create_superellipse(half_width, half_width * rng.uniform(1, 1.5)), angle
    )
    _draw_plate(rng, canvas, shape, outline, center)
    if rng.random() < 0.7:
        for brightness in (rng.uniform(60, 200), 255):
            reflection = outline * rng.uniform(0.1, 0.55, 2) + center + rng.normal(0, 0.1, 2)
            canvas.fill_polygon(shape.shading, reflection, brightness)
    return shape


def draw_paper(rng: Generator, canvas: Canvas) -> CoverShape:
    """A card or a folded sheet."""
    shape = create_empty_shape(canvas)
    half_width, half_height = rng.uniform(0.33, 0.9), rng.uniform(0.3, 1.1)
    outline = rotate_points(create_superellipse(half_width, half_height, 30), rng.normal(0, 14))
    offset = (half_width - rng.uniform(0.3, 0.55), rng.uniform(-0.5, 1) * (half_height - 0.25))
    _draw_plate(rng, canvas, shape, outline, LEFT_PUPIL + offset)
    for _ in range(rng.integers(0, 4)):
        fold = LEFT_PUPIL + rng.normal(0, 0.7, (2, 2))
        canvas.draw_line(shape.shading, fold, rng.uniform(0.02, 0.2), rng.uniform(140, 220))
    return shape


def draw_irregular_object(rng: Generator, canvas: Canvas) -> CoverShape:
    shape = create_empty_shape(canvas)
    vertex_count = rng.integers(5, 14)
    angles = np.linspace(0, 2 * np.pi, vertex_count, endpoint=False) + rng.uniform(0, 7)
    radii = rng.uniform(0.35, 0.9) * rng.uniform(0.7, 1.3, vertex_count)
    outline = np.column_stack([np.cos(angles), np.sin(angles)]) * radii[:, None]
    center = LEFT_PUPIL + rng.normal((radii.mean() / 2 - 0.15, 0), 0.1)
    _draw_plate(rng, canvas, shape, np.vstack([outline, outline[:1]]), center)
    return shape


def draw_compound_object(rng: Generator, canvas: Canvas) -> CoverShape:
    """Overlapping tubes and plates, whose inner edges can resemble an eye's."""
    shape = create_empty_shape(canvas)
    center = LEFT_PUPIL + rng.normal((0.15, 0.05), 0.08)
    for _ in range(rng.integers(2, 7)):
        ends = center + rng.normal((0.1, 0.1), (0.25, 0.45), (2, 2))
        if rng.random() < 0.7:
            _draw_limb(rng, canvas, shape, ends, rng.uniform(0.15, 0.9), rng.uniform(0.05, 0.7))
        else:
            outline = create_superellipse(*rng.uniform(0.08, 0.5, 2), rng.uniform(1.2, 5))
            _draw_plate(rng, canvas, shape, rotate_points(outline, rng.uniform(0, 180)), ends[0])
    return shape


def draw_plush_toy(rng: Generator, canvas: Canvas) -> CoverShape:
    shape = create_empty_shape(canvas)
    center = LEFT_PUPIL + rng.normal((0.15, 0.05), 0.07)
    for x, y, width in [(0.3, 1.1, 1.3), (-0.3, -0.5, 0.35), (0.4, -0.5, 0.35), (0, 0, 1.1)]:
        _draw_limb(rng, canvas, shape, center + np.array([(x, y), (x, y + 0.05)]), width)
    return shape


def draw_sleeve(rng: Generator, canvas: Canvas) -> CoverShape:
    """A mitten or a sleeve pulled over the hand, with wrinkles."""
    shape = create_empty_shape(canvas)
    angle = rng.uniform(-70, 0)
    center = LEFT_PUPIL + rng.normal((0.15, 0), 0.07)
    _draw_limb(
        rng,
        canvas,
        shape,
        rotate_points([(0, -0.1), (0, 4)], angle) + center,
        rng.uniform(0.95, 1.25),
    )
    for y in rng.uniform(-0.4, 2, 8):
        wrinkle = rotate_points(rng.normal([(-0.4, y), (0, y), (0.4, y)], 0.08), angle) + center
        canvas.draw_line(shape.shading, wrinkle, 0.04, rng.uniform(120, 180))
    return shape


def draw_hand(rng: Generator, canvas: Canvas, finger_gap: float = 0) -> CoverShape:
    """A flat hand. A positive finger_gap parts the middle and ring fingers over the pupil."""
    shape = create_empty_shape(canvas)
    scale, angle = rng.uniform(0.75, 1.15), rng.choice([rng.normal(-10, 20), rng.uniform(-110, 25)])
    # Hand coordinates: the knuckles lie on y = 0 and the fingers point to negative y.
    anchor_y = rng.uniform(-0.85, 0.7 if angle > -45 else -0.3)
    anchor = (0, rng.uniform(-0.75, -0.45)) if finger_gap else (rng.uniform(-0.35, 0.1), anchor_y)

    def place_points(points: Array | list[tuple[float, float]]) -> Array:
        return np.asarray(rotate_points((np.asarray(points) - anchor) * scale, angle) + LEFT_PUPIL)

    contrast = rng.choice([0, rng.uniform(0.05, 0.55)], p=(0.1, 0.9))
    if rng.random() < 0.85:
        _draw_limb(
            rng,
            canvas,
            shape,
            place_points([(0, 1.1), (rng.normal(0.3, 0.6), 5)]),
            0.85 * scale,
            contrast,
        )
    thumb = place_points([(0.4, 0.9), (rng.uniform(0.75, 1.2), rng.uniform(-0.2, 0.4))])
    _draw_limb(rng, canvas, shape, thumb, 0.33 * scale, contrast)
    _draw_limb(rng, canvas, shape, place_points([(0, 0.25), (0, 0.75)]), 1.22 * scale, contrast)
    spread, finger_width = rng.uniform(-0.08, 0.06), rng.uniform(0.28, 0.35) * scale
    length = rng.uniform(0.85, 1.25)
    for x, relative_length in [(-0.45, 0.8), (0.45, 0.92), (-0.15, 0.96), (0.15, 1.0)]:
        tip = np.array([x * (1 + spread) + np.sign(x) * finger_gap, -length * relative_length])
        base = np.array([x, 0.05])
        joint = (base + tip) / 2 + rng.normal(0, 0.01, 2)
        _draw_limb(
            rng, canvas, shape, place_points(np.array([base, joint, tip])), finger_width, contrast
        )
        crease = place_points(joint + np.array([(-0.08, 0), (0.08, 0)]))
        canvas.draw_line(
            shape.shading, crease, 0.03, NEUTRAL_SHADING * (1 - contrast * rng.uniform(0, 0.6))
        )
        nail = place_points(create_superellipse(0.08, 0.1) + tip)
        canvas.fill_polygon(shape.shading, nail, NEUTRAL_SHADING * (1 + contrast / 2))
    # The back of the hand hides the fingers' rounded bases.
    canvas.fill_polygon(
        shape.shading,
        place_points(create_superellipse(0.52, 0.25, 4) + np.array([0, 0.22])),
        NEUTRAL_SHADING,
    )
    return shape


def draw_fist(rng: Generator, canvas: Canvas) -> CoverShape:
    shape = create_empty_shape(canvas)
    scale, contrast = rng.uniform(0.7, 1.15), rng.uniform(0.05, 0.55)
    center = LEFT_PUPIL + rng.normal((0.12, 0.08), 0.08)
    forearm = rotate_points([(0, 0.3), (0, 4)], rng.uniform(-65, 10)) + center
    _draw_limb(rng, canvas, shape, forearm, 0.8 * scale, contrast)
    _draw_limb(rng, canvas, shape, center + np.array([(0, 0), (0.03, 0.15)]), 1.1 * scale, contrast)
    angle = rng.uniform(-110, 40)
    for x in (-0.4, -0.14, 0.14, 0.4):
        finger = np.array([(x, rng.uniform(-0.2, 0.2)), (x, -0.45 + 0.3 * abs(x))]) * scale
        _draw_limb(rng, canvas, shape, rotate_points(finger, angle) + center, 0.3 * scale, contrast)
    return shape


def _draw_plate(
    rng: Generator, canvas: Canvas, shape: CoverShape, outline: Array, center: Array
) -> None:
    """Draw a flat object with an optional rim and an optional inner pad."""
    canvas.fill_polygon(shape.mask, outline + center)
    canvas.fill_polygon(shape.shading, outline + center, NEUTRAL_SHADING)
    if rng.random() < 0.5:
        canvas.draw_line(
            shape.shading, outline + center, rng.uniform(0.03, 0.14), rng.uniform(50, 255)
        )
    if rng.random() < 0.3:
        canvas.fill_polygon(
            shape.shading, outline * rng.uniform(0.4, 0.8) + center, rng.uniform(150, 245)
        )


def _draw_limb(
    rng: Generator,
    canvas: Canvas,
    shape: CoverShape,
    points: Array,
    width: float,
    contrast: float = 0.3,
) -> None:
    """Draw a rounded tube along points whose edge is darker than its axis by contrast."""
    canvas.draw_line(shape.mask, points, width)
    brightness = NEUTRAL_SHADING * (1 + contrast * rng.normal(0, 0.08))
    for relative_width, darkening in [(1, 1), (0.8, 0.45), (0.6, 0.15), (0.3, -0.05)]:
        canvas.draw_line(
            shape.shading, points, width * relative_width, brightness * (1 - contrast * darkening)
        )
