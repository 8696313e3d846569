"""A city's reward rule. Orders keep the rates that they were placed with."""

from decimal import Decimal
from uuid import UUID

from ataba.domain.money import format_money, validate_precision
from ataba.domain.rewards import validate_reward_rates
from ataba.models.accounts.user import User
from ataba.models.city import City
from ataba.models.operations.audit_entry import AuditAction
from ataba.schemas.deals.rewards import RewardRuleInput, RewardRuleResponse
from ataba.services.admin.audit import record_admin_action
from ataba.services.core.transactions import commit_transaction, get_row, lock_row


def get_reward_rule(city_id: UUID) -> RewardRuleResponse:
    return _build_rule_response(get_row(City, city_id))


def update_reward_rule(admin: User, city_id: UUID, rule: RewardRuleInput) -> RewardRuleResponse:
    city = lock_row(City, city_id)
    validate_precision(rule.referral_bonus, city.currency, "referralBonus")
    validate_reward_rates(rule.points_per_unit, rule.point_value, rule.cashback_percent)
    for field_name, value in rule:
        setattr(city, field_name, value)
    record_admin_action(admin, AuditAction.REWARD_RULE_UPDATED, city.name_en, city.name_ar)
    commit_transaction()
    return _build_rule_response(city)


def _build_rule_response(city: City) -> RewardRuleResponse:
    return RewardRuleResponse(
        currency=city.currency,
        points_per_unit=_format_rate(city.points_per_unit),
        point_value=_format_rate(city.point_value),
        cashback_percent=_format_rate(city.cashback_percent),
        referral_bonus=format_money(city.referral_bonus, city.currency),
    )


def _format_rate(rate: Decimal) -> str:
    return f"{rate.normalize():f}"
