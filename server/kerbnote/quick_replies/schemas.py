from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from kerbnote.core.fields import CLEAN_TEXT
from kerbnote.core.pagination import Page
from kerbnote.core.schemas import Schema

MAX_QUICK_REPLY_COUNT = 10


class QuickReplyInput(Schema):
    text: Annotated[str, StringConstraints(min_length=1, max_length=100), CLEAN_TEXT]


class QuickReply(Schema):
    id: UUID
    text: str
    order: int


class QuickReplyPage(Page[QuickReply]):
    pass


class QuickReplyOrder(Schema):
    ids: list[UUID] = Field(
        max_length=MAX_QUICK_REPLY_COUNT, description="Omitted replies follow, in their old order."
    )
