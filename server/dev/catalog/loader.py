from functools import cache
from pathlib import Path

import yaml

from dev.catalog.models import Catalog

CATALOG_DIRECTORY = Path(__file__).parent


@cache
def load_catalog() -> Catalog:
    films = []
    for path in sorted(CATALOG_DIRECTORY.glob("films/*.yaml")):
        films += yaml.load(path.read_bytes(), Loader=yaml.CSafeLoader)
    profiles = yaml.safe_load((CATALOG_DIRECTORY / "availability.yaml").read_bytes())
    return Catalog(films=tuple(films), availability_profiles=profiles)
