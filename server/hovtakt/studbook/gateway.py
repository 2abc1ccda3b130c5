import asyncio
import logging
from dataclasses import dataclass
from typing import Protocol

import httpx
from pydantic import HttpUrl, ValidationError

from hovtakt.errors import ApiError
from hovtakt.studbook.schemas import StudbookHorse

logger = logging.getLogger(__name__)


class StudbookNotConfiguredError(ApiError):
    status_code = 503
    code = "studbook_not_configured"


class StudbookUnavailableError(ApiError):
    status_code = 503
    code = "studbook_unavailable"


class StudbookGateway(Protocol):
    async def find_horse(self, registry_id: str) -> StudbookHorse | None:
        """Return None if the studbook has no horse with the normalized `registry_id`."""


@dataclass(frozen=True)
class HttpStudbookGateway:
    """Calls `base_url` under the JSON contract in docs/horses.md."""

    base_url: HttpUrl | None
    timeout_s: float = 5

    async def find_horse(self, registry_id: str) -> StudbookHorse | None:
        if self.base_url is None:
            raise StudbookNotConfiguredError("STUDBOOK_URL is not set")
        try:
            horse = await self._request_horse(registry_id)
        except (httpx.HTTPError, TimeoutError, ValidationError) as error:
            # The error's own text can hold the address, including its credentials.
            message = f"studbook lookup of {registry_id} failed with {type(error).__name__}"
            logger.warning(message)
            raise StudbookUnavailableError(message) from error
        if horse is not None and horse.registry_id != registry_id:
            raise StudbookUnavailableError(f"studbook sent {horse.registry_id} for {registry_id}")
        return horse

    async def _request_horse(self, registry_id: str) -> StudbookHorse | None:
        # httpx applies its timeout to each read, so a trickling reply would never time out.
        async with (
            asyncio.timeout(self.timeout_s),
            httpx.AsyncClient(base_url=str(self.base_url), timeout=None) as client,
        ):
            response = await client.get(f"horses/{registry_id}")
        if response.status_code == httpx.codes.NOT_FOUND:
            return None
        return StudbookHorse.model_validate_json(response.raise_for_status().content)
