"""The signed-in user's account."""

from dormer.accounts import auth_routes, credentials, profile
from dormer.accounts.export import export_account
from dormer.accounts.guards import (
    get_current_session,
    get_current_user,
    require_session,
    require_user,
)
from dormer.accounts.schemas import (
    CodeRequest,
    DataExportResponse,
    EmailChangeRequest,
    PasswordChangeRequest,
    PhoneChangeRequest,
    PhoneCodeRequest,
    ReauthenticationRequest,
    UserResponse,
    UserUpdateRequest,
)
from dormer.core.routing import Router

router = Router(auth_routes.router)


@router.get("/me", guard=require_session)
def get_account() -> UserResponse:
    return UserResponse.model_validate(get_current_user())


@router.patch("/me", guard=require_user)
def update_account(body: UserUpdateRequest) -> UserResponse:
    profile.update_user(get_current_session(), body)
    return get_account()


@router.delete("/me", guard=require_user, stores_response=False)
def delete_account(body: ReauthenticationRequest) -> None:
    profile.delete_user(get_current_user(), body)


@router.post("/me/export", guard=require_user, stores_response=False)
def export_account_data(body: ReauthenticationRequest) -> DataExportResponse:
    return export_account(get_current_user(), body)


@router.post("/me/reauthentication-codes", guard=require_user)
def send_reauthentication_code() -> None:
    """Send the code that an account without a password gives in its place."""
    credentials.send_reauthentication_code(get_current_user())


@router.put("/me/password", guard=require_user, stores_response=False)
def change_password(body: PasswordChangeRequest) -> None:
    """Set the password and revoke the account's other sessions."""
    credentials.change_password(get_current_session(), body)


@router.post("/me/phone-changes", guard=require_user, stores_response=False)
def start_phone_change(body: PhoneChangeRequest) -> None:
    """Send a code to the new number."""
    credentials.start_phone_change(get_current_user(), body)


@router.post("/me/phone-changes/verify", guard=require_user, stores_response=False)
def finish_phone_change(body: PhoneCodeRequest) -> UserResponse:
    credentials.finish_phone_change(get_current_user(), body.phone, body.code)
    return get_account()


@router.put("/me/email", guard=require_user, stores_response=False)
def change_email(body: EmailChangeRequest) -> UserResponse:
    """Set an unconfirmed address and mail it a code."""
    credentials.change_email(get_current_user(), body)
    return get_account()


@router.post("/me/email-codes", guard=require_user)
def send_email_code() -> None:
    credentials.send_email_code(get_current_user())


@router.post("/me/email-codes/verify", guard=require_user, stores_response=False)
def confirm_email(body: CodeRequest) -> UserResponse:
    credentials.confirm_email(get_current_user(), body.code)
    return get_account()
