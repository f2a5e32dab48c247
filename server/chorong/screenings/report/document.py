from chorong.screenings.models import VisionTest


def render_report(*, test: VisionTest, language: str) -> bytes:
    raise NotImplementedError
