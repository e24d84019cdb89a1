"""Refuses an oversized request body before Django's ASGI handler spools it."""

from collections.abc import Awaitable, Callable, Mapping
from dataclasses import dataclass
from typing import Any

from apps.core.error_handlers import build_error_response
from apps.core.errors import PayloadTooLargeError

Message = Mapping[str, Any]
Receive = Callable[[], Awaitable[Message]]
Send = Callable[[Message], Awaitable[None]]
Application = Callable[..., Awaitable[None]]

MEGABYTE = 1024 * 1024


@dataclass(frozen=True, kw_only=True)
class BodyLimit:
    max_bytes: int
    message: str

    def check_size(self, byte_count: int) -> None:
        if byte_count > self.max_bytes:
            raise PayloadTooLargeError(self.message)


DEFAULT_BODY_LIMIT = BodyLimit(max_bytes=MEGABYTE, message="A request can be at most 1 MB.")


class BodyLimitMiddleware:
    """Checks Content-Length before reading, and counts the received bytes for a chunked body, which has none."""

    def __init__(self, application: Application, *, limit_by_path: Mapping[str, BodyLimit]) -> None:
        self.application = application
        self.limit_by_path = limit_by_path

    async def __call__(self, scope: dict[str, Any], receive: Receive, send: Send) -> None:
        limit = self.limit_by_path.get(scope["path"], DEFAULT_BODY_LIMIT)
        received_byte_count = 0

        async def receive_within_limit() -> Message:
            nonlocal received_byte_count
            message = await receive()
            received_byte_count += len(message.get("body", b""))
            limit.check_size(received_byte_count)
            return message

        try:
            limit.check_size(int(dict(scope["headers"]).get(b"content-length", 0)))
            await self.application(scope, receive_within_limit, send)
        except PayloadTooLargeError as error:
            headers = [(b"content-type", b"application/json")]
            await send({"type": "http.response.start", "status": error.status_code, "headers": headers})
            await send({"type": "http.response.body", "body": build_error_response(error).content})
