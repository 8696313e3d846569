from uuid import UUID

from sqlalchemy import ForeignKey, Uuid
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from ataba.models.base import Base


class StoreStatistics(Base):
    """What a periodic task derives from a city's recent orders, for recommendations and menus."""

    __tablename__ = "store_statistics"

    store_id: Mapped[UUID] = mapped_column(ForeignKey("stores.id"), primary_key=True)
    # From 0 to 1, relative to the city's most popular store.
    popularity: Mapped[float]
    # Similarity by store id, for the stores that share the most customers with this one.
    similarities: Mapped[dict[str, float]] = mapped_column(JSONB)
    # Most popular first. Only restaurants have any.
    popular_item_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
