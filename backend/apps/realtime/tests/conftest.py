import pytest

from apps.realtime.tests.helpers import Socket


@pytest.fixture
async def open_socket():
    """Return a function that connects, then optionally authenticates as `client` and joins `learner`'s room."""
    sockets = []

    async def connect_socket(client=None, learner=None):
        socket = Socket()
        sockets.append(socket)
        await socket.connect()
        if client:
            assert await socket.send_token(client.token) == {"type": "authenticated"}
        if learner:
            assert (await socket.join_room(learner))["type"] == "joined"
        return socket

    yield connect_socket
    for socket in sockets:
        await socket.disconnect()
