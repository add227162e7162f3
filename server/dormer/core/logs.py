"""Structured logs. Request bodies, query strings and headers are never logged."""

import logging
import time
from uuid import uuid4

from flask import Flask, Response, g, has_request_context, request
from pythonjsonlogger.json import JsonFormatter

logger = logging.getLogger("dormer.requests")


def get_request_id() -> str:
    return str(g.setdefault("request_id", uuid4().hex))


def _add_request_id(record: logging.LogRecord) -> bool:
    if has_request_context():
        record.request_id = get_request_id()
    return True


def configure_json_logs() -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(JsonFormatter(["levelname", "name", "message"], timestamp=True))
    handler.addFilter(_add_request_id)
    logging.basicConfig(level=logging.INFO, handlers=[handler], force=True)


def register_request_logs(app: Flask) -> None:
    @app.before_request
    def record_start_time() -> None:
        g.start_time = time.perf_counter()

    @app.after_request
    def log_request(response: Response) -> Response:
        response.headers["X-Request-Id"] = get_request_id()
        logger.info(
            "Request completed",
            extra={
                "method": request.method,
                "path": request.path,
                "status": response.status_code,
                "duration_ms": round((time.perf_counter() - g.start_time) * 1000, 1),
            },
        )
        return response
