"""Creates the sample people, and replays their history in the order that it happened."""

from collections.abc import Callable
from dataclasses import dataclass, replace
from datetime import datetime, timedelta
from functools import cache, partial

from flask import current_app

from dev.sample_accounts.history import BuyerHistory
from dev.sample_accounts.people import SampleAgent, SamplePerson, load_people
from dev.sample_deals import seed_sample_deals
from dormer.accounts.models import Role, User
from dormer.accounts.passwords import hash_password
from dormer.admin.agent_review import update_agent
from dormer.agents.profiles import save_profile
from dormer.agents.schemas import AgentProfileRequest
from dormer.core.database import db
from dormer.core.services import get_now, get_services
from dormer.geo import load_zip_areas
from dormer.notifications.schemas import ReadNotificationsRequest
from dormer.notifications.service import mark_notifications_read

PASSWORD = "open-house-2027"
DEALS_HOURS_AGO = 1.3

# How many hours ago something happened, and the function that makes it happen.
Step = tuple[float, Callable[[], object]]


@dataclass(frozen=True)
class FixedClock:
    now: datetime

    def get_now(self) -> datetime:
        return self.now


@cache
def _hash_sample_password() -> str:
    return hash_password(PASSWORD)


def _create_user(person: SamplePerson, role: Role) -> User:
    user = User(
        role=role,
        display_name=person.name,
        phone=person.phone,
        phone_verified=True,
        email=person.email,
        email_confirmed=True,
        password_hash=_hash_sample_password(),
        time_zone="America/Chicago",
    )
    db.session.add(user)
    db.session.commit()
    return user


def _onboard_agent(agent: User, sample: SampleAgent, operator: User) -> None:
    areas = load_zip_areas().values()
    request = AgentProfileRequest(
        license_no=sample.license_no,
        license_state="IL",
        brokerage=sample.brokerage,
        service_zips=[area.zip for area in areas if (area.city, area.state) == ("Chicago", "IL")],
    )
    save_profile(agent, request).agent_code = sample.agent_code
    if sample.review:
        update_agent(operator, agent.id, sample.review)
        mark_notifications_read(operator.id, ReadNotificationsRequest())
        mark_notifications_read(agent.id, ReadNotificationsRequest())


def _seed_deals(histories: list[BuyerHistory]) -> None:
    seed_sample_deals([history.get_link() for history in histories if history.sample.link])


def _run_steps(steps: list[Step]) -> None:
    services, now = get_services(), get_now()
    try:
        for hours_ago, run_step in sorted(steps, key=lambda step: -step[0]):
            clock = FixedClock(now - timedelta(hours=hours_ago))
            current_app.extensions["services"] = replace(services, clock=clock)
            run_step()
            db.session.commit()
    finally:
        current_app.extensions["services"] = services


def seed_sample_accounts() -> None:
    people = load_people()
    operator = _create_user(people.operator, Role.OPERATOR)
    agents = [_create_user(sample, Role.AGENT) for sample in people.agents]
    histories = [
        BuyerHistory(sample, _create_user(sample, Role.BUYER), agents[0])
        for sample in people.buyers
    ]
    steps: list[Step] = [
        (sample.hours_ago, partial(_onboard_agent, agent, sample, operator))
        for agent, sample in zip(agents, people.agents, strict=True)
    ]
    for history in histories:
        steps.append((history.sample.hours_ago, history.start_search))
        for event in history.sample.events:
            steps.append((event.hours_ago, partial(history.replay_event, event)))
    steps.append((DEALS_HOURS_AGO, partial(_seed_deals, histories)))
    _run_steps(steps)
