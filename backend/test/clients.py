"""API clients that authenticate with real tokens."""

from rest_framework.test import APIClient

from apps.accounts.services.sessions import issue_auth_token
from apps.core.credentials import generate_token, hash_token
from apps.learners.authentication import DEVICE_TOKEN_PREFIX


class TokenClient(APIClient):
    def __init__(self, token):
        super().__init__(headers={"Authorization": f"Bearer {token}"})
        self.token = token


def create_caregiver_client(user):
    return TokenClient(issue_auth_token(user=user))


def create_device_client(device_link):
    token = DEVICE_TOKEN_PREFIX + generate_token()
    device_link.token_digest = hash_token(token)
    device_link.save(update_fields=["token_digest"])
    return TokenClient(token)


def get_error(response):
    """Return the status and the error code, for comparison in one assertion."""
    return response.status_code, response.json()["code"]
