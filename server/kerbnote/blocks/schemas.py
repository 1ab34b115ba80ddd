from datetime import datetime
from uuid import UUID

from kerbnote.alerts.enums import AlertCategory
from kerbnote.core.pagination import Page
from kerbnote.core.schemas import Schema


class Block(Schema):
    id: UUID
    vehicle_nickname: str
    category: AlertCategory
    created_at: datetime


class BlockPage(Page[Block]):
    pass
