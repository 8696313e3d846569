import hmac

from apiflask import APIBlueprint
from flask import Response, abort, request
from prometheus_client import CONTENT_TYPE_LATEST

from ataba.middleware.observability import render_metrics
from ataba.services.core.context import get_settings

blueprint = APIBlueprint("monitoring", __name__, enable_openapi=False)


@blueprint.get("/metrics")
def get_metrics() -> Response:
    """Answer only a client that presents METRICS_TOKEN; without that setting the route does not exist."""
    metrics_token = get_settings().metrics_token
    header = request.headers.get("Authorization", "").encode()
    if not metrics_token or not hmac.compare_digest(
        header, f"Bearer {metrics_token.get_secret_value()}".encode()
    ):
        abort(404)
    return Response(render_metrics(), content_type=CONTENT_TYPE_LATEST)
