import pytest

from dormer.production.settings import load_settings

ENVIRONMENT = {
    "DATABASE_URL": "postgres://dormer@127.0.0.1/dormer",
    "REDIS_URL": "redis://127.0.0.1",
    "SECRET_KEY": "0123456789abcdef" * 2,
    "GATEWAY_SECRET": "fedcba9876543210" * 2,
    "SMS_GATEWAY_URL": "https://gateway.example.com/sms",
    "SMTP_URL": "smtp://mail.example.com",
    "MAIL_FROM": "no-reply@example.com",
}


@pytest.fixture(autouse=True)
def environment(monkeypatch):
    for name, value in ENVIRONMENT.items():
        monkeypatch.setenv(name, value)


def test_complete_environment_loads():
    assert load_settings().database_url == "postgresql+psycopg://dormer@127.0.0.1/dormer"


@pytest.mark.parametrize("name", ENVIRONMENT)
def test_missing_setting_is_named(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(SystemExit, match=f"{name}: Field required"):
        load_settings()


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", "development-only"),
        ("SECRET_KEY", "a" * 64),
        ("SMS_GATEWAY_URL", "http://gateway.example.com/sms"),
        ("PASSWORD_HASH_METHOD", "pbkdf2:sha256:1"),
    ],
)
def test_weak_setting_is_named_without_its_value(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit, match=name) as error:
        load_settings()
    assert value not in str(error.value)
