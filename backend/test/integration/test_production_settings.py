import re
import runpy
import subprocess
import sys
from uuid import uuid4

import pytest
from django.conf import settings
from django.core.exceptions import ImproperlyConfigured

from test.factories import PASSWORD
from test.integration.server_process import build_production_environment, run_server

SITUATION_TEXT = "wash face and get dressed at Elm Street"


def run_deploy_check(environment):
    command = [sys.executable, "manage.py", "check", "--deploy", "--fail-level", "WARNING"]
    return subprocess.run(command, cwd=settings.BASE_DIR, env=environment, capture_output=True, text=True, check=False)


@pytest.fixture(scope="module")
def output_directory(tmp_path_factory):
    return tmp_path_factory.mktemp("server")


@pytest.fixture(scope="module")
def server(django_db_setup, output_directory):
    with run_server(
        log_path=output_directory / "server.log", EMAIL_URL=f"filemail:///{output_directory}/mail"
    ) as client:
        yield client


def test_deploy_check_is_clean():
    result = run_deploy_check(build_production_environment())

    assert (result.stdout, result.stderr) == ("System check identified no issues (0 silenced).\n", "")


@pytest.mark.parametrize("variable_name", ["SECRET_KEY", "DATABASE_URL"])
def test_settings_refuse_to_load_without_a_required_variable(monkeypatch, variable_name):
    monkeypatch.delenv(variable_name)

    with pytest.raises(ImproperlyConfigured, match=f"Set the {variable_name} environment variable"):
        runpy.run_path(str(settings.BASE_DIR / "config" / "settings.py"))


@pytest.mark.django_db(transaction=True)
@pytest.mark.parametrize(
    ("path", "scheme", "expected_status"),
    [("/account", "http", 301), ("/account", "https", 401), ("/health", "http", 200)],
)
def test_only_health_is_served_without_https(server, path, scheme, expected_status):
    assert server.get(path, headers={"X-Forwarded-Proto": scheme}).status_code == expected_status


@pytest.mark.django_db(transaction=True)
def test_log_holds_no_token_code_or_situation_text(server, output_directory, learner):
    def post_json(path, bearer_token=None, **body):
        headers = {"Authorization": f"Bearer {bearer_token}"} if bearer_token else {}
        return server.post(path, json=body, headers=headers).raise_for_status()

    email = learner.owner.email
    server.post("/auth/login", json={"email": email, "password": f"wrong-{PASSWORD}"})
    post_json("/auth/magic-link", email=email)
    message = next((output_directory / "mail").iterdir()).read_text()
    link_token, email_code = re.search(r"#token=(\w+).*?^(\d{6})$", message, re.DOTALL | re.MULTILINE).groups()
    token = post_json("/auth/magic-link/redeem", token=link_token).json()["token"]
    link_code = post_json("/links", token, learner_id=str(learner.id)).json()["code"]
    device_token = post_json("/links/claim", code=link_code, device_id="device-1").json()["token"]
    routine = {"id": str(uuid4()), "title": "Morning", "situation_text": SITUATION_TEXT, "reward": {"text": ""}}
    post_json("/routines", token, learner_id=str(learner.id), **routine)
    post_json(f"/routines/{routine['id']}/steps", token)
    # The access log line of a request is written after its response.
    server.get("/health")

    log_text = (output_directory / "server.log").read_text()
    private_values = [email, PASSWORD, link_token, email_code, token, link_code, device_token, "Elm Street"]
    assert f"POST /routines/{routine['id']}/steps" in log_text
    assert [value for value in private_values if value in log_text] == []
