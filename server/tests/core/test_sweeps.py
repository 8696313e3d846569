"""In each test the first due row cannot be handled, and the second must not wait for it."""

from datetime import timedelta

import pytest
from structlog.testing import capture_logs

from ataba.domain.catalog.photos import PhotoSize, build_photo_file_name
from ataba.domain.clock import get_current_time
from ataba.domain.enums import PaymentStatus, PayMethod
from ataba.models.catalog.photo import Photo
from ataba.services.accounts import deletion_requests
from tests.factories.core import UserFactory
from tests.factories.deals import CouponFactory, get_relative_time
from tests.factories.orders import OrderFactory


@pytest.fixture(autouse=True)
def discard_logs():
    with capture_logs():
        yield


def create_abandoned_order(age_minutes, **fields):
    created_at = get_relative_time(minutes=-age_minutes)
    return OrderFactory(
        created_at=created_at,
        confirmed_at=None,
        pay_method=PayMethod.CARD,
        payment_status=PaymentStatus.PENDING,
        **fields,
    )


def test_failure_of_one_abandoned_order_does_not_block_the_next(run_task, database):
    # Releasing a coupon whose used_count is 0 violates a check constraint.
    orders = [create_abandoned_order(5, coupon_id=CouponFactory().id), create_abandoned_order(4)]

    run_task("payments.fail_abandoned_orders")

    database.expire_all()
    assert [order.payment_status for order in orders] == ["pending", "failed"]


def test_failure_of_one_deletion_does_not_block_the_next(create_client, run_task, time_machine, monkeypatch):
    users = UserFactory.create_batch(2)
    clients = [create_client(user.id) for user in users]
    for user_client in clients:
        user_client.post("/deletion-requests")
    erase_user_data = deletion_requests.erase_user_data

    def fail_for_first_user(user):
        erase_user_data(user)
        if user.id == users[0].id:
            raise ConnectionError

    monkeypatch.setattr(deletion_requests, "erase_user_data", fail_for_first_user)
    time_machine.move_to(get_current_time() + timedelta(days=7))

    run_task("accounts.process_deletion_requests")

    assert [user_client.get("/me").status_code for user_client in clients] == [200, 401]


def test_undeletable_photo_file_does_not_block_the_next(adapters, run_task, database):
    uploader_id = UserFactory().id
    photos = [Photo(uploader_id=uploader_id, created_at=get_relative_time(days=-age)) for age in (3, 2)]
    database.add_all(photos)
    database.commit()
    adapters.photo_storage.get_path(build_photo_file_name(photos[0].id, PhotoSize.LIST)).mkdir(parents=True)

    run_task("catalog.delete_unused_photos")

    assert database.query(Photo).all() == photos[:1]
