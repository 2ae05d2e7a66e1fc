"""The application factory."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, FastAPI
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
from meantime.planning.router import router as planning_router
from meantime.services import Services
from meantime.settings import Settings
from meantime.sync.notices import ChangeListener
from meantime.sync.router import router as sync_router
from meantime.transcription.router import router as transcription_router

API_TITLE = "Meantime API"
API_VERSION = "1.0.0"

api_router = APIRouter(
    responses={"default": {"model": ErrorResponse, "description": "Error"}},
    # The generated client's functions take their names from the operation ids.
    generate_unique_id_function=lambda route: route.name,
)
api_router.include_router(health.router)
api_router.include_router(accounts_router)
api_router.include_router(sync_router)
api_router.include_router(captures_router)
api_router.include_router(planning_router)
api_router.include_router(transcription_router)


def create_app(settings: Settings, services: Services) -> FastAPI:
    engine = create_engine(settings)
    change_listener = ChangeListener(settings.database_url)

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
        settings, services, create_session_factory(engine), change_listener
    )
    app.include_router(api_router)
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
