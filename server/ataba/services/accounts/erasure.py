"""Removes a user's personal data. Amounts, balances and ledger entries are kept."""

from sqlalchemy import delete, or_, update
from sqlalchemy.dialects.postgresql import insert

from ataba.domain.clock import get_current_time
from ataba.domain.enums import ApprovalStatus
from ataba.models.accounts.address import Address
from ataba.models.accounts.deletion import DeletedIdentity
from ataba.models.accounts.sign_in import SignInChallenge, UserSession
from ataba.models.accounts.user import User, generate_referral_code
from ataba.models.browse.favorite import Favorite
from ataba.models.catalog.catalog_import import CatalogImport
from ataba.models.catalog.item import Item
from ataba.models.catalog.photo import Photo
from ataba.models.catalog.store import Store
from ataba.models.database import db_session
from ataba.models.delivery.message import Message
from ataba.models.delivery.rider import Rider
from ataba.models.operations.audit_entry import AuditEntry
from ataba.models.orders.review import Review
from ataba.models.payments.payment_method import PaymentMethod
from ataba.services.accounts.order_erasure import erase_order_data
from ataba.services.accounts.sessions import announce_account_change
from ataba.services.accounts.users import lock_owned_store, lock_rider_profile
from ataba.services.catalog.ownership import mark_catalog_changed
from ataba.services.core.hashing import compute_keyed_hash
from ataba.services.photos.uploads import release_photos

STATUSES_AFTER_ERASURE = {
    ApprovalStatus.PENDING: ApprovalStatus.DECLINED,
    ApprovalStatus.DECLINED: ApprovalStatus.DECLINED,
    ApprovalStatus.APPROVED: ApprovalStatus.SUSPENDED,
    ApprovalStatus.SUSPENDED: ApprovalStatus.SUSPENDED,
}


def erase_user_data(user: User) -> None:
    """Erase the locked `user`, including a declined application for a role that they no longer have."""
    erase_order_data(user)
    _erase_activity(user)
    if store := lock_owned_store(user):
        _erase_store(store)
    if rider := lock_rider_profile(user):
        _erase_rider(rider)
    close_account(user)
    _erase_profile(user)


def close_account(user: User) -> None:
    """End the sessions of `user` and remove the phone and e-mail, so that nobody can sign in as `user`."""
    # Deleting the challenge waits for a sign-in in progress, so its new session is deleted below too.
    for identity in filter(None, [user.phone, user.email]):
        db_session.execute(delete(SignInChallenge).filter_by(recipient=identity))
        db_session.execute(
            insert(DeletedIdentity)
            .values(identity_hash=compute_keyed_hash(identity))
            .on_conflict_do_nothing()
        )
    db_session.execute(delete(UserSession).filter_by(user_id=user.id))
    user.phone = user.email = user.contact_phone = None
    user.deleted_at = get_current_time()
    announce_account_change(user.id)


def _erase_activity(user: User) -> None:
    for model in (Address, Favorite, PaymentMethod):
        db_session.execute(delete(model).filter_by(user_id=user.id))
    db_session.execute(
        delete(Message).where(or_(Message.sender_id == user.id, Message.recipient_id == user.id))
    )
    db_session.execute(update(Review).filter_by(user_id=user.id).values(user_id=None, text=None))
    db_session.execute(update(AuditEntry).filter_by(subject_user_id=user.id).values(reason=None))


def _erase_store(store: Store) -> None:
    store.status = STATUSES_AFTER_ERASURE[store.status]
    store.status_reason = None
    store.phone = None
    store.address_line = ""
    store.lat, store.lng = store.city.center
    release_photos(Photo.uploader_id == store.owner_id)
    store.photo_id = None
    db_session.execute(
        update(Item)
        .where(Item.photo_id == Photo.id, Photo.uploader_id == store.owner_id)
        .values(photo_id=None)
    )
    db_session.execute(delete(CatalogImport).filter_by(store_id=store.id))
    mark_catalog_changed(store.id)


def _erase_rider(rider: Rider) -> None:
    rider.status = STATUSES_AFTER_ERASURE[rider.status]
    rider.status_reason = None
    rider.plate_number = None
    rider.lat = rider.lng = rider.heading = rider.located_at = None


def _erase_profile(user: User) -> None:
    user.name = ""
    user.preferred_cuisines = []
    # Friends know the previous code, so it could identify the user.
    user.referral_code = generate_referral_code()
