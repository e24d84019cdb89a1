from typing import Any

from django.core.management import BaseCommand

from dev.database import drop_database


class Command(BaseCommand):
    help = "Drop the DATABASE_URL database, closing its connections."
    requires_system_checks = []

    def handle(self, *args: Any, **options: Any) -> None:
        drop_database()
