"""Bounds that the catalog editor and the catalog import share."""

MAX_NAME_LENGTH = 150
MAX_SECTION_NAME_LENGTH = 60
MAX_DESCRIPTION_LENGTH = 2000
MAX_SKU_LENGTH = 100

# A store's sections are always loaded together, so they fit in one page.
MAX_SECTION_COUNT = 200
# Equal to the row limit of a catalog file, so that every export can be imported.
MAX_ITEM_COUNT = 50_000
