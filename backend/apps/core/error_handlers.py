"""Converts the exceptions of DRF and Django to the ApiError response."""

import logging
from collections import defaultdict
from collections.abc import Iterator
from http import HTTPStatus
from typing import Any

from django.db import OperationalError
from django.http import Http404, HttpRequest, JsonResponse
from rest_framework import exceptions
from rest_framework.response import Response
from rest_framework.settings import api_settings

from apps.core import errors

logger = logging.getLogger(__name__)

ERROR_CLASS_BY_EXCEPTION: dict[type[Exception], type[errors.ApiError]] = {
    Http404: errors.NotFoundError,
    exceptions.NotFound: errors.NotFoundError,
    exceptions.NotAuthenticated: errors.NotAuthenticatedError,
    exceptions.AuthenticationFailed: errors.NotAuthenticatedError,
    exceptions.PermissionDenied: errors.PermissionDeniedError,
    exceptions.MethodNotAllowed: errors.MethodNotAllowedError,
    exceptions.UnsupportedMediaType: errors.UnsupportedMediaTypeError,
}


def handle_api_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    """Return None for an unexpected exception, so that Django logs it and calls handle_server_error."""
    error = _convert_exception(exception)
    if error is None:
        return None
    headers = {"WWW-Authenticate": "Bearer"} if error.status_code == HTTPStatus.UNAUTHORIZED else None
    return Response(error.to_dict(), status=error.status_code, headers=headers)


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return build_error_response(errors.InvalidInputError())


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return build_error_response(errors.NotFoundError())


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return build_error_response(errors.ServerError())


def build_error_response(error: errors.ApiError) -> JsonResponse:
    return JsonResponse(error.to_dict(), status=error.status_code)


def _convert_exception(exception: Exception) -> errors.ApiError | None:
    if isinstance(exception, errors.ApiError):
        return exception
    if isinstance(exception, exceptions.ValidationError):
        return _convert_validation_error(exception)
    if isinstance(exception, exceptions.ParseError):
        return errors.InvalidInputError(str(exception.detail))
    if isinstance(exception, OperationalError):
        logger.error("Database operation failed", exc_info=exception)
        return errors.ServiceUnavailableError()
    error_class = ERROR_CLASS_BY_EXCEPTION.get(type(exception))
    return error_class() if error_class else None


def _convert_validation_error(exception: exceptions.ValidationError) -> errors.InvalidInputError:
    """Key messages by dotted path ("cards.0.text"). The first one also becomes `message`."""
    messages = list(_flatten_messages(exception.detail, path=()))
    fields = defaultdict(list)
    for field_path, message in messages:
        if field_path:
            fields[field_path].append(message)
    return errors.InvalidInputError(messages[0][1], fields=dict(fields))


def _flatten_messages(detail: object, *, path: tuple[str, ...]) -> Iterator[tuple[str, str]]:
    if isinstance(detail, dict):
        for key, value in detail.items():
            is_field = key != api_settings.NON_FIELD_ERRORS_KEY
            yield from _flatten_messages(value, path=(*path, str(key)) if is_field else path)
    elif isinstance(detail, list):
        for index, value in enumerate(detail):
            yield from _flatten_messages(value, path=path if isinstance(value, str) else (*path, str(index)))
    else:
        yield ".".join(path), str(detail)
