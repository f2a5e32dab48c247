"""Glasses, fringes, closed eyelids and open mouths: details that are not covers."""

import cv2
import numpy as np
from numpy.random import Generator

from training.synthesis.canvas import (
    Array,
    Canvas,
    blend_images,
    convert_to_float,
    create_noise,
    create_superellipse,
    fill_color,
    multiply_gain,
    rotate_points,
)
from training.synthesis.textures import generate_color


def draw_glasses(rng: Generator, canvas: Canvas, image: Array, pupils: Array, yaw: float) -> Array:
    """Draw a frame whose size is independent of the IPD, with tinted, reflecting lenses."""
    frame, lenses, glare = (canvas.create_mask() for _ in range(3))
    half_spacing = rng.uniform(0.48, 0.6)
    half_width = half_spacing - rng.uniform(0.07, 0.16)
    outline = create_superellipse(half_width, rng.uniform(0.2, 0.42), rng.uniform(2, 6))
    center = pupils.mean(axis=0) + rng.normal((0.25 * np.sin(np.radians(yaw)), 0.04), (0.012, 0.05))
    tilt, rim_width = rng.normal(0, 1.5), rng.uniform(0.015, 0.1)
    reflection = rotate_points(
        create_superellipse(*rng.uniform(0.03, 0.25, 2), 3), rng.uniform(0, 180)
    )
    reflection += rng.normal(0, 0.15, 2)

    def place_points(points: Array) -> Array:
        return np.asarray(rotate_points(points * (np.cos(np.radians(yaw)), 1), tilt) + center)

    for side in (-1, 1):
        lens_center = np.array([side * half_spacing, 0])
        canvas.fill_polygon(lenses, place_points(outline + lens_center))
        canvas.draw_line(frame, place_points(outline + lens_center), rim_width)
        bridge = np.array([(0, -0.12), (side * (half_spacing - half_width), -0.08)])
        temple = np.array(
            [(side * (half_spacing + half_width), -0.1), (side * rng.uniform(1.1, 1.3), -0.12)]
        )
        canvas.draw_line(frame, place_points(bridge), rim_width)
        canvas.draw_line(frame, place_points(temple), rim_width)
        if rng.random() < 0.5:
            canvas.fill_polygon(glare, place_points(reflection + lens_center))
    lens_alpha = convert_to_float(lenses)
    tint = fill_color(canvas.size, generate_color(rng))
    image = blend_images(image, tint, lens_alpha * rng.uniform(0, 0.25))
    glare_alpha = canvas.blur_image(convert_to_float(glare), rng.uniform(0.01, 0.05)) * lens_alpha
    image = blend_images(
        image, fill_color(canvas.size, rng.uniform(0.75, 1, 3)), glare_alpha * rng.uniform(0.1, 0.6)
    )
    frame_color = generate_color(rng) * rng.choice([0.15, 1])
    return blend_images(
        image, fill_color(canvas.size, frame_color), convert_to_float(frame) * rng.uniform(0.7, 1)
    )


def draw_fringe(rng: Generator, canvas: Canvas, image: Array, pupils: Array) -> Array:
    """Draw hair over the forehead and eyebrows, with stray strands across the eyes."""
    mask = canvas.create_mask()
    center = pupils.mean(axis=0) + np.array([rng.normal(0, 0.08), 0])
    x = np.linspace(-1.12, 1.12, 36)
    hem = (
        rng.uniform(-0.45, -0.14)
        + x * rng.normal(0, 0.1)
        + rng.normal(0, rng.uniform(0, 0.06), len(x))
    )
    crown = np.column_stack([x, -0.5 - 1.1 * np.sqrt(1 - (x / 1.13) ** 2)])
    outline = np.vstack([np.column_stack([x, hem.clip(max=-0.1)]), crown[::-1]])
    canvas.fill_polygon(mask, outline * rng.uniform(0.85, 1.2, 2) + center)
    for root in rng.uniform(-1.1, 1.1, rng.integers(0, 14)):
        strand = np.array([(root, -0.6), (root + rng.normal(0, 0.12), rng.uniform(-0.2, 0.25))])
        canvas.draw_line(mask, strand + center, 0.015, rng.uniform(100, 220))
    color = (
        np.array([1, rng.uniform(0.65, 0.9), rng.uniform(0.45, 0.7)]) * rng.uniform(0.2, 0.85) ** 2
    )
    streaks = cv2.resize(rng.normal(1, 0.25, (4, 70)), canvas.size)
    hair = multiply_gain(fill_color(canvas.size, color), streaks)
    return blend_images(image, hair, canvas.blur_image(convert_to_float(mask), 0.015))


