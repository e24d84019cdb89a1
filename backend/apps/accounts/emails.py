import logging

from django.core.mail import send_mail
from django.template.loader import render_to_string

from apps.core.database import release_database_connection
from apps.core.errors import ServiceUnavailableError

logger = logging.getLogger(__name__)


def send_magic_link_email(*, email: str, code: str, link_url: str, lifetime_minutes: int) -> None:
    context = {"code": code, "link_url": link_url, "lifetime_minutes": lifetime_minutes}
    _send_email(email=email, subject="Sign in to Pictostep", template_name="magic_link", context=context)


def send_verification_email(*, email: str, code: str, lifetime_hours: int) -> None:
    context = {"code": code, "lifetime_hours": lifetime_hours}
    _send_email(email=email, subject="Confirm your email for Pictostep", template_name="verification", context=context)


def _send_email(*, email: str, subject: str, template_name: str, context: dict[str, object]) -> None:
    text = render_to_string(f"accounts/{template_name}_email.txt", context)
    html = render_to_string(f"accounts/{template_name}_email.html", context)
    release_database_connection()
    try:
        send_mail(subject, text, from_email=None, recipient_list=[email], html_message=html)
    except OSError as error:
        logger.exception("Sending the %s email failed; check EMAIL_URL", template_name)
        raise ServiceUnavailableError("We couldn't send the email. Try again in a moment.") from error
