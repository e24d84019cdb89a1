"""The API's errors: one exception class for each machine-readable code."""

from enum import StrEnum, auto
from typing import Any, ClassVar


class ErrorCode(StrEnum):
    VALIDATION_ERROR = auto()
    LIMIT_EXCEEDED = auto()
    INVALID_CREDENTIALS = auto()
    NOT_AUTHENTICATED = auto()
    ACCESS_REVOKED = auto()
    PERMISSION_DENIED = auto()
    NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    VERSION_CONFLICT = auto()
    INVALID_STATE = auto()
    CODE_EXPIRED = auto()
    UNSUPPORTED_MEDIA_TYPE = auto()
    RATE_LIMITED = auto()
    SERVER_ERROR = auto()
    STEP_GENERATION_FAILED = auto()
    SERVICE_UNAVAILABLE = auto()


class ApiError(Exception):
    """An error response. The app shows `message` and the messages in `fields` to caregivers."""

    code: ClassVar[ErrorCode]
    status_code: ClassVar[int]
    default_message: ClassVar[str]

    def __init__(
        self,
        message: str | None = None,
        *,
        fields: dict[str, list[str]] | None = None,
        reason: str | None = None,
    ) -> None:
        self.message = message or self.default_message
        self.fields = fields or {}
        self.reason = reason
        super().__init__(self.message)

    def to_dict(self) -> dict[str, Any]:
        return {"code": self.code.value, "message": self.message, "fields": self.fields, "reason": self.reason}


class InvalidInputError(ApiError):
    code = ErrorCode.VALIDATION_ERROR
    status_code = 400
    default_message = "The request couldn't be read."


class InvalidFieldError(InvalidInputError):
    def __init__(self, field_name: str, *messages: str) -> None:
        super().__init__(messages[0], fields={field_name: list(messages)})


class LimitExceededError(ApiError):
    """`message` names the limit."""

    code = ErrorCode.LIMIT_EXCEEDED
    status_code = 400

    def __init__(self, message: str) -> None:
        super().__init__(message)


class PayloadTooLargeError(LimitExceededError):
    status_code = 413


class InvalidCredentialsError(ApiError):
    code = ErrorCode.INVALID_CREDENTIALS
    status_code = 401
    default_message = "Wrong email or password."


class NotAuthenticatedError(ApiError):
    code = ErrorCode.NOT_AUTHENTICATED
    status_code = 401
    default_message = "Please sign in again."


class AccessRevokedError(ApiError):
    """The only error on which the app clears its cached data for a learner."""

    code = ErrorCode.ACCESS_REVOKED
    status_code = 403
    default_message = "You no longer have access to this learner."


class PermissionDeniedError(ApiError):
    code = ErrorCode.PERMISSION_DENIED
    status_code = 403
    default_message = "You don't have permission to do this."


class NotFoundError(ApiError):
    code = ErrorCode.NOT_FOUND
    status_code = 404
    default_message = "We couldn't find that. It may have been removed."


class MethodNotAllowedError(ApiError):
    code = ErrorCode.METHOD_NOT_ALLOWED
    status_code = 405
    default_message = "This address doesn't accept that request method."


class VersionConflictError(ApiError):
    code = ErrorCode.VERSION_CONFLICT
    status_code = 409
    default_message = "Someone else changed this while you were editing."


class InvalidStateError(ApiError):
    code = ErrorCode.INVALID_STATE
    status_code = 409
    default_message = "This can't be done right now."


class CodeExpiredError(ApiError):
    code = ErrorCode.CODE_EXPIRED
    status_code = 410
    default_message = "Code expired"


class UnsupportedMediaTypeError(ApiError):
    code = ErrorCode.UNSUPPORTED_MEDIA_TYPE
    status_code = 415
    default_message = "This address doesn't accept that Content-Type."


class RateLimitedError(ApiError):
    code = ErrorCode.RATE_LIMITED
    status_code = 429
    default_message = "Too many tries. Try again later."


class ServerError(ApiError):
    code = ErrorCode.SERVER_ERROR
    status_code = 500
    default_message = "Something went wrong on our side. Try again."


class StepGenerationFailedError(ApiError):
    code = ErrorCode.STEP_GENERATION_FAILED
    status_code = 502
    default_message = "Couldn't make steps, try again or add cards yourself"


class ServiceUnavailableError(ApiError):
    code = ErrorCode.SERVICE_UNAVAILABLE
    status_code = 503
    default_message = "Pictostep isn't available right now. Try again in a moment."
