"""The exported ONNX graph, which holds all pooling and scoring. A is the number of attributes.

| Inputs                                  | Outputs                                            |
| note_token_ids int32 [tokens]           | preference_vector int8 [A]                         |
| attribute_mask float [A], 0 if removed  | has_ignored_text int32 [1]                         |
| listing_token_ids int32 [tokens]        | listing_vector int8 [A]                            |
| listing_facts float [A]                 | stated_signs int32 [A], 0 unless stated            |
| statement_counts float [2 * A]          | is_about_residents int32 [tokens]                  |
| preference_vectors int8 [groups, A]     | fits float [groups, rows]                          |
| listing_vectors int8 [groups, rows, A]  |                                                    |
"""

import hashlib
import json
import warnings
from pathlib import Path
from typing import Any

import torch
from torch import Tensor, nn

from dormer.fit.attributes import ATTRIBUTE_INDEXES
from dormer.fit.onnx_scorer import (
    IDLE_INPUTS,
    MODEL_FILE_NAME,
    STATEMENTS_FILE_NAME,
    TOKENIZER_FILE_NAME,
)
from dormer.fit.scorer import FULL_EVIDENCE, NEUTRAL_FIT, NORMAL_WEIGHT, VECTOR_SIZE
from training.concepts import Catalog, Side
from training.listing_encoder import ListingEncoder
from training.network import Network
from training.note_encoder import NoteEncoder
from training.statements import build_statement_config
from training.text_rules import load_rules
from training.vocabulary import Vocabulary

OUTPUT_NAMES = [
    "preference_vector",
    "has_ignored_text",
    "listing_vector",
    "stated_signs",
    "is_about_residents",
    "fits",
]
DYNAMIC_AXES = {
    "note_token_ids": {0: "note_tokens"},
    "listing_token_ids": {0: "listing_tokens"},
    "is_about_residents": {0: "listing_tokens"},
    "preference_vectors": {0: "groups"},
    "listing_vectors": {0: "groups", 1: "rows"},
    "fits": {0: "groups", 1: "rows"},
}


class IntegerMatrixProduct(torch.autograd.Function):
    """Exports as MatMulInteger, which is exact on every device and needs no float copy."""

    @staticmethod
    def forward(context: Any, left: Tensor, right: Tensor) -> Tensor:
        return left.int() @ right.int()

    @staticmethod
    def symbolic(graph: Any, left: Any, right: Any) -> Any:
        product = graph.op("MatMulInteger", left, right)
        return product.setType(left.type().with_dtype(torch.int32).with_sizes([None, None, 1]))


class Graph(nn.Module):
    def __init__(
        self, networks: dict[Side, Network], catalog: Catalog, vocabulary: Vocabulary
    ) -> None:
        super().__init__()
        self.note_encoder = NoteEncoder(networks[Side.NOTE], catalog, vocabulary)
        self.listing_encoder = ListingEncoder(networks[Side.LISTING], catalog, vocabulary.words)

    def forward(
        self,
        note_token_ids: Tensor,
        attribute_mask: Tensor,
        listing_token_ids: Tensor,
        listing_facts: Tensor,
        statement_counts: Tensor,
        preference_vectors: Tensor,
        listing_vectors: Tensor,
    ) -> tuple[Tensor, ...]:
        return (
            *self.note_encoder(note_token_ids, attribute_mask),
            *self.listing_encoder(listing_token_ids, listing_facts, statement_counts),
            compute_fits(preference_vectors, listing_vectors),
        )


def compute_fits(preference_vectors: Tensor, listing_vectors: Tensor) -> Tensor:
    """Return the weighted mean of the evidence, mapped from -1..1 to 0..1."""
    agreement = IntegerMatrixProduct.apply(listing_vectors, preference_vectors[:, :, None])
    # The floor keeps a lone nice-to-have from counting as much as a plain preference.
    total_weight = preference_vectors.float().abs().sum(1, keepdim=True).clamp(min=NORMAL_WEIGHT)
    return NEUTRAL_FIT + agreement.float().squeeze(2) / (2 * FULL_EVIDENCE * total_weight)


def export_model(
    networks: dict[Side, Network], catalog: Catalog, vocabulary: Vocabulary, directory: Path
) -> None:
    directory.mkdir(parents=True, exist_ok=True)
    model_path = directory / MODEL_FILE_NAME
    # The tracer would treat an axis of length 1 as broadcast.
    example_inputs = {name: torch.from_numpy(value) for name, value in IDLE_INPUTS.items()} | {
        "note_token_ids": torch.ones(7, dtype=torch.int32),
        "listing_token_ids": torch.ones(9, dtype=torch.int32),
        "preference_vectors": torch.zeros(2, VECTOR_SIZE, dtype=torch.int8),
        "listing_vectors": torch.zeros(2, 3, VECTOR_SIZE, dtype=torch.int8),
    }
    # The LSTM always runs on one text.
    warnings.filterwarnings("ignore", "Exporting a model to ONNX with a batch_size other than 1")
    torch.onnx.export(
        Graph(networks, catalog, vocabulary).eval(),
        tuple(example_inputs.values()),
        model_path,
        input_names=list(example_inputs),
        output_names=OUTPUT_NAMES,
        dynamic_axes=DYNAMIC_AXES,
        opset_version=17,
        dynamo=False,
    )
    rules = load_rules()
    config = {
        "attributeKeys": list(ATTRIBUTE_INDEXES),
        "pattern": rules.pattern,
        "replacements": rules.replacements,
        "numberBounds": rules.number_bounds,
        "numberWords": rules.number_words,
        "vocabulary": vocabulary.words,
    }
    statements = json.dumps(build_statement_config(), separators=(",", ":"))
    (directory / STATEMENTS_FILE_NAME).write_text(statements + "\n", encoding="utf-8")
    digest = hashlib.sha256(model_path.read_bytes() + (json.dumps(config) + statements).encode())
    text = json.dumps({"modelVersion": digest.hexdigest()[:12], **config}, separators=(",", ":"))
    (directory / TOKENIZER_FILE_NAME).write_text(text + "\n", encoding="utf-8")
