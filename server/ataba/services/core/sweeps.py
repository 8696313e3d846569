from collections.abc import Callable
from uuid import UUID

import structlog
from sqlalchemy import Select

from ataba.models.database import db_session
from ataba.services.core.transactions import commit_transaction, roll_back_transaction

logger = structlog.get_logger()


def sweep_rows(statement: Select[UUID], handle_row: Callable[[UUID], None]) -> None:
    """Pass each id that `statement` selects to `handle_row`, in its own transaction.

    A row whose handling fails is left for the next sweep and does not block the others. `handle_row` must
    lock the row and check that it is still due.
    """
    for row_id in db_session.scalars(statement).all():
        # Objects that an earlier transaction loaded may be stale.
        db_session.expire_all()
        try:
            handle_row(row_id)
            commit_transaction()
        except Exception:
            roll_back_transaction()
            logger.exception("sweep_failed", row_id=str(row_id))
