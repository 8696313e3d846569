import pytest

from ataba.domain.clock import get_current_time
from ataba.domain.enums import OrderStatus
from tests.factories.admin import ProblemReportFactory
from tests.factories.core import RiderFactory, UserFactory
from tests.factories.orders import OrderFactory


@pytest.fixture
def order(app):
    return OrderFactory(status=OrderStatus.PICKED_UP, rider=RiderFactory())


@pytest.fixture
def report_problem(create_client, order):
    return lambda user_id, category="late": create_client(user_id).post(
        f"/orders/{order.id}/problems", json={"category": category}
    )


@pytest.fixture
def resolve_problem(admin_client):
    return lambda report: admin_client.post(
        f"/admin/problems/{report.id}/resolution", json={"resolution": "We refunded the fries."}
    )


def test_admin_sees_the_reports_of_both_parties(report_problem, order, get_order_details):
    report_problem(order.customer_id)
    report_problem(order.rider_id, "wrong_address")

    assert [report["reporterRole"] for report in get_order_details(order)["problems"]] == [
        "customer",
        "rider",
    ]


def test_rider_does_not_see_the_customer_report(create_client, order):
    ProblemReportFactory(order=order)

    assert create_client(order.rider_id).get(f"/orders/{order.id}/problems").json["items"] == []


def test_another_customer_cannot_report(report_problem):
    assert report_problem(UserFactory().id).status_code == 404


def test_other_category_requires_a_description(report_problem, order):
    assert list(report_problem(order.customer_id, "other").json["details"]["fields"]) == ["description"]


def test_second_open_report_is_refused(report_problem, order):
    report_problem(order.customer_id)

    assert report_problem(order.customer_id).json["code"] == "problem_already_open"


def test_new_report_is_accepted_after_a_resolution(report_problem, order):
    ProblemReportFactory(order=order, resolved_at=get_current_time())

    assert report_problem(order.customer_id).status_code == 201


def test_reporter_sees_the_resolution(resolve_problem, create_client, order):
    resolve_problem(ProblemReportFactory(order=order))

    (report,) = create_client(order.customer_id).get(f"/orders/{order.id}/problems").json["items"]

    assert report["resolution"] == "We refunded the fries."


def test_resolution_is_published_to_the_reporter(resolve_problem, adapters, order):
    resolve_problem(ProblemReportFactory(order=order))

    payloads = adapters.event_publisher.list_payloads("problem.resolved", order.customer_id)

    assert payloads == [{"orderId": str(order.id)}]


def test_report_is_resolved_once(resolve_problem, order):
    report = ProblemReportFactory(order=order)
    resolve_problem(report)

    assert resolve_problem(report).json["code"] == "already_resolved"
