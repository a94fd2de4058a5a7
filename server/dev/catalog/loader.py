from functools import cache
from pathlib import Path

import yaml

from dev.catalog.models import Catalog

CATALOG_DIRECTORY = Path(__file__).parent


@cache
def load_catalog() -> Catalog:
    film_paths = sorted(CATALOG_DIRECTORY.glob("films/*.yaml"))
    availability_path = CATALOG_DIRECTORY / "availability.yaml"
    return Catalog(
        films=tuple(film for path in film_paths for film in yaml.safe_load(path.read_bytes())),
        availability_profiles=yaml.safe_load(availability_path.read_bytes()),
    )
