"""Generates new identities from a few subjects, so that a network cannot memorize them."""

import cv2
import numpy as np
from numpy.random import Generator

from training.synthesis.canvas import Array, Canvas, create_noise
from training.synthesis.geometry import get_frontal_points, warp_portrait
from training.synthesis.portraits import EYE_CORNERS, OUTLINE, Portrait, mirror_portrait

TEXTURE_CANVAS = Canvas(pixels_per_ipd=50, left=-2.4, top=-2.2, right=2.4, bottom=3.2)


class IdentityGenerator:
    """Pairs a blend of two subjects' textures with a shape drawn from all subjects' covariance."""

    def __init__(self, portraits: list[Portrait]) -> None:
        portraits = portraits + [mirror_portrait(portrait) for portrait in portraits]
        shapes = np.array([portrait.landmarks for portrait in portraits])
        self._mean_shape = shapes.mean(axis=0)
        self._shape_deviations = shapes - self._mean_shape
        self._textures = [self._warp_to_mean_shape(portrait) for portrait in portraits]
        self._skin_colors = [texture.get_skin_color() for texture in self._textures]
        # Dark skin is a minority of the subjects and the harder case, so it is drawn more often.
        weights = np.array([1 / portrait.get_skin_luma() for portrait in portraits])
        self._probabilities = weights / weights.sum()

    def generate_identity(self, rng: Generator) -> tuple[Portrait, Array]:
        """Return a texture and the landmarks to warp it to."""
        first, second = rng.choice(len(self._textures), 2, p=self._probabilities)
        shape = self._generate_shape(rng)
        if rng.random() < 0.25:
            return self._textures[first], shape
        # The blend is symmetric, as a face is.
        noise = create_noise(rng, TEXTURE_CANVAS.size, int(rng.integers(3, 9)))
        weight = np.clip(0.5 + rng.uniform(0.2, 0.9) * (noise + noise[:, ::-1]), 0, 1)
        skin_gain = (self._skin_colors[first] / self._skin_colors[second]) ** rng.uniform(0.7, 1)
        recolored = cv2.transform(self._textures[second].pixels, np.diag([*skin_gain, 1]))
        pixels = cv2.blendLinear(self._textures[first].pixels, recolored, weight, 1 - weight)
        return Portrait(pixels, TEXTURE_CANVAS, self._mean_shape), shape

    def _generate_shape(self, rng: Generator) -> Array:
        subject_count = len(self._shape_deviations)
        weights = rng.normal(0, 1.05 / np.sqrt(subject_count), subject_count)
        shape: Array = self._mean_shape + np.tensordot(weights, self._shape_deviations, 1)
        shape[EYE_CORNERS.stop :, :2] *= rng.normal(1, (0.012, 0.025))
        shape[OUTLINE, 0] *= rng.normal(1, 0.015)
        return shape

    def _warp_to_mean_shape(self, portrait: Portrait) -> Portrait:
        smoothed = cv2.GaussianBlur(portrait.pixels, (0, 0), 0.6)
        source = Portrait(smoothed, portrait.canvas, portrait.landmarks)
        pixels = warp_portrait(source, get_frontal_points(self._mean_shape), TEXTURE_CANVAS)
        return Portrait(pixels, TEXTURE_CANVAS, self._mean_shape)
