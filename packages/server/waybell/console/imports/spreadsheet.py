"""Reads an uploaded CSV or XLSX file into rows of text, keyed by column name."""

import csv
import io
import zlib
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass
from datetime import datetime, time, timedelta
from itertools import islice
from pathlib import PurePath
from typing import Any
from xml.etree.ElementTree import ParseError
from zipfile import BadZipFile, ZipFile

from openpyxl import load_workbook

from waybell.console.imports.text import clean_text, get_keyword

MAX_FILE_BYTES = 5 * 1024 * 1024
MAX_UNPACKED_WORKBOOK_BYTES = 50 * 1024 * 1024
MAX_ROW_COUNT = 20_000
MAX_COLUMN_COUNT = 100
HEADER_SEARCH_ROW_COUNT = 20
CSV_DELIMITERS = ",;\t"
TOTALS_KEYWORDS = {"total", "totals", "grandtotal", "sum"}
FORMULA_ERRORS = {"#N/A", "#REF!", "#VALUE!", "#NAME?", "#DIV/0!", "#NUM!", "#NULL!"}


class SpreadsheetError(Exception):
    """The file cannot be read as a table. The message is shown to the user."""


@dataclass(frozen=True)
class Column:
    name: str
    description: str
    aliases: tuple[str, ...] = ()
    is_required: bool = False

    def matches_header(self, header: str) -> bool:
        return get_keyword(header) in {get_keyword(name) for name in (self.name, *self.aliases)}


@dataclass(frozen=True)
class Row:
    number: int
    """The row number that a spreadsheet program shows, counted from 1."""
    values: dict[str, str]
    """Cell text by column name. A column that the file lacks has no entry."""


@dataclass(frozen=True)
class Table:
    rows: list[Row]
    ignored_headers: list[str]


@dataclass(frozen=True)
class Header:
    row_number: int
    cells: list[str]
    missing_names: list[str]


def read_table(*, file_name: str, content: bytes, columns: Sequence[Column], sheet_name: str) -> Table:
    """Read the rows below the header. sheet_name selects among several workbook sheets that have the columns."""
    if len(content) > MAX_FILE_BYTES:
        raise SpreadsheetError(f"This file is larger than {MAX_FILE_BYTES // 1024**2} MB. Split it into several files.")
    extension = PurePath(file_name).suffix.lower()
    if extension == ".xlsx":
        return _read_xlsx(content, columns, sheet_name)
    if extension in {".csv", ".tsv", ".txt"}:
        return _read_csv(content, columns)
    raise SpreadsheetError("This kind of file cannot be read. Save it as an Excel workbook (.xlsx) or as CSV UTF-8.")


def _read_csv(content: bytes, columns: Sequence[Column]) -> Table:
    try:
        text = content.decode("utf-8-sig")
    except UnicodeDecodeError as error:
        raise SpreadsheetError(
            "This file is not saved as UTF-8, so accented letters would be garbled. "
            "Save it as “CSV UTF-8” or as an Excel workbook (.xlsx)."
        ) from error
    headers = {delimiter: _find_header(_split_csv(text, delimiter), columns) for delimiter in CSV_DELIMITERS}
    delimiter = min(headers, key=lambda delimiter: len(headers[delimiter].missing_names))
    return _build_table(_split_csv(text, delimiter, is_strict=True), headers[delimiter], columns)


def _split_csv(text: str, delimiter: str, *, is_strict: bool = False) -> Iterator[list[str]]:
    reader = csv.reader(io.StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=is_strict)
    row_count = 0
    try:
        for cells in reader:
            row_count += 1
            yield [clean_text(cell) for cell in cells]
    except csv.Error as error:
        raise SpreadsheetError(f"Row {row_count + 1} has a misplaced or unclosed quotation mark.") from error


def _read_xlsx(content: bytes, columns: Sequence[Column], sheet_name: str) -> Table:
    try:
        if sum(member.file_size for member in ZipFile(io.BytesIO(content)).infolist()) > MAX_UNPACKED_WORKBOOK_BYTES:
            raise SpreadsheetError("This workbook is too large. Copy the sheet into a workbook of its own.")
        workbook = load_workbook(io.BytesIO(content), read_only=True, data_only=True)
        headers = {
            sheet.title: _find_header(_split_sheet(sheet), columns)
            for sheet in workbook.worksheets
            if sheet.sheet_state == "visible"
        }
        title = _select_sheet_title(headers, sheet_name)
        return _build_table(_split_sheet(workbook[title]), headers[title], columns)
    except (BadZipFile, zlib.error, ParseError, KeyError, OSError, TypeError, ValueError) as error:
        raise SpreadsheetError(
            "This file is not a readable Excel workbook. Remove any password, save it again as .xlsx, and retry."
        ) from error


