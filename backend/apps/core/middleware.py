from django.http import HttpRequest, HttpResponseBase
from django.utils.deprecation import MiddlewareMixin


class NoStoreMiddleware(MiddlewareMixin):
    """Default to `Cache-Control: no-store`. iOS otherwise keeps responses in a disk cache that outlives sign-out."""

    # As the innermost middleware, this makes Django call the whole chain in one thread switch instead of one per hook.
    async_capable = False

    def process_response(self, request: HttpRequest, response: HttpResponseBase) -> HttpResponseBase:
        response.setdefault("Cache-Control", "no-store")
        return response
