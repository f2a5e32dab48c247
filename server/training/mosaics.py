"""Composes the detector's training images: several small persons in a cluttered room."""

import cv2
import numpy as np
from numpy.random import Generator

from chorong.frame_analysis.crops import Alignment
from chorong.frame_analysis.detection import ANCHOR_STRIDE, EYES, equalize_brightness, resize_image
from chorong.frame_analysis.measurement import IPD_PER_BOX_SIZE
from training.batches import Batch, collate_rows
from training.synthesis.camera import CameraOptions, capture_jpeg
from training.synthesis.canvas import Array
from training.synthesis.identities import IdentityGenerator
from training.synthesis.persons import Person, draw_person
from training.synthesis.rooms import render_room
from training.synthesis.samples import generate_head_options
from training.synthesis.textures import TRAINING_PHOTOS, crop_photo

MOSAIC_SIZE = 128
MOSAICS_PER_BATCH = 6
SUPERSAMPLING = 2
RENDERING_IPD_PX = 22
FACE_CENTER = np.array([0, 0.45])  # in IPDs from the midpoint of the pupils
# Cells per side with the range of IPDs in them; small faces are the ones that the detector misses.
IPD_RANGES_PX = {1: (9, 20), 2: (4.5, 9), 3: (3.5, 5.5)}

_anchor_axis = (np.arange(MOSAIC_SIZE // ANCHOR_STRIDE) + 0.5) * ANCHOR_STRIDE
ANCHORS = np.stack(np.meshgrid(_anchor_axis, _anchor_axis), axis=-1)


def draw_mosaic_batch(rng: Generator, identities: IdentityGenerator) -> Batch:
    return collate_rows([_draw_mosaic(rng, identities) for _ in range(MOSAICS_PER_BATCH)])


def _draw_mosaic(rng: Generator, identities: IdentityGenerator) -> dict[str, Array]:
    size = MOSAIC_SIZE * SUPERSAMPLING
    draw_background = crop_photo if rng.random() < 0.3 else render_room
    image = draw_background(rng, (size, size), TRAINING_PHOTOS)
    labels = {
        "is_face": np.zeros(ANCHORS.shape[:2]),
        "is_labelled": np.ones(ANCHORS.shape[:2]),
        "geometry": np.zeros((*ANCHORS.shape[:2], EYES.stop)),
    }
    cell_count = rng.choice(list(IPD_RANGES_PX))
    for cell in np.ndindex(cell_count, cell_count):
        if rng.random() > 1 / np.sqrt(cell_count):
            continue
        ipd_px = rng.uniform(*IPD_RANGES_PX[cell_count])
        person = Person(
            identity=identities.generate_identity(rng),
            head=generate_head_options(rng),
            position=(cell + rng.uniform((0.35, 0.25), (0.65, 0.5))) * size / cell_count,
            ipd_px=ipd_px * SUPERSAMPLING,
            roll=rng.normal(0, 9),
        )
        pupils, _ = draw_person(rng, image, person, RENDERING_IPD_PX)
        _label_anchors(labels, (pupils + 0.5) / SUPERSAMPLING, ipd_px)
    options = CameraOptions(
        exposure=rng.uniform(0.25, 1.2),
        noise_sigma=rng.uniform(0, 0.015),
        defocus_sigma_px=rng.uniform(0.2, 0.9),
    )
    pixels = cv2.imdecode(
        np.frombuffer(capture_jpeg(rng, image, options), np.uint8), cv2.IMREAD_COLOR_RGB
    )
    reduced = resize_image(pixels, 1 / SUPERSAMPLING)
    return {"crop": equalize_brightness(reduced) / 127.5 - 1, **labels}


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
