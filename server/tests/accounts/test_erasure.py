"""Gives a user every kind of personal data, deletes the user, then searches the whole database for it."""

import re
from datetime import timedelta
from decimal import Decimal
from uuid import uuid4

import pytest
from sqlalchemy import Numeric, exists, func, select

from ataba.domain.clock import get_current_time
from ataba.domain.enums import ApprovalStatus, OrderStatus, Role
from ataba.models.accounts.sign_in import SignInChallenge
from ataba.models.base import Base
from ataba.models.browse.favorite import Favorite
from ataba.models.catalog.catalog_import import CatalogImport
from ataba.models.catalog.photo import Photo
from ataba.models.deals.rewards import LedgerEntry, RewardBalance
from ataba.models.deals.settlement import PayableBalance
from ataba.models.delivery.message import Message
from ataba.models.operations.audit_entry import AuditEntry
from ataba.models.operations.problem_report import ProblemReport
from ataba.models.orders.order_event import OrderEvent
from ataba.models.orders.review import Review
from ataba.models.payments.payment_method import PaymentMethod
from tests.factories.base import factory_session
from tests.factories.core import AddressFactory, ItemFactory, RiderFactory, StoreFactory, UserFactory
from tests.factories.delivery import OfferFactory
from tests.factories.orders import OrderFactory, OrderLineFactory

TEXT = "personal text"
EMAIL = "personal@example.org"
PHONE = "+201009876543"
LAT, LNG = 30.0712345, 31.2154321
PERSONAL_DATA_PATTERN = "|".join(re.escape(str(value)) for value in (TEXT, EMAIL, PHONE, LAT, LNG))
PICKUP = {
    "pickup_line": TEXT,
    "pickup_notes": TEXT,
    "pickup_phone": PHONE,
    "pickup_lat": LAT,
    "pickup_lng": LNG,
}
DROPOFF = {name.replace("pickup", "dropoff"): value for name, value in PICKUP.items()} | {
    "dropoff_label": TEXT
}

# A table that references users or riders must be listed here, after deciding whether erasure applies to it.
TABLES_WITH_PERSONAL_DATA = {
    "addresses",
    "audit_entries",
    "favorites",
    "messages",
    "order_events",
    "orders",
    "payment_methods",
    "photos",
    "problem_reports",
    "reviews",
    "riders",
    "stores",
    "user_sessions",
    "users",
}
TABLES_WITHOUT_PERSONAL_DATA = {"deletion_requests", "ledger_entries", "offers", "reward_balances"}


def list_columns():
    return [column for table in Base.metadata.sorted_tables for column in table.columns]


def find_tables_matching(pattern):
    return {
        table.name
        for table in Base.metadata.sorted_tables
        if factory_session.scalar(
            select(exists().where(func.concat_ws(" ", *table.columns).regexp_match(pattern)))
        )
    }


def read_amounts():
    return {
        str(column): factory_session.scalars(select(column).order_by(column)).all()
        for column in list_columns()
        if isinstance(column.type, Numeric)
    }


def insert_rows(*rows):
    factory_session.add_all(rows)
    factory_session.commit()


def create_user(role):
    insert_rows(SignInChallenge(recipient=EMAIL, channel="email", requested_at=get_current_time()))
    return UserFactory(role=role, name=TEXT, email=EMAIL, phone=PHONE, contact_phone=PHONE)


def build_audit_entry(**subject):
    admin_id = UserFactory(role=Role.ADMIN).id
    return AuditEntry(
        admin_id=admin_id, action="pin_waived", subject_en="", subject_ar="", reason=TEXT, **subject
    )


def build_message(order, sender_id, recipient_id):
    return Message(
        client_id=uuid4(), order_id=order.id, sender_id=sender_id, recipient_id=recipient_id, text=TEXT
    )


def build_problem_report(order, reporter):
    reporter_fields = {"reporter_id": reporter.id, "reporter_role": reporter.role}
    return ProblemReport(
        order_id=order.id, category="other", description=TEXT, resolution=TEXT, **reporter_fields
    )


def create_customer_data():
    customer, rider = create_user(Role.CUSTOMER), RiderFactory()
    AddressFactory(user=customer, label=TEXT, line=TEXT, notes=TEXT, lat=LAT, lng=LNG)
    order_fields = {"customer": customer, "rider": rider, "status": OrderStatus.DELIVERED, **DROPOFF}
    OrderFactory(parcel=True, parcel_description=TEXT, recipient_name=TEXT, **order_fields, **PICKUP)
    order = OrderFactory(**order_fields)
    OrderLineFactory(order=order, note=TEXT)
    stars = {"store_stars": 4, "quality_stars": 5, "delivery_stars": 3}
    insert_rows(
        Favorite(user_id=customer.id, store_id=order.store_id),
        PaymentMethod(user_id=customer.id, type="card", token=TEXT, brand="Visa", last_digits="4242"),
        Review(order_id=order.id, store_id=order.store_id, user_id=customer.id, text=TEXT, **stars),
        OrderEvent(order_id=order.id, status=order.status, actor="admin", reason=TEXT),
        RewardBalance(user_id=customer.id, currency="EGP", points=110),
        LedgerEntry(user_id=customer.id, currency="EGP", kind="points_earn", amount=110, order_id=order.id),
        build_message(order, customer.id, rider.user_id),
        build_message(order, rider.user_id, customer.id),
        build_problem_report(order, customer),
        build_problem_report(order, rider.user),
        build_audit_entry(order_id=order.id),
    )
    return customer


