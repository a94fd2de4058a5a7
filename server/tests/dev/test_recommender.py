import pytest

FAMILY_DRAMA_PROMPT = "Slow, quiet Japanese family drama"
NEON_PROMPT = "Lonely people in a neon city at night"
TARKOVSKY_PROMPT = "Tarkovsky films I haven't seen"
EXAMPLE_PROMPTS = [FAMILY_DRAMA_PROMPT, NEON_PROMPT, TARKOVSKY_PROMPT]


def create_references(films):
    return [{"title": film.title, "year": film.year} for film in films]


@pytest.fixture
def repeat_search(get_films):
    def search_repeatedly(prompt, search_count):
        shown_films = []
        for _ in range(search_count):
            shown_films += get_films(prompt, avoid=create_references(shown_films))
        return shown_films

    return search_repeatedly


@pytest.mark.parametrize(
    ("prompt", "expected_tags"),
    [
        (FAMILY_DRAMA_PROMPT, {"slow", "quiet", "Japanese", "family drama"}),
        (NEON_PROMPT, {"loneliness", "a neon glow", "city life", "largely after dark"}),
    ],
)
def test_example_prompt_has_nine_full_matches(repeat_search, prompt, expected_tags):
    matching_ids = {film.id for film in repeat_search(prompt, 3) if expected_tags <= film.tags}

    assert len(matching_ids) == 9


@pytest.mark.parametrize("prompt", EXAMPLE_PROMPTS)
@pytest.mark.parametrize("field_name", ["scene", "palette"])
def test_example_results_have_distinct_artwork(get_films, prompt, field_name):
    assert len({getattr(film.artwork, field_name) for film in get_films(prompt)}) == 3


@pytest.mark.parametrize("prompt", EXAMPLE_PROMPTS)
def test_example_results_have_enough_votes_to_show_a_rating(repeat_search, prompt):
    assert min(film.vote_count for film in repeat_search(prompt, 3)) >= 50


def test_family_drama_example_starts_with_tokyo_story(get_films):
    assert get_films(FAMILY_DRAMA_PROMPT)[0].title == "Tokyo Story"


def test_requested_director_yields_only_that_filmography(repeat_search):
    directors = [film.director_credit for film in repeat_search(TARKOVSKY_PROMPT, 4)]

    assert directors == ["Andrei Tarkovsky"] * 7


def test_style_request_yields_other_directors(get_films):
    directors = {film.director_credit for film in get_films("something similar to David Lynch")}

    assert len(directors - {"David Lynch"}) == 3


def test_results_have_three_different_directors(get_films):
    assert len({film.directors for film in get_films("Studio Ghibli")}) == 3


def test_substitutes_do_not_repeat_a_chosen_director(get_films):
    substitutes = get_films("anime", count=2, chosen=[{"title": "Porco Rosso", "year": 1992}])

    assert len({film.director_credit for film in substitutes} - {"Hayao Miyazaki"}) == 2


def test_chosen_film_is_not_repeated(get_films):
    (first_film,) = get_films(TARKOVSKY_PROMPT, count=1)

    assert first_film not in get_films(TARKOVSKY_PROMPT, chosen=create_references([first_film]))


def test_candidates_restrict_the_results(get_films):
    results = get_films(TARKOVSKY_PROMPT, candidates=[{"title": "Nostalgia", "year": 1983}])

    assert [film.title for film in results] == ["Nostalgia"]


@pytest.mark.parametrize("count", [1, 2, 3])
def test_count_limits_the_results(get_films, count):
    assert len(get_films("a comedy", count=count)) == count


@pytest.mark.parametrize("template", ["{}", "Something like {}, please"])
def test_named_film_is_never_returned(films, get_films, template):
    returned_titles = [
        film.title for film in films if film in get_films(template.format(film.title))
    ]

    assert returned_titles == []


def test_reference_film_yields_films_with_its_theme(get_films):
    assert ["time travel" in film.themes for film in get_films("like Primer")].count(True) >= 2


def test_negated_tag_is_absent_from_the_results(repeat_search):
    results = repeat_search("horror, no gore", 3)

    assert ["graphic violence" in film.tags for film in results] == [False] * 9


def test_decade_restricts_the_results(get_films):
    assert [film.year // 10 * 10 for film in get_films("90s action")] == [1990] * 3


def test_runtime_limit_restricts_the_results(get_films):
    assert max(film.runtime for film in get_films("a thriller under 90 minutes")) <= 90


@pytest.mark.parametrize("prompt", ["something for tonight", "qwzx vbnm", "😀😀😀"])
def test_vague_prompt_yields_highly_rated_films(get_films, prompt):
    assert [film.rating >= 8 for film in get_films(prompt)] == [True] * 3
