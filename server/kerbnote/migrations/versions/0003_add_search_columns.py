"""Store what a fleet's lists sort by and search in"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"

SEARCH_EXPRESSIONS = {
    "vehicles": r"coalesce(nickname, '') || E'\n' || coalesce(translate(plate, ' -', ''), '')",
    "memberships": r"coalesce(member_name, '') || E'\n' || coalesce(email, '')",
}


def upgrade() -> None:
    op.add_column("memberships", sa.Column("member_name", sa.Text(), nullable=True))
    op.execute("UPDATE memberships SET member_name = name FROM users WHERE users.id = user_id")
    for table, expression in SEARCH_EXPRESSIONS.items():
        computed = sa.Computed(f"lower({expression})", persisted=True)
        op.add_column(table, sa.Column("search_text", sa.Text(), computed, nullable=False))
    op.create_index(
        "ix_memberships_sort_key",
        "memberships",
        [
            "owner_id",
            sa.text("(role <> 'manager')"),
            sa.text("lower(coalesce(member_name, email))"),
            "id",
        ],
    )


def downgrade() -> None:
    op.drop_index("ix_memberships_sort_key", "memberships")
    for table in SEARCH_EXPRESSIONS:
        op.drop_column(table, "search_text")
    op.drop_column("memberships", "member_name")
