"""Who may call each operation. A new route needs a rule in one of these modules."""

from tests.access.rules import accounts, admin, customer, orders, public, rider, store

RULE_MODULES = [accounts, admin, customer, orders, public, rider, store]
RULES = [rule for module in RULE_MODULES for rule in module.RULES]


def get_rule(route):
    return next(rule for rule in RULES if rule.route == route)
