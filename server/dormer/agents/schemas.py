from uuid import UUID

from dormer.core.schemas import RequestModel


class ClientPath(RequestModel):
    buyer_id: UUID
