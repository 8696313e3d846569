from uuid import UUID

from apiflask import APIBlueprint

from ataba.domain.enums import Role
from ataba.middleware.authentication import bearer_auth, get_current_user
from ataba.schemas.own_store.catalog import (
    OwnSectionPage,
    OwnSectionResponse,
    SectionInput,
    SectionOrderInput,
)
from ataba.services.catalog import sections

blueprint = APIBlueprint("own_sections", __name__, url_prefix="/my-store")


@blueprint.get("/sections")
@blueprint.auth_required(bearer_auth, roles=[Role.STORE_OPERATOR])
@blueprint.output(OwnSectionPage)
def list_sections() -> OwnSectionPage:
    return sections.list_own_sections(get_current_user())


@blueprint.post("/sections")
@blueprint.auth_required(bearer_auth, roles=[Role.STORE_OPERATOR])
@blueprint.input(SectionInput, arg_name="section_input")
@blueprint.output(OwnSectionResponse, status_code=201)
def create_section(section_input: SectionInput) -> OwnSectionResponse:
    return sections.create_section(get_current_user(), section_input)


@blueprint.put("/sections/<uuid:section_id>")
@blueprint.auth_required(bearer_auth, roles=[Role.STORE_OPERATOR])
@blueprint.input(SectionInput, arg_name="section_input")
@blueprint.output(OwnSectionResponse)
def rename_section(section_id: UUID, section_input: SectionInput) -> OwnSectionResponse:
    return sections.rename_section(get_current_user(), section_id, section_input)


@blueprint.delete("/sections/<uuid:section_id>")
@blueprint.auth_required(bearer_auth, roles=[Role.STORE_OPERATOR])
@blueprint.output({}, status_code=204)
def archive_section(section_id: UUID) -> str:
    sections.archive_section(get_current_user(), section_id)
    return ""


@blueprint.put("/section-order")
@blueprint.auth_required(bearer_auth, roles=[Role.STORE_OPERATOR])
@blueprint.input(SectionOrderInput, arg_name="section_order")
@blueprint.output({}, status_code=204)
def reorder_sections(section_order: SectionOrderInput) -> str:
    sections.reorder_sections(get_current_user(), section_order.section_ids)
    return ""
