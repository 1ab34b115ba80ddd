import pytest
from sqlalchemy import func, select

from kerbnote.codes.models import Code
from tests.support.stickers import decode_pdf, read_csv


async def count_codes(harness):
    return (await harness.execute(select(func.count(Code.id)))).scalar_one()


async def test_each_page_decodes_to_its_manifest_row(run_command, tmp_path):
    await run_command("stickers", "generate", "spring", "--count", 30, "--template", "strip")

    rows = read_csv(tmp_path / "spring.csv")
    assert [row["page"] for row in rows] == [str(page) for page in range(1, 31)]
    assert decode_pdf(tmp_path / "spring.pdf") == [row["url"] for row in rows]


async def test_generated_sticker_can_be_linked(run_command, tmp_path, owner, vehicle):
    await run_command("stickers", "generate", "spring", "--count", 1)
    [row] = read_csv(tmp_path / "spring.csv")

    body = {"stickerCode": row["short_code"], "vehicleId": vehicle["id"]}

    assert (await owner.post("/stickers/link", json=body)).status_code == 200


async def test_progress_is_shown(run_command):
    result = await run_command("stickers", "generate", "spring", "--count", 1)

    assert "100%" in result.output


@pytest.mark.parametrize(
    ("directory", "expected"), [(".", "spring.pdf already exists"), ("b", "batch=spring already")]
)
async def test_existing_batch_is_never_replaced(harness, run_command, directory, expected):
    await run_command("stickers", "generate", "spring", "--count", 1)

    result = await run_command(
        "stickers", "generate", "spring", "--count", 1, "--output-directory", directory
    )

    assert (result.exit_code, await count_codes(harness)) == (1, 1)
    assert expected in result.output


@pytest.mark.parametrize(
    ("arguments", "expected"),
    [
        (["spring", "--count", 10_001], "10000"),
        (["spring 2027", "--count", 1], "letters, digits"),
        (["spring", "--count", 1, "--label", "x" * 25], "length=25 is above 24"),
        (["spring", "--count", 1, "--label", "🚗"], "U+1F697 AUTOMOBILE"),
    ],
)
async def test_refused_batch_leaves_no_code_and_no_file(
    harness, run_command, tmp_path, arguments, expected
):
    result = await run_command("stickers", "generate", *arguments)

    assert result.exit_code != 0
    assert expected in result.output
    assert (await count_codes(harness), list(tmp_path.iterdir())) == (0, [])
