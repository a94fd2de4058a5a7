"""Reduction of TMDB's provider names to one name per service."""

import re
from collections.abc import Iterable

RESELLER_SUFFIX = re.compile(r" (ama?zon|apple tv|roku premium) channel$", re.IGNORECASE)
PLAN_SUFFIX = re.compile(
    r"( (basic|essential|free|premium( plus)?|standard))?( with ads)?$", re.IGNORECASE
)
PLUS_SUFFIX = re.compile(r" (plus|\+)$", re.IGNORECASE)


def list_services(provider_names: Iterable[str]) -> list[str]:
    """Return each service once, without its plan or reseller, in order of first occurrence."""
    services_by_key: dict[str, str] = {}
    for provider_name in provider_names:
        service = _extract_service_name(provider_name)
        services_by_key.setdefault(service.casefold().replace(" ", ""), service)
    return list(services_by_key.values())


def _extract_service_name(provider_name: str) -> str:
    name = " ".join(provider_name.split())
    name = RESELLER_SUFFIX.sub("", name)
    name = PLAN_SUFFIX.sub("", name)
    return PLUS_SUFFIX.sub("+", name)
