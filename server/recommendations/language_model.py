"""The interface between the pipeline and a language model."""

from collections.abc import AsyncGenerator
from typing import Protocol

from recommendations.model_request import ModelRequest


class LanguageModelError(Exception):
    """The call failed or its reply is unusable. The message never quotes a prompt or a reply."""


class RefusalError(Exception):
    """The model declined the prompt, so repeating the call cannot succeed."""


class LanguageModel(Protocol):
    def stream_reply(self, request: ModelRequest) -> AsyncGenerator[str]:
        """Yield the reply's text as it arrives. The caller enforces the deadline."""
