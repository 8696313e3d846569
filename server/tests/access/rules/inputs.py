"""Parts of requests that several rules share."""

POINT = {"lat": 30.0444, "lng": 31.2357}
CITY = {"cityId": "{city.id}"}
NAMES = {"nameEn": "Tea", "nameAr": "شاي"}
CART = {
    "storeId": "{store.id}",
    "lines": [{"itemId": "{item.id}", "qty": 1, "addons": [], "note": "No ice"}],
}
DEAL_PERIOD = {"startsAt": "{today}T00:00:00Z", "endsAt": "{tomorrow}T12:00:00Z"}
COUPON = {"titleEn": "Welcome", "percent": 10, **DEAL_PERIOD}
