"""Surface colours of covers, clothes and furniture."""

import colorsys
from collections.abc import Callable
from functools import cache
from importlib.resources import files

import cv2
import numpy as np
from numpy.random import Generator
from PIL import Image

from training.synthesis.canvas import (
    Array,
    Canvas,
    blend_images,
    convert_to_bytes,
    convert_to_float,
    create_noise,
    create_superellipse,
    fill_color,
    multiply_gain,
    rotate_points,
)
from training.synthesis.portraits import Portrait

TextureFactory = Callable[[Generator, Canvas], Array]

# Photos bundled with scikit-image; none shows a person.
TRAINING_PHOTOS = (
    "coffee.png",
    "motorcycle_left.png",
    "ihc.png",
    "brick.png",
    "grass.png",
    "page.png",
)
HELD_OUT_PHOTOS = ("rocket.jpg", "gravel.png", "coins.png", "text.png", "retina.jpg")


def generate_color(rng: Generator) -> Array:
    kind = rng.choice(4, p=(0.5, 0.18, 0.17, 0.15))
    saturation, value = [
        (rng.uniform(0.1, 0.95), rng.uniform(0.25, 1)),  # any colour
        (rng.uniform(0, 0.4), rng.uniform(0.02, 0.2)),  # near black
        (rng.uniform(0, 0.1), rng.uniform(0.7, 1)),  # near white
        (rng.uniform(0.15, 0.55), rng.uniform(0.35, 0.95)),  # beige to brown
    ][kind]
    hue = rng.uniform(0.02, 0.11) if kind == 3 else rng.random()
    return np.array(colorsys.hsv_to_rgb(hue, saturation, value))


def create_plain_texture(rng: Generator, canvas: Canvas) -> Array:
    return fill_color(canvas.size, generate_color(rng))


def create_stripe_texture(rng: Generator, canvas: Canvas) -> Array:
    """Stripes, checks or plaid."""
    x, y = canvas.create_axes()
    along_x, along_y = (rotate_points((1, 0), rng.uniform(0, 180)) * rng.uniform(10, 55)).tolist()
    wave = np.sin(x * along_x + y * along_y + rng.uniform(0, 7))
    if rng.random() < 0.4:
        cross_wave = np.sin(x * along_y - y * along_x + rng.uniform(0, 7))
        wave = wave * cross_wave if rng.random() < 0.5 else np.maximum(wave, cross_wave) - 0.5
    alpha = np.clip(wave * 4 + rng.uniform(-2, 2), 0, 1)
    return blend_images(create_plain_texture(rng, canvas), create_plain_texture(rng, canvas), alpha)


