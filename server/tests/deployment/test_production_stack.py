import json
import re
import time
from queue import Queue

import pytest
import requests
import socketio
import websocket

from ataba.models.accounts.user import User
from dev.api_client import ApiClient
from tests.factories.core import AddressFactory, ItemFactory, RiderFactory, UserFactory

EVENT_TIMEOUT_SECONDS = 90

pytestmark = [pytest.mark.usefixtures("app"), pytest.mark.xdist_group("production_stack")]


@pytest.fixture
def sign_in(production_stack):
    """Return a function that signs in by e-mail through the TLS proxy and gives the client and the code."""
    clients = []

    def sign_in_by_email(email):
        client = ApiClient(production_stack.public_url)
        clients.append(client)
        client.session.trust_env = False
        client.session.verify = production_stack.certificate_path
        client.send_request("POST", "/auth/request", {"email": email})
        client.code = re.search(r"\d{6}", production_stack.inbox.messages[-1].get_payload())[0]
        client.token = client.send_request("POST", "/auth/verify", {"email": email, "code": client.code})[
            "token"
        ]
        client.session.headers["Authorization"] = f"Bearer {client.token}"
        return client

    yield sign_in_by_email
    for client in clients:
        client.session.close()


def place_cash_order(customer, address, item):
    cart = {
        "storeId": str(item.store_id),
        "addressId": str(address.id),
        "lines": [{"itemId": str(item.id), "qty": 1}],
    }
    return customer.send_request("POST", "/orders", {**cart, "payMethod": "cash", "expectedTotal": "110.00"})


def wait_for_offer(rider):
    deadline = time.monotonic() + EVENT_TIMEOUT_SECONDS
    while not (offers := rider.send_request("GET", "/rider/offers")["items"]):
        assert time.monotonic() < deadline, "the worker produced no offer"
        time.sleep(0.2)
    return offers[0]


def test_default_installation_offers_email_and_cash(sign_in):
    config = sign_in("mona@example.org").send_request("GET", "/config")

    assert (config["signInChannels"], config["payMethods"]) == (["email"], ["cash"])


def test_cash_order_is_dispatched_and_delivered(sign_in, database):
    address, item = AddressFactory(), ItemFactory()
    store = sign_in(database.get_one(User, item.store.owner_id).email)
    rider = sign_in(RiderFactory().user.email)
    status_path = f"/orders/{place_cash_order(sign_in(address.user.email), address, item)['id']}/status"

    for status in ["accepted", "preparing", "ready"]:
        store.send_request("PATCH", status_path, {"status": status})
    rider.send_request("POST", f"/rider/offers/{wait_for_offer(rider)['id']}/accept")
    rider.send_request("PATCH", status_path, {"status": "picked_up"})
    order = rider.send_request("PATCH", status_path, {"status": "delivered", "cashCollected": True})

    assert (order["status"], order["paymentStatus"]) == ("delivered", "cash_collected")


def test_websocket_event_passes_through_the_proxy(production_stack, sign_in, database):
    address, item = AddressFactory(), ItemFactory()
    store = sign_in(database.get_one(User, item.store.owner_id).email)
    events = Queue()
    socket = socketio.Client(http_session=store.session, handle_sigint=False)
    socket.on("order.status", events.put)
    socket.connect(
        production_stack.public_url, auth={"token": store.token}, transports=["websocket"], wait_timeout=30
    )
    try:
        order = place_cash_order(sign_in(address.user.email), address, item)

        assert events.get(timeout=EVENT_TIMEOUT_SECONDS)["orderId"] == order["id"]
    finally:
        socket.disconnect()


@pytest.fixture
def socket_url(production_stack):
    origin = production_stack.internal_url.replace("http", "ws", 1)
    return f"{origin}/socket.io/?EIO=4&transport=websocket"


@pytest.fixture
def raw_socket(socket_url, sign_in):
    """A customer's WebSocket after the Socket.IO handshake. Tests write its packets by hand."""
    socket = websocket.create_connection(socket_url, timeout=30)
    socket.recv()
    socket.send("40" + json.dumps({"token": sign_in(UserFactory().email).token}))
    assert socket.recv().startswith("40")
    yield socket
    socket.shutdown()


def test_socket_compression_is_declined(socket_url):
    offer = {"Sec-WebSocket-Extensions": "permessage-deflate"}

    socket = websocket.create_connection(socket_url, timeout=30, header=offer)
    socket.shutdown()

    assert "sec-websocket-extensions" not in socket.headers


def test_socket_message_over_256_kilobytes_closes_the_connection(raw_socket):
    raw_socket.send("421" + json.dumps(["chat.send", "a" * 256 * 1024]))

    # Engine.IO's close packet is "1", and a WebSocket close frame reads as empty text.
    assert raw_socket.recv() in ("1", "")


def test_socket_answers_after_a_deeply_nested_message(raw_socket):
    raw_socket.send('421["chat.send",' + "[" * 50_000 + "]" * 50_001)

    raw_socket.send('422["chat.send",{}]')

    assert raw_socket.recv().startswith('432[{"error":{"code":"validation_failed"')


def test_logs_hold_no_personal_data(production_stack, sign_in):
    address = AddressFactory()
    customer = sign_in(address.user.email)
    customer.send_request("GET", "/cities/match", lat=address.lat, lng=address.lng)
    place_cash_order(customer, address, ItemFactory())

    log_text = production_stack.log_path.read_text()

    private_values = [
        address.user.email,
        address.user.contact_phone,
        address.line,
        str(address.lng),
        customer.token,
        customer.code,
    ]
    assert [
        value for value in private_values if re.search(rf"(?<![\w.:]){re.escape(value)}\b", log_text)
    ] == []


def test_request_id_links_a_response_to_its_log_line(production_stack):
    request_id = requests.get(f"{production_stack.internal_url}/ready").headers["X-Request-Id"]

    (log_line,) = [line for line in production_stack.log_path.read_text().splitlines() if request_id in line]

    assert json.loads(log_line)["route"] == "/ready"


def test_metrics_are_served_internally(production_stack):
    headers = {"Authorization": f"Bearer {production_stack.metrics_token}"}

    response = requests.get(f"{production_stack.internal_url}/metrics", headers=headers)

    assert 'ataba_http_request_duration_seconds_count{method="GET",route="/health"' in response.text


def test_proxy_hides_metrics(production_stack):
    headers = {"Authorization": f"Bearer {production_stack.metrics_token}"}

    response = requests.get(
        f"{production_stack.public_url}/metrics", headers=headers, verify=production_stack.certificate_path
    )

    assert response.status_code == 404


def test_rate_limit_counts_each_forwarded_client_separately(production_stack):
    def post_verification(client_address):
        url = f"{production_stack.internal_url}/auth/verify"
        return requests.post(url, json={}, headers={"X-Forwarded-For": client_address}).status_code

    for _ in range(30):
        post_verification("192.0.2.1")

    assert (post_verification("192.0.2.1"), post_verification("192.0.2.2")) == (429, 422)
