from unittest.mock import AsyncMock
from uuid import uuid4

import pytest
from channels.layers import get_channel_layer
from django.db import transaction

from apps.learners.changes import lock_learner, publish_learner_change
from apps.notifications.services import notify_members
from apps.realtime.tests.helpers import run_sync
from test.clients import create_caregiver_client

pytestmark = pytest.mark.django_db(transaction=True)


async def receive_frames(socket, count):
    return [await socket.receive_frame() for _ in range(count)]


def build_revocation_frames(learner):
    return [{"type": "access_revoked", "learner_id": str(learner.id)}, {"close_code": 4403}]


async def test_rolled_back_change_publishes_nothing(open_socket, owner_client, learner):
    @transaction.atomic
    def roll_back_change():
        publish_learner_change(learner=lock_learner(learner.id))
        transaction.set_rollback(True)

    socket = await open_socket(owner_client, learner)

    await run_sync(roll_back_change)

    assert await socket.is_idle()


async def test_new_learner_publishes_account_changed(open_socket, owner_client):
    socket = await open_socket(owner_client)

    await run_sync(
        owner_client.post, "/learners", {"id": uuid4(), "nickname": "Pip", "avatar": "star", "time_zone": "UTC"}
    )

    assert await socket.receive_frame() == {"type": "account:changed"}


async def test_notification_reaches_the_member_but_not_the_phone(open_socket, owner_client, device_client, learner):
    owner_socket = await open_socket(owner_client)
    device_socket = await open_socket(device_client, learner)

    await run_sync(notify_members, learner=learner, title="Bean finished", body="Good morning")

    (notification,) = (await run_sync(owner_client.get, "/notifications")).json()
    assert await owner_socket.receive_frame() == {"type": "notification", "notification": notification}
    assert await device_socket.is_idle()


async def test_removal_closes_only_that_members_socket(
    open_socket, owner_client, co_caregiver, co_caregiver_client, learner
):
    owner_socket = await open_socket(owner_client)
    socket = await open_socket(co_caregiver_client, learner)

    await run_sync(owner_client.delete, f"/learners/{learner.id}/members/{co_caregiver.id}")

    assert await receive_frames(socket, 3) == [{"type": "account:changed"}, *build_revocation_frames(learner)]
    assert await owner_socket.is_idle()


@pytest.mark.parametrize("path_suffix", ["/device", ""], ids=["unlinked", "learner_deleted"])
async def test_phone_is_told_of_revocation(open_socket, owner_client, device_client, learner, path_suffix):
    socket = await open_socket(device_client, learner)

    await run_sync(owner_client.delete, f"/learners/{learner.id}{path_suffix}")

    assert await receive_frames(socket, 2) == build_revocation_frames(learner)


async def test_owners_account_deletion_closes_member_sockets(open_socket, owner_client, co_caregiver_client, learner):
    owner_socket = await open_socket(owner_client, learner)
    socket = await open_socket(co_caregiver_client, learner)

    await run_sync(owner_client.post, "/account/delete", {"confirmation": "DELETE"})

    assert await owner_socket.receive_frame() == {"close_code": 4401}
    assert await receive_frames(socket, 3) == [{"type": "account:changed"}, *build_revocation_frames(learner)]


async def test_sign_out_closes_only_its_own_socket(open_socket, owner, owner_client):
    socket = await open_socket(owner_client)
    other_socket = await open_socket(await run_sync(create_caregiver_client, owner))

    await run_sync(owner_client.post, "/auth/logout")

    assert await socket.receive_frame() == {"close_code": 4401}
    assert await other_socket.is_idle()


async def test_disconnected_socket_leaves_no_group(open_socket, owner_client, learner):
    socket = await open_socket(owner_client, learner)

    await socket.disconnect()

    assert get_channel_layer().queues_by_group == {}


def test_channel_layer_outage_does_not_fail_the_write(owner_client, learner, monkeypatch):
    monkeypatch.setattr(get_channel_layer(), "group_send", AsyncMock(side_effect=ConnectionError))

    assert owner_client.patch(f"/learners/{learner.id}", {"nickname": "Pip"}).json()["nickname"] == "Pip"
