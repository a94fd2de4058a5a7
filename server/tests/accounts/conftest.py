import pytest
import time_machine
from django.utils import timezone


@pytest.fixture
def clock():
    """A stopped clock that advances only through `shift`."""
    with time_machine.travel(timezone.now().replace(microsecond=0), tick=False) as traveller:
        yield traveller
