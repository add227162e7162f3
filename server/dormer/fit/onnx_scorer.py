"""The FitScorer that runs the bundled model. training/graph.py defines its inputs and outputs."""

import json
from bisect import bisect_left
from collections.abc import Collection, Sequence
from pathlib import Path
from typing import Any

import numpy as np
import onnxruntime
from numpy.typing import NDArray

from dormer.fit.attributes import ATTRIBUTES
from dormer.fit.facts import encode_facts
from dormer.fit.quote_check import QuoteCheck
from dormer.fit.scorer import (
    VECTOR_SIZE,
    ListingEncoding,
    ListingInput,
    NoteEncoding,
    unpack_vectors,
)
from dormer.fit.spans import NO_SENTENCE, Span, pack_spans
from dormer.fit.tokenizer import LINE_BREAK_ID, SENTENCE_END_ID, Tokenizer, TokenizerRules, Tokens

MODEL_DIRECTORY = Path(__file__).parent / "model"
MODEL_FILE_NAME = "lifestyle.onnx"
TOKENIZER_FILE_NAME = "tokenizer.json"
KEYWORDS_FILE_NAME = "quote_keywords.json"
MAX_DESCRIPTION_LENGTH = 10_000

# The runtime requires every input on every run. These make the unused branches trivial.
IDLE_INPUTS: dict[str, NDArray[Any]] = {
    "note_token_ids": np.array([SENTENCE_END_ID], np.int32),
    "attribute_mask": np.ones(VECTOR_SIZE, np.float32),
    "listing_token_ids": np.array([SENTENCE_END_ID], np.int32),
    "listing_facts": np.zeros(VECTOR_SIZE, np.float32),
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
        keywords = json.loads((model_directory / KEYWORDS_FILE_NAME).read_text(encoding="utf-8"))
        self._quote_check = QuoteCheck(keywords["keywords"], keywords["stems"])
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
        tokens = self.tokenizer.tokenize_description(listing.description[:MAX_DESCRIPTION_LENGTH])
        facts = encode_facts(listing)
        vector, is_stated, focus_indexes, is_about_residents = self._run_model(
            ["listing_vector", "is_stated", "focus_indexes", "is_about_residents"],
            listing_token_ids=np.array(tokens.ids, np.int32),
            listing_facts=facts,
        )
        sentences = _Sentences(tokens, np.flatnonzero(is_about_residents).tolist())
        spans = {}
        for index in np.flatnonzero(is_stated).tolist():
            key, focus_index = ATTRIBUTES[index].key, int(focus_indexes[index])
            if focus_index >= 0 and self._quote_check.has_keywords(key, tokens.ids, focus_index):
                spans[index] = sentences.find_span(focus_index)
            elif facts[index] == np.sign(vector[index]):
                spans[index] = NO_SENTENCE
        return ListingEncoding(vector.tobytes(), pack_spans(spans), self.model_version)

    def _run_model(self, output_names: list[str], **inputs: NDArray[Any]) -> list[NDArray[Any]]:
        outputs: list[NDArray[Any]] = self._session.run(output_names, IDLE_INPUTS | inputs)
        return outputs


class _Sentences:
    """Finds the sentence around a token. A sentence about residents is never quoted."""

    def __init__(self, tokens: Tokens, resident_token_indexes: list[int]) -> None:
        self._offsets = tokens.offsets
        self._boundaries = [
            index
            for index, token_id in enumerate(tokens.ids)
            if token_id in (SENTENCE_END_ID, LINE_BREAK_ID)
        ]
        self._unquotable = {bisect_left(self._boundaries, i) for i in resident_token_indexes}

    def find_span(self, token_index: int) -> Span:
        sentence_index = bisect_left(self._boundaries, token_index)
        if sentence_index == 0 or sentence_index in self._unquotable:
            return NO_SENTENCE
        start = self._offsets[self._boundaries[sentence_index - 1] + 1]
        end = self._offsets[self._boundaries[sentence_index]]
        return Span(start, end, self._offsets[token_index])
