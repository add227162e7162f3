"""What production needs beyond the shared settings."""

from ipaddress import ip_address
from typing import Annotated

from pydantic import (
    AfterValidator,
    DirectoryPath,
    EmailStr,
    Field,
    HttpUrl,
    SecretStr,
    UrlConstraints,
    ValidationError,
)
from pydantic.networks import AnyUrl

from dormer.core.settings import Settings

MIN_SECRET_LENGTH = 32
MIN_DISTINCT_CHARACTER_COUNT = 10


def is_loopback_host(host: str | None) -> bool:
    try:
        return ip_address((host or "").strip("[]")).is_loopback
    except ValueError:
        return host == "localhost"


def _require_strong_secret(secret: SecretStr) -> SecretStr:
    value = secret.get_secret_value()
    if len(value) < MIN_SECRET_LENGTH or len(set(value)) < MIN_DISTINCT_CHARACTER_COUNT:
        raise ValueError(f"expected at least {MIN_SECRET_LENGTH} random characters")
    return secret


def _require_encrypted_url(url: HttpUrl) -> HttpUrl:
    if url.scheme != "https" and not is_loopback_host(url.host):
        raise ValueError("expected an https URL, or http on loopback")
    return url


StrongSecret = Annotated[SecretStr, AfterValidator(_require_strong_secret)]
GatewayUrl = Annotated[HttpUrl, AfterValidator(_require_encrypted_url)]


class ProductionSettings(Settings):
    secret_key: StrongSecret
    redis_url: str = Field(pattern=r"^rediss?://")
    password_hash_method: str = Field(default="scrypt", pattern=r"^scrypt$")
    sms_gateway_url: GatewayUrl
    push_gateway_url: GatewayUrl | None = None
    gateway_secret: StrongSecret
    smtp_url: Annotated[AnyUrl, UrlConstraints(allowed_schemes=["smtp"], host_required=True)]
    mail_from: EmailStr
    listing_directory: DirectoryPath | None = None


def load_settings() -> ProductionSettings:
    """Read the environment, or exit and name each missing or weak setting."""
    try:
        return ProductionSettings()
    except ValidationError as error:
        lines = [f"  {str(issue['loc'][0]).upper()}: {issue['msg']}" for issue in error.errors()]
        raise SystemExit("\n".join(["Dormer cannot start with these settings:", *lines])) from None
