"""Rewrites Shopify's and WooCommerce's product exports so that each row is one complete item."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import replace
from html.parser import HTMLParser

from ataba.domain.catalog_import.tables import Row, Table
from ataba.domain.catalog_import.text import clean_text, fold_text

# Shopify's earlier and current header of each column.
SHOPIFY_HANDLE = ("handle", "url handle")
SHOPIFY_DESCRIPTION = ("body (html)", "description")
SHOPIFY_PRICE = ("variant price", "price")
SHOPIFY_PUBLISHED = ("published", "published on online store")
SHOPIFY_TRACKER = ("variant inventory tracker", "inventory tracker")
SHOPIFY_QUANTITY = ("variant inventory qty", "inventory quantity")
SHOPIFY_POLICY = ("variant inventory policy", "continue selling when out of stock")
SHOPIFY_PRODUCT_COLUMNS = (
    "title",
    "type",
    "product category",
    "status",
    *SHOPIFY_DESCRIPTION,
    *SHOPIFY_PUBLISHED,
)
SHOPIFY_OPTION_COLUMNS = ("option1 value", "option2 value", "option3 value")

WOOCOMMERCE_COLUMNS = {"type", "name", "regular price", "parent"}
WOOCOMMERCE_CONTAINER_TYPES = ("variable", "grouped")
WOOCOMMERCE_ATTRIBUTE_PATTERN = re.compile(r"attribute \d+ value\(s\)")
WOOCOMMERCE_LIST_SEPARATOR_PATTERN = re.compile(r"(?<!\\),")

INLINE_TAGS = {"a", "b", "em", "i", "span", "strong", "sub", "sup", "u"}
HIDDEN_TAGS = {"script", "style"}

# The cells of a row by folded header.
Record = dict[str, str]


class HtmlTextParser(HTMLParser):
    def __init__(self) -> None:
        super().__init__()
        self.parts: list[str] = []
        self.is_hidden = False

    def handle_starttag(self, tag: str, attrs: object) -> None:
        self.handle_endtag(tag)
        self.is_hidden = tag in HIDDEN_TAGS

    def handle_endtag(self, tag: str) -> None:
        self.is_hidden = False
        if tag not in INLINE_TAGS:
            self.parts.append(" ")

    def handle_data(self, data: str) -> None:
        if not self.is_hidden:
            self.parts.append(data)


def flatten_platform_export(table: Table) -> Table:
    """Return `table` without the rows that are not items. Any other table is returned as it is."""
    keys = [fold_text(header) for header in table.headers]
    if "title" in keys and any(key in keys for key in SHOPIFY_HANDLE):
        flatten_records = _flatten_shopify_records
    elif WOOCOMMERCE_COLUMNS.issubset(keys):
        flatten_records = _flatten_woocommerce_records
    else:
        return table
    records = [{key: row.get_cell(index) for index, key in enumerate(keys)} for row in table.rows]
    rows = [
        Row(row.number, [record[key] for key in keys] + row.cells[len(keys) :])
        for row, record in zip(table.rows, flatten_records(records), strict=True)
        if record is not None
    ]
    return replace(table, rows=rows)


def _flatten_shopify_records(records: Sequence[Record]) -> Iterator[Record | None]:
    """A product's first row holds its details. Further rows hold a variant, or only an image."""
    products_by_handle: dict[str, Record] = {}
    for record in records:
        handle = _get_value(record, SHOPIFY_HANDLE)
        product = products_by_handle.setdefault(handle, record) if handle else record
        option_values = [record[key] for key in SHOPIFY_OPTION_COLUMNS if record.get(key)]
        if not (record["title"] or option_values or _get_value(record, SHOPIFY_PRICE)):
            yield None
            continue
        item = _inherit_values(record, product, SHOPIFY_PRODUCT_COLUMNS)
        if option_values != ["Default Title"]:
            item["title"] = _build_variant_name(item["title"], option_values)
        description = _convert_html_to_text(_get_value(item, SHOPIFY_DESCRIPTION))
        stock = "yes" if _is_shopify_variant_for_sale(item) else "no"
        yield (
            item
            | dict.fromkeys(SHOPIFY_DESCRIPTION, description)
            | dict.fromkeys((*SHOPIFY_QUANTITY, *SHOPIFY_PUBLISHED), stock)
        )


def _is_shopify_variant_for_sale(item: Record) -> bool:
    if (
        item["status"].lower() in ("draft", "archived")
        or _get_value(item, SHOPIFY_PUBLISHED).lower() == "false"
    ):
        return False
    quantity = _get_value(item, SHOPIFY_QUANTITY)
    is_sold_out = bool(_get_value(item, SHOPIFY_TRACKER)) and (quantity == "0" or quantity.startswith("-"))
    return not is_sold_out or _get_value(item, SHOPIFY_POLICY).lower() == "continue"


def _flatten_woocommerce_records(records: Sequence[Record]) -> Iterator[Record | None]:
    """A variable or grouped product has no price. A variation names its parent by SKU or as "id:N"."""
    parents = {record["sku"]: record for record in records if record.get("sku")}
    parents |= {f"id:{record['id']}": record for record in records if record.get("id")}
    for record in records:
        if record["type"].startswith(WOOCOMMERCE_CONTAINER_TYPES):
            yield None
            continue
        parent = parents.get(record["parent"], record)
        item = _inherit_values(record, parent, ("name", "categories", "short description", "description"))
        if parent is not record and item["name"] == parent["name"]:
            values = [
                value for key, value in item.items() if value and WOOCOMMERCE_ATTRIBUTE_PATTERN.match(key)
            ]
            item["name"] = _build_variant_name(item["name"], values)
        if {record.get("published"), parent.get("published")} & {"0", "-1"}:
            item["in stock?"] = "no"
        first_category_path = WOOCOMMERCE_LIST_SEPARATOR_PATTERN.split(item["categories"])[0]
        item["categories"] = first_category_path.rpartition(">")[2].replace("\\,", ",").strip()
        description = item["short description"] or item["description"]
        item["short description"] = _convert_html_to_text(description.replace("\\n", " "))
        # Otherwise "simple" and "variation" could be taken for section names.
        item["type"] = ""
        yield item


def _get_value(record: Record, alternative_keys: Sequence[str]) -> str:
    return next((record[key] for key in alternative_keys if record.get(key)), "")


def _inherit_values(record: Record, parent: Record, keys: Sequence[str]) -> Record:
    return record | {key: record.get(key) or parent.get(key, "") for key in keys}


def _build_variant_name(product_name: str, option_values: Sequence[str]) -> str:
    return f"{product_name} - {', '.join(option_values)}" if product_name and option_values else product_name


def _convert_html_to_text(html: str) -> str:
    parser = HtmlTextParser()
    # HTMLParser raises AssertionError on an unknown marked section, but skips any other declaration.
    parser.feed(html.replace("<![", "<! "))
    parser.close()
    return clean_text(" ".join("".join(parser.parts).split()))
