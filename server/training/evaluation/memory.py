"""Measures a fresh process's resident memory while it analyzes many frames."""

from concurrent.futures import ProcessPoolExecutor
from dataclasses import dataclass
from multiprocessing import get_context

import psutil

from chorong.frame_analysis.analyzer import NeuralFrameAnalyzer
from chorong.frame_analysis.decoding import decode_frame

CROPS_PER_WHOLE_FRAME = 20

# A JPEG with its focal length in pixels.
Upload = tuple[bytes, float]


@dataclass(frozen=True)
class MemoryUsage:
    frame_count: int
    first_half_peak_mb: float
    second_half_peak_mb: float


def measure_memory(
    whole_frames: list[Upload], crops: list[Upload], frame_count: int
) -> MemoryUsage:
    with ProcessPoolExecutor(1, get_context("spawn")) as executor:
        return executor.submit(_analyze_frames, whole_frames, crops, frame_count).result()


def _analyze_frames(
    whole_frames: list[Upload], crops: list[Upload], frame_count: int
) -> MemoryUsage:
    analyzer = NeuralFrameAnalyzer()
    process = psutil.Process()
    resident_mb = []
    for index in range(frame_count):
        cycle, position = divmod(index, CROPS_PER_WHOLE_FRAME + 1)
        jpeg, focal_length_px = (
            crops[index % len(crops)] if position else whole_frames[cycle % len(whole_frames)]
        )
        analyzer.analyze_frame(decode_frame(jpeg), focal_length_px)
        resident_mb.append(process.memory_info().rss / 1e6)
    half = frame_count // 2
    return MemoryUsage(frame_count, max(resident_mb[:half]), max(resident_mb[half:]))
