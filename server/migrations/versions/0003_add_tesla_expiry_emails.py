"""Add the expiry emails, and the age of a Tesla cleanup"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    # The default dates the existing rows, and those that the previous release inserts during a rolling update.
    op.add_column(
        "tesla_cleanups",
        sa.Column("created_at", sa.DateTime(timezone=True), server_default=sa.func.now(), nullable=False),
    )
    op.create_table(
        "tesla_expiry_emails",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("car_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"], ["tesla_accounts.id"], name=op.f("fk_tesla_expiry_emails_account_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tesla_expiry_emails")),
    )
    op.create_index(op.f("ix_tesla_expiry_emails_account_id"), "tesla_expiry_emails", ["account_id"])


def downgrade() -> None:
    op.drop_table("tesla_expiry_emails")
    op.drop_column("tesla_cleanups", "created_at")
