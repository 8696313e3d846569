"""The rows that rules name in placeholders. Each is inserted when it is first used."""

from datetime import timedelta
from functools import cached_property
from uuid import uuid4

from ataba.domain.catalog.photos import PhotoSize, build_photo_file_name
from ataba.domain.clock import get_current_time
from ataba.domain.enums import OrderStatus, PayMethod, Role
from ataba.models.browse.favorite import Favorite
from ataba.models.catalog.catalog_import import CatalogImport
from ataba.models.catalog.photo import Photo
from ataba.models.deals.rewards import LedgerEntry
from ataba.models.deals.settlement import PayableBalance, SettlementEntry
from ataba.models.delivery.message import Message
from ataba.models.orders.order_event import OrderEvent
from ataba.models.orders.replacement import ReplacementProposal
from ataba.models.orders.review import Review
from ataba.models.payments.payment_operation import PaymentOperation
from ataba.schemas.checkout.payment_methods import PaymentSetupInput
from ataba.services.catalog_import.processing import process_import
from ataba.services.payments.methods import start_payment_setup
from tests.factories import core
from tests.factories.admin import ProblemReportFactory
from tests.factories.base import factory_session
from tests.factories.checkout import PaymentMethodFactory, RewardBalanceFactory
from tests.factories.deals import CouponFactory, FlashSaleFactory
from tests.factories.delivery import OfferFactory
from tests.factories.orders import OrderFactory, OrderLineFactory

CATALOG_CSV = b"Name,Price\nTea,5\n"


def insert_row(row):
    factory_session.add(row)
    factory_session.commit()
    return row


