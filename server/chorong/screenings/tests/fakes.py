from dataclasses import replace

from chorong.frame_analysis.results import BoundingBox, FrameAnalysis

FACE_BOX = BoundingBox(x=40, y=50, width=40, height=50)


class FaceFindingAnalyzer:
    def analyze_frame(self, image, focal_length_px):
        return FrameAnalysis(
            face_found=True,
            ipd_px=(focal_length_px or 1400) * 0.052 / 3,
            eye_covered="L",
            face_bounding_box=FACE_BOX,
            face_count=1,
            is_underexposed=False,
        )


class TwoFaceAnalyzer(FaceFindingAnalyzer):
    def analyze_frame(self, image, focal_length_px):
        return replace(super().analyze_frame(image, focal_length_px), face_count=2)


class EmptyRoomAnalyzer:
    def analyze_frame(self, image, focal_length_px):
        return FrameAnalysis(
            face_found=False,
            ipd_px=None,
            eye_covered="unclear",
            face_bounding_box=None,
            face_count=0,
            is_underexposed=True,
        )


class FailingAnalyzer:
    def analyze_frame(self, image, focal_length_px):
        raise RuntimeError(f"Cannot analyze {image!r}")
