from datetime import UTC, datetime

import factory

from dormer.showings.models import Showing, ShowingState
from tests.deals.factories import DealFactory

SLOT = datetime(2027, 3, 13, 16, 0, tzinfo=UTC)


class ShowingFactory(DealFactory):
    class Meta:
        model = Showing

    state = ShowingState.REQUESTED
    slots = factory.LazyFunction(lambda: [SLOT])
    confirmed_slot = factory.LazyAttribute(
        lambda showing: showing.slots[0] if showing.state == ShowingState.CONFIRMED else None
    )
