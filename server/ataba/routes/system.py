from apiflask import APIBlueprint

from ataba.domain.clock import get_current_time
from ataba.schemas.system import ConfigResponse, HealthResponse
from ataba.services.core.capabilities import get_code_senders, list_pay_methods
from ataba.services.core.context import get_settings
from ataba.services.core.readiness import check_database

blueprint = APIBlueprint("system", __name__)


@blueprint.get("/health")
@blueprint.output(HealthResponse)
def check_liveness() -> HealthResponse:
    return HealthResponse()


@blueprint.get("/ready")
@blueprint.output(HealthResponse)
def check_readiness() -> HealthResponse:
    check_database()
    return HealthResponse()


@blueprint.get("/config")
@blueprint.output(ConfigResponse)
def get_config() -> ConfigResponse:
    settings = get_settings()
    return ConfigResponse(
        sign_in_channels=list(get_code_senders()),
        pay_methods=list_pay_methods(),
        server_time=get_current_time(),
        support_email=settings.support_email,
        support_phone=settings.support_phone,
    )
