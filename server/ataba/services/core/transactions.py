"""Commits, row locks, and the side effects that must wait for a commit."""

from collections.abc import Callable, Collection
from typing import TypeVar
from uuid import UUID

import structlog
from pydantic import BaseModel

from ataba.domain.errors import NotFoundError
from ataba.models.base import Base
from ataba.models.database import db_session
from ataba.services.core.context import get_adapters

CALLBACKS_KEY = "after_commit_callbacks"

ModelT = TypeVar("ModelT", bound=Base)

logger = structlog.get_logger()


def commit_transaction() -> None:
    """Commit, release the connection, then run the deferred callbacks.

    A failing callback is logged and does not fail the use case: events and enqueued tasks only shorten the
    wait for work that polling and periodic tasks would find in PostgreSQL anyway.
    """
    callbacks = db_session.info.pop(CALLBACKS_KEY, [])
    db_session.commit()
    for callback in callbacks:
        try:
            callback()
        except Exception:
            logger.exception("after_commit_callback_failed")


def roll_back_transaction() -> None:
    db_session.info.pop(CALLBACKS_KEY, None)
    db_session.rollback()


def run_after_commit(callback: Callable[[], None]) -> None:
    db_session.info.setdefault(CALLBACKS_KEY, []).append(callback)


def publish_after_commit(event_name: str, payload: BaseModel, user_ids: Collection[UUID]) -> None:
    publisher = get_adapters().event_publisher
    run_after_commit(lambda: publisher.publish_event(event_name, payload.model_dump(mode="json"), user_ids))


def enqueue_after_commit(task_name: str, *arguments: object) -> None:
    run_after_commit(lambda: get_adapters().task_queue.enqueue_task(task_name, *arguments))


def get_row(model: type[ModelT], row_id: UUID) -> ModelT:
    row = db_session.get(model, row_id)
    if row is None:
        raise NotFoundError(model.__name__, row_id)
    return row


def lock_row(model: type[ModelT], row_id: UUID) -> ModelT:
    """Lock the row until the transaction ends and return its current values.

    The lock is FOR NO KEY UPDATE, which does not block inserts that reference the row.
    """
    row = db_session.get(model, row_id, with_for_update={"key_share": True}, populate_existing=True)
    if row is None:
        raise NotFoundError(model.__name__, row_id)
    return row
