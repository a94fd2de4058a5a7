"""Generated requests against a temporary stack, checked against openapi.yaml."""

import uuid

import pytest
import schemathesis
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode

from dev.stack.environment import SERVER_DIRECTORY
from tests.dev.stack_client import (
    configure_fake,
    create_guest_headers,
    run_temporary_stack,
    sign_in,
)

SCHEMA = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.yaml")
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]
CHECKS = [
    schemathesis.checks.not_a_server_error,
    schemathesis.checks.status_code_conformance,
    schemathesis.checks.content_type_conformance,
    schemathesis.checks.response_schema_conformance,
]


@pytest.fixture(scope="module")
def stack():
    with run_temporary_stack() as running_stack:
        configure_fake(running_stack, "model", stream_seconds=0)
        yield running_stack


@pytest.fixture(params=["guest", "account"])
def headers(request, stack):
    return create_guest_headers() if request.param == "guest" else create_account_headers(stack)


def create_account_headers(stack):
    session = sign_in(stack, f"{uuid.uuid4().hex}@example.com")
    return create_guest_headers() | {"Authorization": f"Bearer {session.token}"}


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
@settings(
    max_examples=40,
    derandomize=True,
    deadline=None,
    # The examples of one operation share a caller, and each waits for a real server.
    suppress_health_check=list(HealthCheck),
)
@given(data=st.data())
def test_response_conforms_to_the_openapi_file(stack, headers, operation, data):
    strategies = [operation.as_strategy(mode) for mode in GenerationMode]
    case = data.draw(st.one_of(strategies))

    case.call_and_validate(stack.api_url, headers=headers, checks=CHECKS, allow_redirects=False)


def test_responses_with_stored_films_conform_to_the_openapi_file(stack):
    """Generated ids rarely name an existing film, so these responses are requested explicitly."""
    headers = create_account_headers(stack)

    def call_operation(method, path, **parameters):
        case = SCHEMA[path][method].Case(**parameters)
        return case.call_and_validate(stack.api_url, headers=headers, checks=CHECKS)

    search = call_operation("POST", "/search", body={"prompt": "Tarkovsky", "region": "US"})
    film = search.json()["items"][0]["film"]
    film_parameters = {"film_id": film["film_id"]}
    image_parameters = {"size": "w185", "file_name": film["poster_path"].removeprefix("/")}

    responses = [
        call_operation("GET", "/searches"),
        call_operation(
            "GET", "/films/{film_id}", path_parameters=film_parameters, query={"region": "US"}
        ),
        call_operation("GET", "/images/{size}/{file_name}", path_parameters=image_parameters),
    ]

    assert [response.status_code for response in responses] == [200, 200, 200]
