"""Builds English noun phrases from a film's tags."""

from collections.abc import Sequence

from dev.catalog.models import CatalogFilm

MAX_SUMMARY_TAG_COUNT = 2
REDUNDANT_TAGS_BY_GENRE = {
    "black comedy": {"dark", "funny"},
    "comedy": {"funny"},
    "coming-of-age story": {"growing up"},
    "family drama": {"family"},
    "family film": {"family"},
    "gangster film": {"gangs"},
    "horror film": {"scary"},
    "martial-arts film": {"kung fu"},
    "musical": {"music"},
    "romance": {"romantic", "love"},
    "romantic comedy": {"romantic", "love", "funny"},
    "spy film": {"espionage"},
    "superhero film": {"superpowers"},
}


def describe_film(film: CatalogFilm, requested_tags: Sequence[str]) -> str:
    """Describe `film` by the requested tags that it has, adding its genre and one more mood."""
    genre = select_tags(film.genres, [*requested_tags, *film.genres])[0]
    moods = remove_redundant_tags(film.moods, genre)
    other_moods = [mood for mood in moods if mood not in requested_tags]
    return build_noun_phrase(film, [genre, *requested_tags, *other_moods[:1]], max_mood_count=3)


def summarize_match(film: CatalogFilm, requested_tags: Sequence[str]) -> str:
    """Describe `film` by at most `MAX_SUMMARY_TAG_COUNT` of the requested tags that it has."""
    if film.movement in requested_tags:
        return f"taste of {film.movement}"
    main_tags = film.actors + film.origins + film.genres + film.themes + film.moods
    tags = [tag for tag in main_tags + film.settings + film.features if tag in requested_tags]
    return build_noun_phrase(film, tags[:MAX_SUMMARY_TAG_COUNT])


def describe_similarity(film: CatalogFilm, other_film: CatalogFilm) -> str:
    """Return a phrase that is true of both films."""
    tags = film.genres + film.moods + film.themes + film.settings[:1] + film.features[:1]
    return build_noun_phrase(film, [tag for tag in tags if tag in other_film.tags])


def build_noun_phrase(film: CatalogFilm, tags: Sequence[str], max_mood_count: int = 2) -> str:
    """Return a phrase without an article, built from those of `tags` that `film` has."""
    genre = next(iter(select_tags(film.genres, tags)), "film")
    tags = remove_redundant_tags(tags, genre)
    moods = ", ".join(select_tags(film.moods, tags, max_mood_count))
    phrase = " ".join([moods, *select_tags(film.origins, tags)[:1], genre]).strip()
    modifiers = []
    if themes := select_tags(film.themes, tags):
        modifiers.append(f"about {join_phrases(themes)}")
    # A film about Christmas need not also be "set around Christmas".
    unstated_settings = [tag for tag in film.settings if not tag.endswith(tuple(themes))]
    if settings := select_tags(unstated_settings, tags):
        modifiers.append(f"set {' '.join(settings)}")
    if features := select_tags(film.features, tags):
        modifiers.append(f"with {join_phrases(features)}")
    if actors := select_tags(film.actors, tags):
        modifiers.append(f"starring {join_phrases(actors)}")
    return f"{phrase} {', '.join(modifiers)}".strip()


def select_tags(field_tags: Sequence[str], tags: Sequence[str], max_count: int = 2) -> list[str]:
    return [tag for tag in dict.fromkeys(tags) if tag in field_tags][:max_count]


def remove_redundant_tags(tags: Sequence[str], genre: str) -> list[str]:
    return [tag for tag in tags if tag not in REDUNDANT_TAGS_BY_GENRE.get(genre, ())]


def join_phrases(phrases: Sequence[str], conjunction: str = "and") -> str:
    if len(phrases) == 1:
        return phrases[0]
    return f"{', '.join(phrases[:-1])} {conjunction} {phrases[-1]}"


def add_article(phrase: str) -> str:
    return f"an {phrase}" if phrase[0].lower() in "aeiou" else f"a {phrase}"
