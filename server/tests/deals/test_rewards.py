import pytest

from tests.concurrency import run_concurrently
from tests.factories.core import CityFactory, UserFactory

RULE = {"pointsPerUnit": "2", "pointValue": "0.005", "cashbackPercent": "2.5", "referralBonus": "75"}


def get_balances(wallet):
    return wallet["points"], wallet["cashback"]


def test_delivery_earns_points_and_cashback(deliver_order, get_wallet, customer):
    deliver_order()

    wallet = get_wallet(customer.user)
    assert (wallet["points"], wallet["pointsAmount"], wallet["cashback"]) == (110, "1.10", "2.20")


def test_delivery_confirmed_twice_earns_once(prepare_delivery, get_wallet, customer, rider):
    run_concurrently([prepare_delivery(customer, rider)] * 2)

    assert get_balances(get_wallet(customer.user)) == (110, "2.20")


def test_balances_are_kept_per_currency(deliver_order, get_wallet, customer):
    deliver_order()

    wallet = get_wallet(customer.user, CityFactory(kuwait=True).id)

    assert get_balances(wallet) == (0, "0.000")
    assert wallet["otherBalances"] == [{"currency": "EGP", "points": 110, "cashback": "2.20"}]


def test_history_is_paged_newest_first(deliver_order, customer):
    deliver_order()
    customer.place_order(usePoints=True)

    first_page = customer.http.get("/wallet/entries?limit=2").json
    second_page = customer.http.get("/wallet/entries", query_string={"cursor": first_page["nextCursor"]}).json

    assert [(entry["kind"], entry["amount"]) for entry in first_page["items"] + second_page["items"]] == [
        ("points_spend", "-110"),
        ("points_earn", "110"),
        ("cashback_earn", "2.20"),
    ]


def test_history_holds_no_entry_of_another_customer(deliver_order, create_client):
    deliver_order()

    assert create_client(UserFactory().id).get("/wallet/entries").json["items"] == []


def test_cash_refund_becomes_cashback_and_reverses_rewards_in_proportion(
    deliver_order, refund_order, get_wallet, customer
):
    refund_order(deliver_order(), "55")

    assert get_balances(get_wallet(customer.user)) == (55, "56.10")


def test_partial_refunds_of_the_whole_total_reverse_every_reward(
    deliver_order, refund_order, get_wallet, customer
):
    order = deliver_order()

    for amount in ("36.67", "36.67", "36.66"):
        refund_order(order, amount)

    assert get_balances(get_wallet(customer.user)) == (0, "110.00")


def test_reversal_stops_at_a_balance_of_zero(deliver_order, refund_order, get_wallet, customer):
    order = deliver_order()
    customer.place_order(usePoints=True)

    refund_order(order, "110")

    assert get_wallet(customer.user)["points"] == 0


def test_saved_rule_is_returned(admin_client, city):
    admin_client.put(f"/admin/cities/{city.id}/reward-rule", json=RULE)

    rule = admin_client.get(f"/admin/cities/{city.id}/reward-rule").json

    assert rule == RULE | {"referralBonus": "75.00", "currency": "EGP"}


def test_new_rule_applies_to_later_orders(admin_client, deliver_order, get_wallet, city, customer):
    admin_client.put(f"/admin/cities/{city.id}/reward-rule", json=RULE)

    deliver_order()

    assert get_balances(get_wallet(customer.user)) == (220, "2.75")


def test_order_keeps_the_rule_it_was_placed_with(
    admin_client, prepare_delivery, get_wallet, city, customer, rider
):
    confirm_delivery = prepare_delivery(customer, rider)
    admin_client.put(f"/admin/cities/{city.id}/reward-rule", json=RULE)

    confirm_delivery()

    assert get_balances(get_wallet(customer.user)) == (110, "2.20")


@pytest.mark.parametrize(
    ("field_name", "value"),
    [("cashbackPercent", "101"), ("pointValue", "0.5"), ("pointsPerUnit", "-1"), ("referralBonus", "0.005")],
)
def test_invalid_rule_field_is_named(admin_client, city, field_name, value):
    response = admin_client.put(f"/admin/cities/{city.id}/reward-rule", json=RULE | {field_name: value})

    assert list(response.json["details"]["fields"]) == [field_name]
