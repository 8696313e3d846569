from datetime import datetime, timedelta

from ataba.domain.clock import get_current_time
from dev.api_client import ApiClient

# For each status, the next status and the delay before it.
NEXT_STAGES = {
    "placed": ("accepted", timedelta(seconds=5)),
    "accepted": ("preparing", timedelta(seconds=6)),
    "preparing": ("ready", timedelta(seconds=20)),
}


def advance_store_orders(client: ApiClient) -> None:
    for order in client.send_request("GET", "/orders", scope="active")["items"]:
        if order["status"] not in NEXT_STAGES:
            continue
        next_status, delay = NEXT_STAGES[order["status"]]
        if get_current_time() >= datetime.fromisoformat(order["events"][-1]["createdAt"]) + delay:
            client.send_request("PATCH", f"/orders/{order['id']}/status", {"status": next_status})
