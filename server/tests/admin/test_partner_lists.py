import pytest

from ataba.domain.clock import get_current_time
from ataba.domain.enums import ApprovalStatus
from tests.factories.core import CityFactory, RiderFactory, StoreFactory


@pytest.fixture
def list_ids(admin_client):
    return lambda path, **query: [
        item["id"] for item in admin_client.get(path, query_string=query).json["items"]
    ]


def test_approval_queue_is_oldest_first(list_ids):
    StoreFactory()
    applicants = StoreFactory.create_batch(3, status=ApprovalStatus.PENDING)

    assert list_ids("/admin/stores", status="pending") == [str(store.id) for store in applicants]


def test_list_is_filtered_by_city(list_ids):
    RiderFactory()
    rider = RiderFactory(city=CityFactory(kuwait=True))

    assert list_ids("/admin/riders", cityId=rider.city_id) == [str(rider.user_id)]


@pytest.mark.parametrize("search_text", ["AMAL", "صيدليه الامل", "hoda", "٠١٢٢٢٣٣٣"])
def test_store_is_found_by_name_owner_or_phone(list_ids, search_text):
    StoreFactory()
    store = StoreFactory(
        name_en="Al Amal Pharmacy", name_ar="صيدلية الأمل", phone="+201222333444", owner__name="Hoda"
    )

    assert list_ids("/admin/stores", cityId=store.city_id, q=search_text) == [str(store.id)]


def test_rider_is_found_by_plate_number(list_ids):
    RiderFactory()
    rider = RiderFactory(plate_number="QTR 4821")

    assert list_ids("/admin/riders", cityId=rider.city_id, q="qtr 48") == [str(rider.user_id)]


def test_search_requires_a_city(admin_client):
    assert admin_client.get("/admin/riders?q=karim").json["code"] == "validation_failed"


def test_deleted_account_is_not_listed(list_ids):
    RiderFactory(user__deleted_at=get_current_time())

    assert list_ids("/admin/riders") == []


def test_next_page_continues_the_list(admin_client, list_ids):
    riders = RiderFactory.create_batch(3)
    cursor = admin_client.get("/admin/riders?limit=2").json["nextCursor"]

    assert list_ids("/admin/riders", cursor=cursor) == [str(riders[2].user_id)]
