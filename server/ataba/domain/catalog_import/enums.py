from enum import StrEnum, auto


class ImportStatus(StrEnum):
    READING = auto()
    PREVIEWED = auto()
    APPLYING = auto()
    APPLIED = auto()
    FAILED = auto()


class ImportField(StrEnum):
    """What a column of a catalog file can hold."""

    NAME_EN = auto()
    NAME_AR = auto()
    PRICE = auto()
    SECTION_EN = auto()
    SECTION_AR = auto()
    DESCRIPTION_EN = auto()
    DESCRIPTION_AR = auto()
    IN_STOCK = auto()
    SKU = auto()
    ITEM_ID = auto()


class RowOutcome(StrEnum):
    NEW = auto()
    CHANGED = auto()
    UNCHANGED = auto()
    REFUSED = auto()


class RefusalCause(StrEnum):
    MISSING_NAME = auto()
    MISSING_PRICE = auto()
    INVALID_PRICE = auto()
    SEVERAL_PRICES = auto()
    AMBIGUOUS_PRICE = auto()
    TOO_MANY_DECIMALS = auto()
    ZERO_PRICE = auto()
    INVALID_STOCK = auto()
    TEXT_TOO_LONG = auto()
    LOST_CHARACTERS = auto()
    FORMULA_ERROR = auto()
    ROUNDED_SKU = auto()
    SKU_TAKEN = auto()
    EXTRA_CELLS = auto()
    TOTAL_ROW = auto()
    DUPLICATE_ROW = auto()
    AMBIGUOUS_ITEM = auto()
    TOO_MANY_SECTIONS = auto()
    TOO_MANY_ITEMS = auto()
