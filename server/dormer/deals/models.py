from enum import StrEnum
from typing import TYPE_CHECKING, ClassVar
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from dormer.accounts.models import Role
from dormer.core.database import Base, CreationTime, PrimaryKey, UserId
from dormer.core.services import get_now


class Deal(Base):
    """A showing or an offer. Each subclass maps `state` with its own enum."""

    __abstract__ = True
    OPEN_STATES: ClassVar[tuple[StrEnum, ...]]
    # The state in which the buyer waits for the agent's first answer.
    UNANSWERED_STATE: ClassVar[StrEnum]

    id: Mapped[PrimaryKey]
    buyer_id: Mapped[UserId] = mapped_column(index=True)
    # Only the agent of this link ever sees the row.
    link_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("agent_links.id", ondelete="SET NULL"), index=True
    )
    property_id: Mapped[UUID] = mapped_column(
        ForeignKey("properties.id", ondelete="CASCADE"), index=True
    )
    note: Mapped[str]
    # The fields of schemas.TimelineEntry, oldest first.
    timeline: Mapped[list[dict[str, str | None]]] = mapped_column(JSONB)
    updated_at: Mapped[CreationTime]

    if TYPE_CHECKING:
        state: Mapped[StrEnum]

    def set_state(self, state: StrEnum, role: Role | None) -> None:
        """`role` is None when unlinking causes the change."""
        self.state = state
        self.updated_at = get_now()
        entry = {"state": state, "role": role, "at": self.updated_at.isoformat()}
        self.timeline = [*(self.timeline or []), entry]
