from dataclasses import replace

import pytest
from pydantic import ValidationError
from redis import Redis

from joulebook.settings import Settings


def test_health_is_ok_with_both_stores(anonymous_client):
    assert anonymous_client.get("/health").json == {"status": "ok"}


def test_health_is_503_without_redis(app, anonymous_client, tmp_path):
    unreachable_redis = Redis(unix_socket_path=str(tmp_path / "missing.sock"), retry=None)
    app.extensions["services"] = replace(app.extensions["services"], redis=unreachable_redis)

    assert anonymous_client.get("/health").status_code == 503


def test_unknown_path_has_the_error_shape(anonymous_client):
    assert anonymous_client.get("/missing").json["code"] == "not_found"


def test_production_settings_have_no_default_secret(monkeypatch, settings):
    monkeypatch.delenv("SECRET_KEY", raising=False)

    with pytest.raises(ValidationError, match="secret_key"):
        Settings(**settings.model_dump(exclude={"secret_key"}))
