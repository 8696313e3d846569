from urllib.parse import unquote
from uuid import UUID

from apiflask import APIBlueprint
from flask import Response

from ataba.domain.catalog_import.files import MAX_FILE_MEGABYTES
from ataba.domain.enums import Role
from ataba.domain.errors import ReasonCode
from ataba.middleware.authentication import bearer_auth, get_current_user
from ataba.middleware.uploads import accept_upload
from ataba.schemas.files import FileUpload, SpreadsheetQuery
from ataba.schemas.own_store.imports import (
    CatalogImportResponse,
    ImportMappingInput,
    ImportRowPage,
    ImportRowQuery,
)
from ataba.services.catalog_import import requests
from ataba.services.catalog_import.export import build_export_rows
from ataba.services.core.spreadsheets import SPREADSHEET_RESPONSES, send_spreadsheet

blueprint = APIBlueprint("catalog_files", __name__, url_prefix="/my-store")


@blueprint.get("/catalog")
@blueprint.auth_required(bearer_auth, roles=[Role.STORE_OPERATOR])
@blueprint.input(SpreadsheetQuery, location="query", arg_name="export_query")
@blueprint.doc(responses=SPREADSHEET_RESPONSES)
def export_catalog(export_query: SpreadsheetQuery) -> Response:
    return send_spreadsheet(build_export_rows(get_current_user()), export_query.format, "catalog")


@blueprint.post("/imports")
@blueprint.auth_required(bearer_auth, roles=[Role.STORE_OPERATOR])
@accept_upload(MAX_FILE_MEGABYTES, ReasonCode.FILE_TOO_LARGE)
@blueprint.input(FileUpload, location="files", arg_name="upload")
@blueprint.output(CatalogImportResponse, status_code=202)
def create_import(upload: FileUpload) -> CatalogImportResponse:
    # React Native's FormData percent-encodes file names.
    file_name = unquote(upload.file.filename or "")
    catalog_import = requests.create_import(get_current_user(), file_name, upload.file.read())
    return CatalogImportResponse.model_validate(catalog_import)


@blueprint.get("/imports/<uuid:import_id>")
@blueprint.auth_required(bearer_auth, roles=[Role.STORE_OPERATOR])
@blueprint.output(CatalogImportResponse)
def get_import(import_id: UUID) -> CatalogImportResponse:
    return CatalogImportResponse.model_validate(requests.get_import(get_current_user(), import_id))


@blueprint.get("/imports/<uuid:import_id>/rows")
@blueprint.auth_required(bearer_auth, roles=[Role.STORE_OPERATOR])
@blueprint.input(ImportRowQuery, location="query", arg_name="row_query")
@blueprint.output(ImportRowPage)
def list_import_rows(import_id: UUID, row_query: ImportRowQuery) -> ImportRowPage:
    return requests.list_import_rows(get_current_user(), import_id, row_query)


@blueprint.put("/imports/<uuid:import_id>/mapping")
@blueprint.auth_required(bearer_auth, roles=[Role.STORE_OPERATOR])
@blueprint.input(ImportMappingInput, arg_name="mapping_input")
@blueprint.output(CatalogImportResponse, status_code=202)
def change_import_mapping(import_id: UUID, mapping_input: ImportMappingInput) -> CatalogImportResponse:
    catalog_import = requests.change_import_mapping(get_current_user(), import_id, mapping_input)
    return CatalogImportResponse.model_validate(catalog_import)


@blueprint.post("/imports/<uuid:import_id>/apply")
@blueprint.auth_required(bearer_auth, roles=[Role.STORE_OPERATOR])
@blueprint.output(CatalogImportResponse, status_code=202)
def start_import(import_id: UUID) -> CatalogImportResponse:
    return CatalogImportResponse.model_validate(requests.start_import(get_current_user(), import_id))
