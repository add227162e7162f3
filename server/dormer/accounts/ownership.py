"""Which account a phone number or an email address belongs to."""

from sqlalchemy import select, update
from sqlalchemy.exc import IntegrityError

from dormer.accounts.models import User
from dormer.core.database import db
from dormer.core.errors import ConflictError


def _create_taken_error(field: str) -> ConflictError:
    return ConflictError(f"{field}_taken", f"{field} belongs to another account", field=field)


def _flush_claim(field: str) -> None:
    try:
        db.session.flush()
    except IntegrityError:
        raise _create_taken_error(field) from None


def find_phone_owner(phone: str) -> User | None:
    return db.session.scalar(select(User).where(User.phone == phone, User.phone_verified))


def require_available_phone(phone: str) -> None:
    if find_phone_owner(phone):
        raise _create_taken_error("phone")


def require_available_email(email: str) -> None:
    if db.session.scalar(select(User.id).where(User.email == email, User.email_confirmed)):
        raise _create_taken_error("email")


def claim_phone(user: User, phone: str) -> None:
    user.phone = phone
    user.phone_verified = True
    _flush_claim("phone")


def claim_email(user: User) -> None:
    """Confirm the user's address, and take it from the accounts that have not confirmed it."""
    user.email_confirmed = True
    _flush_claim("email")
    db.session.execute(
        update(User).where(User.email == user.email, User.id != user.id).values(email=None)
    )
