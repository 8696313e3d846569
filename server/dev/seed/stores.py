from decimal import Decimal
from uuid import UUID, uuid4

from ataba.domain.enums import ApprovalStatus, Role, StoreType
from ataba.domain.money import format_money
from ataba.models.accounts.user import User
from ataba.models.catalog.item import Item, MenuSection
from ataba.models.catalog.store import Store
from ataba.models.city import City
from ataba.models.database import db_session
from dev.seed.accounts import get_operator_email
from dev.seed.data_files import Record, read_data_file, read_store_records
from dev.seed.pictures import Picture, get_cover_picture, get_item_picture, store_pictures

ADDON_GROUP_RECORDS = read_data_file("addon_groups.toml")
PHONES_BY_COUNTRY = {"EG": "+20223456789", "KW": "+96522345678"}


def create_stores(cities: dict[str, City], uploader_id: UUID) -> dict[str, Store]:
    records = read_store_records()
    photo_ids = store_pictures(records.values(), uploader_id)
    return {
        key: _create_store(key, record, cities[record["city"]], photo_ids) for key, record in records.items()
    }


def _create_store(store_key: str, record: Record, city: City, photo_ids: dict[Picture, UUID]) -> Store:
    owner = User(role=Role.STORE_OPERATOR, name=record["name_en"], email=get_operator_email(store_key))
    db_session.add(owner)
    db_session.flush()
    store = Store(
        city=city,
        owner_id=owner.id,
        status=ApprovalStatus.APPROVED,
        type=StoreType(record["type"]),
        name_en=record["name_en"],
        name_ar=record["name_ar"],
        cuisines=record["cuisines"],
        photo_id=photo_ids[get_cover_picture(record)],
        phone=PHONES_BY_COUNTRY[city.country],
        address_line=record["address_line"],
        lat=record["lat"],
        lng=record["lng"],
        delivery_radius_km=15,
        delivery_fee=Decimal(record["delivery_fee"]),
        min_order=Decimal(record["min_order"]),
        prep_minutes=record["prep_minutes"],
        hours=[{"day": day, **record["daily_hours"]} for day in range(1, 8)],
    )
    db_session.add(store)
    db_session.flush()
    for section_index, section_record in enumerate(record["sections"]):
        section = MenuSection(
            store=store,
            name_en=section_record["name_en"],
            name_ar=section_record["name_ar"],
            sort=section_index,
        )
        db_session.add(section)
        for item_index, item_record in enumerate(section_record["items"]):
            db_session.add(
                _build_item(item_record, section, item_index, photo_ids[get_item_picture(item_record)])
            )
    return store


def _build_item(record: Record, section: MenuSection, sort: int, photo_id: UUID) -> Item:
    store = section.store
    return Item(
        store=store,
        city_id=store.city_id,
        section=section,
        sort=sort,
        name_en=record["name_en"],
        name_ar=record["name_ar"],
        description_en=record.get("description_en", ""),
        description_ar=record.get("description_ar", ""),
        price=Decimal(record["price"]),
        photo_id=photo_id,
        in_stock=record.get("in_stock", True),
        addon_groups=[_build_addon_group(key, store.city.currency) for key in record.get("addon_groups", [])],
    )


def _build_addon_group(group_key: str, currency: str) -> Record:
    record = ADDON_GROUP_RECORDS[group_key]
    options = [
        {**option, "id": str(uuid4()), "price": format_money(Decimal(option["price"]), currency)}
        for option in record["options"]
    ]
    return {**record, "id": str(uuid4()), "options": options}
