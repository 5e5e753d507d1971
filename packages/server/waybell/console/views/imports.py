"""Upload, preview and confirmation of a spreadsheet."""

from typing import Any

from django import forms
from django.contrib import messages
from django.http import Http404, HttpRequest, HttpResponse
from django.shortcuts import redirect
from django.template.defaultfilters import pluralize
from django.template.response import TemplateResponse
from django.views.generic import FormView

from waybell.console.drawing import build_drawing
from waybell.console.forms.widgets import build_file_field
from waybell.console.imports.importers import IMPORTERS, Importer, import_file
from waybell.console.imports.report import Action, ImportReport
from waybell.console.imports.spreadsheet import MAX_FILE_BYTES, MAX_ROW_COUNT, SpreadsheetError
from waybell.console.imports.templates import build_xlsx_template
from waybell.console.models import ImportUpload
from waybell.console.scoping import get_organization, scope_queryset
from waybell.console.views.base import ConsolePageMixin
from waybell.console.views.downloads import build_csv_download, build_download

MAX_LISTED_ROW_COUNT = 200
XLSX_CONTENT_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"


def get_importer(kind: str) -> Importer:
    if kind not in IMPORTERS:
        raise Http404(f"Unknown import kind {kind!r}.")
    return IMPORTERS[kind]


def download_template(request: HttpRequest, kind: str, extension: str) -> HttpResponse:
    importer = get_importer(kind)
    if extension == "xlsx":
        return build_download(build_xlsx_template(importer), file_name=f"{kind}.xlsx", content_type=XLSX_CONTENT_TYPE)
    if extension == "csv":
        header = [column.name for column in importer.columns]
        return build_csv_download([header, *importer.example_rows], file_name=f"{kind}.csv")
    raise Http404(f"Unknown template extension {extension!r}.")


class UploadForm(forms.Form):
    file = build_file_field(
        label="Spreadsheet",
        accepted_extensions=".xlsx,.csv,.tsv,.txt",
        help_text=f"Excel (.xlsx) or CSV, up to {MAX_FILE_BYTES // 1024**2} MB and {MAX_ROW_COUNT:,} rows.",
        error_messages={"required": "Choose a file.", "empty": "This file is empty."},
    )


class ImportView(ConsolePageMixin, FormView[UploadForm]):
    form_class = UploadForm
    template_name = "console/import/upload.html"

    def setup(self, request: HttpRequest, *args: Any, **kwargs: Any) -> None:
        super().setup(request, *args, **kwargs)
        self.kind: str = kwargs["kind"]
        self.importer = get_importer(self.kind)
        self.title = f"Import {self.importer.name.lower()}"

    def get_context_data(self, **kwargs: Any) -> dict[str, Any]:
        return super().get_context_data(
            kind=self.kind, importer=self.importer, row_limit=MAX_LISTED_ROW_COUNT, **kwargs
        )

    def form_valid(self, form: UploadForm) -> HttpResponse:
        file = form.cleaned_data["file"]
        upload = ImportUpload(
            organization=get_organization(self.request),
            kind=self.kind,
            file_name=file.name,
            content=file.read(MAX_FILE_BYTES + 1),
        )
        try:
            report = self.import_upload(upload, is_preview=True)
        except SpreadsheetError as error:
            form.add_error("file", str(error))
            return self.form_invalid(form)
        if report.errors:
            return self.render_errors(upload, report)

        upload.save()
        context = self.get_context_data(
            upload=upload,
            report=report,
            changes=sorted(report.changes, key=lambda change: (change.action == Action.KEEP, change.row_number)),
            drawing=build_drawing(line=[], stops=report.locations),
        )
        return TemplateResponse(self.request, "console/import/preview.html", context)

    def import_upload(self, upload: ImportUpload, *, is_preview: bool) -> ImportReport:
        return import_file(
            importer=self.importer,
            organization=upload.organization,
            file_name=upload.file_name,
            content=bytes(upload.content),
            is_preview=is_preview,
        )

    def render_errors(self, upload: ImportUpload, report: ImportReport) -> HttpResponse:
        return self.render_to_response(self.get_context_data(form=UploadForm(), upload=upload, report=report))


class ConfirmationForm(forms.Form):
    upload = forms.UUIDField()


class ConfirmImportView(ImportView):
    def get(self, request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponse:
        return redirect("admin:import", self.kind)

    def post(self, request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponse:
        form = ConfirmationForm(request.POST)
        uploads = scope_queryset(ImportUpload.objects.filter(kind=self.kind), request)
        upload = uploads.filter(id=form.cleaned_data["upload"]).first() if form.is_valid() else None
        if upload is None:
            messages.warning(request, "This preview has expired or was already imported. Upload the file again.")
            return redirect("admin:import", self.kind)

        # The records may have changed since the preview, so the rows are checked again.
        report = self.import_upload(upload, is_preview=False)
        upload.delete()
        if report.errors:
            return self.render_errors(upload, report)
        row_count = len(report.changes)
        counts = ", ".join(f"{count:,} {action.lower()}" for action, count in report.count_actions().items() if count)
        messages.success(
            request, f"Imported {row_count:,} {self.importer.record_name}{pluralize(row_count)}: {counts}."
        )
        return redirect(self.importer.list_url_name)
