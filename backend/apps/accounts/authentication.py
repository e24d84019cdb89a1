from typing import cast

from drf_spectacular.authentication import TokenScheme
from rest_framework.authentication import TokenAuthentication
from rest_framework.request import Request

from apps.accounts.models import AuthToken, Caregiver
from apps.core.credentials import hash_token
from apps.core.errors import NotAuthenticatedError


def authenticate_caregiver_token(token: str) -> AuthToken:
    try:
        return AuthToken.objects.select_related("user").get(digest=hash_token(token))
    except AuthToken.DoesNotExist:
        raise NotAuthenticatedError from None


class CaregiverTokenAuthentication(TokenAuthentication):
    keyword = "Bearer"

    def authenticate_credentials(self, key: str) -> tuple[Caregiver, AuthToken]:
        auth_token = authenticate_caregiver_token(key)
        return auth_token.user, auth_token


class CaregiverTokenScheme(TokenScheme):
    target_class = "apps.accounts.authentication.CaregiverTokenAuthentication"
    name = "caregiverToken"
    priority = 0


def get_caregiver(request: Request) -> Caregiver:
    """Return the user of a request that passed the IsCaregiver permission."""
    return cast(Caregiver, request.user)


def get_auth_token(request: Request) -> AuthToken:
    """Return the sign-in of a request that passed the IsCaregiver permission."""
    return cast(AuthToken, request.auth)
