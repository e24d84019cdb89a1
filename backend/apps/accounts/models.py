import uuid

from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.db import models

DISPLAY_NAME_MAX_LENGTH = 40


class Caregiver(AbstractBaseUser):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    email = models.EmailField(unique=True)
    display_name = models.CharField(max_length=DISPLAY_NAME_MAX_LENGTH)
    is_email_verified = models.BooleanField(default=False)
    # Set when a magic link reclaims an unverified account, and cleared with its next password.
    requires_security_review = models.BooleanField(default=False)
    created_at = models.DateTimeField(auto_now_add=True)

    objects = BaseUserManager()

    USERNAME_FIELD = "email"


class AuthToken(models.Model):
    """One sign-in. Until `password_reset_expires_at` it can set a password without the current one."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    user = models.ForeignKey(Caregiver, on_delete=models.CASCADE, related_name="auth_tokens")
    digest = models.CharField(max_length=64, unique=True)
    password_reset_expires_at = models.DateTimeField(null=True)
    created_at = models.DateTimeField(auto_now_add=True)


class EmailCode(models.Model):
    """An emailed, single-use proof of access to an address. A magic link has a token as well as a code."""

    class Purpose(models.TextChoices):
        MAGIC_LINK = "magic_link"
        VERIFICATION = "verification"

    email = models.EmailField()
    purpose = models.CharField(max_length=16, choices=Purpose)
    code_digest = models.CharField(max_length=64)
    token_digest = models.CharField(max_length=64, unique=True, null=True)
    failed_attempt_count = models.PositiveSmallIntegerField(default=0)
    expires_at = models.DateTimeField(db_index=True)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["email", "purpose"], name="email_code_unique_purpose")]
