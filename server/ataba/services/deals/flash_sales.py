"""The admin's flash-sale editor."""

from uuid import UUID, uuid4

from sqlalchemy import exists, select
from sqlalchemy.orm import joinedload

from ataba.domain.clock import get_current_time
from ataba.domain.deals import truncate_period, validate_period
from ataba.domain.errors import FieldError, NotFoundError, ReasonCode, RefusalError
from ataba.domain.money import validate_precision
from ataba.models.accounts.user import User
from ataba.models.catalog.item import Item
from ataba.models.city import City
from ataba.models.database import db_session
from ataba.models.deals.flash_sale import FlashSale
from ataba.models.operations.audit_entry import AuditAction
from ataba.schemas.deals.common import DealScope, ManagedDealQuery
from ataba.schemas.deals.flash_sales import (
    FlashSaleInput,
    FlashSaleUpdate,
    ManagedFlashSalePage,
    ManagedFlashSaleResponse,
)
from ataba.services.admin.audit import record_admin_action
from ataba.services.catalog.ownership import mark_catalog_changed
from ataba.services.core.pagination import fetch_page
from ataba.services.core.transactions import commit_transaction, get_row, lock_row
from ataba.services.deals.responses import build_managed_flash_sale_response


def list_flash_sales(city_id: UUID, query: ManagedDealQuery) -> ManagedFlashSalePage:
    city = get_row(City, city_id)
    is_current = FlashSale.ends_at > get_current_time()
    statement = (
        select(FlashSale)
        .where(FlashSale.city_id == city_id, is_current if query.scope is DealScope.CURRENT else ~is_current)
        .options(joinedload(FlashSale.item).joinedload(Item.store))
    )
    sales, next_cursor = fetch_page(statement, [FlashSale.created_at, FlashSale.id], query, descending=True)
    return ManagedFlashSalePage(
        items=[build_managed_flash_sale_response(sale, city.currency) for sale in sales],
        next_cursor=next_cursor,
    )


def create_flash_sale(admin: User, city_id: UUID, sale_input: FlashSaleInput) -> ManagedFlashSaleResponse:
    city = get_row(City, city_id)
    item = get_row(Item, sale_input.item_id)
    if item.city_id != city_id or item.archived_at is not None:
        raise NotFoundError("Item", item.id)
    # This also locks the store, which serializes the overlap check.
    mark_catalog_changed(item.store_id)
    sale = FlashSale(
        id=uuid4(),
        city_id=city_id,
        store_id=item.store_id,
        item=item,
        reimbursed_price=item.price,
        sold_count=0,
    )
    _apply_update(sale, sale_input, city.currency)
    db_session.add(sale)
    return _commit_change(admin, sale, city.currency, AuditAction.FLASH_SALE_CREATED)


def update_flash_sale(
    admin: User, city_id: UUID, sale_id: UUID, sale_update: FlashSaleUpdate
) -> ManagedFlashSaleResponse:
    city = get_row(City, city_id)
    sale = _lock_flash_sale(city_id, sale_id)
    _apply_update(sale, sale_update, city.currency)
    return _commit_change(admin, sale, city.currency, AuditAction.FLASH_SALE_UPDATED)


def end_flash_sale(admin: User, city_id: UUID, sale_id: UUID) -> ManagedFlashSaleResponse:
    city = get_row(City, city_id)
    sale = _lock_flash_sale(city_id, sale_id)
    sale.starts_at, sale.ends_at = truncate_period(sale.starts_at, sale.ends_at, get_current_time())
    return _commit_change(admin, sale, city.currency, AuditAction.FLASH_SALE_ENDED)


def _lock_flash_sale(city_id: UUID, sale_id: UUID) -> FlashSale:
    """Lock the store and then the sale, and invalidate the store's cached menus."""
    sale = get_row(FlashSale, sale_id)
    if sale.city_id != city_id:
        raise NotFoundError("FlashSale", sale_id)
    mark_catalog_changed(sale.store_id)
    return lock_row(FlashSale, sale_id)


def _apply_update(sale: FlashSale, sale_update: FlashSaleUpdate, currency: str) -> None:
    validate_period(sale_update.starts_at, sale_update.ends_at, get_current_time())
    validate_precision(sale_update.sale_price, currency, "salePrice")
    regular_price = min(sale.item.price, sale.reimbursed_price)
    if sale_update.sale_price >= regular_price:
        raise RefusalError(
            ReasonCode.FLASH_PRICE_TOO_HIGH,
            f"salePrice must be less than {regular_price}, got {sale_update.sale_price}",
        )
    if sale.sold_count and sale_update.sale_price != sale.sale_price:
        raise RefusalError(ReasonCode.DEAL_IN_USE, f"salePrice is locked at soldCount={sale.sold_count}")
    if sale_update.stock_cap < sale.sold_count:
        raise FieldError("stockCap", f"stockCap must be at least soldCount={sale.sold_count}")
    _validate_no_overlap(sale, sale_update)

    sale.sale_price, sale.stock_cap = sale_update.sale_price, sale_update.stock_cap
    sale.starts_at, sale.ends_at = sale_update.starts_at, sale_update.ends_at


def _validate_no_overlap(sale: FlashSale, sale_update: FlashSaleUpdate) -> None:
    # An overlap in the past changes no price, so a new sale may start just before another one was ended.
    has_overlap = exists().where(
        FlashSale.item_id == sale.item.id,
        FlashSale.id != sale.id,
        FlashSale.starts_at < sale_update.ends_at,
        FlashSale.ends_at > max(sale_update.starts_at, get_current_time()),
    )
    if db_session.scalar(select(has_overlap)):
        raise RefusalError(
            ReasonCode.FLASH_SALE_OVERLAP, f"item {sale.item.id} has another sale between startsAt and endsAt"
        )


def _commit_change(
    admin: User, sale: FlashSale, currency: str, action: AuditAction
) -> ManagedFlashSaleResponse:
    record_admin_action(
        admin, action, sale.item.name_en, sale.item.name_ar, amount=sale.sale_price, currency=currency
    )
    response = build_managed_flash_sale_response(sale, currency)
    commit_transaction()
    return response
