"""Measures, wraps and positions a poster's text. Lengths are in canvas units."""

from dataclasses import dataclass
from functools import cached_property
from itertools import combinations, pairwise
from math import hypot
from pathlib import Path

from PIL import ImageFont

ASSETS_DIRECTORY = Path(__file__).parents[3] / "src" / "assets"
MEASUREMENT_FONT_SIZE = 1000
MAX_LINE_WIDTH = 510
CAPTION_CENTER_Y = 764
BLOCK_SPACING = 16
INLINE_SUBTITLE_PENALTY_EM = 1


@dataclass(frozen=True)
class TextStyle:
    font_path: Path
    font_family: str
    color: str
    letter_spacing_em: float
    line_height_em: float
    # The largest font size for one line, two lines and so on.
    max_font_sizes: tuple[int, ...]

    @cached_property
    def font(self) -> ImageFont.FreeTypeFont:
        return ImageFont.truetype(self.font_path, MEASUREMENT_FONT_SIZE)

    def measure_width_em(self, line: str) -> float:
        glyph_width_em = self.font.getlength(line) / MEASUREMENT_FONT_SIZE
        return glyph_width_em + self.letter_spacing_em * len(line)


TITLE_STYLE = TextStyle(
    font_path=ASSETS_DIRECTORY / "fonts" / "Fraunces-SemiBold.ttf",
    font_family="Fraunces",
    color="#fff8ec",
    letter_spacing_em=0,
    line_height_em=1.08,
    max_font_sizes=(76, 62, 44, 33),
)
DIRECTOR_STYLE = TextStyle(
    font_path=ASSETS_DIRECTORY / "fonts" / "Inter-Medium.ttf",
    font_family="Inter",
    color="#cfc9c2",
    letter_spacing_em=0.11,
    line_height_em=1.3,
    max_font_sizes=(27, 21, 16),
)


@dataclass(frozen=True)
class TextBlock:
    lines: list[str]
    font_size: float
    style: TextStyle

    @property
    def line_height(self) -> float:
        return self.font_size * self.style.line_height_em

    @property
    def height(self) -> float:
        return self.line_height * len(self.lines)


def lay_out_caption(title: str, director: str) -> list[tuple[float, TextBlock]]:
    """Return the title and director blocks, each with the y coordinate of its top edge."""
    title_block = fit_text(title.split(), " ", TITLE_STYLE)
    director_block = fit_text(director.upper().split(", "), " · ", DIRECTOR_STYLE)
    director_offset = title_block.height + BLOCK_SPACING
    top = CAPTION_CENTER_Y - (director_offset + director_block.height) / 2
    return [(top, title_block), (top + director_offset, director_block)]


def fit_text(segments: list[str], separator: str, style: TextStyle) -> TextBlock:
    """Wrap `segments` into the number of lines that allows the largest font size."""
    blocks = []
    for line_count, max_font_size in enumerate(style.max_font_sizes[: len(segments)], start=1):
        lines = balance_lines(segments, separator, line_count, style)
        width_em = max(style.measure_width_em(line) for line in lines)
        blocks.append(TextBlock(lines, min(max_font_size, MAX_LINE_WIDTH / width_em), style))
    return max(blocks, key=lambda block: block.font_size)


def balance_lines(
    segments: list[str], separator: str, line_count: int, style: TextStyle
) -> list[str]:
    """Join `segments` into `line_count` lines, minimizing `compute_wrap_cost`."""
    candidates = (
        [separator.join(segments[start:end]) for start, end in pairwise((0, *break_indexes, None))]
        for break_indexes in combinations(range(1, len(segments)), line_count - 1)
    )
    return min(candidates, key=lambda lines: compute_wrap_cost(lines, style))


def compute_wrap_cost(lines: list[str], style: TextStyle) -> float:
    """Return the Euclidean norm of the line widths, which is lowest when they are equal.

    A subtitle that starts mid-line adds a penalty.
    """
    penalty_em = sum(INLINE_SUBTITLE_PENALTY_EM for line in lines if ": " in line)
    return hypot(*map(style.measure_width_em, lines)) + penalty_em
