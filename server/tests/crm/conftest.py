from tests.deals.fixtures import agent, agent_client, home, link, receiver  # noqa: F401
