from collections import Counter
from datetime import datetime, time, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import DateTime, func, literal, select
from sqlalchemy.dialects.postgresql import ARRAY

from kerbnote.access.service import VehicleGrant
from kerbnote.alerts.enums import AlertCategory
from kerbnote.alerts.models import Alert
from kerbnote.analytics.schemas import Analytics, CategoryCount, DayCount
from kerbnote.core.runtime import UnitOfWork
from kerbnote.preferences.service import get_preferences
from kerbnote.scanner.models import ScanEvent
from kerbnote.tiers.entitlements import Feature, require_feature

DAY_COUNT = 30


async def compute_analytics(uow: UnitOfWork, *, grant: VehicleGrant) -> Analytics:
    require_feature(grant.owner.tier, Feature.ANALYTICS)
    timezone = ZoneInfo((await get_preferences(uow, user=grant.owner)).timezone)
    today = uow.now.astimezone(timezone).date()
    dates = [today - timedelta(days=age) for age in reversed(range(DAY_COUNT))]
    day_starts = [datetime.combine(date, time.min, timezone) for date in dates]
    # width_bucket numbers the days from 1, without a time zone conversion for each row.
    thresholds = literal(day_starts, ARRAY(DateTime(timezone=True)))

    scan_rows = await uow.session.execute(
        select(func.width_bucket(ScanEvent.at, thresholds).label("day_number"), func.count())
        .where(ScanEvent.vehicle_id == grant.vehicle.id, ScanEvent.at >= day_starts[0])
        .group_by("day_number")
    )
    alert_rows = await uow.session.execute(
        select(
            func.width_bucket(Alert.created_at, thresholds).label("day_number"),
            Alert.category,
            func.count(),
        )
        .where(
            Alert.vehicle_id == grant.vehicle.id,
            Alert.created_at >= day_starts[0],
            ~Alert.is_hidden,
            ~Alert.is_test,
        )
        .group_by("day_number", Alert.category)
        .order_by(Alert.category)
    )
    scans_by_day = Counter[int](dict(scan_rows.all()))
    alerts_by_day = Counter[int]()
    alerts_by_category = Counter[AlertCategory]()
    for day_number, category, count in alert_rows:
        alerts_by_day[day_number] += count
        alerts_by_category[category] += count

    return Analytics(
        timezone=timezone.key,
        scan_count=scans_by_day.total(),
        alert_count=alerts_by_day.total(),
        days=[
            DayCount(date=date, scan_count=scans_by_day[number], alert_count=alerts_by_day[number])
            for number, date in enumerate(dates, start=1)
        ],
        categories=[
            CategoryCount(category=category, alert_count=count)
            for category, count in alerts_by_category.most_common()
        ],
    )
