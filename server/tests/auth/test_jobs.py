from datetime import timedelta

import pytest
from sqlalchemy import func, select

from hovtakt.auth.jobs import delete_expired_auth_records
from hovtakt.auth.models import AuthSession
from hovtakt.email_links.models import EmailLink
from hovtakt.rate_limits.models import RateLimitCounter
from tests.auth.auth_requests import request_link


@pytest.mark.parametrize(
    ("model", "elapsed_time", "expected_row_count"),
    [
        (EmailLink, timedelta(minutes=14), 1),
        (EmailLink, timedelta(minutes=15), 0),
        (RateLimitCounter, timedelta(minutes=14), 2),
        (RateLimitCounter, timedelta(minutes=15), 0),
        (AuthSession, timedelta(days=364), 1),
        (AuthSession, timedelta(days=365), 0),
    ],
)
async def test_job_deletes_only_expired_rows(
    client, clock, db_session, resources, model, elapsed_time, expected_row_count
):
    await request_link(client)
    clock.now += elapsed_time

    await delete_expired_auth_records(resources)

    assert await db_session.scalar(select(func.count()).select_from(model)) == expected_row_count
