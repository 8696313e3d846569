from apiflask import APIBlueprint

from ataba.domain.enums import Role
from ataba.middleware.authentication import bearer_auth, get_current_user
from ataba.schemas.base import PageQuery
from ataba.schemas.deals.rewards import LedgerEntryPage, ReferralCodeInput, WalletQuery, WalletResponse
from ataba.services.rewards.referrals import apply_referral_code
from ataba.services.rewards.wallet import get_wallet, list_ledger_entries

blueprint = APIBlueprint("wallet", __name__)


@blueprint.get("/wallet")
@blueprint.auth_required(bearer_auth, roles=[Role.CUSTOMER])
@blueprint.input(WalletQuery, location="query", arg_name="query")
@blueprint.output(WalletResponse)
def get_own_wallet(query: WalletQuery) -> WalletResponse:
    return get_wallet(get_current_user(), query.city_id)


@blueprint.get("/wallet/entries")
@blueprint.auth_required(bearer_auth, roles=[Role.CUSTOMER])
@blueprint.input(PageQuery, location="query", arg_name="page_query")
@blueprint.output(LedgerEntryPage)
def list_wallet_entries(page_query: PageQuery) -> LedgerEntryPage:
    return list_ledger_entries(get_current_user(), page_query)


@blueprint.put("/me/referrer")
@blueprint.auth_required(bearer_auth, roles=[Role.CUSTOMER])
@blueprint.input(ReferralCodeInput, arg_name="referral")
@blueprint.output({}, status_code=204)
def set_referrer(referral: ReferralCodeInput) -> str:
    apply_referral_code(get_current_user(), referral.code)
    return ""
