import pytest

from tests.factories.core import CityFactory


def match_city(client, lat, lng):
    return client.get("/cities/match", query_string={"lat": lat, "lng": lng}).json


def test_guest_sees_only_active_cities(client):
    CityFactory()
    CityFactory(kuwait=True, active=False)

    assert [city["nameEn"] for city in client.get("/cities").json["items"]] == ["Cairo"]


def test_point_in_alexandria_is_not_served_by_cairo(client):
    CityFactory()

    assert match_city(client, 31.2001, 29.9187)["code"] == "city_not_served"


def test_inactive_city_serves_no_point(client):
    city = CityFactory(active=False)

    assert match_city(client, city.lat, city.lng)["code"] == "city_not_served"


def test_point_in_two_cities_belongs_to_the_nearer_one(client):
    CityFactory()
    CityFactory(name_en="Giza", lat=30.0131, lng=31.2089)

    assert match_city(client, 30.01, 31.2)["nameEn"] == "Giza"


def test_nearer_city_is_skipped_when_its_radius_excludes_the_point(client):
    CityFactory()
    CityFactory(name_en="Giza", lat=30.0131, lng=31.2089, radius_km=0.5)

    assert match_city(client, 30.01, 31.2)["nameEn"] == "Cairo"


@pytest.mark.parametrize("lat", [91, "nan", "north"])
def test_invalid_latitude_is_refused(client, lat):
    assert match_city(client, lat, 31.2)["code"] == "validation_failed"
