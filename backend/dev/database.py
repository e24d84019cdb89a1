"""Creates and drops the database that DATABASE_URL names."""

import psycopg
from django.core.management import CommandError
from django.db import connection
from psycopg import sql

CONNECT_TIMEOUT_SECONDS = 5


def create_database_if_missing() -> None:
    name = connection.settings_dict["NAME"]
    if not _execute_on_server(sql.SQL("SELECT 1 FROM pg_database WHERE datname = {}").format(name)):
        _execute_on_server(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


def drop_database() -> None:
    name = connection.settings_dict["NAME"]
    _execute_on_server(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(sql.Identifier(name)))


def _execute_on_server(statement: sql.Composed) -> int:
    """Run `statement` in the server's maintenance database, and return its row count."""
    parameters = connection.get_connection_params()
    parameters.update(dbname="postgres", connect_timeout=CONNECT_TIMEOUT_SECONDS)
    try:
        with psycopg.connect(**parameters, autocommit=True) as server_connection:
            return server_connection.execute(statement).rowcount
    except psycopg.Error as error:
        cause = str(error).splitlines()[0]
        raise CommandError(f"Cannot use the PostgreSQL server that DATABASE_URL names: {cause}") from None
