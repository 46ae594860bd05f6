import copy
import logging
import re
import traceback
from types import TracebackType

ExceptionInfo = tuple[type[BaseException], BaseException, TracebackType | None] | tuple[None, None, None]

# Django logs the path of each 5xx response.
_CLIPS_PATH = re.compile(r"/clips/[0-9a-f-]{36}")


class RedactingFormatter(logging.Formatter):
    """Logs an exception's type and stack but not its message, which can quote a user's text, and no installId."""

    def format(self, record: logging.LogRecord) -> str:
        redacted_record = copy.copy(record)
        redacted_record.exc_text = None
        # Celery interpolates the exception's repr into its "Task raised" message.
        if isinstance(record.args, dict) and "exc" in record.args:
            redacted_record.args = {**record.args, "exc": "exception"}
        return _CLIPS_PATH.sub("/clips/{installId}", super().format(redacted_record))

    def formatException(self, exc_info: ExceptionInfo) -> str:  # noqa: N802
        exception_type, _, exception_traceback = exc_info
        if exception_type is None:
            return ""
        stack = "".join(traceback.format_tb(exception_traceback))
        return f"Traceback (most recent call last):\n{stack}{exception_type.__module__}.{exception_type.__qualname__}"
