"""Link each block to its vehicle, in place of a copy of the nickname"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.add_column("blocks", sa.Column("vehicle_id", sa.Uuid(), nullable=True))
    op.create_index(op.f("ix_blocks_vehicle_id"), "blocks", ["vehicle_id"])
    op.create_foreign_key(
        op.f("fk_blocks_vehicle_id"),
        "blocks",
        "vehicles",
        ["vehicle_id"],
        ["id"],
        ondelete="SET NULL",
    )
    # A vehicle that was renamed since is found through the alert, while that is stored.
    op.execute(
        """
        UPDATE blocks SET vehicle_id = coalesce(
            (SELECT id FROM vehicles
             WHERE owner_id = blocks.owner_id AND nickname = blocks.vehicle_nickname
             ORDER BY created_at LIMIT 1),
            (SELECT vehicle_id FROM alerts
             WHERE owner_id = blocks.owner_id AND scanner_hash = blocks.scanner_hash
             ORDER BY created_at LIMIT 1))
        """
    )
    op.drop_column("blocks", "vehicle_nickname")


def downgrade() -> None:
    op.add_column("blocks", sa.Column("vehicle_nickname", sa.Text(), nullable=True))
    op.execute(
        """
        UPDATE blocks SET vehicle_nickname =
            coalesce((SELECT nickname FROM vehicles WHERE id = blocks.vehicle_id), '')
        """
    )
    op.alter_column("blocks", "vehicle_nickname", nullable=False)
    op.drop_column("blocks", "vehicle_id")
