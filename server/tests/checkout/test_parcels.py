from decimal import Decimal

import pytest

from tests.factories.checkout import PaymentMethodFactory, RewardBalanceFactory
from tests.factories.core import AddressFactory, CityFactory, RiderFactory, calculate_latitude


@pytest.fixture
def parcel(customer):
    """A small parcel that travels 2 km: a base fee of 25 plus 6 per km."""
    dropoff = AddressFactory(user=customer.user, lat=calculate_latitude(2))
    return {
        "pickupAddressId": customer.address.id,
        "dropoffAddressId": dropoff.id,
        "size": "small",
        "description": "House keys",
        "recipientName": "Mona",
        "recipientPhone": "٠١٠٠١٢٣٤٥٦٧",
        "payMethod": "cash",
        "expectedTotal": "37.00",
    }


@pytest.fixture
def request_quote(customer, parcel):
    return lambda **fields: customer.http.post("/parcels/quote", json=parcel | fields).json


@pytest.fixture
def place_parcel(customer, parcel):
    headers = {"Idempotency-Key": "key"}
    return lambda **fields: customer.http.post("/parcels", json=parcel | fields, headers=headers).json


@pytest.mark.parametrize(
    ("size", "expected_fee"), [("small", "37.00"), ("medium", "47.00"), ("large", "62.00")]
)
def test_fee_is_base_plus_distance_plus_size_surcharge(request_quote, size, expected_fee):
    quote = request_quote(size=size)

    assert (quote["subtotal"], quote["deliveryFee"], quote["total"]) == ("0.00", expected_fee, expected_fee)


@pytest.mark.usefixtures("payment_gateway")
@pytest.mark.parametrize(
    ("pay_method", "expected_status"),
    [("cash", "cash_due"), ("card", "authorized"), ("wallet", "authorized")],
)
def test_parcel_takes_every_pay_method(customer, place_parcel, pay_method, expected_status):
    PaymentMethodFactory(user_id=customer.user.id, type="wallet")

    assert place_parcel(payMethod=pay_method)["paymentStatus"] == expected_status


def test_cashback_pays_for_a_parcel(customer, place_parcel):
    RewardBalanceFactory(user_id=customer.user.id, cashback=Decimal(30))

    assert place_parcel(useCashback=True, expectedTotal="7.00")["cashbackUsed"] == "30.00"


def test_recipient_phone_is_normalized(place_parcel):
    assert place_parcel()["dropoff"]["phone"] == "+201001234567"


def test_quote_refuses_an_invalid_recipient_phone(request_quote):
    assert request_quote(recipientPhone="+20123")["code"] == "invalid_phone"


def test_parcel_between_cities_is_refused(customer, place_parcel):
    kuwait_address = AddressFactory(user=customer.user, city=CityFactory(kuwait=True))

    assert place_parcel(dropoffAddressId=kuwait_address.id)["code"] == "different_city"


def test_parcel_to_an_address_outside_the_shrunk_city_is_refused(customer, place_parcel, database):
    customer.address.city.radius_km = 1
    database.commit()

    assert place_parcel()["code"] == "city_not_served"


def test_parcel_to_its_pickup_address_is_refused(customer, place_parcel):
    assert list(place_parcel(dropoffAddressId=customer.address.id)["details"]["fields"]) == [
        "dropoffAddressId"
    ]


def test_placed_parcel_is_offered_to_a_rider(place_parcel, create_client, run_enqueued_tasks):
    rider = RiderFactory()

    order = place_parcel()
    run_enqueued_tasks()

    (offer,) = create_client(rider.user_id).get("/rider/offers").json["items"]
    assert offer["orderId"] == order["id"]
