"""Who the seed creates. The simulator signs in as the same stores and riders."""

import json
from typing import NamedTuple

from ataba.domain.enums import VehicleType
from dev.databases import SERVER_DIRECTORY

TEST_LOGINS: dict[str, str] = json.loads((SERVER_DIRECTORY.parent / "dev" / "test-logins.json").read_text())
TEST_STORE_KEY = "kababgy-el-hussein"


class SeedPerson(NamedTuple):
    name: str
    email: str
    city_key: str = "cairo"
    vehicle_type: VehicleType = VehicleType.MOTORCYCLE
    plate_number: str | None = None


TEST_CUSTOMER = SeedPerson("Mona Adel", TEST_LOGINS["customer"])
TEST_RIDER = SeedPerson("Karim Fathy", TEST_LOGINS["rider"], plate_number="KMS 4821")
TEST_ADMIN = SeedPerson("Dina Samir", TEST_LOGINS["admin"])
PENDING_RIDER = SeedPerson("Hossam Ezzat", "hossam@riders.example.org", plate_number="GTR 5307")

SIMULATED_RIDERS = [
    SeedPerson("Mahmoud Saad", "mahmoud@riders.example.org", plate_number="BNL 7164"),
    SeedPerson("Youssef Nabil", "youssef@riders.example.org", plate_number="SDW 2958"),
    SeedPerson("Mina Gerges", "mina@riders.example.org", vehicle_type=VehicleType.BICYCLE),
    SeedPerson("Tarek Helmy", "tarek@riders.example.org", plate_number="FHY 6432"),
    SeedPerson("Bader Salem", "bader@riders.example.org", "kuwait", VehicleType.CAR, "17-40936"),
]
SIMULATED_CUSTOMERS = [
    SeedPerson("Omar Khaled", "omar@customers.example.org"),
    SeedPerson("سلمى حسن", "salma@customers.example.org"),
    SeedPerson("Nadine Fouad", "nadine@customers.example.org"),
    SeedPerson("أحمد مصطفى", "ahmed@customers.example.org"),
    SeedPerson("Dalal Nasser", "dalal@customers.example.org", "kuwait"),
]


def get_operator_email(store_key: str) -> str:
    return TEST_LOGINS["store"] if store_key == TEST_STORE_KEY else f"{store_key}@stores.example.org"
