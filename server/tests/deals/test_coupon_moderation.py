import pytest

from ataba.domain.enums import CostBearer
from ataba.models.operations.audit_entry import AuditEntry
from tests.factories.deals import CouponFactory, get_relative_time


@pytest.fixture
def coupon(store):
    return CouponFactory(store=store, funded_by=CostBearer.STORE, code="SAVE20", percent=20)


@pytest.fixture
def revoke_coupon(admin_client, city):
    return lambda coupon: admin_client.post(f"/admin/cities/{city.id}/store-coupons/{coupon.id}/revoke")


def test_list_omits_the_coupons_that_the_platform_funds(admin_client, city, store, coupon):
    CouponFactory(store=store)

    coupons = admin_client.get(f"/admin/cities/{city.id}/store-coupons").json["items"]

    assert [listed_coupon["id"] for listed_coupon in coupons] == [str(coupon.id)]


def test_revoked_coupon_no_longer_applies(revoke_coupon, coupon, customer):
    revoke_coupon(coupon)

    assert customer.apply_coupon("SAVE20").json["code"] == "coupon_expired"


def test_operator_sees_that_the_coupon_was_revoked(revoke_coupon, coupon, store_client):
    revoke_coupon(coupon)

    ended_coupons = store_client.get("/my-store/coupons?scope=ended").json["items"]
    assert [ended_coupon["status"] for ended_coupon in ended_coupons] == ["revoked"]


def test_operator_cannot_run_a_revoked_coupon_again(revoke_coupon, coupon, store_client):
    revoke_coupon(coupon)
    coupon_input = {
        "titleEn": "Weekend",
        "percent": 20,
        "startsAt": get_relative_time(hours=-1).isoformat(),
        "endsAt": get_relative_time(days=1).isoformat(),
    }

    response = store_client.put(f"/my-store/coupons/{coupon.id}", json=coupon_input)

    assert response.json["code"] == "deal_revoked"


def test_revocation_is_audited_with_the_store_name(database, revoke_coupon, store, coupon):
    revoke_coupon(coupon)

    entry = database.query(AuditEntry).one()
    assert (entry.action, entry.subject_en) == ("coupon_revoked", f"{store.name_en} · SAVE20")


def test_second_revocation_is_refused(revoke_coupon, coupon):
    revoke_coupon(coupon)

    assert revoke_coupon(coupon).json["code"] == "deal_revoked"
