"""The schema of people.toml."""

import tomllib
from pathlib import Path
from typing import Any, Literal

from pydantic import BaseModel

from dormer.admin.schemas import AdminAgentUpdate
from dormer.agents.models import LinkSource
from dormer.preferences.schemas import CreatePreferenceSetRequest


class SamplePerson(BaseModel):
    name: str
    email: str
    phone: str


class SampleAgent(SamplePerson):
    hours_ago: float
    license_no: str
    brokerage: str
    agent_code: str
    review: AdminAgentUpdate | None = None


class SampleEvent(BaseModel):
    hours_ago: float
    action: Literal[
        "opens",
        "viewFirst",
        "saved",
        "dismissed",
        "reports",
        "edits",
        "writes",
        "agentWrites",
        "agentReads",
        "agentOpensLetter",
    ]
    home: int | None = None
    text: str = ""
    changes: dict[str, Any] = {}


class SampleBuyer(SamplePerson):
    hours_ago: float
    link: LinkSource | None = None
    sets: list[CreatePreferenceSetRequest]
    events: list[SampleEvent] = []


class SamplePeople(BaseModel):
    operator: SamplePerson
    # Every linked buyer is a client of the first agent.
    agents: list[SampleAgent]
    buyers: list[SampleBuyer]


def load_people() -> SamplePeople:
    with Path(__file__).with_name("people.toml").open("rb") as file:
        return SamplePeople.model_validate(tomllib.load(file))
