"""Deletes sign-in codes, sessions and rider locations that have no further use."""

from datetime import timedelta

from sqlalchemy import delete, select, update

from ataba.domain.clock import get_current_time
from ataba.models.accounts.sign_in import SignInChallenge, UserSession
from ataba.models.database import db_session
from ataba.models.delivery.rider import Rider
from ataba.services.accounts.sessions import announce_account_change
from ataba.services.accounts.sign_in import REQUEST_WINDOW
from ataba.services.core.transactions import commit_transaction

LOCATION_LIFETIME = timedelta(hours=24)


def delete_expired_codes() -> None:
    """A challenge outlives its code and any lockout, because it counts requests for REQUEST_WINDOW."""
    cutoff = get_current_time() - REQUEST_WINDOW
    db_session.execute(delete(SignInChallenge).where(SignInChallenge.requested_at <= cutoff))
    commit_transaction()


def delete_expired_sessions() -> None:
    statement = delete(UserSession).where(UserSession.expires_at <= get_current_time())
    for user_id in set(db_session.scalars(statement.returning(UserSession.user_id))):
        announce_account_change(user_id)
    commit_transaction()


def delete_expired_locations() -> None:
    rider_ids = (
        select(Rider.user_id)
        .where(Rider.located_at <= get_current_time() - LOCATION_LIFETIME)
        .with_for_update(key_share=True, skip_locked=True)
    )
    db_session.execute(
        update(Rider)
        .where(Rider.user_id.in_(rider_ids))
        .values(lat=None, lng=None, heading=None, located_at=None)
    )
    commit_transaction()
