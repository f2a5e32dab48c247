"""The report's chart of acuity over time, and its table of recent tests."""

from typing import Any

from reportlab.graphics.shapes import Circle, Drawing, Line, Polygon, PolyLine, Rect, String
from reportlab.pdfbase.pdfmetrics import stringWidth
from reportlab.platypus import Flowable, Spacer, Table

from chorong.screenings import scoring
from chorong.screenings.choices import Eye, Outcome
from chorong.screenings.models import VisionTest
from chorong.screenings.report import theme
from chorong.screenings.report.formatting import ReportContext, format_acuity
from chorong.screenings.report.theme import build_caption, build_table, build_text

CHART_WIDTH, CHART_HEIGHT = 272, 200
PLOT_LEFT, PLOT_RIGHT, PLOT_BOTTOM, PLOT_TOP = 24, CHART_WIDTH - 16, 34, CHART_HEIGHT - 6
PLOT_INSET = 10
LABEL_SIZE = 7.5
# With more tests than this, markers would hide the lines.
MAX_MARKER_COUNT = 30
DASH_PATTERNS: dict[Eye, list[int]] = {Eye.RIGHT: [], Eye.LEFT: [3, 2]}
REFERRAL_RANGE_COLOR = theme.OUTCOME_BACKGROUNDS[Outcome.REFER]

TABLE_COLUMN_WIDTHS: list[float] = [69, 40, 34, 54, 54]
MAX_TABLE_ROW_COUNT = 8


def build_history_section(context: ReportContext) -> Table:
    return build_table(
        [[_build_chart(context), _build_recent_tests(context)]],
        [CHART_WIDTH, theme.CONTENT_WIDTH - CHART_WIDTH],
    )


def _build_chart(context: ReportContext) -> Drawing:
    tests = [test for test in context.history if test.with_glasses == context.test.with_glasses]
    tests.reverse()
    x_positions = _compute_x_positions(tests)

    chart = Drawing(CHART_WIDTH, CHART_HEIGHT)
    _draw_grid(chart, scoring.get_referral_level_index(context.test.age_years))
    for eye in scoring.EYE_ORDER:
        y_positions = [_compute_y_position(test.level_indices[eye]) for test in tests]
        _draw_series(chart, eye, list(zip(x_positions, y_positions, strict=True)))

    date_y = PLOT_BOTTOM - 12
    first_date, last_date = (context.format_date(tests[index].finished_at) for index in (0, -1))
    if len(tests) == 1:
        _draw_label(chart, x_positions[0], date_y, first_date, anchor="middle")
    else:
        _draw_label(chart, PLOT_LEFT, date_y, first_date)
        _draw_label(chart, PLOT_RIGHT, date_y, last_date, anchor="end")
    _draw_legend(chart, context)
    return chart


def _compute_x_positions(tests: list[VisionTest]) -> list[float]:
    """Place the tests on a true time axis, or in the middle when they span no time."""
    timestamps = [test.finished_at.timestamp() for test in tests if test.finished_at]
    duration = timestamps[-1] - timestamps[0]
    fractions = [(value - timestamps[0]) / duration if duration else 0.5 for value in timestamps]
    width = PLOT_RIGHT - PLOT_LEFT - 2 * PLOT_INSET
    return [PLOT_LEFT + PLOT_INSET + fraction * width for fraction in fractions]


def _compute_y_position(level_index: float) -> float:
    return PLOT_BOTTOM + (PLOT_TOP - PLOT_BOTTOM) * level_index / scoring.MAX_LEVEL_INDEX


def _draw_grid(chart: Drawing, referral_level_index: int) -> None:
    # The range ends between two levels, so a point is clearly inside or outside it.
    range_height = _compute_y_position(referral_level_index + 0.5) - PLOT_BOTTOM
    _draw_referral_range(chart, PLOT_LEFT, PLOT_BOTTOM, PLOT_RIGHT - PLOT_LEFT, range_height)
    for level_index in range(0, scoring.MAX_LEVEL_INDEX + 1, 2):
        y = _compute_y_position(level_index)
        chart.add(Line(PLOT_LEFT, y, PLOT_RIGHT, y, strokeColor=theme.BORDER, strokeWidth=0.5))
        _draw_label(chart, PLOT_LEFT - 5, y - 2.5, format_acuity(level_index), anchor="end")


