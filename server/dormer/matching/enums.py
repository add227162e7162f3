from enum import StrEnum


class InteractionKind(StrEnum):
    OPEN = "open"
    SAVE = "save"
    DISMISS = "dismiss"
    SHOWING = "showing"
    OFFER = "offer"


# A home earns one reward: that of the first kind here that the buyer has recorded for it.
# A dismissal precedes a showing because buyers dismiss homes after touring them.
REWARDS = {
    InteractionKind.OFFER: 4.0,
    InteractionKind.DISMISS: -2.0,
    InteractionKind.SHOWING: 3.0,
    InteractionKind.SAVE: 2.0,
    InteractionKind.OPEN: 0.5,
}
