"""Settings that every entry point shares, read from the environment."""

from pydantic import SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError


class Settings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    database_url: str
    secret_key: SecretStr
    # Without Redis, tasks, socket events and rate limits stay inside one process.
    redis_url: str | None = None
    database_pool_size: int = 10
    trusted_proxy_count: int = 0
    password_hash_method: str = "scrypt"
    crm_retry_delays_seconds: tuple[int, ...] = (30, 300, 1800, 7200)
    code_limit_per_address: str = "20/hour"
    sign_in_limit_per_address: str = "60/hour"

    @field_validator("database_url")
    @classmethod
    def select_psycopg_driver(cls, value: str) -> str:
        try:
            url = make_url(value)
        except ArgumentError:
            raise ValueError("expected postgresql://USER:PASSWORD@HOST/DATABASE") from None
        if url.get_backend_name() not in {"postgres", "postgresql"}:
            raise ValueError(f"expected the scheme postgresql, not {url.drivername}")
        return url.set(drivername="postgresql+psycopg").render_as_string(hide_password=False)
