from collections.abc import Sequence

from ataba.domain.catalog.addons import AddonGroup, AddonOption


def select_addon_options(groups: Sequence[AddonGroup], option_ids: Sequence[str]) -> list[AddonOption] | None:
    """Return the options with `option_ids` in catalog order.

    Return None if an id is unknown or repeated, or if a group's `min` or `max` is not met.
    """
    selected_options = []
    for group in groups:
        group_options = [option for option in group["options"] if option["id"] in option_ids]
        if not group["min"] <= len(group_options) <= group["max"]:
            return None
        selected_options += group_options
    return selected_options if len(selected_options) == len(option_ids) else None
