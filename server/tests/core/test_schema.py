from io import StringIO

import yaml
from django.core.management import call_command

from core.errors import ErrorCode
from core.schema import describe_errors


def test_openapi_document_is_valid_and_generated_without_warnings():
    output = StringIO()

    call_command("spectacular", "--validate", "--fail-on-warn", stdout=output)

    assert "/health" in yaml.safe_load(output.getvalue())["paths"]


def test_error_codes_are_grouped_by_status():
    responses = describe_errors(ErrorCode.WRONG_CODE, ErrorCode.CODE_LOCKED)

    assert {status: response.description for status, response in responses.items()} == {
        400: "wrong_code, invalid_request",
        413: "request_too_large",
        429: "code_locked",
        503: "service_unavailable",
    }
