import pytest

from films.database import FilmDatabaseError
from films.mentions import FilmMention
from films.resolver import resolve_mention
from tests.films.fakes import PAGE_SIZE


async def resolve_film(film_database, title, year, director):
    return await resolve_mention(film_database, FilmMention(title, year, director))


@pytest.fixture
def tokyo_story(film_database):
    return film_database.add_film(
        title="Tokyo Story",
        year=1953,
        directors=["Yasujirō Ozu"],
        original_title="東京物語",
        alternative_titles=("Voyage à Tokyo",),
    )


@pytest.mark.parametrize("title", ["Tokyo Story", "東京物語", "Voyage à Tokyo"])
async def test_any_title_of_a_film_resolves_in_two_requests(film_database, tokyo_story, title):
    assert await resolve_film(film_database, title, 1953, "Yasujiro Ozu") == tokyo_story
    assert film_database.request_count == 2


async def test_same_title_of_another_year_is_skipped(film_database):
    film_database.add_film(title="Paprika", year=1991, directors=["Tinto Brass"])
    film = film_database.add_film(title="Paprika", year=2006, directors=["Satoshi Kon"])

    assert await resolve_film(film_database, "Paprika", 2006, "Satoshi Kon") == film


async def test_same_title_and_year_by_another_director_is_skipped(film_database):
    film_database.add_film(title="Moonlight", year=2016, directors=["Other Director"])
    film = film_database.add_film(title="Moonlight", year=2016, directors=["Barry Jenkins"])

    assert await resolve_film(film_database, "Moonlight", 2016, "Barry Jenkins") == film


@pytest.mark.parametrize("year", [2020, 2022])
async def test_year_may_differ_by_one(film_database, year):
    film = film_database.add_film(title="Nomadland", year=2021, directors=["Chloé Zhao"])

    assert await resolve_film(film_database, "Nomadland", year, "Chloe Zhao") == film


@pytest.mark.usefixtures("tokyo_story")
@pytest.mark.parametrize("year", [1951, 1955])
async def test_year_that_differs_by_two_is_rejected(film_database, year):
    assert await resolve_film(film_database, "Tokyo Story", year, "Yasujirō Ozu") is None


async def test_premiere_year_resolves_a_film_released_years_later(film_database):
    film = film_database.add_film(
        title="Killer of Sheep", year=2000, premiere_year=1978, directors=["Charles Burnett"]
    )

    assert await resolve_film(film_database, "Killer of Sheep", 1978, "Charles Burnett") == film


@pytest.mark.usefixtures("tokyo_story")
async def test_real_film_with_another_director_is_rejected(film_database):
    film_database.add_film(title="Ikiru", year=1952, directors=["Akira Kurosawa"])

    assert await resolve_film(film_database, "Tokyo Story", 1953, "Akira Kurosawa") is None


@pytest.mark.usefixtures("tokyo_story")
@pytest.mark.parametrize("title", ["The Winter Ferry", "Tokyo Story II", "Voyage Story"])
async def test_invented_title_by_a_real_director_is_rejected(film_database, title):
    assert await resolve_film(film_database, title, 1953, "Yasujirō Ozu") is None


async def test_one_co_director_is_sufficient(film_database):
    film = film_database.add_film(title="Fargo", year=1996, directors=["Joel Coen", "Ethan Coen"])

    assert await resolve_film(film_database, "Fargo", 1996, "Ethan Coen") == film


async def test_director_matches_by_original_name(film_database):
    film_database.add_person("Bong Joon-ho", original_name="봉준호")
    film = film_database.add_film(title="Parasite", year=2019, directors=["Bong Joon-ho"])

    assert await resolve_film(film_database, "Parasite", 2019, "봉준호") == film


async def test_director_matches_by_an_alias_known_to_the_person_search(film_database):
    film = film_database.add_film(title="The Killer", year=1989, directors=["John Woo"])
    film_database.names_by_alias["Wu Yusen"] = "John Woo"

    assert await resolve_film(film_database, "The Killer", 1989, "Wu Yusen") == film


async def test_father_is_not_accepted_as_an_alias_of_his_son(film_database):
    film_database.add_film(title="Dovlatov", year=2018, directors=["Aleksey German Jr."])
    film_database.add_person("Aleksey German")

    assert await resolve_film(film_database, "Dovlatov", 2018, "Aleksey German") is None


async def test_name_within_another_name_is_not_accepted_as_an_alias(film_database):
    film_database.add_film(title="Traffickers", year=2012, directors=["Kim Hong-sun"])

    assert await resolve_film(film_database, "Traffickers", 2012, "Kim Sun") is None


async def test_film_beyond_the_first_search_page_is_found_in_the_credits(film_database):
    for _ in range(PAGE_SIZE):
        film_database.add_film(title="Home", year=2009, directors=["Other Director"])
    film = film_database.add_film(title="Home", year=2008, directors=["Ursula Meier"])

    assert await resolve_film(film_database, "Home", 2009, "Ursula Meier") == film


