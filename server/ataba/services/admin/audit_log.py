"""Reading the log of admin actions."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from ataba.domain.money import format_money
from ataba.models.database import db_session
from ataba.models.operations.audit_entry import AuditEntry
from ataba.schemas.admin.audit import AuditEntryPage, AuditEntryResponse
from ataba.schemas.base import PageQuery
from ataba.services.core.pagination import fetch_page

SELECT_ENTRIES = select(AuditEntry).options(joinedload(AuditEntry.admin), joinedload(AuditEntry.subject_user))


def list_audit_entries(query: PageQuery) -> AuditEntryPage:
    entries, next_cursor = fetch_page(SELECT_ENTRIES, [AuditEntry.id], query, descending=True)
    return AuditEntryPage(items=[_build_response(entry) for entry in entries], next_cursor=next_cursor)


def list_order_audit_entries(order_id: UUID) -> list[AuditEntryResponse]:
    statement = SELECT_ENTRIES.where(AuditEntry.order_id == order_id).order_by(AuditEntry.id)
    return [_build_response(entry) for entry in db_session.scalars(statement)]


def _build_response(entry: AuditEntry) -> AuditEntryResponse:
    amount, currency = entry.amount, entry.currency
    return AuditEntryResponse(
        id=entry.id,
        action=entry.action,
        admin_name=entry.admin.name,
        subject_en=entry.subject_en,
        subject_ar=entry.subject_ar,
        subject_user_name=entry.subject_user.name if entry.subject_user else None,
        order_id=entry.order_id,
        reason=entry.reason,
        amount=None if amount is None or currency is None else format_money(amount, currency),
        currency=currency,
        created_at=entry.created_at,
    )
