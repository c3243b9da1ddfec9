"""Writes rows without the ORM, whose objects and flush would be half of a sale's time."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from functools import cache
from typing import Any

from pydantic_core import to_json
from sqlalchemy import TextClause, text
from sqlmodel import Session, SQLModel

from jualan.tables import get_table


@dataclass(frozen=True)
class Write:
    """A constant INSERT or UPDATE. Writes that run together share their parameters' names."""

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


@cache
def combine_statements(*statements: str) -> TextClause:
    clauses = (f"statement_{index} AS ({sql})" for index, sql in enumerate(statements))
    return text(f"WITH {', '.join(clauses)} SELECT")


def execute_writes(session: Session, writes: Sequence[Write]) -> None:
    """Run `writes`, at most one per table, in one round trip, without flushing `session`.

    None of them reads another's rows, but foreign keys are checked only after all have run.
    """
    if writes:
        statement = combine_statements(*(write.sql for write in writes))
        parameters = {name: value for write in writes for name, value in write.parameters.items()}
        session.connection().execute(statement, parameters)
