from django.db.models import Model, QuerySet


def is_cascade_deletion(instance: Model, origin: object) -> bool:
    """Return whether instance is deleted because of a record of another model. origin is from a deletion signal."""
    origin_model = origin.model if isinstance(origin, QuerySet) else type(origin)
    return not isinstance(instance, origin_model)
