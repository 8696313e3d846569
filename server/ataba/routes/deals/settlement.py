from uuid import UUID

from apiflask import APIBlueprint

from ataba.domain.enums import Role
from ataba.middleware.authentication import bearer_auth, get_current_user
from ataba.schemas.base import PageQuery
from ataba.schemas.deals.settlement import (
    SettlementAccount,
    SettlementAccountPage,
    SettlementAccountQuery,
    SettlementEntryPage,
    SettlementTotals,
    TransferInput,
)
from ataba.services.settlement.accounts import get_account, get_settlement_totals, list_accounts
from ataba.services.settlement.history import list_account_entries
from ataba.services.settlement.transfers import record_transfer

blueprint = APIBlueprint("settlement", __name__)


@blueprint.get("/admin/cities/<uuid:city_id>/settlement")
@blueprint.auth_required(bearer_auth, roles=[Role.ADMIN])
@blueprint.output(SettlementTotals)
def get_city_settlement(city_id: UUID) -> SettlementTotals:
    return get_settlement_totals(city_id)


@blueprint.get("/admin/cities/<uuid:city_id>/settlement-accounts")
@blueprint.auth_required(bearer_auth, roles=[Role.ADMIN])
@blueprint.input(SettlementAccountQuery, location="query", arg_name="query")
@blueprint.output(SettlementAccountPage)
def list_settlement_accounts(city_id: UUID, query: SettlementAccountQuery) -> SettlementAccountPage:
    return list_accounts(city_id, query)


@blueprint.get("/admin/settlement-accounts/<uuid:party_id>")
@blueprint.auth_required(bearer_auth, roles=[Role.ADMIN])
@blueprint.output(SettlementAccount)
def get_settlement_account(party_id: UUID) -> SettlementAccount:
    return get_account(party_id)


@blueprint.get("/admin/settlement-accounts/<uuid:party_id>/entries")
@blueprint.auth_required(bearer_auth, roles=[Role.ADMIN])
@blueprint.input(PageQuery, location="query", arg_name="page_query")
@blueprint.output(SettlementEntryPage)
def list_settlement_entries(party_id: UUID, page_query: PageQuery) -> SettlementEntryPage:
    return list_account_entries(party_id, page_query)


@blueprint.post("/admin/settlement-accounts/<uuid:party_id>/transfers")
@blueprint.auth_required(bearer_auth, roles=[Role.ADMIN])
@blueprint.input(TransferInput, arg_name="transfer")
@blueprint.output(SettlementAccount)
def create_transfer(party_id: UUID, transfer: TransferInput) -> SettlementAccount:
    return record_transfer(get_current_user(), party_id, transfer)
