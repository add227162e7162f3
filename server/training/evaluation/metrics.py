"""nDCG@5 and pairwise accuracy of a FitScorer on graded cases."""

import math
from dataclasses import dataclass
from itertools import groupby, permutations
from statistics import fmean

from dormer.fit.scorer import FitScorer
from dormer.fit.text_pairs import score_text_pair
from training.evaluation.cases import Case

CUTOFF = 5

# (score, grade) of each candidate listing for one note.
Ranking = list[tuple[float, int]]


@dataclass(frozen=True)
class Quality:
    ndcg: float
    pairwise_accuracy: float


def measure_quality(scorer: FitScorer, cases: list[Case]) -> Quality:
    rankings = [
        [(score_text_pair(scorer, case.note, text)[0], grade) for text, grade in case.candidates]
        for case in cases
    ]
    return Quality(
        fmean(map(compute_ndcg, rankings)), fmean(map(compute_pairwise_accuracy, rankings))
    )


def compute_ndcg(ranking: Ranking) -> float:
    """The gain of a grade is 2**grade - 1. Listings with equal scores share their mean gain."""
    gains: list[float] = []
    for _, tied in groupby(sorted(ranking, reverse=True), key=lambda item: item[0]):
        tied_gains = [2**grade - 1 for _, grade in tied]
        gains += [fmean(tied_gains)] * len(tied_gains)
    ideal_gains = sorted((2.0**grade - 1 for _, grade in ranking), reverse=True)
    return _compute_dcg(gains) / _compute_dcg(ideal_gains)


def _compute_dcg(gains: list[float]) -> float:
    return sum(gain / math.log2(index + 2) for index, gain in enumerate(gains[:CUTOFF]))


def compute_pairwise_accuracy(ranking: Ranking) -> float:
    """Return the share of differently graded pairs in the right order. A tie counts half."""
    return fmean(
        0.5 if score == other_score else float(score > other_score)
        for (score, grade), (other_score, other_grade) in permutations(ranking, 2)
        if grade > other_grade
    )
