"""Password hashing, on the CPU executor: scrypt takes about 100 ms and 32 MB."""

from werkzeug.security import check_password_hash, generate_password_hash

from dormer.core.services import get_services, get_settings


def hash_password(password: str) -> str:
    method = get_settings().password_hash_method
    return get_services().cpu_executor.submit(generate_password_hash, password, method).result()


def check_password(password_hash: str, password: str) -> bool:
    return get_services().cpu_executor.submit(check_password_hash, password_hash, password).result()
