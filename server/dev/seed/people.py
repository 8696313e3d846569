from ataba.domain.enums import ApprovalStatus, Role
from ataba.models.accounts.address import Address
from ataba.models.accounts.user import User
from ataba.models.city import City
from ataba.models.database import db_session
from ataba.models.delivery.rider import Rider
from dev.seed.accounts import SeedPerson

PHONES_BY_CITY = {"cairo": "+201001234567", "kuwait": "+96550012345"}
ADDRESSES_BY_CITY = {
    "cairo": {"line": "14 Brazil St, Zamalek", "notes": "Floor 3, Apt 7", "lat": 30.0635, "lng": 31.2165},
    "kuwait": {"line": "Block 2, Street 5, Dasman", "notes": "House 12", "lat": 29.3862, "lng": 47.9981},
}


def create_user(person: SeedPerson, role: Role) -> User:
    user = User(
        role=role, name=person.name, email=person.email, contact_phone=PHONES_BY_CITY[person.city_key]
    )
    db_session.add(user)
    db_session.flush()
    return user


def create_customer(person: SeedPerson, cities: dict[str, City]) -> Address:
    """Create the customer and return their address."""
    user = create_user(person, Role.CUSTOMER)
    address = Address(
        user=user, city=cities[person.city_key], label="Home", **ADDRESSES_BY_CITY[person.city_key]
    )
    db_session.add(address)
    return address


def create_rider(
    person: SeedPerson, cities: dict[str, City], status: ApprovalStatus = ApprovalStatus.APPROVED
) -> Rider:
    rider = Rider(
        user=create_user(person, Role.RIDER),
        city=cities[person.city_key],
        vehicle_type=person.vehicle_type,
        plate_number=person.plate_number,
        status=status,
    )
    db_session.add(rider)
    return rider
