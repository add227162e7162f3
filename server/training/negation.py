"""Rules out a negation that no word in the text supports."""

import torch
from torch import Tensor, nn
from torch.nn import functional

from training.carriers import Polarity
from training.concepts import NEGATION_WORDS, Side
from training.network import TokenLogits
from training.text_rules import split_words

# The "o" is that of "w/o".
LISTING_CUES = NEGATION_WORDS.union(split_words("away forget free goodbye lacks none o removed"))
NOTE_CUES = LISTING_CUES.union(
    split_words(
        "afford allergic anything avoid bad behind breaker breakers burned clear crazy current "
        "dealbreaker dealbreakers despise dislike dislikes done enough escape escaping far fed "
        "fewer gross hates had last less loathe many minus much negative nightmare non nos nowhere "
        "off old out over pain pass refuse skip stuck suffering through under waste"
    )
)
CUES = {Side.LISTING: LISTING_CUES, Side.NOTE: NOTE_CUES}
# In tokens. A note's heading ("Dealbreakers:") governs a whole list.
CUE_REACH = {Side.LISTING: 8, Side.NOTE: 40}
PENALTY = 100


class NegationCheck(nn.Module):
    is_cue: Tensor
    penalties: Tensor

    def __init__(self, words: list[str], side: Side) -> None:
        super().__init__()
        self.reach = CUE_REACH[side]
        self.register_buffer("is_cue", torch.tensor([float(word in CUES[side]) for word in words]))
        penalties = [PENALTY * float(polarity is Polarity.NEGATED) for polarity in Polarity]
        self.register_buffer("penalties", torch.tensor(penalties))

    def forward(self, logits: TokenLogits, token_ids: Tensor) -> TokenLogits:
        cues = self.is_cue[token_ids][None, None]
        has_cue = functional.max_pool1d(cues, 2 * self.reach + 1, 1, self.reach).transpose(1, 2)
        return logits._replace(polarity=logits.polarity - (1 - has_cue) * self.penalties)
