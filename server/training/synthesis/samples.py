"""Draws labelled training samples: small JPEG images around a head, or around no head."""

from collections.abc import Iterator

import cv2
import numpy as np
from numpy.random import Generator

from training.synthesis.camera import CameraOptions, capture_jpeg
from training.synthesis.canvas import Array, Canvas
from training.synthesis.covers import (
    Cover,
    Placement,
    create_cover_texture,
    paint_cover,
    place_cover,
)
from training.synthesis.heads import Head, HeadOptions, render_head
from training.synthesis.identities import IdentityGenerator
from training.synthesis.portraits import LANDMARK_COUNT, Portrait
from training.synthesis.textures import create_any_texture, create_plain_texture

SAMPLE_CANVAS = Canvas(pixels_per_ipd=42, left=-2, top=-1.6, right=2, bottom=2.4)
CAPTURES_PER_HEAD = 2
NOMINAL_PUPILS = np.array([(-0.5, 0.0), (0.5, 0.0)])
LABEL_TYPE = np.dtype(
    [
        ("landmarks", np.float32, (LANDMARK_COUNT, 2)),
        ("frontal_ipd_px", np.float32),
        ("yaw", np.float32),
        ("coverage", np.float32, (2,)),
        ("is_face", np.bool_),
    ]
)
STYLE_PROBABILITIES = {
    "hand": 0.31,
    "fist": 0.08,
    "plain patch": 0.1,
    "skin-tone patch": 0.06,
    "patterned patch": 0.17,
    "spoon": 0.08,
    "paper": 0.07,
    "irregular object": 0.07,
    "compound object": 0.06,
}
# The placements on a first, random eye and on the other eye.
PLACEMENT_PROBABILITIES: dict[tuple[Placement, ...], float] = {
    (): 0.16,
    ("covering",): 0.52,
    ("covering", "covering"): 0.05,
    ("covering", "peeking"): 0.03,
    ("covering", "beside"): 0.03,
    ("peeking",): 0.15,
    ("beside",): 0.06,
}


def generate_samples(
    rng: Generator, identities: IdentityGenerator
) -> Iterator[tuple[bytes, Array]]:
    """Yield (JPEG, label of LABEL_TYPE) without end."""
    while True:
        identity = identities.generate_identity(rng)
        options = generate_head_options(rng)
        is_face = rng.random() > 0.05
        if is_face:
            background = (create_any_texture if rng.random() < 0.6 else create_plain_texture)(
                rng, SAMPLE_CANVAS
            )
            head = render_head(rng, SAMPLE_CANVAS, background, identity, options)
        else:
            head = _render_clutter(rng, identity[0])
        for _ in range(CAPTURES_PER_HEAD):
            jpeg, landmarks, ipd_px = capture_head(rng, head)
            label = (landmarks, ipd_px, options.yaw, head.coverage, is_face)
            yield jpeg, np.array(label, LABEL_TYPE)


def _generate_cover(rng: Generator, eye_index: int, placement: Placement) -> Cover:
    style_name = rng.choice(list(STYLE_PROBABILITIES), p=list(STYLE_PROBABILITIES.values()))
    return Cover(str(style_name), eye_index, placement)


def generate_head_options(rng: Generator) -> HeadOptions:
    scenario = rng.choice(len(PLACEMENT_PROBABILITIES), p=list(PLACEMENT_PROBABILITIES.values()))
    first_eye = int(rng.integers(2))
    placements = enumerate(list(PLACEMENT_PROBABILITIES)[scenario])
    closed_eyes = [(), (0,), (1,), (0, 1)][rng.choice(4, p=(0.96, 0.01, 0.01, 0.02))]
    return HeadOptions(
        covers=tuple(
            _generate_cover(rng, first_eye ^ index, placement) for index, placement in placements
        ),
        has_glasses=rng.random() < 0.28,
        has_fringe=rng.random() < 0.2,
        closed_eye_indices=closed_eyes,
        child_strength=max(0, rng.uniform(-0.6, 1.1)),
        smile_strength=max(-0.2, rng.uniform(-1.2, 1.1)),
        eye_opening=rng.uniform(0.5, 0.9) if rng.random() < 0.2 else rng.uniform(0.88, 1.12),
        side_light=rng.uniform(0.3, 0.8) if rng.random() < 0.25 else rng.uniform(0, 0.3),
        yaw=rng.uniform(-38, 38) if rng.random() < 0.25 else rng.normal(0, 6),
        pitch=rng.normal(0, 6),
    )


def _render_clutter(rng: Generator, portrait: Portrait) -> Head:
    """Render hands and objects, but no face, as the detector's false positives show."""
    image = create_any_texture(rng, SAMPLE_CANVAS)
    for _ in range(rng.integers(0, 5)):
        cover = _generate_cover(rng, int(rng.integers(2)), "covering")
        shape = place_cover(rng, SAMPLE_CANVAS, cover, NOMINAL_PUPILS + rng.normal((0, 0.3), 0.6))
        texture = create_cover_texture(rng, SAMPLE_CANVAS, cover, portrait)
        image = paint_cover(rng, SAMPLE_CANVAS, image, shape, texture)
    return create_faceless_head(image)


def create_faceless_head(image: Array) -> Head:
    """Its pupils only position the crop; no loss reads its landmarks or coverage."""
    return Head(image, np.resize(NOMINAL_PUPILS, (LANDMARK_COUNT, 2)), (0.5, 0.5))


def capture_head(rng: Generator, head: Head) -> tuple[bytes, Array, float]:
    """Return a JPEG at a random resolution, its landmarks and its frontal IPD."""
    source_size = SAMPLE_CANVAS.size[0]
    size = round(source_size * min(1, max(0.25, rng.lognormal(np.log(0.58), 0.33))))
    scale = size / source_size
    ipd_px = SAMPLE_CANVAS.pixels_per_ipd * scale
    image = cv2.resize(head.image, (size, size), interpolation=cv2.INTER_AREA)
    # Gamma and saturation stand for other skin tones, tone curves and colour rendition.
    image = cv2.pow(np.maximum(image, 1e-4), rng.lognormal(-0.03, 0.17))
    saturation = 0 if rng.random() < 0.02 else rng.uniform(0.65, 1.35)
    image = cv2.transform(image, saturation * np.eye(3) + (1 - saturation) / 3)
    is_dim = rng.random() < 0.25
    options = CameraOptions(
        exposure=rng.uniform(0.25, 0.6) if is_dim else rng.uniform(0.6, 1.3),
        noise_sigma=rng.uniform(0.004, 0.024) if is_dim else rng.uniform(0, 0.02),
        defocus_sigma_px=rng.uniform(0.2, 0.7) if rng.random() < 0.8 else rng.uniform(0.6, 1.1),
        motion_blur_px=rng.uniform(0.05, 0.25) * ipd_px if rng.random() < 0.15 else 0,
        veiling_glare=max(0, rng.uniform(-0.3, 0.15)),
        jpeg_quality=int(rng.integers(35, 70) if rng.random() < 0.2 else rng.integers(70, 96)),
    )
    landmarks = (SAMPLE_CANVAS.convert_to_pixels(head.landmarks) + 0.5) * scale - 0.5
    return capture_jpeg(rng, image, options), landmarks, ipd_px