def create_print_texture(rng: Generator, canvas: Canvas) -> Array:
    """Dots, rings, strokes and polygons, dense around the eyes."""
    pixels = convert_to_bytes(create_plain_texture(rng, canvas))
    palette = [(generate_color(rng) * 255).tolist() for _ in range(rng.integers(1, 6))]
    spacing = rng.uniform(0.14, 0.5)
    axis = np.arange(-1.5, 1.5, spacing)
    centers = rotate_points(
        np.stack(np.meshgrid(axis, axis), -1).reshape(-1, 2), rng.uniform(0, 90)
    )
    centers += rng.normal(0, spacing * rng.choice([0, 0.35]), centers.shape) + rng.normal(0, 0.2, 2)
    radius = max(1, round(spacing * rng.uniform(0.14, 0.42) * canvas.pixels_per_ipd))
    motif = rng.choice(["dot", "ring", "stroke", "polygon"], p=(0.45, 0.15, 0.15, 0.25))
    vertices = rng.normal(0, radius, (len(centers), 4, 2)).astype(np.int32)
    for index, center in enumerate(canvas.convert_to_pixels(centers).astype(np.int32)):
        color = palette[index % len(palette)]
        if motif in ("dot", "ring"):
            cv2.circle(pixels, center.tolist(), radius, color, -1)
        if motif == "ring":
            cv2.circle(pixels, center.tolist(), radius // 2, palette[index % len(palette) - 1], -1)
        if motif == "stroke":
            cv2.polylines(
                pixels, [center + vertices[index]], isClosed=False, color=color, thickness=2
            )
        if motif == "polygon":
            cv2.fillPoly(pixels, [center + vertices[index]], color)
    return convert_to_float(pixels)


def create_mottled_texture(rng: Generator, canvas: Canvas) -> Array:
    texture = create_plain_texture(rng, canvas)
    for _ in range(rng.integers(1, 3)):
        noise = create_noise(rng, canvas.size, int(rng.integers(6, 50)))
        alpha = np.clip(noise * rng.uniform(0.2, 4) + rng.uniform(-1, 0.5), 0, 1)
        texture = blend_images(texture, create_plain_texture(rng, canvas), alpha)
    return texture


def create_photo_texture(
    rng: Generator, canvas: Canvas, photo_names: tuple[str, ...] = TRAINING_PHOTOS
) -> Array:
    photo = crop_photo(rng, canvas.size, photo_names)
    if rng.random() < 0.5:
        return photo
    return cv2.transform(photo, np.diag(rng.uniform(0.4, 1.3, 3))[rng.permutation(3)])


def create_star_texture(rng: Generator, canvas: Canvas) -> Array:
    """Five-pointed stars with a cartoon animal's head over each eye position."""
    stars, heads, features = (canvas.create_mask() for _ in range(3))
    star = np.array([rotate_points((0, -0.1 if i % 2 else -0.04), 36 * i) for i in range(10)])
    for center in rng.uniform(-1.2, 1.2, (60, 2)):
        canvas.fill_polygon(stars, rotate_points(star, rng.uniform(0, 72)) + center)
    for center in rng.normal([(-0.5, 0), (0.5, 0)], 0.15):
        for x, y, radius in [(0, 0, 0.17), (-0.14, -0.14, 0.07), (0.14, -0.14, 0.07)]:
            canvas.fill_polygon(heads, create_superellipse(radius, radius) + center + (x, y))
        for offset in [(-0.07, -0.03), (0.07, -0.03), (0, 0.06)]:
            canvas.fill_polygon(features, create_superellipse(0.02, 0.02) + center + offset)
    texture = create_plain_texture(rng, canvas)
    for mask in (stars, heads):
        texture = blend_images(texture, create_plain_texture(rng, canvas), convert_to_float(mask))
    return multiply_gain(texture, 1 - 0.9 * convert_to_float(features))


def create_skin_texture(rng: Generator, canvas: Canvas, portrait: Portrait) -> Array:
    """The subject's own cheek, magnified and tiled, in the range of tones that a hand has."""
    cheek = portrait.get_cheek()
    scale = canvas.pixels_per_ipd / portrait.canvas.pixels_per_ipd * rng.uniform(1.5, 5)
    transform = cv2.getRotationMatrix2D((0, 0), rng.uniform(0, 360), scale)
    transform[:, 2] = rng.uniform(0, canvas.size)
    tiles = cv2.warpAffine(cheek, transform, canvas.size, borderMode=cv2.BORDER_REFLECT)
    flat = fill_color(canvas.size, portrait.get_skin_color())
    detail = rng.choice([0, rng.uniform(0.3, 1)], p=(0.2, 0.8))
    texture = cv2.addWeighted(convert_to_float(tiles), detail, flat, 1 - detail, 0)
    return cv2.transform(texture, np.diag(rng.uniform(0.8, 1.2) * rng.normal(1, 0.025, 3)))


def crop_photo(rng: Generator, size: tuple[int, int], photo_names: tuple[str, ...]) -> Array:
    photo = _load_photo(str(rng.choice(photo_names)))
    scale = max(size) / max(photo.shape) * rng.uniform(1, 5)
    center = rng.uniform(0.2, 0.8, 2) * photo.shape[1::-1]
    transform = cv2.getRotationMatrix2D(center.tolist(), rng.uniform(0, 360), scale)
    transform[:, 2] += np.divide(size, 2) - center
    return convert_to_float(cv2.warpAffine(photo, transform, size, borderMode=cv2.BORDER_REFLECT))


@cache
def _load_photo(name: str) -> Array:
    with (files("skimage.data") / name).open("rb") as photo:
        return np.asarray(Image.open(photo).convert("RGB"))


PATTERN_FACTORIES: tuple[TextureFactory, ...] = (
    create_stripe_texture,
    create_print_texture,
    create_print_texture,
    create_mottled_texture,
    create_photo_texture,
)


def create_pattern_texture(rng: Generator, canvas: Canvas) -> Array:
    return PATTERN_FACTORIES[rng.integers(len(PATTERN_FACTORIES))](rng, canvas)


def create_any_texture(rng: Generator, canvas: Canvas) -> Array:
    return (create_plain_texture if rng.random() < 0.4 else create_pattern_texture)(rng, canvas)
