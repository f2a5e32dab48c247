import numpy as np
import pytest

from chorong.frame_analysis.results import FrameAnalysis
from training.evaluation.trials import Trial
from training.synthesis.frames import Frame


@pytest.mark.parametrize(
    ("coverage", "reported", "expected"),
    [
        ((1, 0), "R", False),
        ((1, 0), "none", False),
        ((0, 0), "unclear", False),
        ((1, 0), "L", True),
        ((0, 0), "R", True),
        ((0.5, 0), "R", True),
        ((1, 1), "R", True),
    ],
)
def test_only_a_false_report_of_one_covered_eye_is_dangerous(coverage, reported, expected):
    frame = Frame(b"", np.zeros((2, 2)), coverage)
    analysis = FrameAnalysis(True, 24.0, reported, None, 1, is_underexposed=False)

    assert Trial("standard", None, frame, analysis, cpu_ms=0).is_dangerous is expected
