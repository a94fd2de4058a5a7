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
        ("12 Monkeys", "Twelve Monkeys"),
        ("Solaris (1972)", "Solaris"),
        ("Dredd 3D", "Dredd"),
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
        ("Dr. Strangelove", "Dr. Strangelove or: How I Learned to Stop Worrying"),
        ("The Assassination of Jesse James", "The Assassination of Jesse James by the Coward"),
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
        ("John Carpenter's The Thing", "The Thing"),
        ("The Divergent Series: Insurgent", "Insurgent"),
    ],
)
def test_title_after_a_credit_or_series_name_is_a_close_match(mentioned_title, film_title):
    assert compare_titles(mentioned_title, [film_title]) == TitleMatch.CLOSE


@pytest.mark.parametrize(
    ("mentioned_title", "film_title"),
    [("Kill Bill", "Kill Bill: Vol. 1"), ("Dune: Part One", "Dune"), ("It Chapter One", "It")],
)
def test_label_of_a_first_part_is_optional(mentioned_title, film_title):
    assert compare_titles(mentioned_title, [film_title]) == TitleMatch.FIRST_PART


@pytest.mark.parametrize(
    ("mentioned_title", "film_title"),
    [
        ("Nosferatu: A Symphony of Horror", "Nosferatu"),
        ("Planet of the Apes", "Rise of the Planet of the Apes"),
        ("Blade Runner", "Blade Runner 2049"),
    ],
)
def test_added_subtitle_or_two_word_fragment_is_a_loose_match(mentioned_title, film_title):
    assert compare_titles(mentioned_title, [film_title]) == TitleMatch.LOOSE


def test_one_replaced_word_of_a_long_title_is_a_rewording():
    title_match = compare_titles("Manila in the Claws of Neon", ["Manila in the Claws of Light"])

    assert title_match == TitleMatch.REWORDED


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
        ("Walkabout Too", "Walkabout"),
        ("Koyaanisqatsi 2000", "Koyaanisqatsi"),
        ("Blade Runner 2099", "Blade Runner 2049"),
        ("Back to the Future Part II", "Back to the Future Part III"),
        ("The Matrix Reloaded", "The Matrix Revolutions"),
        ("Harry Potter and the Cursed Child", "Harry Potter and the Deathly Hallows"),
        ("Batman", "Batman Begins"),
        ("Love", "Punch-Drunk Love"),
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
