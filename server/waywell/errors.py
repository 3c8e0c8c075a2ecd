"""Errors that services raise. `message` is displayed, so it is in users' words."""

from http import HTTPStatus


class ServiceError(Exception):
    status = HTTPStatus.BAD_REQUEST
    default_code = "bad_request"

    def __init__(
        self,
        message: str,
        *,
        code: str | None = None,
        fields: dict[str, str] | None = None,
        existing_id: int | None = None,
    ) -> None:
        super().__init__(message)
        self.message = message
        self.code = code or self.default_code
        self.fields = fields
        self.existing_id = existing_id


class UnauthorizedError(ServiceError):
    status = HTTPStatus.UNAUTHORIZED
    default_code = "unauthorized"


class ForbiddenError(ServiceError):
    status = HTTPStatus.FORBIDDEN
    default_code = "forbidden"


class NotFoundError(ServiceError):
    status = HTTPStatus.NOT_FOUND
    default_code = "not_found"


class ConflictError(ServiceError):
    status = HTTPStatus.CONFLICT
    default_code = "conflict"


class PayloadTooLargeError(ServiceError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    default_code = "too_large"


class InvalidInputError(ServiceError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    default_code = "invalid_input"

    @classmethod
    def for_field(cls, field_name: str, message: str) -> "InvalidInputError":
        return cls(message, fields={field_name: message})


class RateLimitError(ServiceError):
    status = HTTPStatus.TOO_MANY_REQUESTS
    default_code = "rate_limited"


class InternalError(ServiceError):
    status = HTTPStatus.INTERNAL_SERVER_ERROR
    default_code = "internal_error"


class UnavailableError(ServiceError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
    default_code = "unavailable"
