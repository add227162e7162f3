"""Who may call each route of the OpenAPI file. A route that is missing here fails the test."""

from enum import Enum


class Caller(Enum):
    """Nobody who may see the buyer of the scenario."""

    SIGNED_OUT = "signed out"
    UNVERIFIED_USER = "unverified user"
    OTHER_BUYER = "another buyer"
    PENDING_AGENT = "pending agent"
    UNLINKED_AGENT = "unlinked agent"
    FORMER_AGENT = "former agent"


# The callers that a route's guard admits. The rest get 403, or 401 when signed out.
OPERATORS = frozenset()
BUYERS = frozenset({Caller.OTHER_BUYER})
APPROVED_AGENTS = frozenset({Caller.UNLINKED_AGENT, Caller.FORMER_AGENT})
AGENTS = APPROVED_AGENTS | {Caller.PENDING_AGENT}
VERIFIED_USERS = BUYERS | AGENTS
SESSIONS = VERIFIED_USERS | {Caller.UNVERIFIED_USER}
ANYONE = SESSIONS | {Caller.SIGNED_OUT}

# Routes about public data or the caller's own. An admitted caller gets past the guard.
OWN_DATA_ROUTES = {
    ANYONE: """
        POST /auth/register
        POST /auth/login
        POST /auth/verification-codes
        POST /auth/verification-codes/verify
        POST /auth/password-resets
        POST /auth/password-resets/confirm
    """,
    SESSIONS: """
        DELETE /auth/session
        GET /me
    """,
    VERIFIED_USERS: """
        PATCH DELETE /me
        POST /me/export
        POST /me/reauthentication-codes
        PUT /me/password
        POST /me/phone-changes
        POST /me/phone-changes/verify
        PUT /me/email
        POST /me/email-codes
        POST /me/email-codes/verify
        GET /notifications
        POST /notifications/read
        GET /threads
        GET /properties/{propertyId}
        GET /listing-areas
    """,
    BUYERS: """
        GET PUT DELETE /agent-link
        POST /agent-link/code-lookups
        GET /agent-link/unlink-effects
        GET /premium-agents
        GET POST /preference-sets
        POST /preference-previews
        POST /interactions
        GET /triage
        GET PUT DELETE /triage/{propertyId}
        PUT /triage-order
        POST /properties/{propertyId}/reports
        POST /showings
        POST /offers
        GET PUT PATCH DELETE /approval-letter
        GET /approval-letter/summary
    """,
    AGENTS: """
        GET PUT /me/agent-profile
    """,
    APPROVED_AGENTS: """
        GET /clients
        GET /client-ids
        GET PUT DELETE /me/crm
        POST /me/crm/test
        GET /me/crm/deliveries
    """,
    BUYERS | APPROVED_AGENTS: """
        GET /showings
        GET /offers
    """,
    OPERATORS: """
        GET /admin/queue-counts
        GET /admin/agents
        PATCH /admin/agents/{userId}
        GET /admin/reports
        POST /admin/properties/{id}/moderation
        GET /admin/conduct-reports
        POST /admin/conduct-reports/{id}/resolution
        GET /admin/actions
    """,
}

# Routes whose path names something of the scenario's buyer. An admitted caller gets 404.
BUYER_DATA_ROUTES = {
    VERIFIED_USERS: """
        GET POST /threads/{threadId}/messages
        POST /threads/{threadId}/read
        POST /threads/{threadId}/reports
    """,
    BUYERS: """
        PUT DELETE /preference-sets/{id}
        GET /preference-sets/{id}/matches
        GET /preference-sets/{id}/matches/{propertyId}
        GET /preference-sets/{id}/properties
        GET /preference-sets/{id}/map
        GET /preference-sets/{id}/discoveries
        GET DELETE /preference-sets/{id}/learning
        PUT /offers/{offerId}
    """,
    APPROVED_AGENTS: """
        GET /clients/{buyerId}
        DELETE /clients/{buyerId}/badges/{badge}
        GET /clients/{buyerId}/activity
        GET /clients/{buyerId}/preference-sets
        GET /clients/{buyerId}/preference-changes
        GET /clients/{buyerId}/matches
        GET /clients/{buyerId}/triage
        GET /clients/{buyerId}/showings
        GET /clients/{buyerId}/offers
        GET /clients/{buyerId}/approval-letter
        GET /clients/{buyerId}/approval-letter/summary
        POST /approval-letters/{letterId}/transitions
        POST /me/crm/deliveries/{deliveryId}/retry
    """,
    BUYERS | APPROVED_AGENTS: """
        GET /showings/{showingId}
        POST /showings/{showingId}/transitions
        GET /offers/{offerId}
        POST /offers/{offerId}/transitions
    """,
}


def parse_routes(table):
    """Return the admitted callers by route, such as "GET /me"."""
    return {
        f"{method} {words[-1]}": callers
        for callers, lines in table.items()
        for words in map(str.split, lines.strip().splitlines())
        for method in words[:-1]
    }


BUYER_DATA_CALLERS = parse_routes(BUYER_DATA_ROUTES)
ADMITTED_CALLERS = parse_routes(OWN_DATA_ROUTES) | BUYER_DATA_CALLERS
