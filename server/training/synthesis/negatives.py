"""Mines the detector's false positives in empty rooms, for the face network to reject."""

from collections.abc import Iterator

import numpy as np
from numpy.random import Generator

from chorong.frame_analysis.detection import FaceDetector, extract_square
from chorong.frame_analysis.measurement import IPD_PER_BOX_SIZE
from training.synthesis.canvas import Array, convert_to_bytes, convert_to_float
from training.synthesis.rooms import render_room
from training.synthesis.samples import (
    CAPTURES_PER_HEAD,
    LABEL_TYPE,
    SAMPLE_CANVAS,
    capture_head,
    create_faceless_head,
)
from training.synthesis.textures import TRAINING_PHOTOS, crop_photo

ROOM_SIZE = (448, 448)
MAX_NEGATIVES_PER_ROOM = 12


def generate_negatives(rng: Generator) -> Iterator[tuple[bytes, Array]]:
    """Yield (JPEG, label of LABEL_TYPE) without end."""
    detector = FaceDetector()
    while True:
        if rng.random() < 0.25:
            room = crop_photo(rng, ROOM_SIZE, TRAINING_PHOTOS)
        else:
            room = render_room(rng, ROOM_SIZE, TRAINING_PHOTOS)
        pixels = convert_to_bytes(room)
        for detection in detector.detect_faces(pixels, 160 / ROOM_SIZE[0], min_score=0.06)[
            :MAX_NEGATIVES_PER_ROOM
        ]:
            ipd_px = IPD_PER_BOX_SIZE * detection.size
            top_left = detection.eyes.mean(axis=0) + ipd_px * np.array(
                [SAMPLE_CANVAS.left, SAMPLE_CANVAS.top]
            )
            side = round(ipd_px * (SAMPLE_CANVAS.right - SAMPLE_CANVAS.left))
            image = convert_to_float(extract_square(pixels, np.rint(top_left), side))
            head = create_faceless_head(image)
            for _ in range(CAPTURES_PER_HEAD):
                jpeg, landmarks, ipd_px = capture_head(rng, head)
                yield jpeg, np.array((landmarks, ipd_px, 0, head.coverage, False), LABEL_TYPE)
