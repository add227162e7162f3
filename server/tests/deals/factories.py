import factory

from tests.agents.factories import AgentLinkFactory
from tests.factories import ModelFactory
from tests.listings.factories import PropertyFactory


class DealFactory(ModelFactory):
    """Pass `link=` for a deal between an existing buyer and agent."""

    class Meta:
        abstract = True

    class Params:
        link = factory.SubFactory(AgentLinkFactory)

    buyer_id = factory.SelfAttribute("link.buyer_id")
    link_id = factory.SelfAttribute("link.id")
    property_id = factory.LazyFunction(lambda: PropertyFactory().id)
    note = ""
    timeline = factory.LazyFunction(list)
