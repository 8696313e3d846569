"""Fills an empty development database, and keeps its flash sales live."""

from decimal import Decimal

from sqlalchemy import select

from ataba.domain.enums import ApprovalStatus, Role
from ataba.models.city import City
from ataba.models.database import db_session
from ataba.services.browse.recommendations import refresh_city_statistics
from dev.app import app
from dev.seed.accounts import (
    PENDING_RIDER,
    SIMULATED_CUSTOMERS,
    SIMULATED_RIDERS,
    TEST_ADMIN,
    TEST_CUSTOMER,
    TEST_RIDER,
)
from dev.seed.data_files import read_data_file
from dev.seed.deals import create_coupons, renew_flash_sales
from dev.seed.history import create_history
from dev.seed.people import create_customer, create_rider, create_user
from dev.seed.stores import create_stores


def create_cities() -> dict[str, City]:
    tariffs = read_data_file("tariffs.toml")
    cities = {
        key: City(**record, **{name: Decimal(value) for name, value in tariffs[record["currency"]].items()})
        for key, record in read_data_file("cities.toml").items()
    }
    db_session.add_all(cities.values())
    return cities


def seed_database() -> None:
    cities = create_cities()
    admin = create_user(TEST_ADMIN, Role.ADMIN)
    stores = create_stores(cities, admin.id)
    addresses = [create_customer(person, cities) for person in [TEST_CUSTOMER, *SIMULATED_CUSTOMERS]]
    riders = [create_rider(person, cities) for person in [TEST_RIDER, *SIMULATED_RIDERS]]
    create_rider(PENDING_RIDER, cities, ApprovalStatus.PENDING)
    create_coupons(cities["cairo"], stores)
    db_session.commit()
    db_session.remove()
    create_history(stores, addresses, riders, admin)
    for city in cities.values():
        refresh_city_statistics(city.id)


def main() -> None:
    with app.app_context():
        if db_session.scalar(select(City.id).limit(1)) is None:
            print("Seeding the development database", flush=True)
            seed_database()
        renew_flash_sales()
        db_session.commit()


if __name__ == "__main__":
    main()
