"""The training loop."""

import logging
from collections.abc import Callable
from dataclasses import dataclass

import numpy as np
import torch
from torch import Tensor, nn
from torch.nn import functional

from dormer.fit.tokenizer import UNKNOWN_ID
from training.examples import ExampleGenerator
from training.labels import DETECTOR_INDEXES, UNSUPERVISED, Segment
from training.network import Network

logger = logging.getLogger(__name__)

TEXT_COUNT = 16
TEXT_LENGTH = 64
POSITIVE_WEIGHT = 2.0
EMBEDDING_LEARNING_RATE = 2.4e-2
LEARNING_RATE = 4e-3
WEIGHT_DECAY = 0.05


@dataclass(frozen=True)
class Batch:
    token_ids: Tensor  # [texts, tokens]
    segment_indexes: Tensor  # [texts * tokens]
    targets: Tensor  # [segments, detectors]
    negations: Tensor  # [segments]
    strengths: Tensor  # [segments]


def train_network(
    network: Network,
    generator: ExampleGenerator,
    words: list[str],
    step_count: int,
    learning_rate_factor: float = 1,
    compute_extra_loss: Callable[[], Tensor] | None = None,
) -> None:
    word_ids = {word: index for index, word in enumerate(words)}

    def compute_batch_losses() -> Tensor:
        texts = [generator.generate_text(TEXT_LENGTH) for _ in range(TEXT_COUNT)]
        losses = _compute_losses(network, _build_batch(texts, word_ids))
        return torch.cat([losses, compute_extra_loss()[None]]) if compute_extra_loss else losses

    name = generator.side.value
    minimize_losses(name, network, compute_batch_losses, step_count, learning_rate_factor)


def minimize_losses(
    name: str,
    network: nn.Module,
    compute_batch_losses: Callable[[], Tensor],
    step_count: int,
    learning_rate_factor: float = 1,
) -> None:
    """network.embeddings must be a TrainableEmbeddings. name labels the log lines."""
    parameters = dict(network.named_parameters())
    embeddings = [parameters.pop("embeddings.stems.weight")]
    layers = list(parameters.values())
    optimizer = torch.optim.AdamW(
        [{"params": embeddings}, {"params": layers}], weight_decay=WEIGHT_DECAY, fused=True
    )
    peak_rates = [learning_rate_factor * rate for rate in (EMBEDDING_LEARNING_RATE, LEARNING_RATE)]
    schedule = torch.optim.lr_scheduler.OneCycleLR(
        optimizer, peak_rates, total_steps=step_count, pct_start=0.08
    )
    recent_losses = []
    for step in range(1, step_count + 1):
        losses = compute_batch_losses()
        optimizer.zero_grad()
        losses.sum().backward()
        torch.nn.utils.clip_grad_norm_(network.parameters(), 1)
        optimizer.step()
        schedule.step()
        recent_losses.append(losses.detach())
        if step % 1000 == 0:
            mean_losses = torch.stack(recent_losses).mean(0).numpy().round(3)
            logger.info("%s step %d: losses %s", name, step, mean_losses)
            recent_losses.clear()


def configure_process() -> None:
    # The order of floating-point sums, and so the result, depends on the thread count.
    torch.set_num_threads(1)
    torch.set_flush_denormal(True)


def _build_batch(texts: list[list[Segment]], word_ids: dict[str, int]) -> Batch:
    segments = [segment for text in texts for segment in text]
    token_ids = [word_ids.get(word, UNKNOWN_ID) for segment in segments for word in segment.words]
    targets = np.zeros((len(segments), len(DETECTOR_INDEXES)), np.float32)
    for row, segment in enumerate(segments):
        for index, target in segment.targets.items():
            targets[row, index] = target
    return Batch(
        torch.tensor(token_ids).view(len(texts), -1),
        torch.repeat_interleave(torch.tensor([len(segment.words) for segment in segments])),
        torch.from_numpy(targets),
        torch.tensor([segment.is_negated for segment in segments]),
        torch.tensor([segment.strength for segment in segments]),
    )


def _compute_losses(network: Network, batch: Batch) -> Tensor:
    """Return the losses of the detectors, the negation and the strength."""
    logits = network(batch.token_ids)

    def compute_token_loss(class_logits: Tensor, classes: Tensor) -> Tensor:
        token_classes = classes[batch.segment_indexes]
        return functional.cross_entropy(
            class_logits.flatten(0, 1), token_classes, ignore_index=UNSUPERVISED
        )

    return torch.stack(
        [
            _compute_detector_loss(logits.detectors.flatten(0, 1), batch),
            compute_token_loss(logits.negation, batch.negations),
            compute_token_loss(logits.strength, batch.strengths),
        ]
    )


def _compute_detector_loss(token_logits: Tensor, batch: Batch) -> Tensor:
    """A detector's logit for a segment is its largest over the segment's tokens."""
    indexes = batch.segment_indexes[:, None].expand_as(token_logits)
    logits = torch.full(batch.targets.shape, -torch.inf).scatter_reduce(
        0, indexes, token_logits, "amax"
    )
    weights = torch.where(batch.targets > 0, POSITIVE_WEIGHT, batch.targets != UNSUPERVISED)
    loss = functional.binary_cross_entropy_with_logits(
        logits, batch.targets.relu(), weights, reduction="sum"
    )
    return loss / (batch.targets > 0).any(1).sum()
