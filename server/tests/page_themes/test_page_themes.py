import pytest


@pytest.fixture
async def owner(harness):
    return await harness.create_account(tier="ultimate")


def get_path(vehicle):
    return f"/vehicles/{vehicle['id']}/page-themes"


async def list_themes(account, vehicle, **params):
    return (await account.get_json(get_path(vehicle), **params))["items"]


async def test_theme_ids_keep_their_names(owner, vehicle):
    themes = await list_themes(owner, vehicle)

    assert {theme["id"]: theme["name"] for theme in themes} == {
        0: "classic",
        1: "roadworks",
        2: "motorway",
        3: "heritage",
        4: "neon",
        5: "blossom",
    }


async def test_preview_is_the_vehicles_own_page(owner, vehicle):
    await owner.patch_json("/preferences", mutedCategories=["flat_tyre"])

    html = (await list_themes(owner, vehicle, language="de"))[0]["lightHtml"]

    assert "Blue hatch" in html
    assert "Licht an" in html
    assert "Reifen platt" not in html


async def test_previews_ignore_the_phones_color_scheme(owner, vehicle):
    theme = (await list_themes(owner, vehicle))[0]

    assert "--background:#121212" in theme["darkHtml"]
    assert "--background:#121212" not in theme["lightHtml"]


async def test_preview_has_no_code_to_send_with(owner, vehicle):
    response = await owner.get(get_path(vehicle))

    assert vehicle["qrToken"] not in response.text


async def test_preview_is_not_a_scan(owner, vehicle):
    await list_themes(owner, vehicle)

    assert (await owner.get_json(f"/vehicles/{vehicle['id']}/analytics"))["scanCount"] == 0


async def test_lower_tier_is_refused(harness, owner, vehicle):
    await harness.set_tier(owner, "premium")

    assert (await owner.get(get_path(vehicle))).json()["code"] == "feature_locked"


async def test_anonymous_request_returns_401(harness, vehicle):
    assert (await harness.anonymous.get(get_path(vehicle))).status_code == 401


async def test_another_accounts_vehicle_returns_404(harness, vehicle):
    stranger = await harness.create_account(tier="ultimate")

    assert (await stranger.get(get_path(vehicle))).status_code == 404
