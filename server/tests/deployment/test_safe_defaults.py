import subprocess
import sys

from ataba.log_config import redact_exception
from dev.databases import SERVER_DIRECTORY


def test_production_entry_refuses_to_start_without_secrets():
    result = subprocess.run(
        [sys.executable, "-m", "ataba.wsgi"], cwd=SERVER_DIRECTORY, env={}, capture_output=True, text=True
    )

    assert result.returncode != 0
    assert "SECRET_KEY" in result.stderr


def test_responses_carry_hsts(client):
    assert client.get("/health").headers["Strict-Transport-Security"].startswith("max-age=31536000")


def test_responses_are_not_cacheable_by_default(client):
    assert client.get("/cities").headers["Cache-Control"] == "no-store"


def test_no_browser_origin_is_allowed_by_default(client):
    response = client.get("/cities", headers={"Origin": "https://other.example.org"})

    assert "Access-Control-Allow-Origin" not in response.headers


def test_metrics_do_not_exist_without_a_token(client):
    assert client.get("/metrics").status_code == 404


def test_logged_exception_omits_its_message():
    event = redact_exception(None, "error", {"event": "failed", "exc_info": ValueError("+201001234567")})

    assert event == {"event": "failed", "error_type": "ValueError", "stack": ""}
