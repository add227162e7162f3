"""The notes in phrases/graded, and the loss for ranking their candidates against their grades."""

from dataclasses import dataclass

import torch
from torch import Tensor
from torch.nn import functional
from torch.nn.utils.rnn import pad_sequence

from dormer.fit.scorer import ATTRIBUTE_COUNT
from dormer.fit.tokenizer import SENTENCE_END_ID, Tokenizer
from training.evaluation.cases import load_graded_notes
from training.labels import SIGNED_KEYS
from training.network import Network
from training.note_encoder import CERTAIN_PROBABILITY, MIN_FULL_PROBABILITY
from training.phrase_files import PHRASE_DIRECTORY
from training.text_rules import load_rules
from training.vocabulary import load_vocabulary

PADDING_GRADE = -1
# The log-odds that a pair is in the right order, per unit of difference in mean evidence.
LOGIT_SCALE = 6
# A smooth form of the note encoder's threshold, so that a weak reading has a gradient.
GATE_PROBABILITY = 0.15
GATE_SLOPE = 20


@dataclass(frozen=True)
class GradedNotes:
    """Row i of each field belongs to note i. The shortest notes are first."""

    token_ids: list[Tensor]
    # [notes, candidates], padded with PADDING_GRADE.
    grades: Tensor
    # [notes, candidates], into descriptions.
    description_indexes: Tensor
    descriptions: list[str]

    def split_batches(self, note_count: int) -> list["GradedNotes"]:
        starts = range(0, len(self.token_ids), note_count)
        return [
            GradedNotes(
                self.token_ids[rows],
                self.grades[rows],
                self.description_indexes[rows],
                self.descriptions,
            )
            for rows in (slice(start, start + note_count) for start in starts)
        ]

    def estimate_weights(self, network: Network) -> Tensor:
        """Return [notes, attributes]: a differentiable approximation of NoteEncoder's weights.

        It has no strengths, guard, context removal, FORBIDDEN_KEYS or OPPOSITE_DISCOUNT.
        """
        token_ids = pad_sequence(self.token_ids, batch_first=True, padding_value=SENTENCE_END_ID)
        probabilities = network(token_ids).detectors[..., : len(SIGNED_KEYS)].amax(1).sigmoid()
        max_probabilities = probabilities.detach().amax(1, keepdim=True)
        shares = probabilities / max_probabilities.clamp(MIN_FULL_PROBABILITY, CERTAIN_PROBABILITY)
        gates = (GATE_SLOPE * (probabilities - GATE_PROBABILITY)).sigmoid()
        requested, avoided = (shares.clamp(max=1) * gates).split(ATTRIBUTE_COUNT, 1)
        weights: Tensor = requested - avoided
        return weights

    def compute_loss(self, weights: Tensor, evidence: Tensor) -> Tensor:
        """Return the logistic loss of differently graded pairs, with equal weight per note."""
        products = (weights @ evidence.T).gather(1, self.description_indexes)
        agreements = products / weights.abs().sum(1, keepdim=True).clamp(min=1)
        margins = agreements[:, :, None] - agreements[:, None]
        gains = 2.0**self.grades
        is_candidate = (self.grades != PADDING_GRADE)[:, None]
        pair_weights = (gains[:, :, None] - gains[:, None]).relu().sqrt() * is_candidate
        losses = functional.softplus(-LOGIT_SCALE * margins) * pair_weights
        return (losses.sum((1, 2)) / pair_weights.sum((1, 2))).mean()


def load_training_notes() -> GradedNotes:
    tokenizer = Tokenizer(load_rules(), load_vocabulary().words)
    cases = load_graded_notes(PHRASE_DIRECTORY / "graded" / "notes.jsonl")
    cases.sort(key=lambda case: len(tokenizer.tokenize_note(case.note).ids))
    descriptions = sorted({text for case in cases for text, _ in case.candidates})
    indexes = {text: index for index, text in enumerate(descriptions)}
    grade_rows = [torch.tensor([grade for _, grade in case.candidates]) for case in cases]
    index_rows = [torch.tensor([indexes[text] for text, _ in case.candidates]) for case in cases]
    return GradedNotes(
        [torch.tensor(tokenizer.tokenize_note(case.note).ids) for case in cases],
        pad_sequence(grade_rows, batch_first=True, padding_value=PADDING_GRADE),
        pad_sequence(index_rows, batch_first=True),
        descriptions,
    )
