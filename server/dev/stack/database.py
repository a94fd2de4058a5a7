"""Creation and removal of the stack's PostgreSQL database."""

import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from urllib.parse import unquote, urlsplit

import psycopg
from psycopg.sql import SQL, Identifier

from dev.stack.errors import StackError

CONNECT_TIMEOUT_SECONDS = 3
MAINTENANCE_DATABASE_NAME = "postgres"


def get_database_name(database_url: str) -> str:
    return unquote(urlsplit(database_url).path.removeprefix("/"))


def replace_database_name(database_url: str, name: str) -> str:
    parts = urlsplit(database_url)
    return f"{parts.scheme}://{parts.netloc}/{name}?{parts.query}".removesuffix("?")


def create_database(database_url: str) -> None:
    """Create the database of `database_url` unless it exists."""
    name = get_database_name(database_url)
    with _connect(database_url, MAINTENANCE_DATABASE_NAME) as connection:
        if not connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(SQL("CREATE DATABASE {}").format(Identifier(name)))


@contextmanager
def open_temporary_database(server_url: str) -> Iterator[str]:
    """Yield the URL of a new database on the server of `server_url`, and drop it afterwards."""
    name = f"triple_bill_temporary_{secrets.token_hex(6)}"
    database_url = replace_database_name(server_url, name)
    create_database(database_url)
    try:
        yield database_url
    finally:
        with _connect(server_url, MAINTENANCE_DATABASE_NAME) as connection:
            connection.execute(SQL("DROP DATABASE {} WITH (FORCE)").format(Identifier(name)))


def switch_film_source(database_url: str, source: str | None) -> None:
    """Empty the film cache, and the search results that refer to it, if `source` has changed.

    The current source is stored as the table's comment. None, the initial value, is TMDB itself.
    """
    with _connect(database_url, get_database_name(database_url)) as connection:
        comment = connection.execute("SELECT obj_description('films_film'::regclass, 'pg_class')")
        if comment.fetchone() != (source,):
            connection.execute("TRUNCATE films_film, films_storedimage CASCADE")
            connection.execute(SQL("COMMENT ON TABLE films_film IS {}").format(source))


@contextmanager
def _connect(server_url: str, database_name: str) -> Iterator[psycopg.Connection]:
    try:
        with psycopg.connect(
            server_url,
            dbname=database_name,
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
        ) as connection:
            yield connection
    except psycopg.Error as error:
        reason = str(error).splitlines()[0]
        message = f"PostgreSQL is unavailable. Start it or set DATABASE_URL. ({reason})"
        raise StackError(message) from None
