"""Serves photo files and deletes those that nothing uses."""

from datetime import timedelta
from uuid import UUID

from flask import Response, send_file
from sqlalchemy import exists, select

from ataba.domain.catalog.photos import PHOTO_MEDIA_TYPE, PhotoSize, build_photo_file_name
from ataba.domain.clock import get_current_time
from ataba.domain.errors import NotFoundError
from ataba.models.catalog.item import Item
from ataba.models.catalog.photo import Photo
from ataba.models.catalog.store import Store
from ataba.models.database import db_session
from ataba.services.core.context import get_adapters
from ataba.services.core.transactions import commit_transaction

CACHE_LIFETIME = timedelta(days=365)
# A photo is uploaded before the form that uses it is saved.
UNUSED_PHOTO_LIFETIME = timedelta(days=1)
EXPIRY_BATCH_SIZE = 500


def send_photo(photo_id: UUID, size: PhotoSize) -> Response:
    """A photo's content never changes, so clients and proxies may cache it without revalidation."""
    path = get_adapters().photo_storage.get_path(build_photo_file_name(photo_id, size))
    if not path.is_file():
        raise NotFoundError("Photo", photo_id)
    response = send_file(path, PHOTO_MEDIA_TYPE, max_age=int(CACHE_LIFETIME.total_seconds()))
    response.cache_control.immutable = True
    return response


def delete_unused_photos() -> None:
    photos = db_session.scalars(
        select(Photo)
        .where(
            Photo.created_at < get_current_time() - UNUSED_PHOTO_LIFETIME,
            ~exists().where(Item.photo_id == Photo.id),
            ~exists().where(Store.photo_id == Photo.id),
        )
        .limit(EXPIRY_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    ).all()
    # Files go first: if the commit fails, the next run finds the rows again.
    for photo in photos:
        for size in PhotoSize:
            get_adapters().photo_storage.delete_file(build_photo_file_name(photo.id, size))
        db_session.delete(photo)
    commit_transaction()
