import asyncio
import uuid
from typing import Any
from weakref import WeakValueDictionary

from channels.layers import BaseChannelLayer

MessageQueue = asyncio.Queue[dict[str, Any]]


class SingleProcessChannelLayer(BaseChannelLayer):
    """Group messaging within one event loop, for a server without REDIS_URL.

    Channels' InMemoryChannelLayer scans every channel and group for expired entries on each receive, so a broadcast
    takes time quadratic in the number of sockets. Here nothing needs to expire: a queue is referenced only by its
    groups and by a pending receive(), and is freed with them.
    """

    extensions = ["groups"]

    def __init__(self) -> None:
        super().__init__()
        self.queue_by_channel: WeakValueDictionary[str, MessageQueue] = WeakValueDictionary()
        self.queues_by_group: dict[str, set[MessageQueue]] = {}

    async def new_channel(self) -> str:
        return uuid.uuid4().hex

    async def receive(self, channel: str) -> dict[str, Any]:
        return await self._get_queue(channel).get()

    async def group_add(self, group: str, channel: str) -> None:
        self.queues_by_group.setdefault(group, set()).add(self._get_queue(channel))

    async def group_discard(self, group: str, channel: str) -> None:
        queues = self.queues_by_group.get(group, set())
        queues.discard(self._get_queue(channel))
        if not queues:
            self.queues_by_group.pop(group, None)

    async def group_send(self, group: str, message: dict[str, Any]) -> None:
        for queue in self.queues_by_group.get(group, ()):
            queue.put_nowait(message)

    def _get_queue(self, channel: str) -> MessageQueue:
        return self.queue_by_channel.setdefault(channel, asyncio.Queue())
