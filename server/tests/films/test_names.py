import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from films.names import is_name_in_text, is_same_director, split_directors


@pytest.mark.parametrize(
    ("credit", "expected_names"),
    [
        ("Lana and Lilly Wachowski", ["Lana Wachowski", "Lilly Wachowski"]),
        ("Michael Powell & Emeric Pressburger", ["Michael Powell", "Emeric Pressburger"]),
        ("Jim Abrahams, David, and Jerry Zucker", ["Jim Abrahams", "David Zucker", "Jerry Zucker"]),
        ("Neveldine/Taylor", ["Neveldine", "Taylor"]),
        ("The Coen Brothers", ["Coen"]),
        ("The Wachowskis", ["Wachowski"]),
        ("Robert Downey, Sr.", ["Robert Downey, Sr."]),
        ("robert downey, jr.", ["robert downey, jr."]),
        ("Agnès Varda, JR", ["Agnès Varda", "JR"]),
        (" , ", []),
    ],
)
def test_credit_is_split_into_one_name_per_person(credit, expected_names):
    assert split_directors(credit) == expected_names


@pytest.mark.parametrize(
    ("first", "second"),
    [
        ("chloe zhao", "Chloé Zhao"),
        ("Ozu Yasujiro", "Yasujirō Ozu"),
        ("Kar Wai Wong", "Wong Kar-wai"),
        ("Koreeda Hirokazu", "Hirokazu Kore-eda"),
        ("Aleksandr Sokurov", "Alexander Sokurov"),
        ("Андрей Тарковский", "Andrei Tarkovsky"),
        ("Tarsem", "Tarsem Singh"),
        ("William Wellman", "William A. Wellman"),
        ("Ringo Lam", "Ringo Lam Ling-tung"),
        ("Juan Antonio Bayona", "J. A. Bayona"),
        ("PT Anderson", "Paul Thomas Anderson"),
        ("Joshua Safdie", "Josh Safdie"),
        ("Michael Leigh", "Mike Leigh"),
        ("Joel and Ethan Coen", "Joel Coen"),
        ("Dardenne brothers", "Luc Dardenne, Jean-Pierre Dardenne"),
        ("Robert Downey", "Robert Downey Sr."),
        ("Friedrich Murnau", "F. W. Murnau"),
        ("Agnès Varda, JR", "Agnès Varda"),
        ("Agnès Varda, JR", "JR"),
        ("JR Bookwalter", "J. R. Bookwalter"),
    ],
)
def test_spellings_of_one_director_match(first, second):
    assert is_same_director(first, second)
    assert is_same_director(second, first)


@pytest.mark.parametrize(
    ("first", "second"),
    [
        ("Akira Kurosawa", "Kiyoshi Kurosawa"),
        ("Max Ophüls", "Marcel Ophüls"),
        ("Jacques Demy", "Jacques Deray"),
        ("Billy Wilder", "William Wyler"),
        ("Ethan Coen", "Etan Cohen"),
        ("Robert Stevens", "Robert Stevenson"),
        ("Wes Anderson", "Paul W. S. Anderson"),
        ("Paul Thomas Anderson", "Paul W. S. Anderson"),
        ("Kim Ki-young", "Kim Ki-duk"),
        ("Park Chan-wook", "Park Chan-ok"),
        ("Kim Sun", "Kim Hong-sun"),
        ("Sam Taylor", "Sam Taylor-Johnson"),
        ("James Thompson", "J. Lee Thompson"),
        ("Joachim Trier", "Lars von Trier"),
        ("Aleksey German", "Aleksey German Jr."),
        ("Joel and Ethan Coen", "Joel Schumacher"),
        ("A.", "William A. Wellman"),
        ("", "Agnès Varda"),
        ("?", "?"),
    ],
)
def test_different_directors_do_not_match(first, second):
    assert not is_same_director(first, second)
    assert not is_same_director(second, first)


@settings(deadline=None, derandomize=True)
@given(st.text())
def test_director_is_found_beside_arbitrary_text_in_a_credit(text):
    assert is_same_director(f"{text}; Agnès Varda", "Agnes Varda")


@pytest.mark.parametrize(
    ("name", "text"),
    [
        ("Andrei Tarkovsky", "Tarkovsky films I haven't seen"),
        ("Andrei Tarkovsky", "Тарковский"),
        ("Andrei Tarkovsky", "фильмы Тарковского"),
        ("Akira Kurosawa", "kurosawa's crime films"),
        ("Yasujirō Ozu", "ozu’s comedies"),
        ("Wong Kar-wai", "more Wong Kar Wai"),
        ("Bong Joon-ho", "early Bong"),
        ("Hirokazu Kore-eda", "anything by koreeda"),
        ("Hirokazu Koreeda", "anything by Kore-eda"),
        ("Joel Coen, Ethan Coen", "Coen brothers comedies"),
        ("Oliver Stone", "oliver stone films I missed"),
    ],
)
def test_name_is_found_in_text(name, text):
    assert is_name_in_text(name, text)


@pytest.mark.parametrize(
    ("name", "text"),
    [
        ("Tim Story", "a love story"),
        ("Shane Black", "Black comedies"),
        ("Johnnie To", "something to watch"),
        ("Michael Mann", "a man alone"),
        ("John Ford", "affordable thrills"),
        ("David Lean", "David Lynch films"),
        ("", "anything"),
    ],
)
def test_name_is_not_found_in_unrelated_words(name, text):
    assert not is_name_in_text(name, text)
