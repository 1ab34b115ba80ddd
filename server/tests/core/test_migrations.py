import asyncio
import sys
from contextlib import asynccontextmanager

import pytest
from alembic import command

from dev.database import create_temporary_database, execute_statement, get_database_url
from kerbnote.migrations import create_alembic_config
from tests.support.fleet import list_items


def test_models_match_the_migrations_after_a_full_downgrade_and_upgrade(capsys):
    with create_temporary_database(get_database_url()) as database_url:
        config = create_alembic_config(database_url)
        config.stdout = sys.stdout
        command.downgrade(config, "base")
        command.upgrade(config, "head")
        command.check(config)

    assert "No new upgrade operations detected" in capsys.readouterr().out


@asynccontextmanager
async def downgrade_temporarily(harness, revision):
    config = create_alembic_config(harness.settings.database_url)
    # Pooled connections would keep statements that were prepared for the other schema.
    await harness.runtime.close_connections()
    await asyncio.to_thread(command.downgrade, config, revision)
    try:
        yield
    finally:
        await asyncio.to_thread(command.upgrade, config, "head")


@pytest.mark.parametrize("stored_nickname", ["Blue hatch", "An earlier nickname"])
async def test_0002_links_a_stored_block_to_its_vehicle(
    harness, database_url, owner, vehicle, stored_nickname
):
    await owner.post_json(f"/alerts/{await harness.send_alert(vehicle)}/block")

    async with downgrade_temporarily(harness, "0001"):
        statement = f"UPDATE blocks SET vehicle_nickname = '{stored_nickname}'"
        await execute_statement(database_url, statement)

    [block] = (await owner.get_json("/blocks"))["items"]
    assert block["vehicleNickname"] == "Blue hatch"


async def test_0003_makes_stored_vehicles_and_members_searchable(harness, database_url):
    owner = await harness.create_account(tier="business")
    driver = await harness.add_member(owner, "driver", [await owner.create_vehicle(plate="AB12 C")])

    async with downgrade_temporarily(harness, "0002"):
        statement = f"UPDATE users SET name = 'Dana Okafor' WHERE id = '{driver.id}'"
        await execute_statement(database_url, statement)

    [member] = await list_items(owner, "members", search="okafor")
    [vehicle] = await list_items(owner, "vehicles", search="ab12c")
    assert (member["name"], vehicle["plate"]) == ("Dana Okafor", "AB12 C")
