"""Runs Schemathesis as the demo rider. FUZZ_ARGUMENTS replaces the options of the short run."""

import asyncio
import os
import shlex
import sys

import pytest
from sqlalchemy import text

from dev.demo.riders import DEMO_EMAIL
from dev.demo.seeding import seed_empty_database
from hovtakt.users.queries import find_user_by_email
from tests.workers import SERVER_DIRECTORY

SHORT_RUN_ARGUMENTS = "--phases=fuzzing --max-examples=3 --seed=1 --no-shrink"
FIXED_ARGUMENTS = [
    "--checks=not_a_server_error,status_code_conformance,content_type_conformance,"
    "response_schema_conformance",
    # It would revoke the token of the run.
    "--exclude-operation-id=deleteMe",
    "--max-redirects=0",
    "--suppress-health-check=all",
    "--warnings=off",
]

# A random id ends at the 404, so these routes get the id of one of the rider's records.
ID_QUERIES = {
    "horses": "SELECT horse_id FROM horse_members WHERE user_id = :id AND role = 'owner'",
    "sessions": "SELECT id FROM training_sessions WHERE rider_id = :id AND source = 'gps'",
    "feed/items": "SELECT id FROM feed_items WHERE author_id = :id",
    "users": "SELECT user_id FROM user_follows WHERE follower_id = :id",
    "stables": "SELECT stable_id FROM users WHERE id = :id",
    "caches": "SELECT id FROM treat_caches WHERE owner_id = :id",
    "plan-items": "SELECT id FROM plan_items JOIN horse_members USING (horse_id)"
    " WHERE user_id = :id AND role = 'owner'",
}
OPERATION_CONFIG = """
[[operations]]
include-name-regex = '^(GET|POST|PUT|PATCH) /{prefix}/[{{]id[}}]'
parameters = {{ "path.id" = "{record_id}" }}
"""


@pytest.fixture
async def demo_user(db_session, resources):
    await seed_empty_database(resources)
    return await find_user_by_email(db_session, email=DEMO_EMAIL)


@pytest.fixture
async def config_directory(db_session, demo_user, tmp_path):
    sections = [
        OPERATION_CONFIG.format(
            prefix=prefix, record_id=await db_session.scalar(text(query), {"id": demo_user.id})
        )
        for prefix, query in ID_QUERIES.items()
    ]
    (tmp_path / "schemathesis.toml").write_text("".join(sections))
    return tmp_path


async def test_no_request_causes_a_server_error_or_an_undocumented_response(
    create_access_token, config_directory, worker_urls, demo_user
):
    process = await asyncio.create_subprocess_exec(
        sys.executable,
        "-m",
        "schemathesis.cli",
        "run",
        SERVER_DIRECTORY / "openapi.json",
        f"--url={worker_urls[0]}",
        f"--header=Authorization: Bearer {await create_access_token(demo_user)}",
        *FIXED_ARGUMENTS,
        *shlex.split(os.environ.get("FUZZ_ARGUMENTS", SHORT_RUN_ARGUMENTS)),
        cwd=config_directory,
        env=os.environ | {"no_proxy": "127.0.0.1"},
    )

    assert await process.wait() == 0
