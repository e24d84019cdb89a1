"""Sends messages to the sockets that apps.realtime serves, once the current transaction commits."""

from collections.abc import Iterable
from typing import Any
from uuid import UUID

from asgiref.sync import async_to_sync
from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from django.db import transaction


def get_learner_group(learner_id: UUID) -> str:
    """Return the group of the room `learner:<id>`; Channels rejects ":" in group names."""
    return f"learner.{learner_id}"


def get_user_group(user_id: UUID) -> str:
    return f"user.{user_id}"


def get_device_group(device_link_id: UUID) -> str:
    return f"device.{device_link_id}"


def broadcast_frame(*, group: str, frame: dict[str, Any]) -> None:
    _send_on_commit(group, {"type": "forward.frame", "group": group, "frame": frame})


def broadcast_access_revoked(*, group: str, learner_id: UUID) -> None:
    """Send `access_revoked` to the sockets in `group`, then close them."""
    _send_on_commit(group, {"type": "revoke.access", "learner_id": str(learner_id)})


def broadcast_tokens_revoked(*, user_id: UUID, token_ids: Iterable[UUID]) -> None:
    """Close the user's sockets that authenticated with one of `token_ids`."""
    _send_on_commit(get_user_group(user_id), {"type": "revoke.tokens", "token_ids": list(map(str, token_ids))})


def _send_on_commit(group: str, message: dict[str, Any]) -> None:
    # robust=True logs a Redis outage instead of failing a request whose write is already committed.
    transaction.on_commit(
        lambda: async_to_sync(channel_layers[DEFAULT_CHANNEL_LAYER].group_send)(group, message), robust=True
    )
