import pytest

from apps.realtime import consumer
from apps.realtime.tests.helpers import run_sync
from test.actors import create_actor_clients

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def actor_clients(learner):
    return create_actor_clients(learner)


@pytest.mark.parametrize("actor", ["owner", "co_caregiver", "linked_phone"])
async def test_room_delivers_events_to_callers_with_access(open_socket, actor_clients, learner, actor):
    socket = await open_socket(actor_clients[actor])
    joined = await socket.join_room(learner)

    await run_sync(actor_clients["owner"].patch, f"/learners/{learner.id}", {"nickname": "Pip"})

    assert await socket.receive_frame() == {
        "type": "learner:changed",
        "learner_id": str(learner.id),
        "revision": joined["revision"] + 1,
    }


@pytest.mark.parametrize("actor", ["non_member", "removed_member", "other_phone"])
async def test_room_refuses_callers_without_access(open_socket, actor_clients, learner, actor):
    socket = await open_socket(actor_clients[actor])

    reply = await socket.join_room(learner)
    await run_sync(actor_clients["owner"].patch, f"/learners/{learner.id}", {"nickname": "Pip"})

    assert reply == {"type": "access_revoked", "learner_id": str(learner.id)}
    assert await socket.is_idle()


async def test_anonymous_join_closes_with_4401(open_socket, learner):
    socket = await open_socket()

    assert await socket.join_room(learner) == {"close_code": 4401}


async def test_unlinked_phone_closes_with_4403(open_socket, actor_clients):
    socket = await open_socket()

    assert await socket.send_token(actor_clients["unlinked_phone"].token) == {"close_code": 4403}


@pytest.mark.parametrize(
    ("token", "close_code"),
    [("unknown", 4401), (None, 4401), pytest.param("\ud83d", 4401, id="lone_surrogate"), ("device_unknown", 4403)],
)
async def test_bad_token_closes_the_socket(open_socket, token, close_code):
    socket = await open_socket()

    assert await socket.send_token(token) == {"close_code": close_code}


async def test_socket_without_authentication_closes_with_4408(open_socket, monkeypatch):
    monkeypatch.setattr(consumer, "AUTHENTICATION_TIMEOUT_SECONDS", 0)

    socket = await open_socket()

    assert await socket.receive_frame() == {"close_code": 4408}


async def test_socket_at_its_maximum_age_closes_with_4000(open_socket, owner_client, monkeypatch):
    monkeypatch.setattr(consumer, "MAX_CONNECTION_AGE_SECONDS", 0)
    socket = await open_socket()

    assert await socket.send_token(owner_client.token) == {"close_code": 4000}


@pytest.mark.parametrize("text", ["{", '{"type": "join", "room": "learner:1"}', '{"type": "forward.frame"}'])
async def test_invalid_frame_closes_with_4400(open_socket, owner_client, text):
    socket = await open_socket(owner_client)

    await socket.send_to(text)

    assert await socket.receive_frame() == {"close_code": 4400}
