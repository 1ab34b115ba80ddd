import jwt
import pytest

from tests.support.harness import PASSWORD, Client

SIGN_UP = {"name": "Alex Morgan", "email": "alex@example.com", "password": PASSWORD}


async def sign_in(client, email, password):
    return await client.post("/auth/signin", json={"email": email, "password": password})


async def test_sign_up_creates_a_free_account_with_its_name(harness):
    user = (await harness.anonymous.post_json("/auth/signup", **SIGN_UP))["user"]

    assert (user["name"], user["tier"]) == ("Alex Morgan", "free")


async def test_sign_up_refuses_a_taken_email_in_another_case(harness):
    await harness.anonymous.post_json("/auth/signup", **SIGN_UP)

    body = SIGN_UP | {"email": " Alex@Example.COM "}
    response = await harness.anonymous.post("/auth/signup", json=body)

    assert (response.status_code, response.json()["code"]) == (409, "email_taken")


@pytest.mark.parametrize(
    ("field", "value", "reason"),
    [
        ("name", "  ", "string_too_short"),
        ("name", "a" * 61, "string_too_long"),
        ("name", "Alex\0", "control_character"),
        ("email", "alex", "value_error"),
        ("password", "a" * 7, "string_too_short"),
        ("password", "a" * 129, "string_too_long"),
    ],
)
async def test_sign_up_names_the_invalid_field(harness, field, value, reason):
    response = await harness.anonymous.post("/auth/signup", json=SIGN_UP | {field: value})

    [problem] = response.json()["details"]["fields"]
    assert (response.status_code, problem["field"], problem["reason"]) == (422, field, reason)


@pytest.mark.parametrize("password", ["  spaces  ", "nul\0in it", "🔑" * 128])
async def test_password_may_hold_any_characters(harness, password):
    await harness.anonymous.post_json("/auth/signup", **SIGN_UP | {"password": password})

    assert (await sign_in(harness.anonymous, "alex@example.com", password)).status_code == 200


async def test_password_bytes_past_72_are_significant(harness):
    await harness.anonymous.post_json("/auth/signup", **SIGN_UP | {"password": "a" * 80 + "b"})

    assert (await sign_in(harness.anonymous, "alex@example.com", "a" * 81)).status_code == 401


async def test_unknown_email_and_wrong_password_get_the_same_response(harness, owner):
    wrong_password = await sign_in(harness.anonymous, owner.email, "incorrect")
    unknown_email = await sign_in(harness.anonymous, "nobody@example.com", "incorrect")

    assert (wrong_password.status_code, wrong_password.json()) == (401, unknown_email.json())


async def test_eleventh_password_attempt_is_throttled(harness, owner):
    for _ in range(10):
        await sign_in(harness.anonymous, owner.email, "incorrect")

    response = await sign_in(harness.anonymous, owner.email, PASSWORD)

    assert (response.status_code, response.headers["Retry-After"]) == (429, "900")


async def test_wrong_passwords_from_another_address_do_not_lock_the_owner_out(harness, owner):
    stranger = Client(harness.app, "198.51.100.7")
    for _ in range(11):
        await sign_in(stranger, owner.email, "incorrect")

    assert (await sign_in(harness.anonymous, owner.email, PASSWORD)).status_code == 200


async def test_sign_ups_from_one_address_are_throttled(harness):
    harness.settings.signups_per_address_per_hour = 1
    await harness.create_account()

    assert (await harness.anonymous.post("/auth/signup", json=SIGN_UP)).status_code == 429


async def test_sign_out_revokes_only_its_own_session(harness, owner):
    other_session = await harness.sign_in(owner)

    await owner.post_json("/auth/signout")

    assert (await owner.get("/account")).status_code == 401
    assert (await other_session.get("/account")).status_code == 200


async def test_token_signed_with_another_key_is_refused(harness, owner):
    claims = jwt.decode(owner.token, options={"verify_signature": False})
    forged_token = jwt.encode(claims, jwt.Key.load("x" * 32, "HS256"), "HS256")

    response = await owner.get("/account", headers={"Authorization": f"Bearer {forged_token}"})

    assert response.status_code == 401


async def test_session_expires_after_a_year_without_use(harness, owner):
    harness.skip_time(days=366)

    assert (await owner.get("/account")).status_code == 401


async def test_session_renews_with_use(harness, owner):
    harness.skip_time(days=300)
    await owner.get_json("/account")
    harness.skip_time(days=300)

    assert (await owner.get("/account")).status_code == 200
