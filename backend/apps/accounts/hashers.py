from django.contrib.auth.hashers import Argon2PasswordHasher


class PasswordHasher(Argon2PasswordHasher):
    """Argon2id at OWASP's recommended cost. Django's default allocates 100 MiB for each concurrent sign-in."""

    memory_cost = 19 * 1024
    time_cost = 2
    parallelism = 1
