import asyncio

import pytest

ENDPOINTS = [
    ("GET", "/quick-replies"),
    ("POST", "/quick-replies"),
    ("PATCH", "/quick-replies/{id}"),
    ("DELETE", "/quick-replies/{id}"),
    ("PUT", "/quick-reply-order"),
]


@pytest.fixture
async def owner(harness):
    return await harness.create_account(tier="ultimate")


async def create_replies(account, *texts):
    return [(await account.post_json("/quick-replies", text=text))["id"] for text in texts]


async def list_texts(account):
    return [reply["text"] for reply in (await account.get_json("/quick-replies"))["items"]]


async def call_endpoint(client, method, path, reply_id):
    body = {"text": "Changed", "ids": [reply_id]}
    return await client.request(method, path.format(id=reply_id), json=body)


async def test_replies_are_listed_in_order_of_creation(owner):
    await create_replies(owner, "B", "A", "🚗")

    assert await list_texts(owner) == ["B", "A", "🚗"]


async def test_update_keeps_the_position(owner):
    first_id, _ = await create_replies(owner, "A", "B")

    await owner.patch_json(f"/quick-replies/{first_id}", text="  Back   soon ")

    assert await list_texts(owner) == ["Back soon", "B"]


async def test_reply_created_after_a_deletion_comes_last(owner):
    first_id, second_id, _ = await create_replies(owner, "A", "B", "C")
    for reply_id in (first_id, second_id):
        await owner.request_json("DELETE", f"/quick-replies/{reply_id}")

    await create_replies(owner, "D")

    assert await list_texts(owner) == ["C", "D"]


@pytest.mark.parametrize(
    ("indexes", "expected"), [([2, 0, 1], "CAB"), ([1], "BAC"), ([2, 2, 1], "CBA")]
)
async def test_reorder_puts_the_listed_replies_first(owner, indexes, expected):
    reply_ids = await create_replies(owner, "A", "B", "C")

    body = {"ids": [reply_ids[index] for index in indexes]}
    await owner.request_json("PUT", "/quick-reply-order", json=body)

    assert await list_texts(owner) == list(expected)


async def test_concurrent_requests_cannot_pass_the_limit_of_ten(owner):
    await create_replies(owner, *"ABCDEFGHI")

    responses = await asyncio.gather(
        *(owner.post("/quick-replies", json={"text": text}) for text in "XYZ")
    )

    assert sorted(response.status_code for response in responses) == [201, 403, 403]


@pytest.mark.parametrize("method", ["POST", "PATCH"])
@pytest.mark.parametrize(
    ("text", "code"),
    [
        (" ", "validation_failed"),
        ("x" * 101, "validation_failed"),
        ("a\0b", "validation_failed"),
        ("Call 07700 900123", "public_text_has_phone"),
        ("Write to me@example.com", "public_text_has_email"),
        ("Ask for Alex Morgan", "public_text_has_name"),
        ("Taken ", "quick_reply_duplicate"),
    ],
)
async def test_unacceptable_text_is_refused(owner, method, text, code):
    reply_id, _ = await create_replies(owner, "A", "Taken")
    path = "/quick-replies" if method == "POST" else f"/quick-replies/{reply_id}"

    response = await owner.request(method, path, json={"text": text})

    assert response.json()["code"] == code


async def test_update_accepts_the_unchanged_text(owner):
    [reply_id] = await create_replies(owner, "A")

    assert (await owner.patch_json(f"/quick-replies/{reply_id}", text="A"))["text"] == "A"


async def test_replies_survive_a_downgrade(harness, owner):
    await create_replies(owner, "A")

    await harness.set_tier(owner, "free")
    await harness.set_tier(owner, "ultimate")

    assert await list_texts(owner) == ["A"]


@pytest.mark.parametrize(("method", "path"), ENDPOINTS)
async def test_lower_tier_is_refused(harness, owner, method, path):
    [reply_id] = await create_replies(owner, "A")
    await harness.set_tier(owner, "premium")

    response = await call_endpoint(owner, method, path, reply_id)

    assert (response.status_code, response.json()["code"]) == (403, "feature_locked")


@pytest.mark.parametrize(("method", "path"), ENDPOINTS)
async def test_anonymous_request_returns_401(harness, owner, method, path):
    [reply_id] = await create_replies(owner, "A")

    assert (await call_endpoint(harness.anonymous, method, path, reply_id)).status_code == 401


@pytest.mark.parametrize(("method", "path"), ENDPOINTS[2:])
async def test_another_accounts_reply_returns_404(harness, owner, method, path):
    [reply_id] = await create_replies(owner, "A")
    stranger = await harness.create_account(tier="ultimate")

    assert (await call_endpoint(stranger, method, path, reply_id)).status_code == 404


async def test_list_omits_another_accounts_replies(harness, owner):
    await create_replies(owner, "A")

    assert await list_texts(await harness.create_account(tier="ultimate")) == []
