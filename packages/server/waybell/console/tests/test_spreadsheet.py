from datetime import datetime, time, timedelta
from io import BytesIO

import pytest
from openpyxl import Workbook

from waybell.console.imports.spreadsheet import MAX_FILE_BYTES, MAX_ROW_COUNT, Column, SpreadsheetError, read_table
from waybell.console.tests.pages import build_xlsx

COLUMNS = [Column("Stop", "", ("Name",), is_required=True), Column("Stop ID", "", is_required=True)]
EXPECTED_VALUES = [{"Stop": "Café Oak", "Stop ID": "007"}]


def read_rows(content, file_name="stops.csv"):
    content = content.encode() if isinstance(content, str) else content
    return read_table(file_name=file_name, content=content, columns=COLUMNS, sheet_name="Stops").rows


@pytest.mark.parametrize(
    "content",
    [
        pytest.param("Stop,Stop ID\nCafé Oak,007", id="clean"),
        pytest.param("\ufeffStop,Stop ID\r\nCafé Oak,007\r\n", id="byte order mark and CRLF"),
        pytest.param("sep=;\nStop;Stop ID\nCafé Oak;007", id="semicolons"),
        pytest.param("Stop\tStop ID\nCafé Oak\t007", id="tabs"),
        pytest.param("STOP_ID , name (required)\n007, Café Oak ", id="other header spelling and order"),
        pytest.param("Stops, 2027\n\nStop,Stop ID\n,\nCafé Oak,007\n \n", id="title and blank rows"),
        pytest.param("Stop,Stop ID\n---,---\nCafé Oak,007\nStop,Stop ID", id="ruled line and repeated header"),
        pytest.param("Stop,Stop ID,Notes,\nCafe\u0301\u00a0Oak,007,new,", id="extra columns and pasted text"),
    ],
)
def test_csv_reads_like_a_clean_one(content):
    assert [row.values for row in read_rows(content)] == EXPECTED_VALUES


def test_row_numbers_match_the_spreadsheet():
    assert [row.number for row in read_rows("Title\n\nStop,Stop ID\nOak,1\n\nElm,2")] == [4, 6]


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        ("Stop,Address\nOak,Main Street", "These columns are missing: Stop ID. Row 1 has: Stop, Address."),
        ("Stop,Stop ID", "no rows below"),
        ("\n\n", "This file is empty"),
        ("Stop,Stop ID\nOak, east,1", "Row 2 has more values"),
        ("Stop,Stop ID,stop\nOak,1,Elm", "Keep only one"),
        ("Stop,Stop ID\nOak,1\nTotal,1", "Row 3 looks like a row of totals"),
        ("Stop,Stop ID\nOak,#REF!", "Row 2, column Stop ID holds the formula error"),
        ('Stop,Stop ID\nOak,"1\nElm,2', "quotation mark"),
        ("Stop,Stop ID\nCafé,1".encode("cp1252"), "CSV UTF-8"),
        pytest.param("Stop,Stop ID\n" + "Oak,1\n" * (MAX_ROW_COUNT + 1), "more than 20,000 rows", id="too many rows"),
        pytest.param(" " * (MAX_FILE_BYTES + 1), "larger than 5 MB", id="too many bytes"),
    ],
)
def test_unreadable_csv_names_the_cause(content, expected_message):
    with pytest.raises(SpreadsheetError, match=expected_message):
        read_rows(content)


@pytest.mark.parametrize(
    ("value", "number_format", "expected"),
    [
        (7, "000", "007"),
        (359339077123456, "General", "359339077123456"),
        (time(7, 5), "h:mm AM/PM", "07:05:00"),
        (timedelta(hours=25, minutes=10), "[h]:mm", "25:10:00"),
        (datetime(2027, 8, 23), "m/d/yy", "2027-08-23"),  # noqa: DTZ001
    ],
)
def test_xlsx_cell_reads_as_typed(value, number_format, expected):
    workbook, output = Workbook(), BytesIO()
    workbook.active.append(["Stop", "Stop ID"])
    workbook.active.append(["Oak", value])
    workbook.active["B2"].number_format = number_format
    workbook.save(output)

    assert read_rows(output.getvalue(), "stops.xlsx")[0].values["Stop ID"] == expected


def test_sheet_with_the_columns_is_found():
    content = build_xlsx(Notes=[["Read me"]], Data=[["Title"], [], ["Stop", "Stop ID"], ["Café Oak", "007"]])

    assert [(row.number, row.values) for row in read_rows(content, "stops.XLSX")] == [(4, EXPECTED_VALUES[0])]


def test_several_matching_sheets_are_refused():
    rows = [["Stop", "Stop ID"], ["Oak", "1"]]

    with pytest.raises(SpreadsheetError, match="Several sheets have these columns: North, South"):
        read_rows(build_xlsx(North=rows, South=rows), "stops.xlsx")


@pytest.mark.parametrize("file_name", ["stops.xlsx", "stops.xls"])
def test_other_file_format_is_refused(file_name):
    with pytest.raises(SpreadsheetError, match="xlsx"):
        read_rows(b"\xd0\xcf\x11\xe0", file_name)
