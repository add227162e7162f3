"""The training loop."""

import logging
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass

import numpy as np
import torch
from torch import Tensor
from torch.nn import functional

from dormer.fit.tokenizer import UNKNOWN_ID
from training.concepts import Side
from training.examples import ExampleGenerator
from training.labels import UNSUPERVISED, Segment
from training.network import Network, TokenLogits

logger = logging.getLogger(__name__)

TEXT_COUNT = 32
TEXT_LENGTH = 40
POSITIVE_WEIGHT = 5
EMBEDDING_LEARNING_RATE = 3e-2
LEARNING_RATE = 5e-3


@dataclass(frozen=True)
class Batch:
    token_ids: Tensor  # [texts, tokens]
    segment_indexes: Tensor  # [texts * tokens]
    targets: Tensor  # [segments, detectors]
    weights: Tensor  # [segments, detectors]
    polarities: Tensor  # [segments]
    strengths: Tensor  # [segments]


def train_network(
    network: Network,
    generators: dict[Side, ExampleGenerator],
    words: list[str],
    detector_count: int,
    step_count: int,
) -> None:
    word_ids = {word: index for index, word in enumerate(words)}
    embeddings = [network.words.weight, network.stems.weight, network.cues.weight]
    layers = [p for p in network.parameters() if all(p is not table for table in embeddings)]
    optimizer = torch.optim.AdamW(
        [{"params": embeddings}, {"params": layers}], weight_decay=0.03, fused=True
    )
    schedule = torch.optim.lr_scheduler.OneCycleLR(
        optimizer, [EMBEDDING_LEARNING_RATE, LEARNING_RATE], total_steps=step_count, pct_start=0.08
    )
    parameters = list(network.parameters())
    noises = {side: torch.Generator().manual_seed(int(torch.randint(2**31, ()))) for side in Side}

    def compute_gradients(side: Side) -> tuple[Tensor, tuple[Tensor, ...]]:
        texts = [generators[side].generate_text(TEXT_LENGTH) for _ in range(TEXT_COUNT)]
        batch = _build_batch(texts, word_ids, detector_count)
        losses = _compute_losses(network(batch.token_ids, side, noises[side]), batch)
        gradients = torch.autograd.grad(losses.sum(), parameters, materialize_grads=True)
        return losses.detach(), gradients

    recent_losses = []
    # One thread per side, each with its own random state, keeps a run reproducible.
    with ThreadPoolExecutor(len(Side), initializer=configure_thread) as executor:
        for step in range(1, step_count + 1):
            losses, gradients = zip(*executor.map(compute_gradients, Side), strict=True)
            for parameter, from_notes, from_listings in zip(parameters, *gradients, strict=True):
                parameter.grad = from_notes + from_listings
            torch.nn.utils.clip_grad_norm_(parameters, 1)
            optimizer.step()
            schedule.step()
            recent_losses += losses
            if step % 250 == 0:
                means = torch.stack(recent_losses).mean(0).tolist()
                logger.info("step %d: detector %.3f, polarity %.3f, strength %.3f", step, *means)
                recent_losses.clear()


def configure_thread() -> None:
    # The order of floating-point sums, and so the result, depends on the thread count.
    torch.set_num_threads(1)
    torch.set_flush_denormal(True)


def _build_batch(
    texts: list[list[Segment]], word_ids: dict[str, int], detector_count: int
) -> Batch:
    segments = [segment for text in texts for segment in text]
    token_ids = [word_ids.get(word, UNKNOWN_ID) for segment in segments for word in segment.words]
    targets = np.zeros((len(segments), detector_count), np.float32)
    weights = np.ones_like(targets)
    for row, segment in enumerate(segments):
        if segment.label.unsupervised:
            weights[row, segment.label.unsupervised] = 0
        for index in segment.label.positive:
            targets[row, index] = 1
            weights[row, index] = POSITIVE_WEIGHT
    return Batch(
        torch.tensor(token_ids).view(len(texts), -1),
        torch.repeat_interleave(torch.tensor([len(segment.words) for segment in segments])),
        torch.from_numpy(targets),
        torch.from_numpy(weights),
        torch.tensor([segment.polarity for segment in segments]),
        torch.tensor([segment.strength for segment in segments]),
    )


def _compute_losses(logits: TokenLogits, batch: Batch) -> Tensor:
    """A detector's logit for a segment is its largest over the segment's tokens."""
    token_logits = logits.detectors.flatten(0, 1)
    with torch.no_grad():
        indexes = batch.segment_indexes[:, None].expand_as(token_logits)
        maxima = torch.full_like(batch.targets, -torch.inf)
        maxima.scatter_reduce_(0, indexes, token_logits, "amax")
        is_maximum = token_logits == maxima[batch.segment_indexes]
    segment_logits = torch.zeros_like(batch.targets).index_add(
        0, batch.segment_indexes, token_logits * is_maximum
    )
    detector_loss = functional.binary_cross_entropy_with_logits(
        segment_logits, batch.targets, batch.weights, reduction="sum"
    )

    def compute_token_loss(class_logits: Tensor, classes: Tensor) -> Tensor:
        token_classes = classes[batch.segment_indexes]
        return functional.cross_entropy(
            class_logits.flatten(0, 1), token_classes, ignore_index=UNSUPERVISED
        )

    return torch.stack(
        [
            detector_loss / len(batch.targets),
            compute_token_loss(logits.polarity, batch.polarities),
            compute_token_loss(logits.strength, batch.strengths),
        ]
    )
