from alembic import context
from sqlmodel import SQLModel

import jualan.main  # noqa: F401  Importing the routers registers every table in SQLModel.metadata.
from jualan.database import get_engine

engine = context.config.attributes.get("engine") or get_engine()

with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=SQLModel.metadata)
    with context.begin_transaction():
        context.run_migrations()
