"""The routes that start and end a session."""

from http import HTTPStatus

from flask import request

from dormer.accounts import authentication, password_reset
from dormer.accounts.guards import find_request_session, get_current_session, require_session
from dormer.accounts.models import LoginSession
from dormer.accounts.schemas import (
    LoginRequest,
    PasswordResetConfirmation,
    PasswordResetRequest,
    PhoneCodeRequest,
    PhoneRequest,
    RegistrationRequest,
    SessionResponse,
    UserResponse,
)
from dormer.accounts.sessions import encode_token, revoke_sessions
from dormer.core.rate_limits import enforce_rate_limit
from dormer.core.routing import Router, allow_anyone
from dormer.core.services import get_settings

router = Router()


def _enforce_code_limit_per_address() -> None:
    enforce_rate_limit(get_settings().code_limit_per_address, "request_code", request.remote_addr)


def _enforce_sign_in_limit_per_address() -> None:
    enforce_rate_limit(get_settings().sign_in_limit_per_address, "sign_in", request.remote_addr)


def _find_registration_session() -> LoginSession | None:
    session = find_request_session()
    return session if session and not session.user.phone_verified else None


def _build_session_response(session: LoginSession) -> SessionResponse:
    user = UserResponse.model_validate(session.user)
    return SessionResponse(token=encode_token(session), user=user)


@router.post("/auth/register", guard=allow_anyone, status=HTTPStatus.CREATED)
def register_user(body: RegistrationRequest) -> SessionResponse:
    """Accept the terms, create an unverified account and send a code to its phone."""
    _enforce_code_limit_per_address()
    return _build_session_response(authentication.register_user(body))


@router.post("/auth/login", guard=allow_anyone)
def sign_in_with_password(body: LoginRequest) -> SessionResponse:
    _enforce_sign_in_limit_per_address()
    return _build_session_response(authentication.sign_in_with_password(body.email, body.password))


@router.post("/auth/verification-codes", guard=allow_anyone)
def send_verification_code(body: PhoneRequest) -> None:
    """Send a code that verifies the token's registration or, without one, signs in."""
    _enforce_code_limit_per_address()
    if session := _find_registration_session():
        authentication.resend_registration_code(session.user, body.phone)
    else:
        authentication.send_sign_in_code(body.phone)


@router.post("/auth/verification-codes/verify", guard=allow_anyone)
def verify_code(body: PhoneCodeRequest) -> SessionResponse:
    """Verify the token's registration or, without one, sign in."""
    _enforce_sign_in_limit_per_address()
    if registration_session := _find_registration_session():
        session = authentication.verify_registration(registration_session, body.phone, body.code)
    else:
        session = authentication.sign_in_with_code(body.phone, body.code)
    return _build_session_response(session)


@router.post("/auth/password-resets", guard=allow_anyone)
def request_password_reset(body: PasswordResetRequest) -> None:
    """Send one code by mail and one by SMS, if an account has this email and phone."""
    _enforce_code_limit_per_address()
    password_reset.request_password_reset(body)


@router.post("/auth/password-resets/confirm", guard=allow_anyone)
def confirm_password_reset(body: PasswordResetConfirmation) -> SessionResponse:
    _enforce_sign_in_limit_per_address()
    return _build_session_response(password_reset.confirm_password_reset(body))


@router.delete("/auth/session", guard=require_session, stores_response=False)
def sign_out() -> None:
    revoke_sessions(LoginSession.id == get_current_session().id)