async def test_title_and_director_may_both_be_respelled(film_database):
    film = film_database.add_film(title="Andrei Rublev", year=1966, directors=["Andrei Tarkovsky"])

    assert await resolve_film(film_database, "Andrey Rublyov", 1966, "Andrey Tarkovsky") == film


async def test_original_with_the_year_of_its_sequel_is_rejected(film_database):
    film_database.add_film(title="The Matrix", year=1999, directors=["Lana Wachowski"])
    film_database.add_film(title="The Matrix Reloaded", year=2003, directors=["Lana Wachowski"])

    assert await resolve_film(film_database, "The Matrix", 2003, "Lana Wachowski") is None


async def test_shortened_title_that_fits_two_films_is_rejected(film_database):
    film_database.add_film(
        title="Three Colors: White", year=1994, directors=["Krzysztof Kieślowski"]
    )
    film_database.add_film(title="Three Colors: Red", year=1994, directors=["Krzysztof Kieślowski"])

    assert await resolve_film(film_database, "Three Colors", 1994, "Kieslowski") is None


async def test_first_part_without_its_label_requires_the_exact_year(film_database):
    film = film_database.add_film(
        title="Kill Bill: Vol. 1", year=2003, directors=["Quentin Tarantino"]
    )

    assert await resolve_film(film_database, "Kill Bill", 2003, "Tarantino") == film
    assert await resolve_film(film_database, "Kill Bill", 2004, "Tarantino") is None


async def test_part_number_outranks_the_year_of_the_next_part(film_database):
    title = "Back to the Future Part II"
    film = film_database.add_film(title=title, year=1989, directors=["Robert Zemeckis"])
    film_database.add_film(
        title="Back to the Future Part III", year=1990, directors=["Robert Zemeckis"]
    )

    assert await resolve_film(film_database, title, 1990, "Robert Zemeckis") == film


async def test_unlisted_subtitle_of_a_little_known_film_requires_the_exact_year(film_database):
    film = film_database.add_film(title="Q", year=1982, directors=["Larry Cohen"], vote_count=500)

    assert await resolve_film(film_database, "Q: The Winged Serpent", 1982, "Larry Cohen") == film
    assert await resolve_film(film_database, "Q: The Winged Serpent", 1983, "Larry Cohen") is None


@pytest.mark.parametrize(
    ("mentioned_title", "film_title"),
    [
        ("Heat: Dead Reckoning", "Heat"),
        ("28 Days", "28 Days Later"),
        ("Avatar: The Way of Fire", "Avatar: The Way of Water"),
    ],
)
async def test_unlisted_variant_of_a_well_known_title_is_rejected(
    film_database, mentioned_title, film_title
):
    film_database.add_film(
        title=film_title, year=2000, directors=["Some Director"], vote_count=8000
    )

    assert await resolve_film(film_database, mentioned_title, 2000, "Some Director") is None


@pytest.mark.parametrize(("vote_count", "is_accepted"), [(100, True), (101, False)])
async def test_reworded_title_resolves_only_an_obscure_film(film_database, vote_count, is_accepted):
    film_database.add_film(
        title="Manila in the Claws of Light", year=1975, directors=["Brocka"], vote_count=vote_count
    )

    film = await resolve_film(film_database, "Manila in the Claws of Neon", 1975, "Brocka")

    assert (film is not None) == is_accepted


async def test_most_voted_of_duplicate_records_is_chosen(film_database):
    film_database.add_film(title="Ran", year=1985, directors=["Akira Kurosawa"], vote_count=1)
    film = film_database.add_film(
        title="Ran", year=1985, directors=["Akira Kurosawa"], vote_count=900
    )

    assert await resolve_film(film_database, "Ran", 1985, "Akira Kurosawa") == film


async def test_deleted_candidate_is_skipped(film_database, tokyo_story):
    film_database.deleted_film_ids.add(tokyo_story.film_id)
    film = film_database.add_film(title="Tokyo Story", year=1953, directors=["Yasujirō Ozu"])

    assert await resolve_film(film_database, "Tokyo Story", 1953, "Yasujirō Ozu") == film


async def test_candidate_without_crew_is_skipped(film_database):
    film_database.add_film(title="Ran", year=1985, directors=[])
    film = film_database.add_film(title="Ran", year=1985, directors=["Akira Kurosawa"])

    assert await resolve_film(film_database, "Ran", 1985, "Akira Kurosawa") == film


@pytest.mark.parametrize(("title", "year"), [(" ", 1953), ("Ran", -1), ("Ran", 10**30)])
async def test_impossible_mention_is_rejected_without_a_request(film_database, title, year):
    assert await resolve_film(film_database, title, year, "Akira Kurosawa") is None
    assert film_database.request_count == 0


async def test_outage_is_not_reported_as_a_rejection(film_database):
    film_database.error = FilmDatabaseError()

    with pytest.raises(FilmDatabaseError):
        await resolve_film(film_database, "Ran", 1985, "Akira Kurosawa")
