"""Cluttered rooms, including round objects that resemble a face."""

import cv2
from numpy.random import Generator

from training.synthesis.canvas import Array, Canvas, create_noise, fill_color, multiply_gain
from training.synthesis.textures import (
    create_any_texture,
    crop_photo,
    generate_color,
)

TEXTURE_CANVAS = Canvas(pixels_per_ipd=50, left=-1.5, top=-1.5, right=1.5, bottom=1.5)


def render_room(rng: Generator, size: tuple[int, int], photo_names: tuple[str, ...]) -> Array:
    width, height = size
    room = fill_color(size, 0.45 + 0.4 * generate_color(rng))
    room[round(height * rng.uniform(0.6, 0.85)) :] = generate_color(rng) * 0.7
    for _ in range(rng.integers(5, 14)):
        item_width, item_height = (rng.uniform(0.05, 0.45, 2) * min(size)).astype(int).tolist()
        x, y = rng.integers(width - item_width), rng.integers(height - item_height)
        if rng.random() < 0.4:
            item = crop_photo(rng, (item_width, item_height), photo_names)
        else:
            item = cv2.resize(create_any_texture(rng, TEXTURE_CANVAS), (item_width, item_height))
        room[y : y + item_height, x : x + item_width] = item
    for _ in range(rng.integers(2, 9)):
        center, radius = rng.integers(size), int(rng.integers(12, 60))
        cv2.circle(room, center.tolist(), radius, generate_color(rng).tolist(), -1)
        for offset in rng.normal(0, radius / 3, (rng.integers(0, 5), 2)).astype(int):
            cv2.circle(room, (center + offset).tolist(), radius // 7, (0.1, 0.1, 0.1), -1)
    return multiply_gain(room, 1 + 0.08 * create_noise(rng, size, 4))
