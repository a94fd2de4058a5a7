import json

import pytest

from films.database import FilmDatabaseError
from recommendations.model_request import serialize_request
from tests.core.responses import read_error
from tests.films.factories import FilmFactory
from tests.recommendations.client import get_titles, post_search
from tests.recommendations.fakes import FULL_REPLY, YI_YI, build_item, build_reply
from tests.watchlist.factories import WatchlistItemFactory
from watchlist.models import WatchlistItem

pytestmark = pytest.mark.usefixtures("worker")

TARKOVSKY = "Andrei Tarkovsky"
UNSEEN_PROMPT = "Tarkovsky films I haven't seen"


@pytest.fixture
def tarkovsky_ids(film_database):
    years = {"Solaris": 1972, "Stalker": 1979, "Nostalghia": 1983, "The Sacrifice": 1986}
    return {
        title: film_database.add_film(title=title, year=year, directors=[TARKOVSKY]).film_id
        for title, year in years.items()
    }


def create_watched_items(user, count):
    WatchlistItem.objects.bulk_create(
        WatchlistItemFactory.build(user=user, film_id=1000 + index, status="watched")
        for index in range(count)
    )


def get_avoided_titles(request):
    return [film["title"] for film in json.loads(serialize_request(request))["avoid"]]


def test_excluded_film_is_replaced_when_the_model_repeats_it(guest_client, model):
    model.replies = [FULL_REPLY, build_reply(YI_YI)]

    response = post_search(guest_client, excludeFilmIds=[1])

    assert get_titles(response) == ["Still Walking", "Ikiru", "Yi Yi"]


def test_excluded_film_is_recognized_under_its_original_title(guest_client, model, film_database):
    film = film_database.add_film(
        title="Late Spring", original_title="Banshun", year=1949, directors=["Yasujirō Ozu"]
    )
    model.replies = [build_reply(build_item("Banshun", 1949, "Yasujirō Ozu"), YI_YI)]

    assert get_titles(post_search(guest_client, excludeFilmIds=[film.film_id])) == ["Yi Yi"]


def test_only_the_accounts_watched_films_are_excluded(user, user_client):
    WatchlistItemFactory(user=user, film_id=1, status="watched")
    WatchlistItemFactory(user=user, film_id=2, status="to_watch")
    WatchlistItemFactory(film_id=3, status="watched")

    assert get_titles(post_search(user_client)) == ["Still Walking", "Ikiru"]


def test_model_receives_the_titles_of_excluded_films(guest_client, model):
    film = FilmFactory(title="Late Spring")

    post_search(guest_client, excludeFilmIds=[film.film_id, 999])

    assert get_avoided_titles(model.requests[0]) == ["Late Spring"]


def test_model_receives_at_most_150_of_5000_watched_titles(user, user_client, model):
    create_watched_items(user, 5000)

    post_search(user_client)

    assert len(get_avoided_titles(model.requests[0])) == 150


def test_oldest_of_5000_watched_films_is_excluded(user, user_client):
    WatchlistItemFactory(user=user, film_id=1, status="watched", added_at="2001-01-01T00:00Z")
    create_watched_items(user, 4999)

    assert get_titles(post_search(user_client)) == ["Still Walking", "Ikiru"]


def test_titles_by_a_director_named_in_the_prompt_are_listed_first(user, user_client, model):
    WatchlistItemFactory(
        user=user,
        film_id=99,
        title="Solaris",
        director=TARKOVSKY,
        status="watched",
        added_at="2001-01-01T00:00Z",
    )
    create_watched_items(user, 200)

    post_search(user_client, prompt=UNSEEN_PROMPT)

    assert get_avoided_titles(model.requests[0])[0] == "Solaris"


def test_titles_just_shown_are_listed_first(user, user_client, model):
    create_watched_items(user, 200)
    shown_titles = get_titles(post_search(user_client))

    post_search(user_client, excludeFilmIds=[*range(1000, 1200), 1, 2, 3])

    assert get_avoided_titles(model.requests[1])[:3] == shown_titles


def test_named_directors_remaining_films_are_offered(guest_client, model, tarkovsky_ids):
    model.replies = [build_reply(build_item("Solaris", 1972, TARKOVSKY))]
    seen_ids = [tarkovsky_ids["Solaris"], tarkovsky_ids["Stalker"]]

    post_search(guest_client, prompt=UNSEEN_PROMPT, excludeFilmIds=seen_ids)

    assert [film.title for film in model.requests[1].candidates] == ["Nostalghia", "The Sacrifice"]


def test_director_absent_from_the_prompt_gives_no_candidates(guest_client, model, tarkovsky_ids):
    model.replies = [build_reply(build_item("Solaris", 1972, TARKOVSKY))]

    post_search(guest_client, prompt="slow space films", excludeFilmIds=[tarkovsky_ids["Solaris"]])

    assert model.requests[1].candidates == []


def test_outage_while_listing_candidates_is_not_no_matches(
    guest_client, model, film_database, tarkovsky_ids
):
    model.replies = [build_reply(build_item("Solaris", 1972, TARKOVSKY))]
    post_search(guest_client)
    film_database.error = FilmDatabaseError()

    response = post_search(
        guest_client, prompt=UNSEEN_PROMPT, excludeFilmIds=[tarkovsky_ids["Solaris"]]
    )

    assert read_error(response) == (503, "model_unavailable")
