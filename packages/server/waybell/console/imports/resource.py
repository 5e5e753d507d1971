"""The django-import-export base for sheets in which one row is one record."""

from collections.abc import Callable
from typing import Any

from django.core.exceptions import ValidationError
from import_export.fields import Field
from import_export.resources import ModelResource
from import_export.results import RowResult
from tablib import Dataset

from waybell.accounts.models import Organization
from waybell.console.imports.report import Action, Change, ImportReport, Problem
from waybell.console.imports.spreadsheet import Column, Row

ACTIONS_BY_IMPORT_TYPE = {
    RowResult.IMPORT_TYPE_NEW: Action.CREATE,
    RowResult.IMPORT_TYPE_UPDATE: Action.UPDATE,
    RowResult.IMPORT_TYPE_SKIP: Action.KEEP,
}


class ColumnField(Field):
    """An empty cell sets empty_value, or changes nothing if saves_null_values is False."""

    def __init__(
        self, attribute: str, column: Column, parse: Callable[[str], Any] = str, empty_value: Any = None, **options: Any
    ) -> None:
        super().__init__(attribute=attribute, column_name=column.name, **options)
        self.column = column
        self.parse = parse
        self.empty_value = empty_value

    def clean(self, row: dict[str, str], **kwargs: Any) -> Any:
        if text := row[self.column.name]:
            return self.parse(text)
        if self.column.is_required:
            raise ValueError("This cell is empty.")
        return self.empty_value


class RecordResource(ModelResource):
    """Subclasses declare ColumnFields, of which the first names the record, and implement find_record."""

    class Meta:
        import_id_fields: tuple[str, ...] = ()
        use_bulk = True
        skip_unchanged = True
        skip_html_diff = True
        store_instance = True

    def __init__(self, organization: Organization) -> None:
        super().__init__()
        self.organization = organization
        self.records = list(self.get_queryset().filter(organization=organization))
        self.report = ImportReport()
        self._import_fields: list[ColumnField] = super().get_import_fields()
        self._row_numbers_by_value: dict[tuple[str, Any], int] = {}
        self.row_number = 0

    @classmethod
    def get_columns(cls) -> list[Column]:
        return [cls.fields[name].column for name in cls._meta.fields]

    @classmethod
    def import_rows(cls, organization: Organization, rows: list[Row]) -> ImportReport:
        """Write the valid rows. The caller rolls the transaction back if the report has errors."""
        resource = cls(organization)
        dataset = Dataset(*(list(row.values.values()) for row in rows), headers=list(rows[0].values))
        result = resource.import_data(dataset, rows=rows)
        # The library collects unexpected exceptions with the rows. They are not the user's to fix.
        for error in [*result.base_errors, *(error for row in result.rows for error in row.errors)]:
            raise error.error
        for row, row_result in zip(rows, result.rows, strict=True):
            resource._report_row(row, row_result)
        return resource.report

    def find_record(self, row: dict[str, str]) -> Any:
        raise NotImplementedError

    def claim_value(self, attribute: str, value: Any, message: str) -> None:
        """Raise ValidationError if an earlier row has claimed value. message has a {row_number} placeholder."""
        first_row_number = self._row_numbers_by_value.setdefault((attribute, value), self.row_number)
        if first_row_number != self.row_number:
            raise ValidationError({attribute: message.format(row_number=first_row_number)})

    def get_import_fields(self) -> list[ColumnField]:
        # The library would rebuild this list several times for every row.
        return self._import_fields

    def before_import_row(self, row: dict[str, str], **kwargs: Any) -> None:
        self.row_number = kwargs["rows"][kwargs["row_number"] - 1].number

    def get_instance(self, instance_loader: Any, row: dict[str, str]) -> Any:
        record = self.find_record(row)
        if record is not None:
            self.claim_value(self._import_fields[0].attribute, record.pk, "Row {row_number} is the same record.")
        return record

    def init_instance(self, row: Any = None) -> Any:
        return self._meta.model(organization_id=self.organization.id)

    def validate_instance(
        self, instance: Any, import_validation_errors: Any = None, validate_unique: bool = True
    ) -> None:
        """Unlike full_clean, this makes no query for each row."""
        errors = import_validation_errors or {}
        try:
            instance.clean_fields(exclude={"organization", "site", *errors})
        except ValidationError as error:
            errors = error.update_error_dict(errors)
        if errors:
            raise ValidationError(errors)

    def bulk_update(self, *args: Any, **kwargs: Any) -> None:
        """An upsert, which is many times faster than QuerySet.bulk_update."""
        self._meta.model.objects.bulk_create(
            self.update_instances, update_conflicts=True, unique_fields=["id"], update_fields=list(self.fields)
        )
        self.update_instances.clear()

    def _report_row(self, row: Row, row_result: RowResult) -> None:
        if error := row_result.validation_error:
            for attribute, messages in error.message_dict.items():
                column_name = self.fields[attribute].column_name if attribute in self.fields else ""
                self.report.errors.append(Problem(row.number, column_name, " ".join(messages)))
            return
        details = []
        for field in self._import_fields:
            value = _format_value(row_result.instance, field.attribute)
            if row_result.original is None:
                details += [f"{field.column_name}: {value}"] if value and field is not self._import_fields[0] else []
            elif value != (previous_value := _format_value(row_result.original, field.attribute)):
                details.append(f"{field.column_name}: {value or 'empty'} (was {previous_value or 'empty'})")
                if not value:
                    self.report.add_removal_warning(row.number, field.column_name, previous_value)
        action = ACTIONS_BY_IMPORT_TYPE[row_result.import_type]
        self.report.changes.append(Change(row.number, action, str(row_result.instance), " · ".join(details)))


def _format_value(record: Any, attribute: str) -> str:
    get_label = getattr(record, f"get_{attribute}_display", None)
    value = get_label() if get_label else getattr(record, attribute)
    return "" if value is None else str(value)
