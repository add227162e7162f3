"""An agent's view of their clients."""

from dormer.accounts.guards import get_current_user
from dormer.agents import badges, pipeline
from dormer.agents.access import require_approved_agent, require_client
from dormer.agents.models import AgentLink
from dormer.agents.schemas import (
    Client,
    ClientActivityPage,
    ClientBadgePath,
    ClientIds,
    ClientMatchQuery,
    ClientPage,
    ClientPath,
    ClientQuery,
)
from dormer.core.pagination import PageQuery
from dormer.core.routing import Router
from dormer.matching.schemas import MatchPage
from dormer.preferences.changes import list_preference_changes
from dormer.preferences.schemas import PreferenceChangePage, PreferenceSetPage
from dormer.preferences.service import list_preference_sets
from dormer.triage.schemas import TriagePage, TriageQuery
from dormer.triage.service import list_triage

router = Router()


def _require_link(path: ClientPath, *, lock: bool = False) -> AgentLink:
    return require_client(get_current_user().id, path.buyer_id, lock=lock)


@router.get("/clients", guard=require_approved_agent)
def list_clients(query: ClientQuery) -> ClientPage:
    """List the pipeline by latest activity."""
    return pipeline.list_clients(get_current_user().id, query)


@router.get("/client-ids", guard=require_approved_agent)
def list_client_ids() -> ClientIds:
    """List every current client, so that the app can erase the former ones from its cache."""
    return ClientIds(buyer_ids=pipeline.list_client_ids(get_current_user().id))


@router.get("/clients/<buyerId>", guard=require_approved_agent)
def get_client(path: ClientPath) -> Client:
    return pipeline.describe_client(_require_link(path))


@router.delete("/clients/<buyerId>/badges/<badge>", guard=require_approved_agent)
def clear_client_badge(path: ClientBadgePath) -> None:
    """Remove the badge, and mark the notifications that it stands for as read."""
    badges.clear_badge(_require_link(path, lock=True), path.badge)


@router.get("/clients/<buyerId>/activity", guard=require_approved_agent)
def list_client_activity(path: ClientPath, query: PageQuery) -> ClientActivityPage:
    """List what the client did since linking, newest first."""
    return pipeline.list_activity(_require_link(path), query)


@router.get("/clients/<buyerId>/preference-sets", guard=require_approved_agent)
def list_client_preference_sets(path: ClientPath, query: PageQuery) -> PreferenceSetPage:
    return list_preference_sets(_require_link(path).buyer_id, query)


@router.get("/clients/<buyerId>/preference-changes", guard=require_approved_agent)
def list_client_preference_changes(path: ClientPath, query: PageQuery) -> PreferenceChangePage:
    """List the changes since linking, newest first."""
    link = _require_link(path)
    return list_preference_changes(link.buyer_id, query, since=link.since)


@router.get("/clients/<buyerId>/matches", guard=require_approved_agent)
def list_client_matches(path: ClientPath, query: ClientMatchQuery) -> MatchPage:
    return pipeline.list_client_matches(_require_link(path), query)


@router.get("/clients/<buyerId>/triage", guard=require_approved_agent)
def list_client_triage(path: ClientPath, query: TriageQuery) -> TriagePage:
    return list_triage(_require_link(path).buyer_id, query)
