import sys

from alembic import command

from dev.database import create_temporary_database, get_database_url
from kerbnote.migrations import create_alembic_config


def test_models_match_the_migrations_after_a_full_downgrade_and_upgrade(capsys):
    with create_temporary_database(get_database_url()) as database_url:
        config = create_alembic_config(database_url)
        config.stdout = sys.stdout
        command.downgrade(config, "base")
        command.upgrade(config, "head")
        command.check(config)

    assert "No new upgrade operations detected" in capsys.readouterr().out
