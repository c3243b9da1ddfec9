"""Upgrades the database without a checkout or alembic.ini: `python -m jualan.migrate`."""

from alembic import command
from alembic.config import Config

from jualan.logs import configure_logging


def build_alembic_config() -> Config:
    config = Config()
    config.set_main_option("script_location", "jualan:migrations")
    return config


if __name__ == "__main__":
    configure_logging()
    command.upgrade(build_alembic_config(), "head")
