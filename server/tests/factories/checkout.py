"""A customer who checks out through the HTTP API."""

from uuid import uuid4

from factory import Sequence

from ataba.domain.enums import PayMethod
from ataba.models.deals.rewards import RewardBalance
from ataba.models.payments.payment_method import PaymentMethod
from tests.factories.base import ModelFactory
from tests.factories.core import AddressFactory


class RewardBalanceFactory(ModelFactory):
    class Meta:
        model = RewardBalance

    currency = "EGP"


class PaymentMethodFactory(ModelFactory):
    class Meta:
        model = PaymentMethod

    type = PayMethod.CARD
    token = Sequence(lambda index: f"token-{index}")
    brand = "Visa"
    last_digits = "4242"


def build_line(item, qty=1, **fields):
    return {"itemId": str(item.id), "qty": qty, **fields}


class CheckoutClient:
    """A new customer with an address at the city center, a saved card, and one `item` in the cart.

    Keyword arguments of its methods replace fields of the request body.
    """

    def __init__(self, create_client, item):
        self.address = AddressFactory(city=item.store.city)
        self.user = self.address.user
        self.card = PaymentMethodFactory(user_id=self.user.id)
        self.http = create_client(self.user.id)
        self.cart = {
            "storeId": str(item.store_id),
            "addressId": str(self.address.id),
            "lines": [build_line(item)],
        }

    def preview_cart(self, **fields):
        return self.http.post("/cart/preview", json=self.cart | fields)

    def apply_coupon(self, code, **fields):
        return self.http.post("/coupons/apply", json=self.cart | fields | {"couponCode": code})

    def request_quote(self, **fields):
        return self.http.post("/orders/quote", json=self.cart | fields)

    def place_order(self, idempotency_key=None, **fields):
        """Pay cash and expect the quoted total, unless `fields` say otherwise."""
        body = self.cart | {"payMethod": "cash"} | fields
        if "expectedTotal" not in body:
            body["expectedTotal"] = self.request_quote(**fields).json.get("total", "0")
        return self.http.post(
            "/orders", json=body, headers={"Idempotency-Key": idempotency_key or uuid4().hex}
        )

    def cancel_order(self, order_id):
        return self.http.patch(f"/orders/{order_id}/status", json={"status": "cancelled"})
