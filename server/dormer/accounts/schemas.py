from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from dormer.accounts.fields import Code, DisplayName, Email, NewPassword, Password, Phone, TimeZone
from dormer.accounts.models import Role
from dormer.core.schemas import RequestModel, ResponseModel
from dormer.notifications.models import NotificationKind


class UserResponse(ResponseModel):
    id: UUID
    role: Role
    display_name: str
    phone: str
    phone_verified: bool
    email: str | None
    email_confirmed: bool
    has_password: bool
    time_zone: str
    home_lat: float | None
    home_lng: float | None
    muted_notification_kinds: list[NotificationKind]
    created_at: datetime


class SessionResponse(ResponseModel):
    token: str
    user: UserResponse


class DataExportResponse(ResponseModel):
    exported_at: datetime
    data: dict[str, object]


class RegistrationRequest(RequestModel):
    role: Literal["buyer", "agent"]
    display_name: DisplayName
    phone: Phone
    email: Email | None = None
    password: NewPassword | None = None


class LoginRequest(RequestModel):
    email: Email
    password: Password


class PhoneRequest(RequestModel):
    phone: Phone


class CodeRequest(RequestModel):
    code: Code


class PhoneCodeRequest(PhoneRequest, CodeRequest):
    pass


class PasswordResetRequest(RequestModel):
    email: Email
    phone: Phone


class PasswordResetConfirmation(PasswordResetRequest):
    email_code: Code
    phone_code: Code
    new_password: NewPassword


class UserUpdateRequest(RequestModel):
    """An omitted field keeps its value. Null clears pushToken, homeLat and homeLng."""

    display_name: DisplayName | None = None
    time_zone: TimeZone | None = None
    push_token: str | None = Field(default=None, min_length=1, max_length=512)
    home_lat: float | None = Field(default=None, ge=-90, le=90)
    home_lng: float | None = Field(default=None, ge=-180, le=180)
    muted_notification_kinds: list[NotificationKind] | None = Field(default=None, max_length=20)


class ReauthenticationRequest(RequestModel):
    """The account's password or, if it has none, a code from POST /me/reauthentication-codes."""

    password: Password | None = None
    code: Code | None = None


class PasswordChangeRequest(ReauthenticationRequest):
    new_password: NewPassword


class PhoneChangeRequest(ReauthenticationRequest):
    phone: Phone


class EmailChangeRequest(ReauthenticationRequest):
    email: Email
