"""Reads an owner's alerts by status and category, at a cost that is independent of their number."""

from typing import Any
from uuid import UUID

from sqlalchemy import BindParameter, Select, TableValuedAlias, Text, func, literal, select, true
from sqlalchemy.dialects.postgresql import ARRAY

from kerbnote.alerts.enums import AlertCategory, AlertStatus
from kerbnote.alerts.models import Alert

StatusAndCategory = tuple[AlertStatus, AlertCategory]


def select_per_pair(
    alerts: Select[*tuple[Any, ...]],
    owner_id: UUID | BindParameter[UUID],
    pairs: list[StatusAndCategory],
    limit: int | BindParameter[int],
) -> Select[*tuple[Any, ...]]:
    """Read up to `limit` rows for each pair from `ix_alerts_fleet_feed`.

    One short index scan a pair costs the same whether a filter matches every alert or none.
    """
    pair = unnest_pairs(pairs)
    pair_alerts = (
        alerts.where(Alert.owner_id == owner_id, ~Alert.is_hidden)
        .where(Alert.status == pair.c.status, Alert.category == pair.c.category)
        .limit(limit)
        .lateral()
    )
    return select(pair_alerts).join_from(pair, pair_alerts, true())


def unnest_pairs(pairs: list[StatusAndCategory]) -> TableValuedAlias:
    statuses = literal([status for status, _ in pairs], ARRAY(Text))
    categories = literal([category for _, category in pairs], ARRAY(Text))
    return func.unnest(statuses, categories).table_valued("status", "category").render_derived()
