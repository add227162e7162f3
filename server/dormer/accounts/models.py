from datetime import datetime
from enum import StrEnum

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from dormer.core.database import Base, CreationTime, PrimaryKey, UserId

DEFAULT_TIME_ZONE = "America/New_York"


class Role(StrEnum):
    BUYER = "buyer"
    AGENT = "agent"
    OPERATOR = "operator"


class User(Base):
    __tablename__ = "users"
    # A number or an address belongs to an account only once the account has proved that it does.
    __table_args__ = (
        Index("uq_users_phone", "phone", unique=True, postgresql_where=text("phone_verified")),
        Index("uq_users_email", "email", unique=True, postgresql_where=text("email_confirmed")),
        Index("ix_users_unverified", "created_at", postgresql_where=text("NOT phone_verified")),
    )

    id: Mapped[PrimaryKey]
    role: Mapped[Role]
    display_name: Mapped[str]
    phone: Mapped[str]
    phone_verified: Mapped[bool] = mapped_column(default=False)
    email: Mapped[str | None] = mapped_column(index=True)
    email_confirmed: Mapped[bool] = mapped_column(default=False)
    password_hash: Mapped[str | None]
    time_zone: Mapped[str] = mapped_column(default=DEFAULT_TIME_ZONE)
    home_lat: Mapped[float | None]
    home_lng: Mapped[float | None]
    muted_notification_kinds: Mapped[list[str]] = mapped_column(default=list)
    # Null for an operator, who does not register.
    terms_accepted_at: Mapped[datetime | None]
    created_at: Mapped[CreationTime]

    @property
    def has_password(self) -> bool:
        return self.password_hash is not None


class LoginSession(Base):
    """One sign-in on one device. Deleting the row revokes its token and stops its pushes."""

    __tablename__ = "login_sessions"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserId] = mapped_column(index=True)
    push_token: Mapped[str | None] = mapped_column(unique=True)
    expires_at: Mapped[datetime]

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)


class CodePurpose(StrEnum):
    REGISTRATION = "registration"
    SIGN_IN = "signIn"
    REAUTHENTICATION = "reauthentication"
    PHONE_CHANGE = "phoneChange"
    EMAIL_CONFIRMATION = "emailConfirmation"
    PASSWORD_RESET = "passwordReset"


class VerificationCode(Base):
    __tablename__ = "verification_codes"

    # A keyed hash of the purpose, destination and account, so that the row names no person.
    scope_hash: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
