"""A request whose account is deleted after the request was authenticated."""

import pytest

from kerbnote.accounts.deletion import delete_account
from kerbnote.accounts.models import User
from kerbnote.auth import dependencies
from kerbnote.auth.sessions import authenticate_token
from tests.support.database import dump_database
from tests.support.operations import list_operations, send_request
from tests.support.populated import create_populated_account
from tests.support.stickers import ADDRESS


@pytest.fixture
def delete_after_authentication(harness, monkeypatch):
    """Return a function that schedules the deletion. Its result gets the rows that remain."""

    def schedule_deletion():
        rows_after_deletion = set()

        async def authenticate_and_delete(uow, token):
            monkeypatch.undo()
            principal = await authenticate_token(uow, token)
            async with harness.runtime.open_unit_of_work() as other_uow:
                user = await other_uow.session.get_one(User, principal.user.id)
                await delete_account(other_uow, user=user)
            rows_after_deletion.update(await dump_database(harness))
            return principal

        monkeypatch.setattr(dependencies, "authenticate_token", authenticate_and_delete)
        return rows_after_deletion

    return schedule_deletion


async def test_every_write_answers_401_or_changes_nothing(harness, delete_after_authentication):
    faults = {}
    for method, path, parameters in list_operations(harness.app):
        if method == "GET":
            continue
        account = await create_populated_account(harness, "Quillfox")
        rows_after_deletion = delete_after_authentication()

        response = await send_request(account, method, path, parameters)

        new_rows = await dump_database(harness) - rows_after_deletion
        # A purchase is stored without a holder, so that the recheck job cancels it.
        new_rows = {row for row in new_rows if not row.startswith("subscriptions")}
        if new_rows or (response.is_error and response.status_code != 401):
            faults[f"{method} {path}"] = response.status_code, new_rows
    assert faults == {}


@pytest.mark.parametrize(
    ("path", "body"),
    [
        ("/account", {"name": "Robin Hale"}),
        ("/preferences", {"autoReplyText": "Back at six"}),
        ("/gift", {"address": ADDRESS}),
        ("/fleet", {"name": "Hale Couriers"}),
        ("/vehicles/{id}", {"plate": "AB12 CDE"}),
    ],
)
async def test_update_of_personal_data_answers_401(
    harness, delete_after_authentication, path, body
):
    account = await harness.create_account(tier="business")
    vehicle = await account.create_vehicle()
    delete_after_authentication()

    response = await account.patch(path.format_map(vehicle), json=body)

    assert response.status_code == 401
