from factory import SelfAttribute, SubFactory

from ataba.domain.enums import Role
from ataba.models.operations.problem_report import ProblemCategory, ProblemReport
from tests.factories.base import ModelFactory
from tests.factories.orders import OrderFactory


class ProblemReportFactory(ModelFactory):
    """An open report by the order's customer."""

    class Meta:
        model = ProblemReport

    class Params:
        order = SubFactory(OrderFactory)

    order_id = SelfAttribute("order.id")
    reporter_id = SelfAttribute("order.customer_id")
    reporter_role = Role.CUSTOMER
    category = ProblemCategory.MISSING_ITEMS
    description = "No fries in the bag"
