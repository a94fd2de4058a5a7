from dataclasses import dataclass, field
from typing import Literal

from pydantic import BaseModel, Field, NonNegativeFloat, NonNegativeInt

ModelFailure = Literal[
    "unauthorized", "rate_limited", "server_error", "refusal", "truncated", "invalid_json"
]


class ModelSettings(BaseModel, extra="forbid"):
    prompt_contains: str = ""
    delay_seconds: NonNegativeFloat = 0
    stream_seconds: NonNegativeFloat = 1.5
    max_item_count: NonNegativeInt | None = None
    stall_after_item_count: NonNegativeInt | None = None
    failure: ModelFailure | None = None
    reply: str | None = None


class FilmDatabaseSettings(BaseModel, extra="forbid"):
    latency_seconds: NonNegativeFloat = 0
    failure_status: int | None = Field(default=None, ge=400, le=599)


class MailSettings(BaseModel, extra="forbid"):
    delay_seconds: NonNegativeFloat = 0
    fail: bool = False


class Statistics(BaseModel):
    model_request_count: int = 0
    film_database_request_count: int = 0


@dataclass
class FakeState:
    """The mutable state that the control routes share with the fakes."""

    model_settings_by_substring: dict[str, ModelSettings] = field(default_factory=dict)
    film_database_settings: FilmDatabaseSettings = field(default_factory=FilmDatabaseSettings)
    mail_settings: MailSettings = field(default_factory=MailSettings)
    statistics: Statistics = field(default_factory=Statistics)
    codes_by_email: dict[str, str] = field(default_factory=dict)

    def set_model_settings(self, settings: ModelSettings) -> None:
        self.model_settings_by_substring[settings.prompt_contains] = settings

    def get_model_settings(self, prompt: str) -> ModelSettings:
        """Return the settings with the longest `prompt_contains` that occurs in `prompt`."""
        substrings = [text for text in self.model_settings_by_substring if text in prompt]
        if not substrings:
            return ModelSettings()
        return self.model_settings_by_substring[max(substrings, key=len)]

    def reset_all(self) -> None:
        self.model_settings_by_substring.clear()
        self.film_database_settings = FilmDatabaseSettings()
        self.mail_settings = MailSettings()
        self.statistics = Statistics()
        self.codes_by_email.clear()