class Resources:
    """The data of one customer, rider and store. Tests search responses for its `private-` values."""

    def __init__(self, app):
        self.app = app
        self.city = core.get_default_city()
        self.today = get_current_time().date()
        self.tomorrow = self.today + timedelta(days=1)
        self.unused_id = uuid4()

    def __getitem__(self, name):
        return getattr(self, name)

    @cached_property
    def customer(self):
        return core.UserFactory(name="Mona private-customer-surname")

    @cached_property
    def referrer(self):
        return core.UserFactory()

    @cached_property
    def sign_in_code(self):
        self.app.test_client().post("/auth/request", json={"email": self.customer.email})
        return self.app.extensions["adapters"].email_code_sender.codes_by_recipient[self.customer.email]

    @cached_property
    def address(self):
        return core.AddressFactory(user=self.customer, line="private-saved-address")

    @cached_property
    def second_address(self):
        return core.AddressFactory(user=self.customer)

    @cached_property
    def favorite(self):
        return insert_row(Favorite(user_id=self.customer.id, store_id=self.store.id))

    @cached_property
    def card(self):
        return PaymentMethodFactory(user_id=self.customer.id, token="private-card-token")

    @cached_property
    def setup_token(self):
        with self.app.app_context():
            setup_input = PaymentSetupInput(type=PayMethod.CARD, return_url="ataba://done")
            token = start_payment_setup(self.customer, setup_input).setup_token
        self.app.extensions["adapters"].payment_gateway.complete_setup(token.partition(".")[0])
        return token

    @cached_property
    def ledger_entry(self):
        RewardBalanceFactory(user_id=self.customer.id, points=110)
        return insert_row(
            LedgerEntry(user_id=self.customer.id, currency="EGP", kind="points_earn", amount=110)
        )

    @cached_property
    def rider(self):
        return core.RiderFactory(
            user__name="Omar private-rider-surname", plate_number="private-plate", lat=30.0512345
        )

    @cached_property
    def operator(self):
        return core.UserFactory(role=Role.STORE_OPERATOR, name="private-operator-name")

    @cached_property
    def store(self):
        return core.StoreFactory(owner=self.operator)

    @cached_property
    def section(self):
        return core.MenuSectionFactory(store=self.store)

    @cached_property
    def item(self):
        return core.ItemFactory(store=self.store, section=self.section, sku="private-sku")

    @cached_property
    def replacement_item(self):
        return core.ItemFactory(store=self.store, section=self.section)

    @cached_property
    def photo(self):
        photo = insert_row(Photo(uploader_id=self.operator.id))
        storage = self.app.extensions["adapters"].photo_storage
        for size in PhotoSize:
            storage.save_file(build_photo_file_name(photo.id, size), b"photo")
        return photo

    @cached_property
    def catalog_import(self):
        row = insert_row(CatalogImport(store_id=self.store.id, file_name="private-file", content=CATALOG_CSV))
        with self.app.app_context():
            process_import(str(self.store.id))
        return row

    @cached_property
    def platform_coupon(self):
        return CouponFactory()

    @cached_property
    def store_coupon(self):
        return CouponFactory(store=self.store, funded_by="store")

    @cached_property
    def flash_sale(self):
        return FlashSaleFactory(item=self.item)

    @cached_property
    def placed_order(self):
        return self.create_order(OrderStatus.PLACED)

    @cached_property
    def ready_order(self):
        return self.create_order(OrderStatus.READY, dropoff_line="private-offered-address")

    @cached_property
    def offer(self):
        return OfferFactory(order=self.ready_order, rider=self.rider)

    @cached_property
    def job(self):
        return self.create_job(OrderStatus.PREPARING, delivery_pin="private-pin")

    @cached_property
    def ready_job(self):
        return self.create_job(OrderStatus.READY)

    @cached_property
    def delivered_order(self):
        return self.create_job(
            OrderStatus.DELIVERED, payment_status="cash_collected", dropoff_line="private-past-address"
        )

    @cached_property
    def cancelled_order(self):
        order = self.create_job(OrderStatus.CANCELLED)
        insert_row(OrderEvent(order_id=order.id, status=order.status, actor="admin", reason="private-reason"))
        return order

    @cached_property
    def line(self):
        return OrderLineFactory(order=self.job, item=self.item, note="private-line-note")

    @cached_property
    def replacement(self):
        ids = {"order_id": self.job.id, "line_id": self.line.id, "item_id": self.replacement_item.id}
        expires_at = get_current_time() + timedelta(minutes=5)
        return insert_row(ReplacementProposal(**ids, item_price=100, expires_at=expires_at))

    @cached_property
    def message(self):
        user_ids = {"sender_id": self.customer.id, "recipient_id": self.rider.user_id}
        return insert_row(Message(client_id=uuid4(), order_id=self.job.id, text="private-chat", **user_ids))

    @cached_property
    def problem(self):
        return ProblemReportFactory(order=self.job, description="private-problem")

    @cached_property
    def review(self):
        ids = {"order_id": self.delivered_order.id, "store_id": self.store.id, "user_id": self.customer.id}
        return insert_row(Review(**ids, store_stars=4, quality_stars=5, delivery_stars=3))

    @cached_property
    def failed_capture(self):
        order_id = self.delivered_order.id
        return insert_row(PaymentOperation(order_id=order_id, kind="capture", failed_at=get_current_time()))

    @cached_property
    def store_earning(self):
        return self._create_earning(self.store.id, "sale")

    @cached_property
    def rider_earning(self):
        return self._create_earning(self.rider.user_id, "delivery_pay")

    def create_order(self, status, **fields):
        private_fields = {
            "dropoff_label": "private-address-label",
            "dropoff_line": "private-job-address",
            "payment_ref": "private-payment-reference",
        }
        return OrderFactory(
            status=status, customer=self.customer, store=self.store, **private_fields | fields
        )

    def create_job(self, status, **fields):
        return self.create_order(status, rider=self.rider, rider_pay=self.city.rider_base_pay, **fields)

    def _create_earning(self, party_id, kind):
        insert_row(PayableBalance(party_id=party_id, amount=85))
        order_id = self.delivered_order.id
        return insert_row(SettlementEntry(party_id=party_id, kind=kind, amount=85, order_id=order_id))
