"""Errors that reach the client. A domain subclasses one of them to add a `code` of its own."""

from typing import Any, ClassVar

from fastapi import HTTPException


class ApiError(HTTPException):
    """`message` is for programmers; the app translates `code`."""

    code: ClassVar[str]

    def __init__(
        self,
        message: str,
        *,
        details: dict[str, Any] | None = None,
        headers: dict[str, str] | None = None,
    ) -> None:
        super().__init__(self.status_code, message, headers)
        self.details = details or {}


class UnauthorizedError(ApiError):
    status_code = 401
    code = "unauthorized"

    def __init__(self, message: str) -> None:
        super().__init__(message, headers={"WWW-Authenticate": "Bearer"})


class ForbiddenError(ApiError):
    status_code = 403
    code = "forbidden"


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"

    def __init__(self, resource_name: str, resource_id: object) -> None:
        super().__init__(f"{resource_name} {resource_id} was not found")


class ConflictError(ApiError):
    status_code = 409
    code = "conflict"


class PayloadTooLargeError(ApiError):
    status_code = 413
    code = "payload_too_large"


class InvalidFieldError(ApiError):
    """A check that a schema cannot make, reported in the same shape as a schema violation."""

    status_code = 422
    code = "validation_failed"

    def __init__(self, field: str, message: str) -> None:
        super().__init__(f"{field}: {message}", details={"fields": {field: message}})


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"
