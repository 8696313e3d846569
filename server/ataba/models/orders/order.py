from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Identity, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ataba.domain.enums import (
    CostBearer,
    MissingItemPolicy,
    OrderKind,
    OrderStatus,
    ParcelSize,
    PaymentStatus,
    PayMethod,
)
from ataba.domain.geo import Point
from ataba.domain.money import ZERO
from ataba.models.accounts.user import User
from ataba.models.base import Base, CreationTime, PrimaryKey, Rate
from ataba.models.catalog.store import Store
from ataba.models.city import City
from ataba.models.delivery.rider import Rider
from ataba.models.orders.order_event import OrderEvent
from ataba.models.orders.order_line import OrderLine

IS_UNFINISHED = text("finished_at IS NULL")
IS_PAYMENT_PENDING = text("confirmed_at IS NULL AND finished_at IS NULL")


class Order(Base):
    """A goods or parcel order, with a snapshot of its addresses, names, prices and rates."""

    __tablename__ = "orders"
    __table_args__ = (
        UniqueConstraint("customer_id", "idempotency_key"),
        CheckConstraint("(kind = 'goods') = (store_id IS NOT NULL)", "goods_have_store"),
        CheckConstraint("total >= 0", "total_not_negative"),
        CheckConstraint("refunded_amount BETWEEN 0 AND total", "refunded_amount_range"),
        Index(None, "customer_id", "created_at"),
        Index(None, "store_id", "created_at"),
        Index(None, "city_id", "created_at"),
        Index(None, "rider_id", "created_at", postgresql_where=text("rider_id IS NOT NULL")),
        Index(None, "coupon_id", "customer_id", postgresql_where=text("coupon_id IS NOT NULL")),
        Index("ix_orders_payment_pending", "created_at", postgresql_where=IS_PAYMENT_PENDING),
        Index("ix_orders_unfinished_by_city", "city_id", "status", postgresql_where=IS_UNFINISHED),
        Index("ix_orders_unfinished_by_store", "store_id", postgresql_where=IS_UNFINISHED),
        Index("ix_orders_unfinished_by_time", "placed_at", "number", postgresql_where=IS_UNFINISHED),
        Index("ix_orders_one_job_per_rider", "rider_id", unique=True, postgresql_where=IS_UNFINISHED),
    )

    id: Mapped[PrimaryKey]
    number: Mapped[int] = mapped_column(BigInteger, Identity(start=1001), unique=True)
    version: Mapped[int] = mapped_column(default=1)
    kind: Mapped[OrderKind]
    status: Mapped[OrderStatus]
    city_id: Mapped[UUID] = mapped_column(ForeignKey("cities.id"))
    customer_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    store_id: Mapped[UUID | None] = mapped_column(ForeignKey("stores.id"))
    rider_id: Mapped[UUID | None] = mapped_column(ForeignKey("riders.user_id"))
    idempotency_key: Mapped[str]
    request_hash: Mapped[str]

    store_name_en: Mapped[str | None]
    store_name_ar: Mapped[str | None]
    pickup_line: Mapped[str]
    pickup_notes: Mapped[str | None]
    pickup_phone: Mapped[str | None]
    pickup_lat: Mapped[float]
    pickup_lng: Mapped[float]
    # Not a foreign key: the address may be deleted while the order keeps its snapshot.
    address_id: Mapped[UUID | None]
    dropoff_label: Mapped[str]
    dropoff_line: Mapped[str]
    dropoff_notes: Mapped[str | None]
    dropoff_phone: Mapped[str | None]
    dropoff_lat: Mapped[float]
    dropoff_lng: Mapped[float]
    distance_km: Mapped[float]

    # Parcels only. The recipient's phone is `dropoff_phone`.
    parcel_size: Mapped[ParcelSize | None]
    parcel_description: Mapped[str | None]
    recipient_name: Mapped[str | None]

    currency: Mapped[str]
    subtotal: Mapped[Decimal]
    delivery_fee: Mapped[Decimal]
    discount: Mapped[Decimal] = mapped_column(default=ZERO)
    points_used: Mapped[int] = mapped_column(BigInteger, default=0)
    points_amount: Mapped[Decimal] = mapped_column(default=ZERO)
    cashback_used: Mapped[Decimal] = mapped_column(default=ZERO)
    total: Mapped[Decimal]
    coupon_id: Mapped[UUID | None] = mapped_column(ForeignKey("coupons.id"))
    coupon_code: Mapped[str | None]
    discount_funded_by: Mapped[CostBearer | None]

    point_value: Mapped[Rate]
    points_per_unit: Mapped[Rate]
    cashback_percent: Mapped[Rate]
    commission_percent: Mapped[Rate]
    # Granted on delivery.
    points_earned: Mapped[int] = mapped_column(BigInteger, default=0)
    cashback_earned: Mapped[Decimal] = mapped_column(default=ZERO)
    rider_pay: Mapped[Decimal | None]
    refunded_amount: Mapped[Decimal] = mapped_column(default=ZERO)

    pay_method: Mapped[PayMethod]
    payment_status: Mapped[PaymentStatus]
    payment_ref: Mapped[str | None]
    payment_decline_reason: Mapped[str | None]

    missing_item_policy: Mapped[MissingItemPolicy] = mapped_column(default=MissingItemPolicy.REPLACE_ITEM)
    # NULL when the customer chose no PIN or an admin waived it.
    delivery_pin: Mapped[str | None]
    pin_attempt_count: Mapped[int] = mapped_column(default=0)

    prep_minutes: Mapped[int]
    created_at: Mapped[CreationTime]
    # NULL while payment is pending and after it failed at checkout. Nobody sees an unconfirmed order.
    confirmed_at: Mapped[datetime | None]
    scheduled_for: Mapped[datetime | None]
    # When the order became placed, or will become placed if it is scheduled.
    placed_at: Mapped[datetime]
    # The expected time until the order is ready, then the actual time. A parcel is ready when placed.
    ready_at: Mapped[datetime]
    promised_at: Mapped[datetime]
    eta_at: Mapped[datetime | None]
    finished_at: Mapped[datetime | None]

    city: Mapped[City] = relationship()
    customer: Mapped[User] = relationship()
    store: Mapped[Store | None] = relationship()
    rider: Mapped[Rider | None] = relationship()
    lines: Mapped[list[OrderLine]] = relationship(order_by=OrderLine.sort)
    events: Mapped[list[OrderEvent]] = relationship(order_by=OrderEvent.id)

    @property
    def authorization_key(self) -> str:
        """The idempotency key by which the gateway knows this order's payment."""
        return str(self.id)

    @property
    def pickup_location(self) -> Point:
        return Point(self.pickup_lat, self.pickup_lng)

    @property
    def dropoff_location(self) -> Point:
        return Point(self.dropoff_lat, self.dropoff_lng)
