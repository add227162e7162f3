"""The exported ONNX graphs, which hold all pooling and scoring.

A is the number of attributes, and V the size of a vector.

| Graph   | Inputs                                 | Outputs                                 |
| note    | token_ids int32 [tokens]               | preference_vector int8 [V]              |
|         | attribute_mask float [A], 0 if removed | has_ignored_text int32 [1]              |
| listing | token_ids int32 [tokens]               | listing_vector int8 [V]                 |
|         | facts float [A]                        | stated_signs int32 [A], 0 unless stated |
|         | statement_counts float [2 * A]         | is_about_residents int32 [tokens]       |
| fit     | preference_vectors int8 [groups, V]    | fits float [groups, rows]               |
|         | listing_vectors int8 [groups, rows, V] |                                         |

A runtime computes all of a graph on every run, so each task has its own.
"""

import hashlib
import json
import warnings
from pathlib import Path

import numpy as np
import onnx
import torch
from onnx import numpy_helper
from torch import Tensor, nn

from dormer.fit.attributes import ATTRIBUTE_INDEXES
from dormer.fit.onnx_scorer import (
    FIT_FILE_NAME,
    LISTING_FILE_NAME,
    NOTE_FILE_NAME,
    STATEMENTS_FILE_NAME,
    TOKENIZER_FILE_NAME,
)
from dormer.fit.scorer import ATTRIBUTE_COUNT, VECTOR_SIZE
from training.fit_graph import FitGraph
from training.listing_encoder import ListingEncoder
from training.note_encoder import NoteEncoder
from training.statements import build_statement_config
from training.text_rules import load_rules
from training.vocabulary import Vocabulary

MIN_FLOAT16_TENSOR_SIZE = 10_000
DYNAMIC_AXES = {
    "token_ids": {0: "tokens"},
    "is_about_residents": {0: "tokens"},
    "preference_vectors": {0: "groups"},
    "listing_vectors": {0: "groups", 1: "rows"},
    "fits": {0: "groups", 1: "rows"},
}


def export_model(
    note_encoder: NoteEncoder,
    listing_encoder: ListingEncoder,
    vocabulary: Vocabulary,
    directory: Path,
) -> None:
    directory.mkdir(parents=True, exist_ok=True)
    # The tracer would treat an axis of length 1 as broadcast.
    token_ids = torch.ones(7, dtype=torch.int32)
    _export_graph(
        note_encoder,
        directory / NOTE_FILE_NAME,
        {"token_ids": token_ids, "attribute_mask": torch.ones(ATTRIBUTE_COUNT)},
        ["preference_vector", "has_ignored_text"],
    )
    _export_graph(
        listing_encoder,
        directory / LISTING_FILE_NAME,
        {
            "token_ids": token_ids,
            "facts": torch.zeros(ATTRIBUTE_COUNT),
            "statement_counts": torch.zeros(2 * ATTRIBUTE_COUNT),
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
    _store_weights_as_float16(path)


def _store_weights_as_float16(path: Path) -> None:
    """Halve the large float32 tensors. A runtime casts them back once, when it loads the graph."""
    model = onnx.load(path)
    for tensor in model.graph.initializer:
        values = numpy_helper.to_array(tensor)
        if values.dtype == np.float32 and values.size >= MIN_FLOAT16_TENSOR_SIZE:
            name, stored_name = tensor.name, f"{tensor.name}.float16"
            tensor.CopyFrom(numpy_helper.from_array(values.astype(np.float16), stored_name))
            cast = onnx.helper.make_node("Cast", [stored_name], [name], to=onnx.TensorProto.FLOAT)
            model.graph.node.insert(0, cast)
    onnx.save(model, path)


def _write_text_rules(vocabulary: Vocabulary, directory: Path) -> None:
    """Also derive the model's version, from these rules and the graphs in directory."""
    rules = load_rules()
    config = {
        "attributeKeys": list(ATTRIBUTE_INDEXES),
        "vectorSize": VECTOR_SIZE,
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
