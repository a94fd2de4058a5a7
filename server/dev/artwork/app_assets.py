"""Regenerates the app's illustrations and icons: `python -m dev.artwork.app_assets`."""

from dev.artwork.render import TEMPLATES, ViewBox, rasterize_svg, render_scene
from dev.artwork.typography import ASSETS_DIRECTORY

EXAMPLE_VIEW_BOX = ViewBox(-300, 62, 600, 625)
EXAMPLE_WIDTH = 480
UNTITLED_POSTER_VIEW_BOX = ViewBox(-270, -90, 540, 810)
UNTITLED_POSTER_WIDTH = 300
ICON_WIDTH = 1024
# Android's launcher shows the central 72 dp of a 108 dp adaptive icon layer.
ADAPTIVE_MARK_SCALE = 72 / 108


def write_example(name: str, *, scene: str, palette: str) -> None:
    jpeg = render_scene(scene, palette, EXAMPLE_VIEW_BOX, EXAMPLE_WIDTH)
    (ASSETS_DIRECTORY / "illustrations" / f"example-{name}.jpg").write_bytes(jpeg)


def write_untitled_poster(*, scene: str, palette: str) -> None:
    jpeg = render_scene(scene, palette, UNTITLED_POSTER_VIEW_BOX, UNTITLED_POSTER_WIDTH)
    (ASSETS_DIRECTORY / "illustrations" / f"poster-{scene}.jpg").write_bytes(jpeg)


def write_icon(
    name: str, *, mark_scale: float | None, is_opaque: bool = False, is_monochrome: bool = False
) -> None:
    svg = TEMPLATES.get_template("icon.svg").render(
        mark_scale=mark_scale, is_opaque=is_opaque, is_monochrome=is_monochrome
    )
    # The App Store rejects an icon that has an alpha channel.
    image = rasterize_svg(svg, ICON_WIDTH).convert("RGB" if is_opaque else "RGBA")
    image.save(ASSETS_DIRECTORY / "icons" / f"{name}.png", optimize=True)


def main() -> None:
    write_example("family", scene="harbor", palette="dawn")
    write_example("city", scene="city", palette="neon")
    write_example("forest", scene="forest", palette="moss")
    write_untitled_poster(scene="road", palette="canyon")
    write_untitled_poster(scene="corridor", palette="crimson")
    write_untitled_poster(scene="planet", palette="cosmos")
    write_icon("icon", mark_scale=1, is_opaque=True)
    write_icon("adaptive-background", mark_scale=None, is_opaque=True)
    write_icon("adaptive-foreground", mark_scale=ADAPTIVE_MARK_SCALE)
    write_icon("adaptive-monochrome", mark_scale=ADAPTIVE_MARK_SCALE, is_monochrome=True)
    write_icon("splash", mark_scale=1)


if __name__ == "__main__":
    main()
