from collections import Counter

import pytest

from core.text_limits import MAX_INFLUENCE_COUNT, MAX_INFLUENCE_LENGTH, MAX_MOVEMENT_LENGTH
from dev.artwork.render import PALETTE_NAMES, SCENE_NAMES
from dev.catalog.loader import load_catalog
from dev.recommender.vocabulary import load_synonyms


def get_us_offers(film):
    return load_catalog().availability_profiles[film.availability].get("US", {})


def count_streaming_services(film):
    offers = get_us_offers(film)
    return sum(len(offers.get(offer_type, [])) for offer_type in ("flatrate", "free", "ads"))


@pytest.mark.parametrize("field_name", ["id", "title", "description", "legacy"])
def test_field_is_unique(films, field_name):
    assert len({getattr(film, field_name) for film in films}) == len(films)


def test_films_name_existing_scenes(films):
    assert {film.artwork.scene for film in films if film.artwork} <= set(SCENE_NAMES)


def test_films_name_existing_palettes(films):
    assert {film.artwork.palette for film in films if film.artwork} <= set(PALETTE_NAMES)


def test_films_use_exactly_the_defined_availability_profiles(films):
    assert {film.availability for film in films} == set(load_catalog().availability_profiles)


def test_profiles_with_offers_cover_six_regions():
    profiles = load_catalog().availability_profiles.values()

    assert {tuple(regions) for regions in profiles if regions} == {
        ("US", "GB", "CA", "AU", "DE", "FR")
    }


def test_lineage_fits_the_api_limits(films):
    for film in films:
        assert 1 <= len(film.influences) <= MAX_INFLUENCE_COUNT, film.title
        assert max(map(len, film.influences)) <= MAX_INFLUENCE_LENGTH, film.title
        assert len(film.movement) <= MAX_MOVEMENT_LENGTH, film.title


def test_synonyms_name_existing_tags(films):
    catalog_tags = {tag for film in films for tag in film.tags}

    assert set(load_synonyms()) - catalog_tags == set()


def test_catalog_covers_each_decade_since_the_1920s(films):
    assert {film.year // 10 * 10 for film in films} == set(range(1920, 2030, 10))


def test_more_than_twelve_directors_have_films_for_two_searches(films):
    film_counts = Counter(name for film in films for name in film.directors)

    assert sum(film_count >= 6 for film_count in film_counts.values()) > 12


@pytest.mark.parametrize(
    ("prompt", "has_edge_case"),
    [
        ("Seijun Suzuki", lambda film: film.vote_count < 50),
        ("Djibril Diop Mambéty", lambda film: get_us_offers(film) == {}),
        (
            "meditative Japanese film about grief",
            lambda film: list(get_us_offers(film)) == ["rent"],
        ),
        ("zombies by Romero", lambda film: count_streaming_services(film) > 6),
        ("a documentary about basketball", lambda film: film.artwork is None),
        ("Sacha Baron Cohen", lambda film: len(film.title) >= 70),
        ("Zucker", lambda film: len(film.directors) == 3),
    ],
)
def test_documented_edge_case_is_the_first_result(get_films, prompt, has_edge_case):
    assert has_edge_case(get_films(prompt)[0])
