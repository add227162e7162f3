"""Collects everything that Dormer stores about one user."""

from sqlalchemy import select

from dormer.accounts.credentials import reauthenticate_user
from dormer.accounts.models import LoginSession, User
from dormer.accounts.schemas import DataExportResponse, ReauthenticationRequest, UserResponse
from dormer.agents import export as agents
from dormer.core.database import db
from dormer.core.services import get_now
from dormer.deals import export as deals
from dormer.listings import export as listings
from dormer.messages import export as messages
from dormer.notifications import export as notifications
from dormer.preferences import export as preferences
from dormer.triage import export as triage

EXPORT_MODULES = [preferences, triage, listings, agents, deals, messages, notifications]


def export_account(user: User, proof: ReauthenticationRequest) -> DataExportResponse:
    reauthenticate_user(user, proof)
    sessions = db.session.scalars(
        select(LoginSession).filter_by(user_id=user.id).order_by(LoginSession.id)
    )
    data: dict[str, object] = {
        "user": UserResponse.model_validate(user),
        "termsAcceptedAt": user.terms_accepted_at,
        "sessions": [
            {"pushToken": session.push_token, "expiresAt": session.expires_at}
            for session in sessions
        ],
    }
    for module in EXPORT_MODULES:
        data |= module.export_user_data(user.id)
    return DataExportResponse(exported_at=get_now(), data=data)
