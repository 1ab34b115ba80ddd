import asyncio

import pytest

from tests.support.codes import read_mailed_code
from tests.support.database import record_write_commits
from tests.support.harness import PASSWORD, Account, Client

NEW_PASSWORD = "a new passphrase"


def request_reset(client, email):
    return client.post("/auth/password-reset/request", json={"email": email})


def reset_password(client, email, code, password=NEW_PASSWORD):
    body = {"email": email, "code": code, "password": password}
    return client.post("/auth/password-reset", json=body)


def change_password(account, current_password=PASSWORD):
    body = {"currentPassword": current_password, "newPassword": NEW_PASSWORD}
    return account.put("/account/password", json=body)


async def try_sign_in(harness, account, password):
    body = {"email": account.email, "password": password}
    return (await harness.anonymous.post("/auth/signin", json=body)).status_code


@pytest.fixture
async def code(harness, owner):
    await request_reset(harness.anonymous, owner.email)
    return await read_mailed_code(harness, owner.email)


async def test_reset_replaces_the_password(harness, owner, code):
    await reset_password(harness.anonymous, owner.email, code)

    assert await try_sign_in(harness, owner, NEW_PASSWORD) == 200
    assert await try_sign_in(harness, owner, PASSWORD) == 401


async def test_reset_signs_in_and_ends_the_other_sessions(harness, owner, code):
    response = await reset_password(harness.anonymous, owner.email, code)

    assert (await Account(harness.app, response.json()).get("/account")).status_code == 200
    assert (await owner.get("/account")).status_code == 401


async def test_reset_confirms_the_address(harness, owner, code):
    response = await reset_password(harness.anonymous, owner.email, code)

    assert response.json()["user"]["emailConfirmed"] is True


async def test_code_is_accepted_as_people_type_it(harness, owner, code):
    typed_code = f" {code.lower().replace('-', ' ').replace('0', 'o')} "

    response = await reset_password(harness.anonymous, owner.email.upper(), typed_code)

    assert response.status_code == 200


async def test_code_works_once_under_concurrent_requests(harness, owner, code):
    responses = await asyncio.gather(
        *(reset_password(harness.anonymous, owner.email, code) for _ in range(3))
    )

    assert sorted(response.status_code for response in responses) == [200, 422, 422]


@pytest.mark.parametrize(("minutes", "expected_status"), [(59, 200), (60, 422)])
async def test_code_expires_after_one_hour(harness, owner, code, minutes, expected_status):
    harness.skip_time(minutes=minutes)

    response = await reset_password(harness.anonymous, owner.email, code)

    assert response.status_code == expected_status


async def test_code_does_not_reset_another_account(harness, code):
    other = await harness.create_account()

    response = await reset_password(harness.anonymous, other.email, code)

    assert response.json()["code"] == "code_invalid"


async def test_confirmation_code_does_not_reset_the_password(harness, owner):
    await owner.post_json("/account/email/confirmation/request")
    code = await read_mailed_code(harness, owner.email)

    assert (await reset_password(harness.anonymous, owner.email, code)).status_code == 422


async def test_correct_code_is_refused_after_ten_wrong_ones(harness, owner, code):
    for _ in range(10):
        await reset_password(harness.anonymous, owner.email, "AAAA-AAAA")

    assert (await reset_password(harness.anonymous, owner.email, code)).status_code == 429


async def test_stranger_cannot_prevent_a_reset(harness, owner, code):
    stranger = Client(harness.app, "198.51.100.7")
    for _ in range(12):
        await request_reset(stranger, owner.email)
        await reset_password(stranger, owner.email, "AAAA-AAAA")

    assert (await reset_password(harness.anonymous, owner.email, code)).status_code == 200


async def test_responses_do_not_reveal_whether_the_address_exists(harness, owner):
    async def collect_responses(email):
        responses = [await request_reset(harness.anonymous, email) for _ in range(6)]
        responses += [await reset_password(harness.anonymous, email, "AAAA") for _ in range(11)]
        return [(response.status_code, response.text) for response in responses]

    assert await collect_responses("nobody@example.com") == await collect_responses(owner.email)
    assert await harness.list_mail("nobody@example.com") == []


async def test_address_gets_at_most_five_codes_an_hour(harness, owner):
    statuses = [(await request_reset(harness.anonymous, owner.email)).status_code for _ in range(6)]

    assert statuses == [204, 204, 204, 204, 204, 429]
    assert len(await harness.list_mail(owner.email)) == 5


async def test_refused_password_leaves_the_code_valid(harness, owner, code):
    await reset_password(harness.anonymous, owner.email, code, "short")

    assert (await reset_password(harness.anonymous, owner.email, code)).status_code == 200


async def test_reset_ends_a_sign_in_lockout(harness, owner, code):
    for _ in range(11):
        await try_sign_in(harness, owner, "wrong password")

    await reset_password(harness.anonymous, owner.email, code)

    assert await try_sign_in(harness, owner, NEW_PASSWORD) == 200


async def test_reset_mail_is_in_the_language_of_the_account(harness, owner):
    await owner.patch_json("/account", language="de")

    await request_reset(harness.anonymous, owner.email)

    (message,) = await harness.list_mail(owner.email)
    assert "ist 1 Stunde gültig" in message.text


async def test_change_replaces_the_password(harness, owner):
    await change_password(owner)

    assert await try_sign_in(harness, owner, NEW_PASSWORD) == 200
    assert await try_sign_in(harness, owner, PASSWORD) == 401


async def test_change_ends_only_the_other_sessions(harness, owner):
    other_session = await harness.sign_in(owner)

    await change_password(owner)

    assert (await owner.get("/account")).status_code == 200
    assert (await other_session.get("/account")).status_code == 401


async def test_change_revokes_reset_codes(harness, owner, code):
    await change_password(owner)

    assert (await reset_password(harness.anonymous, owner.email, code)).status_code == 422


async def test_change_is_announced_by_mail(harness, owner):
    await change_password(owner)

    (message,) = await harness.list_mail(owner.email)
    assert message.subject == "Your Kerbnote password was changed"


async def test_change_refuses_a_wrong_current_password(harness, owner):
    response = await change_password(owner, "wrong password")

    assert (response.status_code, response.json()["code"]) == (401, "password_incorrect")
    assert await try_sign_in(harness, owner, PASSWORD) == 200


async def test_change_is_throttled(owner):
    for _ in range(10):
        await change_password(owner, "wrong password")

    assert (await change_password(owner)).status_code == 429


async def test_password_may_contain_a_nul_character(harness, owner, code):
    await reset_password(harness.anonymous, owner.email, code, "pass\0word 🚗")

    assert await try_sign_in(harness, owner, "pass\0word 🚗") == 200


async def test_request_commits_as_often_for_an_unknown_address(harness, owner):
    commit_counts = []
    for email in (owner.email, "nobody@example.com"):
        with record_write_commits(harness) as transactions:
            await request_reset(harness.anonymous, email)
        commit_counts.append(len(transactions))

    assert commit_counts == [2, 2]
