import pytest

from tests.support.stickers import ADDRESS, decode_pdf, place_order, read_csv


@pytest.fixture
async def order(owner, vehicle):
    return await place_order(owner, vehicle)


async def get_status(account, order):
    return (await account.get_json(f"/orders/{order['id']}"))["status"]


async def test_list_shows_unshipped_orders_by_default(run_command, owner, vehicle, order):
    open_order = await place_order(owner, vehicle, address={**ADDRESS, "name": "[red]Sam :car:"})
    await run_command("orders", "mark", "shipped", order["number"])

    _header, row = (await run_command("orders", "list")).output.splitlines()

    assert row.split()[:2] == [str(open_order["number"]), "paid"]
    assert "[red]Sam :car:" in row


async def test_list_filters_by_status(run_command, order):
    result = await run_command("orders", "list", "--status", "shipped")

    assert result.output == "No orders match.\n"


async def test_export_writes_each_orders_pdf(run_command, tmp_path, vehicle, order):
    await run_command("orders", "export", "--output-directory", "today")

    [row] = read_csv(tmp_path / "today" / "orders.csv")
    assert (row["number"], row["postal_code"]) == (str(order["number"]), "BS1 4DJ")
    assert decode_pdf(tmp_path / "today" / row["pdf"]) == [vehicle["qrUrl"]]


async def test_exported_cells_cannot_run_as_formulas(run_command, tmp_path, owner, vehicle):
    await place_order(owner, vehicle, label="=1+1", address={**ADDRESS, "name": "@SUM(A1)"})

    await run_command("orders", "export", "--output-directory", ".")

    [row] = read_csv(tmp_path / "orders.csv")
    assert (row["label"], row["name"], row["postal_label"][:2]) == ("'=1+1", "'@SUM(A1)", "'@")


async def test_shipping_records_and_mails_the_tracking_number(harness, run_command, owner, order):
    tracking_options = ["--carrier", "Royal Mail", "--tracking-number", "AB123"]

    await run_command("orders", "mark", "shipped", order["number"], *tracking_options)

    assert (await owner.get_json(f"/orders/{order['id']}"))["trackingNumber"] == "AB123"
    texts = "".join(message.text for message in await harness.list_mail(owner.email))
    assert "Tracking number: Royal Mail AB123" in texts


async def test_tracking_number_can_be_corrected(run_command, owner, order):
    for number in ("AB123", "AB124"):
        await run_command("orders", "mark", "shipped", order["number"], "--tracking-number", number)

    assert (await owner.get_json(f"/orders/{order['id']}"))["trackingNumber"] == "AB124"


async def test_one_tracking_number_is_refused_for_several_orders(run_command):
    result = await run_command("orders", "mark", "shipped", 1, 2, "--tracking-number", "AB123")

    assert "needs exactly one number" in result.output


async def test_cancelled_order_stops_the_whole_command(run_command, owner, vehicle, order):
    cancelled_order = await place_order(owner, vehicle)
    await owner.post_json(f"/orders/{cancelled_order['id']}/cancel")

    result = await run_command(
        "orders", "mark", "printing", order["number"], cancelled_order["number"]
    )

    assert f"number={cancelled_order['number']} has status=cancelled" in result.output
    assert (result.exit_code, await get_status(owner, order)) == (1, "paid")


async def test_shipped_order_cannot_be_cancelled(run_command, owner, order):
    await run_command("orders", "mark", "shipped", order["number"])

    result = await run_command("orders", "mark", "cancelled", order["number"])

    assert (result.exit_code, await get_status(owner, order)) == (1, "shipped")


async def test_unknown_number_is_named(run_command):
    assert "number=7 was not found" in (await run_command("gifts", "mark", "shipped", 7)).output


async def test_gift_is_exported_and_shipped(run_command, tmp_path, owner):
    await owner.patch_json("/gift", address=ADDRESS)

    await run_command("gifts", "export", "--output-directory", ".")
    [row] = read_csv(tmp_path / "gifts.csv")
    await run_command("gifts", "mark", "shipped", row["number"])

    assert row["line1"] == "12 Mill Lane"
    assert (await owner.get_json("/gift"))["status"] == "shipped"
