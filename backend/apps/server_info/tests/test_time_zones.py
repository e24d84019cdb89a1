import pytest

from apps.learners.serializers import get_time_zone_names


@pytest.mark.parametrize(
    "expected_zone",
    [
        {"name": "Asia/Kolkata", "country": "India", "region": ""},
        {"name": "America/Los_Angeles", "country": "United States", "region": "Pacific"},
    ],
)
def test_time_zone_has_its_country_and_region(owner_client, expected_zone):
    assert expected_zone in owner_client.get("/time-zones").json()


def test_every_listed_time_zone_is_valid_for_a_learner(owner_client):
    names = {zone["name"] for zone in owner_client.get("/time-zones").json()}

    assert names - get_time_zone_names() == set()
