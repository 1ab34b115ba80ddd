"""A passer-by's alert, from the scanned token to the committed row."""

from uuid import UUID

from sqlalchemy import bindparam, exists, func, select

from kerbnote.alerts.creation import NewAlert, create_alert
from kerbnote.alerts.enums import AlertCategory
from kerbnote.alerts.limits import (
    REPEATED_FLAG_ALERT_COUNT,
    REPEATED_FLAG_WINDOW,
    check_sending_limits,
)
from kerbnote.alerts.models import Alert
from kerbnote.blocks.models import Block
from kerbnote.core.database import inline_enum
from kerbnote.core.errors import ApiError, ErrorCode
from kerbnote.core.hashing import compute_secret_digest
from kerbnote.core.runtime import UnitOfWork
from kerbnote.scanner.identity import Visitor, identify_scanner, match_address, match_scanner
from kerbnote.scanner.targets import resolve_target

_is_same_address = match_address(Alert.address_hash)
_is_same_urgency = (Alert.category == inline_enum(AlertCategory.EMERGENCY)) == bindparam(
    "is_emergency"
)
_is_same_scanner = match_scanner(Alert.scanner_hash, Alert.scanner_key)

# A matching scanner_hash implies a matching address_hash, so two indexes find every row.
_candidates = (
    select(
        Alert.vehicle_id,
        Alert.created_at,
        _is_same_scanner.label("is_same_scanner"),
        (_is_same_address & _is_same_urgency).label("counts_for_address"),
    )
    .where(_is_same_address | (Alert.scanner_key == bindparam("identity_scanner_key")))
    .cte("candidates")
    # Prevents a plan that reads all of a busy vehicle's alerts through its own index.
    .prefix_with("MATERIALIZED")
)
_SELECT_HISTORY = select(
    func.array_agg(_candidates.c.created_at).filter(_candidates.c.is_same_scanner).label("scanner"),
    func.array_agg(_candidates.c.created_at)
    .filter(_candidates.c.counts_for_address)
    .label("address"),
    exists().where(Alert.id == bindparam("alert_id")).label("is_duplicate"),
    exists()
    .where(
        Block.owner_id == bindparam("owner_id"),
        match_scanner(Block.scanner_hash, Block.scanner_key),
    )
    .label("is_blocked"),
).where(
    _candidates.c.vehicle_id == bindparam("vehicle_id"),
    _candidates.c.created_at > bindparam("window_start"),
)


async def submit_alert(
    uow: UnitOfWork, *, qr_token: str, category: AlertCategory, submission_id: str, visitor: Visitor
) -> UUID:
    """Store the alert with its pushes and return its ID. A repeated `submission_id` adds nothing.

    Raises `InactiveCodeError`, `RateLimitError`, or `ApiError` for a muted category.
    """
    # The history is read in a later statement than the lock, so it sees the previous holder's row.
    target = await resolve_target(uow, qr_token, lock_vehicle=True)
    digest = compute_secret_digest(uow.settings, "alert_id", target.vehicle_id, submission_id)
    alert_id = UUID(bytes=digest, version=4)
    identity = identify_scanner(
        uow.settings, visitor, owner_id=target.owner_id, vehicle_id=target.vehicle_id
    )
    parameters = {
        **identity.to_parameters(),
        "alert_id": alert_id,
        "owner_id": target.owner_id,
        "vehicle_id": target.vehicle_id,
        "is_emergency": category is AlertCategory.EMERGENCY,
        "window_start": uow.now - REPEATED_FLAG_WINDOW,
    }
    connection = await uow.session.connection()
    history = (await connection.execute(_SELECT_HISTORY, parameters)).one()
    if history.is_duplicate:
        return alert_id
    if category not in target.categories:
        raise ApiError(ErrorCode.CATEGORY_MUTED, f"category={category} is muted for this vehicle")
    scanner_times = history.scanner or []
    check_sending_limits(
        scanner_times=scanner_times, address_times=history.address or [], now=uow.now
    )

    alert = NewAlert(
        id=alert_id,
        vehicle_id=target.vehicle_id,
        owner_id=target.owner_id,
        category=category,
        repeated_flag=len(scanner_times) + 1 >= REPEATED_FLAG_ALERT_COUNT,
        is_hidden=history.is_blocked,
        auto_reply_preset=target.auto_reply_preset,
        auto_reply_text=target.auto_reply_text,
    )
    await create_alert(uow, alert, identity)
    return alert_id
