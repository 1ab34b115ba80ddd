"""The product IDs, which are the same in both stores."""

from kerbnote.tiers.entitlements import Tier


def get_product_id(tier: Tier) -> str:
    return f"kerbnote_{tier}_monthly"


TIERS_BY_PRODUCT_ID = {get_product_id(tier): tier for tier in Tier if tier is not Tier.FREE}
