import csv
from uuid import uuid4

import pypdfium2
import zxingcpp

from kerbnote.codes.service import create_codes
from kerbnote.fulfilment.service import mark_shipments
from kerbnote.orders.models import StickerOrder
from kerbnote.shipping.schemas import ShipmentStatus

FULFILMENT_EMAIL = "fulfilment@example.com"
ADDRESS = {
    "name": "Alex Morgan",
    "line1": "12 Mill Lane",
    "line2": "",
    "city": "Bristol",
    "region": "",
    "postalCode": "BS1 4DJ",
    "country": "GB",
}


async def create_sticker(harness, short_code=None):
    async with harness.runtime.open_unit_of_work() as uow:
        [code] = await create_codes(uow, vehicle_ids=[None], batch="test")
        code.short_code = short_code or code.short_code
    return code


def build_order(vehicle, *, address=ADDRESS, **design):
    return {
        "idempotencyKey": str(uuid4()),
        "vehicleId": vehicle["id"],
        "design": {"template": "classic", "background": "blue", **design},
        "address": address,
    }


async def place_order(account, vehicle, **options):
    return await account.post_json("/orders", **build_order(vehicle, **options))


async def mark_shipment(harness, shipment, status, model=StickerOrder, **tracking):
    async with harness.runtime.open_unit_of_work() as uow:
        await mark_shipments(
            uow, model, numbers=[shipment["number"]], status=ShipmentStatus(status), **tracking
        )


def decode_pdf(pdf):
    """Return the text of the QR code on each page."""
    images = (page.render(scale=2).to_pil() for page in pypdfium2.PdfDocument(pdf))
    return [barcode.text for image in images for barcode in zxingcpp.read_barcodes(image)]


def get_refusal(response):
    return response.status_code, response.json()["code"]


def read_csv(path):
    with path.open(encoding="utf-8-sig", newline="") as file:
        return list(csv.DictReader(file))
