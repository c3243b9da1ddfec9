"""Building blocks for table definitions."""

from uuid import UUID

from sqlalchemy import ForeignKeyConstraint, Table
from sqlmodel import Field, SQLModel

# Every search reads the whole pending list, whose default limit is 4,096 kB.
GIN_STORAGE_PARAMETERS = {"gin_pending_list_limit": 128}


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
