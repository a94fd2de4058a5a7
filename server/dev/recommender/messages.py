"""The JSON documents that the server sends to the model and expects in reply."""

from pydantic import BaseModel, Field, PositiveInt


class FilmReference(BaseModel):
    title: str
    year: int


class RecommendationRequest(BaseModel):
    prompt: str = Field(alias="request")
    count: PositiveInt = 3
    avoid: list[FilmReference] = []
    chosen: list[FilmReference] = []
    candidates: list[FilmReference] = []


class Recommendation(BaseModel):
    title: str
    year: int
    director: str
    why_it_fits: str
    influences: tuple[str, ...]
    movement: str
    connection: str


class RecommendationReply(BaseModel):
    items: list[Recommendation]
