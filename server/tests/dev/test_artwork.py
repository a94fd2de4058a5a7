from io import BytesIO

import pytest
from PIL import Image, ImageChops, ImageColor

from dev.artwork.render import PALETTE_NAMES, PALETTES, SCENE_NAMES, render_backdrop, render_poster
from dev.artwork.typography import DIRECTOR_STYLE, TITLE_STYLE, lay_out_caption

POSTER_WIDTH = 600
TITLE_BAND_BOX = (0, 632, 600, 900)
MIN_TEXT_MARGIN = 24
JPEG_TOLERANCE = 24
THREE_DIRECTORS = "Alejandro González Iñárritu, Apichatpong Weerasethakul, Krzysztof Kieślowski"


def open_poster(*, title="Tokyo Story", director="Yasujirō Ozu", scene="harbor"):
    jpeg = render_poster(
        title=title, director=director, scene=scene, palette="dawn", width=POSTER_WIDTH
    )
    return Image.open(BytesIO(jpeg))


def measure_text_margins(poster):
    band = poster.crop(TITLE_BAND_BOX)
    empty_band = Image.new("RGB", band.size, PALETTES["dawn"]["ground"])
    difference = ImageChops.difference(band, empty_band).convert("L")
    left, top, right, bottom = difference.point(lambda value: value > JPEG_TOLERANCE).getbbox()
    return left, top, band.width - right, band.height - bottom


def compute_luminance(color):
    """Return the relative luminance of `color` as defined by WCAG 2."""
    channels = (value / 255 for value in ImageColor.getrgb(color))
    red, green, blue = (
        value / 12.92 if value <= 0.04045 else ((value + 0.055) / 1.055) ** 2.4
        for value in channels
    )
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue


@pytest.mark.parametrize("scene", SCENE_NAMES)
def test_scene_renders_as_a_2_by_3_poster(scene):
    poster = open_poster(scene=scene)

    assert (poster.format, poster.size) == ("JPEG", (600, 900))


@pytest.mark.parametrize("scene", SCENE_NAMES)
def test_scene_renders_as_a_16_by_9_backdrop(scene):
    backdrop = Image.open(BytesIO(render_backdrop(scene=scene, palette="meadow", width=320)))

    assert (backdrop.format, backdrop.size) == ("JPEG", (320, 180))


def test_every_scene_renders_a_different_image():
    images = {render_backdrop(scene=scene, palette="dawn", width=64) for scene in SCENE_NAMES}

    assert len(images) == len(SCENE_NAMES)


def test_scene_with_random_elements_renders_deterministically():
    first_image = render_backdrop(scene="city", palette="neon", width=320)
    second_image = render_backdrop(scene="city", palette="neon", width=320)

    assert first_image == second_image


@pytest.mark.parametrize(
    "title",
    [
        "M",
        "Supercalifragilisticexpialidocious",
        "In the Mood for Love",
        "Jeanne Dielman, 23, quai du Commerce, 1080 Bruxelles",
        "Borat: Cultural Learnings of America for Make Benefit Glorious Nation of Kazakhstan",
    ],
)
def test_title_and_three_directors_fit_inside_the_title_band(title):
    poster = open_poster(title=title, director=THREE_DIRECTORS)

    assert min(measure_text_margins(poster)) >= MIN_TEXT_MARGIN


def test_markup_in_a_title_is_rendered_as_text():
    left_margin, *_ = measure_text_margins(open_poster(title="<g/>&<g/>", director="I"))

    assert left_margin < POSTER_WIDTH / 4


def test_title_wraps_into_balanced_lines():
    (_, title_block), _ = lay_out_caption("In the Mood for Love", "Wong Kar-wai")

    assert title_block.lines == ["In the Mood", "for Love"]


def test_subtitle_starts_on_a_new_line():
    (_, title_block), _ = lay_out_caption("Léon: The Professional", "Luc Besson")

    assert title_block.lines == ["Léon:", "The Professional"]


def test_directors_wrap_only_between_names():
    _, (_, director_block) = lay_out_caption(
        "Airplane!", "Jim Abrahams, David Zucker, Jerry Zucker"
    )

    assert director_block.lines == ["JIM ABRAHAMS", "DAVID ZUCKER · JERRY ZUCKER"]


@pytest.mark.parametrize("palette", PALETTE_NAMES)
@pytest.mark.parametrize("text_color", [TITLE_STYLE.color, DIRECTOR_STYLE.color])
def test_text_meets_wcag_aaa_contrast_on_the_ground_color(text_color, palette):
    text_luminance = compute_luminance(text_color)
    ground_luminance = compute_luminance(PALETTES[palette]["ground"])

    assert (text_luminance + 0.05) / (ground_luminance + 0.05) >= 7
