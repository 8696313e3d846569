"""The log of admin actions."""

from decimal import Decimal
from uuid import UUID

from ataba.domain.enums import Language
from ataba.domain.text import select_translation
from ataba.models.accounts.user import User
from ataba.models.database import db_session
from ataba.models.deals.coupon import Coupon
from ataba.models.operations.audit_entry import AuditAction, AuditEntry
from ataba.models.orders.order import Order


def record_admin_action(
    admin: User,
    action: AuditAction,
    subject_en: str = "",
    subject_ar: str = "",
    *,
    subject_user_id: UUID | None = None,
    order_id: UUID | None = None,
    reason: str | None = None,
    amount: Decimal | None = None,
    currency: str | None = None,
) -> None:
    """Add an entry in the caller's transaction. For a person, pass `subject_user_id` instead of a name."""
    db_session.add(
        AuditEntry(
            admin_id=admin.id,
            action=action,
            subject_en=subject_en,
            subject_ar=subject_ar,
            subject_user_id=subject_user_id,
            order_id=order_id,
            reason=reason,
            amount=amount,
            currency=currency,
        )
    )


def record_order_action(
    admin: User,
    action: AuditAction,
    order: Order,
    *,
    rider_id: UUID | None = None,
    reason: str | None = None,
    amount: Decimal | None = None,
) -> None:
    """Add an entry whose subject is the order's number. It also appears in that order's history."""
    record_admin_action(
        admin,
        action,
        str(order.number),
        subject_user_id=rider_id,
        order_id=order.id,
        reason=reason,
        amount=amount,
        currency=order.currency,
    )


def record_coupon_action(admin: User, action: AuditAction, coupon: Coupon) -> None:
    """Add an entry whose subject is the coupon's code or title, after the name of its store if it has one."""

    def build_subject(language: Language) -> str:
        name = coupon.code or select_translation(language, coupon.title_en, coupon.title_ar)
        if coupon.store is None:
            return name
        return f"{select_translation(language, coupon.store.name_en, coupon.store.name_ar)} · {name}"

    record_admin_action(admin, action, build_subject(Language.EN), build_subject(Language.AR))
