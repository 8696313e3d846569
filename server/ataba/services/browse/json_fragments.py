"""Assembles a response from JSON that is already serialized."""

from collections.abc import Iterable

from pydantic_core import to_json


def merge_json_objects(first_json: bytes, second_json: bytes) -> bytes:
    """Both objects must have at least one field, and no field in common."""
    return first_json.removesuffix(b"}") + b"," + second_json.removeprefix(b"{")


def build_page_json(item_jsons: Iterable[bytes], next_cursor: str | None) -> bytes:
    return b'{"items":[%b],"nextCursor":%b}' % (b",".join(item_jsons), to_json(next_cursor))
