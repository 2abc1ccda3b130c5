from http import HTTPStatus
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from hovtakt.errors import ApiError, InvalidFieldError
from hovtakt.schemas import Schema

MAX_REPORTED_FIELD_COUNT = 20


class ErrorResponse(Schema):
    code: str
    message: str
    details: dict[str, Any]


def describe_errors(*status_codes: int) -> dict[int | str, dict[str, Any]]:
    """Build the `responses` argument that documents `status_codes` in OpenAPI."""
    # Explicit descriptions: the standard library's phrases differ between Python versions.
    return {code: {"model": ErrorResponse, "description": "Error"} for code in status_codes}


def register_error_handler(app: FastAPI) -> None:
    for error_class in (HTTPException, RequestValidationError, Exception):
        app.add_exception_handler(error_class, _handle_error)


async def _handle_error(request: Request, error: Exception) -> JSONResponse:
    match error:
        case ApiError():
            body = ErrorResponse(code=error.code, message=error.detail, details=error.details)
            return JSONResponse(body.model_dump(), error.status_code, error.headers)
        case HTTPException():
            code = HTTPStatus(error.status_code).name.lower()
            body = ErrorResponse(code=code, message=error.detail, details={})
            return JSONResponse(body.model_dump(), error.status_code, error.headers)
        case RequestValidationError():
            return JSONResponse(_serialize_validation_error(error).model_dump(), 422)
        case _:
            body = ErrorResponse(code="internal_error", message="unhandled exception", details={})
            return JSONResponse(body.model_dump(), 500)


def _serialize_validation_error(error: RequestValidationError) -> ErrorResponse:
    fields = {}
    for violation in error.errors()[:MAX_REPORTED_FIELD_COUNT]:
        source, *path = violation["loc"]
        fields[".".join(map(str, path)) or source] = violation["msg"]
    return ErrorResponse(
        code=InvalidFieldError.code,
        message="; ".join(f"{field}: {message}" for field, message in fields.items()),
        details={"fields": fields},
    )
