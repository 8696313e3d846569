from uuid import UUID

from apiflask import APIBlueprint, FileSchema
from flask import Response

from ataba.domain.catalog.photos import MAX_PHOTO_MEGABYTES, PHOTO_MEDIA_TYPE
from ataba.domain.enums import Role
from ataba.domain.errors import ReasonCode
from ataba.middleware.authentication import bearer_auth, get_current_user
from ataba.middleware.uploads import accept_upload
from ataba.schemas.files import FileUpload
from ataba.schemas.photos import PhotoQuery, PhotoResponse
from ataba.services.photos.files import send_photo
from ataba.services.photos.uploads import upload_photo
from ataba.services.photos.urls import build_photo_url

blueprint = APIBlueprint("photos", __name__)


@blueprint.post("/photos")
@blueprint.auth_required(bearer_auth, roles=[Role.STORE_OPERATOR])
@accept_upload(MAX_PHOTO_MEGABYTES, ReasonCode.PHOTO_TOO_LARGE)
@blueprint.input(FileUpload, location="files", arg_name="upload")
@blueprint.output(PhotoResponse, status_code=201)
def create_photo(upload: FileUpload) -> PhotoResponse:
    photo = upload_photo(get_current_user(), upload.file.read())
    return PhotoResponse(id=photo.id, url=build_photo_url(photo.id))


@blueprint.get("/photos/<uuid:photo_id>")
@blueprint.input(PhotoQuery, location="query", arg_name="photo_query")
@blueprint.output(FileSchema(), content_type=PHOTO_MEDIA_TYPE)
def get_photo(photo_id: UUID, photo_query: PhotoQuery) -> Response:
    return send_photo(photo_id, photo_query.size)
