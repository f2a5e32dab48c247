"""Keeps names, e-mail addresses, tokens and images out of the logs."""

import copy
import logging
import re
import traceback
from typing import Any

PERSONAL_DATA_PATTERN = re.compile(
    r"""
    [\w.+%-]{1,64}@[\w.-]+      # e-mail address
    | eyJ[\w-]+\.[\w-]+\.[\w-]+ # JSON Web Token
    | (?<=\?)[^\s"]+            # query string, which can hold a search for a name
    """,
    re.VERBOSE,
)


class RedactingFormatter(logging.Formatter):
    """Logs an exception's type and stack but not its message, which can quote a database row."""

    def format(self, record: logging.LogRecord) -> str:
        record = copy.copy(record)
        record.exc_text = None  # Another handler's formatter may have cached the full text.
        if isinstance(record.args, dict) and "exc" in record.args:
            # Celery also puts repr(exception) into the message of a failed or retried task.
            record.args = {**record.args, "exc": "[redacted]"}
        return PERSONAL_DATA_PATTERN.sub("[redacted]", super().format(record))

    def formatException(self, ei: Any) -> str:  # noqa: N802
        exceptions: list[BaseException] = []
        exception: BaseException | None = ei[1]
        while exception is not None and exception not in exceptions:
            exceptions.append(exception)
            exception = exception.__cause__ or exception.__context__
        return "\nCaused by ".join(_format_stack(exception) for exception in exceptions)


def _format_stack(exception: BaseException) -> str:
    type_name = f"{type(exception).__module__}.{type(exception).__qualname__}"
    return f"{type_name}\n{''.join(traceback.format_tb(exception.__traceback__))}".rstrip()
