import json

from channels.db import database_sync_to_async
from channels.testing import WebsocketCommunicator

from config.asgi import application

RECEIVE_TIMEOUT_SECONDS = 10


class Socket(WebsocketCommunicator):
    def __init__(self):
        super().__init__(application, "/ws")

    async def receive_frame(self):
        """Return the next frame, or {"close_code": code} if the server closed the socket."""
        message = await self.receive_output(RECEIVE_TIMEOUT_SECONDS)
        return {"close_code": message["code"]} if message["type"] == "websocket.close" else json.loads(message["text"])

    async def exchange_frame(self, frame):
        await self.send_json_to(frame)
        return await self.receive_frame()

    async def send_token(self, token):
        return await self.exchange_frame({"type": "authenticate", "token": token})

    async def join_room(self, learner):
        return await self.exchange_frame({"type": "join", "room": f"learner:{learner.id}"})

    async def is_idle(self):
        """Return whether the socket is open and had no frame waiting. One ping can overtake a queued event."""
        return [await self.exchange_frame({"type": "ping"}) for _ in range(2)] == [{"type": "pong"}] * 2


async def run_sync(function, *args, **kwargs):
    return await database_sync_to_async(function)(*args, **kwargs)
