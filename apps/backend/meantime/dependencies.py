"""Dependency aliases for what `create_app` stores on the application."""

from collections.abc import AsyncIterator
from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlmodel.ext.asyncio.session import AsyncSession

from meantime.database import SessionFactory
from meantime.services import Services
from meantime.settings import Settings
from meantime.sync.notices import ChangeListener


@dataclass(frozen=True)
class AppContext:
    settings: Settings
    services: Services
    session_factory: SessionFactory
    change_listener: ChangeListener


# These are coroutines because FastAPI would run plain functions in its thread pool.
async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


ContextDep = Annotated[AppContext, Depends(get_context)]


async def get_settings(context: ContextDep) -> Settings:
    return context.settings


async def get_services(context: ContextDep) -> Services:
    return context.services


async def open_session(context: ContextDep) -> AsyncIterator[AsyncSession]:
    async with context.session_factory() as session:
        yield session


SettingsDep = Annotated[Settings, Depends(get_settings)]
ServicesDep = Annotated[Services, Depends(get_services)]
SessionDep = Annotated[AsyncSession, Depends(open_session, scope="function")]
