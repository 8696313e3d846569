"""A customer's saved addresses."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import joinedload

from ataba.domain.errors import NotFoundError, validate_below_limit
from ataba.domain.geo import Point
from ataba.models.accounts.address import Address
from ataba.models.accounts.user import User
from ataba.models.database import db_session
from ataba.schemas.accounts.addresses import AddressInput
from ataba.services.accounts.users import lock_user
from ataba.services.cities import match_city
from ataba.services.core.transactions import commit_transaction, get_row

MAX_ADDRESS_COUNT = 30


def get_owned_address(user: User, address_id: UUID) -> Address:
    address = get_row(Address, address_id)
    if address.user_id != user.id:
        raise NotFoundError("Address", address_id)
    return address


def list_addresses(user: User) -> Sequence[Address]:
    statement = select(Address).filter_by(user_id=user.id).order_by(Address.created_at, Address.id)
    return db_session.scalars(statement.options(joinedload(Address.city))).all()


def create_address(user: User, address_input: AddressInput) -> Address:
    # The user's row lock serializes all writes to that user's addresses.
    lock_user(user)
    address_count = db_session.scalars(select(func.count()).where(Address.user_id == user.id)).one()
    validate_below_limit(address_count, MAX_ADDRESS_COUNT, "addresses per user")
    address = Address(user_id=user.id)
    _apply_input(address, address_input)
    db_session.add(address)
    commit_transaction()
    return address


def update_address(user: User, address_id: UUID, address_input: AddressInput) -> Address:
    lock_user(user)
    address = get_owned_address(user, address_id)
    _apply_input(address, address_input)
    commit_transaction()
    return address


def delete_address(user: User, address_id: UUID) -> None:
    lock_user(user)
    db_session.delete(get_owned_address(user, address_id))
    commit_transaction()


def _apply_input(address: Address, address_input: AddressInput) -> None:
    address.city = match_city(Point(address_input.lat, address_input.lng))
    address.label = address_input.label
    address.line = address_input.line
    address.notes = address_input.notes or None
    address.lat = address_input.lat
    address.lng = address_input.lng
