from uuid import UUID


def build_photo_url(photo_id: UUID | None) -> str | None:
    """Return the photo's path relative to the API's address. The client appends `?size=`."""
    return None if photo_id is None else f"/photos/{photo_id}"
