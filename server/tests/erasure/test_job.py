import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import select

from hovtakt.erasure.service import erase_account
from hovtakt.horses.models import Horse
from hovtakt.jobs import JOBS
from hovtakt.users.models import User
from tests.factories.identities import create_identity
from tests.factories.media import upload_photo
from tests.factories.records import mark_deleted


@pytest.fixture
async def deleted_apple_user(client, db_session, gateways, user):
    """Deleted while Apple is unavailable."""
    await create_identity(db_session, user=user, refresh_token="apple-token")
    gateways.apple.is_available = False
    (await client.delete("/me")).raise_for_status()


async def list_user_names(db_session):
    return (await db_session.scalars(select(User.display_name))).all()


async def test_scheduled_jobs_complete_a_deletion_marked_in_sql(db_session, resources, horse, user):
    await mark_deleted(db_session, user)

    for job in JOBS:
        await job.run(resources)

    assert (await db_session.scalars(select(User.id).union(select(Horse.id)))).all() == []


async def test_erasure_resumes_after_a_crash(client, db_session, resources, run_erasure, user):
    await upload_photo(client)
    await client.delete("/me")
    async with resources.open_context() as context:
        await erase_account(context, user_id=user.id)
        await context.db_session.rollback()

    await run_erasure()

    assert await list_user_names(db_session) == []


async def test_concurrent_runs_log_no_failure(caplog, client, run_erasure, horse):
    await client.delete("/me")

    await asyncio.gather(run_erasure(), run_erasure())

    assert caplog.messages == []


async def test_failed_erasure_blocks_no_other(
    client, other_client, db_session, settings, clock, run_erasure
):
    await upload_photo(client)
    # A directory cannot be unlinked.
    path = next(settings.media_directory.rglob("*.jpg"))
    path.unlink()
    path.mkdir()
    await client.delete("/me")
    clock.now += timedelta(seconds=1)
    await other_client.delete("/me")

    await run_erasure()

    assert await list_user_names(db_session) == ["Elin Lindqvist"]


async def test_failed_revocation_is_retried(gateways, run_erasure, deleted_apple_user):
    await run_erasure()
    gateways.apple.is_available = True

    await run_erasure()

    assert gateways.apple.revoked_tokens == ["apple-token"]


async def test_erasure_stops_waiting_for_apple_after_7_days(
    db_session, clock, run_erasure, deleted_apple_user
):
    clock.now += timedelta(days=7, seconds=1)

    await run_erasure()

    assert await list_user_names(db_session) == []
