import asyncio
from datetime import UTC, datetime, timedelta

import pytest
from typer.testing import CliRunner

from kerbnote.cli import cli


@pytest.fixture
async def owner(harness):
    # Commands queue mail at the real time, and the dispatcher only sends what is due.
    harness.clock.set_time(datetime.now(UTC) + timedelta(hours=1))
    return await harness.create_account(tier="premium")


@pytest.fixture
def run_command(harness, tmp_path, monkeypatch):
    """Run `kerbnote` in `tmp_path`, on the harness's database."""
    monkeypatch.chdir(tmp_path)
    environment = {
        "DATABASE_URL": harness.settings.database_url,
        "SECRET_KEY": harness.settings.secret_key.get_secret_value(),
        "PUBLIC_URL": harness.settings.public_url,
        "SMTP_SENDER": "Kerbnote <mail@example.com>",
        "COLUMNS": "200",
    }

    def invoke_cli(*arguments):
        return asyncio.to_thread(
            CliRunner().invoke,
            cli,
            list(map(str, arguments)),
            env=environment,
            catch_exceptions=False,
        )

    return invoke_cli
