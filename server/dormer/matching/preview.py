"""What the editor shows about a draft while the buyer types."""

from uuid import UUID

from sqlalchemy import BigInteger, and_, bindparam, case, func, select, true

from dormer.core.services import get_services
from dormer.listings.features import encode_features
from dormer.listings.models import Property
from dormer.matching.candidates import (
    IS_NOT_DISMISSED,
    SCORING_COLUMNS,
    bind_preference_vector,
    pack_scoring_inputs,
    score_candidates,
    unpack_scoring_inputs,
)
from dormer.matching.filters import PASSES_FACT_FILTERS, bind_area, select_area_listings
from dormer.matching.packed_columns import fetch_packed_columns
from dormer.matching.schemas import LifestyleAttribute, Preview, PreviewRequest
from dormer.matching.score import MIN_MATCH_SCORE
from dormer.preferences.lookup import get_set_with_state

_is_candidate = and_(Property.geo_verified, PASSES_FACT_FILTERS, IS_NOT_DISMISSED)
_must_have_mask = bindparam("must_have_mask", type_=BigInteger)
_listings = select_area_listings(
    case((_is_candidate, Property.feature_mask.bitwise_and(_must_have_mask))).label("met_mask"),
    *SCORING_COLUMNS,
    condition=true(),
).subquery()
# Null for a home that is no candidate.
_met_mask, *_scoring_columns = _listings.c
# A home with every must-have always reaches MIN_MATCH_SCORE, and one with none of them never does.
# So one scan counts the area and the first kind, and loads only the homes between the two.
_select_area = select(
    func.int8send(func.count()),
    func.int8send(func.count().filter(_met_mask == _must_have_mask)),
    *pack_scoring_inputs(_scoring_columns, _met_mask != _must_have_mask, _met_mask != 0),
)


def preview_draft(buyer_id: UUID, draft: PreviewRequest) -> Preview:
    state = get_set_with_state(buyer_id, draft.set_id)[1] if draft.set_id else None
    note = get_services().fit_scorer.encode_note(draft.lifestyle, draft.removed_attributes)
    must_have_mask = encode_features(draft.must_haves)
    parameters = bind_area(draft) | bind_preference_vector(note.vector)
    parameters |= {"buyer_id": buyer_id, "must_have_mask": must_have_mask}
    area_count, certain_count, *values = fetch_packed_columns(_select_area, parameters)
    parts = score_candidates(unpack_scoring_inputs(values), must_have_mask, note.vector, state)
    return Preview(
        area_count=int.from_bytes(area_count),
        fit_count=int.from_bytes(certain_count) + int((parts.scores >= MIN_MATCH_SCORE).sum()),
        attributes=[LifestyleAttribute.model_validate(item) for item in note.preferences],
        has_ignored_text=note.has_ignored_text,
    )
