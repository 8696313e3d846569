"""Adjusts the OpenAPI document that APIFlask generates from the routes."""

import json
import re
from typing import Any

from apiflask import APIFlask

from ataba.schemas.base import Refusal
from ataba.schemas.delivery.chat import MessageInput

REFERENCE_PREFIX = "#/components/schemas/"
NESTED_REFERENCE_PATTERN = re.compile(rf"{REFERENCE_PREFIX}\w+\.")
REFUSAL_RESPONSE = {
    "description": "A refusal",
    "content": {"application/json": {"schema": {"$ref": f"{REFERENCE_PREFIX}Refusal"}}},
}


def configure_openapi(app: APIFlask) -> None:
    app.config.update(
        OPENAPI_VERSION="3.1.0",
        AUTO_VALIDATION_ERROR_RESPONSE=False,
        AUTO_AUTH_ERROR_RESPONSE=False,
        AUTO_404_RESPONSE=False,
    )
    app.spec_processor(
        lambda document: add_socket_inputs(add_refusal_responses(merge_nested_schemas(document)))
    )


def merge_nested_schemas(document: Any) -> dict[str, Any]:
    """APIFlask repeats a nested model as `Parent.Child` for each parent. Keep one copy, named `Child`."""
    merged: dict[str, Any] = json.loads(NESTED_REFERENCE_PATTERN.sub(REFERENCE_PREFIX, json.dumps(document)))
    schemas: dict[str, Any] = {}
    for qualified_name, schema in merged["components"]["schemas"].items():
        name = qualified_name.rpartition(".")[2]
        if schemas.setdefault(name, schema) != schema:
            raise ValueError(f"two different models are named {name}; one is {qualified_name}")
    merged["components"]["schemas"] = schemas
    return merged


def add_refusal_responses(document: dict[str, Any]) -> dict[str, Any]:
    refusal_schema = Refusal.model_json_schema(ref_template=REFERENCE_PREFIX + "{model}")
    document["components"]["schemas"].update(refusal_schema.pop("$defs"), Refusal=refusal_schema)
    for path_item in document["paths"].values():
        for operation in path_item.values():
            operation["responses"]["default"] = REFUSAL_RESPONSE
    return document


def add_socket_inputs(document: dict[str, Any]) -> dict[str, Any]:
    """Declare the socket payloads that hold typed text, so that the app's input rules include them."""
    document["components"]["schemas"]["MessageInput"] = MessageInput.model_json_schema()
    document["x-socket-inputs"] = {"chat.send": {"$ref": f"{REFERENCE_PREFIX}MessageInput"}}
    return document
