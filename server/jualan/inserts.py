"""Inserts rows without the ORM, whose objects and flush would be half of a sale's time."""

from collections.abc import Mapping, Sequence
from functools import cache

from pydantic_core import to_json
from sqlalchemy import TextClause, text
from sqlmodel import Session, SQLModel

from jualan.tables import get_table


def build_insert_sql(model: type[SQLModel]) -> str:
    """Return an insert of the JSON array in the parameter that is named after the table."""
    table = get_table(model)
    column_names = ", ".join(column.name for column in table.columns if column.identity is None)
    return (
        f"INSERT INTO {table.name} ({column_names}) SELECT {column_names} "
        f"FROM json_populate_recordset(NULL::{table.name}, CAST(:{table.name} AS json))"
    )


def combine_statements(statements: Sequence[str]) -> TextClause:
    """Return one statement that runs all `statements`.

    None of them reads another's rows, but foreign keys are checked only after all have run.
    """
    clauses = (f"statement_{index} AS ({sql})" for index, sql in enumerate(statements))
    return text(f"WITH {', '.join(clauses)} SELECT")


@cache
def build_inserts(*models: type[SQLModel]) -> TextClause:
    return combine_statements([build_insert_sql(model) for model in models])


def insert_rows(
    session: Session, rows_by_model: Mapping[type[SQLModel], Sequence[SQLModel]]
) -> None:
    """Insert each model's rows in one round trip, without flushing `session`.

    A row is an instance of the model's base class, which must declare every non-identity column.
    """
    parameters = {
        get_table(model).name: to_json(rows).decode() for model, rows in rows_by_model.items()
    }
    session.connection().execute(build_inserts(*rows_by_model), parameters)
