"""Add e-mailed codes, device names, and the indexes of the retention job and the metrics"""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "verification_codes",
        sa.Column("code_hash", sa.LargeBinary(), primary_key=True),
        sa.Column(
            "user_id",
            sa.Uuid(),
            sa.ForeignKey("users.id", ondelete="CASCADE"),
            nullable=False,
            index=True,
        ),
        sa.Column("purpose", sa.String(32), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.add_column("sessions", sa.Column("device_name", sa.Text()))
    op.add_column("alerts", sa.Column("emergency_mail_count", sa.SmallInteger()))
    op.create_index(
        "ix_alerts_emergency_mail",
        "alerts",
        ["created_at"],
        postgresql_where=sa.text(
            "status = 'new' AND category = 'emergency' AND emergency_mail_count IS NULL"
        ),
    )
    op.create_index("ix_alerts_retention", "alerts", ["created_at"], postgresql_using="brin")
    op.create_index("ix_scan_events_at", "scan_events", ["at"], postgresql_using="brin")
    op.create_index("ix_sessions_last_used_at", "sessions", ["last_used_at"])
    for table, column in (
        ("users", "deleted_at"),
        ("vehicles", "deleted_at"),
        ("push_outbox", "finished_at"),
    ):
        op.create_index(
            f"ix_{table}_{column}", table, [column], postgresql_where=f"{column} IS NOT NULL"
        )


def downgrade() -> None:
    for name in (
        "ix_push_outbox_finished_at",
        "ix_vehicles_deleted_at",
        "ix_users_deleted_at",
        "ix_sessions_last_used_at",
        "ix_scan_events_at",
        "ix_alerts_retention",
    ):
        op.drop_index(name)
    op.drop_column("alerts", "emergency_mail_count")
    op.drop_column("sessions", "device_name")
    op.drop_table("verification_codes")
