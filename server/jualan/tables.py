"""Building blocks for table definitions."""

from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKeyConstraint, ScalarSelect, Table, func, literal_column, select
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlmodel import Field, SQLModel


class BusinessRow(SQLModel):
    """Base of every business table.

    `business_id` leads the primary key, so a client UUID that another business has used neither
    collides nor reveals anything.
    """

    business_id: UUID = Field(foreign_key="business.id", ondelete="CASCADE", primary_key=True)


def get_table(model: type[SQLModel]) -> Table:
    return SQLModel.metadata.tables[str(model.__tablename__)]


def build_parent_constraint(column_name: str, parent_table_name: str) -> ForeignKeyConstraint:
    return ForeignKeyConstraint(
        ["business_id", column_name],
        [f"{parent_table_name}.business_id", f"{parent_table_name}.id"],
        ondelete="CASCADE",
    )


def select_json_array(model: type[SQLModel], *conditions: Any, order_by: Any) -> ScalarSelect[Any]:
    """Return a subquery of the matching rows as one JSON array, to load children in one query."""
    table = get_table(model)
    json_array = func.json_agg(aggregate_order_by(table.table_valued(), order_by))
    return (
        select(func.coalesce(json_array, literal_column("'[]'::json")))
        .select_from(table)
        .where(*conditions)
        .scalar_subquery()
    )
