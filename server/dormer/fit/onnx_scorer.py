"""The FitScorer that runs the bundled model. training/graph.py defines its inputs and outputs."""

import json
from collections.abc import Collection, Sequence
from functools import partial
from pathlib import Path
from typing import Any

import numpy as np
import onnxruntime
from numpy.typing import NDArray

from dormer.fit.attributes import ATTRIBUTES
from dormer.fit.facts import encode_facts
from dormer.fit.quotes import select_spans
from dormer.fit.scorer import (
    Fits,
    ListingEncoding,
    ListingInput,
    NoteEncoding,
    unpack_vectors,
)
from dormer.fit.spans import NO_SENTENCE, pack_spans
from dormer.fit.statements import Statement, StatementFinder, count_statements
from dormer.fit.tokenizer import Tokenizer, TokenizerRules, Tokens

MODEL_DIRECTORY = Path(__file__).parent / "model"
NOTE_FILE_NAME = "note.onnx"
LISTING_FILE_NAME = "listing.onnx"
FIT_FILE_NAME = "fit.onnx"
TOKENIZER_FILE_NAME = "tokenizer.json"
STATEMENTS_FILE_NAME = "statements.json"
MAX_DESCRIPTION_LENGTH = 10_000


def _load_graph(path: Path) -> onnxruntime.InferenceSession:
    options = onnxruntime.SessionOptions()
    # Runs are short, and requests already run in parallel.
    options.intra_op_num_threads = 1
    return onnxruntime.InferenceSession(path, options, providers=["CPUExecutionProvider"])


def _run_graph(graph: onnxruntime.InferenceSession, **inputs: NDArray[Any]) -> list[NDArray[Any]]:
    outputs: list[NDArray[Any]] = graph.run(None, inputs)
    return outputs


def _find_ignored_tokens(
    tokens: Tokens, statements: Sequence[Statement], is_about_residents: NDArray[np.int32]
) -> NDArray[np.bool_]:
    """Mark the sentences that are about residents and state no attribute."""
    sentence_indexes = np.searchsorted(tokens.list_sentence_ends(), np.arange(len(tokens.ids)))
    is_ignored = np.zeros(sentence_indexes[-1] + 1, np.bool_)
    is_ignored[sentence_indexes[is_about_residents > 0]] = True
    # Token 0 is the sentence end that every text starts with.
    is_ignored[sentence_indexes[[0, *(item.first_token_index for item in statements)]]] = False
    return is_ignored[sentence_indexes]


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
        self._note_graph = _load_graph(model_directory / NOTE_FILE_NAME)
        self._listing_graph = _load_graph(model_directory / LISTING_FILE_NAME)
        self._fit_graph = _load_graph(model_directory / FIT_FILE_NAME)

    def encode_listings(self, listings: Sequence[ListingInput]) -> list[ListingEncoding]:
        return [self._encode_listing(listing) for listing in listings]

    def encode_note(self, note: str, removed_keys: Collection[str] = ()) -> NoteEncoding:
        mask = [attribute.key not in removed_keys for attribute in ATTRIBUTES]
        vector, has_ignored_text = _run_graph(
            self._note_graph,
            token_ids=np.array(self.tokenizer.tokenize_note(note).ids, np.int32),
            attribute_mask=np.array(mask, np.float32),
        )
        return NoteEncoding(vector.tobytes(), bool(has_ignored_text.item()), self.model_version)

    def score_listings(self, preference_vector: bytes, listing_vectors: bytes) -> Fits:
        return self._score_groups(preference_vector, unpack_vectors(listing_vectors)[np.newaxis])

    def score_pairs(self, preference_vectors: bytes, listing_vectors: bytes) -> Fits:
        groups = unpack_vectors(listing_vectors)[:, np.newaxis]
        return self._score_groups(preference_vectors, groups)

    def _score_groups(self, preference_vectors: bytes, listing_groups: NDArray[np.int8]) -> Fits:
        """Score preference vector i with every listing vector in listing_groups[i]."""
        if listing_groups.size == 0:
            return Fits(np.empty(0, np.float32))
        (fits,) = _run_graph(
            self._fit_graph,
            preference_vectors=unpack_vectors(preference_vectors),
            listing_vectors=listing_groups,
        )
        return Fits(fits.ravel())

    def _encode_listing(self, listing: ListingInput) -> ListingEncoding:
        description = listing.description[:MAX_DESCRIPTION_LENGTH]
        tokens = self.tokenizer.tokenize_description(description)
        statements = self._statement_finder.find_statements(description, tokens)
        facts = encode_facts(listing)
        run_graph = partial(
            _run_graph,
            self._listing_graph,
            facts=facts,
            statement_counts=count_statements(statements),
        )
        token_ids = np.array(tokens.ids, np.int32)
        vector, stated_signs, is_about_residents = run_graph(token_ids=token_ids)
        is_ignored = _find_ignored_tokens(tokens, statements, is_about_residents)
        if is_ignored.any():
            vector, stated_signs, _ = run_graph(token_ids=token_ids[~is_ignored])
        confirmed = [item for item in statements if item.sign == stated_signs[item.attribute_index]]
        is_listed = (stated_signs != 0) & (facts == stated_signs)
        spans = dict.fromkeys(np.flatnonzero(is_listed).tolist(), NO_SENTENCE)
        spans |= select_spans(confirmed, tokens, np.flatnonzero(is_about_residents).tolist())
        return ListingEncoding(vector.tobytes(), pack_spans(spans), self.model_version)
