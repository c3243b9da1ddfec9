"""Index the short substrings and six-digit sequences of each order's searchable text."""

from alembic import op

revision = "0002"
down_revision = "0001"

# The keys of a substring are a subset of the keys of the whole text.
CREATE_FUNCTION = """
    CREATE OR REPLACE FUNCTION get_search_keys(VARIADIC texts text[]) RETURNS text[]
    LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE COST 1000 AS $$
    DECLARE
        source text := array_to_string(texts, ' ');
        keys text[] := '{}';
        run text;
    BEGIN
        FOREACH run IN ARRAY regexp_split_to_array(source, '[^0-9]+') LOOP
            FOR start IN 1..length(run) - 5 LOOP
                keys := array_append(keys, substr(run, start, 6));
            END LOOP;
        END LOOP;
        FOREACH run IN ARRAY regexp_split_to_array(source, '[0-9]+') LOOP
            FOR start IN 1..length(run) LOOP
                keys := array_append(keys, substr(run, start, 1));
                keys := array_append(keys, substr(run, start, 2));
            END LOOP;
        END LOOP;
        RETURN keys;
    END
    $$
"""
CREATE_INDEX = """
    CREATE INDEX CONCURRENTLY ix_sales_order_search_keys ON sales_order
    USING gin ((get_search_keys(search_text, phone_digits)))
    WITH (gin_pending_list_limit = 128)
"""


def upgrade() -> None:
    op.execute(CREATE_FUNCTION)
    # A concurrent build blocks no sale. If it is interrupted, it leaves an invalid index.
    with op.get_context().autocommit_block():
        op.execute("DROP INDEX IF EXISTS ix_sales_order_search_keys")
        op.execute(CREATE_INDEX)
