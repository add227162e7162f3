"""The graph that scores listing vectors against preference vectors."""

from typing import Any

import torch
from torch import Tensor, nn

from dormer.fit.scorer import (
    ATTRIBUTE_COUNT,
    FULL_EVIDENCE,
    NEUTRAL_FIT,
    NORMAL_WEIGHT,
    VECTOR_SIZE,
)
from training.details import count_shared_details

# Each shared detail closes this share of what a positive agreement lacks to 1.
DETAIL_SUPPORT = 0.35
# Below this agreement, details count in proportion, so that they alone never raise a fit.
FULL_DETAIL_AGREEMENT = 0.5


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
        # Zeroing the details' weights is cheaper than slicing every listing vector.
        weights = preference_vectors.float() * (torch.arange(VECTOR_SIZE) < ATTRIBUTE_COUNT)
        product = IntegerMatrixProduct.apply(listing_vectors, weights.to(torch.int8)[:, :, None])
        # The floor keeps a lone nice-to-have from counting as much as a plain preference.
        total_weight = weights.abs().sum(1, keepdim=True).clamp(min=NORMAL_WEIGHT)
        agreement = product.float().squeeze(2) / (FULL_EVIDENCE * total_weight)

        detail_counts = count_shared_details(preference_vectors, listing_vectors)
        support = 1 - (1 - DETAIL_SUPPORT) ** detail_counts
        headroom = (1 - agreement) * (agreement / FULL_DETAIL_AGREEMENT).clamp(0, 1)
        fits: Tensor = NEUTRAL_FIT + (agreement + support * headroom) / 2
        return fits
