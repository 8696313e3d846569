"""Plays the seeded stores and riders through the public API. The test store is left to the test logins."""

import argparse
import time
from collections.abc import Callable
from contextlib import suppress
from functools import partial

import requests

from ataba.domain.geo import Point
from dev.api_client import ApiClient, wait_for_api
from dev.seed.accounts import SIMULATED_CUSTOMERS, SIMULATED_RIDERS, TEST_STORE_KEY, get_operator_email
from dev.seed.data_files import read_data_file, read_store_records
from dev.simulator.rider import SimulatedRider
from dev.simulator.store import advance_store_orders

STEP_INTERVAL_SECONDS = 3
STORE_RECORDS = read_store_records()
TEST_STORE_NAME = STORE_RECORDS[TEST_STORE_KEY]["name_en"]


def build_steps(api_url: str) -> list[Callable[[], None]]:
    steps: list[Callable[[], None]] = [
        partial(advance_store_orders, ApiClient(api_url).sign_in(get_operator_email(store_key)))
        for store_key in STORE_RECORDS
        if store_key != TEST_STORE_KEY
    ]
    cities = read_data_file("cities.toml")
    for index, person in enumerate(SIMULATED_RIDERS):
        city = cities[person.city_key]
        location = Point(city["lat"] + index * 0.005, city["lng"] - index * 0.006)
        steps.append(
            SimulatedRider(ApiClient(api_url).sign_in(person.email), location, TEST_STORE_NAME).run_step
        )
    return steps


def run_simulation(api_url: str) -> None:
    wait_for_api(api_url)
    steps = build_steps(api_url)
    while True:
        for run_step in steps:
            try:
                run_step()
            except requests.RequestException as error:
                print(error, flush=True)
        time.sleep(STEP_INTERVAL_SECONDS)


def place_test_store_order(api_url: str) -> None:
    client = ApiClient(api_url).sign_in(SIMULATED_CUSTOMERS[0].email)
    address = client.send_request("GET", "/addresses")["items"][0]
    store = client.send_request("GET", "/stores", cityId=address["cityId"], q=TEST_STORE_NAME)["items"][0]
    items = client.send_request("GET", f"/stores/{store['id']}/items")["items"]
    lines = [
        {"itemId": item["id"], "qty": 1} for item in items if item["inStock"] and not item["addonGroups"]
    ]
    cart = {"storeId": store["id"], "addressId": address["id"], "lines": lines[:3]}
    total = client.send_request("POST", "/orders/quote", cart)["total"]
    order = client.send_request("POST", "/orders", {**cart, "payMethod": "cash", "expectedTotal": total})
    print(f"Placed order {order['number']} at {TEST_STORE_NAME}")


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--port", type=int, default=5001)
    parser.add_argument(
        "--place-order", action="store_true", help="place one order at the test store and exit"
    )
    arguments = parser.parse_args()
    run_command = place_test_store_order if arguments.place_order else run_simulation
    with suppress(KeyboardInterrupt):
        run_command(f"http://127.0.0.1:{arguments.port}")


if __name__ == "__main__":
    main()
