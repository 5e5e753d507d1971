"""Drives console pages as a browser does."""

import re
from html import unescape
from html.parser import HTMLParser
from io import BytesIO

from django.core.files.uploadedfile import SimpleUploadedFile
from django.urls import reverse
from django.utils.html import strip_tags
from openpyxl import Workbook


class FormParser(HTMLParser):
    """Collects the values that a browser would submit for the forms in a page's content."""

    def __init__(self):
        super().__init__()
        self.values = {}
        self.select_name = None

    def handle_starttag(self, tag, attributes):
        attributes = dict(attributes)
        name, input_type = attributes.get("name"), attributes.get("type")
        is_skipped = input_type == "file" or (input_type in {"checkbox", "radio"} and "checked" not in attributes)
        if tag == "select":
            self.select_name = name
        elif tag == "option" and "selected" in attributes:
            self.values.setdefault(self.select_name, []).append(attributes["value"])
        elif tag == "input" and name and not is_skipped:
            default_value = "on" if input_type == "checkbox" else ""
            self.values.setdefault(name, []).append(attributes.get("value", default_value))


def get_url(name, *args):
    return reverse(f"admin:{name}", args=args)


def get_record_url(record, action="change"):
    return get_url(f"{record._meta.app_label}_{record._meta.model_name}_{action}", record.pk)


def get_text(response):
    """Return the page's text, with one space in place of each tag."""
    return " ".join(unescape(strip_tags(response.content.decode().replace("<", " <"))).split())


def read_form_values(response):
    parser = FormParser()
    parser.feed(response.content.decode())
    return parser.values


def submit_form(client, url, changes=None):
    """Open url, and submit its form with changes."""
    return client.post(url, {**read_form_values(client.get(url)), **(changes or {})}, follow=True)


def find_link(message):
    return re.search(r"https://\S+", message.body)[0]


def build_xlsx(**rows_by_sheet_name):
    workbook = Workbook()
    workbook.remove(workbook.active)
    for name, rows in rows_by_sheet_name.items():
        sheet = workbook.create_sheet(name)
        for row in rows:
            sheet.append(row)
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


def preview_import(client, kind, content, file_name="upload.csv"):
    file = SimpleUploadedFile(file_name, content.encode() if isinstance(content, str) else content)
    return client.post(get_url("import", kind), {"file": file})


def confirm_import(client, kind, preview):
    return client.post(get_url("confirm_import", kind), read_form_values(preview), follow=True)
