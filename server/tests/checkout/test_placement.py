from decimal import Decimal

import pytest

from ataba.models.orders.order import Order
from tests.factories.checkout import build_line
from tests.factories.core import (
    AddressFactory,
    CityFactory,
    ItemFactory,
    RiderFactory,
    build_addon_group,
    calculate_latitude,
)


def test_cash_order_is_placed_at_the_quoted_total(customer):
    response = customer.place_order()

    assert response.status_code == 201
    assert response.json["status"] == "placed"
    assert response.json["paymentStatus"] == "cash_due"
    assert response.json["total"] == "110.00"


def test_store_receives_an_event_for_a_new_order(customer, item, adapters):
    order = customer.place_order().json

    (event,) = adapters.event_publisher.list_payloads("order.status", item.store.owner_id)
    assert (event["orderId"], event["status"]) == (order["id"], "placed")


def test_repeated_request_returns_the_first_order(customer, database):
    first_response = customer.place_order("key")
    second_response = customer.place_order("key")

    assert second_response.json == first_response.json
    assert database.query(Order).count() == 1


def test_idempotency_key_with_another_body_is_refused(customer, item):
    customer.place_order("key")

    assert customer.place_order("key", lines=[build_line(item, 2)]).json["code"] == "idempotency_key_reused"


def test_idempotency_keys_are_per_customer(customer, create_customer, item):
    first_order = customer.place_order("key").json

    assert create_customer(item).place_order("key").json["id"] != first_order["id"]


def test_order_without_idempotency_key_is_refused(customer):
    response = customer.http.post(
        "/orders", json=customer.cart | {"payMethod": "cash", "expectedTotal": "110"}
    )

    assert list(response.json["details"]["fields"]) == ["Idempotency-Key"]


def test_different_expected_total_is_refused_with_the_new_quote(customer, database):
    refusal = customer.place_order(expectedTotal="100.00").json

    assert (refusal["code"], refusal["details"]["quote"]["total"]) == ("price_changed", "110.00")
    assert database.query(Order).count() == 0


def test_rider_sees_the_original_address_after_it_is_edited_and_deleted(customer, create_client, database):
    order_id, rider = customer.place_order().json["id"], RiderFactory()
    database.query(Order).update({"rider_id": rider.user_id})
    address_path = f"/addresses/{customer.address.id}"
    new_address = {"label": "Work", "line": "9 Road 9, Maadi", "lat": 29.96, "lng": 31.25}

    assert customer.http.put(address_path, json=new_address).status_code == 200
    assert customer.http.delete(address_path).status_code == 204

    dropoff = create_client(rider.user_id).get(f"/orders/{order_id}").json["dropoff"]
    assert (dropoff["line"], dropoff["lat"]) == (customer.address.line, customer.address.lat)


def test_sold_out_line_is_named_in_the_refusal(customer, item):
    sold_out_item = ItemFactory(store=item.store, in_stock=False)

    refusal = customer.place_order(lines=[build_line(item), build_line(sold_out_item)]).json

    assert (refusal["code"], refusal["details"]["lineIndexes"]) == ("item_unavailable", [1])


def test_item_of_another_store_is_refused(customer):
    assert customer.place_order(lines=[build_line(ItemFactory())]).json["code"] == "item_unavailable"


@pytest.mark.parametrize(
    ("option_count", "expected_code"), [(2, "invalid_addons"), (3, None), (4, "invalid_addons")]
)
def test_addon_group_takes_between_min_and_max_options(create_customer, option_count, expected_code):
    group = build_addon_group(minimum=3, maximum=3, prices=["1.00"] * 4)
    item = ItemFactory(addon_groups=[group])
    line = build_line(item, addons=[option["id"] for option in group["options"][:option_count]])

    assert create_customer(item).place_order(lines=[line]).json.get("code") == expected_code


def test_repeated_addon_option_is_refused(create_customer):
    group = build_addon_group(maximum=2)
    item = ItemFactory(addon_groups=[group])
    line = build_line(item, addons=[group["options"][1]["id"]] * 2)

    assert create_customer(item).place_order(lines=[line]).json["code"] == "invalid_addons"


def test_addons_are_charged_per_unit(create_customer):
    group = build_addon_group(prices=["20.00"])
    item = ItemFactory(addon_groups=[group])
    line = build_line(item, 2, addons=[group["options"][0]["id"]])

    assert create_customer(item).place_order(lines=[line]).json["subtotal"] == "240.00"


@pytest.mark.parametrize(("price", "expected_code"), [("3.000", None), ("2.999", "below_minimum_order")])
def test_subtotal_must_reach_the_minimum_order(create_customer, price, expected_code):
    city = CityFactory(name_en="Amman", currency="JOD")
    item = ItemFactory(price=Decimal(price), store__city=city, store__min_order=Decimal(3))

    assert create_customer(item).place_order().json.get("code") == expected_code


def test_address_outside_the_shrunk_city_is_refused(customer, database):
    address = AddressFactory(user=customer.user, lat=calculate_latitude(2))
    address.city.radius_km = 1
    database.commit()

    assert customer.place_order(addressId=address.id).json["code"] == "outside_delivery_area"


def test_address_beyond_the_delivery_radius_is_refused(customer):
    distant_address = AddressFactory(user=customer.user, lat=30.2)

    assert customer.place_order(addressId=distant_address.id).json["code"] == "outside_delivery_area"


def test_address_of_another_customer_is_not_found(customer):
    assert customer.place_order(addressId=AddressFactory().id).status_code == 404


def test_order_above_the_maximum_amount_is_refused(create_customer):
    item = ItemFactory(price=Decimal(999_999_999))

    assert create_customer(item).place_order(lines=[build_line(item, 99)]).json["code"] == "order_too_large"


@pytest.mark.parametrize(("qty", "line_count"), [(0, 1), (100, 1), (1, 0), (1, 201)])
def test_quantity_and_line_count_are_bounded(customer, item, qty, line_count):
    assert (
        customer.place_order(lines=[build_line(item, qty)] * line_count).json["code"] == "validation_failed"
    )


def test_pending_deletion_blocks_new_orders(customer, database):
    customer.user.is_deletion_pending = True
    database.commit()

    assert customer.place_order().json["code"] == "deletion_pending"


def test_order_has_no_delivery_pin_by_default(customer):
    assert customer.place_order().json["deliveryPin"] is None


def test_requested_delivery_pin_has_four_digits(customer):
    pin = customer.place_order(requirePin=True).json["deliveryPin"]

    assert (len(pin), pin.isdigit()) == (4, True)


@pytest.mark.usefixtures("payment_gateway")
@pytest.mark.parametrize("line_count", [3, 20])
def test_card_order_issues_a_constant_number_of_statements(customer, item, record_statements, line_count):
    lines = [build_line(ItemFactory(store=item.store)) for _ in range(line_count)]

    with record_statements() as statements:
        response = customer.place_order(lines=lines, payMethod="card")

    assert response.status_code == 201
    assert len(statements) == 15
