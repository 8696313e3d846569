from decimal import Decimal
from uuid import uuid4

import pytest

from ataba.domain.enums import CostBearer
from ataba.models.operations.audit_entry import AuditEntry
from tests.concurrency import run_concurrently
from tests.factories.checkout import CheckoutClient
from tests.factories.core import ItemFactory, RiderFactory
from tests.factories.deals import CouponFactory, FlashSaleFactory


@pytest.fixture
def get_account(admin_client):
    return lambda party_id: admin_client.get(f"/admin/settlement-accounts/{party_id}").json


@pytest.fixture
def list_accounts(admin_client, city):
    path = f"/admin/cities/{city.id}/settlement-accounts"
    return lambda **parameters: admin_client.get(path, query_string=parameters).json


def test_store_is_owed_its_items_less_commission(deliver_order, get_account, store):
    deliver_order()

    assert get_account(store.id)["payable"] == "85.00"


@pytest.mark.parametrize(
    ("funded_by", "expected_payable"), [(CostBearer.STORE, "76.50"), (CostBearer.PLATFORM, "85.00")]
)
def test_store_bears_only_its_own_coupon(deliver_order, get_account, store, funded_by, expected_payable):
    deliver_order(couponCode=CouponFactory(store=store, funded_by=funded_by).code)

    assert get_account(store.id)["payable"] == expected_payable


def test_flash_unit_is_paid_at_its_reimbursed_price(deliver_order, get_account, item):
    FlashSaleFactory(item=item, reimbursed_price=Decimal(80))

    deliver_order()

    assert get_account(item.store_id)["payable"] == "68.00"


def test_rider_earns_the_pay_and_owes_the_cash(deliver_order, get_account, rider):
    deliver_order()

    account = get_account(rider.user_id)
    assert (account["payable"], account["cash"]) == ("30.00", "110.00")


def test_card_order_adds_no_cash(payment_gateway, deliver_order, get_account, rider):
    deliver_order(payMethod="card")

    assert get_account(rider.user_id)["cash"] == "0.00"


@pytest.mark.parametrize(
    ("bearer", "expected_payables"),
    [("platform", ["85.00", "30.00"]), ("store", ["65.00", "30.00"]), ("rider", ["85.00", "10.00"])],
)
def test_refund_is_charged_to_its_bearer(
    deliver_order, refund_order, get_account, store, rider, bearer, expected_payables
):
    refund_order(deliver_order(), "20", bearer)

    assert [get_account(party_id)["payable"] for party_id in (store.id, rider.user_id)] == expected_payables


def test_payout_reduces_the_payable_balance(deliver_order, record_transfer, store):
    deliver_order()

    assert record_transfer(store.id, "payout", "80").json["payable"] == "5.00"


def test_deposit_reduces_only_the_cash_balance(deliver_order, record_transfer, rider):
    deliver_order()

    account = record_transfer(rider.user_id, "cash_deposit", "100").json

    assert (account["payable"], account["cash"]) == ("30.00", "10.00")


@pytest.mark.parametrize(("kind", "amount"), [("payout", "30"), ("cash_deposit", "110")])
def test_concurrent_transfers_cannot_exceed_the_balance(deliver_order, record_transfer, rider, kind, amount):
    deliver_order()

    responses = run_concurrently([lambda: record_transfer(rider.user_id, kind, amount)] * 5)

    assert [response.json.get("code") for response in responses].count("amount_exceeds_balance") == 4


def test_repeated_transfer_is_recorded_once(deliver_order, record_transfer, store):
    deliver_order()
    idempotency_key = uuid4()

    responses = run_concurrently([lambda: record_transfer(store.id, "payout", "40", idempotency_key)] * 2)

    assert [response.json["payable"] for response in responses] == ["45.00", "45.00"]


def test_idempotency_key_cannot_be_reused_with_another_amount(deliver_order, record_transfer, store):
    deliver_order()
    idempotency_key = uuid4()
    record_transfer(store.id, "payout", "40", idempotency_key)

    assert record_transfer(store.id, "payout", "5", idempotency_key).json["code"] == "already_resolved"


@pytest.mark.parametrize(
    ("kind", "amount", "field_name"),
    [("payout", "0", "amount"), ("payout", "1.005", "amount"), ("cash_deposit", "1", "kind")],
)
def test_invalid_store_transfer_names_the_field(
    deliver_order, record_transfer, store, kind, amount, field_name
):
    deliver_order()

    assert list(record_transfer(store.id, kind, amount).json["details"]["fields"]) == [field_name]


def test_transfer_is_audited_without_the_name_of_the_rider(database, deliver_order, record_transfer, rider):
    deliver_order()

    record_transfer(rider.user_id, "cash_deposit", "100")

    entry = database.query(AuditEntry).one()
    assert (entry.action, entry.subject_en, entry.subject_user_id) == ("deposit_recorded", "", rider.user_id)


def test_account_history_is_newest_first(admin_client, deliver_order, record_transfer, store):
    order = deliver_order()
    record_transfer(store.id, "payout", "80")

    entries = admin_client.get(f"/admin/settlement-accounts/{store.id}/entries").json["items"]

    assert [(entry["kind"], entry["amount"], entry["orderNumber"]) for entry in entries] == [
        ("payout", "-80.00", None),
        ("sale", "85.00", order["number"]),
    ]


def test_totals_add_up_the_accounts_of_the_city(admin_client, deliver_order, city):
    deliver_order()
    deliver_order()

    assert admin_client.get(f"/admin/cities/{city.id}/settlement").json == {
        "currency": "EGP",
        "storePayable": "170.00",
        "riderPayable": "60.00",
        "riderCash": "220.00",
    }


def test_accounts_are_paged_by_largest_balance(create_client, deliver_order, list_accounts):
    for price in ("20.50", "300", "100"):
        deliver_order(CheckoutClient(create_client, ItemFactory(price=Decimal(price))))

    first_page = list_accounts(party="store", limit=2)
    second_page = list_accounts(party="store", cursor=first_page["nextCursor"])

    accounts = first_page["items"] + second_page["items"]
    assert [account["payable"] for account in accounts] == ["255.00", "85.00", "17.42"]


def test_search_ignores_arabic_letter_variants(prepare_delivery, list_accounts, customer):
    for name in ("أحمد", "كريم"):
        prepare_delivery(customer, RiderFactory(user__name=name))()

    assert [account["nameAr"] for account in list_accounts(party="rider", q="احمد")["items"]] == ["أحمد"]
