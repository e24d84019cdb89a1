import asyncio

import pytest

from apps.realtime.channel_layer import SingleProcessChannelLayer


@pytest.fixture
def layer():
    return SingleProcessChannelLayer()


async def test_messages_wait_in_order_until_received(layer):
    await layer.group_add("group", "channel")

    await layer.group_send("group", {"index": 0})
    await layer.group_send("group", {"index": 1})

    assert [await layer.receive("channel") for _ in range(2)] == [{"index": 0}, {"index": 1}]


async def test_receive_that_started_before_group_add_gets_the_message(layer):
    async def send_message():
        await layer.group_add("group", "channel")
        await layer.group_send("group", {"index": 0})

    message, _ = await asyncio.wait_for(asyncio.gather(layer.receive("channel"), send_message()), timeout=10)

    assert message == {"index": 0}


async def test_unread_messages_are_freed_with_the_last_group(layer):
    await layer.group_add("group", "channel")
    await layer.group_send("group", {"index": 0})

    await layer.group_discard("group", "channel")

    assert (dict(layer.queue_by_channel), layer.queues_by_group) == ({}, {})
