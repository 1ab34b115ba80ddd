"""What the fulfilment address is told about an order."""

import asyncio
from enum import Enum
from io import BytesIO

from kerbnote.core.runtime import UnitOfWork
from kerbnote.core.settings import Settings
from kerbnote.mail.mailer import MailAttachment
from kerbnote.mail.outbox import enqueue_mail
from kerbnote.orders.models import StickerOrder
from kerbnote.shipping.addresses import format_address
from kerbnote.stickers.artwork.pdf import write_sticker_pdf
from kerbnote.stickers.artwork.templates import TEMPLATES
from kerbnote.stickers.printed_codes import build_printed_code


class FulfilmentNotice(Enum):
    NEW_ORDER = "new order"
    NEW_CODE = "new code, discard the earlier PDF and any print of it"
    NEW_ADDRESS = "new address"
    CANCELLED = "cancelled, do not print or ship"


def get_pdf_filename(order: StickerOrder) -> str:
    return f"order-{order.number}-{order.code.short_code}.pdf"


def render_order_pdf(settings: Settings, order: StickerOrder) -> bytes:
    output = BytesIO()
    code = build_printed_code(settings, order.code)
    write_sticker_pdf(output, design=order.design, codes=[code], title=f"Order {order.number}")
    return output.getvalue()


async def notify_fulfilment(uow: UnitOfWork, order: StickerOrder, notice: FulfilmentNotice) -> None:
    subject = f"Sticker order {order.number}: {notice.value}"
    text, attachment, account_id = f"{subject}.", None, None
    # A cancellation holds no personal data, so it is sent even after the account's deletion.
    if notice is not FulfilmentNotice.CANCELLED:
        account_id = order.user_id
        text += f"\n\n{_describe_order(uow.settings, order)}"
        pdf = await asyncio.to_thread(render_order_pdf, uow.settings, order)
        attachment = MailAttachment(get_pdf_filename(order), "application/pdf", pdf)
    enqueue_mail(
        uow,
        account_id=account_id,
        recipient=uow.settings.fulfilment_recipient,
        subject=subject,
        text=text,
        attachment=attachment,
    )


def _describe_order(settings: Settings, order: StickerOrder) -> str:
    template = TEMPLATES[order.template]
    return (
        f"Template: {order.template}, {template.width} x {template.height} mm\n"
        f"Background: {order.background}\n"
        f"Short code: {build_printed_code(settings, order.code).short_code}\n\n"
        f"Ship to:\n{format_address(order.address)}\n\n"
        f"Before printing: kerbnote orders mark printing {order.number}\n"
        f"After posting: kerbnote orders mark shipped {order.number} --tracking-number NUMBER"
    )
