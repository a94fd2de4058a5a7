import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from core.text_limits import MAX_CONNECTION_LENGTH, MAX_WHY_IT_FITS_LENGTH
from dev.recommender.phrases import build_noun_phrase, describe_film, describe_similarity


@pytest.fixture
def films_by_title(films):
    return {film.title: film for film in films}


def test_noun_phrase_places_each_tag_by_its_field(films_by_title):
    tags = ["Bill Murray", "a neon glow", "in Tokyo", "loneliness", "drama", "American", "quiet"]

    assert build_noun_phrase(films_by_title["Lost in Translation"], tags) == (
        "quiet American drama about loneliness, set in Tokyo, with a neon glow, "
        "starring Bill Murray"
    )


def test_description_omits_requested_tags_that_the_film_lacks(films_by_title):
    description = describe_film(films_by_title["Tokyo Story"], ["slow", "French", "zombies"])

    assert description == "slow, quiet family drama"


def test_setting_that_repeats_a_theme_is_omitted(films_by_title):
    phrase = build_noun_phrase(films_by_title["Home Alone"], ["Christmas", "around Christmas"])

    assert phrase == "film about Christmas"


def test_similarity_mentions_only_shared_tags(films_by_title):
    phrase = describe_similarity(films_by_title["Nosferatu"], films_by_title["Halloween"])

    assert phrase == "horror film"


def test_connection_is_the_legacy_followed_by_the_request(films_by_title, get_recommendations):
    (item,) = get_recommendations("a French comedy", count=1)

    legacy = films_by_title[item.title].legacy
    assert item.connection == f"{legacy} If you want a French comedy, start here."


def test_connection_names_a_requested_movement(get_recommendations):
    assert "a taste of Studio Ghibli" in get_recommendations("ghibli")[0].connection


def test_partial_match_states_what_did_not_match(get_recommendations):
    (item,) = get_recommendations("a Swedish western", count=1)

    assert "“Swedish” would be a stretch" in item.connection


def test_neighbors_are_labeled_as_indirect(get_recommendations):
    _match, *neighbors = get_recommendations("dinosaurs")

    assert ["a companion to Jurassic Park" in item.connection for item in neighbors] == [True] * 2


def test_keyword_match_is_labeled_as_loose(get_recommendations):
    assert get_recommendations("sushi")[0].connection.endswith("the link may be loose.")


def test_vague_prompt_claims_no_match(get_recommendations):
    assert "Nothing matched your words" in get_recommendations("qwzx vbnm")[0].why_it_fits


@pytest.mark.parametrize("prompt", ["a western", "Ozu", "like Moon", "chess", "the 70s", "qwzx"])
def test_cards_share_no_sentence(get_recommendations, prompt):
    items = get_recommendations(prompt)
    sentences = [sentence for item in items for sentence in item.why_it_fits.split(". ")]

    assert len(set(sentences)) == len(sentences) >= 9


def test_longest_explanations_fit_the_api_limits(films, get_recommendations):
    prompts = [", ".join([*film.directors, *sorted(film.tags)]) for film in films]
    items = [item for prompt in prompts for item in get_recommendations(prompt, count=1)]

    assert max(len(item.why_it_fits) for item in items) <= MAX_WHY_IT_FITS_LENGTH
    assert max(len(item.connection) for item in items) <= MAX_CONNECTION_LENGTH


@settings(deadline=None, derandomize=True)
@given(prompt=st.text(max_size=300))
def test_arbitrary_text_gets_recommendations(get_recommendations, prompt):
    assert get_recommendations(prompt)
