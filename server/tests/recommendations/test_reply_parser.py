import json

import pytest
from hypothesis import given
from hypothesis import strategies as st

from films.mentions import FilmMention
from recommendations.reply_parser import ReplyParser
from tests.recommendations.fakes import (
    FULL_REPLY,
    IKIRU,
    STILL_WALKING,
    TOKYO_STORY,
    YI_YI,
    build_reply,
)

ALL_TITLES = ["Tokyo Story", "Still Walking", "Ikiru"]


def parse_titles(reply, chunk_length=5):
    parser = ReplyParser()
    chunks = [reply[index : index + chunk_length] for index in range(0, len(reply), chunk_length)]
    return [suggestion.title for chunk in chunks for suggestion in parser.parse_chunk(chunk)]


def create_parser(text):
    parser = ReplyParser()
    parser.parse_chunk(text)
    return parser


@pytest.mark.parametrize(
    "reply",
    [
        pytest.param(f"```json\n{FULL_REPLY}\n```", id="code fence"),
        pytest.param(f"Here are {{three}} films: {FULL_REPLY}", id="leading text"),
        pytest.param(f"{FULL_REPLY} Enjoy {{these}}!", id="trailing text"),
        pytest.param(f"<think>Maybe {build_reply(YI_YI)}?</think>{FULL_REPLY}", id="reasoning"),
        pytest.param(json.dumps([TOKYO_STORY, STILL_WALKING, IKIRU], indent=2), id="bare list"),
        pytest.param(json.dumps(json.loads(FULL_REPLY), sort_keys=True), id="other key order"),
        pytest.param(FULL_REPLY.replace(" fits.", "\nfits."), id="unescaped line feed"),
    ],
)
def test_items_are_found_in_a_loosely_formatted_reply(reply):
    assert parse_titles(reply) == ALL_TITLES


@given(st.integers(min_value=1, max_value=len(FULL_REPLY)))
def test_chunk_boundaries_do_not_affect_the_items(chunk_length):
    assert parse_titles(FULL_REPLY, chunk_length) == ALL_TITLES


def test_truncated_reply_keeps_its_complete_items():
    assert parse_titles(FULL_REPLY[:-30]) == ["Tokyo Story", "Still Walking"]


def test_syntax_error_discards_only_its_item():
    reply = FULL_REPLY.replace("Why Still Walking", 'Why "Still Walking"')

    assert parse_titles(reply) == ["Tokyo Story", "Ikiru"]


def test_item_with_missing_fields_is_skipped():
    assert parse_titles(build_reply({"title": "Ran", "year": 1985}, IKIRU)) == ["Ikiru"]


def test_json_inside_a_string_is_not_an_item():
    reply = build_reply({**IKIRU, "why_it_fits": f"<think> {json.dumps(YI_YI)}"}, TOKYO_STORY)

    assert parse_titles(reply) == ["Ikiru", "Tokyo Story"]


def test_mention_is_available_before_its_item_is_complete():
    parser = create_parser('{"items": [{"title": "Ran", "year": 1985, "director": "Kurosawa", "w')

    assert parser.get_pending_mention() == FilmMention("Ran", 1985, "Kurosawa")


@pytest.mark.parametrize(
    "text",
    [
        '{"title": "Ran", "year": 1985, "director": "Akira Kuro',
        '{"title": "Ran", "director": "Akira Kurosawa", "year": 19',
    ],
)
def test_unfinished_value_gives_no_mention(text):
    assert create_parser(text).get_pending_mention() is None


def test_empty_list_is_recognized():
    assert create_parser('```json\n{"items": [ ]}\n```').has_empty_list()
