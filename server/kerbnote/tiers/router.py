from fastapi import APIRouter

from kerbnote.tiers.entitlements import Tier
from kerbnote.tiers.schemas import Entitlements, Plan, PlanPage

router = APIRouter(tags=["plans"])


@router.get("/plans")
async def list_plans() -> PlanPage:
    """List the tiers in ascending order."""
    plans = [Plan(tier=tier, entitlements=Entitlements.from_tier(tier)) for tier in Tier]
    return PlanPage(items=plans)
