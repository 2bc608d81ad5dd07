"""Fails if the migrations do not produce the tables that the models describe."""

from alembic import command

from dev.databases import create_alembic_config, open_temporary_database

if __name__ == "__main__":
    with open_temporary_database("slipway_check") as database_url:
        command.check(create_alembic_config(database_url))
