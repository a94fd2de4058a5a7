import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from films.titles import TitleMatch, compare_titles


@pytest.mark.parametrize(
    ("mentioned_title", "film_title"),
    [
        ("amelie", "Amélie"),
        ("Wall-E", "WALL·E"),
        ("Bay of Blood", "A Bay of Blood"),
        ("Fanny & Alexander", "Fanny and Alexander"),
        ("The Godfather: Part 2", "The Godfather Part II"),
        ("Jennifer 8", "Jennifer Eight"),
        ("Doctor Strangelove", "Dr. Strangelove"),
        ("LA Confidential", "L.A. Confidential"),
        ("Zerkalo", "Зеркало"),
    ],
)
def test_notation_does_not_prevent_an_exact_match(mentioned_title, film_title):
    assert compare_titles(mentioned_title, [film_title]) == TitleMatch.EXACT


@pytest.mark.parametrize(
    ("mentioned_title", "film_title"),
    [
        ("Tetsuo", "Tetsuo: The Iron Man"),
        ("Kill Bill", "Kill Bill: Vol. 1"),
        ("The Road Warrior", "Mad Max 2: The Road Warrior"),
        ("Tanpopo", "Tampopo"),
        ("Maindo gêmu", "Mind Game"),
        ("Apur Sansar", "অপুর সংসার"),
        ("Ikiru/To Live", "Ikiru"),
    ],
)
def test_shortened_or_respelled_title_is_a_close_match(mentioned_title, film_title):
    assert compare_titles(mentioned_title, [film_title]) == TitleMatch.CLOSE


@pytest.mark.parametrize(
    ("mentioned_title", "film_title"),
    [
        ("Nosferatu: A Symphony of Horror", "Nosferatu"),
        ("John Carpenter's The Thing", "The Thing"),
        ("Solaris (1972)", "Solaris"),
        ("Manila in the Claws of Neon", "Manila in the Claws of Light"),
    ],
)
def test_extended_or_reworded_title_is_a_loose_match(mentioned_title, film_title):
    assert compare_titles(mentioned_title, [film_title]) == TitleMatch.LOOSE


@pytest.mark.parametrize(
    ("mentioned_title", "film_title"),
    [
        ("Heat II", "Heat"),
        ("Heat: Part Two", "Heat"),
        ("Heat: The Return", "Heat"),
        ("Heat Forever", "Heat"),
        ("Two Lovers II", "Two Lovers"),
        ("Face/Off 2", "Face/Off"),
        ("Rocky", "Rocky II"),
        ("Rocky III", "Rocky II"),
        ("Three Colors: Green", "Three Colors: Red"),
        ("Before Sunset", "Before Sunrise"),
        ("Late Autumn", "Late Spring"),
        ("?", "$"),
    ],
)
def test_title_of_another_film_does_not_match(mentioned_title, film_title):
    assert compare_titles(mentioned_title, [film_title]) == TitleMatch.NONE


@settings(deadline=None, derandomize=True)
@given(st.text(), st.text())
def test_any_text_matches_itself_among_other_titles(title, other_title):
    assert compare_titles(title, [other_title, title]) == TitleMatch.EXACT
