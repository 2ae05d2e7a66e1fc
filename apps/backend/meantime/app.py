"""The application factory."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.middleware.gzip import GZipMiddleware

from meantime import health
from meantime.accounts.router import router as accounts_router
from meantime.body_limit import BodyLimitMiddleware
from meantime.captures.router import router as captures_router
from meantime.database import create_engine, create_session_factory
from meantime.dependencies import AppContext
from meantime.error_handlers import add_error_handlers
from meantime.errors import ErrorResponse
from meantime.notices import ChangeListener
from meantime.planning.router import router as planning_router
from meantime.services import Services
from meantime.settings import Settings
from meantime.sync.router import router as sync_router
from meantime.transcription.router import router as transcription_router

API_TITLE = "Meantime API"
API_VERSION = "1.0.0"


def add_routes(app: FastAPI) -> None:
    # Routes are matched in this order, and sync has most of the traffic.
    routers = (
        sync_router,
        captures_router,
        planning_router,
        transcription_router,
        accounts_router,
        health.router,
    )
    for router in routers:
        app.include_router(
            router,
            responses={"default": {"model": ErrorResponse, "description": "Error"}},
            # The generated client's functions take their names from the operation ids.
            generate_unique_id_function=lambda route: route.name,
        )


def create_app(settings: Settings, services: Services) -> FastAPI:
    engine = create_engine(settings)
    # The listener is first to notice a database restart, which also broke the pooled connections.
    change_listener = ChangeListener(settings.database_url, on_disconnect=engine.dispose)

    @asynccontextmanager
    async def manage_lifespan(_: FastAPI) -> AsyncIterator[None]:
        async with change_listener.run_in_background():
            yield
        await services.transcriber.close()
        await engine.dispose()

    # The documentation pages are off because they load their scripts from a third party.
    app = FastAPI(
        title=API_TITLE,
        version=API_VERSION,
        lifespan=manage_lifespan,
        docs_url=None,
        redoc_url=None,
    )
    app.state.context = AppContext(
        settings=settings,
        services=services,
        session_factory=create_session_factory(engine),
        autocommit_session_factory=create_session_factory(
            engine.execution_options(isolation_level="AUTOCOMMIT")
        ),
        change_listener=change_listener,
    )
    add_routes(app)
    add_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(GZipMiddleware, minimum_size=10_000, compresslevel=1)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.cors_origins,
        allow_origin_regex=settings.cors_origin_regex,
        allow_methods=["GET", "POST", "DELETE"],
        allow_headers=["Authorization", "Content-Type"],
        expose_headers=["Retry-After"],
    )
    return app
