from functools import partial

import pytest

from ataba.domain.clock import get_current_time
from ataba.models.accounts.deletion import DeletedIdentity
from ataba.services.core.hashing import compute_keyed_hash
from tests.concurrency import run_concurrently
from tests.factories.checkout import CheckoutClient
from tests.factories.core import CityFactory, ItemFactory, RiderFactory, UserFactory


def enter_code(user_client, code):
    return user_client.put("/me/referrer", json={"code": code})


def list_bonuses(user_client):
    entries = user_client.get("/wallet/entries").json["items"]
    return [(entry["amount"], entry["currency"]) for entry in entries if entry["kind"] == "referral"]


@pytest.fixture
def referrer(customer):
    user = UserFactory()
    enter_code(customer.http, f" {user.referral_code.lower()} ")
    return user


def test_both_users_get_the_bonus_after_the_first_delivery(create_client, deliver_order, customer, referrer):
    deliver_order()

    assert list_bonuses(customer.http) == list_bonuses(create_client(referrer.id)) == [("50.00", "EGP")]


def test_bonus_is_pending_until_delivery(get_wallet, customer, referrer):
    customer.place_order()

    wallet = get_wallet(customer.user)
    assert (wallet["referralStatus"], wallet["cashback"]) == ("pending", "0.00")


def test_concurrent_first_deliveries_pay_the_bonus_once(prepare_delivery, customer, referrer):
    run_concurrently([prepare_delivery(customer, rider) for rider in RiderFactory.create_batch(3)])

    assert list_bonuses(customer.http) == [("50.00", "EGP")]


def test_bonus_is_in_the_currency_of_the_order(create_client, deliver_order, customer):
    friend = CheckoutClient(
        create_client, ItemFactory(store__city=CityFactory(kuwait=True, referral_bonus=1))
    )
    enter_code(friend.http, customer.user.referral_code)

    deliver_order(friend)

    assert list_bonuses(customer.http) == [("1.000", "KWD")]


def test_referrer_does_not_see_the_order(create_client, deliver_order, referrer):
    deliver_order()

    (entry,) = create_client(referrer.id).get("/wallet/entries").json["items"]
    assert (entry["orderNumber"], entry["storeNameEn"]) == (None, None)


def test_unknown_code_is_refused(customer):
    assert enter_code(customer.http, "UNKNOWN1").json["code"] == "referral_code_not_found"


def test_code_of_a_deleted_user_is_refused(customer):
    code = UserFactory(deleted_at=get_current_time()).referral_code

    assert enter_code(customer.http, code).json["code"] == "referral_code_not_found"


def test_own_code_is_refused(customer):
    assert enter_code(customer.http, customer.user.referral_code).json["code"] == "referral_not_allowed"


def test_indirect_cycle_is_refused(customer):
    descendant = UserFactory(referred_by_id=UserFactory(referred_by_id=customer.user.id).id)

    assert enter_code(customer.http, descendant.referral_code).json["code"] == "referral_not_allowed"


def test_two_users_cannot_refer_each_other_concurrently(create_client):
    first_user, second_user = UserFactory.create_batch(2)

    responses = run_concurrently(
        [
            partial(enter_code, create_client(first_user.id), second_user.referral_code),
            partial(enter_code, create_client(second_user.id), first_user.referral_code),
        ]
    )

    assert sorted(response.status_code for response in responses) == [204, 409]


def test_code_is_refused_after_the_first_order(customer):
    customer.place_order()

    assert enter_code(customer.http, UserFactory().referral_code).json["code"] == "referral_closed"


def test_second_code_is_refused(customer, referrer):
    assert enter_code(customer.http, UserFactory().referral_code).json["code"] == "referral_closed"


def test_repeating_the_same_code_succeeds(customer, referrer):
    assert enter_code(customer.http, referrer.referral_code).status_code == 204


def test_previously_deleted_identity_cannot_be_referred(app, database, customer):
    with app.app_context():
        database.add(DeletedIdentity(identity_hash=compute_keyed_hash(customer.user.email)))
    database.commit()

    assert enter_code(customer.http, UserFactory().referral_code).json["code"] == "referral_not_allowed"
