"""Random tokens and codes, and the digests that the database stores instead of them."""

import hashlib
import secrets

from django.utils.crypto import get_random_string, salted_hmac

# Excludes the look-alike groups 0/O/Q, 1/I/L, 2/Z, 5/S, 8/B and U/V.
CODE_ALPHABET = "34679ACDEFGHJKMNPRTWXY"


def generate_token() -> str:
    return secrets.token_hex(32)


def derive_token(seed: str) -> str:
    """Return a token that only SECRET_KEY can compute from `seed`, so that a retry gets it without it being stored."""
    return salted_hmac("pictostep.token", seed, algorithm="sha256").hexdigest()


def hash_token(token: str) -> str:
    """A 256-bit token needs no key, so sign-ins and linked phones survive a change of SECRET_KEY."""
    return hashlib.sha256(token.encode()).hexdigest()


def generate_code(length: int) -> str:
    return get_random_string(length, CODE_ALPHABET)


def hash_code(code: str) -> str:
    """Return an HMAC under SECRET_KEY: a plain digest of a short value can be reversed by enumeration."""
    return salted_hmac("pictostep.code", code, algorithm="sha256").hexdigest()
