from uuid import uuid4

from sqlalchemy import bindparam, select

from dormer.accounts.models import User
from dormer.agents.models import AgentLink
from dormer.core.database import db
from dormer.core.schemas import ResponseModel
from dormer.core.services import get_now
from dormer.crm.models import CrmConnection, CrmDelivery, CrmEvent
from dormer.crm.schemas import CrmClient, CrmPayload
from dormer.crm.tasks import start_delivery

# The lock keeps a simultaneous disconnect from failing the insert of a delivery.
_lock_crm_connection = (
    select(CrmConnection.agent_id)
    .where(CrmConnection.agent_id == bindparam("agent_id"))
    .with_for_update(read=True, key_share=True)
)


def queue_crm_event(link: AgentLink, event: CrmEvent, data: ResponseModel | None = None) -> None:
    """Add a delivery to the current transaction, if the agent of `link` has connected a CRM.

    The payload's `data` holds `client` and the fields of `data`.
    """
    agent_id = db.session.connection().scalar(_lock_crm_connection, {"agent_id": link.agent_id})
    if agent_id is None:
        return
    client = CrmClient.model_validate(db.session.get_one(User, link.buyer_id))
    event_fields = data.model_dump(mode="json") if data else {}
    payload = CrmPayload(
        id=uuid4(),
        event=event,
        occurred_at=get_now(),
        data={"client": client.model_dump(mode="json"), **event_fields},
    )
    delivery = CrmDelivery(
        id=payload.id,
        agent_id=agent_id,
        link_id=link.id,
        event=event,
        payload=payload.model_dump_json(),
    )
    db.session.add(delivery)
    start_delivery(delivery)
