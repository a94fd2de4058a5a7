"""Prompt rules. src/utils/prompt.ts is the app's counterpart; both run prompt_cases.json."""

import re
import unicodedata

from core.errors import ApiError, ErrorCode

MIN_PROMPT_LENGTH = 3
MAX_PROMPT_LENGTH = 300

# Control characters other than the line feed, unpaired surrogates and the byte order mark.
UNPRINTABLE_PATTERN = re.compile(r"[\x00-\x09\x0b-\x1f\x7f-\x9f\ud800-\udfff\ufeff]")
# Punctuation, separators, marks, invisible characters, and symbols other than emoji.
NON_CONTENT_CATEGORIES = ("P", "Z", "M", "Cc", "Cf", "Sc", "Sk", "Sm")


def parse_prompt(text: str) -> str:
    """Return the trimmed prompt, or raise `invalid_prompt`. Lengths count code points."""
    prompt = UNPRINTABLE_PATTERN.sub(" ", text).strip()
    if len(prompt) < MIN_PROMPT_LENGTH:
        raise ApiError(ErrorCode.INVALID_PROMPT, f"Use at least {MIN_PROMPT_LENGTH} characters.")
    if len(prompt) > MAX_PROMPT_LENGTH:
        raise ApiError(ErrorCode.INVALID_PROMPT, f"Use at most {MAX_PROMPT_LENGTH} characters.")
    categories = map(unicodedata.category, prompt)
    if all(category.startswith(NON_CONTENT_CATEGORIES) for category in categories):
        raise ApiError(ErrorCode.INVALID_PROMPT, "Use some words, not only punctuation.")
    return prompt
