from dormer.accounts.guards import get_current_user, require_buyer
from dormer.core.pagination import PageQuery
from dormer.core.routing import Router
from dormer.matching import (
    area_lists,
    discoveries,
    interactions,
    map_view,
    match_lists,
    preview,
    tendencies,
)
from dormer.matching.schemas import (
    AreaPage,
    AreaQuery,
    Discoveries,
    InteractionRequest,
    Learning,
    MapQuery,
    MapView,
    MatchPage,
    Preview,
    PreviewRequest,
    PropertyMatch,
    PropertyMatchPath,
)
from dormer.preferences.schemas import PreferenceSetPath

router = Router()


@router.get("/preference-sets/<id>/matches", guard=require_buyer)
def list_matches(path: PreferenceSetPath, query: PageQuery) -> MatchPage:
    """List Matched, the best first."""
    return match_lists.list_matches(get_current_user().id, path.id, query)


@router.get("/preference-sets/<id>/matches/<propertyId>", guard=require_buyer)
def get_property_match(path: PropertyMatchPath) -> PropertyMatch:
    """Explain any home against the set."""
    return match_lists.get_property_match(get_current_user().id, path.id, path.property_id)


@router.get("/preference-sets/<id>/properties", guard=require_buyer)
def list_area_listings(path: PreferenceSetPath, query: AreaQuery) -> AreaPage:
    """List All, the newest first."""
    return area_lists.list_area_listings(get_current_user().id, path.id, query)


@router.get("/preference-sets/<id>/map", guard=require_buyer)
def get_map_view(path: PreferenceSetPath, query: MapQuery) -> MapView:
    """Get the pins and clusters of All inside a viewport."""
    return map_view.get_map_view(get_current_user().id, path.id, query)


@router.get("/preference-sets/<id>/discoveries", guard=require_buyer)
def find_discoveries(path: PreferenceSetPath) -> Discoveries:
    """Find homes that miss one must-have, and edits that would add matches."""
    return discoveries.find_discoveries(get_current_user().id, path.id)


@router.get("/preference-sets/<id>/learning", guard=require_buyer)
def get_learning(path: PreferenceSetPath) -> Learning:
    return tendencies.get_learning(get_current_user().id, path.id)


@router.delete("/preference-sets/<id>/learning", guard=require_buyer)
def reset_learning(path: PreferenceSetPath) -> None:
    tendencies.reset_learning(get_current_user().id, path.id)


@router.post("/preference-previews", guard=require_buyer, stores_response=False)
def preview_draft(body: PreviewRequest) -> Preview:
    """Count the homes that fit a draft, and read its note. Stores nothing."""
    return preview.preview_draft(get_current_user().id, body)


@router.post("/interactions", guard=require_buyer)
def record_open(body: InteractionRequest) -> None:
    """Record that the buyer opened a home."""
    interactions.record_open(get_current_user().id, body.property_id, body.set_id)
