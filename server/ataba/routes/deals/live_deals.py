from apiflask import APIBlueprint

from ataba.middleware.authentication import find_optional_user
from ataba.schemas.deals.common import LiveDealQuery
from ataba.schemas.deals.coupons import LiveCouponPage
from ataba.schemas.deals.flash_sales import LiveFlashSalePage
from ataba.services.deals.customer_deals import list_live_coupons, list_live_flash_sales

blueprint = APIBlueprint("deals", __name__)


@blueprint.get("/deals/coupons")
@blueprint.input(LiveDealQuery, location="query", arg_name="query")
@blueprint.output(LiveCouponPage)
def list_usable_coupons(query: LiveDealQuery) -> LiveCouponPage:
    return list_live_coupons(query, find_optional_user())


@blueprint.get("/deals/flash-sales")
@blueprint.input(LiveDealQuery, location="query", arg_name="query")
@blueprint.output(LiveFlashSalePage)
def list_usable_flash_sales(query: LiveDealQuery) -> LiveFlashSalePage:
    return list_live_flash_sales(query)
