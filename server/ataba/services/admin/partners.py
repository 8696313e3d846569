"""The lists of stores and riders, oldest application first."""

from typing import Any

from sqlalchemy import ColumnElement, SQLColumnExpression, func, select
from sqlalchemy.orm import contains_eager

from ataba.domain.enums import Role
from ataba.domain.text import normalize_digits
from ataba.models.accounts.user import User
from ataba.models.catalog.store import Store
from ataba.models.database import db_session
from ataba.models.delivery.rider import Rider
from ataba.schemas.admin.partners import (
    AdminRiderPage,
    AdminRiderResponse,
    AdminStorePage,
    AdminStoreResponse,
    PartnerQuery,
)
from ataba.services.admin.contacts import build_contact
from ataba.services.core.pagination import fetch_page
from ataba.services.photos.urls import build_photo_url
from ataba.services.search.text import build_text_match, normalize_search_text

# Excludes deleted accounts, and declined applicants who then chose another role.
IS_PARTNER_ACCOUNT = {
    Store: (User.role == Role.STORE_OPERATOR) & User.deleted_at.is_(None),
    Rider: (User.role == Role.RIDER) & User.deleted_at.is_(None),
}


def list_stores(query: PartnerQuery) -> AdminStorePage:
    conditions = _build_conditions(Store, query, Store.search_text, Store.phone)
    statement = select(Store).join(User, User.id == Store.owner_id).where(*conditions)
    stores, next_cursor = fetch_page(statement, [Store.submitted_at, Store.id], query)
    owners = db_session.scalars(select(User).where(User.id.in_([store.owner_id for store in stores])))
    owners_by_id = {owner.id: owner for owner in owners}
    items = [_build_store_response(store, owners_by_id[store.owner_id]) for store in stores]
    return AdminStorePage(items=items, next_cursor=next_cursor)


def list_riders(query: PartnerQuery) -> AdminRiderPage:
    conditions = _build_conditions(Rider, query, normalize_search_text(User.name), Rider.plate_number)
    statement = select(Rider).join(Rider.user).options(contains_eager(Rider.user)).where(*conditions)
    riders, next_cursor = fetch_page(statement, [Rider.submitted_at, Rider.user_id], query)
    return AdminRiderPage(items=[_build_rider_response(rider) for rider in riders], next_cursor=next_cursor)


def _build_conditions(
    model: type[Store] | type[Rider],
    query: PartnerQuery,
    normalized_name: SQLColumnExpression[str],
    number_column: SQLColumnExpression[str | None],
) -> list[ColumnElement[bool]]:
    conditions: list[ColumnElement[bool]] = [IS_PARTNER_ACCOUNT[model]]
    if query.city_id:
        conditions.append(model.city_id == query.city_id)
    if query.status:
        conditions.append(model.status == query.status)
    if query.q:
        contact_text = func.concat_ws(
            " ", User.name, User.email, User.phone, User.contact_phone, number_column
        )
        matches_contact = contact_text.icontains(normalize_digits(query.q), autoescape=True)
        conditions.append(matches_contact | build_text_match(normalized_name, query.q))
    return conditions


def _build_partner_fields(partner: Store | Rider, user: User) -> dict[str, Any]:
    return {
        "city_id": partner.city_id,
        "contact": build_contact(user),
        "status": partner.status,
        "status_reason": partner.status_reason,
        "submitted_at": partner.submitted_at,
        "rating_avg": partner.rating_avg,
        "rating_count": partner.rating_count,
    }


def _build_store_response(store: Store, owner: User) -> AdminStoreResponse:
    return AdminStoreResponse(
        **_build_partner_fields(store, owner),
        id=store.id,
        type=store.type,
        name_en=store.name_en,
        name_ar=store.name_ar,
        photo_url=build_photo_url(store.photo_id),
        phone=store.phone,
        address_line=store.address_line,
        location=store.location,
        hours=store.hours,
    )


def _build_rider_response(rider: Rider) -> AdminRiderResponse:
    return AdminRiderResponse(
        **_build_partner_fields(rider, rider.user),
        id=rider.user_id,
        vehicle_type=rider.vehicle_type,
        plate_number=rider.plate_number,
    )
