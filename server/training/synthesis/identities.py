"""Generates new identities from a few subjects, so that a network cannot memorize them."""

import cv2
import numpy as np
from numpy.random import Generator

from training.synthesis.canvas import Array, Canvas, create_noise
from training.synthesis.geometry import get_frontal_points, warp_portrait
from training.synthesis.portraits import (
    EYE_CORNERS,
    OUTLINE,
    PUPILS,
    Portrait,
    mirror_landmarks,
    mirror_portrait,
)

TEXTURE_CANVAS = Canvas(pixels_per_ipd=50, left=-2.4, top=-2.2, right=2.4, bottom=3.2)
# The probabilities that a texture blends 1, 2, 3 or 4 subjects.
SOURCE_COUNT_PROBABILITIES = (0.12, 0.28, 0.35, 0.25)
PROPORTION_GAIN = 1.2


class IdentityGenerator:
    """Pairs a blend of subjects' textures with a shape drawn from all subjects' covariance."""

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
        source_count = rng.choice(len(SOURCE_COUNT_PROBABILITIES), p=SOURCE_COUNT_PROBABILITIES) + 1
        first, *others = rng.choice(len(self._textures), source_count, p=self._probabilities)
        pixels = self._textures[first].pixels
        for other in others:
            skin_gain = (self._skin_colors[first] / self._skin_colors[other]) ** rng.uniform(0.7, 1)
            recolored = cv2.transform(self._textures[other].pixels, np.diag([*skin_gain, 1]))
            # The blend is symmetric, as a face is.
            noise = create_noise(rng, TEXTURE_CANVAS.size, int(rng.integers(4, 12)))
            weight = np.clip(0.4 + rng.uniform(0.2, 1.2) * (noise + noise[:, ::-1]), 0, 1)
            pixels = cv2.blendLinear(recolored, pixels, weight, 1 - weight)
        texture = Portrait(_vary_contrast(rng, pixels), TEXTURE_CANVAS, self._mean_shape)
        return texture, self._generate_shape(rng)

    def _generate_shape(self, rng: Generator) -> Array:
        """Exaggerate proportions but not asymmetry, to make symmetry the main cue to the IPD."""
        subject_count = len(self._shape_deviations)
        weights = rng.normal(0, 1 / np.sqrt(subject_count), subject_count)
        deviation = np.tensordot(weights, self._shape_deviations, 1)
        proportions = deviation * (PROPORTION_GAIN - 1)
        proportions[PUPILS.stop :, :2] += rng.normal(0, 0.012, (len(deviation) - PUPILS.stop, 2))
        shape: Array = self._mean_shape + deviation
        shape += (proportions + mirror_landmarks(proportions)) / 2

        # A face is larger or smaller around the same IPD; its eyes grow about their pupils.
        face_scale = rng.normal(1, 0.024) * rng.normal(1, (0.012, 0.02))
        eye_centers = np.tile(shape[PUPILS, :2], (2, 1))
        shape[EYE_CORNERS, :2] = eye_centers + (shape[EYE_CORNERS, :2] - eye_centers) * face_scale
        shape[EYE_CORNERS.stop :, :2] *= face_scale
        shape[OUTLINE, 0] *= rng.normal(1, 0.015)
        return shape

    def _warp_to_mean_shape(self, portrait: Portrait) -> Portrait:
        smoothed = cv2.GaussianBlur(portrait.pixels, (0, 0), 0.6)
        source = Portrait(smoothed, portrait.canvas, portrait.landmarks)
        pixels = warp_portrait(source, get_frontal_points(self._mean_shape), TEXTURE_CANVAS)
        return Portrait(pixels, TEXTURE_CANVAS, self._mean_shape)


def _vary_contrast(rng: Generator, pixels: Array) -> Array:
    """Strengthen or weaken the features against the skin, as age, make-up and tone curves do."""
    gain = rng.lognormal(0, 0.25)
    varied = cv2.addWeighted(pixels, gain, cv2.blur(pixels, (15, 15)), 1 - gain, 0)
    varied[..., 3] = pixels[..., 3]
    return varied
