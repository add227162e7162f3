"""An agent's CRM connection and its delivery log."""

from uuid import UUID, uuid4

from sqlalchemy import delete, func, inspect, select
from sqlalchemy.dialects.postgresql import insert

from dormer.accounts.models import User
from dormer.agents.models import AgentLink
from dormer.core.database import db
from dormer.core.errors import ConflictError, InvalidInputError, NotFoundError
from dormer.core.outbound import FailureCause, OutboundRequestError, resolve_allowed_addresses
from dormer.core.pagination import PageQuery, fetch_page
from dormer.core.rate_limits import enforce_rate_limit
from dormer.core.services import get_now, get_services, get_settings
from dormer.crm.models import CrmConnection, CrmDelivery, DeliveryState
from dormer.crm.schemas import (
    CrmAttemptResult,
    CrmConnectionRequest,
    CrmConnectionResponse,
    CrmDeliveryPage,
    CrmDeliveryResponse,
    CrmPayload,
)
from dormer.crm.sending import encrypt_secret, send_payload
from dormer.crm.tasks import start_delivery

RESOLUTION_TIMEOUT_SECONDS = 2
# A host that does not resolve now may resolve later, so only these causes refuse a URL.
URL_ERROR_CODES = {
    FailureCause.INVALID_URL: "invalid_url",
    FailureCause.HTTPS_REQUIRED: "https_required",
    FailureCause.ADDRESS_NOT_ALLOWED: "address_not_allowed",
}


def get_connection(agent_id: UUID) -> CrmConnectionResponse:
    connection = db.session.get(CrmConnection, agent_id)
    is_failed = (CrmDelivery.agent_id == agent_id, CrmDelivery.state == DeliveryState.FAILED)
    failed_count = db.session.execute(select(func.count()).where(*is_failed)).scalar_one()
    return CrmConnectionResponse(
        crm_url=connection.url if connection else None,
        failed_delivery_count=failed_count,
        max_attempts=len(get_settings().crm_retry_delays_seconds) + 1,
    )


def save_connection(agent_id: UUID, request: CrmConnectionRequest) -> CrmConnectionResponse:
    enforce_rate_limit("20/minute", "save_crm_connection", agent_id)
    _check_url(request.crm_url)
    if request.crm_secret:
        values = {"url": request.crm_url, "encrypted_secret": encrypt_secret(request.crm_secret)}
        statement = insert(CrmConnection).values(agent_id=agent_id, **values)
        db.session.execute(
            statement.on_conflict_do_update(index_elements=["agent_id"], set_=values)
        )
    elif connection := db.session.get(CrmConnection, agent_id, with_for_update=True):
        connection.url = request.crm_url
    else:
        raise InvalidInputError("missing", "crmSecret is required to connect", field="crmSecret")
    return get_connection(agent_id)


def delete_connection(agent_id: UUID) -> None:
    """The delivery log, pending events included, goes with it."""
    db.session.execute(delete(CrmConnection).where(CrmConnection.agent_id == agent_id))


def send_test_event(agent_id: UUID) -> CrmAttemptResult:
    enforce_rate_limit("10/minute;100/day", "send_crm_test", agent_id)
    connection = db.session.get(CrmConnection, agent_id)
    if connection is None:
        raise ConflictError("crm_not_connected", "The agent has saved no crmUrl")
    payload = CrmPayload(id=uuid4(), event="test", occurred_at=get_now(), data={})
    # Returns the database connection to the pool for the duration of the request.
    db.session.commit()
    return send_payload(connection, payload.model_dump_json())


def list_deliveries(agent_id: UUID, query: PageQuery) -> CrmDeliveryPage:
    statement = (
        select(CrmDelivery, User.display_name)
        .join(AgentLink, AgentLink.id == CrmDelivery.link_id)
        .join(User, User.id == AgentLink.buyer_id)
        .where(CrmDelivery.agent_id == agent_id)
    )
    rows, cursor = fetch_page(statement, query, [CrmDelivery.sequence])
    items = [
        CrmDeliveryResponse(**inspect(row.CrmDelivery).dict, client_name=row.display_name)
        for row in rows
    ]
    return CrmDeliveryPage(items=items, next_cursor=cursor)


def retry_delivery(agent_id: UUID, delivery_id: UUID) -> None:
    statement = select(CrmDelivery).filter_by(id=delivery_id, agent_id=agent_id)
    delivery = db.session.scalar(statement.with_for_update())
    if delivery is None:
        raise NotFoundError("delivery_not_found", f"The agent has no delivery {delivery_id}")
    if delivery.state != DeliveryState.FAILED:
        raise ConflictError("delivery_not_failed", f"state is {delivery.state}, not failed")
    start_delivery(delivery)


def _check_url(url: str) -> None:
    try:
        resolve_allowed_addresses(url, get_services().address_policy, RESOLUTION_TIMEOUT_SECONDS)
    except OutboundRequestError as error:
        if code := URL_ERROR_CODES.get(error.cause):
            # The error's own text can name an internal address.
            detail = "crmUrl must be a well-formed HTTPS URL on a public address"
            raise InvalidInputError(code, detail, field="crmUrl") from None
