"""Loads the evaluation sets: model-written notes, each with model-labelled descriptions."""

import json
from pathlib import Path
from typing import Any, NamedTuple

DIRECTORY = Path(__file__).parent
# Its rows hold their descriptions.
INDEPENDENT_SPLIT = "independent"
# The other splits refer to the descriptions in listings.jsonl.
SPLITS = (INDEPENDENT_SPLIT, "sealed", "tuning", "validation", "test", "holdout")
GRADES = {"good": 2, "partial": 1, "poor": 0}


class Case(NamedTuple):
    note: str
    # (description, grade)
    candidates: list[tuple[str, int]]


def load_split(split: str) -> list[Case]:
    path = DIRECTORY / f"{split}.jsonl"
    if split == INDEPENDENT_SPLIT:
        return load_cases(path)
    return load_graded_notes(path)


def load_graded_notes(path: Path) -> list[Case]:
    """Read {"note", "good", "partial", "poor"} lines of ids in the listings.jsonl beside path."""
    descriptions = load_descriptions(path.parent)
    return [
        Case(
            row["note"],
            [(descriptions[id_], grade) for name, grade in GRADES.items() for id_ in row[name]],
        )
        for row in read_rows(path)
    ]


def load_cases(path: Path) -> list[Case]:
    """Read {"note", "candidates": [{"description", "grade"}]} lines."""
    return [
        Case(row["note"], [(item["description"], item["grade"]) for item in row["candidates"]])
        for row in read_rows(path)
    ]


def load_descriptions(directory: Path = DIRECTORY) -> dict[int, str]:
    return {row["id"]: row["description"] for row in read_rows(directory / "listings.jsonl")}


def read_rows(path: Path) -> list[dict[str, Any]]:
    return [json.loads(line) for line in path.read_text(encoding="utf-8").splitlines()]
