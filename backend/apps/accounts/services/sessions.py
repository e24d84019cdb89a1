from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from django.contrib.auth import authenticate
from django.db import transaction

from apps.accounts.models import AuthToken, Caregiver
from apps.core.broadcast import broadcast_tokens_revoked
from apps.core.credentials import generate_token, hash_token
from apps.core.errors import InvalidCredentialsError
from apps.core.rate_limits import RateLimit

WRONG_PASSWORDS_PER_EMAIL = RateLimit(
    name="wrong_passwords_per_email",
    limit=10,
    window=timedelta(minutes=15),
    message="A wrong password was entered {limit} times.",
)
WRONG_PASSWORDS_PER_CLIENT = RateLimit(
    name="wrong_passwords_per_client",
    limit=100,
    window=timedelta(minutes=15),
    message="A wrong password was entered {limit} times on this network.",
)


@dataclass(frozen=True, kw_only=True)
class Session:
    token: str
    account: Caregiver


def issue_auth_token(*, user: Caregiver, password_reset_expires_at: datetime | None = None) -> str:
    token = generate_token()
    AuthToken.objects.create(user=user, digest=hash_token(token), password_reset_expires_at=password_reset_expires_at)
    return token


def sign_in(*, email: str, password: str, client_address: str) -> Session:
    with WRONG_PASSWORDS_PER_CLIENT.count_failure(client_address), WRONG_PASSWORDS_PER_EMAIL.count_failure(email):
        user = authenticate(email=email, password=password)
        if user is None:
            raise InvalidCredentialsError
    return _start_password_session(user=user)


def sign_out(*, auth_token: AuthToken) -> None:
    _revoke_auth_tokens(user=auth_token.user, token_ids=[auth_token.id])


def sign_out_everywhere(*, user: Caregiver, except_token: AuthToken | None = None) -> None:
    _revoke_auth_tokens(user=user, token_ids=[token.id for token in user.auth_tokens.all() if token != except_token])


@transaction.atomic
def _start_password_session(*, user: Caregiver) -> Session:
    # Hashing is slow. A password that was changed or revoked meanwhile must not yield a token.
    if not Caregiver.objects.select_for_update(no_key=True).filter(id=user.id, password=user.password).exists():
        raise InvalidCredentialsError
    return Session(token=issue_auth_token(user=user), account=user)


def _revoke_auth_tokens(*, user: Caregiver, token_ids: list[UUID]) -> None:
    user.auth_tokens.filter(id__in=token_ids).delete()
    broadcast_tokens_revoked(user_id=user.id, token_ids=token_ids)
