import pytest

from dormer.fit.attributes import ATTRIBUTES
from dormer.fit.explanation import (
    MAX_REASON_QUOTE_LENGTH,
    EvidenceStatus,
    explain_fit,
    extract_quote,
)
from dormer.fit.scorer import NEUTRAL_FIT, NEUTRAL_VECTOR, ListingInput, unpack_vectors
from dormer.fit.spans import Span, find_span
from dormer.listings.enums import Feature
from tests.fit.helpers import build_explanation, get_evidence
from training.evaluation.cases import load_descriptions


def test_each_preference_is_met_contradicted_or_not_mentioned(scorer):
    description = "Lovely home. The yard is fully fenced! HOA dues are $90."

    explanation = build_explanation(scorer, "fenced yard, a sauna, no HOA", description)

    assert {item.preference.key: (item.status, item.quote) for item in explanation.evidence} == {
        "fenced_yard": (EvidenceStatus.MET, "The yard is fully fenced"),
        "hoa": (EvidenceStatus.CONTRADICTED, "HOA dues are $90"),
        "sauna": (EvidenceStatus.NOT_MENTIONED, None),
    }


def test_the_reason_quotes_the_strongest_preference_that_is_met(scorer):
    note = "A porch would be nice. A home office is a must."

    explanation = build_explanation(scorer, note, "Wide front porch. Private office downstairs.")

    assert explanation.reason.text == "Home office: “Private office downstairs”"


def test_inferred_evidence_gives_no_reason(scorer):
    assert build_explanation(scorer, "a home office", "Large bonus room.").reason is None


def test_a_structured_feature_gives_a_reason_without_a_quote(scorer):
    explanation = build_explanation(scorer, "a garage", "Nice home.", features=[Feature.GARAGE])

    assert explanation.reason.text == "Garage"


def test_an_abbreviation_does_not_end_the_quote(scorer):
    explanation = build_explanation(scorer, "a workshop", "A 900 sq. ft. workshop awaits.")

    assert explanation.reason.quote == "A 900 sq. ft. workshop awaits"


def test_the_fallback_fit_gives_no_reason(scorer):
    (encoding,) = scorer.encode_listings([ListingInput("Front porch.")])
    preferences = scorer.encode_note("a porch").preferences

    explanation = explain_fit(
        preferences, NEUTRAL_FIT, encoding.vector, encoding.spans, "Front porch."
    )

    assert explanation.reason is None


def test_a_neutral_vector_quotes_nothing_whatever_the_spans(scorer):
    (encoding,) = scorer.encode_listings([ListingInput("Front porch.")])
    preferences = scorer.encode_note("a porch").preferences

    explanation = explain_fit(preferences, 0.9, NEUTRAL_VECTOR, encoding.spans, "Front porch.")

    assert [item.quote for item in explanation.evidence] == [None]


def test_a_long_sentence_is_cut_at_words_around_the_evidence():
    sentence = "word " * 40 + "sauna " + "word " * 40

    quote = extract_quote(sentence, Span(0, len(sentence), sentence.index("sauna")), 60)

    assert quote == f"…word sauna{' word' * 9}…"


@pytest.mark.parametrize(
    ("remainder", "expected_ending"),
    [
        ("airport terminal", "airport…"),
        ("airports, shops", "airports…"),
        ("airport/downtown", "airport…"),
        ("international airport", "the…"),
        ("$125,000,000 airport", "the…"),
    ],
)
def test_a_cut_removes_only_the_word_that_it_splits(remainder, expected_ending):
    prefix = "Close to parks, shops, cafes, theaters, museums and the "
    sentence = prefix + remainder

    quote = extract_quote(sentence, Span(0, len(sentence), 0), len(prefix) + len("airport "))

    assert quote.endswith(f" {expected_ending}")


def test_a_cut_keeps_a_phrase_that_is_joined_to_the_preceding_words():
    sentence = "Has a living/dining/kitchen/laundry/pantry " + "word " * 40

    quote = extract_quote(sentence, Span(0, len(sentence), sentence.index("pantry")), 70)

    assert quote.startswith("…pantry word")


def test_a_shortened_quote_alone_still_shows_its_attribute(scorer):
    results = []
    for description in load_descriptions().values():
        (encoding,) = scorer.encode_listings([ListingInput(description)])
        for index, attribute in enumerate(ATTRIBUTES):
            span = find_span(encoding.spans, index)
            if span and (quote := extract_quote(description, span, MAX_REASON_QUOTE_LENGTH)):
                evidence = int(unpack_vectors(encoding.vector)[0, index])
                results.append(evidence * get_evidence(scorer, quote, attribute.key) > 0)

    assert sum(results) / len(results) >= 0.98
