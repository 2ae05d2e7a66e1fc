from alembic import command

from dev.database import create_alembic_config, create_temporary_database
from meantime.openapi import OPENAPI_PATH, render_openapi


def test_openapi_file_is_current():
    is_current = OPENAPI_PATH.read_text(encoding="utf-8") == render_openapi()

    assert is_current, "openapi.json is stale: run `npm run generate:api`"


def test_migrations_match_the_models(database_url):
    command.check(create_alembic_config(database_url))


def test_migrations_can_be_reverted_and_applied_again():
    with create_temporary_database("meantime_test") as database_url:
        config = create_alembic_config(database_url)

        command.downgrade(config, "base")
        command.upgrade(config, "head")

        command.check(config)
