"""Reads sample shards and cuts randomly misaligned crops from them."""

from pathlib import Path

import cv2
import numpy as np
import torch
from numpy.random import Generator
from torch import Tensor

from chorong.frame_analysis.crops import EYE_LAYOUT, FACE_LAYOUT, Alignment, extract_crop
from training.synthesis.canvas import Array, rotate_points
from training.synthesis.portraits import MIRRORED_ROWS, PUPILS

BATCH_SIZE = 128
Batch = dict[str, Tensor]


class SampleSet:
    def __init__(self, samples_directory: Path) -> None:
        self._jpegs: list[Array] = []
        labels = []
        for path in sorted(samples_directory.glob("shard_*.npz")):
            with np.load(path) as shard:
                self._jpegs += np.split(shard["jpeg_bytes"], np.cumsum(shard["jpeg_sizes"])[:-1])
                labels.append(shard["labels"])
        self._labels = np.concatenate(labels)

    def draw_sample(self, rng: Generator) -> tuple[Array, Array]:
        index = rng.integers(len(self._jpegs))
        return cv2.imdecode(self._jpegs[index], cv2.IMREAD_COLOR_RGB), self._labels[index]


def draw_face_batch(rng: Generator, samples: SampleSet) -> Batch:
    rows = []
    for _ in range(BATCH_SIZE):
        image, label = samples.draw_sample(rng)
        is_mirrored = bool(rng.integers(2))
        # The first pass starts from the detector's keypoints, the later ones from an estimate.
        severity = 2.2 if rng.random() < 0.3 else 1.0
        exact = Alignment.from_pupils(label["landmarks"][PUPILS].astype(float))
        alignment = Alignment(
            exact.origin + rng.normal(0, 0.07 * severity * exact.ipd_px, 2),
            _perturb_axis(rng, exact.x_axis, severity),
            is_mirrored,
        )
        direction = -1 if is_mirrored else 1
        landmarks = label["landmarks"][MIRRORED_ROWS] if is_mirrored else label["landmarks"]
        rows.append(
            {
                "crop": extract_crop(image, alignment, FACE_LAYOUT),
                "landmarks": alignment.convert_from_image(landmarks),
                "log_frontal_ipd": np.log(label["frontal_ipd_px"] / alignment.ipd_px),
                "yaw_radians": np.radians(label["yaw"]) * direction,
                "coverage": label["coverage"][::direction],
                "is_face": label["is_face"],
            }
        )
    return collate_rows(rows)


def draw_eye_batch(rng: Generator, samples: SampleSet) -> Batch:
    rows: list[dict[str, Array]] = []
    while len(rows) < BATCH_SIZE:
        image, label = samples.draw_sample(rng)
        if not label["is_face"]:
            continue
        exact = Alignment.from_pupils(label["landmarks"][PUPILS].astype(float))
        for eye_index, pupil in enumerate(label["landmarks"][PUPILS]):
            offset_sigma = 0.12 if rng.random() < 0.15 else 0.05
            alignment = Alignment(
                pupil + rng.normal(0, offset_sigma * exact.ipd_px, 2),
                _perturb_axis(rng, exact.x_axis, severity=1.3),
                is_mirrored=eye_index == 1,
            )
            rows.append(
                {
                    "crop": extract_crop(image, alignment, EYE_LAYOUT),
                    "landmarks": alignment.convert_from_image(pupil[None]),
                    "coverage": label["coverage"][eye_index],
                }
            )
    return collate_rows(rows)


def _perturb_axis(rng: Generator, axis: Array, severity: float) -> Array:
    return rotate_points(axis * rng.lognormal(0, 0.07 * severity), rng.normal(0, 4 * severity))


def collate_rows(rows: list[dict[str, Array]]) -> Batch:
    batch = {
        key: torch.from_numpy(np.array([row[key] for row in rows], np.float32)) for key in rows[0]
    }
    batch["crop"] = batch["crop"].permute(0, 3, 1, 2)
    return batch
