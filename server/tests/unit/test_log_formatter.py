import logging
from uuid import uuid4

from celery.app.trace import LOG_FAILURE

from common.log_formatter import RedactingFormatter

USER_TEXT = "my private sentence"


def format_failure(message, args=None):
    try:
        raise RuntimeError(USER_TEXT) from KeyError(USER_TEXT)
    except RuntimeError as error:
        exc_info = (RuntimeError, error, error.__traceback__)
    return RedactingFormatter().format(logging.LogRecord("test", logging.ERROR, "", 0, message, args, exc_info))


def test_a_logged_exception_keeps_its_type_and_stack():
    output = format_failure("Failed")

    assert "in format_failure" in output
    assert output.endswith("builtins.RuntimeError")


def test_a_logged_exception_loses_its_message():
    assert USER_TEXT not in format_failure("Failed")


def test_a_celery_failure_loses_the_exception_repr():
    context = {"name": "task", "id": "1", "description": "raised unexpected", "exc": USER_TEXT}

    assert USER_TEXT not in format_failure(LOG_FAILURE, (context,))


def test_a_logged_path_loses_its_install_id():
    output = format_failure("Service Unavailable: %s", (f"/clips/{uuid4()}",))

    assert output.startswith("Service Unavailable: /clips/{installId}\n")
