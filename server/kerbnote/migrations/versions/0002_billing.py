"""Create the billing schema"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "subscriptions",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("user_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="SET NULL"), index=True),
        sa.Column("billing_provider", sa.Text(), nullable=False),
        sa.Column("store_subscription_id", sa.Text(), nullable=False),
        sa.Column("receipt", sa.Text(), nullable=False),
        sa.Column("tier", sa.String(32), nullable=False),
        sa.Column("renewal_tier", sa.String(32)),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("is_replaced", sa.Boolean(), nullable=False),
        sa.Column("transaction_id", sa.Text()),
        sa.Column("period_started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True)),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("checked_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("next_check_at", sa.DateTime(timezone=True), index=True),
        sa.UniqueConstraint("billing_provider", "store_subscription_id"),
    )


def downgrade() -> None:
    op.drop_table("subscriptions")
