"""What the editor shows about a draft while the buyer types."""

from uuid import UUID

from dormer.core.services import get_services
from dormer.listings.features import encode_features
from dormer.matching.area_lists import bind_narrowed_area, count_area_listings
from dormer.matching.candidates import load_candidates, score_candidates
from dormer.matching.rematch import SELECT_CANDIDATES
from dormer.matching.schemas import LifestyleAttribute, Preview, PreviewRequest
from dormer.matching.score import MIN_MATCH_SCORE
from dormer.preferences.lookup import get_set_with_state


def preview_draft(buyer_id: UUID, draft: PreviewRequest) -> Preview:
    state = get_set_with_state(buyer_id, draft.set_id)[1] if draft.set_id else None
    note = get_services().fit_scorer.encode_note(draft.lifestyle, draft.removed_attributes)
    parameters = bind_narrowed_area(draft, is_narrowed=False) | {"buyer_id": buyer_id}
    candidates = load_candidates(SELECT_CANDIDATES, parameters, note.vector)
    parts = score_candidates(candidates, encode_features(draft.must_haves), note.vector, state)
    return Preview(
        area_count=count_area_listings(parameters),
        fit_count=int((parts.scores >= MIN_MATCH_SCORE).sum()),
        attributes=[LifestyleAttribute.model_validate(item) for item in note.preferences],
        has_ignored_text=note.has_ignored_text,
    )
