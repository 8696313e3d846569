"""Builds a user of each role whose every personal column matches PERSONAL_DATA_PATTERN."""

import re
from decimal import Decimal
from uuid import uuid4

from ataba.domain.clock import get_current_time
from ataba.domain.enums import OrderStatus, Role
from ataba.models.accounts.sign_in import SignInChallenge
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
