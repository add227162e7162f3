"""The training loop."""

import logging
from dataclasses import dataclass

import numpy as np
import torch
from torch import Tensor
from torch.nn import functional

from dormer.fit.tokenizer import UNKNOWN_ID
from training.examples import ExampleGenerator
from training.labels import UNSUPERVISED, Segment
from training.network import Network

logger = logging.getLogger(__name__)

TEXT_COUNT = 24
TEXT_LENGTH = 48
POSITIVE_WEIGHT = 5
EMBEDDING_LEARNING_RATE = 3e-2
LEARNING_RATE = 5e-3
# Per batch, the pairs of a segment and a detector that get a gradient.
MAX_PAIR_COUNT = 1500
MIN_NEGATIVE_LOGIT = -6
TARGET_PRIORITY = 1000


@dataclass(frozen=True)
class Batch:
    token_ids: Tensor  # [texts, tokens]
    segment_indexes: Tensor  # [texts * tokens]
    segment_starts: Tensor  # [segments]
    segment_lengths: Tensor  # [segments]
    targets: Tensor  # [segments, detectors]: 1, 0 or UNSUPERVISED
    polarities: Tensor  # [segments]
    strengths: Tensor  # [segments]


def train_network(
    network: Network, generator: ExampleGenerator, words: list[str], step_count: int
) -> None:
    word_ids = {word: index for index, word in enumerate(words)}
    embeddings = list(network.embeddings.parameters())
    layers = [p for p in network.parameters() if all(p is not table for table in embeddings)]
    optimizer = torch.optim.AdamW(
        [{"params": embeddings}, {"params": layers}], weight_decay=0.03, fused=True
    )
    schedule = torch.optim.lr_scheduler.OneCycleLR(
        optimizer, [EMBEDDING_LEARNING_RATE, LEARNING_RATE], total_steps=step_count, pct_start=0.08
    )
    recent_losses = []
    for step in range(1, step_count + 1):
        texts = [generator.generate_text(TEXT_LENGTH) for _ in range(TEXT_COUNT)]
        batch = _build_batch(texts, word_ids, network.detectors.out_features)
        losses = _compute_losses(network, batch)
        optimizer.zero_grad()
        losses.sum().backward()
        torch.nn.utils.clip_grad_norm_(network.parameters(), 1)
        optimizer.step()
        schedule.step()
        recent_losses.append(losses.detach())
        if step % 500 == 0:
            logger.info(
                "%s step %d: detector %.3f, polarity %.3f, strength %.3f",
                generator.side.value,
                step,
                *torch.stack(recent_losses).mean(0).tolist(),
            )
            recent_losses.clear()


def configure_process() -> None:
    # The order of floating-point sums, and so the result, depends on the thread count.
    torch.set_num_threads(1)
    torch.set_flush_denormal(True)


def _build_batch(
    texts: list[list[Segment]], word_ids: dict[str, int], detector_count: int
) -> Batch:
    segments = [segment for text in texts for segment in text]
    token_ids = [word_ids.get(word, UNKNOWN_ID) for segment in segments for word in segment.words]
    targets = np.zeros((len(segments), detector_count), np.float32)
    for row, segment in enumerate(segments):
        for index in segment.label.unsupervised:
            targets[row, index] = UNSUPERVISED
        for index in segment.label.positive:
            targets[row, index] = 1
    lengths = torch.tensor([len(segment.words) for segment in segments])
    return Batch(
        torch.tensor(token_ids).view(len(texts), -1),
        torch.repeat_interleave(lengths),
        lengths.cumsum(0) - lengths,
        lengths,
        torch.from_numpy(targets),
        torch.tensor([segment.polarity for segment in segments]),
        torch.tensor([segment.strength for segment in segments]),
    )


def _compute_losses(network: Network, batch: Batch) -> Tensor:
    features, polarity, strength = network.encode_tokens(batch.token_ids)

    def compute_token_loss(class_logits: Tensor, classes: Tensor) -> Tensor:
        token_classes = classes[batch.segment_indexes]
        return functional.cross_entropy(
            class_logits.flatten(0, 1), token_classes, ignore_index=UNSUPERVISED
        )

    return torch.stack(
        [
            _compute_detector_loss(network, features.flatten(0, 1), batch),
            compute_token_loss(polarity, batch.polarities),
            compute_token_loss(strength, batch.strengths),
        ]
    )


def _compute_detector_loss(network: Network, features: Tensor, batch: Batch) -> Tensor:
    """A detector's logit for a segment is its largest over the segment's tokens.

    Nearly all detectors are correctly silent, so only the others are computed with gradients.
    """
    with torch.no_grad():
        token_logits = network.detectors(features)
        maxima = torch.full(batch.targets.shape, -torch.inf)
        indexes = batch.segment_indexes[:, None].expand_as(token_logits)
        maxima.scatter_reduce_(0, indexes, token_logits, "amax")
        # Positives rank first, then the negatives with the largest logits.
        priorities = maxima.add_(batch.targets, alpha=TARGET_PRIORITY).flatten()
        pair_indexes = (priorities > MIN_NEGATIVE_LOGIT).nonzero()[:, 0]
        if len(pair_indexes) > MAX_PAIR_COUNT:
            pair_indexes = pair_indexes[priorities[pair_indexes].topk(MAX_PAIR_COUNT).indices]
        rows, columns = pair_indexes // maxima.shape[1], pair_indexes % maxima.shape[1]
        offsets = torch.arange(int(batch.segment_lengths.max()))
        last_offsets = batch.segment_lengths[rows, None] - 1
        candidates = batch.segment_starts[rows, None] + offsets.minimum(last_offsets)
        best = token_logits[candidates, columns[:, None]].argmax(1, keepdim=True)
        token_indexes = candidates.gather(1, best)[:, 0]
    weights = network.detectors.weight.index_select(0, columns)
    logits = (features.index_select(0, token_indexes) * weights).sum(1)
    loss = functional.binary_cross_entropy_with_logits(
        logits + network.detectors.bias[columns],
        batch.targets[rows, columns],
        pos_weight=torch.tensor(POSITIVE_WEIGHT),
        reduction="sum",
    )
    return loss / len(batch.targets)
