import re

from django.core import mail
from rest_framework.test import APIClient

from test.factories import PASSWORD

EMAIL = "sam@example.com"


def post_sign_up(**overrides):
    return APIClient().post("/auth/signup", {"email": EMAIL, "password": PASSWORD, "display_name": "Sam", **overrides})


def post_sign_in(email, password=PASSWORD, **request_options):
    return APIClient().post("/auth/login", {"email": email, "password": password}, **request_options)


def post_magic_link(email):
    return APIClient().post("/auth/magic-link", {"email": email})


def post_redeem(**body):
    return APIClient().post("/auth/magic-link/redeem", body)


def sign_in_by_magic_link(email):
    post_magic_link(email)
    return post_redeem(token=get_emailed_token()).json()


def get_emailed_code():
    return re.search(r"^\d{6}$", mail.outbox[-1].body, re.MULTILINE).group()


def get_emailed_token():
    return re.search(r"#token=(\w+)", mail.outbox[-1].body).group(1)