def _draw_referral_range(chart: Drawing, x: float, y: float, width: float, height: float) -> None:
    chart.add(Rect(x, y, width, height, fillColor=REFERRAL_RANGE_COLOR, strokeColor=None))


def _draw_series(chart: Drawing, eye: Eye, points: list[tuple[float, float]]) -> None:
    is_dense = len(points) > MAX_MARKER_COUNT
    _draw_line(chart, eye, points, width=0.7 if is_dense else 1.4)
    for x, y in points[-1:] if is_dense else points:
        _draw_marker(chart, eye, x, y)


def _draw_line(chart: Drawing, eye: Eye, points: list[tuple[float, float]], width: float) -> None:
    chart.add(
        PolyLine(
            [coordinate for point in points for coordinate in point],
            strokeColor=theme.EYE_COLORS[eye],
            strokeWidth=width,
            strokeDashArray=DASH_PATTERNS[eye],
            strokeLineJoin=1,
        )
    )


def _draw_marker(chart: Drawing, eye: Eye, x: float, y: float) -> None:
    color = theme.EYE_COLORS[eye]
    if eye == Eye.RIGHT:
        chart.add(Circle(x, y, 2.5, fillColor=color, strokeColor=None))
    else:
        # The diamond is hollow, so the right eye's circle stays visible at the same acuity.
        corners = [x - 4.2, y, x, y + 4.2, x + 4.2, y, x, y - 4.2]
        chart.add(Polygon(corners, fillColor=None, strokeColor=color, strokeWidth=1))


def _draw_legend(chart: Drawing, context: ReportContext) -> None:
    x: float = PLOT_LEFT
    for eye in scoring.EYE_ORDER:
        label = context.texts.eyes[eye]
        _draw_line(chart, eye, [(x, 5), (x + 16, 5)], width=1.4)
        _draw_marker(chart, eye, x + 8, 5)
        _draw_label(chart, x + 20, 2.5, label)
        x += 30 + stringWidth(label, theme.REGULAR_FONT, LABEL_SIZE)
    _draw_referral_range(chart, x, 1, 10, 8)
    _draw_label(chart, x + 14, 2.5, context.texts.referral_range)


def _draw_label(chart: Drawing, x: float, y: float, text: str, *, anchor: Any = "start") -> None:
    chart.add(
        String(
            x,
            y,
            text,
            fontName=theme.REGULAR_FONT,
            fontSize=LABEL_SIZE,
            fillColor=theme.SECONDARY_TEXT,
            textAnchor=anchor,
        )
    )


def _build_recent_tests(context: ReportContext) -> list[Flowable]:
    texts = context.texts
    rows: list[list[Any]] = [[build_caption(column) for column in texts.history_columns]]
    for test in context.history[:MAX_TABLE_ROW_COUNT]:
        outcome = str(test.outcome)
        values = [
            context.format_date(test.finished_at),
            *(format_acuity(level_index) for level_index in test.level_indices.values()),
            texts.glasses_values[test.with_glasses],
        ]
        outcome_color = theme.OUTCOME_COLORS[outcome]
        rows.append(
            [build_text(value, size=8.5) for value in values]
            + [build_text(texts.outcomes[outcome], size=8.5, color=outcome_color, is_bold=True)]
        )
    table = build_table(
        rows,
        TABLE_COLUMN_WIDTHS,
        ("LINEBELOW", (0, 0), (-1, -1), 0.5, theme.BORDER),
        ("BACKGROUND", (0, 1), (-1, 1), theme.INSET),
        padding=(3.5, 5),
    )
    earlier_count = len(context.history) - MAX_TABLE_ROW_COUNT
    if earlier_count <= 0:
        return [table]
    return [table, Spacer(0, 5), build_caption(texts.earlier_tests.format(count=earlier_count))]
