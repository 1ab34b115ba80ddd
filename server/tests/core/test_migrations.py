import asyncio
import sys

import pytest
from alembic import command

from dev.database import create_temporary_database, execute_statement, get_database_url
from kerbnote.migrations import create_alembic_config


def test_models_match_the_migrations_after_a_full_downgrade_and_upgrade(capsys):
    with create_temporary_database(get_database_url()) as database_url:
        config = create_alembic_config(database_url)
        config.stdout = sys.stdout
        command.downgrade(config, "base")
        command.upgrade(config, "head")
        command.check(config)

    assert "No new upgrade operations detected" in capsys.readouterr().out


@pytest.mark.parametrize("stored_nickname", ["Blue hatch", "An earlier nickname"])
async def test_0002_links_a_stored_block_to_its_vehicle(harness, owner, vehicle, stored_nickname):
    await owner.post_json(f"/alerts/{await harness.send_alert(vehicle)}/block")
    config = create_alembic_config(harness.settings.database_url)
    # Pooled connections would keep statements that were prepared for the other schema.
    await harness.runtime.close_connections()
    await asyncio.to_thread(command.downgrade, config, "0001")
    try:
        await execute_statement(
            harness.settings.database_url,
            f"UPDATE blocks SET vehicle_nickname = '{stored_nickname}'",
        )
    finally:
        await asyncio.to_thread(command.upgrade, config, "head")

    [block] = (await owner.get_json("/blocks"))["items"]
    assert block["vehicleNickname"] == "Blue hatch"
