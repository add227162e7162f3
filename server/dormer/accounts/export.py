"""Collects everything that Dormer stores about one user."""

from dormer.accounts.credentials import reauthenticate_user
from dormer.accounts.models import User
from dormer.accounts.schemas import DataExportResponse, ReauthenticationRequest, UserResponse
from dormer.agents import export as agents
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
    data: dict[str, object] = {"user": UserResponse.model_validate(user)}
    for module in EXPORT_MODULES:
        data |= module.export_user_data(user.id)
    return DataExportResponse(exported_at=get_now(), data=data)
