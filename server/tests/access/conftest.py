import pytest

from tests.access.scenario import Scenario
from tests.core.receiver import run_receiver


@pytest.fixture(scope="module")
def crm_receiver():
    with run_receiver() as receiver:
        yield receiver


@pytest.fixture
def scenario(sign_in, crm_receiver):
    return Scenario(sign_in, crm_receiver.url)
