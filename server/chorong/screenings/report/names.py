"""Prints a child's name in any script. ReportLab leaves out a character that its font lacks."""

import unicodedata
from xml.sax.saxutils import escape

from reportlab.pdfbase import pdfmetrics
from reportlab.pdfbase.ttfonts import TTFont
from reportlab.platypus import Flowable, Paragraph

from chorong.screenings.report import theme

NAME_FONTS = (theme.BOLD_FONT, theme.HANJA_FONT)


def build_name(name: str, code_point_note: str) -> list[Flowable]:
    """Return the name, followed by `code_point_note` if a character is in none of NAME_FONTS."""
    # The fonts have composed Hangul syllables and accented letters only.
    characters = unicodedata.normalize("NFC", name)
    markup = "".join(_build_markup(character) for character in characters)
    flowables: list[Flowable] = [Paragraph(markup, theme.build_style(size=18, is_bold=True))]
    if not all(_find_font(character) for character in characters):
        flowables.append(theme.build_caption(code_point_note))
    return flowables


def _build_markup(character: str) -> str:
    if font_name := _find_font(character):
        return f'<font name="{font_name}">{escape(character)}</font>'
    return f"[U+{ord(character):04X}]"


def _find_font(character: str) -> str | None:
    for font_name in NAME_FONTS:
        font = pdfmetrics.getFont(font_name)
        assert isinstance(font, TTFont)
        if font.face.charToGlyph.get(ord(character)):
            return font_name
    return None
