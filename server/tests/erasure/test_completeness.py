from datetime import timedelta

import pytest
from sqlalchemy import exists, inspect, select, text

from hovtakt.auth.jobs import delete_expired_auth_records
from hovtakt.models import metadata
from tests.factories.activity import create_active_riders
from tests.factories.media import list_stored_photo_ids


@pytest.fixture
async def riders(db_session, create_client):
    return await create_active_riders(db_session, create_client)


async def dump_tables(engine):
    """Return every row of every table in the database as text, by table name."""
    async with engine.connect() as connection:
        names = await connection.run_sync(lambda sync: inspect(sync).get_table_names())
        return {
            name: (await connection.scalars(text(f"SELECT t::text FROM {name} t"))).all()
            for name in names
        }


async def test_activity_fills_every_table(engine, riders):
    assert [name for name, rows in (await dump_tables(engine)).items() if not rows] == []


async def test_activity_fills_every_column_that_refers_to_a_user(db_session, riders):
    columns = [
        foreign_key.parent
        for table in metadata.tables.values()
        for foreign_key in table.foreign_keys
        if foreign_key.target_fullname == "users.id"
    ]

    unused_columns = [
        str(column)
        for column in columns
        if not await db_session.scalar(select(exists().where(column == riders[0].user.id)))
    ]
    assert unused_columns == []


async def test_erasure_leaves_nothing_of_the_user_in_any_table(engine, run_erasure, riders):
    rider = riders[0]
    traces = [rider.marker, str(rider.user.id), str(rider.horse.id), *rider.photo_ids]
    await rider.client.delete("/me")

    await run_erasure()

    remaining_rows = [
        (name, row)
        for name, rows in (await dump_tables(engine)).items()
        for row in rows
        if any(trace in row for trace in traces)
    ]
    assert remaining_rows == []


async def test_erasure_leaves_only_the_files_of_other_users(settings, run_erasure, riders):
    await riders[0].client.delete("/me")

    await run_erasure()

    assert list_stored_photo_ids(settings.media_directory) == sorted(riders[1].photo_ids)


async def test_no_orphaned_row_outlasts_the_riders(resources, clock, run_erasure, riders):
    for rider in riders:
        await rider.client.delete("/me")

    await run_erasure()
    clock.now += timedelta(days=1)
    await delete_expired_auth_records(resources)

    tables = await dump_tables(resources.engine)
    row_counts = {name: len(rows) for name, rows in tables.items() if rows}
    # The remaining users are the two whom the riders blocked.
    assert row_counts == {"alembic_version": 1, "stables": 1, "users": 2}
