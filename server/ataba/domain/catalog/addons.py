"""Add-on groups as they are stored in `items.addon_groups`."""

from typing import TypedDict


class AddonOption(TypedDict):
    id: str
    name_en: str
    name_ar: str
    price: str  # As returned by format_money.


class AddonGroup(TypedDict):
    id: str
    name_en: str
    name_ar: str
    min: int
    max: int
    options: list[AddonOption]
