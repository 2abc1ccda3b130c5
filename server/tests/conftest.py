from contextlib import AsyncExitStack
from uuid import uuid4

import pytest
from sqlalchemy import event
from sqlalchemy.ext.asyncio import AsyncSession
from websockets.asyncio.client import connect

from dev.app import create_dev_settings, create_fake_gateways
from dev.databases import DatabaseUnavailableError, create_temporary_database
from dev.fake_clock import FakeClock
from hovtakt.app import create_api
from hovtakt.auth.service import start_auth_session
from hovtakt.context import Resources
from hovtakt.database import create_database_engine
from hovtakt.models import metadata
from tests.api_client import create_api_client
from tests.factories.horses import create_horse
from tests.factories.records import NOW
from tests.factories.users import create_user
from tests.socket_client import SocketClient
from tests.workers import run_workers


@pytest.fixture(scope="session")
def database_url():
    try:
        with create_temporary_database(f"hovtakt_test_{uuid4().hex}") as url:
            yield url
    except DatabaseUnavailableError as error:
        pytest.exit(str(error), returncode=1)


@pytest.fixture(scope="session")
async def engine(database_url):
    engine = create_database_engine(database_url)
    yield engine
    await engine.dispose()


@pytest.fixture(scope="session")
def api():
    return create_api()


@pytest.fixture
def clock():
    return FakeClock(NOW)


@pytest.fixture
def settings(database_url, tmp_path):
    return create_dev_settings(database_url, tmp_path / "media")


@pytest.fixture
def gateways(clock):
    return create_fake_gateways(clock)


@pytest.fixture
async def resources(engine, settings, gateways):
    """Transactions really commit, so the tables are emptied after each test."""
    yield Resources(engine=engine, settings=settings, gateways=gateways)
    async with engine.begin() as connection:
        for table in reversed(metadata.sorted_tables):
            await connection.execute(table.delete())


@pytest.fixture
def app(api, resources):
    """The routes are built once and get new resources for each test. The lifespan does not run."""
    api.state.resources = resources
    return api


@pytest.fixture
async def db_session(resources):
    async with AsyncSession(resources.engine, expire_on_commit=False) as db_session:
        yield db_session


@pytest.fixture
def anonymous_client(app):
    return create_api_client(app)


@pytest.fixture
def create_access_token(resources):
    """`await create_access_token(user)` signs the user in at the clock's current time."""

    async def sign_in(user):
        async with resources.open_context() as context:
            return (await start_auth_session(context, user_id=user.id)).access_token

    return sign_in


@pytest.fixture
def create_client(app, create_access_token):
    """`await create_client(user)` returns a client signed in at the clock's current time."""

    async def create_signed_in_client(user):
        return create_api_client(app, await create_access_token(user))

    return create_signed_in_client


@pytest.fixture(scope="module")
def worker_urls(database_url, tmp_path_factory):
    """Two worker processes. They end with the module, so their jobs affect no other tests."""
    settings = create_dev_settings(database_url, tmp_path_factory.mktemp("media"))
    with run_workers(settings, now=NOW) as urls:
        yield urls


@pytest.fixture
async def open_socket(create_access_token):
    """`await open_socket(server_url, user)` returns a `SocketClient`, authenticated if `user`."""
    async with AsyncExitStack() as stack:

        async def connect_client(server_url, user=None):
            url = f"{server_url.replace('http', 'ws')}/live"
            connection = await stack.enter_async_context(connect(url, compression=None, proxy=None))
            socket_client = SocketClient(connection)
            if user:
                token = await create_access_token(user)
                reply = await socket_client.exchange_message("authenticate", accessToken=token)
                assert reply == {"type": "authenticated"}
            return socket_client

        yield connect_client


@pytest.fixture
async def user(db_session):
    return await create_user(db_session, email="rider@example.com", display_name="Elin Lindqvist")


@pytest.fixture
async def unverified_user(db_session, user):
    """`user` as after a sign-up with a password."""
    user.email_verified_at = None
    await db_session.commit()
    return user


@pytest.fixture
async def client(create_client, user):
    return await create_client(user)


@pytest.fixture
async def other_user(db_session):
    return await create_user(db_session, display_name="Sara Nyberg")


@pytest.fixture
async def other_client(create_client, other_user):
    return await create_client(other_user)


@pytest.fixture
async def horse(db_session, user):
    return await create_horse(db_session, owner=user)


@pytest.fixture
def sql_statements(engine):
    """Collects the executed statements. Clear it before the request under test."""
    statements = []

    def record_statement(statement, **_):
        statements.append(statement)

    event.listen(engine.sync_engine, "before_cursor_execute", record_statement, named=True)
    yield statements
    event.remove(engine.sync_engine, "before_cursor_execute", record_statement)
