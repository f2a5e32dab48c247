"""The report's colours, fonts and building blocks. Lengths are in points."""

from functools import cache
from pathlib import Path
from typing import Any
from xml.sax.saxutils import escape

from reportlab.lib.colors import Color, HexColor
from reportlab.lib.enums import TA_LEFT
from reportlab.lib.pagesizes import A4
from reportlab.lib.styles import ParagraphStyle
from reportlab.pdfbase import pdfmetrics
from reportlab.pdfbase.ttfonts import TTFont
from reportlab.platypus import Paragraph, Table

from chorong.screenings.choices import Eye, Outcome

ASSETS_DIRECTORY = Path(__file__).parent / "assets"

PAGE_WIDTH, PAGE_HEIGHT = A4
MARGIN = 36
CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN
GAP = 10
CORNER_RADII = [8, 8, 8, 8]

REGULAR_FONT = "Pretendard-Regular"
BOLD_FONT = "Pretendard-Bold"
HANJA_FONT = "DroidSansFallbackFull"

PRIMARY = HexColor("#0F766E")
TINT = HexColor("#E4F1EF")
INSET = HexColor("#F4FAF9")
TEXT = HexColor("#191919")
SECONDARY_TEXT = HexColor("#5B6664")
BORDER = HexColor("#E0E6E5")
WARNING_TEXT = HexColor("#6B4A00")
WARNING_BACKGROUND = HexColor("#FFF2CC")
EYE_COLORS = {Eye.RIGHT: PRIMARY, Eye.LEFT: HexColor("#4F46E5")}
OUTCOME_COLORS: dict[str, Color] = {
    Outcome.NORMAL: HexColor("#047857"),
    Outcome.RECHECK: HexColor("#9A4A00"),
    Outcome.REFER: HexColor("#B91C1C"),
}
OUTCOME_BACKGROUNDS: dict[str, Color] = {
    Outcome.NORMAL: HexColor("#E6F8EB"),
    Outcome.RECHECK: HexColor("#FEF2E6"),
    Outcome.REFER: HexColor("#FDE8E8"),
}


@cache
def register_fonts() -> None:
    for font_name in (REGULAR_FONT, BOLD_FONT, HANJA_FONT):
        pdfmetrics.registerFont(TTFont(font_name, str(ASSETS_DIRECTORY / f"{font_name}.ttf")))


def build_style(
    *, size: float = 9.5, color: Color = TEXT, is_bold: bool = False, alignment: Any = TA_LEFT
) -> ParagraphStyle:
    return ParagraphStyle(
        "text",
        fontName=BOLD_FONT if is_bold else REGULAR_FONT,
        fontSize=size,
        leading=size * 1.35,
        textColor=color,
        alignment=alignment,
    )


def build_text(text: str, **style_options: Any) -> Paragraph:
    """Return wrapping plain text. It is escaped, because Paragraph parses markup."""
    return Paragraph(escape(text), build_style(**style_options))


def build_caption(text: str, *, alignment: Any = TA_LEFT) -> Paragraph:
    return build_text(text, size=8, color=SECONDARY_TEXT, alignment=alignment)


def build_table(
    rows: list[list[Any]],
    column_widths: list[float],
    *commands: tuple[Any, ...],
    padding: tuple[float, float] = (0, 0),
) -> Table:
    """Return a table with (vertical, horizontal) cell `padding` and further style `commands`."""
    vertical_padding, horizontal_padding = padding
    all_cells = ((0, 0), (-1, -1))
    style: list[Any] = [
        ("FONTNAME", *all_cells, REGULAR_FONT),
        ("VALIGN", *all_cells, "TOP"),
        ("TOPPADDING", *all_cells, vertical_padding),
        ("BOTTOMPADDING", *all_cells, vertical_padding),
        ("LEFTPADDING", *all_cells, horizontal_padding),
        ("RIGHTPADDING", *all_cells, horizontal_padding),
        *commands,
    ]
    return Table(rows, colWidths=column_widths, style=style)
