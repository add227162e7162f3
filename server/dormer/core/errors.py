"""API errors, and their RFC 9457 problem documents."""

import logging
from collections.abc import Mapping
from http import HTTPStatus

from flask import Flask, Response
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException

from dormer.core.logs import get_request_id
from dormer.core.schemas import ResponseModel

logger = logging.getLogger(__name__)

MAX_FIELD_ERROR_COUNT = 20
ErrorParameters = Mapping[str, str | int | float]


class FieldError(ResponseModel):
    field: str
    code: str
    detail: str


class Problem(ResponseModel):
    title: str
    status: int
    code: str
    detail: str
    errors: list[FieldError]
    parameters: dict[str, str | int | float]
    request_id: str


class ApiError(Exception):
    """A refused request.

    `code` is what the app maps to the user's words, and `parameters` fill them in. `detail` is
    technical. `field` is the camelCase name of the request field at fault, if there is one.
    """

    status = HTTPStatus.BAD_REQUEST

    def __init__(
        self,
        code: str,
        detail: str,
        *,
        field: str | None = None,
        parameters: ErrorParameters | None = None,
    ) -> None:
        super().__init__(detail)
        self.code = code
        self.detail = detail
        self.field = field
        self.parameters = parameters or {}


class UnauthorizedError(ApiError):
    """The session is missing or revoked. The app signs out on this status."""

    status = HTTPStatus.UNAUTHORIZED


class ForbiddenError(ApiError):
    status = HTTPStatus.FORBIDDEN


class NotFoundError(ApiError):
    status = HTTPStatus.NOT_FOUND


class ConflictError(ApiError):
    status = HTTPStatus.CONFLICT


class InvalidInputError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY


class RateLimitedError(ApiError):
    status = HTTPStatus.TOO_MANY_REQUESTS


class UnavailableError(ApiError):
    status = HTTPStatus.SERVICE_UNAVAILABLE


def _build_problem_response(
    status: HTTPStatus,
    code: str,
    detail: str,
    errors: list[FieldError] | None = None,
    parameters: ErrorParameters | None = None,
) -> Response:
    problem = Problem(
        title=status.phrase,
        status=status,
        code=code,
        detail=detail,
        errors=errors or [],
        parameters=dict(parameters or {}),
        request_id=get_request_id(),
    )
    return Response(problem.model_dump_json(), status, mimetype="application/problem+json")


def handle_validation_error(error: ValidationError) -> Response:
    """Describe each invalid field without echoing its value, which may be a password."""
    errors = [
        FieldError(field=".".join(map(str, item["loc"])), code=item["type"], detail=item["msg"])
        for item in error.errors()[:MAX_FIELD_ERROR_COUNT]
    ]
    detail = "; ".join(f"{item.field or 'JSON body'}: {item.detail}" for item in errors)
    return _build_problem_response(
        HTTPStatus.UNPROCESSABLE_ENTITY, "validation_failed", detail, errors
    )


def _handle_api_error(error: ApiError) -> Response:
    errors = []
    if error.field:
        errors.append(FieldError(field=error.field, code=error.code, detail=error.detail))
    response = _build_problem_response(
        error.status, error.code, error.detail, errors, error.parameters
    )
    if retry_after_seconds := error.parameters.get("retryAfterSeconds"):
        response.headers["Retry-After"] = str(retry_after_seconds)
    return response


def _handle_http_exception(error: HTTPException) -> Response:
    status = HTTPStatus(error.code or HTTPStatus.INTERNAL_SERVER_ERROR)
    response = _build_problem_response(status, status.name.lower(), error.description or "")
    response.headers.extend(header for header in error.get_headers() if header[0] == "Allow")
    return response


def _handle_database_error(error: Exception) -> Response:
    logger.error("The database did not complete the request", exc_info=error)
    return _handle_api_error(
        UnavailableError("database_unavailable", "The database is unavailable; retry the request")
    )


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, _handle_api_error)
    app.register_error_handler(HTTPException, _handle_http_exception)
    app.register_error_handler(OperationalError, _handle_database_error)
    app.register_error_handler(PoolTimeoutError, _handle_database_error)
