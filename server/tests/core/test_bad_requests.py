import pytest

JSON_HEADERS = {"Content-Type": "application/json"}


async def test_oversized_body_is_refused(owner):
    response = await owner.post("/vehicles", json={"nickname": "a" * 300_000})

    assert (response.status_code, response.json()["code"]) == (413, "body_too_large")


async def test_oversized_body_without_a_length_is_refused(owner):
    async def stream_chunks():
        for _ in range(30):
            yield b" " * 10_000

    response = await owner.post("/vehicles", content=stream_chunks(), headers=JSON_HEADERS)

    assert response.status_code == 413


@pytest.mark.parametrize("body", [b"{", b"[]", b"\xff\xfe\xfd", b'{"nickname": "\\ud800"}'])
async def test_malformed_body_is_refused(owner, body):
    response = await owner.post("/vehicles", content=body, headers=JSON_HEADERS)

    assert response.is_client_error
    assert response.json().keys() == {"code", "message", "details"}


@pytest.mark.parametrize(
    "path",
    [
        "/vehicles/12",
        "/alerts/%00",
        "/alerts?cursor=x",
        "/alerts?limit=201",
        "/vehicles?search=%00",
    ],
)
async def test_malformed_parameter_is_refused(owner, path):
    assert (await owner.get(path)).status_code == 422


async def test_unknown_path_has_the_error_shape(harness):
    assert (await harness.anonymous.get("/missing")).json()["code"] == "not_found"
