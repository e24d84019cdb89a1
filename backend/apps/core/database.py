from django.db import connection


def release_database_connection() -> None:
    """Return the request's connection to the pool before a slow network call. The next query takes another."""
    if not connection.in_atomic_block:
        connection.close()
