from apiflask import APIBlueprint

from ataba.domain.enums import Role
from ataba.middleware.authentication import bearer_auth
from ataba.schemas.admin.audit import AuditEntryPage
from ataba.schemas.base import PageQuery
from ataba.services.admin.audit_log import list_audit_entries

blueprint = APIBlueprint("admin_audit", __name__, url_prefix="/admin")


@blueprint.get("/audit-entries")
@blueprint.auth_required(bearer_auth, roles=[Role.ADMIN])
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(AuditEntryPage)
def get_audit_log(query: PageQuery) -> AuditEntryPage:
    return list_audit_entries(query)
