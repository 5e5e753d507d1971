"""Base serializers. Fields are declared in snake_case and appear in JSON in camelCase."""

from collections.abc import Callable, Iterable
from functools import cached_property
from operator import attrgetter
from typing import Any, TypeVar

from django.utils import timezone
from rest_framework import serializers

InstanceT = TypeVar("InstanceT")
AnyField = serializers.Field[Any, Any, Any, Any]
FieldReader = Callable[[Any], Any]


def convert_to_camel_case(name: str) -> str:
    first_word, *other_words = name.split("_")
    return first_word + "".join(word.capitalize() for word in other_words)


class CamelCaseSerializer(serializers.Serializer[InstanceT]):
    def get_fields(self) -> dict[str, AnyField]:
        fields = {}
        for name, field in super().get_fields().items():
            json_name = convert_to_camel_case(name)
            if isinstance(field, serializers.SerializerMethodField):
                field.method_name = field.method_name or f"get_{name}"
            elif json_name != name:
                field.source = field.source or name
            fields[json_name] = field
        return fields


class RecordSerializer(CamelCaseSerializer[InstanceT]):
    """Output-only serializer for objects with attributes. It skips most of the per-field work that DRF does.

    Scalars and lists of scalars pass through unchanged for encode_json, so each attribute must already have its
    field's type. Datetimes are converted to the time zone that is current at the first use of the serializer.
    """

    @classmethod
    def serialize_many(cls, instances: Iterable[InstanceT]) -> list[dict[str, Any]]:
        serializer = cls()
        return [serializer.to_representation(instance) for instance in instances]

    def to_representation(self, instance: InstanceT) -> dict[str, Any]:
        return {name: read_field(instance) for name, read_field in self._field_readers}

    @cached_property
    def _field_readers(self) -> list[tuple[str, FieldReader]]:
        return [(name, _build_field_reader(field)) for name, field in self.fields.items()]


def _build_field_reader(field: AnyField) -> FieldReader:
    if field.source == "*":
        return field.to_representation
    read_attribute = attrgetter(str(field.source))
    if isinstance(field, serializers.DateTimeField):
        zone = timezone.get_current_timezone()
        return lambda instance: None if (value := read_attribute(instance)) is None else value.astimezone(zone)
    if isinstance(field, serializers.BaseSerializer):
        return lambda instance: None if (value := read_attribute(instance)) is None else field.to_representation(value)
    return read_attribute
