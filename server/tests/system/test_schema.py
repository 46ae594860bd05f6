import pytest
import schemathesis
from hypothesis import HealthCheck, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_headers_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from config.settings.environment import BASE_DIR
from tests.system.clients import Phone

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_headers_conformance,
    response_schema_conformance,
]

schema = schemathesis.openapi.from_path(BASE_DIR / "openapi.yaml")


@pytest.fixture(scope="module")
def headers(server):
    return Phone(server.url).register().headers


@schema.parametrize()
@settings(derandomize=True, max_examples=25, deadline=None, suppress_health_check=list(HealthCheck))
def test_generated_requests_get_documented_responses(case, server, headers):
    case.call_and_validate(base_url=server.url, headers=headers, checks=CHECKS)
