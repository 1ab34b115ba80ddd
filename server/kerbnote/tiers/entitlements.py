"""The one table of what each tier includes."""

from enum import StrEnum, auto

from kerbnote.core.errors import ApiError, ErrorCode


class Tier(StrEnum):
    """In ascending order: each tier includes everything in the tiers before it."""

    FREE = auto()
    PREMIUM = auto()
    ULTIMATE = auto()
    BUSINESS = auto()


class Feature(StrEnum):
    STICKER_ORDERS = auto()
    AUTO_REPLY = auto()
    QUIET_HOURS = auto()
    SCENT_GIFT = auto()
    CUSTOM_REPLIES = auto()
    CATEGORY_FILTER = auto()
    EMERGENCY_NOTE = auto()
    RECIPIENTS = auto()
    ANALYTICS = auto()
    PAGE_THEMES = auto()
    FLEET = auto()


# None means unlimited.
VEHICLE_LIMITS: dict[Tier, int | None] = {
    Tier.FREE: 1,
    Tier.PREMIUM: 3,
    Tier.ULTIMATE: 10,
    Tier.BUSINESS: None,
}

MINIMUM_TIERS = {
    Feature.STICKER_ORDERS: Tier.PREMIUM,
    Feature.AUTO_REPLY: Tier.PREMIUM,
    Feature.QUIET_HOURS: Tier.PREMIUM,
    Feature.SCENT_GIFT: Tier.PREMIUM,
    Feature.CUSTOM_REPLIES: Tier.ULTIMATE,
    Feature.CATEGORY_FILTER: Tier.ULTIMATE,
    Feature.EMERGENCY_NOTE: Tier.ULTIMATE,
    Feature.RECIPIENTS: Tier.ULTIMATE,
    Feature.ANALYTICS: Tier.ULTIMATE,
    Feature.PAGE_THEMES: Tier.ULTIMATE,
    Feature.FLEET: Tier.BUSINESS,
}

TIER_RANKS = {tier: rank for rank, tier in enumerate(Tier)}


def has_feature(tier: Tier, feature: Feature) -> bool:
    return TIER_RANKS[tier] >= TIER_RANKS[MINIMUM_TIERS[feature]]


def list_tiers_with(feature: Feature) -> list[Tier]:
    return [tier for tier in Tier if has_feature(tier, feature)]


def require_feature(tier: Tier, feature: Feature) -> None:
    if not has_feature(tier, feature):
        required_tier = MINIMUM_TIERS[feature]
        raise ApiError(
            ErrorCode.FEATURE_LOCKED,
            f"feature={feature} requires tier={required_tier}; the account has tier={tier}",
            {"feature": feature, "requiredTier": required_tier},
        )
