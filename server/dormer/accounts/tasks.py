from datetime import timedelta
from uuid import UUID

from celery import shared_task
from sqlalchemy import delete

from dormer.accounts.codes import CodeScope, format_code_message, issue_code
from dormer.accounts.models import CodePurpose, LoginSession, User, VerificationCode
from dormer.accounts.ownership import find_phone_owner
from dormer.accounts.sessions import UNVERIFIED_ACCOUNT_LIFETIME, revoke_sessions
from dormer.core.database import db
from dormer.core.services import get_now, get_services
from dormer.core.tasks import periodic_task


@shared_task
def mail_confirmation_code(user_id: UUID) -> None:
    user = db.session.get(User, user_id)
    if user is None or user.email is None:
        return
    code = issue_code(CodeScope(CodePurpose.EMAIL_CONFIRMATION, user.email, user.id))
    db.session.commit()
    get_services().mailer.send(user.email, "Confirm your email address", format_code_message(code))


@shared_task
def send_reset_codes(email: str, phone: str) -> None:
    user = find_phone_owner(phone)
    if user is None or user.email != email:
        return
    email_code = issue_code(CodeScope(CodePurpose.PASSWORD_RESET, email, user.id))
    phone_code = issue_code(CodeScope(CodePurpose.PASSWORD_RESET, phone, user.id))
    db.session.commit()
    get_services().mailer.send(email, "Reset your Dormer password", format_code_message(email_code))
    get_services().sms_sender.send(phone, format_code_message(phone_code))


@periodic_task(timedelta(minutes=10))
def delete_expired_rows() -> None:
    now = get_now()
    registration_cutoff = now - UNVERIFIED_ACCOUNT_LIFETIME
    db.session.execute(
        delete(User).where(~User.phone_verified, User.created_at <= registration_cutoff)
    )
    db.session.execute(delete(VerificationCode).where(VerificationCode.expires_at <= now))
    revoke_sessions(LoginSession.expires_at <= now)