def create_rider_data():
    user = create_user(Role.RIDER)
    rider = RiderFactory(user=user, plate_number=TEXT, status_reason=TEXT, lat=LAT, lng=LNG, cash_balance=110)
    order = OrderFactory(rider=rider, status=OrderStatus.DELIVERED, rider_pay=Decimal(30))
    insert_rows(
        PayableBalance(party_id=user.id, amount=30),
        OrderEvent(order_id=order.id, status=order.status, actor="rider", actor_id=user.id, reason=TEXT),
        build_message(order, user.id, order.customer_id),
        build_problem_report(order, user),
        build_audit_entry(subject_user_id=user.id),
    )
    return user


def create_store_operator_data():
    owner = create_user(Role.STORE_OPERATOR)
    photo = Photo(uploader_id=owner.id, may_be_unused=False)
    insert_rows(photo)
    store = StoreFactory(
        owner=owner, phone=PHONE, address_line=TEXT, status_reason=TEXT, lat=LAT, lng=LNG, photo_id=photo.id
    )
    ItemFactory(store=store, photo_id=photo.id)
    order = OrderFactory(store=store, status=OrderStatus.REJECTED, dropoff_lng=31.2, **PICKUP)
    insert_rows(
        PayableBalance(party_id=store.id, amount=85),
        CatalogImport(store_id=store.id, file_name=TEXT, content=b""),
        OrderEvent(order_id=order.id, status=order.status, actor="store", actor_id=owner.id, reason=TEXT),
    )
    return owner


DATA_BUILDERS = [create_customer_data, create_rider_data, create_store_operator_data]


@pytest.fixture
def delete_user(create_client, run_task, time_machine):
    def request_and_process_deletion(user_id):
        create_client(user_id).post("/deletion-requests")
        time_machine.move_to(get_current_time() + timedelta(days=7))
        run_task("accounts.process_deletion_requests")

    return request_and_process_deletion


def test_every_table_that_references_a_person_is_classified(app):
    referencing_tables = {
        column.table.name
        for column in list_columns()
        if any(foreign_key.column.table.name in ("users", "riders") for foreign_key in column.foreign_keys)
    }

    assert referencing_tables == TABLES_WITH_PERSONAL_DATA | TABLES_WITHOUT_PERSONAL_DATA


@pytest.mark.parametrize("create_data", DATA_BUILDERS)
def test_no_column_holds_personal_data_after_deletion(delete_user, create_data):
    user = create_data()
    assert {"users", "order_events"} < find_tables_matching(PERSONAL_DATA_PATTERN)

    delete_user(user.id)

    assert find_tables_matching(PERSONAL_DATA_PATTERN) == set()


@pytest.mark.parametrize("create_data", DATA_BUILDERS)
def test_deletion_changes_no_amount(delete_user, create_data):
    user = create_data()
    expected_amounts = read_amounts()

    delete_user(user.id)

    assert read_amounts() == expected_amounts


@pytest.mark.parametrize("create_data", DATA_BUILDERS)
def test_deletion_keeps_the_data_of_other_users(delete_user, create_data):
    create_data()
    expected_tables = find_tables_matching(PERSONAL_DATA_PATTERN)

    delete_user(StoreFactory().owner_id)

    assert find_tables_matching(PERSONAL_DATA_PATTERN) == expected_tables


def test_only_order_history_references_a_deleted_customer(delete_user):
    customer = create_customer_data()

    delete_user(customer.id)

    expected_tables = {
        "users",
        "deletion_requests",
        "orders",
        "problem_reports",
        "ledger_entries",
        "reward_balances",
    }
    assert find_tables_matching(str(customer.id)) == expected_tables


@pytest.mark.parametrize("role", [Role.CUSTOMER, Role.STORE_OPERATOR])
def test_no_exact_distance_to_an_erased_address_remains(delete_user, database, role):
    order = OrderFactory(status=OrderStatus.DELIVERED, distance_km=2.3456)
    offer = OfferFactory(order=order, pickup_distance_km=1.2345)

    delete_user(order.customer_id if role is Role.CUSTOMER else order.store.owner_id)

    database.expire_all()
    promised_duration = order.promised_at - order.placed_at
    assert (order.distance_km, promised_duration, offer.pickup_distance_km) == (3, timedelta(minutes=20), 0)


def test_review_of_a_deleted_customer_keeps_its_stars(delete_user, database):
    delete_user(create_customer_data().id)

    assert database.scalars(select(Review.store_stars)).all() == [4]


def test_deleted_store_is_not_found(client, delete_user):
    store = StoreFactory()

    delete_user(store.owner_id)

    assert client.get(f"/stores/{store.id}").status_code == 404


def test_photos_of_a_deleted_store_expire(delete_user, database, run_task):
    delete_user(create_store_operator_data().id)

    run_task("catalog.delete_unused_photos")

    assert database.scalars(select(Photo.id)).all() == []


def test_pending_application_of_a_deleted_rider_is_declined(delete_user, database):
    rider = RiderFactory(status=ApprovalStatus.PENDING)

    delete_user(rider.user_id)

    database.refresh(rider)
    assert rider.status is ApprovalStatus.DECLINED


def test_deleted_email_signs_up_as_a_new_user(client, adapters, delete_user):
    deleted_user = UserFactory(email=EMAIL)
    delete_user(deleted_user.id)
    client.post("/auth/request", json={"email": EMAIL})
    code = adapters.email_code_sender.codes_by_recipient[EMAIL]

    response = client.post("/auth/verify", json={"email": EMAIL, "code": code})

    assert response.json["user"]["id"] != str(deleted_user.id)


def test_deleted_email_cannot_use_an_invite_code_again(create_client, delete_user):
    delete_user(UserFactory(email=EMAIL).id)
    returning_client = create_client(UserFactory(email=EMAIL).id)

    response = returning_client.put("/me/referrer", json={"code": UserFactory().referral_code})

    assert response.json["code"] == "referral_not_allowed"
