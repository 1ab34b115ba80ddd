from kerbnote.accounts.router import router as accounts_router
from kerbnote.alerts.router import router as alerts_router
from kerbnote.analytics.router import router as analytics_router
from kerbnote.auth.router import router as auth_router
from kerbnote.auth.security_router import router as security_router
from kerbnote.billing.router import router as billing_router
from kerbnote.blocks.router import router as blocks_router
from kerbnote.devices.router import router as devices_router
from kerbnote.fleet.files_router import IMPORT_PATH, MAX_IMPORT_BODY_BYTES
from kerbnote.fleet.files_router import router as fleet_files_router
from kerbnote.fleet.router import router as fleet_router
from kerbnote.gifts.router import router as gifts_router
from kerbnote.health.router import router as health_router
from kerbnote.live.router import router as live_router
from kerbnote.memberships.router import router as memberships_router
from kerbnote.observability.router import router as metrics_router
from kerbnote.orders.router import router as orders_router
from kerbnote.page_themes.router import router as page_themes_router
from kerbnote.preferences.router import router as preferences_router
from kerbnote.privacy.router import router as privacy_router
from kerbnote.quick_replies.router import router as quick_replies_router
from kerbnote.recipients.router import router as recipients_router
from kerbnote.scanner.router import router as scanner_router
from kerbnote.shipping.router import router as shipping_router
from kerbnote.stickers.router import router as stickers_router
from kerbnote.tiers.router import router as tiers_router
from kerbnote.vehicles.router import router as vehicles_router

# Routes are matched in order, so the busiest come first.
ROUTERS = (
    scanner_router,
    alerts_router,
    live_router,
    accounts_router,
    analytics_router,
    auth_router,
    billing_router,
    blocks_router,
    devices_router,
    gifts_router,
    fleet_router,
    fleet_files_router,
    health_router,
    metrics_router,
    memberships_router,
    page_themes_router,
    orders_router,
    preferences_router,
    privacy_router,
    security_router,
    quick_replies_router,
    recipients_router,
    shipping_router,
    stickers_router,
    tiers_router,
    vehicles_router,
)

# Paths that accept more than the default body size.
MAX_BODY_BYTES_BY_PATH: dict[str, int] = {IMPORT_PATH: MAX_IMPORT_BODY_BYTES}
