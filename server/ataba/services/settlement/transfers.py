"""Payouts and cash deposits. The money moves outside the system; an admin records that it did."""

from decimal import Decimal
from uuid import UUID

from ataba.domain.errors import FieldError, ReasonCode, RefusalError
from ataba.domain.money import validate_precision
from ataba.domain.settlement import SettlementKind, SettlementParty
from ataba.models.accounts.user import User
from ataba.models.database import db_session
from ataba.models.deals.settlement import PayableBalance, SettlementEntry
from ataba.models.delivery.rider import Rider
from ataba.models.operations.audit_entry import AuditAction
from ataba.schemas.deals.settlement import SettlementAccount, TransferInput
from ataba.services.admin.audit import record_admin_action
from ataba.services.core.transactions import commit_transaction, lock_row
from ataba.services.settlement.accounts import get_account
from ataba.services.settlement.entries import post_settlement_entry

AUDIT_ACTIONS = {
    SettlementKind.PAYOUT: AuditAction.PAYOUT_RECORDED,
    SettlementKind.CASH_DEPOSIT: AuditAction.DEPOSIT_RECORDED,
}


def record_transfer(admin: User, party_id: UUID, transfer: TransferInput) -> SettlementAccount:
    account = get_account(party_id)
    _validate_transfer(account, transfer)
    balance = _lock_balance(party_id, transfer.kind)
    if _is_recorded(party_id, transfer):
        return get_account(party_id)
    if transfer.amount > balance:
        raise RefusalError(
            ReasonCode.AMOUNT_EXCEEDS_BALANCE, f"amount must be at most {balance}, got {transfer.amount}"
        )

    post_settlement_entry(
        SettlementEntry(
            id=transfer.idempotency_key, party_id=party_id, kind=transfer.kind, amount=-transfer.amount
        )
    )
    is_store = account.party is SettlementParty.STORE
    record_admin_action(
        admin,
        AUDIT_ACTIONS[transfer.kind],
        account.name_en if is_store else "",
        account.name_ar if is_store else "",
        subject_user_id=None if is_store else party_id,
        amount=transfer.amount,
        currency=account.currency,
    )
    updated_account = get_account(party_id)
    commit_transaction()
    return updated_account


def _validate_transfer(account: SettlementAccount, transfer: TransferInput) -> None:
    validate_precision(transfer.amount, account.currency, "amount")
    if transfer.amount == 0:
        raise FieldError("amount", "amount must be greater than 0")
    if transfer.kind is SettlementKind.CASH_DEPOSIT and account.party is not SettlementParty.RIDER:
        raise FieldError("kind", f"kind={transfer.kind} requires a rider, got party={account.party}")


def _lock_balance(party_id: UUID, kind: SettlementKind) -> Decimal:
    if kind is SettlementKind.CASH_DEPOSIT:
        return lock_row(Rider, party_id).cash_balance
    return lock_row(PayableBalance, party_id).amount


def _is_recorded(party_id: UUID, transfer: TransferInput) -> bool:
    entry = db_session.get(SettlementEntry, transfer.idempotency_key)
    if entry and (entry.party_id, entry.kind, -entry.amount) != (party_id, transfer.kind, transfer.amount):
        raise RefusalError(
            ReasonCode.ALREADY_RESOLVED,
            f"idempotencyKey={transfer.idempotency_key} belongs to a different transfer",
        )
    return entry is not None
