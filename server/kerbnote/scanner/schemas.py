from datetime import datetime
from typing import Annotated

from pydantic import StringConstraints

from kerbnote.alerts.enums import AlertCategory
from kerbnote.core.schemas import Schema


class Submission(Schema):
    category: AlertCategory
    submission_id: Annotated[str, StringConstraints(pattern=r"^[\w.-]{1,64}$")]


class Progress(Schema):
    """All that a scanner learns about the answer to an alert."""

    version: str
    seen_at: datetime | None
    auto_reply: str | None
    reply: str | None
