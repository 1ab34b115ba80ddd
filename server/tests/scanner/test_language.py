import pytest

from tests.support.pages import get_page_path, read_heading


@pytest.mark.parametrize(
    ("accept_language", "language"),
    [
        ("es-MX,es;q=0.9,en;q=0.8", "es"),
        ("nl-NL, DE-ch;q=0.7, en;q=0.3", "de"),
        ("en;q=0.5, fr", "fr"),
        ("de;q=0", "en"),
        ("ja, *;q=0.5", "en"),
        (";;q=x,,", "en"),
        ("", "en"),
    ],
)
async def test_page_follows_accept_language(scanner, vehicle, accept_language, language):
    headers = {"Accept-Language": accept_language}

    response = await scanner.get(get_page_path(vehicle), headers=headers)

    assert f'<html lang="{language}">' in response.text


@pytest.mark.parametrize(
    ("selection", "heading"),
    [("es", "¿Le pasa algo a Blue hatch?"), ("xx", "Stimmt etwas nicht mit Blue hatch?")],
)
async def test_known_selection_overrides_accept_language(scanner, vehicle, selection, heading):
    response = await scanner.get(
        get_page_path(vehicle), params={"lang": selection}, headers={"Accept-Language": "de"}
    )

    assert read_heading(response) == heading


async def test_selection_carries_over_to_the_status_page(scanner, vehicle):
    form = {"category": "flat_tyre", "submissionId": "a"}

    response = await scanner.post(
        f"{get_page_path(vehicle)}?lang=fr", data=form, follow_redirects=True
    )

    assert read_heading(response) == "Propriétaire prévenu"
