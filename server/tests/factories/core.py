"""Factories of cities, users, stores and riders. By default they all share one city, Cairo."""

from decimal import Decimal
from uuid import uuid4

from factory import LazyFunction, SelfAttribute, Sequence, SubFactory, Trait

from ataba.domain.clock import get_current_time
from ataba.domain.enums import ApprovalStatus, Role, StoreType, VehicleType
from ataba.models.accounts.address import Address
from ataba.models.accounts.user import User
from ataba.models.catalog.item import Item, MenuSection
from ataba.models.catalog.store import Store
from ataba.models.city import City
from ataba.models.delivery.rider import Rider
from tests.factories.base import ModelFactory, factory_session

KM_PER_LATITUDE_DEGREE = 111.195


def build_daily_hours(open_time="00:00", close_time="00:00"):
    return [{"day": day, "open": open_time, "close": close_time} for day in range(1, 8)]


def build_addon_group(minimum=0, maximum=1, prices=("0.00", "20.00")):
    options = [
        {"id": str(uuid4()), "name_en": f"Option {index}", "name_ar": f"خيار {index}", "price": price}
        for index, price in enumerate(prices, start=1)
    ]
    names = {"name_en": "Size", "name_ar": "الحجم"}
    return {"id": str(uuid4()), **names, "min": minimum, "max": maximum, "options": options}


class CityFactory(ModelFactory):
    class Meta:
        model = City

    class Params:
        kuwait = Trait(
            name_en="Kuwait City",
            name_ar="مدينة الكويت",
            country="KW",
            currency="KWD",
            time_zone="Asia/Kuwait",
            lat=29.3759,
            lng=47.9774,
        )

    name_en = "Cairo"
    name_ar = "القاهرة"
    country = "EG"
    currency = "EGP"
    time_zone = "Africa/Cairo"
    active = True
    lat = 30.0444
    lng = 31.2357
    radius_km = 30
    commission_percent = Decimal(15)
    rider_base_pay = Decimal(20)
    rider_pay_per_km = Decimal(5)
    rider_cash_limit = Decimal(2000)
    parcel_base_fee = Decimal(25)
    parcel_fee_per_km = Decimal(6)
    parcel_medium_surcharge = Decimal(10)
    parcel_large_surcharge = Decimal(25)
    points_per_unit = Decimal(1)
    point_value = Decimal("0.01")
    cashback_percent = Decimal(2)
    referral_bonus = Decimal(50)


def get_default_city():
    return factory_session.query(City).filter_by(name_en="Cairo").first() or CityFactory()


def calculate_latitude(north_km):
    """Return the latitude `north_km` north of the default city's center."""
    return CityFactory.lat + north_km / KM_PER_LATITUDE_DEGREE


class UserFactory(ModelFactory):
    class Meta:
        model = User

    name = Sequence(lambda index: f"User {index}")
    email = Sequence(lambda index: f"user{index}@example.org")
    contact_phone = Sequence(lambda index: f"+2010{index:08d}")
    role = Role.CUSTOMER


class AddressFactory(ModelFactory):
    class Meta:
        model = Address

    user = SubFactory(UserFactory)
    city = LazyFunction(get_default_city)
    label = "Home"
    line = "14 Brazil St, Zamalek"
    lat = SelfAttribute("city.lat")
    lng = SelfAttribute("city.lng")


class StoreFactory(ModelFactory):
    """An approved store at the city center that is always open. Pass `owner` to choose its operator."""

    class Meta:
        model = Store

    class Params:
        owner = SubFactory(UserFactory, role=Role.STORE_OPERATOR)

    city = LazyFunction(get_default_city)
    owner_id = SelfAttribute("owner.id")
    type = StoreType.RESTAURANT
    name_en = Sequence(lambda index: f"Store {index}")
    name_ar = Sequence(lambda index: f"متجر {index}")
    address_line = "26 July St"
    lat = SelfAttribute("city.lat")
    lng = SelfAttribute("city.lng")
    delivery_fee = Decimal(10)
    status = ApprovalStatus.APPROVED
    hours = LazyFunction(build_daily_hours)


def create_store_at(north_km, **attributes):
    return StoreFactory(lat=calculate_latitude(north_km), **attributes)


class MenuSectionFactory(ModelFactory):
    class Meta:
        model = MenuSection

    store = SubFactory(StoreFactory)
    name_en = Sequence(lambda index: f"Section {index}")
    name_ar = Sequence(lambda index: f"قسم {index}")
    sort = Sequence(int)


class ItemFactory(ModelFactory):
    class Meta:
        model = Item

    store = SubFactory(StoreFactory)
    city_id = SelfAttribute("store.city_id")
    section = SubFactory(MenuSectionFactory, store=SelfAttribute("..store"))
    name_en = Sequence(lambda index: f"Item {index}")
    name_ar = Sequence(lambda index: f"صنف {index}")
    price = Decimal(100)
    sort = Sequence(int)


class RiderFactory(ModelFactory):
    """An approved, available rider at the city center."""

    class Meta:
        model = Rider

    user = SubFactory(UserFactory, role=Role.RIDER)
    city = LazyFunction(get_default_city)
    vehicle_type = VehicleType.MOTORCYCLE
    status = ApprovalStatus.APPROVED
    is_available = True
    lat = SelfAttribute("city.lat")
    lng = SelfAttribute("city.lng")
    located_at = LazyFunction(get_current_time)
