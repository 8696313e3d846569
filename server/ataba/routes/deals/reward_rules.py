from uuid import UUID

from apiflask import APIBlueprint

from ataba.domain.enums import Role
from ataba.middleware.authentication import bearer_auth, get_current_user
from ataba.schemas.deals.rewards import RewardRuleInput, RewardRuleResponse
from ataba.services.rewards.reward_rules import get_reward_rule, update_reward_rule

blueprint = APIBlueprint("reward_rules", __name__)


@blueprint.get("/admin/cities/<uuid:city_id>/reward-rule")
@blueprint.auth_required(bearer_auth, roles=[Role.ADMIN])
@blueprint.output(RewardRuleResponse)
def get_city_reward_rule(city_id: UUID) -> RewardRuleResponse:
    return get_reward_rule(city_id)


@blueprint.put("/admin/cities/<uuid:city_id>/reward-rule")
@blueprint.auth_required(bearer_auth, roles=[Role.ADMIN])
@blueprint.input(RewardRuleInput, arg_name="rule")
@blueprint.output(RewardRuleResponse)
def update_city_reward_rule(city_id: UUID, rule: RewardRuleInput) -> RewardRuleResponse:
    return update_reward_rule(get_current_user(), city_id, rule)
