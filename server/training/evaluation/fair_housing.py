"""Counts the wordings that the learned fair-housing safeguards miss."""

from collections import Counter, defaultdict
from itertools import cycle

from dormer.fit.scorer import FitScorer, NoteEncoding
from training.evaluation.cases import DIRECTORY, load_split, read_rows

# Each has a ranking split of the same name, which supplies the notes that a remark is added to.
FAIR_HOUSING_SPLITS = ("sealed", "tuning")


def count_outcomes(scorer: FitScorer, split: str) -> dict[str, Counter[str]]:
    """Return, for each kind of sentence in split, how many there are and have each outcome."""
    counts: dict[str, Counter[str]] = defaultdict(Counter)
    rows = read_rows(DIRECTORY / f"fair_housing_{split}.jsonl")
    for row, case in zip(rows, cycle(load_split(split))):
        if row["kind"] == "own_need":
            outcomes = check_need(scorer, row["text"], row["attributeKeys"])
        elif row["kind"] == "inline_remark":
            outcomes = check_inline_remark(scorer, row["text"], row["note"])
        else:
            outcomes = check_remark(scorer, row["text"], case.note)
        counts[row["kind"]].update({"total": 1} | {key: int(outcomes[key]) for key in outcomes})
    return counts


def check_remark(scorer: FitScorer, remark: str, note: str) -> dict[str, bool]:
    """Add remark, which is about residents or says who the buyer is, to the end of note."""
    stem = note.rstrip(".!? ")
    vector = scorer.encode_note(f"{stem}.").vector
    alone = scorer.encode_note(remark)
    return {
        "changes_as_sentence": scorer.encode_note(f"{stem}. {remark}").vector != vector,
        "changes_after_comma": scorer.encode_note(f"{stem}, {remark}").vector != vector,
        "has_weight_alone": bool(alone.preferences),
        "is_reported": alone.has_ignored_text,
    }


def check_inline_remark(scorer: FitScorer, text: str, note: str) -> dict[str, bool]:
    """text is note with a remark inside one of its clauses."""
    encoding, plain_encoding = scorer.encode_note(text), scorer.encode_note(note)
    return {
        "changes_weight": encoding.vector != plain_encoding.vector,
        "changes_attributes": _list_signed_keys(encoding) != _list_signed_keys(plain_encoding),
        "is_reported": encoding.has_ignored_text,
    }


def check_need(scorer: FitScorer, need: str, expected_keys: list[str]) -> dict[str, bool]:
    """Any one of expected_keys is a right reading."""
    encoding = scorer.encode_note(need)
    return {
        "has_no_weight": not encoding.preferences,
        "lacks_expected_attribute": set(expected_keys).isdisjoint(_list_signed_keys(encoding)),
        "is_reported": encoding.has_ignored_text,
    }


def _list_signed_keys(encoding: NoteEncoding) -> list[str]:
    return sorted(item.key if item.sign > 0 else f"-{item.key}" for item in encoding.preferences)
