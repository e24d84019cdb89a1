from contextlib import suppress
from datetime import timedelta

from django.contrib.auth.password_validation import validate_password
from django.core.exceptions import ValidationError
from django.db import IntegrityError, transaction
from django.utils import timezone

from apps.accounts.emails import send_verification_email
from apps.accounts.models import AuthToken, Caregiver, EmailCode
from apps.accounts.services.email_codes import consume_email_code, issue_email_code
from apps.accounts.services.sessions import (
    WRONG_PASSWORDS_PER_EMAIL,
    Session,
    issue_auth_token,
    sign_in,
    sign_out_everywhere,
)
from apps.accounts.signals import account_deleting
from apps.core.errors import (
    InvalidCredentialsError,
    InvalidFieldError,
    NotAuthenticatedError,
    RateLimitedError,
    ServiceUnavailableError,
)

VERIFICATION_LIFETIME_HOURS = 24


def sign_up(*, email: str, password: str, display_name: str, client_address: str) -> Session:
    """Create an account. A retry with the same `email` and `password` signs in to it."""
    user = Caregiver(email=email, display_name=display_name)
    try:
        with transaction.atomic():
            # Hashing while a pooled connection is held bounds the number of concurrent hashes, and their memory.
            _set_validated_password(user=user, password=password, field_name="password")
            user.save()
            token = issue_auth_token(user=user)
    except IntegrityError:
        with suppress(InvalidCredentialsError):
            return sign_in(email=email, password=password, client_address=client_address)
        raise InvalidFieldError("email", "This email already has an account. Sign in instead.") from None
    # Verification is optional, and the app can ask for the email again.
    with suppress(ServiceUnavailableError, RateLimitedError):
        request_verification(user=user)
    return Session(token=token, account=user)


def request_verification(*, user: Caregiver) -> None:
    if user.is_email_verified:
        return
    lifetime = timedelta(hours=VERIFICATION_LIFETIME_HOURS)
    code = issue_email_code(email=user.email, purpose=EmailCode.Purpose.VERIFICATION, lifetime=lifetime)
    send_verification_email(email=user.email, code=code, lifetime_hours=VERIFICATION_LIFETIME_HOURS)


def verify_email(*, user: Caregiver, code: str) -> None:
    if user.is_email_verified:
        return
    consume_email_code(email=user.email, purpose=EmailCode.Purpose.VERIFICATION, code=code)
    user.is_email_verified = True
    user.save(update_fields=["is_email_verified"])


def update_account(*, user: Caregiver, display_name: str) -> None:
    user.display_name = display_name
    user.save(update_fields=["display_name"])


def change_password(*, auth_token: AuthToken, new_password: str, current_password: str = "") -> None:
    """Set the password of the user behind `auth_token`, and revoke their other sign-ins."""
    user = auth_token.user
    if _is_current_password_required(auth_token):
        _check_current_password(user=user, current_password=current_password, new_password=new_password)
    _set_validated_password(user=user, password=new_password, field_name="new_password")
    user.requires_security_review = False
    with transaction.atomic():
        user.save(update_fields=["password", "requires_security_review"])
        # No row is updated if the sign-in was revoked while the password was being hashed.
        if not user.auth_tokens.filter(id=auth_token.id).update(password_reset_expires_at=None):
            raise NotAuthenticatedError
        sign_out_everywhere(user=user, except_token=auth_token)


@transaction.atomic
def delete_account(*, user: Caregiver) -> None:
    sign_out_everywhere(user=user)
    account_deleting.send(sender=Caregiver, user=user)
    EmailCode.objects.filter(email=user.email).delete()
    user.delete()


def _is_current_password_required(auth_token: AuthToken) -> bool:
    reset_expires_at = auth_token.password_reset_expires_at
    is_reset_allowed = reset_expires_at is not None and timezone.now() < reset_expires_at
    return auth_token.user.has_usable_password() and not is_reset_allowed


def _check_current_password(*, user: Caregiver, current_password: str, new_password: str) -> None:
    with WRONG_PASSWORDS_PER_EMAIL.count_failure(user.email):
        # In a retry after a lost response, `new_password` is already the current one.
        if not (user.check_password(current_password) or user.check_password(new_password)):
            message = "That isn't your current password." if current_password else "Enter your current password."
            raise InvalidFieldError("current_password", message)


def _set_validated_password(*, user: Caregiver, password: str, field_name: str) -> None:
    try:
        validate_password(password, user)
    except ValidationError as error:
        raise InvalidFieldError(field_name, *error.messages) from None
    user.set_password(password)
