"""Input on which Werkzeug's own parsers raise an exception that is not an HTTP error."""

from typing import Any

from flask import Request
from werkzeug.datastructures import Authorization, MultiDict
from werkzeug.utils import cached_property

from ataba.domain.errors import ReasonCode, RefusalError


class ApiRequest(Request):
    def get_json(self, force: bool = False, silent: bool = False, cache: bool = True) -> Any:
        try:
            return super().get_json(force, silent, cache)
        except RecursionError as error:
            raise RefusalError(ReasonCode.MALFORMED_REQUEST, "JSON body is nested too deeply") from error

    @cached_property
    def args(self) -> MultiDict[str, str]:
        try:
            return super().args
        except UnicodeDecodeError as error:
            raise RefusalError(ReasonCode.MALFORMED_REQUEST, "query string must be UTF-8") from error

    @cached_property
    def authorization(self) -> Authorization | None:
        return super().authorization if self.headers.get("Authorization", "").isascii() else None
