from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, select, update

from ataba.domain.catalog.photos import build_photo_file_name, render_photo_sizes
from ataba.domain.errors import FieldError
from ataba.models.accounts.user import User
from ataba.models.catalog.photo import Photo
from ataba.models.database import db_session
from ataba.services.core.context import get_adapters
from ataba.services.core.threads import run_in_thread
from ataba.services.core.transactions import commit_transaction


def store_photo(uploader_id: UUID, content: bytes) -> Photo:
    """Write every size of the image in `content` to the photo storage and insert its row."""
    files = run_in_thread(lambda: render_photo_sizes(content))
    photo = Photo(id=uuid4(), uploader_id=uploader_id)
    db_session.add(photo)
    db_session.flush()
    for size, file_content in files.items():
        get_adapters().photo_storage.save_file(build_photo_file_name(photo.id, size), file_content)
    return photo


def upload_photo(uploader: User, content: bytes) -> Photo:
    photo = store_photo(uploader.id, content)
    commit_transaction()
    return photo


def prepare_photo_change(user: User, current_photo_id: UUID | None, photo_id: UUID | None) -> None:
    """Call it in the transaction that replaces a store's or an item's `current_photo_id` with `photo_id`."""
    if photo_id == current_photo_id:
        return
    if photo_id is not None:
        _lock_own_photo(user, photo_id)
    if current_photo_id is not None:
        release_photos(Photo.id == current_photo_id)


def release_photos(condition: ColumnElement[bool]) -> None:
    """Have the expiry task delete the photos that meet `condition`, unless they are still in use."""
    db_session.execute(update(Photo).where(condition).values(may_be_unused=True))


def _lock_own_photo(user: User, photo_id: UUID) -> None:
    """Refuse a `photo_id` that `user` did not upload. The lock keeps the expiry task off the photo."""
    statement = select(Photo.id).where(Photo.id == photo_id, Photo.uploader_id == user.id)
    if db_session.scalar(statement.with_for_update(read=True, key_share=True)) is None:
        raise FieldError("photoId", f"photoId must name a photo that this user uploaded, got {photo_id}")
