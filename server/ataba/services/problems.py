"""Problems that a customer or rider reports on an order, and an admin's answer."""

from uuid import UUID

from sqlalchemy import select

from ataba.domain.clock import get_current_time
from ataba.domain.enums import Role
from ataba.domain.errors import FieldError, ReasonCode, RefusalError
from ataba.models.accounts.user import User
from ataba.models.database import db_session
from ataba.models.operations.audit_entry import AuditAction
from ataba.models.operations.problem_report import ProblemCategory, ProblemReport
from ataba.models.orders.order import Order
from ataba.schemas.problems import ProblemInput, ProblemResolvedEvent, ProblemResponse
from ataba.services.admin.audit import record_order_action
from ataba.services.core.transactions import commit_transaction, get_row, lock_row, publish_after_commit
from ataba.services.orders.access import get_order_for_viewer


def list_problems(order_id: UUID, viewer: User) -> list[ProblemResponse]:
    """Return the order's reports: all of them for an admin, otherwise those that `viewer` made."""
    statement = select(ProblemReport).filter_by(order_id=order_id).order_by(ProblemReport.created_at)
    if viewer.role is not Role.ADMIN:
        statement = statement.filter_by(reporter_id=viewer.id)
    return [ProblemResponse.model_validate(report) for report in db_session.scalars(statement)]


def list_own_problems(order_id: UUID, reporter: User) -> list[ProblemResponse]:
    return list_problems(get_order_for_viewer(order_id, reporter).id, reporter)


def report_problem(order_id: UUID, reporter: User, problem: ProblemInput) -> ProblemReport:
    order = get_order_for_viewer(order_id, reporter, lock=True)
    if problem.category is ProblemCategory.OTHER and not problem.description:
        raise FieldError("description", "description is required for category=other")
    if any(report.resolved_at is None for report in list_problems(order.id, reporter)):
        raise RefusalError(
            ReasonCode.PROBLEM_ALREADY_OPEN, f"user {reporter.id} has an open report on order {order.id}"
        )
    report = ProblemReport(
        order_id=order.id, reporter_id=reporter.id, reporter_role=reporter.role, **problem.model_dump()
    )
    db_session.add(report)
    commit_transaction()
    return report


def resolve_problem(admin: User, report_id: UUID, resolution: str) -> ProblemReport:
    report = lock_row(ProblemReport, report_id)
    if report.resolved_at is not None:
        raise RefusalError(ReasonCode.ALREADY_RESOLVED, f"problem report {report_id} is already resolved")
    report.resolved_at = get_current_time()
    report.resolution = resolution
    record_order_action(admin, AuditAction.PROBLEM_RESOLVED, get_row(Order, report.order_id))
    event = ProblemResolvedEvent(order_id=report.order_id)
    publish_after_commit("problem.resolved", event, [report.reporter_id])
    commit_transaction()
    return report
