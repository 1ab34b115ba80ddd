"""Runs the real command line in a subprocess, on loopback."""

import asyncio
import json
import os
import signal
import socket
import sys
from contextlib import asynccontextmanager

import httpx
import pytest
from websockets import ConnectionClosed

from tests.support.live import RECEIVE_TIMEOUT_SECONDS, connect_live

BASE_ENVIRONMENT = {name: value for name, value in os.environ.items() if name.startswith("PG")}


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def start_command(environment, *arguments, module="kerbnote"):
    return asyncio.create_subprocess_exec(
        *(sys.executable, "-m", module, *arguments),
        env=BASE_ENVIRONMENT | environment,
        stdout=asyncio.subprocess.PIPE,
        stderr=asyncio.subprocess.PIPE,
    )


async def run_command(environment, *arguments, **options):
    process = await start_command(environment, *arguments, **options)
    _, error_output = await process.communicate()
    return process.returncode, error_output.decode()


@pytest.fixture
def environment(harness):
    return {
        "DATABASE_URL": harness.settings.database_url,
        "SECRET_KEY": harness.settings.secret_key.get_secret_value(),
        "PUBLIC_URL": "https://kerbnote.test",
        "PORT": str(find_free_port()),
        "WORKERS": "1",
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(find_free_port()),
        "SMTP_SENDER": "mail@example.com",
        "LONG_POLL_TIMEOUT_SECONDS": "600",
    }


@asynccontextmanager
async def run_server(environment):
    process = await start_command(environment, "serve")
    try:
        while b"Uvicorn running" not in (line := await process.stdout.readline()):
            assert line, await process.stderr.read()
        base_url = f"http://127.0.0.1:{environment['PORT']}"
        async with httpx.AsyncClient(base_url=base_url, trust_env=False, timeout=60) as client:
            yield process, client
    finally:
        if process.returncode is None:
            process.kill()
        await process.wait()


async def test_serve_names_every_missing_setting_in_one_line():
    result = await run_command({"SECRET_KEY": "too short"}, "serve")

    assert result == (
        1,
        "Error: missing or invalid settings: DATABASE_URL, SECRET_KEY (Value should have at least "
        "32 items after validation, not 9), PUBLIC_URL, SMTP_SENDER, SMTP_HOST\n",
    )


async def test_serve_names_the_missing_settings_of_a_store_with_a_key(environment, tmp_path):
    key_path = tmp_path / "key.p8"
    key_path.touch()

    result = await run_command(environment | {"APP_STORE_KEY_PATH": str(key_path)}, "serve")

    assert result == (
        1,
        "Error: missing or invalid settings: APP_STORE_KEY_ID, APP_STORE_ISSUER_ID\n",
    )


@pytest.mark.parametrize("database_url", ["127.0.0.1/kerbnote", "postgresql://127.0.0.1:x/name"])
async def test_dev_server_reports_a_malformed_database_url_in_one_line(database_url):
    result = await run_command({"DATABASE_URL": database_url}, module="dev")

    assert result == (
        1,
        "Error: missing or invalid settings: "
        "DATABASE_URL (Value should have the form postgresql://user@host/name)\n",
    )


async def test_serve_refuses_an_unusable_key_file(environment, tmp_path):
    key_path = tmp_path / "service-account.json"
    key_path.write_text("not JSON")

    exit_code, message = await run_command(
        environment | {"FCM_SERVICE_ACCOUNT_PATH": str(key_path)}, "serve"
    )

    assert (exit_code, "key file cannot be used" in message) == (1, True)


async def test_serve_refuses_a_wildcard_as_trusted_proxy(environment):
    exit_code, message = await run_command(environment | {"TRUSTED_PROXIES": "*"}, "serve")

    assert (exit_code, "--trusted-proxies" in message) == (2, True)


async def test_migrate_reports_an_unreachable_database_in_one_line():
    database_url = f"postgresql://127.0.0.1:{find_free_port()}/kerbnote"

    exit_code, message = await run_command({"DATABASE_URL": database_url}, "migrate")

    assert (exit_code, message.count("\n")) == (1, 1)
    assert message.startswith("Error: the database at DATABASE_URL is unavailable")


@pytest.mark.parametrize(("trusted_proxies", "expected_status"), [("", 429), ("127.0.0.1", 303)])
async def test_forwarded_address_counts_only_from_a_trusted_proxy(
    environment, vehicle, trusted_proxies, expected_status
):
    async with run_server(environment | {"TRUSTED_PROXIES": trusted_proxies}) as (_, client):
        for number in (1, 2):
            response = await client.post(
                f"/s/{vehicle['qrToken']}",
                data={"category": "flat_tyre", "submissionId": f"{number:022}"},
                headers={"X-Forwarded-For": f"203.0.113.{number}"},
            )

    assert response.status_code == expected_status


async def test_sigterm_answers_long_polls_and_closes_websockets(environment, owner, vehicle):
    async with run_server(environment) as (process, client):
        form = {"category": "flat_tyre", "submissionId": "0" * 22}
        submission = await client.post(f"/s/{vehicle['qrToken']}", data=form)
        path = f"{submission.headers['location']}/progress"
        version = (await client.get(path)).json()["version"]
        long_poll = asyncio.create_task(client.get(path, params={"version": version}))
        async with connect_live(str(client.base_url), owner) as websocket:
            process.send_signal(signal.SIGTERM)
            with pytest.raises(ConnectionClosed, match="1012"):
                await asyncio.wait_for(websocket.recv(), RECEIVE_TIMEOUT_SECONDS)
        output, _ = await process.communicate()

        assert (await long_poll).status_code == 200
        entries = [json.loads(line) for line in output.splitlines()]
        assert [entry for entry in entries if entry["level"] == "error"] == []
        assert "127.0.0.1" not in output.decode()
