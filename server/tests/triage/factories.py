import factory

from dormer.core.services import get_now
from dormer.triage.models import Triage, TriageState
from tests.accounts.factories import UserFactory
from tests.factories import ModelFactory
from tests.listings.factories import PropertyFactory


class TriageFactory(ModelFactory):
    class Meta:
        model = Triage

    buyer_id = factory.LazyFunction(lambda: UserFactory().id)
    property_id = factory.LazyFunction(lambda: PropertyFactory().id)
    state = TriageState.SAVED
    rank = factory.Sequence(int)
    at = factory.LazyFunction(get_now)
