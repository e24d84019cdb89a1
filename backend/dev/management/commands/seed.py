from pathlib import Path
from typing import Any
from unittest.mock import patch
from zoneinfo import available_timezones

from django.core.management.base import BaseCommand

from apps.accounts.models import Caregiver
from dev import logging_push_sender
from dev.seed import OWNER_EMAIL, PASSWORD, PIN, create_sample_data


class Command(BaseCommand):
    help = "Create the development login and its sample data. Does nothing if that login exists."

    def handle(self, *args: Any, **options: Any) -> None:
        if not Caregiver.objects.filter(email=OWNER_EMAIL).exists():
            # Each of the history's rewards would log a line.
            with patch.object(logging_push_sender.logger, "disabled", new=True):
                create_sample_data(time_zone=get_machine_time_zone())
        self.stdout.write(f"Development login: {OWNER_EMAIL} / {PASSWORD} (secret code {PIN})")


def get_machine_time_zone() -> str:
    """Return the IANA name that /etc/localtime links to, or UTC. Django has already overwritten the TZ variable."""
    target = Path("/etc/localtime").resolve().as_posix()
    return max(
        (name for name in available_timezones() if target.endswith(f"/{name}") and name != "localtime"),
        key=len,
        default="UTC",
    )
