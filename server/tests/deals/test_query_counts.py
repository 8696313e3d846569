import pytest

from ataba.domain.enums import CostBearer
from tests.factories.checkout import CheckoutClient
from tests.factories.core import ItemFactory
from tests.factories.deals import CouponFactory, FlashSaleFactory, get_relative_time

PERIOD = "startDate={start_date}&endDate={end_date}"


@pytest.mark.parametrize(
    ("role", "path_template"),
    [
        ("customer", "/deals/coupons?cityId={store.city_id}"),
        ("customer", "/deals/flash-sales?cityId={store.city_id}"),
        ("customer", "/wallet/entries"),
        ("store", "/my-store/coupons"),
        ("store", f"/my-store/sales?{PERIOD}"),
        ("store", f"/my-store/statement/entries?{PERIOD}"),
        ("store", f"/my-store/statement/export?{PERIOD}"),
        ("admin", "/admin/cities/{store.city_id}/coupons"),
        ("admin", "/admin/cities/{store.city_id}/flash-sales"),
        ("admin", "/admin/cities/{store.city_id}/settlement-accounts?party=store"),
        ("admin", "/admin/settlement-accounts/{store.id}/entries"),
    ],
)
def test_sql_statement_count_does_not_grow_with_the_list(
    create_client,
    record_statements,
    deliver_order,
    customer,
    store,
    store_client,
    admin_client,
    role,
    path_template,
):
    viewer = {"customer": customer.http, "store": store_client, "admin": admin_client}[role]
    start_date, end_date = get_relative_time(days=-1).date(), get_relative_time(days=2).date()
    path = path_template.format(store=store, start_date=start_date, end_date=end_date)

    def add_rows_and_count_statements():
        other_item = ItemFactory()
        FlashSaleFactory(item=other_item)
        CouponFactory(store=other_item.store)
        CouponFactory(store=store, funded_by=CostBearer.STORE)
        deliver_order(CheckoutClient(create_client, other_item))
        deliver_order()
        with record_statements() as statements:
            assert viewer.get(path).status_code == 200
        return len(statements)

    assert add_rows_and_count_statements() == add_rows_and_count_statements()
