from pydantic import SecretStr

from dormer.core.settings import Settings


class DevSettings(Settings):
    database_url: str = "postgresql:///dormer_dev"
    secret_key: SecretStr = SecretStr("development-only")
    host: str = "127.0.0.1"
    port: int = 8000
    crm_retry_delays_seconds: tuple[int, ...] = (1, 1, 2, 2)
    # Every development request comes from one address.
    code_limit_per_address: str = "10000/hour"
    sign_in_limit_per_address: str = "10000/hour"
