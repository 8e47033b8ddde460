"""JSON logs that hold no codes, tokens, addresses or business data.

gunicorn imports this module before gevent patches the standard library, so it imports neither Flask nor psycopg.
"""

import logging
import traceback
from contextvars import ContextVar
from typing import Any

from pythonjsonlogger.json import JsonFormatter

request_id: ContextVar[str | None] = ContextVar("request_id", default=None)


class RedactingFormatter(JsonFormatter):
    def __init__(self) -> None:
        super().__init__(
            ["levelname", "name", "message"], rename_fields={"levelname": "level", "name": "logger"}, timestamp=True
        )

    def formatException(self, exc_info: Any) -> str:  # noqa: N802
        """Return the stack and the exception's type. Its message is left out because it can quote input."""
        error_type, error, stack = exc_info
        sql_state = getattr(getattr(error, "orig", None), "sqlstate", None)
        suffix = f" (SQLSTATE {sql_state})" if sql_state else ""
        return f"{''.join(traceback.format_tb(stack))}{error_type.__module__}.{error_type.__qualname__}{suffix}"

    def add_fields(self, log_data: dict[str, Any], record: logging.LogRecord, message_dict: dict[str, Any]) -> None:
        super().add_fields(log_data, record, message_dict)
        if current_request_id := request_id.get():
            log_data["request_id"] = current_request_id
        # Celery attaches a task's arguments, result and exception as `data`, and quotes them in the message.
        if record.name.startswith("celery") and isinstance(task := log_data.pop("data", None), dict):
            log_data.update(message="task_event", task_name=task.get("name"), task_id=task.get("id"))


def build_logging_config() -> dict[str, Any]:
    return {
        "version": 1,
        "disable_existing_loggers": False,
        "formatters": {"json": {"()": RedactingFormatter}},
        "handlers": {"stdout": {"class": "logging.StreamHandler", "formatter": "json", "stream": "ext://sys.stdout"}},
        "root": {"level": "WARNING", "handlers": ["stdout"]},
        "loggers": {
            "maksab": {"level": "INFO"},
            "gunicorn.error": {"handlers": [], "propagate": True},
            # The application logs each request itself, without the query string or the client's address.
            "gunicorn.access": {"level": "WARNING", "handlers": [], "propagate": False},
        },
    }
