import math
from dataclasses import dataclass
from datetime import date, datetime

from chorong.screenings.models import VisionTest
from chorong.screenings.report.texts import ReportTexts


@dataclass(frozen=True)
class ReportContext:
    test: VisionTest
    # The child's completed tests up to and including `test`, newest first.
    history: list[VisionTest]
    texts: ReportTexts

    def format_date(self, value: date | datetime | None) -> str:
        """Format a date, or the date of a moment in the guardian's time zone."""
        if isinstance(value, datetime):
            value = self.test.child.guardian.get_local_date(value)
        return self.texts.date_format.format(value)


def format_acuity(level_index: int) -> str:
    return f"{level_index / 10:.1f}" if level_index else "<0.1"


def format_logmar(level_index: int) -> str:
    return f"{math.log10(10 / level_index):.2f}" if level_index else ">1.00"
