"""Composes the detector's training images: several samples, reduced, over a cluttered room."""

import cv2
import numpy as np
from numpy.random import Generator

from chorong.frame_analysis.crops import Alignment
from chorong.frame_analysis.detection import ANCHOR_STRIDE, EYES, equalize_brightness, resize_image
from chorong.frame_analysis.measurement import IPD_PER_BOX_SIZE
from training.batches import Batch, SampleSet, collate_rows
from training.synthesis.canvas import Array, convert_to_bytes
from training.synthesis.rooms import render_room
from training.synthesis.textures import TRAINING_PHOTOS, crop_photo

MOSAIC_SIZE = 128
MOSAICS_PER_BATCH = 6
FACE_CENTER = np.array([0, 0.45])  # in IPDs from the midpoint of the pupils
# Cells per side, with their probability: small faces are the ones that the detector misses.
GRID_PROBABILITIES = {1: 0.25, 2: 0.2, 3: 0.25, 4: 0.3}

_anchor_axis = (np.arange(MOSAIC_SIZE // ANCHOR_STRIDE) + 0.5) * ANCHOR_STRIDE
ANCHORS = np.stack(np.meshgrid(_anchor_axis, _anchor_axis), axis=-1)


def draw_mosaic_batch(rng: Generator, samples: SampleSet) -> Batch:
    return collate_rows([_draw_mosaic(rng, samples) for _ in range(MOSAICS_PER_BATCH)])


def _draw_mosaic(rng: Generator, samples: SampleSet) -> dict[str, Array]:
    draw_background = crop_photo if rng.random() < 0.3 else render_room
    background = draw_background(rng, (2 * MOSAIC_SIZE,) * 2, TRAINING_PHOTOS)
    image = resize_image(convert_to_bytes(background * rng.uniform(0.3, 1.1)), 0.5)
    labels = {
        "is_face": np.zeros(ANCHORS.shape[:2]),
        "is_labelled": np.ones(ANCHORS.shape[:2]),
        "geometry": np.zeros((*ANCHORS.shape[:2], EYES.stop)),
    }
    cell_count = rng.choice(list(GRID_PROBABILITIES), p=list(GRID_PROBABILITIES.values()))
    cell_size = MOSAIC_SIZE // cell_count
    for cell in np.ndindex(cell_count, cell_count):
        if cell_count > 1 and rng.random() < 0.35:
            continue
        sample, label = samples.draw_sample(rng)
        scale = cell_size * rng.uniform(0.45, 1) / len(sample)
        top_left = np.multiply(cell, cell_size) + rng.uniform(0, cell_size - scale * len(sample), 2)
        image, transform = _paste_sample(rng, image, resize_image(sample, scale), top_left)
        if label["is_face"]:
            pupils = ((label["pupils"] + 0.5) * scale - 0.5) @ transform[:, :2].T + transform[:, 2]
            _label_anchors(labels, pupils + 0.5, label["frontal_ipd_px"] * scale)
    return {"crop": equalize_brightness(image) / 127.5 - 1, **labels}


def _paste_sample(
    rng: Generator, image: Array, sample: Array, top_left: Array
) -> tuple[Array, Array]:
    """Blend in the rolled sample with a soft edge; return the image and the transform used."""
    size = len(sample)
    transform = cv2.getRotationMatrix2D((size / 2, size / 2), rng.normal(0, 9), 1)
    transform[:, 2] += top_left
    ramp = np.clip((1 - abs(np.linspace(-1, 1, size, dtype=np.float32))) * rng.uniform(4, 8), 0, 1)
    alpha = cv2.warpAffine(np.outer(ramp, ramp), transform, image.shape[:2])
    moved = cv2.warpAffine(sample, transform, image.shape[:2], flags=cv2.INTER_CUBIC)
    return cv2.blendLinear(moved, image, alpha, 1 - alpha), transform


def _label_anchors(labels: dict[str, Array], pupils: Array, ipd_px: float) -> None:
    center = Alignment.from_pupils(pupils).convert_to_image(FACE_CENTER)
    distances = np.linalg.norm(ANCHORS - center, axis=-1)
    is_face = distances < max(0.75 * ANCHOR_STRIDE, 0.3 * ipd_px)
    # Anchors at the face's rim are neither positive nor negative.
    labels["is_labelled"][(distances < 0.6 * ipd_px + ANCHOR_STRIDE / 2) & ~is_face] = 0
    labels["is_face"][is_face] = 1
    anchors = ANCHORS[is_face]
    sizes = np.full_like(anchors, ipd_px / IPD_PER_BOX_SIZE)
    labels["geometry"][is_face] = np.hstack(
        [center - anchors, sizes, pupils[0] - anchors, pupils[1] - anchors]
    )
