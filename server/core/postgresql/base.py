"""Django's PostgreSQL backend, with a health check that recovers from a restart at once."""

from django.db.backends.postgresql import base
from psycopg import Connection, OperationalError


class DatabaseWrapper(base.DatabaseWrapper):
    def get_new_connection(self, conn_params: dict[str, object]) -> Connection:
        """Return a working connection. A broken one causes the whole pool to be replaced.

        With CONN_HEALTH_CHECKS, the pool backs off after each broken connection instead, and
        reaches its timeout although PostgreSQL is available.
        """
        connection: Connection = super().get_new_connection(conn_params)
        # Django creates the test database over a connection without a pool.
        if self.pool is None:
            return connection
        try:
            self.pool.check_connection(connection)
        except OperationalError:
            self.pool.drain()
            self.pool.putconn(connection)
            connection = super().get_new_connection(conn_params)
        return connection
