import factory

from dormer.accounts.models import Role
from dormer.agents.models import AgentLink, AgentProfile, AgentStatus, LinkSource
from tests.accounts.factories import UserFactory
from tests.factories import ModelFactory


class AgentProfileFactory(ModelFactory):
    class Meta:
        model = AgentProfile

    user_id = factory.LazyFunction(lambda: UserFactory(role=Role.AGENT).id)
    license_no = factory.Sequence(lambda index: f"475.{100_000 + index}")
    license_state = "IL"
    brokerage = "Lakeview Realty"
    service_zips = factory.LazyFunction(lambda: ["60614"])
    status = AgentStatus.APPROVED
    agent_code = factory.Sequence(lambda index: f"AG{index:06d}")


class AgentFactory(UserFactory):
    """A user with an approved profile. Override it as in `profile__status=...`."""

    role = Role.AGENT

    @factory.post_generation
    def profile(self, create, extracted, **values):
        AgentProfileFactory(user_id=self.id, **values)


class AgentLinkFactory(ModelFactory):
    class Meta:
        model = AgentLink

    buyer_id = factory.LazyFunction(lambda: UserFactory().id)
    agent_id = factory.LazyFunction(lambda: AgentFactory().id)
    source = LinkSource.CODE
