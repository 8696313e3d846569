from io import BytesIO

from PIL import Image

from tests.access.callers import ANY_OPERATOR, OPERATOR, SIGNED_IN, UNAPPROVED_OPERATORS, Caller
from tests.access.resources import CATALOG_CSV
from tests.access.rules.inputs import COUPON, NAMES, POINT
from tests.access.rules.rule import Rule


def encode_image(image_format="PNG", size=(16, 16), mode="RGB", **options):
    output = BytesIO()
    Image.new(mode, size).save(output, image_format, **options)
    return output.getvalue()


INTERVAL = {"open": "09:00", "close": "17:00"}
HOURS = {"hours": [{"day": 1, **INTERVAL}]}
PROFILE = {
    **HOURS,
    "hoursOverrides": [
        {"label": "Eid", "startsOn": "{today}", "endsOn": "{tomorrow}", "intervals": [INTERVAL]}
    ],
    "photoId": "{photo.id}",
    "location": POINT,
    "busyMode": {"extraMinutes": 15, "durationMinutes": 60},
}
ITEM = {
    **NAMES,
    "sectionId": "{section.id}",
    "photoId": "{photo.id}",
    "price": "5",
    "addonGroups": [{**NAMES, "min": 0, "max": 1, "options": [{**NAMES, "price": "1"}]}],
}
PERIOD = {"startDate": "{today}", "endDate": "{tomorrow}"}

RULES = [
    Rule(
        "GET /my-store",
        ANY_OPERATOR | UNAPPROVED_OPERATORS,
        refusal_codes=dict.fromkeys(SIGNED_IN, "not_found"),
    ),
    Rule(
        "PUT /my-store/application",
        {Caller.NEW_OPERATOR, Caller.PENDING_OPERATOR, Caller.DECLINED_OPERATOR},
        NAMES | POINT | HOURS | {"type": "shop", "addressLine": "26 July St"},
        refusal_codes=dict.fromkeys(ANY_OPERATOR | {Caller.SUSPENDED_OPERATOR}, "application_not_editable"),
    ),
    Rule("PATCH /my-store", OPERATOR, PROFILE, refusal_codes={Caller.OTHER_OPERATOR: "validation_failed"}),
    Rule("POST /photos", ANY_OPERATOR, file=encode_image()),
    Rule("GET /my-store/sections", ANY_OPERATOR),
    Rule("POST /my-store/sections", ANY_OPERATOR, NAMES),
    Rule("PUT /my-store/sections/{section.id}", OPERATOR, NAMES),
    Rule("DELETE /my-store/sections/{section.id}", OPERATOR),
    Rule(
        "PUT /my-store/section-order",
        OPERATOR,
        {"sectionIds": ["{section.id}"]},
        refusal_codes={Caller.OTHER_OPERATOR: "validation_failed"},
    ),
    Rule("GET /my-store/items", ANY_OPERATOR, query={"sectionId": "{item.section_id}"}),
    Rule("POST /my-store/items", OPERATOR, ITEM),
    Rule("PUT /my-store/items/{item.id}", OPERATOR, ITEM),
    Rule("PUT /my-store/items/{item.id}/stock", OPERATOR, {"inStock": False}),
    Rule("DELETE /my-store/items/{item.id}", OPERATOR),
    Rule("GET /my-store/catalog", ANY_OPERATOR, query={"format": "csv"}),
    Rule("POST /my-store/imports", ANY_OPERATOR, file=CATALOG_CSV),
    Rule("GET /my-store/imports/{catalog_import.id}", OPERATOR),
    Rule("GET /my-store/imports/{catalog_import.id}/rows", OPERATOR, query={"outcome": "new"}),
    Rule("PUT /my-store/imports/{catalog_import.id}/mapping", OPERATOR, {"fields": ["name_ar", "price"]}),
    Rule("POST /my-store/imports/{catalog_import.id}/apply", OPERATOR),
    Rule("GET /my-store/coupons", ANY_OPERATOR),
    Rule("POST /my-store/coupons", ANY_OPERATOR, COUPON),
    Rule("PUT /my-store/coupons/{store_coupon.id}", OPERATOR, COUPON | {"percent": None, "fixed": "5"}),
    Rule("POST /my-store/coupons/{store_coupon.id}/end", OPERATOR),
    Rule("GET /my-store/orders/today", ANY_OPERATOR),
    Rule("GET /my-store/sales", ANY_OPERATOR, query=PERIOD),
    Rule("GET /my-store/statement", ANY_OPERATOR, query=PERIOD),
    Rule("GET /my-store/statement/entries", ANY_OPERATOR, query=PERIOD),
    Rule("GET /my-store/statement/export", ANY_OPERATOR, query=PERIOD | {"format": "csv"}),
]
