from enum import StrEnum, auto

from kerbnote.memberships.models import MembershipRole
from kerbnote.tiers.entitlements import Feature


class AccessRole(StrEnum):
    """A user's relationship to one vehicle, strongest first."""

    OWNER = auto()
    MANAGER = auto()
    RECIPIENT = auto()
    DRIVER = auto()

    @property
    def can_manage(self) -> bool:
        """Whether the role may edit, regenerate and block. Every role may answer alerts."""
        return self in (AccessRole.OWNER, AccessRole.MANAGER)


# A membership gives access only while its owner's tier includes this feature.
REQUIRED_FEATURES = {
    MembershipRole.RECIPIENT: Feature.RECIPIENTS,
    MembershipRole.DRIVER: Feature.FLEET,
    MembershipRole.MANAGER: Feature.FLEET,
}
