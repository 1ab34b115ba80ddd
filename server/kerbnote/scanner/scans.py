"""Records the page views that count as scans."""

import re
from dataclasses import replace
from datetime import timedelta

from sqlalchemy import DateTime, LargeBinary, Uuid, bindparam, exists, false, insert, select
from starlette.requests import Request

from kerbnote.blocks.models import Block
from kerbnote.core.runtime import UnitOfWork
from kerbnote.scanner.identity import Visitor, identify_scanner, match_scanner
from kerbnote.scanner.models import ScanEvent
from kerbnote.scanner.targets import Target

RELOAD_WINDOW = timedelta(minutes=10)

# Cubot is a phone brand. Signal's link previews use WhatsApp's user agent.
_BOT_USER_AGENT = re.compile(
    r"(?<!cu)bot\b|crawler|spider|preview|facebookexternalhit|^whatsapp|https?://", re.IGNORECASE
)

_vehicle_id = bindparam("scan_vehicle_id", type_=Uuid)
_candidate_scans = (
    select(ScanEvent.vehicle_id, ScanEvent.at)
    .where(match_scanner(ScanEvent.scanner_hash, ScanEvent.scanner_key))
    .cte("candidate_scans")
    # Prevents a plan that reads all of a busy vehicle's scans through its own index.
    .prefix_with("MATERIALIZED")
)
_is_reload = exists().where(
    _candidate_scans.c.vehicle_id == _vehicle_id, _candidate_scans.c.at > bindparam("window_start")
)
_is_blocked = exists().where(
    Block.owner_id == bindparam("owner_id"), match_scanner(Block.scanner_hash, Block.scanner_key)
)
_INSERT_SCAN = insert(ScanEvent).from_select(
    ["vehicle_id", "at", "scanner_hash", "scanner_key", "sent_alert"],
    select(
        _vehicle_id,
        bindparam("now", type_=DateTime(timezone=True)),
        bindparam("identity_scanner_hash", type_=LargeBinary),
        bindparam("identity_scanner_key", type_=LargeBinary),
        false(),
    ).where(~_is_reload, ~_is_blocked),
)


def is_person_viewing(request: Request) -> bool:
    return request.method == "GET" and not _BOT_USER_AGENT.search(
        request.headers.get("user-agent", "")
    )


async def record_scan(uow: UnitOfWork, *, target: Target, visitor: Visitor, cookie_id: str) -> None:
    """Add a scan unless it is a reload or the scanner is blocked.

    On a first visit, `cookie_id` is the one being issued. The row then holds the cookieless hash
    and that cookie's key, so a reload matches whether or not the browser keeps the cookie.
    """
    scope = {"owner_id": target.owner_id, "vehicle_id": target.vehicle_id}
    identity = identify_scanner(uow.settings, visitor, **scope)
    if visitor.cookie_id is None:
        returning = identify_scanner(uow.settings, replace(visitor, cookie_id=cookie_id), **scope)
        identity = replace(identity, scanner_key=returning.scanner_key)
    parameters = {
        **identity.to_parameters(),
        "scan_vehicle_id": target.vehicle_id,
        "owner_id": target.owner_id,
        "now": uow.now,
        "window_start": uow.now - RELOAD_WINDOW,
    }
    connection = await uow.session.connection()
    await connection.execute(_INSERT_SCAN, parameters)
