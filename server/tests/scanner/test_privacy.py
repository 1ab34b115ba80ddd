import pytest

from tests.support.pages import get_page_path


@pytest.fixture
async def responses(harness):
    """Every kind of response that one scanner can get for an active vehicle."""
    owner = await harness.create_account(name="Zebedee Quillfeather", email="zq@example.com")
    await owner.patch_json("/preferences", timezone="Pacific/Auckland")
    vehicle = await owner.create_vehicle(plate="ZQ99 XYZ")
    scanner = harness.create_scanner(has_cookie=False)
    form = await scanner.get(get_page_path(vehicle))
    redirect = await scanner.submit_alert(vehicle)
    [alert] = await owner.list_alerts()
    await owner.post_json(f"/alerts/{alert['id']}/reply", preset="on_my_way")
    return {
        "form": form,
        "redirect": redirect,
        "status": await scanner.send(redirect.next_request),
        "progress": await scanner.get(f"{redirect.headers['location']}/progress"),
        "wait": await scanner.submit_alert(vehicle),
        "invalid": await scanner.post(get_page_path(vehicle)),
        "unknown": await scanner.get("/s/unknown"),
        "expired_progress": await scanner.get("/status/unknown/progress"),
    }


async def test_no_response_reveals_the_owner(responses):
    content = " ".join(f"{dict(item.headers)} {item.text}" for item in responses.values())

    private_values = ["Zebedee", "Quillfeather", "zq@example.com", "ZQ99", "Auckland"]
    assert [value for value in private_values if value in content] == []


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("cache-control", "no-store"),
        ("referrer-policy", "no-referrer"),
        ("x-robots-tag", "noindex, nofollow"),
    ],
)
async def test_every_response_has_the_privacy_header(responses, name, value):
    assert {response.headers.get(name) for response in responses.values()} == {value}


@pytest.mark.parametrize("name", ["form", "status", "wait", "invalid", "unknown"])
async def test_page_has_a_strict_content_security_policy(responses, name):
    policy = responses[name].headers["content-security-policy"]

    assert policy.startswith("default-src 'none'; style-src 'sha256-")
    assert "frame-ancestors 'none'" in policy
    assert "unsafe" not in policy


async def test_cookie_is_limited_to_the_scanner_page(responses):
    attributes = responses["form"].headers["set-cookie"].split("; ")[1:]

    assert set(attributes) == {"HttpOnly", "Max-Age=31536000", "Path=/s", "SameSite=lax", "Secure"}


async def test_valid_cookie_is_not_replaced(scanner, vehicle):
    response = await scanner.get(get_page_path(vehicle))

    assert "set-cookie" not in response.headers
