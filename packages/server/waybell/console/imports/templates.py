"""Blank spreadsheets to fill in, with a few example rows."""

from io import BytesIO

from openpyxl import Workbook
from openpyxl.styles import Font
from openpyxl.utils import get_column_letter

from waybell.console.imports.importers import Importer

COLUMN_WIDTH = 22
# Cells in this format keep leading zeros and long numbers as they are typed.
TEXT_NUMBER_FORMAT = "@"


def build_xlsx_template(importer: Importer) -> bytes:
    workbook = Workbook()
    sheet = workbook.worksheets[0]
    sheet.title = importer.name
    sheet.freeze_panes = "A2"
    for row in [[column.name for column in importer.columns], *importer.example_rows]:
        sheet.append(row)
    for column_number, cells in enumerate(sheet.iter_cols(), start=1):
        dimensions = sheet.column_dimensions[get_column_letter(column_number)]
        dimensions.width = COLUMN_WIDTH
        dimensions.number_format = TEXT_NUMBER_FORMAT
        cells[0].font = Font(bold=True)
        for cell in cells:
            cell.number_format = TEXT_NUMBER_FORMAT
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()
