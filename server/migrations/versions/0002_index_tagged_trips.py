"""Index tagged trips"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    # CONCURRENTLY lets the running release store trips meanwhile. An interrupted build leaves an invalid index.
    with op.get_context().autocommit_block():
        op.drop_index("ix_trips_tagged", "trips", if_exists=True, postgresql_concurrently=True)
        op.create_index(
            "ix_trips_tagged",
            "trips",
            ["car_id", "start_at", "id"],
            postgresql_include=["distance_km", "tags", "has_route"],
            postgresql_where=sa.text("cardinality(tags) > 0 AND NOT is_deleted"),
            postgresql_concurrently=True,
        )


def downgrade() -> None:
    op.drop_index("ix_trips_tagged", "trips")
