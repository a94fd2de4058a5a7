from unittest.mock import Mock

import pytest

from recommendations import runtime


def test_worker_exits_without_quoting_a_credential_if_a_client_fails_to_open(monkeypatch):
    monkeypatch.setattr(runtime, "open_film_database", Mock(side_effect=ValueError("secret")))

    with pytest.raises(SystemExit, match=r"invalid: ValueError$"):
        runtime.start_runtime()
