"""Creates, migrates and drops the databases of development, tests and benchmarks.

`python -m dev.database` prepares the development database.
"""

from collections.abc import Iterator
from contextlib import contextmanager, suppress
from pathlib import Path
from uuid import uuid4

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from psycopg.conninfo import conninfo_to_dict

from dev.settings import DevSettings
from meantime.database import CONNECT_TIMEOUT_SECONDS
from meantime.settings import load_settings

ALEMBIC_CONFIG_PATH = Path(__file__).parent.parent / "alembic.ini"
TERMINATION_TIMEOUT_MILLISECONDS = 60_000


def prepare_database(database_url: str) -> None:
    """Create the database if it is missing and migrate it, or exit with the remedy."""
    try:
        if not _can_connect(database_url):
            _create_database(database_url)
    except psycopg.Error as error:
        raise SystemExit(_describe_failure(error)) from None
    command.upgrade(create_alembic_config(database_url), "head")


@contextmanager
def create_temporary_database(prefix: str) -> Iterator[str]:
    """Yield the URL of a new migrated database on the development server, and drop it after."""
    server_url = load_settings(DevSettings).database_url
    # In a libpq URL, a query parameter overrides the database named in the path.
    separator = "&" if "?" in server_url else "?"
    database_url = f"{server_url}{separator}dbname={prefix}_{uuid4().hex[:12]}"
    prepare_database(database_url)
    try:
        yield database_url
    finally:
        drop_database(database_url)


def drop_database(database_url: str) -> None:
    """End the role's sessions in the database, then drop it.

    `WITH (FORCE)` would fail whenever autovacuum is at work there, unless the role is a superuser.
    """
    database_name = _get_database_name(database_url)
    with connect_for_maintenance(database_url) as connection:
        terminate_sessions(connection, database_name)
        connection.execute(sql.SQL("DROP DATABASE {}").format(sql.Identifier(database_name)))


def connect_for_maintenance(database_url: str) -> psycopg.Connection:
    """Connect to the `postgres` database of the server that `database_url` names."""
    return psycopg.connect(
        database_url, dbname="postgres", autocommit=True, connect_timeout=CONNECT_TIMEOUT_SECONDS
    )


def terminate_sessions(
    connection: psycopg.Connection, database_name: str, spared_pid: int = 0
) -> None:
    """End the role's sessions in the database, and wait until they have exited."""
    connection.execute(
        "SELECT pg_terminate_backend(pid, %s) FROM pg_stat_activity "
        "WHERE datname = %s AND usename = current_user AND pid <> %s",
        [TERMINATION_TIMEOUT_MILLISECONDS, database_name, spared_pid],
    )


def create_alembic_config(database_url: str) -> Config:
    return Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url})


def _can_connect(database_url: str) -> bool:
    try:
        psycopg.connect(database_url, connect_timeout=CONNECT_TIMEOUT_SECONDS).close()
    except psycopg.OperationalError:
        return False
    return True


def _create_database(database_url: str) -> None:
    name = sql.Identifier(_get_database_name(database_url))
    statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0").format(name)
    with connect_for_maintenance(database_url) as connection:
        connection.execute(statement)


def _get_database_name(database_url: str) -> str:
    database_name = conninfo_to_dict(database_url).get("dbname")
    if not database_name:
        raise SystemExit("DATABASE_URL names no database. Use one like postgresql:///meantime.")
    return str(database_name)


def _describe_failure(error: psycopg.Error) -> str:
    cause = str(error).splitlines()[0].rpartition("FATAL:")[2].strip()
    if isinstance(error, psycopg.errors.InsufficientPrivilege):
        remedy = 'Run `sudo -u postgres psql -c "ALTER ROLE $USER CREATEDB"`'
    elif cause.startswith("role "):
        remedy = "Run `sudo -u postgres createuser --createdb $USER`"
    elif "password" in cause or "authentication" in cause:
        remedy = "Check the role and its password"
    else:
        remedy = "Start PostgreSQL"
    return (
        f"Cannot use the database ({cause}). {remedy}, "
        "or set DATABASE_URL to a server and a role that may create databases."
    )


if __name__ == "__main__":
    with suppress(KeyboardInterrupt):
        prepare_database(load_settings(DevSettings).database_url)
