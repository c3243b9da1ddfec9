"""Writes rows without the ORM, whose objects and flush would be half of a sale's time."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from functools import cache
from typing import Any
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import TextClause, text
from sqlmodel import Session, SQLModel

from jualan.tables import get_table


@dataclass(frozen=True)
class Write:
    """An INSERT or UPDATE. Writes that run together must have different parameter names."""

    sql: str
    parameters: Mapping[str, Any]


@cache
def build_insert_sql(model: type[SQLModel]) -> str:
    """Return an insert of the JSON array in the parameter that is named after the table."""
    table = get_table(model)
    column_names = ", ".join(column.name for column in table.columns if column.identity is None)
    return (
        f"INSERT INTO {table.name} ({column_names}) SELECT {column_names} "
        f"FROM json_populate_recordset(NULL::{table.name}, CAST(:{table.name} AS json))"
    )


def build_insert(model: type[SQLModel], rows: Sequence[Any], conflict_clause: str = "") -> Write:
    """Each row is a dictionary or an instance of the base class, with every non-identity column."""
    parameters = {get_table(model).name: to_json(rows).decode()}
    return Write(f"{build_insert_sql(model)} {conflict_clause}", parameters)


def build_integer_update(
    model: type[SQLModel],
    column_name: str,
    business_id: UUID,
    values_by_id: Mapping[UUID, int | None],
) -> Write:
    """Set `column_name` in some of a business's rows.

    It joins on the composite primary key: with `id = ANY(:ids)`, the generic plan is costed for an
    average business and scans all rows of a large one. The LIMIT removes no row. It lowers the
    generic plan's row estimate from 10 to 1, without which PostgreSQL plans every execution again.
    """
    table_name = get_table(model).name
    sql = f"""
        UPDATE {table_name} SET {column_name} = changed.value
        FROM (
            SELECT * FROM unnest(
                CAST(:{table_name}_business_ids AS uuid[]),
                CAST(:{table_name}_ids AS uuid[]),
                CAST(:{table_name}_values AS bigint[])
            ) LIMIT :{table_name}_row_count
        ) AS changed (business_id, id, value)
        WHERE {table_name}.business_id = changed.business_id AND {table_name}.id = changed.id
    """
    parameters = {
        f"{table_name}_business_ids": [business_id] * len(values_by_id),
        f"{table_name}_ids": list(values_by_id),
        f"{table_name}_values": list(values_by_id.values()),
        f"{table_name}_row_count": len(values_by_id),
    }
    return Write(sql, parameters)


@cache
def combine_statements(*statements: str) -> TextClause:
    clauses = (f"statement_{index} AS ({sql})" for index, sql in enumerate(statements))
    return text(f"WITH {', '.join(clauses)} SELECT")


def execute_writes(session: Session, writes: Sequence[Write]) -> None:
    """Run `writes`, at most one per table, in one round trip, without flushing `session`.

    None of them reads another's rows, but foreign keys are checked only after all have run.
    """
    parameters: dict[str, Any] = {}
    for write in writes:
        if repeated_names := parameters.keys() & write.parameters.keys():
            raise ValueError(f"writes repeat the parameter names {sorted(repeated_names)}")
        parameters |= write.parameters
    if writes:
        statement = combine_statements(*(write.sql for write in writes))
        session.connection().execute(statement, parameters)
