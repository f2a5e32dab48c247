import pytest

from chorong.common.parsers import MAX_JSON_BYTES
from chorong.common.tests.helpers import get_error, get_field_errors


def post_json_text(client, text):
    return client.post("/children", text, content_type="application/json")


def test_health_needs_no_token_and_no_database(anonymous_client):
    assert anonymous_client.get("/health").json() == {"status": "ok"}


def test_unknown_route_returns_json(anonymous_client):
    assert get_error(anonymous_client.get("/unknown")) == (404, "not_found")


def test_malformed_json_is_a_bad_request(guardian_client):
    assert get_error(post_json_text(guardian_client, "{")) == (400, "bad_request")


def test_charset_of_the_content_type_is_ignored(guardian_client):
    response = guardian_client.generic(
        "PATCH", "/me", b'{"language": "ko"}', "application/json; charset=hex"
    )

    assert response.json()["language"] == "ko"


def test_deeply_nested_json_is_a_bad_request(guardian_client):
    response = post_json_text(guardian_client, "[" * 900 + "]" * 900)

    assert get_error(response) == (400, "bad_request")


def test_oversized_json_is_refused(guardian_client):
    response = post_json_text(guardian_client, " " * (MAX_JSON_BYTES + 1))

    assert get_error(response) == (413, "request_too_large")


def test_json_that_is_no_object_names_the_body(guardian_client):
    assert get_field_errors(post_json_text(guardian_client, "[]")) == {"body": "invalid"}


def test_unexpected_exception_returns_json(guardian_client, monkeypatch):
    monkeypatch.setattr("chorong.profiles.views.export_account", lambda guardian: 1 / 0)
    guardian_client.raise_request_exception = False

    assert get_error(guardian_client.get("/me/export")) == (500, "server_error")


def test_responses_are_not_cacheable(guardian_client):
    assert guardian_client.get("/children")["Cache-Control"] == "no-store"


@pytest.mark.parametrize(
    ("query", "expected"),
    [("page=0", {"page": "min_value"}), ("pageSize=501", {"pageSize": "max_value"})],
)
def test_page_parameters_are_validated(guardian_client, query, expected):
    assert get_field_errors(guardian_client.get(f"/children?{query}")) == expected
