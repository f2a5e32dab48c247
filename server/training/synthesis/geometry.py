"""Changes a face's proportions and pose by moving its landmarks."""

import cv2
import numpy as np
from numpy.random import Generator

from training.synthesis.canvas import Array, Canvas
from training.synthesis.portraits import (
    EYE_CORNERS,
    MOUTH_CORNERS,
    OUTLINE,
    PUPILS,
    UPPER_OUTLINE,
    Portrait,
)

GRID_CELLS_PER_IPD = 11
HEAD_PIVOT_DEPTH = 1.1
# The shoulders follow the head's position but not its rotation.
SHOULDER_POINTS = np.array([(-3.0, 3.6), (0.0, 3.6), (3.0, 3.6), (-0.9, 2.7), (0.9, 2.7)])


def apply_child_proportions(rng: Generator, landmarks: Array, strength: float) -> Array:
    """Shorten the lower face, raise the forehead and flatten the nose; strength 1 is age 3."""
    result = landmarks.copy()
    is_below_eyes = result[:, 1] > 0
    result[is_below_eyes, 1] *= 1 - strength * rng.uniform(0.12, 0.24)
    result[result[:, 1] < -0.45, 1] *= 1 + strength * rng.uniform(0, 0.2)
    result[MOUTH_CORNERS, 0] *= 1 - strength * rng.uniform(0, 0.15)
    result[OUTLINE, 0] *= 1 + strength * rng.uniform(-0.02, 0.05)
    result[result[:, 2] < 0, 2] *= 1 - strength * 0.25
    return result


def apply_smile(landmarks: Array, strength: float) -> Array:
    result = landmarks.copy()
    result[MOUTH_CORNERS] += strength * np.array([(-0.08, -0.09, 0.03), (0.08, -0.09, 0.03)])
    return result


def project_landmarks(rng: Generator, landmarks: Array, yaw: float, pitch: float) -> Array:
    """Return the 2D control points of a head rotated by yaw and pitch, in degrees."""
    points = _append_hair_points(landmarks)
    # Eyes that fixate the screen turn about the eyeball's centre, behind the eye corners.
    points[PUPILS, 2] = points[EYE_CORNERS, 2].mean() + rng.uniform(0, 0.12)
    points[:, 2] *= rng.uniform(0.75, 1.1)
    yaw_radians, pitch_radians = np.radians([yaw, pitch])
    x = points[:, 0] * np.cos(yaw_radians) - points[:, 2] * np.sin(yaw_radians)
    depth = points[:, 0] * np.sin(yaw_radians) + points[:, 2] * np.cos(yaw_radians)
    y = points[:, 1] * np.cos(pitch_radians) - depth * np.sin(pitch_radians)
    shoulder_offset = -HEAD_PIVOT_DEPTH * np.sin([yaw_radians, pitch_radians])
    shoulder_offset[1] += landmarks[:, 1].max() - 1.85
    return np.vstack([np.column_stack([x, y]), SHOULDER_POINTS + shoulder_offset])


def get_frontal_points(landmarks: Array) -> Array:
    """Return the control points of project_landmarks for an unrotated head."""
    shoulders = SHOULDER_POINTS + np.array([0, landmarks[:, 1].max() - 1.85])
    return np.vstack([_append_hair_points(landmarks)[:, :2], shoulders])


def warp_portrait(
    portrait: Portrait,
    control_points: Array,
    canvas: Canvas,
    eye_scale: tuple[float, float] = (1, 1),
) -> Array:
    """Return RGBA bytes on canvas with the portrait's landmarks moved to control_points.

    eye_scale magnifies each eye about its pupil, horizontally and vertically.
    """
    source_points = portrait.canvas.convert_to_pixels(get_frontal_points(portrait.landmarks))
    source_map = _interpolate_spline(control_points, source_points, canvas)
    x, y = canvas.create_axes()
    for pupil_x, pupil_y in control_points[PUPILS].tolist():
        weight = np.exp(-(((x - pupil_x) / 0.3) ** 2)) * np.exp(-(((y - pupil_y) / 0.17) ** 2))
        weight *= portrait.canvas.pixels_per_ipd
        source_map[..., 0] += weight * ((x - pupil_x) * (1 / eye_scale[0] - 1))
        source_map[..., 1] += weight * ((y - pupil_y) * (1 / eye_scale[1] - 1))
    return cv2.remap(portrait.pixels, source_map, np.empty(0), cv2.INTER_LINEAR)


def _append_hair_points(landmarks: Array) -> Array:
    hair = landmarks[UPPER_OUTLINE] * (1.6, 1.9, 0) + (0, 0, HEAD_PIVOT_DEPTH)
    return np.vstack([landmarks, hair])


def _interpolate_spline(points: Array, values: Array, canvas: Canvas) -> Array:
    """Evaluate the thin-plate spline through (points, values) at every pixel of canvas."""
    affine_terms = np.column_stack([np.ones(len(points)), points])
    kernel = _compute_kernel(points, points) + 1e-4 * np.eye(len(points))
    system = np.block([[kernel, affine_terms], [affine_terms.T, np.zeros((3, 3))]])
    weights = np.linalg.solve(system, np.vstack([values, np.zeros((3, 2))]))

    # The spline is evaluated on a coarse grid whose cell centres follow cv2.resize's convention.
    axes = []
    for pixel_count, origin in zip(canvas.size, (canvas.left, canvas.top), strict=True):
        cell_count = round(pixel_count / canvas.pixels_per_ipd * GRID_CELLS_PER_IPD)
        centers = (np.arange(cell_count) + 0.5) * pixel_count / cell_count - 0.5
        axes.append(centers / canvas.pixels_per_ipd + origin)
    grid = np.stack(np.meshgrid(*axes), axis=-1)
    nodes = grid.reshape(-1, 2)
    node_kernel = _compute_kernel(nodes.astype(np.float32), points.astype(np.float32))
    coarse = node_kernel @ weights[:-3].astype(np.float32) + weights[-3] + nodes @ weights[-2:]
    return cv2.resize(coarse.reshape(grid.shape).astype(np.float32), canvas.size)


def _compute_kernel(first: Array, second: Array) -> Array:
    squared = (first[:, :1] - second[:, 0]) ** 2 + (first[:, 1:] - second[:, 1]) ** 2
    return np.asarray(squared * np.log(squared + 1e-12))
