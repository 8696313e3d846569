"""Writes to the items of the operator's catalog."""

from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlalchemy import exists, func, select

from ataba.domain.catalog.addons import AddonGroup, AddonOption
from ataba.domain.catalog.limits import MAX_ITEM_COUNT
from ataba.domain.clock import get_current_time
from ataba.domain.errors import NotFoundError, ReasonCode, RefusalError, validate_below_limit
from ataba.domain.money import format_money, validate_precision
from ataba.models.accounts.user import User
from ataba.models.catalog.item import Item
from ataba.models.catalog.store import Store
from ataba.models.database import db_session
from ataba.schemas.own_store.catalog import AddonGroupInput, AddonOptionInput, ItemInput, OwnItemResponse
from ataba.services.browse.items import build_item_response
from ataba.services.catalog.ownership import lock_owned_catalog, mark_catalog_changed
from ataba.services.catalog.sections import get_section
from ataba.services.core.transactions import commit_transaction
from ataba.services.photos.uploads import prepare_photo_change
from ataba.services.search.items import FoundItem


def build_own_item_response(item: Item | FoundItem, currency: str) -> OwnItemResponse:
    return OwnItemResponse(**dict(build_item_response(item, currency)), sku=item.sku, photo_id=item.photo_id)


def create_item(user: User, item_input: ItemInput) -> OwnItemResponse:
    store = lock_owned_catalog(user)
    item_count = db_session.execute(
        select(func.count()).where(Item.store_id == store.id, Item.archived_at.is_(None))
    ).scalar_one()
    validate_below_limit(item_count, MAX_ITEM_COUNT, "items per store")
    item = Item(id=uuid4(), store_id=store.id, city_id=store.city_id, addon_groups=[])
    return _save_item(user, store, item, item_input)


def replace_item(user: User, item_id: UUID, item_input: ItemInput) -> OwnItemResponse:
    store = lock_owned_catalog(user)
    return _save_item(user, store, _get_item(store, item_id), item_input)


def set_item_stock(user: User, item_id: UUID, in_stock: bool) -> OwnItemResponse:
    store = lock_owned_catalog(user)
    item = _get_item(store, item_id)
    item.in_stock = in_stock
    mark_catalog_changed(store.id)
    commit_transaction()
    return build_own_item_response(item, store.city.currency)


def archive_item(user: User, item_id: UUID) -> None:
    store = lock_owned_catalog(user)
    item = _get_item(store, item_id)
    prepare_photo_change(user, item.photo_id, None)
    item.photo_id = None
    item.archived_at = get_current_time()
    mark_catalog_changed(store.id)
    commit_transaction()


def _get_item(store: Store, item_id: UUID) -> Item:
    item = db_session.get(Item, item_id)
    if item is None or item.store_id != store.id or item.archived_at is not None:
        raise NotFoundError("Item", item_id)
    return item


def _save_item(user: User, store: Store, item: Item, item_input: ItemInput) -> OwnItemResponse:
    currency = store.city.currency
    section = get_section(store, item_input.section_id)
    validate_precision(item_input.price, currency, "price")
    prepare_photo_change(user, item.photo_id, item_input.photo_id)
    _validate_sku(item, item_input.sku)

    if item.section_id != section.id:
        item.sort = _get_next_sort(section.id)
    item.sku = item_input.sku or None
    item.addon_groups = _build_addon_groups(item_input.addon_groups, item.addon_groups, currency)
    for field_name, value in item_input.model_dump(exclude={"sku", "addon_groups"}).items():
        setattr(item, field_name, value)
    db_session.add(item)
    mark_catalog_changed(store.id)
    commit_transaction()
    return build_own_item_response(item, currency)


def _validate_sku(item: Item, sku: str) -> None:
    is_taken = exists().where(
        Item.store_id == item.store_id, Item.sku == sku, Item.id != item.id, Item.archived_at.is_(None)
    )
    if sku and db_session.scalar(select(is_taken)):
        raise RefusalError(ReasonCode.SKU_TAKEN, f"another item of this store has sku={sku!r}")


def _get_next_sort(section_id: UUID) -> int:
    last_sort = db_session.scalar(
        select(func.max(Item.sort)).where(Item.section_id == section_id, Item.archived_at.is_(None))
    )
    return 0 if last_sort is None else last_sort + 1


def _build_addon_groups(
    group_inputs: Sequence[AddonGroupInput], current_groups: Sequence[AddonGroup], currency: str
) -> list[AddonGroup]:
    """Carts and past orders refer to add-ons by id, so an id in `current_groups` is kept, once."""
    unclaimed_ids = {group["id"] for group in current_groups}
    unclaimed_ids.update(option["id"] for group in current_groups for option in group["options"])

    def claim_id(requested_id: UUID | None) -> str:
        if str(requested_id) not in unclaimed_ids:
            return str(uuid4())
        unclaimed_ids.remove(str(requested_id))
        return str(requested_id)

    def build_option(option: AddonOptionInput) -> AddonOption:
        validate_precision(option.price, currency, "addonGroups")
        price = format_money(option.price, currency)
        return AddonOption(
            id=claim_id(option.id), name_en=option.name_en, name_ar=option.name_ar, price=price
        )

    return [
        AddonGroup(
            id=claim_id(group.id),
            name_en=group.name_en,
            name_ar=group.name_ar,
            min=group.min,
            max=group.max,
            options=[build_option(option) for option in group.options],
        )
        for group in group_inputs
    ]
