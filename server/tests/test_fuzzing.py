"""Schemathesis sends valid and invalid requests, generated from openapi.json, to every route."""

import os
from pathlib import Path

import pytest
import schemathesis
from hypothesis import HealthCheck, given, settings
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance

from tests.test_authorization import DEVICE_ONLY, ROUTE_BY_OPERATION

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLES", "20"))
SCHEMA = schemathesis.openapi.from_path(Path(__file__).parents[1] / "openapi.json")


@pytest.mark.parametrize("operation_id", sorted(ROUTE_BY_OPERATION))
def test_generated_requests_get_documented_responses_and_no_5xx(http, phone, mac, operation_id):
    client = mac if operation_id in DEVICE_ONLY else phone
    operation = SCHEMA.find_operation_by_id(operation_id)

    @settings(
        max_examples=EXAMPLE_COUNT,
        derandomize=True,
        deadline=None,
        suppress_health_check=list(HealthCheck),
    )
    @given(
        operation.as_strategy(generation_mode=GenerationMode.POSITIVE)
        | operation.as_strategy(generation_mode=GenerationMode.NEGATIVE)
    )
    def send_request(case):
        response = case.call(base_url=str(http.base_url), headers=client.headers)
        case.validate_response(response, checks=[not_a_server_error, response_schema_conformance])

    send_request()
