"""Runs migrations on the `database_url` attribute of the config, or else on DATABASE_URL."""

import psycopg
from alembic import context
from sqlalchemy import NullPool, create_engine

from meantime.settings import DatabaseSettings, load_settings
from meantime.tables import metadata

database_url: str = (
    context.config.attributes.get("database_url") or load_settings(DatabaseSettings).database_url
)
engine = create_engine(
    "postgresql+psycopg://", creator=lambda: psycopg.connect(database_url), poolclass=NullPool
)

with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=metadata)
    with context.begin_transaction():
        context.run_migrations()
