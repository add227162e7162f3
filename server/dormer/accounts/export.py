"""Collects everything that Dormer stores about one user."""

from dormer.accounts.credentials import reauthenticate_user
from dormer.accounts.models import User
from dormer.accounts.schemas import DataExportResponse, ReauthenticationRequest, UserResponse
from dormer.core.services import get_now
from dormer.notifications import export as notifications

EXPORT_FUNCTIONS = [notifications.export_user_data]


def export_account(user: User, proof: ReauthenticationRequest) -> DataExportResponse:
    reauthenticate_user(user, proof)
    data: dict[str, object] = {"user": UserResponse.model_validate(user)}
    for export_user_data in EXPORT_FUNCTIONS:
        data |= export_user_data(user.id)
    return DataExportResponse(exported_at=get_now(), data=data)
