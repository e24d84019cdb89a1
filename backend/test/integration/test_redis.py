import json
import os

import pytest
from websockets.sync.client import connect

from test.integration.server_process import TIMEOUT_SECONDS, run_server

REDIS_URL = os.environ.get("TEST_REDIS_URL")


def receive_frame(socket):
    return json.loads(socket.recv(TIMEOUT_SECONDS))


@pytest.mark.skipif(not REDIS_URL, reason="TEST_REDIS_URL is not set")
@pytest.mark.django_db(transaction=True)
def test_event_crosses_between_two_server_processes(owner_client, device_client, learner, tmp_path):
    with (
        run_server(log_path=tmp_path / "first.log", REDIS_URL=REDIS_URL) as first_server,
        run_server(log_path=tmp_path / "second.log", REDIS_URL=REDIS_URL) as second_server,
        connect(f"ws://127.0.0.1:{first_server.base_url.port}/ws", open_timeout=TIMEOUT_SECONDS, proxy=None) as socket,
    ):
        socket.send(json.dumps({"type": "authenticate", "token": device_client.token}))
        socket.send(json.dumps({"type": "join", "room": f"learner:{learner.id}"}))
        assert [receive_frame(socket)["type"] for _ in range(2)] == ["authenticated", "joined"]

        second_server.headers["Authorization"] = f"Bearer {owner_client.token}"
        second_server.patch(f"/learners/{learner.id}", json={"nickname": "Pip"}).raise_for_status()

        assert receive_frame(socket) == {"type": "learner:changed", "learner_id": str(learner.id), "revision": 1}
