import pytest


@pytest.mark.parametrize(
    ("language", "expected_sentence"),
    [
        ("en", "Scans: 35 days."),
        ("es", "Escaneos: 35 días."),
        ("de", "Scans: 35 Tage."),
        ("fr", "Scans\u00a0: 35 jours."),
    ],
)
async def test_page_quotes_the_retention_periods(harness, language, expected_sentence):
    response = await harness.anonymous.get("/privacy", headers={"Accept-Language": language})

    assert expected_sentence in response.text


async def test_page_shows_the_operator_contact_as_text(harness):
    harness.settings.privacy_contact = "Example Ltd <privacy@example.com>"

    response = await harness.anonymous.get("/privacy")

    assert "Example Ltd &lt;privacy@example.com&gt;" in response.text


async def test_scanner_page_links_to_the_privacy_page(harness, vehicle):
    response = await harness.anonymous.get(f"/s/{vehicle['qrToken']}")

    assert 'href="/privacy"' in response.text
