from math import atan2, degrees
from typing import Any

from ataba.domain.geo import Point, calculate_distance_km
from dev.api_client import ApiClient

PICKUP_STEP_KM = 0.4
DELIVERY_STEP_COUNT = 15
MIN_DELIVERY_STEP_KM = 0.02


class SimulatedRider:
    def __init__(self, client: ApiClient, location: Point, excluded_store_name: str) -> None:
        self.client = client
        self.location = location
        self.heading = 0.0
        self.excluded_store_name = excluded_store_name

    def run_step(self) -> None:
        jobs = self.client.send_request("GET", "/orders", scope="active")["items"]
        if jobs:
            self._advance_job(jobs[0])
        else:
            self._answer_offer()

    def _answer_offer(self) -> None:
        if not self.client.send_request("GET", "/rider/status")["isAvailable"]:
            self.client.send_request("PUT", "/rider/availability", {"isAvailable": True})
        self._report_location()
        offers = self.client.send_request("GET", "/rider/offers")["items"]
        if offers:
            answer = "decline" if offers[0]["storeNameEn"] == self.excluded_store_name else "accept"
            self.client.send_request("POST", f"/rider/offers/{offers[0]['id']}/{answer}")

    def _advance_job(self, order: dict[str, Any]) -> None:
        if order["status"] == "picked_up":
            stop, next_status = order["dropoff"], "delivered"
            step_km = max(order["distanceKm"] / DELIVERY_STEP_COUNT, MIN_DELIVERY_STEP_KM)
        else:
            stop, next_status, step_km = order["pickup"], "picked_up", PICKUP_STEP_KM
        destination = Point(stop["lat"], stop["lng"])
        self._move_toward(destination, step_km)
        self._report_location()
        if self.location == destination and next_status in order["allowedTransitions"]:
            update = {"status": next_status, "cashCollected": next_status == "delivered"}
            if order["isPinRequired"]:
                update.update(self.client.send_request("GET", f"/dev/pins/{order['id']}"))
            self.client.send_request("PATCH", f"/orders/{order['id']}/status", update)

    def _move_toward(self, destination: Point, step_km: float) -> None:
        distance_km = calculate_distance_km(self.location, destination)
        if distance_km <= step_km:
            self.location = destination
            return
        lat_step = (destination.lat - self.location.lat) * step_km / distance_km
        lng_step = (destination.lng - self.location.lng) * step_km / distance_km
        self.location = Point(self.location.lat + lat_step, self.location.lng + lng_step)
        self.heading = degrees(atan2(lng_step, lat_step)) % 360

    def _report_location(self) -> None:
        self.client.send_request(
            "POST", "/rider/location", {**self.location._asdict(), "heading": self.heading}
        )
