"""The operations of openapi.json, and the check of a response against them."""

import json
import re

import schemathesis

from dev.databases import SERVER_DIRECTORY

PLACEHOLDER_PATTERN = re.compile(r"\{[\w.]+\}")


def load_strict_document():
    """Return the OpenAPI document, changed so that an undeclared field makes a response invalid."""
    document = json.loads((SERVER_DIRECTORY / "openapi.json").read_text("utf-8"))
    for schema in document["components"]["schemas"].values():
        if "properties" in schema:
            schema["additionalProperties"] = False
    return document


def normalize_route(route):
    """Give "GET /orders/{job.id}" and "GET /orders/{order_id}" the same form."""
    return PLACEHOLDER_PATTERN.sub("{}", route)


DOCUMENT = load_strict_document()
API_SCHEMA = schemathesis.openapi.from_dict(DOCUMENT)
OPERATIONS = {
    normalize_route(f"{method.upper()} {path}"): API_SCHEMA[path][method]
    for path, path_item in DOCUMENT["paths"].items()
    for method in path_item
}


def validate_response(operation, response):
    """Fail unless `response` is the declared success or a 4xx refusal, with a body that fits its schema."""
    is_declared_success = str(response.status_code) in operation.definition.raw["responses"]
    is_refusal = 400 <= response.status_code < 500 and response.is_json
    assert is_declared_success or is_refusal, f"status_code={response.status_code}, body={response.text}"
    operation.validate_response(response)
