"""Replays one sample buyer's history through the product's service functions."""

from dataclasses import dataclass, field
from uuid import UUID

from dev.sample_accounts.people import SampleBuyer, SampleEvent
from dormer.accounts.models import User
from dormer.agents.access import require_client
from dormer.agents.badges import clear_badge
from dormer.agents.links import link_agent
from dormer.agents.models import AgentLink, ClientBadge, LinkSource
from dormer.agents.profiles import get_profile
from dormer.agents.schemas import AgentLinkRequest
from dormer.core.pagination import PageQuery
from dormer.listings.enums import ReportReason
from dormer.listings.reports import report_property
from dormer.listings.schemas import ReportRequest
from dormer.matching.interactions import record_open
from dormer.matching.match_lists import list_matches
from dormer.messages.schemas import MAX_SEQUENCE, MessageRequest
from dormer.messages.service import mark_thread_read, send_message
from dormer.messages.threads import format_thread_id
from dormer.notifications.schemas import ReadNotificationsRequest
from dormer.notifications.service import mark_notifications_read
from dormer.preferences.schemas import PreferenceSetRequest, PreferenceSetResponse
from dormer.preferences.service import create_preference_set, update_preference_set
from dormer.triage.models import TriageState
from dormer.triage.schemas import TriageRequest
from dormer.triage.service import put_triage


@dataclass
class BuyerHistory:
    sample: SampleBuyer
    buyer: User
    agent: User
    first_set: PreferenceSetResponse = field(init=False)
    home_ids: list[UUID] = field(init=False)

    def start_search(self) -> None:
        sets = [create_preference_set(self.buyer, request) for request in self.sample.sets]
        self.first_set = sets[0]
        matches = list_matches(self.buyer.id, self.first_set.id, PageQuery())
        self.home_ids = [match.property.id for match in matches.items]
        if self.sample.link == LinkSource.CODE:
            agent_code = get_profile(self.agent.id).agent_code
            link_agent(self.buyer, AgentLinkRequest(agent_code=agent_code))
        elif self.sample.link == LinkSource.PREMIUM_MATCH:
            link_agent(self.buyer, AgentLinkRequest(agent_id=self.agent.id))

    def get_link(self) -> AgentLink:
        return require_client(self.agent.id, self.buyer.id)

    def replay_event(self, event: SampleEvent) -> None:
        if event.action == "edits":
            request = PreferenceSetRequest(
                **self.first_set.model_dump(by_alias=False) | event.changes
            )
            self.first_set = update_preference_set(self.buyer, self.first_set.id, request)
        elif event.action == "writes":
            self._send_message(self.buyer, event)
        elif event.action == "agentWrites":
            self._send_message(self.agent, event)
        elif event.action == "agentReads":
            self._read_thread(self.agent)
            self.get_link().badges = []
            selection = ReadNotificationsRequest(ref_id=str(self.buyer.id))
            mark_notifications_read(self.agent.id, selection)
        elif event.action == "agentOpensLetter":
            clear_badge(self.get_link(), ClientBadge.LETTER)
        elif event.home is not None:
            self._act_on_home(self.home_ids[event.home], event)

    def _act_on_home(self, home_id: UUID, event: SampleEvent) -> None:
        if event.action == "opens":
            record_open(self.buyer.id, home_id, self.first_set.id)
        elif event.action == "reports":
            report = ReportRequest(reason=ReportReason.SOLD, note=event.text)
            report_property(home_id, self.buyer.id, report)
        else:
            request = TriageRequest(state=TriageState(event.action), set_id=self.first_set.id)
            put_triage(self.buyer.id, home_id, request)

    def _read_thread(self, reader: User) -> None:
        mark_thread_read(reader, format_thread_id(self.get_link()), MAX_SEQUENCE)

    def _send_message(self, sender: User, event: SampleEvent) -> None:
        self._read_thread(sender)
        home_id = None if event.home is None else self.home_ids[event.home]
        request = MessageRequest(text=event.text, property_id=home_id)
        send_message(sender, format_thread_id(self.get_link()), request)
