from alembic import command
from sqlalchemy import NullPool, create_engine, make_url

from jualan.migrate import build_alembic_config


def upgrade_database(database_url, revision):
    url = make_url(database_url).set(drivername="postgresql+psycopg")
    config = build_alembic_config()
    config.attributes["engine"] = create_engine(url, poolclass=NullPool)
    command.upgrade(config, revision)
