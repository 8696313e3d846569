"""Routes that only the development entry adds. They answer loopback clients only."""

from ipaddress import ip_address
from uuid import UUID

from flask import Blueprint, abort, request

from ataba.models.orders.order import Order
from ataba.services.core.transactions import get_row
from dev.fakes import FakeCodeSender


def create_dev_blueprint(code_sender: FakeCodeSender) -> Blueprint:
    blueprint = Blueprint("dev", __name__, url_prefix="/dev")

    @blueprint.before_request
    def refuse_remote_clients() -> None:
        if not ip_address(request.remote_addr or "").is_loopback:
            abort(404)

    @blueprint.get("/codes")
    def get_latest_code() -> dict[str, str]:
        return {"code": code_sender.find_latest_code(request.args["recipient"]) or abort(404)}

    @blueprint.get("/pins/<uuid:order_id>")
    def get_delivery_pin(order_id: UUID) -> dict[str, str | None]:
        """Stands in for the customer telling a simulated rider the PIN."""
        return {"pin": get_row(Order, order_id).delivery_pin}

    return blueprint
