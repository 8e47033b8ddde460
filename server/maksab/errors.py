"""Turns every failure into the one error shape, `ErrorResponse`."""

import logging

from flask import Flask, Response
from flask_limiter import RateLimitExceeded
from kombu.exceptions import OperationalError as BrokerError
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError as DatabaseError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException, MethodNotAllowed

from maksab.schemas import ErrorResponse, FieldError

logger = logging.getLogger(__name__)

OUTAGE_ERRORS = (DatabaseError, PoolTimeoutError, BrokerError)
HTTP_ERROR_CODES = {404: "not_found", 405: "method_not_allowed", 413: "payload_too_large"}
MAX_FIELD_ERRORS = 20
MAX_FIELD_TEXT_LENGTH = 200


class ApiError(Exception):
    def __init__(
        self,
        status: int,
        code: str,
        message: str,
        *,
        retry_after_seconds: int | None = None,
        fields: list[FieldError] | None = None,
    ) -> None:
        super().__init__(message)
        self.status = status
        self.body = ErrorResponse(code=code, message=message, retry_after_seconds=retry_after_seconds, fields=fields)


def list_field_errors(error: ValidationError, skipped_path_parts: int = 0) -> list[FieldError]:
    """Describe a validation error. Lists nothing past MAX_FIELD_ERRORS, since a body can hold 100,000s of them."""
    if error.error_count() > MAX_FIELD_ERRORS:
        return []
    return [
        FieldError(
            path=".".join(map(str, detail["loc"][skipped_path_parts:]))[:MAX_FIELD_TEXT_LENGTH],
            message=detail["msg"][:MAX_FIELD_TEXT_LENGTH],
        )
        for detail in error.errors(include_url=False, include_context=False, include_input=False)
    ]


def convert_to_api_error(error: Exception) -> ApiError:
    if isinstance(error, ApiError):
        return error
    if isinstance(error, RateLimitExceeded) and error.response is not None:
        message = "This IP address has sent too many requests."
        return ApiError(429, "rate_limited", message, retry_after_seconds=int(error.response.headers["Retry-After"]))
    if isinstance(error, HTTPException) and error.code is not None and error.code < 500:
        return ApiError(error.code, HTTP_ERROR_CODES.get(error.code, "invalid_request"), error.description or "")
    if isinstance(error, OUTAGE_ERRORS):
        logger.warning("dependency_unavailable", exc_info=error)
        return ApiError(503, "service_unavailable", "A backing service is unavailable. Retry the request.")
    logger.error("unhandled_exception", exc_info=error)
    return ApiError(500, "internal_error", "The server failed to handle the request.")


def build_error_response(error: Exception) -> Response:
    api_error = convert_to_api_error(error)
    response = Response(api_error.body.model_dump_json(exclude_none=True), api_error.status)
    response.content_type = "application/json"
    if isinstance(error, MethodNotAllowed):
        response.allow.update(error.valid_methods or [])
    if api_error.body.retry_after_seconds is not None:
        response.headers["Retry-After"] = str(api_error.body.retry_after_seconds)
    if api_error.status == 401:
        response.headers["WWW-Authenticate"] = "Bearer"
    return response


def register_error_handler(app: Flask) -> None:
    app.register_error_handler(Exception, build_error_response)
