import os

from channels.routing import ProtocolTypeRouter, URLRouter
from django.core.asgi import get_asgi_application
from django.urls import path

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")
# Loads the app registry, which the imports below need.
django_application = get_asgi_application()

from apps.core.body_limits import BodyLimitMiddleware  # noqa: E402
from apps.images.services import PHOTO_BODY_LIMIT  # noqa: E402
from apps.realtime.consumer import EventConsumer  # noqa: E402

# Sockets need no Origin check: they authenticate with a token in the first frame, never with a cookie.
application = ProtocolTypeRouter(
    {
        "http": BodyLimitMiddleware(django_application, limit_by_path={"/images": PHOTO_BODY_LIMIT}),
        "websocket": URLRouter([path("ws", EventConsumer.as_asgi())]),  # type: ignore[arg-type, list-item]
    }
)
