import pytest

from films.providers import list_services


@pytest.mark.parametrize(
    ("provider_names", "expected_service"),
    [
        (["Netflix Standard with Ads", "Netflix"], "Netflix"),
        (["Amazon Prime Video Free with Ads", "Amazon Prime Video"], "Amazon Prime Video"),
        (["MUBI Amazon Channel", "MUBI"], "MUBI"),
        (["Paramount Plus Essential", "Paramount+ Roku Premium Channel"], "Paramount+"),
        (["Discovery +", "Discovery+"], "Discovery+"),
        (["Peacock Premium", "Peacock Premium Plus"], "Peacock"),
        (["BritBox", " Britbox  Apple TV channel "], "BritBox"),
        (["Acorn TV", "AcornTV Amazon Channel"], "Acorn TV"),
    ],
)
def test_variants_of_one_service_are_merged(provider_names, expected_service):
    assert list_services(provider_names) == [expected_service]


def test_distinct_services_keep_their_names_and_order():
    names = ["Criterion Channel", "AMC+", "AMC", "The Roku Channel", "Apple TV"]

    assert list_services(names) == names
