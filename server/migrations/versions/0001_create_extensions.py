"""Create extensions"""

from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    # btree_gist serves the overlap constraint and the range indexes; pg_trgm serves search.
    op.execute("CREATE EXTENSION IF NOT EXISTS btree_gist")
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")


def downgrade() -> None:
    op.execute("DROP EXTENSION pg_trgm")
    op.execute("DROP EXTENSION btree_gist")
