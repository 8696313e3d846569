from uuid import UUID

from sqlalchemy import delete

from ataba.models.accounts.sign_in import UserSession
from ataba.models.accounts.user import User
from ataba.models.database import db_session
from ataba.services.accounts.sessions import announce_account_change
from ataba.services.accounts.users import lock_rider_profile
from ataba.services.core.transactions import commit_transaction
from ataba.services.delivery.offers import set_rider_unavailable


def sign_out(user: User, session_id: UUID) -> None:
    if rider := lock_rider_profile(user):
        set_rider_unavailable(rider)
    db_session.execute(delete(UserSession).where(UserSession.id == session_id))
    announce_account_change(user.id)
    commit_transaction()
