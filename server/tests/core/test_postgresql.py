from contextlib import ExitStack

import psycopg
import pytest
from django.db import connection

pytestmark = pytest.mark.django_db(transaction=True)


def break_pooled_connections():
    """Fill the pool, then end each of its sessions on the server, as a restart does."""
    connection.close()
    pool = connection.pool
    with ExitStack() as cleanup:
        sessions = [cleanup.enter_context(pool.connection()) for _ in range(pool.max_size)]
        process_ids = [session.info.backend_pid for session in sessions]
    with psycopg.connect(**connection.get_connection_params()) as other_session:
        for process_id in process_ids:
            other_session.execute("SELECT pg_terminate_backend(%s, 5000)", [process_id])


def test_first_request_after_a_database_restart_succeeds(user_client):
    break_pooled_connections()

    assert user_client.get("/account").status_code == 200
