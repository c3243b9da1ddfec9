import os
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from sqlalchemy import make_url

# Read at import, because the fixtures later point DATABASE_URL at the temporary database.
SERVER_URL = make_url(os.environ.get("DATABASE_URL") or "postgresql:///postgres")


def get_database_url(database_name):
    return SERVER_URL.set(database=database_name).render_as_string(hide_password=False)


@contextmanager
def create_temporary_database():
    database_name = f"jualan_test_{uuid4().hex}"
    with psycopg.connect(get_database_url("postgres"), autocommit=True) as connection:
        connection.execute(f"CREATE DATABASE {database_name}")
        try:
            yield get_database_url(database_name)
        finally:
            connection.execute(f"DROP DATABASE {database_name} WITH (FORCE)")
