import random

import pytest

from kerbnote.core.i18n import Language
from kerbnote.scanner.themes import THEMES
from kerbnote.vehicles.models import THEME_COUNT
from tests.support.contrast import compute_contrast_ratio
from tests.support.pages import get_page_path

MAX_PAGE_BYTES = 5700


def create_incompressible_text(length):
    """Return CJK ideographs that take four bytes each in UTF-8."""
    return "".join(map(chr, random.Random(length).sample(range(0x20000, 0x2A000), length)))


def test_every_storable_theme_id_has_a_theme():
    assert len(THEMES) == THEME_COUNT == 6


@pytest.mark.parametrize("theme", THEMES, ids=lambda theme: theme.name)
@pytest.mark.parametrize("color_scheme", ["light", "dark"])
def test_text_reaches_the_minimum_contrast(theme, color_scheme):
    palette = getattr(theme, color_scheme)
    pairs = [(palette.on_primary, palette.primary)] + [
        (foreground, background)
        for foreground in (palette.text, palette.muted, palette.primary)
        for background in (palette.background, palette.surface)
    ]

    assert [pair for pair in pairs if compute_contrast_ratio(*pair) < 4.5] == []


@pytest.mark.parametrize(("tier", "background"), [("ultimate", "#ffd21f"), ("free", "#f2f2f7")])
async def test_theme_applies_while_the_tier_includes_it(
    harness, scanner, ultimate_owner, tier, background
):
    vehicle = await ultimate_owner.create_vehicle()
    await ultimate_owner.patch_json(f"/vehicles/{vehicle['id']}", themeId=1)
    await harness.set_tier(ultimate_owner, tier)

    form = await scanner.get(get_page_path(vehicle))
    status = await scanner.send((await scanner.submit_alert(vehicle)).next_request)

    assert f"--background:{background}" in form.text
    assert f"--background:{background}" in status.text


@pytest.mark.parametrize("theme_id", range(THEME_COUNT))
async def test_longest_pages_fit_the_size_budget(scanner, ultimate_owner, theme_id):
    owner = ultimate_owner
    vehicle = await owner.create_vehicle(
        create_incompressible_text(30),
        plate=create_incompressible_text(12),
        showPlate=True,
        emergencyNote=create_incompressible_text(80),
    )
    await owner.patch_json(f"/vehicles/{vehicle['id']}", themeId=theme_id)
    await owner.patch_json("/preferences", autoReplyText=create_incompressible_text(100))
    reply = await owner.post_json("/quick-replies", text=create_incompressible_text(100)[::-1])
    status_path = (await scanner.submit_alert(vehicle)).headers["location"]
    [alert] = await owner.list_alerts()
    await owner.post_json(f"/alerts/{alert['id']}/reply", quickReplyId=reply["id"])
    page_path = get_page_path(vehicle)

    for language in Language:
        scanner.headers.update({"Accept-Language": language, "Accept-Encoding": "gzip"})
        for response in (
            await scanner.get(page_path),
            await scanner.post(page_path),
            await scanner.get(status_path),
            await scanner.submit_alert(vehicle),
        ):
            assert int(response.headers["content-length"]) <= MAX_PAGE_BYTES


async def test_page_is_uncompressed_for_a_client_without_gzip(scanner, vehicle):
    response = await scanner.get(get_page_path(vehicle), headers={"Accept-Encoding": "identity"})

    assert "content-encoding" not in response.headers
