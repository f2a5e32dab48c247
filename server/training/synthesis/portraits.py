"""Loads the faces directory, finds facial landmarks and splits the subjects."""

import csv
from dataclasses import dataclass
from pathlib import Path
from typing import Literal

import cv2
import numpy as np
from PIL import Image

from training.synthesis.canvas import Array, Canvas

Split = Literal["training", "validation", "test"]

FACE_MESH_PATH = Path(__file__).parents[1] / "model_files" / "face_landmark.tflite"
FACE_MESH_CANVAS = Canvas(pixels_per_ipd=48, left=-2, top=-1.55, right=2, bottom=2.45)
PORTRAIT_CANVAS = Canvas(pixels_per_ipd=100, left=-3, top=-2.8, right=3, bottom=3.6)

# Face mesh vertices as (subject's right, subject's left) pairs; a midline vertex is its own pair.
EYE_CORNER_PAIRS = [(33, 263), (133, 362)]
MOUTH_CORNER_PAIRS = [(61, 291)]
FEATURE_PAIRS = [(70, 300), (105, 334), (107, 336), (129, 358), (50, 280)]
OUTLINE_PAIRS = [(67, 297), (54, 284), (162, 389), (234, 454), (132, 361), (172, 397), (150, 379)]
MIDLINE_VERTICES = [10, 168, 197, 1, 2, 0, 17, 152]
VERTEX_PAIRS = EYE_CORNER_PAIRS + MOUTH_CORNER_PAIRS + FEATURE_PAIRS + OUTLINE_PAIRS

# Rows of Portrait.landmarks: the two pupils, then VERTEX_PAIRS, then MIDLINE_VERTICES.
PUPILS = slice(0, 2)
EYE_CORNERS = slice(2, 6)
MOUTH_CORNERS = slice(6, 8)
UPPER_OUTLINE = slice(18, 28)
OUTLINE = slice(18, 32)
PAIRED_ROW_COUNT = 2 + 2 * len(VERTEX_PAIRS)
LANDMARK_COUNT = PAIRED_ROW_COUNT + len(MIDLINE_VERTICES)
MIRRORED_ROWS = [row ^ 1 if row < PAIRED_ROW_COUNT else row for row in range(LANDMARK_COUNT)]
DARK_SKIN_MAX_LUMA = 0.45


@dataclass(frozen=True)
class Portrait:
    """A frontal face: RGBA bytes on canvas, and (x, y, depth) landmarks in face coordinates."""

    pixels: Array
    canvas: Canvas
    landmarks: Array

    def get_cheek(self) -> Array:
        """Return RGB bytes of bare skin below the right eye."""
        corners = self.canvas.convert_to_pixels([(-0.8, 0.28), (-0.36, 0.72)]).astype(int)
        return self.pixels[corners[0, 1] : corners[1, 1], corners[0, 0] : corners[1, 0], :3]

    def get_skin_color(self) -> Array:
        return np.asarray(self.get_cheek().mean(axis=(0, 1)) / 255)

    def get_skin_luma(self) -> float:
        return float(self.get_skin_color() @ (0.299, 0.587, 0.114))


def load_portraits(faces_directory: Path, split: Split) -> list[Portrait]:
    """Return the subjects of one split. Splits are disjoint and stratified by skin luma."""
    face_mesh = cv2.dnn.readNetFromTFLite(str(FACE_MESH_PATH))
    with (faces_directory / "labels.csv").open(newline="") as labels:
        portraits = [
            _load_portrait(faces_directory, row, face_mesh) for row in csv.DictReader(labels)
        ]
    portraits.sort(key=Portrait.get_skin_luma)
    return [portrait for rank, portrait in enumerate(portraits) if get_split(rank) == split]


def get_split(skin_luma_rank: int) -> Split:
    if skin_luma_rank % 5 == 1:
        return "test"
    return "validation" if skin_luma_rank % 10 == 3 else "training"


def mirror_portrait(portrait: Portrait) -> Portrait:
    pixels = _mirror_pixels(portrait.pixels)
    return Portrait(pixels, portrait.canvas, mirror_landmarks(portrait.landmarks))


def mirror_landmarks(landmarks: Array) -> Array:
    return np.asarray(landmarks[MIRRORED_ROWS] * (-1, 1, 1))


def _mirror_pixels(pixels: Array) -> Array:
    # Column 0 is at canvas.left but the last column is one pixel short of canvas.right.
    return np.roll(pixels[:, ::-1], 1, axis=1)


def _load_portrait(directory: Path, row: dict[str, str], face_mesh: cv2.dnn.Net) -> Portrait:
    photo = Image.open(directory / row["file"]).convert("RGB")
    mask = np.asarray(Image.open(directory / "masks" / f"{row['subject_id']}.png").convert("L"))
    pupils = np.array(
        [[float(row[f"{side}_pupil_{axis}"]) for axis in "xy"] for side in ("right", "left")]
    )
    # Erosion removes the rim of studio background around the hair.
    rgba = np.dstack([photo, cv2.blur(cv2.erode(mask, np.ones((5, 5), np.uint8)), (3, 3))])
    mesh_input = _align_photo(
        cv2.GaussianBlur(np.asarray(photo), (0, 0), 0.8), pupils, FACE_MESH_CANVAS
    )
    # The face mesh has a lateral bias, which would pass for facial asymmetry; mirroring cancels it.
    direct = _find_landmarks(mesh_input, face_mesh)
    mirrored = mirror_landmarks(_find_landmarks(_mirror_pixels(mesh_input), face_mesh))
    pixels = _align_photo(rgba, pupils, PORTRAIT_CANVAS)
    return Portrait(pixels, PORTRAIT_CANVAS, (direct + mirrored) / 2)


def _align_photo(photo: Array, pupils: Array, canvas: Canvas) -> Array:
    target_pupils = canvas.convert_to_pixels([(-0.5, 0), (0.5, 0)])
    transform, _ = cv2.estimateAffinePartial2D(pupils, target_pupils)
    return cv2.warpAffine(photo, transform, canvas.size, flags=cv2.INTER_CUBIC)


def _find_landmarks(image: Array, face_mesh: cv2.dnn.Net) -> Array:
    face_mesh.setInput(cv2.dnn.blobFromImage(image, 1 / 255))
    vertices = face_mesh.forward("conv2d_21").reshape(-1, 3) / FACE_MESH_CANVAS.pixels_per_ipd
    vertices += (FACE_MESH_CANVAS.left, FACE_MESH_CANVAS.top, 0)
    vertices[:, 2] -= vertices[np.ravel(EYE_CORNER_PAIRS), 2].mean()
    rows = [*np.ravel(VERTEX_PAIRS), *MIDLINE_VERTICES]
    return np.vstack([[(-0.5, 0, 0), (0.5, 0, 0)], vertices[rows]])
