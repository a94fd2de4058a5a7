import json
from pathlib import Path

import pytest

from core.errors import ApiError
from recommendations.prompts import parse_prompt

CASES = json.loads(Path(__file__).with_name("prompt_cases.json").read_text(encoding="utf-8"))


def select_cases(key):
    return [pytest.param(case, id=case["name"]) for case in CASES if key in case]


@pytest.mark.parametrize("case", select_cases("prompt"))
def test_valid_prompt_is_normalized(case):
    repeat_count = case.get("repeat", 1)

    assert parse_prompt(case["text"] * repeat_count) == case["prompt"] * repeat_count


@pytest.mark.parametrize("case", select_cases("error"))
def test_invalid_prompt_is_rejected_with_its_reason(case):
    with pytest.raises(ApiError) as raised:
        parse_prompt(case["text"] * case.get("repeat", 1))

    assert raised.value.message == case["error"]
