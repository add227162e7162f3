"""Writes the test vectors that keep the app's tokenizer and scores equal to the server's."""

import json
from base64 import b64encode
from pathlib import Path

from dormer.fit.onnx_scorer import OnnxFitScorer
from dormer.fit.scorer import ListingInput
from training.evaluation.cases import load_descriptions, load_split

FILE_NAME = "test_vectors.json"
LISTING_COUNT = 10
UNUSUAL_NOTES = [
    "",
    " \t\r\n ",
    "🏡🐶❤️",
    "我们想要一个大院子",
    "Jardín grande y un café cerca, İstanbul ß \u212a \u0663",
    "constructor __proto__ toString hasOwnProperty",
    "DON\u2019T want stairs; we're done. We were told it's well-kept",
    "firepalce, basment, walkabel, gardens, kayaking",
    "1,850 sq. ft. on .25 or 2.5 acres, built 1925, 1st floor, 3/2, $450,000, 55+ 1,23 007",
    "9" * 400,
    "Must haves:\r\n- garage\n\u2022 porch\n\nDealbreakers: HOA - carpet (sorry!) w/o pool...",
    "a Catholic family near a church\x00\u2028'",
    ("big yard and no stairs, " * 21)[:500],
]


def write_shared_vectors(model_directory: Path) -> None:
    scorer = OnnxFitScorer(model_directory)
    descriptions = list(load_descriptions().values())[:LISTING_COUNT]
    encodings = scorer.encode_listings([ListingInput(text) for text in descriptions])
    listing_vectors = [encoding.vector for encoding in encodings]
    notes = [*UNUSUAL_NOTES, *(case.note for case in load_split("validation"))]
    cases = [
        {
            "note": note,
            "tokenIds": scorer.tokenizer.tokenize_note(note).ids,
            "fits": scorer.score_listings(
                scorer.encode_note(note).vector, b"".join(listing_vectors)
            ).values.tolist(),
        }
        for note in notes
    ]
    content = {
        "listingVectors": [b64encode(vector).decode() for vector in listing_vectors],
        "cases": cases,
    }
    (model_directory / FILE_NAME).write_text(json.dumps(content) + "\n", encoding="utf-8")
