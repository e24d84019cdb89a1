"""A short, seeded Schemathesis run: no 500, and no response outside openapi.yaml."""

import os

import pytest
import schemathesis
from django.conf import settings as django_settings
from django.core.signals import request_finished, request_started
from django.core.wsgi import get_wsgi_application
from django.db import close_old_connections, connection, transaction
from hypothesis import HealthCheck, Phase, given, seed, settings, strategies
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

EXAMPLE_COUNT = int(os.environ.get("SCHEMATHESIS_EXAMPLE_COUNT", "8"))
CHECKS = [status_code_conformance, content_type_conformance, response_schema_conformance]
# Random values of these fields refer to nothing, so a schema-valid request would be refused before any logic ran.
REFERENCE_FIELDS = {"learner_id", "routine_id", "card_id", "expected_version", "avatar", "time_zone", "date", "cards"}

config = schemathesis.Config.from_dict(
    {"generation": {"with-security-parameters": False}, "phases": {"coverage": {"enabled": False}}}
)
schema = schemathesis.openapi.from_path(django_settings.BASE_DIR / "openapi.yaml", config=config)
schema.app = get_wsgi_application()
# schema.parametrize() gives every operation the same node ID, and --dist=loadfile would then run only one of them.
OPERATIONS = [result.ok() for result in schema.get_all_operations()]


@pytest.fixture(autouse=True)
def keep_database_connection():
    """Django closes the connection around each request, which would end the test's transaction."""
    request_started.disconnect(close_old_connections)
    request_finished.disconnect(close_old_connections)
    yield
    request_started.connect(close_old_connections)
    request_finished.connect(close_old_connections)


def substitute_references(generated_values, valid_values):
    if isinstance(generated_values, dict) and valid_values:
        generated_values.update({name: valid_values[name] for name in REFERENCE_FIELDS & valid_values.keys()})


@pytest.mark.django_db
@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
@seed(1)
@settings(
    max_examples=EXAMPLE_COUNT,
    deadline=None,
    database=None,
    phases=[Phase.generate],
    suppress_health_check=list(HealthCheck),
)
@given(data=strategies.data())
def test_response_conforms_to_the_schema(operation, scenario, data):
    case = data.draw(strategies.one_of([operation.as_strategy(mode) for mode in schemathesis.GenerationMode]))
    case.path_parameters = scenario.get_path_parameters(case.path)
    if case.meta.generation.mode is schemathesis.GenerationMode.POSITIVE:
        substitute_references(case.query, scenario.get_query())
        substitute_references(case.body, scenario.build_body(case.operation.definition.raw["operationId"]))
    client = scenario.clients["linked_phone" if case.path == "/device/status" else "owner"]

    with transaction.atomic():
        response = case.call(headers={"Authorization": f"Bearer {client.token}"})
        connection.check_constraints()
        transaction.set_rollback(True)

    assert response.status_code not in (500, 503)
    case.validate_response(response, checks=CHECKS)
