"""What the editor shows about a draft while the buyer types."""

from uuid import UUID

from sqlalchemy import and_, func, select, true

from dormer.core.services import get_services
from dormer.listings.features import encode_features
from dormer.listings.models import Property
from dormer.matching.candidates import (
    CANDIDATE_COLUMNS,
    IS_NOT_DISMISSED,
    bind_preference_vector,
    pack_candidates,
    score_candidates,
    unpack_candidates,
)
from dormer.matching.filters import PASSES_FACT_FILTERS, bind_area, select_area_listings
from dormer.matching.packed_columns import fetch_packed_columns
from dormer.matching.schemas import LifestyleAttribute, Preview, PreviewRequest
from dormer.matching.score import MIN_MATCH_SCORE
from dormer.preferences.lookup import get_set_with_state

_is_candidate = and_(Property.geo_verified, PASSES_FACT_FILTERS, IS_NOT_DISMISSED)
_listings = select_area_listings(
    _is_candidate.label("is_candidate"), *CANDIDATE_COLUMNS, condition=true()
).subquery()
# One scan gives both the area's count and its candidates.
_select_area = select(
    func.int8send(func.count()),
    *pack_candidates(list(_listings.c)[1:], _listings.c.is_candidate),
)


def preview_draft(buyer_id: UUID, draft: PreviewRequest) -> Preview:
    state = get_set_with_state(buyer_id, draft.set_id)[1] if draft.set_id else None
    note = get_services().fit_scorer.encode_note(draft.lifestyle, draft.removed_attributes)
    parameters = bind_area(draft) | bind_preference_vector(note.vector) | {"buyer_id": buyer_id}
    area_count, *candidate_values = fetch_packed_columns(_select_area, parameters)
    candidates = unpack_candidates(candidate_values)
    parts = score_candidates(candidates, encode_features(draft.must_haves), note.vector, state)
    return Preview(
        area_count=int.from_bytes(area_count),
        fit_count=int((parts.scores >= MIN_MATCH_SCORE).sum()),
        attributes=[LifestyleAttribute.model_validate(item) for item in note.preferences],
        has_ignored_text=note.has_ignored_text,
    )
