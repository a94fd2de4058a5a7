import pytest

from dev.recommender.parser import parse_query
from dev.recommender.vocabulary import Vocabulary


@pytest.fixture(scope="module")
def parse_prompt(films):
    vocabulary = Vocabulary(films)
    return lambda prompt: parse_query(prompt, vocabulary, films)


@pytest.mark.parametrize(
    ("prompt", "expected_tags"),
    [
        ("SCI-FI", ["science-fiction film"]),
        ("dark comedies", ["black comedy"]),
        ("a family drama", ["family drama"]),
        ("anime", ["anime"]),
        ("animals", ["animals"]),
        ("a western with a touch of class", ["western", "class"]),
        ("I love westerns", ["western"]),
        ("a western for Friday night", ["western"]),
        ("no happy ending", ["no easy comfort"]),
        ("home sick", ["cozy", "feel-good"]),
        ("like the Sopranos", ["gangster film", "the mafia"]),
        ("una película de acción", ["action film"]),
        ("a pyschological thriler", ["psychological thriller"]),
        ("anything with dicaprio", ["Leonardo DiCaprio"]),
        ("brad pit", ["Brad Pitt"]),
        ("a western after a brutal week", ["western"]),
        ("a stone cage", []),
    ],
)
def test_phrases_map_to_tags(parse_prompt, prompt, expected_tags):
    assert parse_prompt(prompt).requested_tags == expected_tags


@pytest.mark.parametrize(
    ("prompt", "expected_director"),
    [
        ("Tarkovsky films I haven’t seen", "Andrei Tarkovsky"),
        ("Тарковский", "Andrei Tarkovsky"),
        ("kurosawa's best", "Akira Kurosawa"),
        ("Kiyoshi Kurosawa", "Kiyoshi Kurosawa"),
        ("Wong Kar Wai", "Wong Kar-wai"),
        ("Bergman", "Ingmar Bergman"),
        ("koreeda", "Hirokazu Kore-eda"),
        ("I like Scorcese", "Martin Scorsese"),
    ],
)
def test_director_is_recognized(parse_prompt, prompt, expected_director):
    assert parse_prompt(prompt).directors == {expected_director}


@pytest.mark.parametrize("prompt", ["a carpenter and his son", "Bruce Lee", "bird watching"])
def test_word_that_is_also_a_surname_requests_no_director(parse_prompt, prompt):
    assert parse_prompt(prompt).directors == set()


@pytest.mark.parametrize(
    ("prompt", "expected_titles"),
    [
        ("her", ["Her"]),
        ("something like up", ["Up"]),
        ("like moon and cast away", ["Moon", "Cast Away"]),
        ("amelie but darker", ["Amélie"]),
        ("東京物語", ["Tokyo Story"]),
        ("like interstelar", ["Interstellar"]),
        ("cheer me up", []),
        ("like Game of Thrones", []),
        ("films like them", []),
        ("movies about time travel", []),
        ("I like alien movies", []),
    ],
)
def test_titles_are_recognized_by_context(parse_prompt, prompt, expected_titles):
    assert [film.title for film in parse_prompt(prompt).reference_films] == expected_titles


@pytest.mark.parametrize(
    ("prompt", "expected_tags"),
    [
        ("a thriller, but not horror", {"horror film"}),
        ("I don't like musicals", {"musical"}),
        ("no ghosts or zombies", {"ghosts", "zombies"}),
        ("no ghosts, zombies please", {"ghosts"}),
        ("a non-tedious western", set()),
        ("nothing but westerns", set()),
        ("a horror film that isn't scary", {"scary"}),
    ],
)
def test_negation_excludes_only_its_own_phrases(parse_prompt, prompt, expected_tags):
    assert parse_prompt(prompt).excluded_tags == expected_tags


@pytest.mark.parametrize(
    ("prompt", "expected_years"),
    [
        ("90's action", range(1990, 2000)),
        ("the 1920s", range(1920, 1930)),
        ("the eighties", range(1980, 1990)),
        ("between 2010-2013", range(2010, 2014)),
        ("best of 1999", [1999]),
        ("being lost in my 30s", []),
        ("like Looper (2012)", []),
    ],
)
def test_release_years_are_parsed(parse_prompt, prompt, expected_years):
    assert parse_prompt(prompt).years == set(expected_years)


@pytest.mark.parametrize(
    ("prompt", "expected_minutes"),
    [("under 90 minutes", 90), ("less than two hours", 120), ("a long epic", None)],
)
def test_runtime_limit_is_parsed(parse_prompt, prompt, expected_minutes):
    assert parse_prompt(prompt).max_runtime == expected_minutes
