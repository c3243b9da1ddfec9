import json
import logging

import pytest

from jualan.logs import JsonFormatter


@pytest.fixture
def read_entries(caplog):
    caplog.set_level(logging.INFO, "jualan")
    caplog.handler.setFormatter(JsonFormatter())
    return lambda: [json.loads(line) for line in caplog.text.splitlines()]


def test_request_is_logged_with_the_id_in_its_response(owner, read_entries):
    response = owner.get("/orders")

    entry = read_entries()[-1]
    assert entry["requestId"] == response.headers["X-Request-Id"]
    assert (entry["method"], entry["route"], entry["status"]) == ("GET", "/orders", 200)


def test_log_holds_no_search_term_or_token(owner, read_entries):
    owner.get("/orders", params={"q": "Nurul"})

    log_text = json.dumps(read_entries())
    assert "/orders" in log_text
    assert "Nurul" not in log_text
    assert owner.token not in log_text


def test_exception_is_logged_without_its_message(read_entries):
    try:
        raise ValueError("Failing row contains (Nurul)")
    except ValueError as error:
        logging.getLogger("jualan.test").exception("Task raised %r", error)

    entry = read_entries()[-1]
    assert entry["exception"]["type"] == "builtins.ValueError"
    assert "Nurul" not in json.dumps(entry)
