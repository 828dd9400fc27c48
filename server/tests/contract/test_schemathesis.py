"""Generated requests, valid and invalid, get no 5xx and no undocumented response."""

from uuid import UUID

import hypothesis
import pytest
import schemathesis
from pydantic.alias_generators import to_snake

from fairplanner.main import create_api
from tests.support.server_process import ServerProcess

CONFIG = {
    "seed": 1,
    "generation": {"max-examples": 20, "database": "none"},
    "phases": {"coverage": {"enabled": False}},
    "checks": {
        "enabled": False,
        "not_a_server_error": {"enabled": True},
        "status_code_conformance": {"enabled": True},
        "content_type_conformance": {"enabled": True},
        "response_schema_conformance": {"enabled": True},
    },
}

schema = schemathesis.openapi.from_dict(
    create_api().openapi(), config=schemathesis.Config.from_dict(CONFIG)
)


@pytest.fixture(scope="module")
def server(shared_settings):
    with ServerProcess(shared_settings) as server:
        yield server


def is_uuid(value):
    try:
        return isinstance(value, str) and bool(UUID(value))
    except ValueError:
        return False


def replace_ids(value, resource_ids, key=""):
    """Replace well-formed ids with stored ones, so that a request gets past the 404."""
    if isinstance(value, dict):
        return {name: replace_ids(item, resource_ids, name) for name, item in value.items()}
    if isinstance(value, list):
        return [replace_ids(item, resource_ids) for item in value]
    return resource_ids.get(to_snake(key), value) if is_uuid(value) else value


@schema.parametrize()
@hypothesis.settings(suppress_health_check=list(hypothesis.HealthCheck))
def test_response_conforms_to_the_schema(case, server, resource_ids, recruiter, admin_headers):
    case.path_parameters = replace_ids(case.path_parameters, resource_ids)
    case.query = replace_ids(case.query, resource_ids)
    case.body = replace_ids(case.body, resource_ids)
    headers = admin_headers if case.path.startswith("/admin") else recruiter.headers

    case.call_and_validate(base_url=server.url, headers=headers, timeout=60)
