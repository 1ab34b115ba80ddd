"""Plants a distinctive name, e-mail address, plate and postal address, then looks for them."""

import pytest
import structlog
from sqlalchemy import insert
from sqlalchemy.exc import IntegrityError

from kerbnote.accounts.models import User
from kerbnote.core.i18n import Language
from kerbnote.observability.logs import configure_logging
from tests.support.codes import read_mailed_code
from tests.support.database import dump_database
from tests.support.harness import PASSWORD
from tests.support.populated import create_populated_account

MARKER = "Quillfox"
SCANNER_ADDRESS = "198.51.100.77"


def find_marked(texts, marker=MARKER):
    return [text for text in texts if marker.lower() in text.lower()]


@pytest.fixture
async def account(harness):
    return await create_populated_account(harness, MARKER)


async def visit_scanner_pages(harness, account):
    """Return the responses of a scan, an emergency, its reply and a rate-limited repeat."""
    scanner = harness.create_scanner(address=SCANNER_ADDRESS, has_cookie=False)
    form_path = f"/s/{account.vehicle['qrToken']}"
    responses = [await scanner.get(form_path, params={"lang": code}) for code in Language]
    responses.append(await scanner.submit_alert(account.vehicle, "emergency"))
    status_path = responses[-1].headers["location"]
    (alert,) = [item for item in await account.list_alerts() if item["category"] == "emergency"]
    await account.post_json(f"/alerts/{alert['id']}/reply", preset="on_my_way")
    responses += [
        await scanner.get(status_path),
        await scanner.get(f"{status_path}/progress"),
        await scanner.submit_alert(account.vehicle),
        await scanner.post(form_path),
    ]
    await account.post_json(f"/vehicles/{account.vehicle['id']}/regenerate")
    return [*responses, await scanner.get(form_path)]


async def test_no_scanner_response_contains_owner_data(harness, account):
    responses = await visit_scanner_pages(harness, account)

    texts = [f"{response.headers.raw} {response.text}" for response in responses]
    assert [response.status_code for response in responses[3:]] == [
        200,
        303,
        200,
        200,
        429,
        422,
        410,
    ]
    assert find_marked(texts) + find_marked(texts, str(account.id)) == []


async def test_no_row_contains_the_address_of_a_scanner(harness, account):
    await visit_scanner_pages(harness, account)

    assert find_marked(await dump_database(harness), SCANNER_ADDRESS) == []


async def test_no_log_line_contains_personal_data_or_secrets(harness, read_log):
    configure_logging()
    account = await create_populated_account(harness, MARKER)
    await visit_scanner_pages(harness, account)
    await harness.anonymous.get(f"/invite/{account.secrets[1]}")
    await account.get("/vehicles", params={"search": MARKER})
    await harness.anonymous.post_json("/auth/password-reset/request", email=account.email)
    reset_code = await read_mailed_code(harness, account.email)
    harness.services.mailer.failure = OSError(f"<{account.email}> was refused")
    await harness.anonymous.post_json(
        "/auth/password-reset", email=account.email, code=reset_code, password=PASSWORD
    )
    await harness.list_mail()

    lines = [str(entry) for entry in read_log()]
    assert find_marked(lines, "mail_failed")
    for value in (MARKER, SCANNER_ADDRESS, "203.0.113.", PASSWORD, reset_code, *account.secrets):
        assert find_marked(lines, value) == []


async def test_database_error_is_logged_without_the_offending_row(harness, account, read_log):
    configure_logging()
    values = {"name": MARKER, "email": account.email, "password_hash": ""}

    with pytest.raises(IntegrityError) as raised:
        await harness.execute(insert(User).values(**values, created_at=harness.clock.now()))
    structlog.get_logger().error("statement_failed", exc_info=raised.value)

    line = str(read_log()[-1])
    assert ("uq_users_email" in line, find_marked([line])) == (True, [])


async def test_deletion_erases_personal_data_at_once_from_queued_mail_too(harness, account):
    await account.request_json("DELETE", "/account")

    assert find_marked(await dump_database(harness)) == []


async def test_nothing_of_the_account_remains_after_30_days_without_smtp(harness):
    account = await create_populated_account(harness, MARKER)
    await harness.set_tier(account, "premium")
    harness.services.mailer.failure = OSError("connection refused")
    await account.request_json("DELETE", "/account")
    await harness.list_pushes()

    harness.skip_time(days=30)
    await harness.advance_clock(seconds=0)

    rows = await dump_database(harness)
    for value in (MARKER, str(account.id), account.vehicle["id"]):
        assert find_marked(rows, value) == []
