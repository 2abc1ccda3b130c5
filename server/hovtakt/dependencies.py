from collections.abc import AsyncIterator
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Path, Request

from hovtakt.context import Context, Resources


async def _open_request_context(request: Request) -> AsyncIterator[Context]:
    resources: Resources = request.app.state.resources
    async with resources.open_context() as context:
        yield context


# The function scope commits before the response starts, so a 2xx means stored.
RequestContext = Annotated[Context, Depends(_open_request_context, scope="function")]

# Binds `{id}` in a route's path to a parameter with a descriptive name.
PathId = Annotated[UUID, Path(alias="id")]
