from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, sql
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ataba.domain.orders.timing import REVIEW_EDIT_PERIOD
from ataba.models.accounts.user import User
from ataba.models.base import Base, CreationTime, PrimaryKey
from ataba.models.catalog.store import Store


class Review(Base):
    """The rating of a delivered order. A parcel has no store, so it has only `delivery_stars`."""

    __tablename__ = "reviews"
    __table_args__ = (
        CheckConstraint("store_stars BETWEEN 1 AND 5", "store_stars_range"),
        CheckConstraint("quality_stars BETWEEN 1 AND 5", "quality_stars_range"),
        CheckConstraint("delivery_stars BETWEEN 1 AND 5", "delivery_stars_range"),
        CheckConstraint("num_nulls(store_id, store_stars, quality_stars) IN (0, 3)", "store_has_stars"),
        Index(
            None,
            "store_id",
            "created_at",
            "id",
            postgresql_include=["store_stars", "quality_stars", "delivery_stars"],
            postgresql_where=sql.text("NOT is_hidden"),
        ),
        Index(None, "created_at", "id"),
        Index("ix_reviews_hidden", "created_at", "id", postgresql_where=sql.text("is_hidden")),
        Index("ix_reviews_hidden_by_store", "store_id", postgresql_where=sql.text("is_hidden")),
    )

    id: Mapped[PrimaryKey]
    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"), unique=True)
    store_id: Mapped[UUID | None] = mapped_column(ForeignKey("stores.id"))
    rider_id: Mapped[UUID | None] = mapped_column(ForeignKey("riders.user_id"))
    # NULL once the author's data has been deleted.
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    store_stars: Mapped[int | None]
    quality_stars: Mapped[int | None]
    delivery_stars: Mapped[int]
    text: Mapped[str | None]
    # A hidden review is not listed and counts toward no rating. Change it with set_review_hidden.
    is_hidden: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreationTime]

    store: Mapped[Store | None] = relationship()
    user: Mapped[User | None] = relationship()

    @property
    def editable_until(self) -> datetime:
        return self.created_at + REVIEW_EDIT_PERIOD
