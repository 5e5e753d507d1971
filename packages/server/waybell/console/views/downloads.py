import codecs
import csv
from collections.abc import Iterable, Sequence
from io import StringIO

from django.http import HttpResponse
from django.utils.http import content_disposition_header


def build_download(content: bytes, *, file_name: str, content_type: str) -> HttpResponse:
    headers = {"Content-Disposition": content_disposition_header(as_attachment=True, filename=file_name)}
    return HttpResponse(content, content_type=content_type, headers=headers)


def build_csv_download(rows: Iterable[Sequence[object]], *, file_name: str) -> HttpResponse:
    output = StringIO()
    csv.writer(output).writerows(rows)
    # Excel reads a CSV file as UTF-8 only if it starts with a byte order mark.
    content = codecs.BOM_UTF8 + output.getvalue().encode()
    return build_download(content, file_name=file_name, content_type="text/csv; charset=utf-8")
