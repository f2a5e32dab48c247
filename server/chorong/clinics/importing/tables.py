"""Reads named columns from a workbook or a CSV file."""

import csv
import io
import unicodedata
from collections.abc import Collection, Iterable, Iterator, Sequence
from dataclasses import dataclass
from itertools import islice
from pathlib import Path

import charset_normalizer
from python_calamine import CalamineError, CalamineWorkbook

WORKBOOK_SUFFIXES = (".xlsx", ".xlsm", ".xls", ".ods")
CSV_ENCODINGS = ["utf_8", "cp949", "utf_16", "utf_16_le", "utf_16_be"]
CSV_DELIMITERS = ",;\t|"
MAX_HEADER_ROW_NUMBER = 20

Cells = Sequence[object]


class UnreadableFileError(Exception):
    """The whole file is unusable. The message names the file and the cause."""


@dataclass(frozen=True)
class Row:
    path: Path
    number: int  # As a spreadsheet shows it: the first row is 1.
    values: dict[str, str]

    def describe_problem(self, column: str, message: str) -> str:
        return f"{self.path.name}, row {self.number}, column {column}: {message}"


def read_rows(path: Path, columns: Collection[str]) -> Iterator[Row]:
    """Yield the non-empty rows below the header, with the values of `columns` as clean text.

    The table is the first sheet, or the first CSV delimiter, whose header has all the columns.
    """
    try:
        missing_columns = list(columns)
        for table in _open_tables(path):
            numbered_rows = enumerate(table, start=1)
            for _, cells in islice(numbered_rows, MAX_HEADER_ROW_NUMBER):
                indices = _find_column_indices(cells, columns)
                if len(indices) == len(columns):
                    yield from _select_columns(path, numbered_rows, indices)
                    return
                absent_columns = [column for column in columns if column not in indices]
                missing_columns = min(missing_columns, absent_columns, key=len)
    except (OSError, CalamineError, csv.Error) as error:
        raise UnreadableFileError(f"{path.name}: {error}") from error
    raise UnreadableFileError(
        f"{path.name}: no header in the first {MAX_HEADER_ROW_NUMBER} rows has the columns "
        f"{', '.join(missing_columns)}."
    )


def _open_tables(path: Path) -> Iterator[Iterable[Cells]]:
    if path.suffix.lower() in WORKBOOK_SUFFIXES:
        with CalamineWorkbook.from_path(path) as workbook:
            for sheet_name in workbook.sheet_names:
                sheet = workbook.get_sheet_by_name(sheet_name, load_merged_cells=False)
                yield sheet.iter_rows() if sheet.height else []
        return

    decoded = charset_normalizer.from_path(path, cp_isolation=CSV_ENCODINGS).best()
    if decoded is None:
        raise UnreadableFileError(f"{path.name}: not a CSV file in CP949, UTF-8 or UTF-16.")
    for delimiter in CSV_DELIMITERS:
        lines = io.TextIOWrapper(io.BytesIO(decoded.output()), encoding="utf-8-sig", newline="")
        yield csv.reader(lines, delimiter=delimiter, skipinitialspace=True)


def _find_column_indices(cells: Cells, columns: Collection[str]) -> dict[str, int]:
    keys = [_get_header_key(cell) for cell in cells]
    return {
        column: keys.index(_get_header_key(column))
        for column in columns
        if _get_header_key(column) in keys
    }


def _get_header_key(cell: object) -> str:
    return "".join(filter(str.isalnum, _clean_text(cell))).casefold()


def _select_columns(
    path: Path, numbered_rows: Iterable[tuple[int, Cells]], indices: dict[str, int]
) -> Iterator[Row]:
    for number, cells in numbered_rows:
        values = {
            column: _clean_text(cells[index]) if index < len(cells) else ""
            for column, index in indices.items()
        }
        if any(values.values()):
            yield Row(path, number, values)


def _clean_text(cell: object) -> str:
    if isinstance(cell, float) and cell.is_integer():
        cell = int(cell)
    # Fixed-width exports pad with NUL characters.
    return " ".join(unicodedata.normalize("NFKC", str(cell)).replace("\0", " ").split())
