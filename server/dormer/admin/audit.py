"""Records which operator did what, and when."""

from uuid import UUID

from sqlalchemy import func, select

from dormer.accounts.models import User
from dormer.admin.models import AdminAction, AdminActionKind
from dormer.admin.schemas import AdminActionPage, AdminActionResponse
from dormer.core.database import db
from dormer.core.pagination import PageQuery, fetch_page
from dormer.listings.models import Property


def record_action(
    operator: User,
    kind: AdminActionKind,
    *,
    user_id: UUID | None = None,
    property_id: UUID | None = None,
    note: str | None = None,
) -> None:
    db.session.add(
        AdminAction(
            operator_id=operator.id,
            operator_name=operator.display_name,
            kind=kind,
            subject_user_id=user_id,
            property_id=property_id,
            note=note or None,
        )
    )


def list_actions(query: PageQuery) -> AdminActionPage:
    subject_name = func.coalesce(User.display_name, Property.address, Property.city)
    statement = (
        select(*AdminAction.__table__.columns, subject_name.label("subject_name"))
        .outerjoin_from(AdminAction, User)
        .outerjoin_from(AdminAction, Property)
    )
    rows, cursor = fetch_page(statement, query, [AdminAction.sequence])
    items = [AdminActionResponse.model_validate(row) for row in rows]
    return AdminActionPage(items=items, next_cursor=cursor)
