"""Finds the release years and the running time that a prompt asks for."""

import re

YEAR = r"(19\d\d|20[0-2]\d)"
RANGE_PATTERN = re.compile(rf"\b{YEAR} ?(?:-|to|and) ?{YEAR}\b")
BOUND_PATTERN = re.compile(rf"\b(before|after|since|from|of) {YEAR}\b")
DECADE_PATTERN = re.compile(r"(?<!my )(?<!their )\b(19|20)?(\d)0'?s\b")
RUNTIME_PATTERN = re.compile(r"\b(?:under|less than|at most) (\d{1,3}|two) ?(h|min)")
DECADES_BY_NAME = {
    "fifties": 1950,
    "sixties": 1960,
    "seventies": 1970,
    "eighties": 1980,
    "nineties": 1990,
}
MIN_YEAR = 1900
MAX_YEAR = 2100


def parse_years(text: str) -> set[int]:
    """Return the years that the lower-case ASCII `text` requests; empty means any year."""
    if match := RANGE_PATTERN.search(text):
        return set(range(int(match[1]), int(match[2]) + 1))
    if match := BOUND_PATTERN.search(text):
        year = int(match[2])
        ranges_by_preposition = {
            "before": range(MIN_YEAR, year),
            "after": range(year + 1, MAX_YEAR),
            "since": range(year, MAX_YEAR),
        }
        return set(ranges_by_preposition.get(match[1], [year]))
    decades = [decade for name, decade in DECADES_BY_NAME.items() if name in text]
    for century, digit in DECADE_PATTERN.findall(text):
        default_century = "20" if digit in "01" else "19"
        decades.append(int(f"{century or default_century}{digit}0"))
    return {decade + offset for decade in decades for offset in range(10)}


def parse_max_runtime(text: str) -> int | None:
    """Return the limit in minutes that the lower-case ASCII `text` states, if any."""
    match = RUNTIME_PATTERN.search(text)
    if match is None:
        return None
    amount = 2 if match[1] == "two" else int(match[1])
    return amount * 60 if match[2] == "h" else amount
