"""The FitScorer that runs the bundled model. training/graph.py defines its inputs and outputs."""

import json
from collections.abc import Collection, Sequence
from pathlib import Path
from typing import Any

import numpy as np
import onnxruntime
from numpy.typing import NDArray

from dormer.fit.attributes import ATTRIBUTES
from dormer.fit.facts import encode_facts
from dormer.fit.quotes import select_spans
from dormer.fit.scorer import (
    VECTOR_SIZE,
    ListingEncoding,
    ListingInput,
    NoteEncoding,
    unpack_vectors,
)
from dormer.fit.spans import NO_SENTENCE, pack_spans
from dormer.fit.statements import StatementFinder, count_statements
from dormer.fit.tokenizer import SENTENCE_END_ID, Tokenizer, TokenizerRules

MODEL_DIRECTORY = Path(__file__).parent / "model"
MODEL_FILE_NAME = "lifestyle.onnx"
TOKENIZER_FILE_NAME = "tokenizer.json"
STATEMENTS_FILE_NAME = "statements.json"
MAX_DESCRIPTION_LENGTH = 10_000

# The runtime requires every input on every run. These make the unused branches trivial.
IDLE_INPUTS: dict[str, NDArray[Any]] = {
    "note_token_ids": np.array([SENTENCE_END_ID], np.int32),
    "attribute_mask": np.ones(VECTOR_SIZE, np.float32),
    "listing_token_ids": np.array([SENTENCE_END_ID], np.int32),
    "listing_facts": np.zeros(VECTOR_SIZE, np.float32),
    "statement_counts": np.zeros(2 * VECTOR_SIZE, np.float32),
    "preference_vectors": np.zeros((1, VECTOR_SIZE), np.int8),
    "listing_vectors": np.zeros((1, 1, VECTOR_SIZE), np.int8),
}


class OnnxFitScorer:
    def __init__(self, model_directory: Path = MODEL_DIRECTORY) -> None:
        config = json.loads((model_directory / TOKENIZER_FILE_NAME).read_text(encoding="utf-8"))
        if config["attributeKeys"] != [attribute.key for attribute in ATTRIBUTES]:
            raise ValueError(f"The model in {model_directory} was trained for other ATTRIBUTES")
        self.model_version: str = config["modelVersion"]
        rules = TokenizerRules(
            config["pattern"], config["replacements"], config["numberBounds"], config["numberWords"]
        )
        self.tokenizer = Tokenizer(rules, config["vocabulary"])
        statements_text = (model_directory / STATEMENTS_FILE_NAME).read_text(encoding="utf-8")
        self._statement_finder = StatementFinder(json.loads(statements_text))
        options = onnxruntime.SessionOptions()
        # Runs are short, and requests already run in parallel.
        options.intra_op_num_threads = 1
        self._session = onnxruntime.InferenceSession(
            model_directory / MODEL_FILE_NAME, options, providers=["CPUExecutionProvider"]
        )

    def encode_listings(self, listings: Sequence[ListingInput]) -> list[ListingEncoding]:
        return [self._encode_listing(listing) for listing in listings]

    def encode_note(self, note: str, removed_keys: Collection[str] = ()) -> NoteEncoding:
        mask = [attribute.key not in removed_keys for attribute in ATTRIBUTES]
        vector, has_ignored_text = self._run_model(
            ["preference_vector", "has_ignored_text"],
            note_token_ids=np.array(self.tokenizer.tokenize_note(note).ids, np.int32),
            attribute_mask=np.array(mask, np.float32),
        )
        return NoteEncoding(vector.tobytes(), bool(has_ignored_text.item()), self.model_version)

    def score_listings(
        self, preference_vector: bytes, listing_vectors: bytes
    ) -> NDArray[np.float32]:
        return self._score_groups(preference_vector, unpack_vectors(listing_vectors)[np.newaxis])

    def score_pairs(self, preference_vectors: bytes, listing_vectors: bytes) -> NDArray[np.float32]:
        groups = unpack_vectors(listing_vectors)[:, np.newaxis]
        return self._score_groups(preference_vectors, groups)

    def _score_groups(
        self, preference_vectors: bytes, listing_groups: NDArray[np.int8]
    ) -> NDArray[np.float32]:
        """Score preference vector i with every listing vector in listing_groups[i]."""
        if listing_groups.size == 0:
            return np.empty(0, np.float32)
        (fits,) = self._run_model(
            ["fits"],
            preference_vectors=unpack_vectors(preference_vectors),
            listing_vectors=listing_groups,
        )
        return fits.ravel()

    def _encode_listing(self, listing: ListingInput) -> ListingEncoding:
        description = listing.description[:MAX_DESCRIPTION_LENGTH]
        tokens = self.tokenizer.tokenize_description(description)
        statements = self._statement_finder.find_statements(description, tokens)
        facts = encode_facts(listing)
        vector, stated_signs, is_about_residents = self._run_model(
            ["listing_vector", "stated_signs", "is_about_residents"],
            listing_token_ids=np.array(tokens.ids, np.int32),
            listing_facts=facts,
            statement_counts=count_statements(statements),
        )
        confirmed = [item for item in statements if item.sign == stated_signs[item.attribute_index]]
        is_listed = (stated_signs != 0) & (facts == stated_signs)
        spans = dict.fromkeys(np.flatnonzero(is_listed).tolist(), NO_SENTENCE)
        spans |= select_spans(confirmed, tokens, np.flatnonzero(is_about_residents).tolist())
        return ListingEncoding(vector.tobytes(), pack_spans(spans), self.model_version)

    def _run_model(self, output_names: list[str], **inputs: NDArray[Any]) -> list[NDArray[Any]]:
        outputs: list[NDArray[Any]] = self._session.run(output_names, IDLE_INPUTS | inputs)
        return outputs
