"""Bodies, paths and headers that no schema describes."""

import gc
from base64 import urlsafe_b64encode
from dataclasses import replace

import pytest

from tests.access.callers import Caller
from tests.access.contract import validate_response
from tests.access.rules import get_rule

DEEP_JSON = b"[" * 50_000 + b"]" * 50_000
MULTIPART = "multipart/form-data; boundary=b"


def build_part(disposition):
    return b"--b\r\nContent-Disposition: form-data; " + disposition + b"\r\n\r\nName,Price\r\n"


@pytest.mark.parametrize(
    "body",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b'{"name": "Mo', id="truncated"),
        pytest.param(b'{"name": "\xff"}', id="invalid UTF-8"),
        pytest.param(b'{"name": ' + b"9" * 100_000 + b"}", id="integer of 100,000 digits"),
        pytest.param(DEEP_JSON, id="deep list"),
        pytest.param(b'{"a":' * 30_000 + b"1" + b"}" * 30_000, id="deep object"),
    ],
)
def test_unparsable_body_is_malformed(scenario, body):
    response = scenario.create_client(Caller.CUSTOMER).patch("/me", data=body)

    assert (response.status_code, response.json["code"]) == (400, "malformed_request")


@pytest.mark.parametrize("body", [b"[]", b"1", b'"text"', b"NaN", b"null", b'{"\\ud800": 1}'])
def test_body_without_the_required_fields_fails_validation(client, body):
    assert client.post("/auth/request", data=body).json["code"] == "validation_failed"


@pytest.mark.parametrize(
    "path", ["/stores/%00", "/stores/%ff", "/photos/..%2f..%2fopenapi.json", "/static/a", "/stores/1"]
)
def test_malformed_path_is_not_found(client, path):
    assert client.get(path).json["code"] == "not_found"


@pytest.mark.parametrize("raw_text", ["%ed%a0%80", "%ff", "%", "\xff"])
def test_undecodable_search_text_gets_a_declared_response(scenario, client, raw_text):
    query_string = f"cityId={scenario.store.city_id}&q={raw_text}"

    response = client.get("/stores", environ_overrides={"QUERY_STRING": query_string})

    assert response.status_code in (200, 400)


def test_unknown_method_is_refused_with_the_allowed_ones(client):
    response = client.open("/cities", method="PURGE")

    assert (response.json["code"], set(response.allow)) == ("method_not_allowed", {"GET", "HEAD", "OPTIONS"})


@pytest.mark.parametrize(
    "authorization",
    [
        "Bearer",
        "Bearer a=b, c",
        "Bearer \xff\xfe",
        "Bearer a.b.c",
        "Basic \xff",
        "Basic YTpi",
        pytest.param("Bearer eyJhbGciOiJub25lIn0.eyJzaWQiOjF9.", id="algorithm none"),
        pytest.param(f"Bearer {urlsafe_b64encode(b'[' * 3000).decode()}.e30.e30", id="deep token header"),
    ],
)
@pytest.mark.parametrize(("path", "expected_status"), [("/me", 401), ("/recommendations", 200)])
def test_malformed_authorization_is_treated_as_a_guest(
    scenario, client, authorization, path, expected_status
):
    response = client.get(f"{path}?cityId={scenario.city.id}", headers={"Authorization": authorization})

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    "headers",
    [
        {"X-Request-Id": "\xff" * 100},
        {"X-Forwarded-For": ",,\xff"},
        {"Origin": "\x00"},
        {"Accept": ";;q=NaN"},
        {"Cookie": 'session="\xff;=;'},
        {"Content-Type": "text/html; charset=unknown"},
        {"Content-Encoding": "gzip"},
    ],
    ids=lambda headers: next(iter(headers)),
)
def test_irrelevant_header_is_ignored(client, headers):
    assert client.post("/auth/request", data='{"email": "a@example.org"}', headers=headers).status_code == 202


@pytest.mark.parametrize("content_length", ["-1", "NaN", "1000", "9" * 5000], ids=lambda text: text[:8])
def test_wrong_content_length_is_malformed(client, content_length):
    response = client.post("/auth/request", data="{}", environ_overrides={"CONTENT_LENGTH": content_length})

    assert response.json["code"] == "malformed_request"


@pytest.mark.parametrize("key", ["", " ", "a\x00", "k" * 129], ids=["empty", "blank", "NUL", "long"])
def test_invalid_idempotency_key_is_refused(scenario, key):
    request = replace(scenario.build_request(get_rule("POST /orders")), headers={"Idempotency-Key": key})

    assert scenario.send_request(request, Caller.CUSTOMER).json["code"] == "validation_failed"


@pytest.mark.parametrize("headers", [{"Range": "bytes=999-"}, {"Range": "x"}, {"If-Modified-Since": "\xff"}])
def test_malformed_conditional_request_for_a_photo_gets_a_declared_response(scenario, headers):
    rule = get_rule("GET /photos/{photo.id}")

    response = scenario.send_request(replace(scenario.build_request(rule), headers=headers), Caller.GUEST)

    validate_response(rule.operation, response)


# Werkzeug leaves a truncated upload's temporary file open. Collecting it keeps the warning from later tests.
@pytest.mark.filterwarnings("ignore::ResourceWarning")
@pytest.mark.parametrize("path", ["/photos", "/my-store/imports"])
@pytest.mark.parametrize(
    ("content_type", "body"),
    [
        pytest.param("application/json", b"{}", id="not multipart"),
        pytest.param("multipart/form-data", b"text", id="no boundary"),
        pytest.param(MULTIPART, build_part(b'name="file"; filename="a"'), id="truncated"),
        pytest.param(MULTIPART, build_part(b'name="file"') + b"--b--", id="text instead of a file"),
        pytest.param(MULTIPART, build_part(b'name="a"') * 2000 + b"--b--", id="2,000 parts"),
        pytest.param(MULTIPART, build_part(b'name="file"; filename="../\x00"') + b"--b--", id="NUL in name"),
        pytest.param(
            MULTIPART, build_part(b'name="file"; filename="\xff"') + b"--b--", id="undecodable name"
        ),
    ],
)
def test_malformed_upload_gets_a_declared_response(scenario, path, content_type, body):
    response = scenario.create_client(Caller.OPERATOR).post(path, data=body, content_type=content_type)
    gc.collect()

    validate_response(get_rule(f"POST {path}").operation, response)