def draw_closed_eyelid(
    rng: Generator, canvas: Canvas, image: Array, pupil: Array, skin_color: Array
) -> Array:
    lid, lashes = canvas.create_mask(), canvas.create_mask()
    canvas.fill_polygon(lid, create_superellipse(0.26, 0.115) + pupil)
    x = np.linspace(-0.22, 0.22, 9)
    lash_line = np.column_stack([x, 0.06 - rng.uniform(0.2, 1.3) * x**2]) + pupil
    canvas.draw_line(lashes, lash_line, rng.uniform(0.025, 0.05))
    skin = fill_color(canvas.size, skin_color * rng.uniform(0.7, 0.92))
    image = blend_images(image, skin, canvas.blur_image(convert_to_float(lid), 0.03))
    return multiply_gain(
        image, 1 - rng.uniform(0.55, 0.85) * canvas.blur_image(convert_to_float(lashes), 0.012)
    )


def draw_open_mouth(rng: Generator, canvas: Canvas, image: Array, corners: Array) -> Array:
    opening = create_superellipse(
        np.ptp(corners[:, 0]) * rng.uniform(0.3, 0.5), rng.uniform(0.04, 0.14)
    )
    opening[:, 1] -= rng.uniform(0, 0.6) * opening[:, 0] ** 2
    mouth, teeth = canvas.create_mask(), canvas.create_mask()
    center = corners.mean(axis=0) + np.array([0, 0.06])
    canvas.fill_polygon(mouth, opening + center)
    canvas.fill_polygon(teeth, opening * (0.85, rng.uniform(0.2, 0.8)) + center - (0, 0.02))
    image = blend_images(image, fill_color(canvas.size, (0.2, 0.07, 0.07)), convert_to_float(mouth))
    enamel = fill_color(canvas.size, np.array([0.9, 0.85, 0.75]) * rng.uniform(0.4, 1))
    return blend_images(image, enamel, convert_to_float(teeth))


def create_face_shading(rng: Generator, canvas: Canvas, pupils: Array, side_light: float) -> Array:
    """Return a gain with side light (0 is even, 1 leaves a side black)."""
    x, y = canvas.create_axes()
    terminator = float(pupils[:, 0].mean()) + rng.normal(0, 0.25) + y * rng.normal(0, 0.25)
    ramp = np.tanh((x - terminator) * float(rng.choice([-1, 1]) * rng.uniform(0.6, 4)))
    gain = 1 - side_light * (0.5 + 0.5 * ramp)
    gain *= 1 + rng.uniform(0, 0.12) * create_noise(rng, canvas.size, int(rng.integers(3, 9)))
    return np.asarray(gain)


def draw_socket_shadows(rng: Generator, canvas: Canvas, image: Array, pupils: Array) -> Array:
    """Darken the eyes as overhead light does."""
    x, y = canvas.create_axes()
    shadow = sum(
        np.exp(-(((x - pupil_x) / 0.35) ** 2)) * np.exp(-(((y - pupil_y) / 0.22) ** 2))
        for pupil_x, pupil_y in pupils.tolist()
    )
    return multiply_gain(image, np.asarray(1 - rng.uniform(0, 0.45) * shadow))
