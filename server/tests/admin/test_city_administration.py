import pytest

from ataba.domain.enums import ApprovalStatus
from tests.factories.core import CityFactory, RiderFactory, StoreFactory
from tests.factories.orders import OrderFactory

KUWAIT_CITY = {
    "nameEn": "Kuwait City",
    "nameAr": "مدينة الكويت",
    "country": "KW",
    "currency": "KWD",
    "timeZone": "Asia/Kuwait",
    "center": {"lat": 29.37, "lng": 47.97},
    "radiusKm": 20,
    "commissionPercent": 12.5,
    "riderBasePay": "0.5",
    "riderPayPerKm": "0.125",
    "riderCashLimit": "80",
    "parcelBaseFee": "1",
    "parcelFeePerKm": "٠٫١٥",
    "parcelMediumSurcharge": "0.25",
    "parcelLargeSurcharge": "0.75",
}


def test_tariffs_have_the_digits_of_the_currency(admin_client):
    city = admin_client.post("/admin/cities", json=KUWAIT_CITY).json

    assert (city["riderBasePay"], city["parcelFeePerKm"]) == ("0.500", "0.150")


def test_new_city_is_hidden_from_customers(admin_client, client):
    assert admin_client.post("/admin/cities", json=KUWAIT_CITY).status_code == 201

    assert client.get("/cities").json["items"] == []


def test_activated_city_serves_its_radius(admin_client, client):
    city_id = admin_client.post("/admin/cities", json=KUWAIT_CITY).json["id"]

    admin_client.put(f"/admin/cities/{city_id}/activation", json={"active": True})

    assert client.get("/cities/match?lat=29.3&lng=48").json["id"] == city_id


def test_deactivated_city_is_hidden_from_customers(admin_client, client):
    admin_client.put(f"/admin/cities/{CityFactory().id}/activation", json={"active": False})

    assert client.get("/cities").json["items"] == []


@pytest.mark.parametrize(
    ("changes", "field_name"),
    [
        ({"country": "ZZ"}, "country"),
        ({"currency": "XYZ"}, "currency"),
        ({"timeZone": "Africa/Cairo"}, "timeZone"),
        ({"currency": "EGP"}, "riderPayPerKm"),
        ({"commissionPercent": 101}, "commissionPercent"),
        ({"radiusKm": 0}, "radiusKm"),
        ({"nameAr": " "}, "nameAr"),
    ],
)
def test_invalid_field_is_named(admin_client, changes, field_name):
    response = admin_client.post("/admin/cities", json=KUWAIT_CITY | changes)

    assert list(response.json["details"]["fields"]) == [field_name]


def test_currency_of_an_unused_city_can_change(admin_client):
    response = admin_client.put(f"/admin/cities/{CityFactory().id}", json=KUWAIT_CITY)

    assert response.json["currency"] == "KWD"


def test_reward_amounts_do_not_carry_over_to_another_currency(admin_client):
    path = f"/admin/cities/{CityFactory().id}"

    admin_client.put(path, json=KUWAIT_CITY)

    rule = admin_client.get(f"{path}/reward-rule").json
    assert (rule["pointValue"], rule["referralBonus"]) == ("0", "0.000")


def test_currency_is_fixed_once_the_city_has_a_store(admin_client):
    response = admin_client.put(f"/admin/cities/{StoreFactory().city_id}", json=KUWAIT_CITY)

    assert response.json["code"] == "currency_locked"


def test_currency_is_fixed_once_the_city_has_a_parcel_order(admin_client):
    response = admin_client.put(f"/admin/cities/{OrderFactory(parcel=True).city_id}", json=KUWAIT_CITY)

    assert response.json["code"] == "currency_locked"


def test_other_fields_stay_editable_when_the_currency_is_fixed(admin_client):
    store = StoreFactory(city=CityFactory(kuwait=True))

    city = admin_client.put(f"/admin/cities/{store.city_id}", json=KUWAIT_CITY).json

    assert (city["isCurrencyLocked"], city["commissionPercent"]) == (True, 12.5)


def test_city_counts_its_partners_by_status(admin_client):
    StoreFactory.create_batch(2)
    RiderFactory(status=ApprovalStatus.PENDING)

    (city,) = admin_client.get("/admin/cities").json["items"]

    assert (city["storeCounts"]["approved"], city["riderCounts"]["pending"]) == (2, 1)


def test_country_suggests_its_currency_and_time_zone(admin_client):
    countries = {country["code"]: country for country in admin_client.get("/admin/countries").json["items"]}

    assert countries["MA"]["currency"]["code"] == "MAD"
    assert countries["MA"]["timeZones"] == [
        {
            "id": "Africa/Casablanca",
            "nameEn": "Casablanca",
            "nameAr": "الدار البيضاء",
            "center": {"lat": 33.65, "lng": -7.583},
        }
    ]
