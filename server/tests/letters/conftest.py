from tests.deals.fixtures import home, receiver  # noqa: F401
