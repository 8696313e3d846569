from apiflask import APIBlueprint
from flask import Response

from ataba.domain.enums import Role
from ataba.middleware.authentication import bearer_auth, get_current_user
from ataba.schemas.deals.sales import (
    SalesPeriod,
    SalesSummary,
    StatementEntryQuery,
    StatementExportQuery,
    StatementResponse,
)
from ataba.schemas.deals.settlement import SettlementEntryPage
from ataba.services.core.spreadsheets import SPREADSHEET_RESPONSES, send_spreadsheet
from ataba.services.settlement.history import list_statement_entries
from ataba.services.settlement.sales import get_sales_summary
from ataba.services.settlement.statements import get_statement, list_statement_rows

blueprint = APIBlueprint("sales", __name__)


@blueprint.get("/my-store/sales")
@blueprint.auth_required(bearer_auth, roles=[Role.STORE_OPERATOR])
@blueprint.input(SalesPeriod, location="query", arg_name="period")
@blueprint.output(SalesSummary)
def get_store_sales(period: SalesPeriod) -> SalesSummary:
    return get_sales_summary(get_current_user(), period)


@blueprint.get("/my-store/statement")
@blueprint.auth_required(bearer_auth, roles=[Role.STORE_OPERATOR])
@blueprint.input(SalesPeriod, location="query", arg_name="period")
@blueprint.output(StatementResponse)
def get_store_statement(period: SalesPeriod) -> StatementResponse:
    return get_statement(get_current_user(), period)


@blueprint.get("/my-store/statement/entries")
@blueprint.auth_required(bearer_auth, roles=[Role.STORE_OPERATOR])
@blueprint.input(StatementEntryQuery, location="query", arg_name="query")
@blueprint.output(SettlementEntryPage)
def list_store_statement_entries(query: StatementEntryQuery) -> SettlementEntryPage:
    return list_statement_entries(get_current_user(), query)


@blueprint.get("/my-store/statement/export")
@blueprint.auth_required(bearer_auth, roles=[Role.STORE_OPERATOR])
@blueprint.input(StatementExportQuery, location="query", arg_name="query")
@blueprint.doc(responses=SPREADSHEET_RESPONSES)
def export_store_statement(query: StatementExportQuery) -> Response:
    rows = list_statement_rows(get_current_user(), query)
    return send_spreadsheet(rows, query.format, f"statement-{query.start_date}-{query.end_date}")
