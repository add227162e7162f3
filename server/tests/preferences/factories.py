import factory

from dormer.core.database import db
from dormer.core.services import get_now
from dormer.matching.rematch import match_saved_set
from dormer.preferences.models import PreferenceSet, Purpose
from dormer.preferences.service import update_bounds
from tests.accounts.factories import UserFactory
from tests.factories import ModelFactory


class PreferenceSetFactory(ModelFactory):
    """A set for 60614, matched against the listings that exist. Logs no change."""

    class Meta:
        model = PreferenceSet

    buyer_id = factory.LazyFunction(lambda: UserFactory().id)
    name = "Main"
    purpose = Purpose.HOME
    zips = factory.List(["60614"])
    updated_at = factory.LazyFunction(get_now)

    @factory.post_generation
    def matches(self, _is_created, _value):
        update_bounds(self)
        match_saved_set(self)
        db.session.commit()
