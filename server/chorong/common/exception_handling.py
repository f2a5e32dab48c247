"""Turns exceptions into the API's error body: {code, detail, fields?}."""

import logging
from collections.abc import Iterator
from typing import Any

from django.db import OperationalError
from redis import RedisError
from rest_framework import status
from rest_framework.exceptions import ErrorDetail, ValidationError
from rest_framework.response import Response
from rest_framework.settings import api_settings
from rest_framework.views import exception_handler

from chorong.common.errors import ApiError, ErrorCode, FieldErrorCode, UnavailableError

logger = logging.getLogger(__name__)

ERROR_CODE_BY_STATUS = {
    status.HTTP_401_UNAUTHORIZED: ErrorCode.NOT_AUTHENTICATED,
    status.HTTP_403_FORBIDDEN: ErrorCode.PERMISSION_DENIED,
    status.HTTP_404_NOT_FOUND: ErrorCode.NOT_FOUND,
    status.HTTP_429_TOO_MANY_REQUESTS: ErrorCode.RATE_LIMITED,
}


def handle_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    if isinstance(exception, OperationalError | RedisError):
        logger.error("PostgreSQL or Redis is unavailable.", exc_info=exception)
        exception = UnavailableError(
            ErrorCode.SERVICE_UNAVAILABLE, "The service is temporarily unavailable."
        )

    response = exception_handler(exception, context)
    if response is None:
        return None

    if isinstance(exception, ValidationError):
        response.data = _build_validation_body(exception)
    elif isinstance(exception, ApiError):
        response.data = _build_api_error_body(exception)
    else:
        code = ERROR_CODE_BY_STATUS.get(response.status_code, ErrorCode.BAD_REQUEST)
        response.data = {"code": code, "detail": response.data["detail"]}
    return response


def _build_api_error_body(error: ApiError) -> dict[str, Any]:
    body: dict[str, Any] = {"code": error.code, "detail": error.detail}
    if error.field:
        body["fields"] = {error.field: {"code": FieldErrorCode.INVALID, "detail": error.detail}}
    return body


def _build_validation_body(error: ValidationError) -> dict[str, Any]:
    fields: dict[str, dict[str, str]] = {}
    for path, message in _flatten_errors(error.detail, path=()):
        is_known_code = message.code in FieldErrorCode.values
        code = str(message.code) if is_known_code else FieldErrorCode.INVALID
        fields.setdefault(".".join(path) or "body", {"code": code, "detail": message})
    return {
        "code": ErrorCode.VALIDATION_ERROR,
        "detail": "The request has invalid fields.",
        "fields": fields,
    }


def _flatten_errors(
    errors: object, *, path: tuple[str, ...]
) -> Iterator[tuple[tuple[str, ...], ErrorDetail]]:
    """Yield each message with the path of its field, such as ("trials", "3", "level")."""
    if isinstance(errors, ErrorDetail):
        yield path, errors
    elif isinstance(errors, dict):
        for name, child in errors.items():
            is_field = name != api_settings.NON_FIELD_ERRORS_KEY
            yield from _flatten_errors(child, path=(*path, str(name)) if is_field else path)
    elif isinstance(errors, list):
        for index, child in enumerate(errors):
            is_list_item = not isinstance(child, ErrorDetail)
            yield from _flatten_errors(child, path=(*path, str(index)) if is_list_item else path)
