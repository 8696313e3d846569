from tests.access.callers import ADMIN
from tests.access.rules.inputs import CITY, COUPON, DEAL_PERIOD, POINT
from tests.access.rules.rule import Rule

CITY_SETTINGS = {
    "nameEn": "Cairo",
    "nameAr": "القاهرة",
    "country": "EG",
    "currency": "EGP",
    "timeZone": "Africa/Cairo",
    "center": POINT,
    "radiusKm": 30,
    "commissionPercent": 15,
    "riderBasePay": "20",
    "riderPayPerKm": "5",
    "riderCashLimit": "2000",
    "parcelBaseFee": "25",
    "parcelFeePerKm": "6",
    "parcelMediumSurcharge": "10",
    "parcelLargeSurcharge": "25",
}
REWARD_RULE = {"pointsPerUnit": "1", "pointValue": "0.01", "cashbackPercent": "2", "referralBonus": "50"}
FLASH_SALE = {"salePrice": "60", "stockCap": 10, **DEAL_PERIOD}
SUSPENSION = {"status": "suspended", "reason": "Expired license"}
PAYMENT = {"idempotencyKey": "{unused_id}", "amount": "20"}

RULES = [
    Rule("GET /admin/audit-entries", ADMIN),
    Rule("GET /admin/countries", ADMIN),
    Rule("GET /admin/cities", ADMIN),
    Rule("POST /admin/cities", ADMIN, CITY_SETTINGS),
    Rule("PUT /admin/cities/{city.id}", ADMIN, CITY_SETTINGS),
    Rule("PUT /admin/cities/{city.id}/activation", ADMIN, {"active": False}),
    Rule("GET /admin/cities/{job.city_id}/live-board", ADMIN),
    Rule("GET /admin/cities/{city.id}/reward-rule", ADMIN),
    Rule("PUT /admin/cities/{city.id}/reward-rule", ADMIN, REWARD_RULE),
    Rule("GET /admin/cities/{platform_coupon.city_id}/coupons", ADMIN),
    Rule("POST /admin/cities/{city.id}/coupons", ADMIN, COUPON),
    Rule("PUT /admin/cities/{city.id}/coupons/{platform_coupon.id}", ADMIN, COUPON),
    Rule("POST /admin/cities/{city.id}/coupons/{platform_coupon.id}/end", ADMIN),
    Rule("GET /admin/cities/{store_coupon.city_id}/store-coupons", ADMIN),
    Rule("POST /admin/cities/{city.id}/store-coupons/{store_coupon.id}/revoke", ADMIN),
    Rule("GET /admin/cities/{flash_sale.city_id}/flash-sales", ADMIN),
    Rule("POST /admin/cities/{city.id}/flash-sales", ADMIN, FLASH_SALE | {"itemId": "{item.id}"}),
    Rule("PUT /admin/cities/{city.id}/flash-sales/{flash_sale.id}", ADMIN, FLASH_SALE),
    Rule("POST /admin/cities/{city.id}/flash-sales/{flash_sale.id}/end", ADMIN),
    Rule("GET /admin/cities/{city.id}/settlement", ADMIN),
    Rule("GET /admin/cities/{city.id}/settlement-accounts", ADMIN, query={"party": "rider"}),
    Rule("GET /admin/settlement-accounts/{store_earning.party_id}", ADMIN),
    Rule("GET /admin/settlement-accounts/{store_earning.party_id}/entries", ADMIN),
    Rule("GET /admin/settlement-accounts/{rider_earning.party_id}/entries", ADMIN),
    Rule(
        "POST /admin/settlement-accounts/{store_earning.party_id}/transfers",
        ADMIN,
        PAYMENT | {"kind": "payout"},
    ),
    Rule("GET /admin/stores", ADMIN, query={"cityId": "{store.city_id}"}),
    Rule("PATCH /admin/stores/{store.id}/status", ADMIN, SUSPENSION),
    Rule("GET /admin/riders", ADMIN, query={"cityId": "{rider.city_id}"}),
    Rule("PATCH /admin/riders/{rider.user_id}/status", ADMIN, SUSPENSION),
    Rule("GET /admin/orders", ADMIN, query=CITY),
    Rule("GET /admin/orders/{job.id}", ADMIN),
    Rule("GET /admin/orders/{offer.order_id}/rider-candidates", ADMIN),
    Rule("POST /admin/orders/{ready_order.id}/offers", ADMIN, {"riderId": "{rider.user_id}"}),
    Rule("DELETE /admin/orders/{job.id}/rider", ADMIN),
    Rule("DELETE /admin/orders/{job.id}/pin", ADMIN),
    Rule("POST /admin/orders/{delivered_order.id}/refunds", ADMIN, PAYMENT | {"bearer": "store"}),
    Rule("POST /admin/orders/{failed_capture.order_id}/payment-retries", ADMIN),
    Rule("POST /admin/orders/{cancelled_order.id}/cancellation-pay", ADMIN, {"party": "rider"}),
    Rule("POST /admin/problems/{problem.id}/resolution", ADMIN, {"resolution": "Refunded"}),
    Rule("GET /admin/reviews", ADMIN, query={"storeId": "{review.store_id}"}),
    Rule("PUT /admin/reviews/{review.id}/visibility", ADMIN, {"isHidden": True}),
]
