"""One JSON object per line on standard error, for the API and the worker."""

import json
import logging
import traceback
from contextvars import ContextVar
from datetime import UTC, datetime

from jualan.config import get_settings

request_id: ContextVar[str | None] = ContextVar("request_id", default=None)


def describe_exception(error: BaseException) -> dict[str, object]:
    """Return the type and the frames. The message is left out: it can quote a customer's row."""
    frames = traceback.extract_tb(error.__traceback__)
    description: dict[str, object] = {
        "type": f"{type(error).__module__}.{type(error).__qualname__}",
        "frames": [f"{frame.filename}:{frame.lineno} in {frame.name}" for frame in frames],
    }
    if error.__cause__:
        description["cause"] = describe_exception(error.__cause__)
    return description


class JsonFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        entry = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(),
            "level": record.levelname,
            "logger": record.name,
            "message": record.getMessage(),
            "requestId": request_id.get(),
            **getattr(record, "fields", {}),
        }
        if record.exc_info and (error := record.exc_info[1]):
            entry["exception"] = describe_exception(error)
            # Celery also puts the exception's repr in its own message.
            entry["message"] = entry["message"].replace(repr(error), type(error).__name__)
        return json.dumps(entry)


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(JsonFormatter())
    logging.basicConfig(level=get_settings().log_level, handlers=[handler])
    logging.captureWarnings(True)
    # At INFO, Celery logs three lines for each run of a task, some of which run every 3 seconds.
    for logger_name in ("celery.app.trace", "celery.beat", "celery.worker.strategy"):
        logging.getLogger(logger_name).setLevel(logging.WARNING)
    uvicorn_logger = logging.getLogger("uvicorn")
    uvicorn_logger.handlers.clear()
    uvicorn_logger.propagate = True
    # uvicorn's access log prints query strings, which hold search terms and Shopee's code.
    logging.getLogger("uvicorn.access").disabled = True
