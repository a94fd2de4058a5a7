import httpx2
import pytest

from dev.catalog.loader import load_catalog
from dev.fakes.app import create_app
from dev.fakes.state import FakeState
from dev.recommender.messages import RecommendationRequest
from dev.recommender.recommender import Recommender


@pytest.fixture(scope="session")
def films():
    return load_catalog().films


@pytest.fixture(scope="session")
def get_recommendations(films):
    recommender = Recommender(films)

    def recommend_items(prompt, **fields):
        return recommender.recommend_films(RecommendationRequest(request=prompt, **fields))

    return recommend_items


@pytest.fixture(scope="session")
def get_films(films, get_recommendations):
    """Return a function that gives the catalog entries recommended for a prompt."""
    films_by_title = {film.title: film for film in films}

    def recommend_films(prompt, **fields):
        return [films_by_title[item.title] for item in get_recommendations(prompt, **fields)]

    return recommend_films


@pytest.fixture(scope="session")
def fake_state():
    return FakeState()


@pytest.fixture(scope="session")
def fake_app(fake_state):
    return create_app(fake_state)


@pytest.fixture
async def fake_client(fake_app, fake_state):
    fake_state.reset_all()
    async with httpx2.AsyncClient(
        transport=httpx2.ASGITransport(fake_app),
        base_url="http://fakes.invalid",
        headers={"Authorization": "Bearer any-token"},
    ) as client:
        yield client
