from typing import Any, Literal

from hovtakt.schemas import Name, Schema


class ClientMessage(Schema):
    type: Name


class AuthenticateMessage(Schema):
    type: Literal["authenticate"]
    access_token: str


class ControlMessage(Schema):
    type: Literal["authenticated", "tokenExpiring", "pong"]


class ErrorMessage(Schema):
    """The answer to a message that was refused. The socket stays open."""

    type: Literal["error"] = "error"
    code: str
    message: str
    details: dict[str, Any]
