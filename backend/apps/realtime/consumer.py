"""The WebSocket protocol. Client frames are `authenticate` (first), `join` and `ping`."""

import asyncio
import json
from enum import IntEnum
from typing import Any
from uuid import UUID

from channels.consumer import get_handler_name
from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncJsonWebsocketConsumer

from apps.core.broadcast import get_learner_group
from apps.core.errors import AccessRevokedError, NotAuthenticatedError
from apps.realtime.subscribers import Subscriber, authenticate_subscriber, get_accessible_revision

AUTHENTICATION_TIMEOUT_SECONDS = 10
# Reconnecting renews the group memberships and rechecks access, in case a revocation was lost in a Redis outage.
MAX_CONNECTION_AGE_SECONDS = 60 * 60
ROOM_PREFIX = "learner:"


class CloseCode(IntEnum):
    RECONNECT = 4000
    INVALID_FRAME = 4400
    NOT_AUTHENTICATED = 4401
    ACCESS_REVOKED = 4403
    AUTHENTICATION_TIMEOUT = 4408


class EventConsumer(AsyncJsonWebsocketConsumer):
    async def dispatch(self, message: dict[str, Any]) -> None:
        # The base method first waits for the one database thread, which would queue every event behind the
        # queries of connecting sockets. database_sync_to_async already releases its connection.
        await getattr(self, get_handler_name(message))(message)

    async def connect(self) -> None:
        self.subscriber: Subscriber | None = None
        self.subscribed_groups: set[str] = set()
        self._start_close_timer(AUTHENTICATION_TIMEOUT_SECONDS, CloseCode.AUTHENTICATION_TIMEOUT)
        await self.accept()

    async def disconnect(self, code: int) -> None:
        self.close_timer.cancel()
        await self._unsubscribe_all()

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None, **kwargs: Any) -> None:
        match _parse_frame(text_data), self.subscriber:
            case {"type": "authenticate", "token": str(token)}, None if token.isascii():
                await self._authenticate_token(token)
            case _, None:
                await self._close_socket(CloseCode.NOT_AUTHENTICATED)
            case {"type": "join", "room": str(room)}, Subscriber() as subscriber if learner_id := _parse_room(room):
                await self._join_room(subscriber, learner_id)
            case {"type": "ping"}, _:
                await self.send_json({"type": "pong"})
            case _:
                await self._close_socket(CloseCode.INVALID_FRAME)

    # The next three methods handle the channel layer messages of apps.core.broadcast.

    async def forward_frame(self, message: dict[str, Any]) -> None:
        # A message can still be queued after its group was left.
        if message["group"] in self.subscribed_groups:
            await self.send_json(message["frame"])

    async def revoke_access(self, message: dict[str, Any]) -> None:
        if self.subscribed_groups:
            await self.send_json({"type": "access_revoked", "learner_id": message["learner_id"]})
            await self._close_socket(CloseCode.ACCESS_REVOKED)

    async def revoke_tokens(self, message: dict[str, Any]) -> None:
        if self.subscriber and str(self.subscriber.token_id) in message["token_ids"]:
            await self._close_socket(CloseCode.NOT_AUTHENTICATED)

    async def _authenticate_token(self, token: str) -> None:
        self.close_timer.cancel()
        self._start_close_timer(MAX_CONNECTION_AGE_SECONDS, CloseCode.RECONNECT)
        try:
            subscriber = await database_sync_to_async(authenticate_subscriber)(token)
            await self._subscribe_group(subscriber.own_group)
            # A revocation between the first query and the subscription was not delivered to this socket.
            self.subscriber = await database_sync_to_async(authenticate_subscriber)(token)
        except NotAuthenticatedError:
            await self._close_socket(CloseCode.NOT_AUTHENTICATED)
        except AccessRevokedError:
            await self._close_socket(CloseCode.ACCESS_REVOKED)
        else:
            await self.send_json({"type": "authenticated"})

    async def _join_room(self, subscriber: Subscriber, learner_id: UUID) -> None:
        # Subscribing before the query guarantees an event for every revision after the returned one.
        group = get_learner_group(learner_id)
        await self._subscribe_group(group)
        revision = await database_sync_to_async(get_accessible_revision)(subscriber=subscriber, learner_id=learner_id)
        if revision is None:
            await self._unsubscribe_group(group)
            await self.send_json({"type": "access_revoked", "learner_id": str(learner_id)})
        else:
            await self.send_json({"type": "joined", "learner_id": str(learner_id), "revision": revision})

    async def _subscribe_group(self, group: str) -> None:
        self.subscribed_groups.add(group)
        await self.channel_layer.group_add(group, self.channel_name)

    async def _unsubscribe_group(self, group: str) -> None:
        self.subscribed_groups.discard(group)
        await self.channel_layer.group_discard(group, self.channel_name)

    async def _unsubscribe_all(self) -> None:
        for group in list(self.subscribed_groups):
            await self._unsubscribe_group(group)

    async def _close_socket(self, code: CloseCode) -> None:
        await self._unsubscribe_all()
        await self.close(code.value)

    def _start_close_timer(self, delay_seconds: float, code: CloseCode) -> None:
        async def close_after_delay() -> None:
            await asyncio.sleep(delay_seconds)
            await self._close_socket(code)

        self.close_timer = asyncio.create_task(close_after_delay())


def _parse_frame(text: str | None) -> object:
    try:
        return json.loads(text or "")
    except (ValueError, RecursionError):
        return None


def _parse_room(room: str) -> UUID | None:
    try:
        return UUID(room.removeprefix(ROOM_PREFIX)) if room.startswith(ROOM_PREFIX) else None
    except ValueError:
        return None
