"""Scores a note against a bare description, for the command line and the evaluation."""

from dormer.fit.explanation import explain_fit
from dormer.fit.scorer import FitScorer, ListingInput


def score_text_pair(scorer: FitScorer, note: str, description: str) -> tuple[float, str | None]:
    """Return the fit and the reason of a listing that has only a description."""
    note_encoding = scorer.encode_note(note)
    (listing,) = scorer.encode_listings([ListingInput(description)])
    fit = float(scorer.score_listings(note_encoding.vector, listing.vector).values[0])
    explanation = explain_fit(
        note_encoding.preferences, fit, listing.vector, listing.spans, description
    )
    return fit, explanation.reason.text if explanation.reason else None
