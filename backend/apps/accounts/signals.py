"""Lets dependent apps revoke what a user granted. Both signals are sent in a transaction, with `user`."""

from django.dispatch import Signal

# The holder of an email address took over an account that someone else may have registered.
account_reclaimed = Signal()

account_deleting = Signal()
