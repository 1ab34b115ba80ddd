from tests.support.codes import confirm_email, read_mailed_code
from tests.support.harness import PASSWORD, Account


def change_email(account, email, password=PASSWORD):
    return account.put("/account/email", json={"email": email, "currentPassword": password})


def enter_code(account, code):
    return account.post("/account/email/confirmation", json={"code": code})


async def request_code(harness, account):
    await account.post_json("/account/email/confirmation/request")
    return await read_mailed_code(harness, account.email)


async def test_sign_up_mails_a_code_that_confirms_the_address(harness):
    session = await harness.anonymous.post_json(
        "/auth/signup", name="Alex", email="alex@example.com", password=PASSWORD
    )
    code = await read_mailed_code(harness, "alex@example.com")

    response = await enter_code(Account(harness.app, session), code)

    assert (session["user"]["emailConfirmed"], response.json()["emailConfirmed"]) == (False, True)


async def test_code_of_another_account_is_refused(harness, owner):
    code = await request_code(harness, await harness.create_account())

    assert (await enter_code(owner, code)).json()["code"] == "code_invalid"


async def test_code_expires_after_24_hours(harness, owner):
    code = await request_code(harness, owner)
    harness.skip_time(hours=24)

    assert (await enter_code(owner, code)).status_code == 422


async def test_code_entry_is_throttled(harness, owner):
    code = await request_code(harness, owner)
    for _ in range(10):
        await enter_code(owner, "AAAA-AAAA")

    assert (await enter_code(owner, code)).status_code == 429


async def test_confirmed_address_gets_no_further_code(harness, owner):
    await confirm_email(harness, owner)

    await owner.post_json("/account/email/confirmation/request")

    assert await harness.list_mail() == []


async def test_changed_address_is_unconfirmed_until_its_code_is_entered(harness, owner):
    await confirm_email(harness, owner)

    changed = (await change_email(owner, " New@Example.com ")).json()
    confirmed = (await enter_code(owner, await read_mailed_code(harness, "new@example.com"))).json()

    assert (changed["email"], changed["emailConfirmed"]) == ("new@example.com", False)
    assert confirmed["emailConfirmed"] is True


async def test_code_of_the_previous_address_does_not_confirm_the_new_one(harness, owner):
    code = await request_code(harness, owner)
    await change_email(owner, "new@example.com")

    assert (await enter_code(owner, code)).status_code == 422


async def test_change_is_announced_to_the_previous_confirmed_address(harness, owner):
    await confirm_email(harness, owner)

    await change_email(owner, "new@example.com")

    (message,) = await harness.list_mail(owner.email)
    assert message.subject == "Your Kerbnote e-mail address was changed"


async def test_change_needs_the_password(owner):
    response = await change_email(owner, "new@example.com", "wrong password")

    assert response.json()["code"] == "password_incorrect"


async def test_change_refuses_the_address_of_another_account(harness, owner):
    other = await harness.create_account()

    assert (await change_email(owner, other.email)).json()["code"] == "email_taken"
