from django.utils import timezone

from films.filmography import fetch_filmography


async def fetch_titles(film_database, director):
    return [film.title for film in await fetch_filmography(film_database, director)]


async def test_most_voted_film_is_first(film_database):
    film_database.add_film(title="Mirror", year=1975, directors=["Andrei Tarkovsky"], vote_count=10)
    film_database.add_film(
        title="Stalker", year=1979, directors=["Andrei Tarkovsky"], vote_count=20
    )

    assert await fetch_titles(film_database, "Andrei Tarkovsky") == ["Stalker", "Mirror"]


async def test_unreleased_film_is_omitted(film_database):
    film_database.add_film(title="Parasite", year=2019, directors=["Bong Joon-ho"])
    film_database.add_film(
        title="Untitled", year=timezone.now().year + 1, directors=["Bong Joon-ho"]
    )

    assert await fetch_titles(film_database, "Bong Joon-ho") == ["Parasite"]


async def test_films_of_co_directors_are_listed_once(film_database):
    film_database.add_film(title="Fargo", year=1996, directors=["Joel Coen", "Ethan Coen"])
    film_database.add_film(title="Drive-Away Dolls", year=2024, directors=["Ethan Coen"])

    assert await fetch_titles(film_database, "Joel and Ethan Coen") == ["Fargo", "Drive-Away Dolls"]


async def test_films_of_a_less_known_namesake_are_omitted(film_database):
    film_database.add_film(title="Cure", year=1997, directors=["Kiyoshi Kurosawa"], vote_count=10)
    film_database.add_film(title="Ran", year=1985, directors=["Akira Kurosawa"], vote_count=20)

    assert await fetch_titles(film_database, "Kurosawa") == ["Ran"]


async def test_unknown_director_does_not_get_the_films_of_a_relative(film_database):
    film_database.add_film(title="The Fly", year=1986, directors=["David Cronenberg"])

    assert await fetch_titles(film_database, "Brandon Cronenberg") == []
