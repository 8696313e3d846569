from collections.abc import Callable
from functools import wraps
from typing import ParamSpec, TypeVar

from flask import request
from werkzeug.exceptions import RequestEntityTooLarge

from ataba.domain.errors import ReasonCode, RefusalError
from ataba.models.database import db_session

BYTES_PER_MEGABYTE = 1024 * 1024
MULTIPART_OVERHEAD_BYTES = 4096

Parameters = ParamSpec("Parameters")
ResultT = TypeVar("ResultT")


def accept_upload(
    max_megabytes: int, refusal_code: ReasonCode
) -> Callable[[Callable[Parameters, ResultT]], Callable[Parameters, ResultT]]:
    """Raise a route's body limit to `max_megabytes`. It goes between `auth_required` and `input`."""

    def decorate_view(view: Callable[Parameters, ResultT]) -> Callable[Parameters, ResultT]:
        @wraps(view)
        def receive_upload(*args: Parameters.args, **kwargs: Parameters.kwargs) -> ResultT:
            request.max_content_length = max_megabytes * BYTES_PER_MEGABYTE + MULTIPART_OVERHEAD_BYTES
            # Ends the authentication's transaction, so that a slow upload holds no database connection.
            db_session.commit()
            try:
                return view(*args, **kwargs)
            except RequestEntityTooLarge as error:
                raise RefusalError(refusal_code, f"file must be at most {max_megabytes} MB") from error

        return receive_upload

    return decorate_view
