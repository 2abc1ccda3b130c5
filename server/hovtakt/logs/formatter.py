from traceback import TracebackException
from typing import Any

from pythonjsonlogger.json import JsonFormatter


class RedactingJsonFormatter(JsonFormatter):
    """Omits exception messages, in which PostgreSQL and Pydantic quote the rejected values."""

    def __init__(self) -> None:
        super().__init__(
            ["levelname", "name", "message"],
            rename_fields={"levelname": "level", "name": "logger", "exc_info": "exception"},
            timestamp=True,
        )

    def formatException(self, exc_info: Any) -> str:  # noqa: N802
        return _format_exception(TracebackException(*exc_info))


def _format_exception(exception: TracebackException) -> str:
    """Return the type and stack of `exception`, of its cause and of the members of its group."""
    type_name = f"{exception.exc_type.__module__}.{exception.exc_type.__qualname__}"
    causes = [exception.__cause__ or exception.__context__, *(exception.exceptions or [])]
    cause_texts = [f"Caused by {_format_exception(cause)}" for cause in causes if cause]
    return "".join([f"{type_name}\n", *exception.stack.format(), *cause_texts])
