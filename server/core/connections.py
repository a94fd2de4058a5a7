from django.db import connection


def release_connection() -> None:
    """Return this thread's PostgreSQL connection to the pool. Call it before any network wait."""
    connection.close()
