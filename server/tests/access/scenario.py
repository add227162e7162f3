"""A linked buyer who has used every feature, built through the API."""

from sqlalchemy import select

from dormer.core.database import db
from dormer.crm.models import CrmDelivery
from tests.accounts.factories import UserFactory
from tests.agents.factories import AgentFactory
from tests.crm.factories import CrmConnectionFactory
from tests.letters.factories import build_letter_body
from tests.listings.factories import PropertyFactory
from tests.offers.factories import build_offer_body
from tests.showings.factories import SLOT

# Every text that the buyer writes contains this, so that a leak shows in any response.
MARKER = "Confidential"
SET_BODY = {"name": MARKER, "purpose": "home", "zips": ["60614"], "lifestyle": MARKER}


class Scenario:
    def __init__(self, sign_in, crm_url):
        self.home = PropertyFactory(zip="60614")
        self.buyer = UserFactory(display_name=MARKER, email=f"{MARKER}@example.com")
        self.agent = AgentFactory(profile__agent_code="AGENT234")
        self.buyer_client, self.agent_client = sign_in(self.buyer), sign_in(self.agent)
        CrmConnectionFactory(agent_id=self.agent.id, url=crm_url)
        self._write("put", "/agent-link", {"agentCode": "AGENT234"})
        self._write("put", f"/triage/{self.home.id}", {"state": "saved"})

        thread_id = f"{self.buyer.id}_{self.agent.id}"
        self._write("post", f"/threads/{thread_id}/messages", {"text": MARKER})
        showing = {"propertyId": str(self.home.id), "slots": [SLOT.isoformat()], "note": MARKER}
        letter = build_letter_body(lender=MARKER)
        self.path_values = {
            "buyerId": self.buyer.id,
            "userId": self.agent.id,
            "propertyId": self.home.id,
            "threadId": thread_id,
            "badge": "offers",
            "id": self._write("post", "/preference-sets", SET_BODY)["id"],
            "letterId": self._write("put", "/approval-letter", letter)["id"],
            "showingId": self._write("post", "/showings", showing)["id"],
            "offerId": self._write("post", "/offers", self._build_offer())["id"],
            "deliveryId": db.session.scalar(select(CrmDelivery.id).limit(1)),
        }

    def _build_offer(self):
        return build_offer_body(self.home, note=MARKER)

    def _write(self, method, path, body):
        response = getattr(self.buyer_client, method)(path, body)
        assert response.status_code < 300, response.json
        return response.json

    def _build_body(self, route):
        """Return a valid body where the route's access check follows validation."""
        return {
            "PUT /preference-sets/{id}": SET_BODY | {"name": "Changed"},
            "PUT /offers/{offerId}": self._build_offer() | {"price": 400_000},
            "POST /offers/{offerId}/transitions": {"state": "withdrawn"},
            "POST /showings/{showingId}/transitions": {"state": "cancelled"},
            "POST /approval-letters/{letterId}/transitions": {"state": "verified"},
            "POST /threads/{threadId}/messages": {"text": "Hello"},
            "POST /threads/{threadId}/reports": {"reason": "spam"},
        }.get(route, {})

    def call_route(self, client, route):
        method, path = route.split()
        body = None if method == "GET" else self._build_body(route)
        return client.request(method, path.format(**self.path_values), body)

    def reveals_buyer(self, response):
        secrets = (MARKER, str(self.buyer.id), self.buyer.phone)
        return response.status_code < 400 and any(secret in response.text for secret in secrets)
