from uuid import UUID

from django.db import connection


def lock_imports(organization_id: UUID) -> None:
    """Block the organization's other imports until the transaction ends, so that two do not create the same records.

    It is an advisory lock because ingest locks the organization's row, and must not wait for an import.
    """
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_advisory_xact_lock(hashtextextended(%s, 0))", [f"import:{organization_id}"])
