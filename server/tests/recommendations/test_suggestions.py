import pytest
from pydantic import ValidationError

from recommendations.suggestions import Suggestion
from tests.recommendations.fakes import TOKYO_STORY


def parse_suggestion(**fields):
    return Suggestion.model_validate(TOKYO_STORY | fields)


def test_overlong_text_is_shortened_at_a_word_boundary():
    assert parse_suggestion(connection="cinema " * 100).connection == "cinema " * 41 + "cinema…"


def test_overlong_text_without_spaces_is_shortened_to_the_limit():
    assert parse_suggestion(why_it_fits="Ozu " + "静" * 700).why_it_fits == f"Ozu {'静' * 595}…"


def test_text_at_the_limit_is_unchanged():
    assert parse_suggestion(why_it_fits="a" * 600).why_it_fits == "a" * 600


def test_control_characters_are_removed():
    assert (
        parse_suggestion(why_it_fits="Qui\x00et\x07 and\n\u202eslow").why_it_fits
        == "Quiet and slow"
    )


def test_influences_are_limited_to_three_distinct_names():
    suggestion = parse_suggestion(influences=["Ford", "", "Ford", "Lang", "Renoir", "Vigo"])

    assert suggestion.influences == ["Ford", "Lang", "Renoir"]


def test_year_may_be_a_string():
    assert parse_suggestion(year="1953").year == 1953


@pytest.mark.parametrize("field_name", ["title", "director", "why_it_fits"])
def test_blank_required_field_is_invalid(field_name):
    with pytest.raises(ValidationError):
        parse_suggestion(**{field_name: " \x00"})
