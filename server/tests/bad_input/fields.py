"""The fields of a request according to its JSON schema, and the extreme values that are tried in each."""

from copy import deepcopy
from dataclasses import replace
from uuid import UUID

from ataba.services.core.pagination import encode_cursor
from tests.access.contract import DOCUMENT
from tests.access.rules import RULES

NAN, INFINITY = float("nan"), float("inf")
SMALLEST_FLOAT = 5e-324
NIL_UUID = str(UUID(int=0))
LARGEST_BIGINT = 2**63 - 1
LAST_INSTANT = "2200-12-31T23:59:59-23:59"

# Values by kind of field. No field may accept one of these.
INVALID_VALUES = {
    "text": ["a\x00b", "a\ud800b", "a" * 3000],
    "cursor": ["\x00", "?", "[" * 400, encode_cursor([2**63]), encode_cursor([[], {}])],
    "number": [NAN, INFINITY, -1e308, 10**400],
    "integer": [NAN, 2**63, -1, 10**400],
    "decimal": [NAN, "sNaN", "Infinity", "-1", "1e999999999", "1e-999999999", "1\ud800", [0, [1], 10**30]],
    "date": ["0000-01-01", 10**30],
    "date-time": ["0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59", NAN, 10**30],
    "uuid": ["\ud800", 1],
    "enum": ["\ud800", []],
    "boolean": [NAN],
}
# A field may accept or refuse one of these.
EXTREME_VALUES = {
    "text": [" ", "%_\\'\";--{0}<b>", "\u202e\ufdfa😀\r\n\uffff", "9" * 20],
    "cursor": [
        encode_cursor(values)
        for values in (
            [LARGEST_BIGINT],
            [LARGEST_BIGINT, NIL_UUID],
            [LARGEST_BIGINT, NIL_UUID] * 2,
            [LAST_INSTANT, LARGEST_BIGINT],
            [LAST_INSTANT, NIL_UUID],
            [LARGEST_BIGINT, LAST_INSTANT, NIL_UUID],
        )
    ],
    "number": [SMALLEST_FLOAT, "0e-999999999"],
    "decimal": ["-0", "0e999999999", "0e-999999999", "999999999", "0.001", "1." + "0" * 20_000],
    "date": ["0001-01-01", "9999-12-31", "2200-12-31"],
    "date-time": ["2000-01-01T00:00:00+23:59", LAST_INSTANT],
    "uuid": [NIL_UUID],
}


def iterate_fields(schema, path=()):
    """Yield the path and schema of each scalar in `schema`. A list is represented by its first element."""
    if "$ref" in schema:
        yield from iterate_fields(DOCUMENT["components"]["schemas"][schema["$ref"].rpartition("/")[2]], path)
    elif "anyOf" in schema:
        yield from iterate_fields(schema["anyOf"][0], path)
    elif "properties" in schema:
        for name, property_schema in schema["properties"].items():
            yield from iterate_fields(property_schema, (*path, name))
    elif "items" in schema:
        assert "maxItems" in schema, f"list at path={path} has no maxItems"
        yield from iterate_fields(schema["items"], (*path, 0))
    else:
        yield path, schema


def list_request_fields(operation):
    """Return the fields of `operation`. Each path starts with "query" or "body"."""
    definition = operation.definition.raw
    query = {field["name"]: field["schema"] for field in definition["parameters"] if field["in"] == "query"}
    fields = list(iterate_fields({"properties": query}, ("query",)))
    if body := definition.get("requestBody", {}).get("content", {}).get("application/json"):
        fields += iterate_fields(body["schema"], ("body",))
    return fields


def get_field_kind(path, schema):
    if path[-1] == "cursor":
        return "cursor"
    if "enum" in schema:
        return "enum"
    return schema.get("format") or ("text" if schema["type"] == "string" else schema["type"])


def list_invalid_values(path, schema):
    values = INVALID_VALUES[get_field_kind(path, schema)]
    # A URL can hold neither a lone surrogate nor a list.
    is_json = path[0] != "query"
    return [value for value in values if is_json or not (isinstance(value, list) or "\ud800" in str(value))]


def list_extreme_values(path, schema):
    bounds = [schema[keyword] for keyword in ("minimum", "maximum") if keyword in schema]
    return EXTREME_VALUES.get(get_field_kind(path, schema), []) + bounds


def replace_field(container, path, value):
    """Return a copy of the nested dictionaries and lists in `container` with `value` at `path`."""
    result = parent = deepcopy(container)
    for key in path[:-1]:
        parent = parent.setdefault(key, []) if isinstance(parent, dict) else parent[key]
    if isinstance(parent, list):
        parent[:1] = [value]
    else:
        parent[path[-1]] = value
    return result


def send_value(scenario, rule, path, value):
    """Send the valid request of `rule`, with `value` at `path`."""
    request = scenario.build_request(rule)
    inputs = replace_field({"query": request.query, "body": request.body}, path, value)
    return scenario.send_request(replace(request, **inputs), rule.main_caller)


RULES_WITH_FIELDS = [rule for rule in RULES if list_request_fields(rule.operation)]
