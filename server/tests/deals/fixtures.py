"""Fixtures that the tests of showings, offers, letters and CRM events share."""

import pytest

from tests.core.receiver import run_receiver
from tests.listings.factories import PropertyFactory


@pytest.fixture
def home(app):
    return PropertyFactory(address="12 Elm St")


@pytest.fixture
def receiver():
    with run_receiver() as server:
        yield server
