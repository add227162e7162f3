from dataclasses import dataclass

import pytest

from dev.cluster.deployment import create_deployment
from tests.core.receiver import run_receiver
from tests.faults.clients import HttpUser, UserSocket

CRM_SECRET = "crm-secret-of-the-fault-tests"


@dataclass
class LinkedPair:
    buyer: HttpUser
    agent: HttpUser

    @property
    def messages_path(self):
        return f"/threads/{self.buyer.id}_{self.agent.id}/messages"

    def send_message(self, text, **options):
        return self.buyer.request("POST", self.messages_path, {"text": text}, **options)

    def list_texts(self, query=""):
        messages = self.agent.list_items(f"{self.messages_path}?limit=100{query}", instance=1)
        return [message["text"] for message in sorted(messages, key=lambda m: m["sequence"])]

    def create_set(self):
        body = {"name": "Main", "purpose": "home", "zips": ["60614"]}
        return self.buyer.call("POST", "/preference-sets", body)


@pytest.fixture(scope="session")
def sms_receiver():
    with run_receiver() as receiver:
        yield receiver


@pytest.fixture(scope="session")
def push_receiver():
    with run_receiver() as receiver:
        yield receiver


@pytest.fixture
def crm_receiver():
    with run_receiver() as receiver:
        yield receiver


@pytest.fixture(scope="session")
def shared_deployment(sms_receiver, push_receiver):
    environment = {
        "SMS_GATEWAY_URL": sms_receiver.url,
        "PUSH_GATEWAY_URL": push_receiver.url,
        "CODE_LIMIT_PER_ADDRESS": "1000/hour",
        "SIGN_IN_LIMIT_PER_ADDRESS": "1000/hour",
    }
    with create_deployment(environment, "tests.faults.entry", "tests.faults.entry") as deployment:
        yield deployment


@pytest.fixture
def deployment(shared_deployment):
    shared_deployment.start_all()
    return shared_deployment


@pytest.fixture(scope="session")
def operator(shared_deployment, sms_receiver):
    shared_deployment.start_all()
    user = HttpUser(shared_deployment)
    shared_deployment.run_flask("users", "create-operator", "--phone", user.phone, "--name", "Op")
    user.call("POST", "/auth/verification-codes", {"phone": user.phone})
    user.verify_phone(sms_receiver)
    return user


@pytest.fixture
def pair(deployment, operator, sms_receiver, crm_receiver):
    """A buyer and their approved agent, who has a CRM. Each user's push token is their id."""
    buyer = HttpUser(deployment).register("buyer", sms_receiver)
    agent = HttpUser(deployment).register("agent", sms_receiver)
    profile = {
        "licenseNo": agent.phone[-7:],
        "licenseState": "IL",
        "brokerage": "Test Realty",
        "serviceZips": ["60614"],
    }
    agent.call("PUT", "/me/agent-profile", profile)
    operator.call("PATCH", f"/admin/agents/{agent.id}", {"status": "approved"})
    agent_code = agent.call("GET", "/me/agent-profile")["agentCode"]
    buyer.call("PUT", "/agent-link", {"agentCode": agent_code})
    agent.call("PUT", "/me/crm", {"crmUrl": crm_receiver.url, "crmSecret": CRM_SECRET})
    for user in (buyer, agent):
        user.call("PATCH", "/me", {"pushToken": user.id})
    return LinkedPair(buyer, agent)


@pytest.fixture
def open_socket():
    sockets = []

    def connect(user, instance):
        sockets.append(UserSocket(user, instance))
        return sockets[-1]

    yield connect
    for socket in sockets:
        socket.client.disconnect()
