from collections.abc import Iterable
from uuid import UUID

from kerbnote.core.events import Event, EventType, get_alert_topic, get_user_topic
from kerbnote.core.runtime import UnitOfWork


def publish_alert_event(
    uow: UnitOfWork,
    event_type: EventType,
    *,
    alert_id: UUID,
    vehicle_id: UUID,
    user_ids: Iterable[UUID],
) -> None:
    """Tell the users' apps and, for a change, the scanner's status page."""
    event: Event = {"type": event_type, "alertId": str(alert_id), "vehicleId": str(vehicle_id)}
    if event_type is EventType.ALERT_CHANGED:
        uow.publish_event(get_alert_topic(alert_id), event)
    for user_id in user_ids:
        uow.publish_event(get_user_topic(user_id), event)
