from contextlib import contextmanager

from django.db import transaction


@contextmanager
def roll_back_on_exit(django_db_blocker):
    """Give a class- or module-scoped fixture the database. Each django_db test then runs in a savepoint."""
    with django_db_blocker.unblock(), transaction.atomic():
        yield
        transaction.set_rollback(True)
