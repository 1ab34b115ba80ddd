import pytest

from tests.support.stickers import ADDRESS


@pytest.fixture
async def owner(harness):
    return await harness.create_account(tier="premium")


def save_address(account, **fields):
    return account.patch("/gift", json={"address": {**ADDRESS, **fields}})


@pytest.mark.parametrize(
    ("country", "typed", "expected"),
    [
        ("GB", "sw1a1aa", "SW1A 1AA"),
        ("GB", " m1  1ae ", "M1 1AE"),
        ("NL", "1234ab", "1234 AB"),
        ("PL", "00950", "00-950"),
        ("SE", "SE-114 55", "11455"),
        ("IE", "", ""),
    ],
)
async def test_postal_code_is_stored_as_its_country_writes_it(owner, country, typed, expected):
    response = await save_address(owner, country=country, postalCode=typed)

    assert response.json()["address"]["postalCode"] == expected


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        (
            {"postalCode": "12345"},
            {"field": "postalCode", "reason": "invalid", "example": "EC1Y 8SY"},
        ),
        ({"postalCode": ""}, {"field": "postalCode", "reason": "required"}),
        ({"country": "US", "postalCode": "95014"}, {"field": "region", "reason": "required"}),
        ({"region": "Avon"}, {"field": "region", "reason": "unused"}),
        ({"country": "EU"}, {"field": "country", "reason": "invalid"}),
    ],
)
async def test_refusal_names_the_field_and_the_reason(owner, fields, expected):
    body = (await save_address(owner, **fields)).json()

    assert (body["code"], body["details"]) == ("address_invalid", expected)


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        (
            {"country": "DE", "city": "Köln", "postalCode": "50667", "line2": "c/o Müller"},
            "c/o Müller\n50667 KÖLN\nGermany",
        ),
        (
            {"country": "US", "city": "Austin", "region": "TX", "postalCode": "78701-1234"},
            "AUSTIN, TX 78701-1234\nUnited States",
        ),
        (
            {"country": "AE", "city": "", "region": "دبي", "postalCode": ""},
            "دبي\nUnited Arab Emirates",
        ),
    ],
)
async def test_address_is_laid_out_for_its_country(owner, fields, expected):
    body = (await save_address(owner, **fields)).json()

    assert body["formattedAddress"] == f"Alex Morgan\n12 Mill Lane\n{expected}"


async def test_check_formats_an_address_without_storing_it(owner):
    body = await owner.post_json("/addresses/check", **{**ADDRESS, "postalCode": "bs14dj"})

    assert "\nBS1 4DJ\n" in body["formattedAddress"]
    assert (await owner.get_json("/shipping-options"))["lastAddress"] is None


async def test_check_refuses_an_anonymous_request(harness):
    assert (await harness.anonymous.post("/addresses/check", json=ADDRESS)).status_code == 401


async def test_line_above_60_characters_is_refused(owner):
    body = (await save_address(owner, line1="x" * 61)).json()

    assert body["details"]["fields"][0]["field"] == "address.line1"


async def test_countries_are_named_and_sorted_in_the_requested_language(owner):
    countries = (await owner.get_json("/shipping-options", language="de"))["countries"]

    names = [country["name"] for country in countries]
    assert names.index("Norwegen") < names.index("Österreich") < names.index("Polen")
