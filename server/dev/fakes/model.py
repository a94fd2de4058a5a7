import asyncio
import time
from dataclasses import dataclass
from http import HTTPStatus
from typing import Literal

from pydantic import BaseModel, Field
from starlette.requests import Request
from starlette.responses import JSONResponse, Response, StreamingResponse
from starlette.routing import Route, Router

from dev.fakes.completion_stream import Completion, stream_completion
from dev.fakes.state import FakeState, ModelSettings
from dev.recommender.messages import RecommendationReply, RecommendationRequest
from dev.recommender.recommender import Recommender

HTTP_ERRORS_BY_FAILURE = {
    "unauthorized": (HTTPStatus.UNAUTHORIZED, "invalid_api_key"),
    "rate_limited": (HTTPStatus.TOO_MANY_REQUESTS, "rate_limit_exceeded"),
    "server_error": (HTTPStatus.INTERNAL_SERVER_ERROR, "server_error"),
}
COMPLETIONS_BY_FAILURE = {
    "refusal": Completion("I'm sorry, I can't help with that.", delta_field="refusal"),
    "truncated": Completion('{"items":[{"title":"The', finish_reason="length"),
    "invalid_json": Completion("Here are three films that you might enjoy."),
}


class ChatMessage(BaseModel):
    content: str


class ChatRequest(BaseModel):
    model: str
    messages: list[ChatMessage] = Field(min_length=1)
    stream: Literal[True]


@dataclass
class ModelFake:
    """A streaming Chat Completions endpoint that answers from the sample catalog."""

    state: FakeState
    recommender: Recommender

    def create_router(self) -> Router:
        return Router([Route("/chat/completions", self.complete_chat, methods=["POST"])])

    async def complete_chat(self, http_request: Request) -> Response:
        self.state.statistics.model_request_count += 1
        chat = ChatRequest.model_validate_json(await http_request.body())
        request = RecommendationRequest.model_validate_json(chat.messages[-1].content)
        settings = self.state.get_model_settings(request.prompt)
        await asyncio.sleep(settings.delay_seconds)
        if settings.failure in HTTP_ERRORS_BY_FAILURE:
            status, code = HTTP_ERRORS_BY_FAILURE[settings.failure]
            error = {"message": status.phrase, "type": code, "param": None, "code": code}
            return JSONResponse({"error": error}, status)
        start_time = time.monotonic()
        completion = self.create_completion(request, settings)
        return StreamingResponse(
            stream_completion(completion, chat.model, start_time, settings.stream_seconds),
            media_type="text/event-stream",
        )

    def create_completion(
        self, request: RecommendationRequest, settings: ModelSettings
    ) -> Completion:
        if settings.failure in COMPLETIONS_BY_FAILURE:
            return COMPLETIONS_BY_FAILURE[settings.failure]
        if settings.reply is not None:
            return Completion(settings.reply)
        items = self.recommender.recommend_films(request)
        if settings.max_item_count is not None:
            items = items[: max(0, settings.max_item_count - len(request.chosen))]
        if settings.stall_after_item_count is None:
            return Completion(RecommendationReply(items=items).model_dump_json())
        partial_reply = RecommendationReply(items=items[: settings.stall_after_item_count])
        return Completion(partial_reply.model_dump_json().removesuffix("]}"), finish_reason=None)
