"""Random tokens and codes, and the digests that the database stores instead of them."""

import hashlib
import secrets

from django.utils.crypto import get_random_string, salted_hmac

# Excludes the look-alike groups 0/O/Q, 1/I/L, 2/Z, 5/S, 8/B and U/V.
CODE_ALPHABET = "34679ACDEFGHJKMNPRTWXY"


def generate_token(prefix: str = "") -> str:
    return prefix + secrets.token_hex(32)


def hash_token(token: str) -> str:
    """A 256-bit token needs no key, so sign-ins and linked phones survive a change of SECRET_KEY."""
    return hashlib.sha256(token.encode()).hexdigest()


def generate_code(length: int) -> str:
    return get_random_string(length, CODE_ALPHABET)


def hash_code(code: str) -> str:
    """Return an HMAC under SECRET_KEY: a plain digest of a short value can be reversed by enumeration."""
    return salted_hmac("pictostep.code", code, algorithm="sha256").hexdigest()
