from typing import Self

from kerbnote.core.pagination import Page
from kerbnote.core.schemas import Schema
from kerbnote.tiers.entitlements import VEHICLE_LIMITS, Feature, Tier, has_feature


class Entitlements(Schema):
    vehicle_limit: int | None
    sticker_orders: bool
    auto_reply: bool
    quiet_hours: bool
    scent_gift: bool
    custom_replies: bool
    category_filter: bool
    emergency_note: bool
    recipients: bool
    analytics: bool
    page_themes: bool
    fleet: bool

    @classmethod
    def from_tier(cls, tier: Tier) -> Self:
        features = {feature.value: has_feature(tier, feature) for feature in Feature}
        return cls(vehicle_limit=VEHICLE_LIMITS[tier], **features)


class Plan(Schema):
    tier: Tier
    entitlements: Entitlements


class PlanPage(Page[Plan]):
    pass
