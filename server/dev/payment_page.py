"""The fake gateway's hosted page. It offers test cards and wallets, so nobody types a real number."""

from typing import NamedTuple

from flask import Blueprint, abort, redirect, render_template, request, url_for
from werkzeug import Response

from ataba.adapters.payment_gateway import DeclineReason
from tests.fakes.payment_gateway import FakePaymentGateway, Outcome


class TestInstrument(NamedTuple):
    brand: str
    description: str
    outcome: Outcome | DeclineReason | None = None


# Keyed by pay method, then by last digits.
INSTRUMENTS = {
    "card": {
        "4242": TestInstrument("Visa", "Every payment succeeds"),
        "4444": TestInstrument("Mastercard", "Every payment succeeds"),
        "9995": TestInstrument("Visa", "Declined: insufficient funds", DeclineReason.INSUFFICIENT_FUNDS),
        "0069": TestInstrument("Mastercard", "Declined: expired", DeclineReason.EXPIRED),
        "0119": TestInstrument("Visa", "The gateway times out", Outcome.TIMEOUT_AFTER_ACTING),
    },
    "wallet": {
        "4567": TestInstrument("Nile Pay", "Every payment succeeds"),
        "0000": TestInstrument("Nile Pay", "Declined: insufficient funds", DeclineReason.INSUFFICIENT_FUNDS),
    },
}


def build_page_url(setup_id: str) -> str:
    return url_for("payment_page.handle_setup_page", setup_id=setup_id, _external=True)


def create_payment_page(gateway: FakePaymentGateway) -> Blueprint:
    blueprint = Blueprint("payment_page", __name__, template_folder="templates")

    @blueprint.route("/dev/payment-setups/<setup_id>", methods=["GET", "POST"])
    def handle_setup_page(setup_id: str) -> Response | str:
        setup = gateway.find_setup(setup_id) or abort(404)
        instruments = INSTRUMENTS[setup.pay_method]
        if request.method == "GET":
            return render_template("payment_page.html", pay_method=setup.pay_method, instruments=instruments)
        last_digits = request.form["lastDigits"]
        instrument = instruments.get(last_digits) or abort(400)
        gateway.complete_setup(setup_id, instrument.brand, last_digits, instrument.outcome)
        return redirect(setup.return_url, 303)

    return blueprint
