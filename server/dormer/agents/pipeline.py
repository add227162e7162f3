"""An agent's list of clients, and the activity feed of one client."""

import re
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, bindparam, func, or_, select

from dormer.accounts.models import User
from dormer.agents.access import GRANTS_ACCESS, build_not_found_error
from dormer.agents.models import AgentLink, ClientActivity, ClientBadge
from dormer.agents.schemas import (
    BadgeCounts,
    Client,
    ClientActivityItem,
    ClientActivityPage,
    ClientMatchQuery,
    ClientPage,
    ClientQuery,
)
from dormer.core.database import db
from dormer.core.pagination import PageQuery, fetch_page
from dormer.listings.models import Property
from dormer.listings.summaries import load_summaries
from dormer.matching.match_lists import list_matches
from dormer.matching.schemas import MatchPage
from dormer.preferences.models import PreferenceSet

MIN_PHONE_DIGIT_COUNT = 3


def _select_first_set(
    buyer_id: UUID | SQLColumnExpression[UUID], column: SQLColumnExpression[Any]
) -> Select[Any]:
    own_sets = select(column).where(PreferenceSet.buyer_id == buyer_id)
    return own_sets.order_by(PreferenceSet.sequence).limit(1)


_last_address = select(func.coalesce(Property.address, Property.city)).where(
    Property.id == AgentLink.last_activity_property_id
)
_set_summary = func.jsonb_build_object(
    *("name", PreferenceSet.name),
    *("area_label", PreferenceSet.area_label),
    *("price_min", PreferenceSet.price_min),
    *("price_max", PreferenceSet.price_max),
)
_select_clients = (
    select(
        AgentLink.buyer_id,
        AgentLink.source,
        AgentLink.since,
        AgentLink.badges,
        AgentLink.last_activity_at,
        AgentLink.last_activity_kind,
        User.display_name,
        User.phone,
        User.email,
        _last_address.label("last_activity_address"),
        _select_first_set(AgentLink.buyer_id, _set_summary).label("first_set"),
    )
    .join(User, User.id == AgentLink.buyer_id)
    .where(GRANTS_ACCESS)
)
_select_counts = select(
    func.count(AgentLink.id).label("client_count"),
    func.count().filter(func.cardinality(AgentLink.badges) > 0).label("badged_count"),
    *(
        func.count().filter(AgentLink.badges.contains([badge])).label(badge.value)
        for badge in ClientBadge
    ),
).where(AgentLink.agent_id == bindparam("agent_id"), GRANTS_ACCESS)


def _build_search_conditions(search: str) -> list[ColumnElement[bool]]:
    """Match a phone number in any format, or else every word against the name and email."""
    digits = re.sub(r"[\s().+-]", "", search)
    if digits.isdecimal() and len(digits) >= MIN_PHONE_DIGIT_COUNT:
        return [User.phone.contains(digits)]
    return [
        or_(
            User.display_name.icontains(word, autoescape=True),
            User.email.icontains(word, autoescape=True),
        )
        for word in search.split()
    ]


def list_clients(agent_id: UUID, query: ClientQuery) -> ClientPage:
    statement = _select_clients.where(
        AgentLink.agent_id == agent_id, *_build_search_conditions(query.search)
    )
    if query.badge:
        statement = statement.where(AgentLink.badges.contains([query.badge]))
    rows, cursor = fetch_page(statement, query, [AgentLink.last_activity_at, AgentLink.id])
    counts = db.session.execute(_select_counts, {"agent_id": agent_id}).one()
    return ClientPage(
        items=[Client.model_validate(row) for row in rows],
        next_cursor=cursor,
        client_count=counts.client_count,
        badged_client_count=counts.badged_count,
        badge_counts=BadgeCounts.model_validate(counts),
    )


def list_client_ids(agent_id: UUID) -> list[UUID]:
    statement = select(AgentLink.buyer_id).where(AgentLink.agent_id == agent_id, GRANTS_ACCESS)
    return list(db.session.scalars(statement))


def list_client_matches(link: AgentLink, query: ClientMatchQuery) -> MatchPage:
    set_id = query.set_id or db.session.scalar(_select_first_set(link.buyer_id, PreferenceSet.id))
    if set_id is None:
        return MatchPage(items=[], total_count=0)
    return list_matches(link.buyer_id, set_id, query)


def describe_client(link: AgentLink) -> Client:
    statement = _select_clients.where(AgentLink.id == link.id)
    row = db.session.execute(statement).first()
    if row is None:
        raise build_not_found_error(link.buyer_id)
    return Client.model_validate(row)


def list_activity(link: AgentLink, query: PageQuery) -> ClientActivityPage:
    statement = select(ClientActivity).where(ClientActivity.link_id == link.id)
    rows, cursor = fetch_page(statement, query, [ClientActivity.sequence])
    entries = [row.ClientActivity for row in rows]
    summaries = load_summaries([entry.property_id for entry in entries if entry.property_id])
    items = [
        ClientActivityItem(
            id=entry.id,
            kind=entry.kind,
            at=entry.at,
            property=entry.property_id and summaries.get(entry.property_id),
        )
        for entry in entries
    ]
    return ClientActivityPage(items=items, next_cursor=cursor)
