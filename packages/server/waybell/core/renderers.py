from collections.abc import Mapping
from typing import Any

import orjson
from rest_framework.renderers import BaseRenderer


def encode_json(data: object) -> bytes:
    """Encode data, writing datetimes in whole seconds with their own UTC offset."""
    return orjson.dumps(data, option=orjson.OPT_OMIT_MICROSECONDS)


class OrjsonRenderer(BaseRenderer):
    media_type = "application/json"
    format = "json"
    charset = None

    def render(
        self, data: Any, accepted_media_type: str | None = None, renderer_context: Mapping[str, Any] | None = None
    ) -> bytes:
        return b"" if data is None else encode_json(data)
