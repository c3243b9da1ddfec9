import pytest
from pydantic import ValidationError

from jualan.config import Settings


@pytest.mark.parametrize("secret_key", ["", "change-me", "ab" * 32])
def test_weak_secret_key_is_refused(monkeypatch, secret_key):
    monkeypatch.setenv("SECRET_KEY", secret_key)

    with pytest.raises(ValidationError, match="secret_key"):
        Settings()


def test_settings_error_does_not_reveal_the_key(monkeypatch):
    monkeypatch.setenv("SECRET_KEY", "hunter2")

    with pytest.raises(ValidationError) as error:
        Settings()

    assert "hunter2" not in str(error.value)


@pytest.mark.parametrize("database_url", ["postgresql+psycopg:///jualan", "sqlite:///jualan"])
def test_database_url_of_another_scheme_is_refused(monkeypatch, database_url):
    monkeypatch.setenv("DATABASE_URL", database_url)

    with pytest.raises(ValidationError, match="DATABASE_URL must start with"):
        Settings()


def test_public_url_loses_its_trailing_slash(monkeypatch):
    monkeypatch.setenv("PUBLIC_URL", "https://jualan.example.com/")

    assert Settings().public_url == "https://jualan.example.com"
