from typing import Any

from django.core.management import BaseCommand, CommandParser, call_command

from dev.database import create_database_if_missing


class Command(BaseCommand):
    help = "Create the DATABASE_URL database if it is missing, migrate it, and add the sample data."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--no-seed", action="store_true", help="Do not add the sample data.")

    def handle(self, *args: Any, **options: Any) -> None:
        create_database_if_missing()
        call_command("migrate", verbosity=0)
        if not options["no_seed"]:
            call_command("seed")