def _select_sheet_title(headers: dict[str, Header], sheet_name: str) -> str:
    titles = [title for title, header in headers.items() if not header.missing_names]
    if len(titles) <= 1:
        return min(headers, key=lambda title: len(headers[title].missing_names))
    for title in titles:
        if get_keyword(title) == get_keyword(sheet_name):
            return title
    raise SpreadsheetError(
        f"Several sheets have these columns: {', '.join(titles)}. Rename the one to import to “{sheet_name}”."
    )


def _split_sheet(sheet: Any) -> Iterator[list[str]]:
    # Some programs write a wrong sheet size, which would cut rows off.
    sheet.reset_dimensions()
    for cells in sheet.iter_rows(max_col=MAX_COLUMN_COUNT):
        yield ["" if cell.value is None else _format_cell(cell.value, cell.number_format) for cell in cells]


def _format_cell(value: object, number_format: str) -> str:
    """Return an XLSX cell's value as the text that a person would type for it."""
    if isinstance(value, datetime):
        is_date = value.time() == time.min and value.year > 1904
        return value.date().isoformat() if is_date else f"{value:%H:%M:%S}"
    if isinstance(value, time):
        return f"{value:%H:%M:%S}"
    if isinstance(value, timedelta):
        minutes, seconds = divmod(round(value.total_seconds()), 60)
        return f"{minutes // 60:02}:{minutes % 60:02}:{seconds:02}"
    if isinstance(value, int) and set(number_format) == {"0"}:
        return str(value).zfill(len(number_format))
    return clean_text(str(value))


def _find_header(rows: Iterable[list[str]], columns: Sequence[Column]) -> Header:
    """Return the first of the top rows that lacks the fewest required columns."""
    required_columns = [column for column in columns if column.is_required]
    candidates = [
        Header(
            number, cells, [column.name for column in required_columns if not any(map(column.matches_header, cells))]
        )
        for number, cells in enumerate(islice(rows, HEADER_SEARCH_ROW_COUNT), start=1)
        if any(cells)
    ]
    empty_header = Header(0, [], [column.name for column in required_columns])
    return min(candidates, key=lambda header: len(header.missing_names), default=empty_header)


def _get_column_indexes(header: Header, columns: Sequence[Column]) -> dict[str, int]:
    if not header.cells:
        raise SpreadsheetError("This file is empty.")
    if header.missing_names:
        raise SpreadsheetError(
            f"These columns are missing: {', '.join(header.missing_names)}. "
            f"Row {header.row_number} has: {', '.join(filter(None, header.cells))[:200]}."
        )
    column_indexes = {}
    for column in columns:
        indexes = [index for index, cell in enumerate(header.cells) if column.matches_header(cell)]
        # The column's own name outranks an alias, so "Vehicle" and "Bus" can stand in one file.
        indexes = [
            index for index in indexes if get_keyword(header.cells[index]) == get_keyword(column.name)
        ] or indexes
        if len(indexes) > 1:
            names = " and ".join(f"“{header.cells[index]}”" for index in indexes)
            raise SpreadsheetError(f"The columns {names} could each be the {column.name} column. Keep only one.")
        if indexes:
            column_indexes[column.name] = indexes[0]
    return column_indexes


def _build_table(cell_rows: Iterable[list[str]], header: Header, columns: Sequence[Column]) -> Table:
    column_indexes = _get_column_indexes(header, columns)
    rows: list[Row] = []
    for number, cells in islice(enumerate(cell_rows, start=1), header.row_number, None):
        values = {name: cells[index] if index < len(cells) else "" for name, index in column_indexes.items()}
        # Printed sheets have ruled lines, and repeat the header on each page.
        if not any(map(str.isalnum, "".join(values.values()))) or cells == header.cells:
            continue
        if len(rows) == MAX_ROW_COUNT:
            raise SpreadsheetError(f"This file has more than {MAX_ROW_COUNT:,} rows. Split it into several files.")
        _check_row(number, cells, values, header)
        rows.append(Row(number, values))
    if not rows:
        raise SpreadsheetError(f"This file has column names in row {header.row_number}, but no rows below them.")
    used_indexes = set(column_indexes.values())
    return Table(rows, [cell for index, cell in enumerate(header.cells) if cell and index not in used_indexes])


def _check_row(number: int, cells: list[str], values: dict[str, str], header: Header) -> None:
    if any(cells[len(header.cells) :]):
        raise SpreadsheetError(
            f"Row {number} has more values than there are column names. A value with a comma in it, "
            "such as 40,76, needs quotation marks around it. Saving the file as .xlsx avoids this."
        )
    if get_keyword(next(filter(None, cells))) in TOTALS_KEYWORDS:
        raise SpreadsheetError(f"Row {number} looks like a row of totals. Delete it and upload the file again.")
    for name, value in values.items():
        if value in FORMULA_ERRORS:
            raise SpreadsheetError(f"Row {number}, column {name} holds the formula error {value}.")
