import asyncio

import pytest
from sqlalchemy import select, text

from hovtakt.auth.schemas import AccountDefaults
from hovtakt.auth.verification import claim_address
from tests.auth.auth_requests import ACCOUNT_DEFAULTS, sign_in, sign_in_by_link

LOCK_WAIT_TIMEOUT_S = 60
HAS_BLOCKED_TRANSACTION = text(
    "EXISTS (SELECT FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid)))"
)

pytestmark = pytest.mark.usefixtures("unverified_user")


async def wait_until_blocking(db_session):
    """Wait until another transaction waits for a lock that `db_session` holds."""
    async with asyncio.timeout(LOCK_WAIT_TIMEOUT_S):
        while not await db_session.scalar(select(HAS_BLOCKED_TRANSACTION)):
            pass


async def test_signed_in_verification_keeps_password_and_token(client, gateways):
    await sign_in_by_link(client, gateways)

    account = (await client.get("/me")).json()
    assert (account["isEmailVerified"], account["hasPassword"]) == (True, True)


async def test_signed_out_verification_revokes_the_password(anonymous_client, gateways):
    await sign_in_by_link(anonymous_client, gateways)

    assert (await sign_in(anonymous_client)).status_code == 401


async def test_signed_out_verification_revokes_earlier_tokens(anonymous_client, client, gateways):
    await sign_in_by_link(anonymous_client, gateways)

    assert (await client.get("/me")).status_code == 401


async def test_token_of_another_account_counts_as_signed_out(gateways, other_client):
    result = (await sign_in_by_link(other_client, gateways)).json()

    assert (result["isPasswordRevoked"], result["canResetPassword"]) == (True, True)


async def test_link_to_a_verified_address_revokes_nothing(anonymous_client, client, gateways):
    await sign_in_by_link(client, gateways)

    await sign_in_by_link(anonymous_client, gateways)

    assert (await client.get("/me")).json()["hasPassword"] is True


async def test_sign_in_that_overlaps_a_verification_is_refused(anonymous_client, resources, user):
    defaults = AccountDefaults(**ACCOUNT_DEFAULTS)
    async with resources.open_context() as context:
        await claim_address(context, email=user.email, defaults=defaults, caller=None)
        pending_sign_in = asyncio.create_task(sign_in(anonymous_client))
        await wait_until_blocking(context.db_session)

    assert (await pending_sign_in).status_code == 401
