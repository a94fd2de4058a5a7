"""Renders sample posters and backdrops from a scene template and a palette."""

from collections.abc import Sequence
from io import BytesIO
from pathlib import Path
from random import Random
from typing import NamedTuple

import resvg_py
import yaml
from jinja2 import Environment, FileSystemLoader, StrictUndefined
from PIL import Image

from dev.artwork.typography import DIRECTOR_STYLE, TITLE_STYLE, TextBlock, lay_out_caption


class ViewBox(NamedTuple):
    """A crop of the canvas, whose coordinates are described in templates/canvas.svg."""

    x: int
    y: int
    width: int
    height: int


POSTER_VIEW_BOX = ViewBox(-300, 0, 600, 900)
BACKDROP_VIEW_BOX = ViewBox(-800, -20, 1600, 900)
JPEG_QUALITY = 90

PACKAGE_DIRECTORY = Path(__file__).parent
TEMPLATE_DIRECTORY = PACKAGE_DIRECTORY / "templates"
TEMPLATES = Environment(
    loader=FileSystemLoader(TEMPLATE_DIRECTORY), autoescape=True, undefined=StrictUndefined
)
PALETTES: dict[str, dict[str, str]] = yaml.safe_load(
    (PACKAGE_DIRECTORY / "palettes.yaml").read_bytes()
)
PALETTE_NAMES = tuple(PALETTES)
SCENE_NAMES = tuple(sorted(path.stem for path in TEMPLATE_DIRECTORY.glob("scenes/*.svg")))


def render_poster(*, title: str, director: str, scene: str, palette: str, width: int) -> bytes:
    """Return a 2:3 JPEG. Co-directors in `director` are separated by ", "."""
    return render_scene(scene, palette, POSTER_VIEW_BOX, width, lay_out_caption(title, director))


def render_backdrop(*, scene: str, palette: str, width: int) -> bytes:
    """Return a 16:9 JPEG without text."""
    return render_scene(scene, palette, BACKDROP_VIEW_BOX, width)


def render_scene(
    scene: str,
    palette: str,
    view_box: ViewBox,
    width: int,
    caption: Sequence[tuple[float, TextBlock]] = (),
) -> bytes:
    """Return a JPEG of the `view_box` crop of `scene`.

    `palette` also selects the mirroring and the random seed, so that two films with the same
    scene differ in more than color.
    """
    svg = TEMPLATES.get_template("canvas.svg").render(
        PALETTES[palette],
        scene=scene,
        view_box=view_box,
        caption=caption,
        is_mirrored=PALETTE_NAMES.index(palette) % 2 == 1,
        random=Random(palette),
    )
    output = BytesIO()
    image = rasterize_svg(svg, width).convert("RGB")
    # Chroma subsampling would blur the edges between saturated flat colors.
    image.save(output, "JPEG", quality=JPEG_QUALITY, subsampling="4:4:4", optimize=True)
    return output.getvalue()


def rasterize_svg(svg: str, width: int) -> Image.Image:
    png = resvg_py.svg_to_bytes(
        svg_string=svg,
        width=width,
        skip_system_fonts=True,
        font_files=[str(TITLE_STYLE.font_path), str(DIRECTOR_STYLE.font_path)],
    )
    return Image.open(BytesIO(png))
