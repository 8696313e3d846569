"""Creating, editing and activating cities."""

from collections import defaultdict
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, exists, func, or_, select

from ataba.domain.enums import ApprovalStatus
from ataba.domain.errors import FieldError, ReasonCode, RefusalError
from ataba.domain.money import ZERO, format_money, validate_precision
from ataba.models.accounts.user import User
from ataba.models.catalog.store import Store
from ataba.models.city import City
from ataba.models.database import db_session
from ataba.models.deals.coupon import Coupon
from ataba.models.delivery.rider import Rider
from ataba.models.operations.audit_entry import AuditAction
from ataba.models.orders.order import Order
from ataba.schemas.admin.cities import AdminCityResponse, CityInput, CityTariffsInput, PartnerCounts
from ataba.schemas.cities import CityResponse
from ataba.services.admin.audit import record_admin_action
from ataba.services.admin.countries import list_countries
from ataba.services.admin.partners import IS_PARTNER_ACCOUNT
from ataba.services.core.transactions import commit_transaction, lock_row

TARIFF_FIELD_NAMES = tuple(CityTariffsInput.model_fields)

# Each of these tables holds amounts in the city's currency.
IS_CURRENCY_LOCKED = or_(
    exists().where(Store.city_id == City.id),
    exists().where(Coupon.city_id == City.id),
    # With EXISTS, PostgreSQL may scan every order for a city that has none. max() always uses the index.
    select(func.max(Order.created_at)).where(Order.city_id == City.id).scalar_subquery().is_not(None),
)


def list_admin_cities(*conditions: ColumnElement[bool]) -> list[AdminCityResponse]:
    statement = select(City, IS_CURRENCY_LOCKED).where(*conditions).order_by(City.created_at, City.name_en)
    rows = db_session.execute(statement).all()
    city_ids = [city.id for city, _ in rows]
    store_counts = _count_partners(Store, Store.owner_id, city_ids)
    rider_counts = _count_partners(Rider, Rider.user_id, city_ids)
    return [
        AdminCityResponse(
            **dict(CityResponse.model_validate(city)),
            **{name: format_money(getattr(city, name), city.currency) for name in TARIFF_FIELD_NAMES},
            commission_percent=float(city.commission_percent),
            is_currency_locked=is_currency_locked,
            store_counts=PartnerCounts(**store_counts[city.id]),
            rider_counts=PartnerCounts(**rider_counts[city.id]),
        )
        for city, is_currency_locked in rows
    ]


def create_city(admin: User, city_input: CityInput) -> AdminCityResponse:
    """Create an inactive city."""
    city = City()
    _apply_input(city, city_input)
    db_session.add(city)
    return _commit_change(admin, city, AuditAction.CITY_CREATED)


def update_city(admin: User, city_id: UUID, city_input: CityInput) -> AdminCityResponse:
    city = lock_row(City, city_id)
    if city_input.currency != city.currency:
        _validate_currency_change(city)
        # These are in the previous currency: a bonus of EGP 50 must not become KWD 50.
        city.points_per_unit = city.point_value = city.referral_bonus = ZERO
    _apply_input(city, city_input)
    return _commit_change(admin, city, AuditAction.CITY_UPDATED)


def set_city_active(admin: User, city_id: UUID, active: bool) -> AdminCityResponse:
    city = lock_row(City, city_id)
    city.active = active
    return _commit_change(admin, city, AuditAction.CITY_ACTIVATED if active else AuditAction.CITY_DEACTIVATED)


def _count_partners(
    model: type[Store] | type[Rider], user_id: SQLColumnExpression[UUID], city_ids: list[UUID]
) -> dict[UUID, dict[str, int]]:
    counts_by_city: dict[UUID, dict[str, int]] = defaultdict(dict)
    # An approved partner cannot change roles and is suspended on deletion, so its account is not looked up.
    is_counted = or_(
        model.status == ApprovalStatus.APPROVED,
        select(IS_PARTNER_ACCOUNT[model]).where(User.id == user_id).scalar_subquery(),
    )
    statement = (
        select(model.city_id, model.status, func.count())
        .where(model.city_id.in_(city_ids), is_counted)
        .group_by(model.city_id, model.status)
    )
    for city_id, status, row_count in db_session.execute(statement):
        counts_by_city[city_id][status] = row_count
    return counts_by_city


def _validate_currency_change(city: City) -> None:
    # Unlike lock_row, FOR UPDATE waits for uncommitted inserts that reference the city.
    db_session.refresh(city, with_for_update=True)
    if db_session.scalar(select(IS_CURRENCY_LOCKED).where(City.id == city.id)):
        raise RefusalError(
            ReasonCode.CURRENCY_LOCKED, f"city {city.id} has stores, coupons or orders in {city.currency}"
        )


def _validate_input(city_input: CityInput) -> None:
    countries = list_countries()
    country = next((country for country in countries if country.code == city_input.country), None)
    if country is None:
        raise FieldError("country", f"country must be an ISO 3166 code, got {city_input.country}")
    if city_input.time_zone not in {time_zone.id for time_zone in country.time_zones}:
        raise FieldError("timeZone", f"timeZone must be an IANA time zone of country={country.code}")
    if city_input.currency not in {country.currency.code for country in countries}:
        raise FieldError("currency", f"currency must be a current ISO 4217 code, got {city_input.currency}")
    for name, field in CityTariffsInput.model_fields.items():
        validate_precision(getattr(city_input, name), city_input.currency, field.alias or name)


def _apply_input(city: City, city_input: CityInput) -> None:
    _validate_input(city_input)
    for field_name, value in city_input.model_dump(exclude={"center"}).items():
        setattr(city, field_name, value)
    city.lat, city.lng = city_input.center.lat, city_input.center.lng


def _commit_change(admin: User, city: City, action: AuditAction) -> AdminCityResponse:
    record_admin_action(admin, action, city.name_en, city.name_ar)
    db_session.flush()
    (response,) = list_admin_cities(City.id == city.id)
    commit_transaction()
    return response
