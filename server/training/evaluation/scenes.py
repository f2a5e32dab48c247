"""The benchmark's groups of scenes."""

from collections.abc import Iterator
from dataclasses import replace

import numpy as np
from numpy.random import Generator

from training.synthesis.camera import CameraOptions
from training.synthesis.covers import HELD_OUT_STYLES, TRAINING_STYLES, Cover
from training.synthesis.frames import Lighting, Scene
from training.synthesis.heads import HeadOptions
from training.synthesis.portraits import DARK_SKIN_MAX_LUMA, Portrait

# Frames per group, relative to each other. A group changes one aspect of the "standard" scene.
GROUP_WEIGHTS = {
    "standard": 6,
    "glasses": 2,
    "patterned patch": 1,
    "held-out covers": 2,
    "dark skin, dim light": 2,
    "peeking": 2,
    "both covered": 1,
    "yaw 10-25": 1,
    "yaw 25-40": 1,
    "guardian near": 1,
    "1-2 m": 1,
    "4-5 m": 1,
    "focal length 900-3200": 1,
    "empty room": 2,
}
PLAIN_STYLE_NAMES = [
    "hand",
    "hand",
    "hand",
    "fist",
    "plain patch",
    "skin-tone patch",
    "spoon",
    "paper",
]
LIGHTING_PROBABILITIES: dict[Lighting, float] = {
    "normal": 0.61,
    "dim": 0.13,
    "side": 0.13,
    "back": 0.13,
}


def generate_scenes(
    portraits: list[Portrait], frames_per_weight: int, seed: int
) -> Iterator[tuple[str, Scene, Generator]]:
    """Yield (group, scene, the generator to render it with)."""
    for group_index, (group, weight) in enumerate(GROUP_WEIGHTS.items()):
        for frame_index in range(weight * frames_per_weight):
            rng = np.random.default_rng([seed, group_index, frame_index])
            yield group, _generate_scene(rng, group, portraits), rng


def _generate_scene(rng: Generator, group: str, portraits: list[Portrait]) -> Scene:
    lighting = list(LIGHTING_PROBABILITIES)[rng.choice(4, p=list(LIGHTING_PROBABILITIES.values()))]
    if group == "dark skin, dim light":
        lighting = "dim"
        portraits = [p for p in portraits if p.get_skin_luma() < DARK_SKIN_MAX_LUMA]
    portrait, guardian = (portraits[index] for index in rng.integers(len(portraits), size=2))
    scene = Scene(
        portrait=portrait,
        head=_generate_head(rng, group, lighting),
        distance_m=rng.uniform(2, 4),
        focal_length_px=rng.uniform(1250, 1600),
        ipd_mm=rng.choice([48, 52, 56]),
        roll=float(np.clip(rng.normal(0, 6), -15, 15)),
        lighting=lighting,
        camera=_generate_camera(rng, lighting),
    )
    variations = {
        "guardian near": replace(scene, guardian=guardian),
        "1-2 m": replace(scene, distance_m=rng.uniform(1, 2)),
        "4-5 m": replace(scene, distance_m=rng.uniform(4, 5)),
        "focal length 900-3200": replace(scene, focal_length_px=900 * (3200 / 900) ** rng.random()),
        "empty room": replace(scene, portrait=None),
    }
    return variations.get(group, scene)


def _generate_head(rng: Generator, group: str, lighting: Lighting) -> HeadOptions:
    yaw_ranges = {"yaw 10-25": (10, 25), "yaw 25-40": (25, 40)}
    return HeadOptions(
        covers=_generate_covers(rng, group),
        has_glasses=group == "glasses",
        has_fringe=rng.random() < 0.15,
        child_strength=max(0, rng.uniform(-0.5, 1)),
        smile_strength=max(0, rng.uniform(-2, 1)),
        eye_opening=rng.uniform(0.8, 1.05),
        side_light=rng.uniform(0.4, 0.7) if lighting == "side" else rng.uniform(0, 0.2),
        yaw=rng.choice([-1, 1]) * rng.uniform(*yaw_ranges.get(group, (0, 10))),
        pitch=rng.normal(0, 4),
    )


def _generate_covers(rng: Generator, group: str) -> tuple[Cover, ...]:
    eye_index = int(rng.integers(2))
    plain, other = rng.choice(PLAIN_STYLE_NAMES, 2).tolist()
    match group:
        case "patterned patch":
            return (Cover("patterned patch", eye_index),)
        case "held-out covers":
            return (Cover(str(rng.choice(list(HELD_OUT_STYLES))), eye_index),)
        case "peeking":
            style_names = [*TRAINING_STYLES, *HELD_OUT_STYLES] if rng.random() < 0.6 else ["hand"]
            return (Cover(str(rng.choice(style_names)), eye_index, "peeking"),)
        case "both covered":
            return (Cover(plain, eye_index), Cover(other, 1 - eye_index))
        case _:
            choices = [(), (Cover("hand", eye_index, "beside"),), (Cover(plain, eye_index),)]
            return choices[rng.choice(3, p=(0.27, 0.06, 0.67))]


def _generate_camera(rng: Generator, lighting: Lighting) -> CameraOptions:
    exposure_ranges = {"dim": (0.3, 0.5), "back": (0.4, 0.6)}
    return CameraOptions(
        exposure=rng.uniform(*exposure_ranges.get(lighting, (0.75, 1.1))),
        noise_sigma=rng.uniform(0.01, 0.02) if lighting == "dim" else rng.uniform(0.004, 0.012),
        defocus_sigma_px=rng.uniform(0.3, 0.7),
        motion_blur_px=rng.uniform(2, 4) if rng.random() < 0.1 else 0,
        veiling_glare=rng.uniform(0.02, 0.1) if lighting == "back" else 0,
        jpeg_quality=int(rng.integers(75, 93)),
        exif_orientation=int(rng.choice([1, 1, 3, 6, 8])),
    )
