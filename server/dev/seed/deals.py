from datetime import timedelta

from sqlalchemy import exists, select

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
from dev.seed.data_files import read_data_file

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


def renew_flash_sales() -> None:
    """Start a flash sale for each seeded sale item that has none running or ahead."""
    now = get_current_time()
    has_sale = exists().where(FlashSale.item_id == Item.id, FlashSale.ends_at > now)
    for record in read_data_file("deals.toml")["flash_sales"]:
        item = db_session.scalar(
            select(Item)
            .join(Item.store)
            .join(User, User.id == Store.owner_id)
            .where(
                User.email == get_operator_email(record["store"]), Item.name_en == record["item"], ~has_sale
            )
        )
        if item is not None:
            flash_sale = FlashSale(
                item=item,
                city_id=item.city_id,
                store_id=item.store_id,
                sale_price=record["sale_price"],
                reimbursed_price=item.price,
                stock_cap=record["stock_cap"],
                starts_at=now,
                ends_at=now + FLASH_SALE_DURATION,
            )
            db_session.add(flash_sale)
