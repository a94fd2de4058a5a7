import pytest

from recommendations.directors import find_named_directors

PROMPTS_BY_DIRECTOR = {
    "Andrei Tarkovsky": "фильмы Тарковского",
    "Akira Kurosawa": "KUROSAWA's later work",
    "Hirokazu Kore-eda": "more koreeda",
    "Joel Coen, Ethan Coen": "a Coen comedy",
    "Haifaa al-Mansour": "by almansour",
    "Ruben Östlund": "ostlund satire",
    "Wong Kar-wai": "Wong Kar Wai",
}
DIRECTORS = {*PROMPTS_BY_DIRECTOR, "", "Line\nFeed"}


@pytest.mark.parametrize(("director", "prompt"), PROMPTS_BY_DIRECTOR.items())
def test_only_the_named_director_is_found(director, prompt):
    assert find_named_directors(DIRECTORS, prompt) == {director}


def test_word_that_only_starts_like_a_name_is_no_match():
    assert find_named_directors(DIRECTORS, "tales and comedies") == set()
