"""Formats the benchmark's results as Markdown tables."""

from collections.abc import Callable
from dataclasses import dataclass, field

import numpy as np

from training.evaluation.memory import MemoryUsage
from training.evaluation.trials import Trial

# A test of six minutes, in which the face is searched for four times and stored six times.
WHOLE_FRAMES_PER_TEST = 4
CROPS_PER_TEST = 176 + 6


@dataclass
class Results:
    baseline: list[Trial] = field(default_factory=list)
    whole_frames: list[Trial] = field(default_factory=list)
    tracked_crops: list[Trial] = field(default_factory=list)


def format_share(trials: list[Trial], predicate: Callable[[Trial], bool]) -> str:
    if not trials:
        return "-"
    count = sum(predicate(trial) for trial in trials)
    return f"{count / len(trials):.1%} ({count}/{len(trials)})"


def format_found(trials: list[Trial]) -> str:
    return format_share(trials, lambda trial: trial.is_child_found)


def format_false_faces(trials: list[Trial]) -> str:
    return format_share(trials, lambda trial: trial.analysis.face_found)


def format_correct(trials: list[Trial]) -> str:
    return format_share(trials, lambda trial: trial.is_eye_correct)


def format_dangerous(trials: list[Trial]) -> str:
    return format_share(trials, lambda trial: trial.is_dangerous)


def format_uncovered_ipd(trials: list[Trial]) -> str:
    return _format_ipd_errors([trial for trial in trials if trial.expected == "none"])


def format_covered_ipd(trials: list[Trial]) -> str:
    return _format_ipd_errors([trial for trial in trials if trial.expected in ("R", "L")])


# (measure, target, group or None for every group, formatter)
ACCURACY_ROWS = [
    ("Face found at 2-4 m", ">= 99%", "standard", format_found),
    ("Face found, dark skin in dim light", ">= 97%", "dark skin, dim light", format_found),
    ("Face reported in an empty room", "none", "empty room", format_false_faces),
    ("IPD error uncovered, median / p95", "<= 1% / 3%", "standard", format_uncovered_ipd),
    ("IPD error covered, median / p95", "<= 2% / 5%", "standard", format_covered_ipd),
    ("Covered eye correct", ">= 98%", "standard", format_correct),
    ("Covered eye correct, glasses", ">= 95%", "glasses", format_correct),
    ("Covered eye correct, patterned patch", ">= 95%", "patterned patch", format_correct),
    ("Dangerous errors, all groups", "<= 0.2%", None, format_dangerous),
]


def format_target_table(results: Results, memory: MemoryUsage) -> str:
    columns = (results.baseline, results.whole_frames, results.tracked_crops)
    rows = [
        [measure, target, *(format_cell(_select_group(trials, group)) for trials in columns)]
        for measure, target, group, format_cell in ACCURACY_ROWS
    ]
    baseline_ms, whole_ms, crop_ms = (
        np.mean([trial.cpu_ms for trial in _select_group(trials, "standard")]) for trials in columns
    )
    speeds = [f"{ms:.1f} ms ({baseline_ms / ms:.1f}x)" for ms in (whole_ms, crop_ms)]
    rows.append(["Mean CPU time with decoding", ">= 3x / 10x", f"{baseline_ms:.0f} ms", *speeds])

    whole_mb, crop_mb = (
        np.mean([len(trial.frame.jpeg) for trial in _select_group(trials, "standard")]) / 1e6
        for trials in columns[1:]
    )
    untracked = f"{(WHOLE_FRAMES_PER_TEST + CROPS_PER_TEST) * whole_mb:.0f} MB"
    tracked = f"{WHOLE_FRAMES_PER_TEST * whole_mb + CROPS_PER_TEST * crop_mb:.1f} MB"
    rows.append(["Upload for a 6-minute test", "<= 5 MB", untracked, untracked, tracked])
    peaks = f"{memory.first_half_peak_mb:.0f} MB, then {memory.second_half_peak_mb:.0f} MB"
    rows.append(
        [
            f"Memory in each half of {memory.frame_count} frames",
            "<= 400 MB, flat",
            "-",
            peaks,
            "same run",
        ]
    )
    return _format_table(
        ["Measure", "Target", "Haar baseline", "Whole frame", "Tracked crop"], rows
    )


def format_group_table(trials: list[Trial]) -> str:
    formatters = {
        "Face found": format_found,
        "Eye correct": format_correct,
        "Dangerous": format_dangerous,
        "IPD uncovered": format_uncovered_ipd,
        "IPD covered": format_covered_ipd,
    }
    groups = dict.fromkeys(trial.group for trial in trials if trial.scene.portrait is not None)
    rows = [
        [group, *(format_cell(_select_group(trials, group)) for format_cell in formatters.values())]
        for group in groups
    ]
    return _format_table(["Group", *formatters], rows)


def _format_ipd_errors(trials: list[Trial]) -> str:
    errors = [abs(trial.ipd_error) for trial in trials if trial.is_child_found]
    return "{:.2%} / {:.2%}".format(*np.percentile(errors, [50, 95])) if errors else "-"


def _select_group(trials: list[Trial], group: str | None) -> list[Trial]:
    return [trial for trial in trials if group in (None, trial.group)]


def _format_table(header: list[str], rows: list[list[str]]) -> str:
    return "\n".join(f"| {' | '.join(row)} |" for row in [header, ["---"] * len(header), *rows])
