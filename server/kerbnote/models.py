"""Imports every model, so that `metadata` describes the whole schema."""

from importlib import import_module

from kerbnote.core.database import Base

MODEL_MODULES = (
    "accounts.models",
    "alerts.models",
    "auth.models",
    "billing.models",
    "blocks.models",
    "codes.models",
    "core.throttle",
    "devices.models",
    "fleet.models",
    "gifts.models",
    "mail.models",
    "memberships.models",
    "orders.models",
    "preferences.models",
    "push.models",
    "quick_replies.models",
    "scanner.models",
    "shipping.models",
    "vehicles.models",
)

for module_name in MODEL_MODULES:
    import_module(f"kerbnote.{module_name}")

metadata = Base.metadata
