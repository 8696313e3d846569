"""Properties that all admin routes share."""

import re
from uuid import uuid4

import pytest

from ataba.domain.enums import OrderStatus
from ataba.models.orders.review import Review
from tests.factories.admin import ProblemReportFactory
from tests.factories.core import RiderFactory, StoreFactory, get_default_city
from tests.factories.orders import OrderFactory


def test_store_operator_is_refused_on_every_admin_route(app, create_client):
    operator_client = create_client(StoreFactory().owner_id)

    status_codes = {
        operator_client.open(re.sub(r"<.+?>", str(uuid4()), rule.rule), method=method).status_code
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"OPTIONS"}
        if rule.rule.startswith("/admin/")
    }

    assert status_codes == {403}


@pytest.mark.parametrize(
    "path_template",
    [
        "/admin/stores",
        "/admin/riders",
        "/admin/reviews",
        "/admin/audit-entries",
        "/admin/orders?cityId={city_id}",
        "/admin/cities/{city_id}/live-board",
    ],
)
def test_statement_count_does_not_grow_with_the_list(
    admin_client, database, record_statements, path_template
):
    def count_statements_after_adding(order_count):
        for _ in range(order_count):
            order = OrderFactory(status=OrderStatus.PICKED_UP, rider=RiderFactory(), delivery_pin="7305")
            ProblemReportFactory(order=order)
            database.add(Review(order_id=order.id, user_id=order.customer_id, delivery_stars=5))
            database.commit()
            admin_client.delete(f"/admin/orders/{order.id}/pin")
        with record_statements() as statements:
            assert admin_client.get(path_template.format(city_id=get_default_city().id)).status_code == 200
        return len(statements)

    assert count_statements_after_adding(1) == count_statements_after_adding(3)
