import json

import pytest

from tests.core.responses import read_error
from tests.watchlist.sync import RECOMMENDATION, build_version, pull_page, push_item

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize(
    "fields",
    [
        {"title": "東" * 500},
        {"title": "'; <b>8½</b> 🎬"},
        {"director": "é" * 1000},
        {"director": ""},
        {"poster_path": None},
        {"updated_at": "0001-01-01T00:00:00.000Z"},
        {"updated_at": "9999-12-31T23:59:59.999Z"},
        {"recommendation": {**RECOMMENDATION, "why_it_fits": "🎬" * 600, "influences": []}},
    ],
)
def test_boundary_value_is_stored_unchanged(user_client, fields):
    push_item(user_client, **fields)

    [item] = pull_page(user_client)["items"]
    assert {name: item[name] for name in fields} == fields


@pytest.mark.parametrize(
    "fields",
    [
        {"title": ""},
        {"title": "x" * 501},
        {"title": "a\x00b"},
        {"title": "\ud800"},
        {"director": "x" * 1001},
        {"year": -1},
        {"year": 10**30},
        {"poster_path": "x" * 256},
        {"status": "seen"},
        {"status": "\ud800"},
        {"deleted": None},
        {"added_at": 0},
        {"updated_at": "yesterday"},
        {"updated_at": "9999-12-31T23:59:59-12:00"},
        {"updated_at": "0001-01-01T00:00:00+12:00"},
        {"recommendation": "text"},
        {"recommendation": {**RECOMMENDATION, "why_it_fits": "x" * 601}},
        {"recommendation": {**RECOMMENDATION, "influences": ["a", "b", "c", "d"]}},
        {"recommendation": {**RECOMMENDATION, "influences": ["a\x00b"]}},
    ],
)
def test_invalid_value_is_rejected_with_the_field_name(user_client, fields):
    [field_name] = fields
    body = json.dumps(build_version(**fields))

    response = user_client.put("/watchlist/1", body, content_type="application/json")

    assert read_error(response) == (400, "invalid_request")
    assert response.json()["message"].startswith(field_name)


@pytest.mark.parametrize("film_id", [0, -1, 2**31, "abc"])
def test_invalid_film_id_is_not_found(user_client, film_id):
    assert read_error(push_item(user_client, film_id)) == (404, "not_found")
