from datetime import timedelta

from sqlalchemy import func, select, update

from kerbnote.access.queries import vehicle_access
from kerbnote.alerts.enums import AlertStatus
from kerbnote.alerts.models import IS_NEW, Alert
from kerbnote.core.events import EventType, get_user_topic
from kerbnote.core.runtime import Runtime

ALERT_LIFETIME = timedelta(hours=24)
BATCH_SIZE = 1000


async def expire_alerts(runtime: Runtime) -> None:
    """Expire the alerts that nobody answered within `ALERT_LIFETIME`."""
    while True:
        async with runtime.open_unit_of_work() as uow:
            due_ids = (
                select(Alert.id)
                .where(IS_NEW, Alert.created_at <= uow.now - ALERT_LIFETIME)
                .order_by(Alert.created_at)
                .limit(BATCH_SIZE)
                .with_for_update(skip_locked=True, key_share=True)
                .correlate(None)
                .scalar_subquery()
            )
            expired = await uow.session.scalars(
                update(Alert)
                .where(Alert.id == func.any(func.array(due_ids)))
                .values(status=AlertStatus.EXPIRED, next_reminder_at=None)
                .returning(Alert.vehicle_id)
                .execution_options(synchronize_session=False)
            )
            vehicle_ids = expired.all()
            if not vehicle_ids:
                return
            viewer_ids = await uow.session.scalars(
                select(vehicle_access.c.user_id).where(vehicle_access.c.vehicle_id.in_(vehicle_ids))
            )
            for user_id in set(viewer_ids):
                uow.publish_event(get_user_topic(user_id), {"type": EventType.RESYNC})
