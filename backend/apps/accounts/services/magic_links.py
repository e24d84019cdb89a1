"""Sign-in by emailed link or code.

An unknown address gets the same email, and its account is created on redemption. The response, its timing and its
errors therefore do not reveal whether an account exists.
"""

from datetime import timedelta

from django.contrib.auth.hashers import make_password
from django.db import transaction
from django.utils import timezone

from apps.accounts.emails import send_magic_link_email
from apps.accounts.models import DISPLAY_NAME_MAX_LENGTH, Caregiver, EmailCode
from apps.accounts.services.email_codes import consume_email_code, consume_email_token, issue_email_code
from apps.accounts.services.sessions import WRONG_PASSWORDS_PER_EMAIL, Session, issue_auth_token, sign_out_everywhere
from apps.accounts.signals import account_reclaimed
from apps.core.credentials import generate_token
from apps.core.rate_limits import RateLimit

MAGIC_LINK_LIFETIME_MINUTES = 10
PASSWORD_RESET_WINDOW = timedelta(minutes=15)

MAGIC_LINKS_PER_CLIENT = RateLimit(
    name="magic_links_per_client",
    limit=100,
    window=timedelta(hours=1),
    message="We send at most {limit} sign-in emails an hour for one network.",
)


def request_magic_link(*, email: str, page_url: str, client_address: str, is_password_reset: bool = False) -> None:
    """Email a link to `page_url`. The token is in the URL fragment, which browsers never send to a server."""
    MAGIC_LINKS_PER_CLIENT.record_attempt(client_address)
    token = generate_token()
    lifetime = timedelta(minutes=MAGIC_LINK_LIFETIME_MINUTES)
    code = issue_email_code(email=email, purpose=EmailCode.Purpose.MAGIC_LINK, lifetime=lifetime, token=token)
    link_url = f"{page_url}#token={token}{'&next=new-password' if is_password_reset else ''}"
    send_magic_link_email(email=email, code=code, link_url=link_url, lifetime_minutes=MAGIC_LINK_LIFETIME_MINUTES)


def redeem_magic_link_token(*, token: str) -> Session:
    return _start_session(email=consume_email_token(token=token))


def redeem_magic_link_code(*, email: str, code: str) -> Session:
    consume_email_code(email=email, purpose=EmailCode.Purpose.MAGIC_LINK, code=code)
    return _start_session(email=email)


@transaction.atomic
def _start_session(*, email: str) -> Session:
    user, _ = Caregiver.objects.select_for_update(no_key=True).get_or_create(
        email=email,
        defaults={
            "display_name": email.partition("@")[0][:DISPLAY_NAME_MAX_LENGTH],
            "password": make_password(None),
            "is_email_verified": True,
        },
    )
    if not user.is_email_verified:
        _reclaim_account(user=user)
    WRONG_PASSWORDS_PER_EMAIL.reset_count(email)
    token = issue_auth_token(user=user, password_reset_expires_at=timezone.now() + PASSWORD_RESET_WINDOW)
    return Session(token=token, account=user)


def _reclaim_account(*, user: Caregiver) -> None:
    """Revoke the credentials of whoever registered the unverified address, which may be someone else."""
    user.set_unusable_password()
    user.is_email_verified = True
    user.requires_security_review = True
    user.save(update_fields=["password", "is_email_verified", "requires_security_review"])
    sign_out_everywhere(user=user)
    account_reclaimed.send(sender=Caregiver, user=user)
