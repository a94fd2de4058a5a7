"""The messages that ask the model for films."""

import json
from collections.abc import Sequence
from dataclasses import asdict, dataclass

from django.template.loader import render_to_string
from django.utils import timezone

from films.mentions import FilmMention

MAX_AVOIDED_FILM_COUNT = 150
MAX_CANDIDATE_COUNT = 60
# Watchlist titles come from clients, so their length is bounded here too.
MAX_AVOIDED_TITLE_LENGTH = 100


@dataclass(frozen=True)
class ModelRequest:
    prompt: str
    count: int
    avoided: Sequence[FilmMention] = ()
    chosen: Sequence[FilmMention] = ()
    candidates: Sequence[FilmMention] = ()


def render_instructions() -> str:
    """Return the system message, which never contains a user's text."""
    today = timezone.now().date().isoformat()
    return render_to_string("recommendations/instructions.txt", {"today": today})


def serialize_request(request: ModelRequest) -> str:
    """Return the user message. JSON encoding keeps the prompt apart from the instructions."""
    return json.dumps(
        {
            "request": request.prompt,
            "count": request.count,
            "avoid": [
                {"title": mention.title[:MAX_AVOIDED_TITLE_LENGTH], "year": mention.year}
                for mention in request.avoided[:MAX_AVOIDED_FILM_COUNT]
            ],
            "chosen": [asdict(mention) for mention in request.chosen],
            "candidates": [asdict(mention) for mention in request.candidates[:MAX_CANDIDATE_COUNT]],
        },
        ensure_ascii=False,
    )
