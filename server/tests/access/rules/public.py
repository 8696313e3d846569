from tests.access.callers import CUSTOMER, EVERYONE, UNAPPROVED_OPERATORS, Caller
from tests.access.rules.inputs import CART, CITY, POINT
from tests.access.rules.rule import Rule

NOT_FOUND = dict.fromkeys(EVERYONE, "not_found")
# A store that is not approved has no public page, even for its own operator.
STORE_VISITORS = EVERYONE - UNAPPROVED_OPERATORS

RULES = [
    Rule("GET /health", EVERYONE),
    Rule("GET /ready", EVERYONE),
    Rule("GET /config", EVERYONE),
    Rule("GET /cities", EVERYONE),
    Rule("GET /cities/match", EVERYONE, query=POINT),
    Rule("GET /stores", EVERYONE, query={"cityId": "{store.city_id}", **POINT}),
    Rule("GET /items", EVERYONE, query=CITY | POINT | {"q": "{item.name_en}"}),
    Rule("GET /recommendations", EVERYONE, query={"cityId": "{store.city_id}", **POINT}),
    Rule("GET /deals/coupons", EVERYONE, query={"cityId": "{store_coupon.city_id}", **POINT}),
    Rule("GET /deals/flash-sales", EVERYONE, query={"cityId": "{flash_sale.city_id}", **POINT}),
    Rule("GET /photos/{photo.id}", EVERYONE),
    Rule("GET /stores/{store.id}", STORE_VISITORS, query=POINT, refusal_codes=NOT_FOUND),
    Rule("GET /stores/{item.store_id}/items", STORE_VISITORS, refusal_codes=NOT_FOUND),
    Rule("GET /stores/{store.id}/items/{item.id}", STORE_VISITORS, refusal_codes=NOT_FOUND),
    Rule("GET /stores/{store.id}/reviews", STORE_VISITORS, refusal_codes=NOT_FOUND),
    # A cart can outlive its store's suspension, and then shows the store as closed.
    Rule(
        "GET /stores/{store.id}/slots", STORE_VISITORS | {Caller.SUSPENDED_OPERATOR}, refusal_codes=NOT_FOUND
    ),
    Rule("POST /cart/preview", STORE_VISITORS | {Caller.SUSPENDED_OPERATOR}, CART, refusal_codes=NOT_FOUND),
    Rule("POST /cart/preview", CUSTOMER, CART | {"addressId": "{address.id}"}, refusal_codes=NOT_FOUND),
]
