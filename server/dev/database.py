"""Creates and drops databases on the PostgreSQL server that a URL names."""

import psycopg
from psycopg import sql
from sqlalchemy import make_url


def _connect_to_server(database_url: str) -> tuple[psycopg.Connection, str]:
    url = make_url(database_url)
    maintenance_url = url.set(drivername="postgresql", database="postgres")
    connection = psycopg.connect(
        maintenance_url.render_as_string(hide_password=False), autocommit=True, connect_timeout=5
    )
    return connection, url.database or ""


def create_database_if_missing(database_url: str) -> None:
    connection, name = _connect_to_server(database_url)
    with connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


def drop_database(database_url: str) -> None:
    connection, name = _connect_to_server(database_url)
    with connection:
        statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
        connection.execute(statement.format(sql.Identifier(name)))
