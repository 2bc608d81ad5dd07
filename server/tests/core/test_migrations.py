from alembic import command

from dev.databases import create_alembic_config, open_temporary_database


def test_migrations_match_the_models_after_a_round_trip():
    with open_temporary_database("slipway_test") as database_url:
        config = create_alembic_config(database_url)
        command.downgrade(config, "base")
        command.upgrade(config, "head")
        assert command.check(config) is None
