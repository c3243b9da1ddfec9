"""Building blocks for statements on hot paths."""

from collections.abc import Mapping
from functools import lru_cache
from typing import Any

from pydantic import BaseModel
from sqlalchemy import (
    ClauseElement,
    ColumnElement,
    DateTime,
    Engine,
    FromClause,
    ScalarSelect,
    Select,
    event,
    func,
    literal_column,
    select,
)
from sqlalchemy.engine.default import DefaultExecutionContext
from sqlalchemy.sql.compiler import SQLCompiler

from jualan.database import get_engine

MAX_COMPILED_STATEMENT_COUNT = 256
# The execution option for a statement whose best plan depends on its parameters. PostgreSQL can
# settle on one generic plan for a prepared statement, costed for an average business and an average
# search term, which then scans a large business's whole history.
UNPREPARED: dict[str, Any] = {"is_prepared": False}
TIME_FORMAT: ColumnElement[str] = literal_column("""'YYYY-MM-DD"T"HH24:MI:SS.US"Z"'""")


@lru_cache(maxsize=MAX_COMPILED_STATEMENT_COUNT)
def compile_statement(statement: ClauseElement) -> SQLCompiler:
    dialect = get_engine().dialect
    return dialect.statement_compiler(dialect, statement)


def render_statement(
    statement: ClauseElement, parameters: Mapping[str, Any]
) -> tuple[str, Mapping[str, Any]]:
    """Return SQL and parameters for psycopg. Build `statement` once: it is cached by identity."""
    query = compile_statement(statement).construct_expanded_state(parameters)
    return query.statement, query.parameters


def is_prepared(execution_options: Mapping[str, Any]) -> bool:
    return bool(execution_options.get("is_prepared", True))


@event.listens_for(Engine, "do_execute")
def execute_unprepared(
    cursor: Any, statement: str, parameters: Any, context: DefaultExecutionContext
) -> bool:
    """Return True if the statement has the `UNPREPARED` option and was executed here."""
    if is_prepared(context.execution_options):
        return False
    cursor.execute(statement, parameters, prepare=False)
    return True


def format_column(column: ColumnElement[Any]) -> ColumnElement[Any]:
    """Format a time as Pydantic does: in UTC with a Z, and without a fraction of zero."""
    if not isinstance(getattr(column.type, "impl", column.type), DateTime):
        return column
    return func.replace(
        func.to_char(column, TIME_FORMAT), literal_column("'.000000'"), literal_column("''")
    )


def select_json_object(
    schema: type[BaseModel], source: FromClause, **overrides: ColumnElement[Any]
) -> ScalarSelect[Any]:
    """Return the enclosing query's row of `source` as the JSON of `schema`.

    Each field comes from `overrides`, or else from the column of the same name.
    """
    columns = dict(source.columns.items()) | overrides
    row = (
        select(
            *(
                format_column(columns[name]).label(field.alias or name)
                for name, field in schema.model_fields.items()
            )
        )
        .correlate(source)
        .subquery()
    )
    return select(func.row_to_json(row.table_valued())).scalar_subquery()


def select_json_array(statement: Select[Any]) -> ColumnElement[Any]:
    """Return the JSON values that `statement` selects as one array, in its order."""
    return func.array_to_json(func.array(statement.scalar_subquery()))
