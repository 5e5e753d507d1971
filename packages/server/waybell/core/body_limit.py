"""Refuses a large request body before Django, which would first write all of it to disk."""

from collections.abc import Awaitable, Callable, Mapping
from typing import Any

from waybell.core.errors import PayloadTooLargeError
from waybell.core.renderers import encode_json

Scope = dict[str, Any]
Receive = Callable[[], Awaitable[Mapping[str, Any]]]
Send = Callable[[Mapping[str, Any]], Awaitable[None]]
AsgiApplication = Callable[[Any, Any, Any], Awaitable[None]]


class BodyLimitMiddleware:
    def __init__(self, application: AsgiApplication, max_bytes_by_path_prefix: Mapping[str, int]) -> None:
        """The first matching prefix applies. One of them must be the empty string."""
        self._application = application
        self._max_bytes_by_path_prefix = max_bytes_by_path_prefix

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        max_bytes = next(
            limit for prefix, limit in self._max_bytes_by_path_prefix.items() if scope["path"].startswith(prefix)
        )
        if int(dict(scope["headers"]).get(b"content-length", 0)) > max_bytes:
            await _send_refusal(send, max_bytes)
            return

        received_bytes = 0

        async def receive_within_limit() -> Mapping[str, Any]:
            nonlocal received_bytes
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if received_bytes > max_bytes:
                await _send_refusal(send, max_bytes)
                return {"type": "http.disconnect"}
            return message

        await self._application(scope, receive_within_limit, send)


async def _send_refusal(send: Send, max_bytes: int) -> None:
    detail = f"The request body exceeds {max_bytes} bytes."
    body = encode_json({"code": PayloadTooLargeError.default_code, "detail": detail})
    headers = [(b"content-type", b"application/json"), (b"content-length", str(len(body)).encode())]
    await send({"type": "http.response.start", "status": PayloadTooLargeError.status_code, "headers": headers})
    await send({"type": "http.response.body", "body": body})
