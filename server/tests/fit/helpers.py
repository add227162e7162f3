from dormer.fit.attributes import ATTRIBUTE_INDEXES
from dormer.fit.explanation import explain_fit
from dormer.fit.scorer import ListingInput, unpack_vectors


def get_weight(scorer, note, key):
    return int(unpack_vectors(scorer.encode_note(note).vector)[0, ATTRIBUTE_INDEXES[key]])


def get_evidence(scorer, description, key, **facts):
    (encoding,) = scorer.encode_listings([ListingInput(description, **facts)])
    return int(unpack_vectors(encoding.vector)[0, ATTRIBUTE_INDEXES[key]])


def compute_fit(scorer, note, description, **facts):
    (encoding,) = scorer.encode_listings([ListingInput(description, **facts)])
    return float(scorer.score_listings(scorer.encode_note(note).vector, encoding.vector).values[0])


def build_explanation(scorer, note, description, **facts):
    (encoding,) = scorer.encode_listings([ListingInput(description, **facts)])
    fit = compute_fit(scorer, note, description, **facts)
    preferences = scorer.encode_note(note).preferences
    return explain_fit(preferences, fit, encoding.vector, encoding.spans, description)
