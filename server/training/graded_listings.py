"""Reads the descriptions in phrases/graded with the trained network, and no structured facts."""

import torch
from torch import Tensor

from dormer.fit.scorer import ATTRIBUTE_COUNT
from dormer.fit.statements import StatementFinder, count_statements
from dormer.fit.tokenizer import Tokenizer
from training.listing_encoder import ListingEncoder
from training.statements import build_statement_config
from training.text_rules import load_rules
from training.vocabulary import load_vocabulary


def read_descriptions(encoder: ListingEncoder, descriptions: list[str]) -> tuple[Tensor, Tensor]:
    """Return the evidence and the concepts of ListingReading, with one row per description."""
    tokenizer = Tokenizer(load_rules(), load_vocabulary().words)
    finder = StatementFinder(build_statement_config())
    readings = []
    for description in descriptions:
        tokens = tokenizer.tokenize_description(description)
        counts = torch.from_numpy(count_statements(finder.find_statements(description, tokens)))
        token_logits = encoder.network(torch.tensor([tokens.ids])).detectors[0]
        readings.append(encoder.read_listing(token_logits, torch.zeros(ATTRIBUTE_COUNT), counts))
    return (
        torch.stack([reading.evidence for reading in readings]),
        torch.stack([reading.concepts for reading in readings]),
    )
