"""Add the fleet feed's index and the fleet owner's emergency opt-in"""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.add_column(
        "fleets",
        sa.Column(
            "notify_unanswered_emergencies", sa.Boolean(), server_default=sa.false(), nullable=False
        ),
    )
    op.create_index(
        "ix_alerts_fleet_feed",
        "alerts",
        ["owner_id", "status", "category", "created_at", "id"],
        postgresql_where=sa.text("NOT is_hidden"),
    )


def downgrade() -> None:
    op.drop_index("ix_alerts_fleet_feed", table_name="alerts")
    op.drop_column("fleets", "notify_unanswered_emergencies")
