"""Creates or drops a database: `python -m dev.stack.database create|drop DATABASE_URL`.

It uses the server's driver, so that an address means the same here as it does to the server.
"""

import sys

import psycopg
from psycopg import sql
from psycopg.conninfo import conninfo_to_dict


def main(action: str, database_url: str) -> None:
    name = str(conninfo_to_dict(database_url)["dbname"])
    with psycopg.connect(database_url, dbname="postgres", autocommit=True) as connection:
        exists = connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount
        if action == "create" and not exists:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
        elif action == "drop" and exists:
            connection.execute(
                sql.SQL("DROP DATABASE {} WITH (FORCE)").format(sql.Identifier(name))
            )


if __name__ == "__main__":
    try:
        main(*sys.argv[1:])
    except psycopg.Error as error:
        sys.exit(str(error).splitlines()[0])
