from collections.abc import Mapping
from dataclasses import dataclass

from kerbnote.billing.stores.base import Store
from kerbnote.core.clock import Clock
from kerbnote.mail.mailer import Mailer
from kerbnote.push.gateway import PushGateway


@dataclass(frozen=True, kw_only=True)
class Services:
    """Everything outside the process and its database, handed in by the entry point."""

    clock: Clock
    push_gateway: PushGateway
    mailer: Mailer
    # Keyed by `billingProvider`.
    stores: Mapping[str, Store]
