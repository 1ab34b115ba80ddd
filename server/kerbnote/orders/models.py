from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kerbnote.codes.models import Code
from kerbnote.core.i18n import Language
from kerbnote.shipping.models import Shipment
from kerbnote.stickers.artwork.design import Design
from kerbnote.stickers.artwork.palettes import StickerBackground
from kerbnote.stickers.artwork.templates import StickerTemplate
from kerbnote.vehicles.models import Vehicle


class StickerOrder(Shipment):
    """One custom sticker that carries its vehicle's own code."""

    __tablename__ = "sticker_orders"
    __table_args__ = (
        UniqueConstraint("user_id", "idempotency_key"),
        Index(None, "user_id", "created_at", "id"),
    )
    mail_namespace = "shipping.order"

    idempotency_key: Mapped[UUID]
    vehicle_id: Mapped[UUID] = mapped_column(
        ForeignKey("vehicles.id", ondelete="CASCADE"), index=True
    )
    code_id: Mapped[UUID] = mapped_column(ForeignKey("codes.id", ondelete="CASCADE"), index=True)
    template: Mapped[StickerTemplate]
    background: Mapped[StickerBackground]
    language: Mapped[Language]
    label: Mapped[str]

    vehicle: Mapped[Vehicle] = relationship(lazy="selectin")
    code: Mapped[Code] = relationship(lazy="selectin")

    @property
    def design(self) -> Design:
        return Design(self.template, self.background, self.language, self.label)
