"""The one-page PDF report that a guardian takes to a doctor."""

import threading
from io import BytesIO

from reportlab.lib.colors import white
from reportlab.lib.enums import TA_RIGHT
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import Flowable, Frame, KeepInFrame, Spacer

from chorong.common.errors import ConflictError, ErrorCode
from chorong.screenings.choices import VisionTestStatus
from chorong.screenings.models import VisionTest
from chorong.screenings.report import result_sections, theme
from chorong.screenings.report.formatting import ReportContext
from chorong.screenings.report.history_section import build_history_section
from chorong.screenings.report.texts import TEXTS_BY_LANGUAGE
from chorong.screenings.report.theme import build_caption, build_table, build_text

HEADER_HEIGHT = 72
FOOTER_HEIGHT = 72
FOOTER_MARGIN = 20
LOGO_SIZE = 44

# ReportLab's registered fonts are shared, and embedding one moves its read position.
_render_lock = threading.Lock()


def render_report(*, test: VisionTest, language: str) -> bytes:
    if test.status != VisionTestStatus.COMPLETED:
        raise ConflictError(
            ErrorCode.TEST_NOT_COMPLETED,
            f"A report needs a completed test; the status is {test.status}.",
        )
    history = test.child.tests.filter_completed().filter(finished_at__lte=test.finished_at)
    context = ReportContext(test=test, history=list(history), texts=TEXTS_BY_LANGUAGE[language])

    output = BytesIO()
    with _render_lock:
        theme.register_fonts()
        canvas = Canvas(output, pagesize=(theme.PAGE_WIDTH, theme.PAGE_HEIGHT), lang=language)
        canvas.setTitle(context.texts.title)
        canvas.setAuthor(context.texts.product_name)
        _draw_header(canvas, context)
        body_height = theme.PAGE_HEIGHT - HEADER_HEIGHT - FOOTER_HEIGHT
        _draw_flowables(canvas, _build_body(context), bottom=FOOTER_HEIGHT, height=body_height)
        _draw_footer(canvas, context)
        canvas.save()
    return output.getvalue()


def _build_body(context: ReportContext) -> list[Flowable]:
    texts = context.texts
    history_caption = texts.history_captions[context.test.with_glasses]
    return [
        Spacer(0, 18),
        *result_sections.build_child_section(context),
        Spacer(0, theme.GAP),
        result_sections.build_result_cards(context),
        *result_sections.build_warning_box(context),
        *_build_heading(texts.levels_heading, texts.levels_caption),
        result_sections.build_levels_table(context),
        *_build_heading(texts.conditions_heading),
        result_sections.build_conditions_table(context),
        *_build_heading(texts.history_heading, history_caption),
        build_history_section(context),
    ]


def _build_heading(title: str, caption: str = "") -> list[Flowable]:
    heading = build_table(
        [[build_text(title, size=12, is_bold=True), build_caption(caption, alignment=TA_RIGHT)]],
        [theme.CONTENT_WIDTH / 2] * 2,
        ("VALIGN", (0, 0), (-1, -1), "BOTTOM"),
    )
    return [Spacer(0, 16), heading, Spacer(0, 5)]


def _draw_header(canvas: Canvas, context: ReportContext) -> None:
    bottom = theme.PAGE_HEIGHT - HEADER_HEIGHT
    middle = bottom + HEADER_HEIGHT / 2
    canvas.setFillColor(theme.PRIMARY)
    canvas.rect(0, bottom, theme.PAGE_WIDTH, HEADER_HEIGHT, stroke=0, fill=1)

    canvas.setFillColor(white)
    canvas.roundRect(theme.MARGIN, middle - LOGO_SIZE / 2, LOGO_SIZE, LOGO_SIZE, 10, 0, 1)
    owl_size = LOGO_SIZE - 8
    owl_path = str(theme.ASSETS_DIRECTORY / "owl.png")
    canvas.drawImage(owl_path, theme.MARGIN + 4, middle - owl_size / 2, owl_size, owl_size)

    title_x = theme.MARGIN + LOGO_SIZE + 12
    canvas.setFont(theme.REGULAR_FONT, 10)
    canvas.drawString(title_x, middle + 6, context.texts.product_name)
    canvas.setFont(theme.BOLD_FONT, 16)
    canvas.drawString(title_x, middle - 13, context.texts.title)
    canvas.setFont(theme.BOLD_FONT, 12)
    test_date = context.format_date(context.test.finished_at)
    canvas.drawRightString(theme.PAGE_WIDTH - theme.MARGIN, middle - 13, test_date)


def _draw_footer(canvas: Canvas, context: ReportContext) -> None:
    canvas.setStrokeColor(theme.BORDER)
    canvas.line(theme.MARGIN, FOOTER_HEIGHT, theme.PAGE_WIDTH - theme.MARGIN, FOOTER_HEIGHT)
    footer = [
        Spacer(0, 8),
        build_text(context.texts.disclaimer, size=9, is_bold=True),
        Spacer(0, 2),
        build_caption(context.texts.method),
    ]
    _draw_flowables(canvas, footer, bottom=FOOTER_MARGIN, height=FOOTER_HEIGHT - FOOTER_MARGIN)


def _draw_flowables(
    canvas: Canvas, flowables: list[Flowable], *, bottom: float, height: float
) -> None:
    """Draw from the top of the area down, shrinking the content rather than leaving any out."""
    frame = Frame(theme.MARGIN, bottom, theme.CONTENT_WIDTH, height, 0, 0, 0, 0)
    frame.addFromList([KeepInFrame(theme.CONTENT_WIDTH, height, flowables, mode="shrink")], canvas)
