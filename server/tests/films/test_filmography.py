from django.utils import timezone

from films.filmography import fetch_filmography


async def fetch_titles(database, director):
    return [film.title for film in await fetch_filmography(database, director)]


async def test_most_voted_film_is_first(database):
    database.add_film(title="Mirror", year=1975, directors=["Andrei Tarkovsky"], vote_count=10)
    database.add_film(title="Stalker", year=1979, directors=["Andrei Tarkovsky"], vote_count=20)

    assert await fetch_titles(database, "Andrei Tarkovsky") == ["Stalker", "Mirror"]


async def test_unreleased_film_is_omitted(database):
    database.add_film(title="Parasite", year=2019, directors=["Bong Joon-ho"])
    database.add_film(title="Untitled", year=timezone.now().year + 1, directors=["Bong Joon-ho"])

    assert await fetch_titles(database, "Bong Joon-ho") == ["Parasite"]


async def test_films_of_co_directors_are_listed_once(database):
    database.add_film(title="Fargo", year=1996, directors=["Joel Coen", "Ethan Coen"])
    database.add_film(title="Drive-Away Dolls", year=2024, directors=["Ethan Coen"])

    assert await fetch_titles(database, "Joel and Ethan Coen") == ["Fargo", "Drive-Away Dolls"]


async def test_films_of_a_less_known_namesake_are_omitted(database):
    database.add_film(title="Cure", year=1997, directors=["Kiyoshi Kurosawa"], vote_count=10)
    database.add_film(title="Ran", year=1985, directors=["Akira Kurosawa"], vote_count=20)

    assert await fetch_titles(database, "Kurosawa") == ["Ran"]


async def test_unknown_director_does_not_get_the_films_of_a_relative(database):
    database.add_film(title="The Fly", year=1986, directors=["David Cronenberg"])

    assert await fetch_titles(database, "Brandon Cronenberg") == []
