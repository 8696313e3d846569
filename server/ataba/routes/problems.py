from uuid import UUID

from apiflask import APIBlueprint

from ataba.domain.enums import Role
from ataba.middleware.authentication import bearer_auth, get_current_user
from ataba.schemas.problems import ProblemInput, ProblemPage, ProblemResolution, ProblemResponse
from ataba.services.problems import list_own_problems, report_problem, resolve_problem

blueprint = APIBlueprint("problems", __name__)


@blueprint.get("/orders/<uuid:order_id>/problems")
@blueprint.auth_required(bearer_auth, roles=[Role.CUSTOMER, Role.RIDER])
@blueprint.output(ProblemPage)
def list_order_problems(order_id: UUID) -> ProblemPage:
    return ProblemPage(items=list_own_problems(order_id, get_current_user()))


@blueprint.post("/orders/<uuid:order_id>/problems")
@blueprint.auth_required(bearer_auth, roles=[Role.CUSTOMER, Role.RIDER])
@blueprint.input(ProblemInput, arg_name="problem")
@blueprint.output(ProblemResponse, status_code=201)
def create_problem_report(order_id: UUID, problem: ProblemInput) -> ProblemResponse:
    return ProblemResponse.model_validate(report_problem(order_id, get_current_user(), problem))


@blueprint.post("/admin/problems/<uuid:problem_id>/resolution")
@blueprint.auth_required(bearer_auth, roles=[Role.ADMIN])
@blueprint.input(ProblemResolution, arg_name="answer")
@blueprint.output(ProblemResponse)
def create_problem_resolution(problem_id: UUID, answer: ProblemResolution) -> ProblemResponse:
    return ProblemResponse.model_validate(resolve_problem(get_current_user(), problem_id, answer.resolution))
