"""Formats the benchmark's results as Markdown tables."""

from collections.abc import Callable
from dataclasses import dataclass, field

import numpy as np

from training.evaluation.memory import MemoryUsage
from training.evaluation.trials import Trial

# A test of six minutes: 180 uploads, of which every 21st and four searches are whole frames.
UPLOADS_PER_TEST = 180
WHOLE_FRAMES_PER_TEST = 12
STORED_CROPS_PER_TEST = 6


@dataclass
class Results:
    baseline: list[Trial] = field(default_factory=list)
    whole_frames: list[Trial] = field(default_factory=list)
    compressed_frames: list[Trial] = field(default_factory=list)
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
    columns = {
        "Haar baseline": results.baseline,
        "Whole frame": results.whole_frames,
        "Whole frame, quality 40": results.compressed_frames,
        "Tracked crop": results.tracked_crops,
    }
    rows = [
        [measure, target, *(format_cell(_select_group(t, group)) for t in columns.values())]
        for measure, target, group, format_cell in ACCURACY_ROWS
    ]
    standard_trials = [_select_group(trials, "standard") for trials in columns.values()]
    times_ms = [np.mean([trial.cpu_ms for trial in trials]) for trials in standard_trials]
    speeds = [f"{time_ms:.0f} ms ({times_ms[0] / time_ms:.1f}x)" for time_ms in times_ms]
    rows.append(["Mean CPU time with decoding", ">= 3x, crop >= 10x", *speeds])

    *frame_sizes_mb, crop_mb = (
        np.mean([len(trial.frame.jpeg) for trial in trials]) / 1e6 for trials in standard_trials
    )
    crop_count = UPLOADS_PER_TEST - WHOLE_FRAMES_PER_TEST + STORED_CROPS_PER_TEST
    uploads_mb = [UPLOADS_PER_TEST * frame_mb for frame_mb in frame_sizes_mb]
    uploads_mb.append(WHOLE_FRAMES_PER_TEST * frame_sizes_mb[-1] + crop_count * crop_mb)
    rows.append(["Upload for a 6-minute test", "<= 5 MB", *(f"{mb:.1f} MB" for mb in uploads_mb)])

    peaks = f"{memory.first_half_peak_mb:.0f} MB, then {memory.second_half_peak_mb:.0f} MB"
    measure = f"Peak memory in each half of {memory.frame_count} mixed frames"
    rows.append([measure, "<= 400 MB, flat", "-", "-", "-", peaks])
    return _format_table(["Measure", "Target", *columns], rows)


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
