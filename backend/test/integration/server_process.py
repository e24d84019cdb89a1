"""Runs the server as production does: Daphne with config.settings, on a loopback port."""

import os
import socket
import subprocess
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from urllib.parse import urlsplit

import httpx
from django.conf import settings
from django.db import connection

TIMEOUT_SECONDS = 60


def build_production_environment(**variables: str) -> dict[str, str]:
    database_url = urlsplit(os.environ["DATABASE_URL"])
    return {
        **os.environ,
        "DJANGO_SETTINGS_MODULE": "config.settings",
        "SECRET_KEY": "test-only-0123456789-abcdefghijklmnopqrstuvwxyz-0123456789",
        "DATABASE_URL": f"postgres://{database_url.netloc}/{connection.settings_dict['NAME']}?{database_url.query}",
        **variables,
    }


@contextmanager
def run_server(*, log_path: Path, **variables: str) -> Iterator[httpx.Client]:
    """Yield an HTTP client that sends the headers of a TLS-terminating proxy.

    The server inherits a listening socket, so a request waits in its backlog until the server has started.
    """
    with socket.create_server(("127.0.0.1", 0)) as listener, log_path.open("w") as log_file:
        listener.setblocking(False)
        base_url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        process = subprocess.Popen(
            [sys.executable, "-u", "-m", "daphne", "--fd", str(listener.fileno()), "config.asgi:application"],
            cwd=settings.BASE_DIR,
            env=build_production_environment(PROXY_COUNT="1", **variables),
            pass_fds=[listener.fileno()],
            stdout=log_file,
            stderr=subprocess.STDOUT,
        )
    try:
        headers = {"X-Forwarded-Proto": "https"}
        with httpx.Client(base_url=base_url, headers=headers, timeout=TIMEOUT_SECONDS, trust_env=False) as client:
            yield client
    finally:
        process.terminate()
        process.wait(TIMEOUT_SECONDS)
