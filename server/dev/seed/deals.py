from datetime import datetime, timedelta

from sqlalchemy import select

from ataba.domain.clock import get_current_time
from ataba.domain.enums import CostBearer
from ataba.models.accounts.user import User
from ataba.models.catalog.item import Item
from ataba.models.catalog.store import Store
from ataba.models.city import City
from ataba.models.database import db_session
from ataba.models.deals.coupon import Coupon
from ataba.models.deals.flash_sale import FlashSale
from dev.seed.accounts import get_operator_email
from dev.seed.data_files import Record, read_data_file

COUPON_DURATION = timedelta(days=90)
FLASH_SALE_DURATION = timedelta(hours=6)


def create_coupons(default_city: City, stores: dict[str, Store]) -> None:
    now = get_current_time()
    for record in read_data_file("deals.toml")["coupons"]:
        store = stores.get(record.pop("store", ""))
        coupon = Coupon(
            city=store.city if store else default_city,
            store=store,
            funded_by=CostBearer.STORE if store else CostBearer.PLATFORM,
            starts_at=now,
            ends_at=now + COUPON_DURATION,
            **record,
        )
        db_session.add(coupon)


def create_flash_sale(record: Record, store: Store, starts_at: datetime) -> FlashSale:
    item = db_session.scalars(select(Item).filter_by(store_id=store.id, name_en=record["item"])).one()
    flash_sale = FlashSale(
        item=item,
        city_id=item.city_id,
        store_id=item.store_id,
        sale_price=record["sale_price"],
        reimbursed_price=item.price,
        stock_cap=record["stock_cap"],
        starts_at=starts_at,
        ends_at=starts_at + FLASH_SALE_DURATION,
    )
    db_session.add(flash_sale)
    return flash_sale


def renew_flash_sales() -> None:
    """Run each seeded flash sale again if it has ended, with more stock if it sold out."""
    now = get_current_time()
    for record in read_data_file("deals.toml")["flash_sales"]:
        last_sale = db_session.scalar(
            select(FlashSale)
            .join(FlashSale.item)
            .join(Item.store)
            .join(User, User.id == Store.owner_id)
            .where(User.email == get_operator_email(record["store"]), Item.name_en == record["item"])
            .order_by(FlashSale.ends_at.desc())
        )
        if last_sale is None or last_sale.ends_at > now:
            continue
        last_sale.starts_at, last_sale.ends_at = now, now + FLASH_SALE_DURATION
        if last_sale.sold_count == last_sale.stock_cap:
            last_sale.stock_cap += record["stock_cap"]
