"""Schemathesis, driven by the committed OpenAPI file, against a loopback server."""

import asyncio
import os
import sys
from pathlib import Path

from tests.support.live import serve_worker
from tests.support.populated import create_populated_account

OPENAPI_PATH = Path(__file__).parents[2] / "openapi.json"
CHECKS = (
    "not_a_server_error",
    "status_code_conformance",
    "content_type_conformance",
    "response_schema_conformance",
)
# These would end the session that every other request uses.
SESSION_ENDING_OPERATIONS = ("sign_out", "delete_account", "revoke_session")


async def run_schemathesis(directory, base_url, account, *options):
    process = await asyncio.create_subprocess_exec(
        *(sys.executable, "-m", "schemathesis.cli", "run", OPENAPI_PATH, f"--url={base_url}"),
        f"--header=Authorization: Bearer {account.token}",
        f"--checks={','.join(CHECKS)}",
        *(f"--exclude-operation-id={name}" for name in SESSION_ENDING_OPERATIONS),
        *("--seed=1", "--generation-database=none", "--request-timeout=60"),
        *("--suppress-health-check=all", *options),
        cwd=directory,
        env=os.environ | {"NO_PROXY": "127.0.0.1", "no_proxy": "127.0.0.1"},
        stdout=asyncio.subprocess.PIPE,
    )
    output, _ = await process.communicate()
    return process.returncode, output.decode()


async def test_generated_requests_get_no_server_error_and_match_the_schema(harness, tmp_path):
    account = await create_populated_account(harness, "Quillfox")
    # With random IDs every request would end at 404, before the code that handles its body.
    parameters = "".join(
        f'"path.{name}" = "{value}"\n' for name, value in account.resource_ids.items()
    )
    (tmp_path / "schemathesis.toml").write_text(
        f"[phases.coverage]\nunexpected-methods = []\n[parameters]\n{parameters}"
    )

    async with serve_worker(harness) as base_url:
        # Deletions run last, so that the other operations still find the resources.
        for method_filter in ("--exclude-method=DELETE", "--include-method=DELETE"):
            options = ("--phases=coverage,fuzzing", "--max-examples=10", method_filter)
            exit_code, output = await run_schemathesis(tmp_path, base_url, account, *options)
            assert exit_code == 0, output
