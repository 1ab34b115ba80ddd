"""Recognises a scanner again without storing its cookie or address."""

import secrets
from dataclasses import dataclass
from datetime import date, timedelta
from types import SimpleNamespace
from typing import Any
from uuid import UUID

from itsdangerous import BadSignature
from sqlalchemy import ColumnElement, LargeBinary, SQLColumnExpression, bindparam, select
from sqlalchemy.dialects.postgresql import insert
from starlette.requests import Request
from starlette.responses import Response

from kerbnote.core.client_address import get_client_address
from kerbnote.core.hashing import compute_digest, compute_secret_digest, create_signer
from kerbnote.core.runtime import Runtime, UnitOfWork
from kerbnote.core.settings import Settings
from kerbnote.scanner.models import DailySalt

COOKIE_NAME = "scanner"
COOKIE_LIFETIME = timedelta(days=365)
SIGNING_PURPOSE = "scanner_cookie"


@dataclass(frozen=True, slots=True)
class Visitor:
    """A request's raw identifiers. They stay in memory."""

    cookie_id: str | None
    address: str
    # Today's and yesterday's, so that a rolling limit continues across midnight.
    salts: tuple[bytes, ...]


@dataclass(frozen=True, slots=True)
class ScannerIdentity:
    """A visitor's hashes for one vehicle."""

    scanner_hash: bytes
    previous_scanner_hash: bytes
    address_hash: bytes
    previous_address_hash: bytes
    # Stable across days and networks. Null without a cookie.
    scanner_key: bytes | None

    def to_dict(self) -> dict[str, Any]:
        return {name: getattr(self, name) for name in ScannerIdentity.__slots__}

    def to_parameters(self) -> dict[str, bytes | None]:
        return {f"identity_{name}": value for name, value in self.to_dict().items()}

    def is_same_scanner(self, earlier: "ScannerIdentity") -> bool:
        has_same_key = self.scanner_key is not None and self.scanner_key == earlier.scanner_key
        return has_same_key or earlier.scanner_hash in (
            self.scanner_hash,
            self.previous_scanner_hash,
        )

    def is_same_address(self, earlier: "ScannerIdentity") -> bool:
        return earlier.address_hash in (self.address_hash, self.previous_address_hash)


_BOUND_IDENTITY = SimpleNamespace(
    **{name: bindparam(f"identity_{name}", type_=LargeBinary) for name in ScannerIdentity.__slots__}
)


def match_scanner(
    hash_column: SQLColumnExpression[bytes | None],
    key_column: SQLColumnExpression[bytes | None],
    identity: Any = _BOUND_IDENTITY,
) -> ColumnElement[bool]:
    """Match the rows of one scanner.

    `identity` has a column for each field of `ScannerIdentity`. By default these are the
    parameters from `ScannerIdentity.to_parameters()`.
    """
    has_same_key: ColumnElement[bool] = key_column == identity.scanner_key
    return hash_column.in_([identity.scanner_hash, identity.previous_scanner_hash]) | has_same_key


def create_cookie(settings: Settings) -> tuple[str, str]:
    """Return a new cookie ID and its signed cookie value."""
    cookie_id = secrets.token_urlsafe(16)
    return cookie_id, create_signer(settings, SIGNING_PURPOSE).sign(cookie_id).decode()


def set_cookie(response: Response, settings: Settings, cookie_value: str) -> None:
    response.set_cookie(
        COOKIE_NAME,
        cookie_value,
        max_age=int(COOKIE_LIFETIME.total_seconds()),
        path="/s",
        secure=settings.public_url.startswith("https:"),
        httponly=True,
        samesite="lax",
    )


async def read_visitor(runtime: Runtime, request: Request) -> Visitor:
    try:
        cookie = request.cookies.get(COOKIE_NAME, "")
        cookie_id = create_signer(runtime.settings, SIGNING_PURPOSE).unsign(cookie).decode()
    except BadSignature:
        cookie_id = None
    return Visitor(cookie_id, get_client_address(request), await _get_salts(runtime))


def identify_scanner(
    settings: Settings, visitor: Visitor, *, owner_id: UUID, vehicle_id: UUID
) -> ScannerIdentity:
    """Hash per owner or vehicle, so that stored rows cannot trace a person between owners."""
    cookie_id, address = visitor.cookie_id, visitor.address
    scanner_hashes = [compute_digest(salt, owner_id, cookie_id, address) for salt in visitor.salts]
    address_hashes = [compute_digest(salt, vehicle_id, address) for salt in visitor.salts]
    key = compute_secret_digest(settings, "scanner_key", owner_id, cookie_id) if cookie_id else None
    return ScannerIdentity(
        scanner_hashes[0], scanner_hashes[-1], address_hashes[0], address_hashes[-1], key
    )


async def _get_salts(runtime: Runtime) -> tuple[bytes, ...]:
    today = runtime.services.clock.now().date()
    salts = runtime.salts_by_day.get(today)
    if salts is None:
        async with runtime.open_unit_of_work() as uow:
            salts = await _load_salts(uow, today)
        runtime.salts_by_day = {today: salts}
    return salts


async def _load_salts(uow: UnitOfWork, today: date) -> tuple[bytes, ...]:
    await uow.session.execute(
        insert(DailySalt).values(day=today, salt=secrets.token_bytes(32)).on_conflict_do_nothing()
    )
    salts = await uow.session.scalars(
        select(DailySalt.salt)
        .where(DailySalt.day.between(today - timedelta(days=1), today))
        .order_by(DailySalt.day.desc())
    )
    return tuple(salts)
