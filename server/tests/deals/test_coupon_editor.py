import pytest

from ataba.domain.enums import CostBearer
from ataba.models.operations.audit_entry import AuditEntry
from tests.concurrency import run_concurrently
from tests.factories.core import CityFactory, StoreFactory
from tests.factories.deals import CouponFactory, get_relative_time


def build_coupon_input(**fields):
    return {
        "code": "SAVE20",
        "titleEn": "Weekend",
        "percent": 20,
        "startsAt": get_relative_time(hours=-1).isoformat(),
        "endsAt": get_relative_time(days=1).isoformat(),
    } | fields


@pytest.fixture
def store_coupon(store):
    return CouponFactory(store=store, funded_by=CostBearer.STORE, code="SAVE20", percent=20)


def test_created_coupon_applies_at_checkout(store_client, customer):
    store_client.post("/my-store/coupons", json=build_coupon_input(code=" save20 "))

    assert customer.apply_coupon("SAVE20").json["discount"] == "20.00"


def test_coupon_without_a_code_applies_automatically(store_client, customer):
    store_client.post("/my-store/coupons", json=build_coupon_input(code=None))

    assert customer.request_quote().json["discount"] == "20.00"


@pytest.mark.parametrize(
    ("fields", "field_name"),
    [
        ({"percent": 150}, "percent"),
        ({"percent": -10}, "percent"),
        ({"percent": None}, "percent"),
        ({"fixed": "5"}, "percent"),
        ({"percent": None, "fixed": "0"}, "fixed"),
        ({"percent": None, "fixed": "1.005"}, "fixed"),
        ({"percent": None, "fixed": "5", "maxDiscount": "3"}, "maxDiscount"),
        ({"minSubtotal": "1.005"}, "minSubtotal"),
        ({"titleEn": " "}, "titleEn"),
        ({"code": "two words"}, "code"),
        ({"endsAt": "2020-01-01T00:00:00Z"}, "endsAt"),
        ({"startsAt": "2199-01-01T00:00:00Z"}, "endsAt"),
    ],
)
def test_invalid_field_is_named(store_client, fields, field_name):
    response = store_client.post("/my-store/coupons", json=build_coupon_input(**fields))

    assert (response.status_code, list(response.json["details"]["fields"])) == (422, [field_name])


def test_amounts_have_the_digits_of_the_currency(admin_client):
    coupon_input = build_coupon_input(percent=None, fixed="١٫٢٥")

    response = admin_client.post(f"/admin/cities/{CityFactory(kuwait=True).id}/coupons", json=coupon_input)

    assert response.json["fixed"] == "1.250"


def test_concurrent_coupons_cannot_share_a_code(create_client):
    clients = [create_client(store.owner_id) for store in StoreFactory.create_batch(2)]

    responses = run_concurrently(
        [
            lambda client=client: client.post("/my-store/coupons", json=build_coupon_input())
            for client in clients
        ]
    )

    assert {response.json["code"] for response in responses} == {"SAVE20", "coupon_code_taken"}


def test_operator_cannot_create_a_coupon_for_another_store(store_client, store):
    response = store_client.post("/my-store/coupons", json=build_coupon_input(storeId=str(StoreFactory().id)))

    assert response.json["store"]["id"] == str(store.id)


def test_operator_lists_only_the_coupons_that_the_store_funds(store_client, store, store_coupon):
    CouponFactory(store=store)
    CouponFactory(store=StoreFactory(), funded_by=CostBearer.STORE)

    coupons = store_client.get("/my-store/coupons").json["items"]

    assert [coupon["id"] for coupon in coupons] == [str(store_coupon.id)]


@pytest.mark.parametrize(("method", "suffix"), [("PUT", ""), ("POST", "/end")])
def test_coupon_of_another_store_is_not_found(create_client, store_coupon, method, suffix):
    response = create_client(StoreFactory().owner_id).open(
        f"/my-store/coupons/{store_coupon.id}{suffix}", method=method, json=build_coupon_input()
    )

    assert response.status_code == 404


def test_admin_coupon_cannot_name_a_store_in_another_city(admin_client, store):
    path = f"/admin/cities/{CityFactory(kuwait=True).id}/coupons"

    response = admin_client.post(path, json=build_coupon_input(storeId=str(store.id)))

    assert list(response.json["details"]["fields"]) == ["storeId"]


def test_discount_of_a_used_coupon_is_locked(store_client, store_coupon, customer):
    customer.place_order(couponCode="SAVE20")

    response = store_client.put(f"/my-store/coupons/{store_coupon.id}", json=build_coupon_input(percent=5))

    assert response.json["code"] == "deal_in_use"


def test_title_of_a_used_coupon_can_change(store_client, store_coupon, customer):
    customer.place_order(couponCode="SAVE20")

    response = store_client.put(
        f"/my-store/coupons/{store_coupon.id}", json=build_coupon_input(titleEn="Eid")
    )

    assert (response.json["titleEn"], response.json["usedCount"]) == ("Eid", 1)


def test_use_limit_cannot_go_below_the_used_count(admin_client, city):
    coupon = CouponFactory(code="SAVE20", percent=20, used_count=3)

    response = admin_client.put(
        f"/admin/cities/{city.id}/coupons/{coupon.id}", json=build_coupon_input(maxUses=2)
    )

    assert list(response.json["details"]["fields"]) == ["maxUses"]


def test_ended_coupon_no_longer_applies(store_client, store_coupon, customer):
    store_client.post(f"/my-store/coupons/{store_coupon.id}/end")

    assert customer.apply_coupon("SAVE20").json["code"] == "coupon_expired"


def test_scheduled_coupon_can_be_ended(admin_client, city):
    coupon = CouponFactory(starts_at=get_relative_time(hours=2))

    admin_client.post(f"/admin/cities/{city.id}/coupons/{coupon.id}/end")

    ended_coupons = admin_client.get(f"/admin/cities/{city.id}/coupons?scope=ended").json["items"]
    assert [ended_coupon["status"] for ended_coupon in ended_coupons] == ["ended"]


def test_list_gives_each_status_newest_first(admin_client, city):
    CouponFactory(starts_at=get_relative_time(hours=2))
    CouponFactory(max_uses=2, used_count=2)
    CouponFactory()

    coupons = admin_client.get(f"/admin/cities/{city.id}/coupons").json["items"]

    assert [coupon["status"] for coupon in coupons] == ["live", "exhausted", "scheduled"]


def test_admin_change_is_audited(database, admin_client, city):
    admin_client.post(f"/admin/cities/{city.id}/coupons", json=build_coupon_input())

    entry = database.query(AuditEntry).one()
    assert (entry.action, entry.subject_en) == ("coupon_created", "SAVE20")
