import json
from unittest.mock import AsyncMock

import pytest

from config.asgi import application

MEGABYTE = 1024 * 1024


async def post_body(*, path, headers, receive):
    send = AsyncMock()
    await application({"type": "http", "method": "POST", "path": path, "headers": headers}, receive, send)
    start, body = (call.args[0] for call in send.await_args_list)
    error = json.loads(body["body"])
    return start["status"], error["code"], error["message"]


@pytest.mark.parametrize(
    ("path", "byte_count", "expected_message"),
    [
        ("/completions", MEGABYTE + 1, "A request can be at most 1 MB."),
        ("/images", 11 * MEGABYTE, "A photo can be at most 10 MB."),
    ],
)
async def test_declared_oversized_body_is_refused_unread(path, byte_count, expected_message):
    receive = AsyncMock()

    result = await post_body(path=path, headers=[(b"content-length", b"%d" % byte_count)], receive=receive)

    assert result == (413, "limit_exceeded", expected_message)
    receive.assert_not_awaited()


async def test_chunked_body_is_refused_at_the_first_chunk_over_the_limit():
    receive = AsyncMock(return_value={"type": "http.request", "body": b" " * (MEGABYTE // 4), "more_body": True})

    result = await post_body(path="/completions", headers=[], receive=receive)

    assert result == (413, "limit_exceeded", "A request can be at most 1 MB.")
    assert receive.await_count == 5
