from smtplib import SMTPServerDisconnected
from unittest.mock import patch

import pytest


@pytest.fixture
def smtp_outage():
    with patch("django.core.mail.backends.locmem.EmailBackend.send_messages", side_effect=SMTPServerDisconnected):
        yield
