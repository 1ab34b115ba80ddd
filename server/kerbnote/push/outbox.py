from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from kerbnote.core.row_parameter import RowParameter
from kerbnote.push.models import PushDelivery, PushKind, PushState


class NewDelivery(NamedTuple):
    alert_id: UUID
    user_id: UUID
    device_id: str
    kind: PushKind
    send_at: datetime
    state: PushState = PushState.PENDING
    reminder_index: int = 0


NEW_DELIVERIES = RowParameter.from_model("new_deliveries", PushDelivery, NewDelivery._fields)
INSERT_DELIVERIES = NEW_DELIVERIES.build_insert(PushDelivery)
