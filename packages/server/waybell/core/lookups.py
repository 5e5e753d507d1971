from typing import Any

from django.db import models
from django.db.backends.base.base import BaseDatabaseWrapper
from django.db.models.sql.compiler import SQLCompiler


@models.CharField.register_lookup
@models.UUIDField.register_lookup
@models.ForeignKey.register_lookup
class AnyLookup(models.Lookup[Any]):
    """field__any=values matches as field__in does. It sends one array, which is faster for hundreds of values."""

    lookup_name = "any"
    prepare_rhs = False

    def as_sql(self, compiler: SQLCompiler, connection: BaseDatabaseWrapper) -> tuple[str, tuple[Any, ...]]:
        column_sql, column_parameters = self.process_lhs(compiler, connection)
        return f"{column_sql} = ANY(%s)", (*column_parameters, list(self.rhs))
