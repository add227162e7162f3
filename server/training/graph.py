"""The exported ONNX graphs, which hold all pooling and scoring. A is the number of attributes.

| Graph   | Inputs                                 | Outputs                                 |
| note    | token_ids int32 [tokens]               | preference_vector int8 [A]              |
|         | attribute_mask float [A], 0 if removed | has_ignored_text int32 [1]              |
| listing | token_ids int32 [tokens]               | listing_vector int8 [A]                 |
|         | facts float [A]                        | stated_signs int32 [A], 0 unless stated |
|         | statement_counts float [2 * A]         | is_about_residents int32 [tokens]       |
| fit     | preference_vectors int8 [groups, A]    | fits float [groups, rows]               |
|         | listing_vectors int8 [groups, rows, A] |                                         |

A runtime computes all of a graph on every run, so each task has its own.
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
    FIT_FILE_NAME,
    LISTING_FILE_NAME,
    NOTE_FILE_NAME,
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

DYNAMIC_AXES = {
    "token_ids": {0: "tokens"},
    "is_about_residents": {0: "tokens"},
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


class FitGraph(nn.Module):
    def forward(self, preference_vectors: Tensor, listing_vectors: Tensor) -> Tensor:
        """Return the weighted mean of the evidence, mapped from -1..1 to 0..1."""
        agreement = IntegerMatrixProduct.apply(listing_vectors, preference_vectors[:, :, None])
        # The floor keeps a lone nice-to-have from counting as much as a plain preference.
        weights = preference_vectors.float().abs()
        total_weight = weights.sum(1, keepdim=True).clamp(min=NORMAL_WEIGHT)
        return NEUTRAL_FIT + agreement.float().squeeze(2) / (2 * FULL_EVIDENCE * total_weight)


def export_model(
    networks: dict[Side, Network], catalog: Catalog, vocabulary: Vocabulary, directory: Path
) -> None:
    directory.mkdir(parents=True, exist_ok=True)
    # The tracer would treat an axis of length 1 as broadcast.
    token_ids = torch.ones(7, dtype=torch.int32)
    _export_graph(
        NoteEncoder(networks[Side.NOTE], vocabulary.words),
        directory / NOTE_FILE_NAME,
        {"token_ids": token_ids, "attribute_mask": torch.ones(VECTOR_SIZE)},
        ["preference_vector", "has_ignored_text"],
    )
    _export_graph(
        ListingEncoder(networks[Side.LISTING], catalog),
        directory / LISTING_FILE_NAME,
        {
            "token_ids": token_ids,
            "facts": torch.zeros(VECTOR_SIZE),
            "statement_counts": torch.zeros(2 * VECTOR_SIZE),
        },
        ["listing_vector", "stated_signs", "is_about_residents"],
    )
    _export_graph(
        FitGraph(),
        directory / FIT_FILE_NAME,
        {
            "preference_vectors": torch.zeros(2, VECTOR_SIZE, dtype=torch.int8),
            "listing_vectors": torch.zeros(2, 3, VECTOR_SIZE, dtype=torch.int8),
        },
        ["fits"],
    )
    _write_text_rules(vocabulary, directory)


def _export_graph(
    graph: nn.Module, path: Path, example_inputs: dict[str, Tensor], output_names: list[str]
) -> None:
    names = [*example_inputs, *output_names]
    # The LSTM always runs on one text.
    warnings.filterwarnings("ignore", "Exporting a model to ONNX with a batch_size other than 1")
    torch.onnx.export(
        graph.eval(),
        tuple(example_inputs.values()),
        path,
        input_names=list(example_inputs),
        output_names=output_names,
        dynamic_axes={name: axes for name, axes in DYNAMIC_AXES.items() if name in names},
        opset_version=17,
        dynamo=False,
    )


def _write_text_rules(vocabulary: Vocabulary, directory: Path) -> None:
    """Also derive the model's version, from these rules and the graphs in directory."""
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
    graphs = b"".join(path.read_bytes() for path in sorted(directory.glob("*.onnx")))
    digest = hashlib.sha256(graphs + (json.dumps(config) + statements).encode())
    text = json.dumps({"modelVersion": digest.hexdigest()[:12], **config}, separators=(",", ":"))
    (directory / TOKENIZER_FILE_NAME).write_text(text + "\n", encoding="utf-8")
