import json
from base64 import b64decode

import pytest

from dormer.fit.onnx_scorer import MODEL_DIRECTORY
from training.evaluation.cases import SPLITS, load_graded_notes, load_split
from training.evaluation.metrics import compute_ndcg, compute_pairwise_accuracy, measure_quality
from training.phrase_files import PHRASE_DIRECTORY

SHARED_VECTORS = json.loads((MODEL_DIRECTORY / "test_vectors.json").read_text(encoding="utf-8"))


@pytest.mark.parametrize(
    ("split", "min_ndcg", "min_pairwise_accuracy"),
    [
        ("sealed", 0.81, 0.88),
        ("independent", 0.80, 0.86),
        ("validation", 0.93, 0.95),
        ("test", 0.91, 0.93),
        ("holdout", 0.88, 0.92),
    ],
)
def test_ranking_quality_stays_above_the_floor(scorer, split, min_ndcg, min_pairwise_accuracy):
    quality = measure_quality(scorer, load_split(split))

    assert quality.ndcg >= min_ndcg
    assert quality.pairwise_accuracy >= min_pairwise_accuracy


@pytest.mark.parametrize("split", SPLITS)
def test_no_evaluation_note_is_a_graded_training_note(split):
    training_cases = load_graded_notes(PHRASE_DIRECTORY / "graded" / "notes.jsonl")

    training_notes = {case.note.lower() for case in training_cases}

    assert training_notes.isdisjoint(case.note.lower() for case in load_split(split))


def test_tied_scores_earn_half_of_the_pairwise_accuracy():
    assert compute_pairwise_accuracy([(0.5, 2), (0.5, 0)]) == 0.5


def test_a_reversed_ranking_is_discounted():
    assert compute_ndcg([(0.1, 2), (0.9, 0)]) == pytest.approx(0.6309, abs=1e-4)


def test_the_model_files_stay_under_8_mb():
    assert sum(path.stat().st_size for path in MODEL_DIRECTORY.iterdir()) < 8_000_000


def test_the_tokenizer_matches_the_vectors_shared_with_the_app(scorer):
    cases = SHARED_VECTORS["cases"]

    token_ids = [scorer.tokenizer.tokenize_note(case["note"]).ids for case in cases]

    assert token_ids == [case["tokenIds"] for case in cases]


def test_fits_match_the_vectors_shared_with_the_app(scorer):
    cases = SHARED_VECTORS["cases"]
    listing_vectors = b"".join(map(b64decode, SHARED_VECTORS["listingVectors"]))

    fits = [
        scorer.score_listings(
            scorer.encode_note(case["note"]).vector, listing_vectors
        ).values.tolist()
        for case in cases
    ]

    assert fits == [case["fits"] for case in cases]
