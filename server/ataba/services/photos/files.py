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
from ataba.services.core.sweeps import sweep_rows

CACHE_LIFETIME = timedelta(days=365)
# A photo is uploaded before the form that uses it is saved.
UNUSED_PHOTO_LIFETIME = timedelta(days=1)


def send_photo(photo_id: UUID, size: PhotoSize) -> Response:
    """A photo's content never changes, so clients and proxies may cache it without revalidation."""
    path = get_adapters().photo_storage.get_path(build_photo_file_name(photo_id, size))
    if not path.is_file():
        raise NotFoundError("Photo", photo_id)
    response = send_file(path, PHOTO_MEDIA_TYPE, max_age=int(CACHE_LIFETIME.total_seconds()))
    response.cache_control.immutable = True
    return response


def delete_unused_photos() -> None:
    is_due = Photo.may_be_unused & (Photo.created_at < get_current_time() - UNUSED_PHOTO_LIFETIME)
    sweep_rows(select(Photo.id).where(is_due).order_by(Photo.created_at), _delete_photo_if_unused)


def _delete_photo_if_unused(photo_id: UUID) -> None:
    photo = db_session.get(Photo, photo_id, with_for_update={"skip_locked": True})
    if photo is None:
        return
    if _is_in_use(photo):
        photo.may_be_unused = False
    else:
        _delete_photo(photo)


def _is_in_use(photo: Photo) -> bool:
    is_referenced = exists().where(Item.photo_id == photo.id) | exists().where(Store.photo_id == photo.id)
    return db_session.scalars(select(is_referenced)).one()


def _delete_photo(photo: Photo) -> None:
    # Files go first: if the commit fails, the next run finds the row again.
    for size in PhotoSize:
        get_adapters().photo_storage.delete_file(build_photo_file_name(photo.id, size))
    db_session.delete(photo)
