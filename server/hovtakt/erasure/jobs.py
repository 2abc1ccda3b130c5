"""Each record is erased in one transaction, so the next run repeats what a crash interrupted."""

import logging
from datetime import timedelta
from uuid import UUID

from hovtakt.context import Resources
from hovtakt.erasure import queries
from hovtakt.erasure.horses import erase_horse
from hovtakt.erasure.service import erase_account
from hovtakt.identities.providers import ProviderUnavailableError
from hovtakt.identities.service import revoke_provider_tokens

# Erasure discards the Apple token, so it waits this long for a successful revocation.
REVOCATION_TIMEOUT = timedelta(days=7)

logger = logging.getLogger(__name__)


async def erase_deleted_accounts(resources: Resources) -> None:
    async with resources.open_context() as context:
        deleted_users = await queries.list_deleted_users(
            context.db_session, overdue_before=context.now - REVOCATION_TIMEOUT
        )
    for user_id, is_overdue in deleted_users:
        try:
            if await attempt_provider_revocation(resources, user_id) or is_overdue:
                async with resources.open_context() as context:
                    await erase_account(context, user_id=user_id)
        except Exception:
            logger.exception("Account erasure failed", extra={"userId": user_id})


async def erase_deleted_horses(resources: Resources) -> None:
    async with resources.open_context() as context:
        horse_ids = await queries.list_deleted_horse_ids(context.db_session)
    for horse_id in horse_ids:
        try:
            async with resources.open_context() as context:
                await erase_horse(context, horse_id=horse_id)
        except Exception:
            logger.exception("Horse erasure failed", extra={"horseId": horse_id})


async def attempt_provider_revocation(resources: Resources, user_id: UUID) -> bool:
    """Return False if an identity provider still honors a token of the user."""
    try:
        async with resources.open_context() as context:
            await revoke_provider_tokens(context, user_id=user_id)
    except ProviderUnavailableError:
        return False
    return True
