"""The operator's own store: its application, profile, hours and switches."""

from datetime import datetime, timedelta
from typing import Any

from ataba.domain.approvals import validate_application_editable
from ataba.domain.catalog.hours import get_open_state
from ataba.domain.catalog.hours_validation import validate_overrides, validate_weekly_hours
from ataba.domain.clock import get_current_time
from ataba.domain.enums import ApprovalStatus, Role
from ataba.domain.errors import ReasonCode, RefusalError
from ataba.domain.geo import Point
from ataba.domain.money import format_money, validate_precision
from ataba.domain.text import normalize_phone
from ataba.models.accounts.user import User
from ataba.models.catalog.store import Store
from ataba.models.database import db_session
from ataba.schemas.base import PointInput
from ataba.schemas.own_store.profile import OwnStoreResponse, OwnStoreUpdate, StoreApplication
from ataba.services.accounts.sessions import announce_account_change
from ataba.services.accounts.users import (
    lock_owned_store,
    lock_user,
    validate_applicant_role,
    validate_no_pending_deletion,
)
from ataba.services.catalog.ownership import get_owned_store
from ataba.services.cities import match_city
from ataba.services.core.transactions import commit_transaction
from ataba.services.photos.uploads import prepare_photo_change
from ataba.services.photos.urls import build_photo_url

# Request fields that are stored as they are.
PLAIN_FIELDS = {
    "type",
    "name_en",
    "name_ar",
    "address_line",
    "lat",
    "lng",
    "delivery_radius_km",
    "delivery_fee",
    "min_order",
    "prep_minutes",
    "hours",
}


def submit_store_application(user: User, application: StoreApplication) -> OwnStoreResponse:
    """Create the user's store, or replace a pending or declined application, and queue it for approval."""
    lock_user(user)
    validate_applicant_role(user, Role.STORE_OPERATOR)
    validate_no_pending_deletion(user)
    store = lock_owned_store(user)
    if store is not None:
        validate_application_editable(store.status)
    city = match_city(Point(application.lat, application.lng))

    store = store or Store(owner_id=user.id)
    store.city = city
    store.status, store.status_reason = ApprovalStatus.PENDING, None
    store.submitted_at = get_current_time()
    _apply_details(store, application)
    db_session.add(store)
    announce_account_change(user.id)
    commit_transaction()
    return build_own_store_response(store)


def update_own_store(user: User, store_update: OwnStoreUpdate) -> OwnStoreResponse:
    if store_update.is_accepting_orders:
        lock_user(user)
        validate_no_pending_deletion(user)
    store = get_owned_store(user, lock=True)
    if "photo_id" in store_update.model_fields_set:
        prepare_photo_change(user, store.photo_id, store_update.photo_id)
        store.photo_id = store_update.photo_id
    if store_update.location is not None:
        _move_store(store, store_update.location)
    if store_update.cuisines is not None:
        store.cuisines = list(dict.fromkeys(store_update.cuisines))
    if store_update.hours_overrides is not None:
        overrides: list[Any] = [override.model_dump(mode="json") for override in store_update.hours_overrides]
        validate_overrides(overrides)
        store.hours_overrides = sorted(overrides, key=lambda override: override["starts_on"])
    _apply_details(store, store_update)
    validate_precision(store.delivery_fee, store.city.currency, "deliveryFee")
    validate_precision(store.min_order, store.city.currency, "minOrder")
    _apply_switches(store, store_update, get_current_time())
    commit_transaction()
    return build_own_store_response(store)


def build_own_store_response(store: Store) -> OwnStoreResponse:
    now = get_current_time()
    currency = store.city.currency
    open_state = get_open_state(store.schedule, now)
    busy_extra_minutes = store.get_prep_minutes(now) - store.prep_minutes
    derived_values = {
        "currency": currency,
        "photo_url": build_photo_url(store.photo_id),
        "delivery_fee": format_money(store.delivery_fee, currency),
        "min_order": format_money(store.min_order, currency),
        "paused_until": store.paused_until if store.paused_until and store.paused_until > now else None,
        "busy_until": store.busy_until if busy_extra_minutes else None,
        "busy_extra_minutes": busy_extra_minutes,
        "open": open_state.is_open,
        "open_changes_at": open_state.changes_at,
    }
    stored_values = {
        name: getattr(store, name) for name in OwnStoreResponse.model_fields if name not in derived_values
    }
    return OwnStoreResponse.model_validate(stored_values | derived_values)


def _apply_details(store: Store, details: StoreApplication | OwnStoreUpdate) -> None:
    for field_name, value in details.model_dump(include=PLAIN_FIELDS, exclude_none=True).items():
        setattr(store, field_name, value)
    validate_weekly_hours(store.hours)
    if details.phone is not None:
        store.phone = normalize_phone(details.phone, store.city.country) if details.phone else None


def _move_store(store: Store, location: PointInput) -> None:
    """A store stays in its city, whose currency its prices and balance are in."""
    if match_city(Point(location.lat, location.lng)).id != store.city_id:
        raise RefusalError(ReasonCode.DIFFERENT_CITY, f"location must be in city {store.city_id}")
    store.lat, store.lng = location.lat, location.lng


def _apply_switches(store: Store, store_update: OwnStoreUpdate, now: datetime) -> None:
    if store_update.is_accepting_orders is not None:
        store.is_accepting_orders = store_update.is_accepting_orders
        store.paused_until = None
    if store_update.pause_minutes is not None:
        store.paused_until = now + timedelta(minutes=store_update.pause_minutes)
    if store_update.busy_mode is not None:
        store.busy_extra_minutes = store_update.busy_mode.extra_minutes
        store.busy_until = now + timedelta(minutes=store_update.busy_mode.duration_minutes)
