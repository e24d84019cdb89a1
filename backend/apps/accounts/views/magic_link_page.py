import secrets

from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.views.decorators.http import require_safe

APP_MAGIC_LINK_URL = "pictostep://magic-link"


@require_safe
def render_magic_link_page(request: HttpRequest) -> HttpResponse:
    """Forward the token in the URL fragment to the app, because mail apps do not link to custom schemes.

    The server never sees the fragment, so a mail scanner that opens the page does not use the link up.
    """
    nonce = secrets.token_urlsafe()
    response = render(request, "accounts/magic_link_page.html", {"link_url": APP_MAGIC_LINK_URL, "nonce": nonce})
    response["Content-Security-Policy"] = f"default-src 'none'; style-src 'unsafe-inline'; script-src 'nonce-{nonce}'"
    return response
