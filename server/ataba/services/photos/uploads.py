from uuid import UUID, uuid4

from sqlalchemy import select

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


def validate_photo_change(user: User, current_photo_id: UUID | None, photo_id: UUID | None) -> None:
    """Refuse a new `photo_id` that `user` did not upload. The lock keeps the expiry task off the photo."""
    if photo_id in (None, current_photo_id):
        return
    statement = select(Photo.id).where(Photo.id == photo_id, Photo.uploader_id == user.id)
    if db_session.scalar(statement.with_for_update(read=True, key_share=True)) is None:
        raise FieldError("photoId", f"photoId must name a photo that this user uploaded, got {photo_id}")
