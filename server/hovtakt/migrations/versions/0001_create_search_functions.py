"""Create search functions"""

from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.execute("CREATE EXTENSION IF NOT EXISTS unaccent")
    # Generated columns need an IMMUTABLE function, and unaccent itself is only STABLE.
    op.execute("""
        CREATE FUNCTION normalize_search_text(value text) RETURNS text
        LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
        RETURN lower(unaccent('unaccent', normalize(value, NFKC)))
    """)
    # Wildcards are escaped last, because normalization turns full-width forms into them.
    op.execute(r"""
        CREATE FUNCTION build_search_pattern(word text) RETURNS text
        LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
        RETURN '%' || regexp_replace(normalize_search_text(word), '[%_\\]', '\\\&', 'g') || '%'
    """)


def downgrade() -> None:
    op.execute("DROP FUNCTION build_search_pattern")
    op.execute("DROP FUNCTION normalize_search_text")
    op.execute("DROP EXTENSION unaccent")
    op.execute("DROP EXTENSION pg_trgm")
