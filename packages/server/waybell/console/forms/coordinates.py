from collections.abc import Callable
from typing import Any

from django import forms
from django.core.exceptions import ValidationError
from unfold.widgets import UnfoldAdminTextInputWidget

from waybell.console.imports.cells import parse_latitude, parse_longitude


class ParsedField(forms.CharField):
    """Reads its text with one of the spreadsheet cell parsers, so forms and imports accept the same spellings."""

    widget = UnfoldAdminTextInputWidget

    def __init__(self, parse: Callable[[str], Any], **options: Any) -> None:
        super().__init__(**options)
        self.parse = parse

    def to_python(self, value: Any) -> Any:
        text = super().to_python(value)
        try:
            return self.parse(text) if text else None
        except ValueError as error:
            raise ValidationError(str(error)) from error

    def has_changed(self, initial: Any, data: Any) -> bool:
        return ("" if initial is None else str(initial)) != (data or "")


class CoordinatesForm(forms.ModelForm[Any]):
    lat = ParsedField(
        parse_latitude,
        label="Latitude",
        help_text="Such as 40.7608. In most online maps, right-click the spot to see both numbers; latitude is first.",
    )
    lng = ParsedField(parse_longitude, label="Longitude", help_text="Such as -111.8910.")

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        for name in ("lat", "lng"):
            self.fields[name].required = not self.instance._meta.get_field(name).blank
