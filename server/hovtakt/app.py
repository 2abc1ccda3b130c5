from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from pydantic.alias_generators import to_camel

from hovtakt.body_limit import BodyLimitMiddleware
from hovtakt.cache_control import NoStoreMiddleware
from hovtakt.context import Resources
from hovtakt.database import create_database_engine
from hovtakt.error_responses import describe_errors, register_error_handler
from hovtakt.gateways import Gateways
from hovtakt.jobs import JOBS
from hovtakt.logs.middleware import RequestLogMiddleware
from hovtakt.realtime.handlers import MESSAGE_HANDLERS
from hovtakt.realtime.server import run_socket_server
from hovtakt.routers import ROUTERS
from hovtakt.scheduler import run_scheduler
from hovtakt.settings import Settings


def create_app(settings: Settings, gateways: Gateways) -> FastAPI:
    app = create_api()
    app.state.resources = Resources(
        engine=create_database_engine(settings.database_url), settings=settings, gateways=gateways
    )
    return app


def create_api() -> FastAPI:
    """Build the HTTP interface alone, which is enough to generate the OpenAPI document."""
    app = FastAPI(
        title="Hovtakt",
        version="1.0.0",
        lifespan=_manage_resources,
        responses=describe_errors(400, 413, 422),
        generate_unique_id_function=lambda route: to_camel(route.name),
        separate_input_output_schemas=False,
        docs_url=None,
        redoc_url=None,
    )
    app.add_middleware(BodyLimitMiddleware)
    # A smaller body fits one packet, and higher levels save little for several times the work.
    app.add_middleware(GZipMiddleware, minimum_size=1200, compresslevel=1)
    app.add_middleware(NoStoreMiddleware)
    app.add_middleware(RequestLogMiddleware)
    register_error_handler(app)
    for router in ROUTERS:
        app.include_router(router)
    return app


@asynccontextmanager
async def _manage_resources(app: FastAPI) -> AsyncIterator[None]:
    resources: Resources = app.state.resources
    async with run_socket_server(resources, MESSAGE_HANDLERS) as socket_server:
        app.state.socket_server = socket_server
        with run_scheduler(resources, JOBS):
            yield
    await resources.engine.dispose()
