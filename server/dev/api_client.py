"""A small HTTP client of the public API, for the simulator and the benchmarks."""

from typing import Any, Self
from uuid import uuid4

import requests
from urllib3 import PoolManager, Retry

REQUEST_TIMEOUT_SECONDS = 30


def wait_for_api(api_url: str) -> None:
    """Return once the API answers, or raise after about two minutes."""
    PoolManager().request("GET", f"{api_url}/health", retries=Retry(240, backoff_factor=0.1, backoff_max=0.5))


class ApiClient:
    def __init__(self, api_url: str) -> None:
        self.api_url = api_url
        self.session = requests.Session()

    def send_request(self, method: str, path: str, body: object = None, **parameters: Any) -> Any:
        """Return the JSON response. Raise `requests.HTTPError` on a refusal."""
        response = self.session.request(
            method,
            self.api_url + path,
            json=body,
            params=parameters,
            headers={"Idempotency-Key": str(uuid4())},
            timeout=REQUEST_TIMEOUT_SECONDS,
        )
        if not response.ok:
            raise requests.HTTPError(f"{method} {path} returned {response.text.strip()}", response=response)
        return response.json() if response.content else None

    def sign_in(self, email: str) -> Self:
        self.send_request("POST", "/auth/request", {"email": email})
        code = self.send_request("GET", "/dev/codes", recipient=email)["code"]
        token = self.send_request("POST", "/auth/verify", {"email": email, "code": code})["token"]
        self.session.headers["Authorization"] = f"Bearer {token}"
        return self
