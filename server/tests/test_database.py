import asyncio

from sqlalchemy import func, select

from hovtakt.database import create_database_engine


async def test_pool_replaces_a_connection_that_postgresql_closed(database_url, db_session):
    engine = create_database_engine(database_url)
    terminated = asyncio.Event()
    async with engine.connect() as connection:
        driver_connection = (await connection.get_raw_connection()).driver_connection
        driver_connection.add_termination_listener(lambda _: terminated.set())
    await db_session.execute(select(func.pg_terminate_backend(driver_connection.get_server_pid())))
    await terminated.wait()

    async with engine.connect() as connection:
        value = await connection.scalar(select(1))
    await engine.dispose()

    assert value == 1
