from tests.access.callers import ANY_CUSTOMER, CUSTOMER, Caller
from tests.access.rules.inputs import CART, CITY, POINT
from tests.access.rules.rule import Rule

ADDRESS = {"label": "Home", "line": "14 Brazil St", **POINT}
GOODS = CART | {"addressId": "{address.id}"}
PARCEL = {
    "pickupAddressId": "{address.id}",
    "dropoffAddressId": "{second_address.id}",
    "size": "small",
    "recipientPhone": "01001234567",
}
CARD_PAYMENT = {"payMethod": "card", "paymentMethodId": "{card.id}"}
IDEMPOTENCY_KEY = {"Idempotency-Key": "{unused_id}"}
STARS = {"storeStars": 4, "qualityStars": 5, "deliveryStars": 3}

RULES = [
    Rule("GET /addresses", ANY_CUSTOMER),
    Rule("POST /addresses", ANY_CUSTOMER, ADDRESS),
    Rule("PUT /addresses/{address.id}", CUSTOMER, ADDRESS),
    Rule("DELETE /addresses/{address.id}", CUSTOMER),
    Rule("GET /favorites", ANY_CUSTOMER, query=POINT),
    Rule("PUT /favorites/{store.id}", ANY_CUSTOMER),
    Rule("DELETE /favorites/{favorite.store_id}", ANY_CUSTOMER),
    Rule("GET /payment-methods", ANY_CUSTOMER),
    Rule("POST /payment-setups", ANY_CUSTOMER, {"type": "card", "returnUrl": "ataba://done"}),
    Rule(
        "POST /payment-methods",
        CUSTOMER,
        {"type": "card", "setupToken": "{setup_token}"},
        refusal_codes={Caller.OTHER_CUSTOMER: "payment_setup_incomplete"},
    ),
    Rule("DELETE /payment-methods/{card.id}", CUSTOMER),
    Rule("POST /coupons/apply", CUSTOMER, GOODS | {"couponCode": "{store_coupon.code}"}),
    Rule("POST /orders/quote", CUSTOMER, GOODS),
    Rule("POST /orders", CUSTOMER, GOODS | CARD_PAYMENT | {"expectedTotal": "110"}, headers=IDEMPOTENCY_KEY),
    Rule("POST /parcels/quote", CUSTOMER, PARCEL),
    Rule(
        "POST /parcels",
        CUSTOMER,
        PARCEL | CARD_PAYMENT | {"description": "Keys", "recipientName": "Ali", "expectedTotal": "25"},
        headers=IDEMPOTENCY_KEY,
    ),
    Rule("POST /reviews", CUSTOMER, STARS | {"orderId": "{delivered_order.id}"}),
    Rule("PUT /reviews/{review.id}", CUSTOMER, STARS),
    Rule("GET /wallet", ANY_CUSTOMER, query=CITY),
    Rule("GET /wallet/entries", ANY_CUSTOMER),
    Rule("PUT /me/referrer", ANY_CUSTOMER, {"code": "{referrer.referral_code}"}),
]
