"""Gives a user every kind of personal data, deletes the user, then searches the whole database for it."""

from datetime import timedelta

import pytest
from sqlalchemy import Numeric, exists, func, select

from ataba.domain.enums import OrderStatus, Role
from ataba.models.base import Base
from tests.accounts.personal_data import (
    PERSONAL_DATA_PATTERN,
    create_customer_data,
    create_rider_data,
    create_store_operator_data,
)
from tests.factories.base import factory_session
from tests.factories.core import StoreFactory
from tests.factories.delivery import OfferFactory
from tests.factories.orders import OrderFactory

# A table that references users or riders must be listed here, after deciding whether erasure applies to it.
TABLES_WITH_PERSONAL_DATA = {
    "addresses",
    "audit_entries",
    "favorites",
    "messages",
    "order_events",
    "orders",
    "payment_methods",
    "photos",
    "problem_reports",
    "reviews",
    "riders",
    "stores",
    "user_sessions",
    "users",
}
TABLES_WITHOUT_PERSONAL_DATA = {"deletion_requests", "ledger_entries", "offers", "reward_balances"}


def list_columns():
    return [column for table in Base.metadata.sorted_tables for column in table.columns]


def find_tables_matching(pattern):
    return {
        table.name
        for table in Base.metadata.sorted_tables
        if factory_session.scalar(
            select(exists().where(func.concat_ws(" ", *table.columns).regexp_match(pattern)))
        )
    }


def read_amounts():
    return {
        str(column): factory_session.scalars(select(column).order_by(column)).all()
        for column in list_columns()
        if isinstance(column.type, Numeric)
    }


DATA_BUILDERS = [create_customer_data, create_rider_data, create_store_operator_data]


def test_every_table_that_references_a_person_is_classified(app):
    referencing_tables = {
        column.table.name
        for column in list_columns()
        if any(foreign_key.column.table.name in ("users", "riders") for foreign_key in column.foreign_keys)
    }

    assert referencing_tables == TABLES_WITH_PERSONAL_DATA | TABLES_WITHOUT_PERSONAL_DATA


@pytest.mark.parametrize("create_data", DATA_BUILDERS)
def test_no_column_holds_personal_data_after_deletion(delete_user, create_data):
    user = create_data()
    assert {"users", "order_events"} < find_tables_matching(PERSONAL_DATA_PATTERN)

    delete_user(user.id)

    assert find_tables_matching(PERSONAL_DATA_PATTERN) == set()


@pytest.mark.parametrize("create_data", DATA_BUILDERS)
def test_deletion_changes_no_amount(delete_user, create_data):
    user = create_data()
    expected_amounts = read_amounts()

    delete_user(user.id)

    assert read_amounts() == expected_amounts


@pytest.mark.parametrize("create_data", DATA_BUILDERS)
def test_deletion_keeps_the_data_of_other_users(delete_user, create_data):
    create_data()
    expected_tables = find_tables_matching(PERSONAL_DATA_PATTERN)

    delete_user(StoreFactory().owner_id)

    assert find_tables_matching(PERSONAL_DATA_PATTERN) == expected_tables


def test_only_order_history_references_a_deleted_customer(delete_user):
    customer = create_customer_data()

    delete_user(customer.id)

    expected_tables = {
        "users",
        "deletion_requests",
        "orders",
        "problem_reports",
        "ledger_entries",
        "reward_balances",
    }
    assert find_tables_matching(str(customer.id)) == expected_tables


@pytest.mark.parametrize("role", [Role.CUSTOMER, Role.STORE_OPERATOR])
def test_no_exact_distance_to_an_erased_address_remains(delete_user, database, role):
    order = OrderFactory(status=OrderStatus.DELIVERED, distance_km=2.3456)
    offer = OfferFactory(order=order, pickup_distance_km=1.2345)

    delete_user(order.customer_id if role is Role.CUSTOMER else order.store.owner_id)

    database.expire_all()
    promised_duration = order.promised_at - order.placed_at
    assert (order.distance_km, promised_duration, offer.pickup_distance_km) == (3, timedelta(minutes=20), 0)
