import pytest

from dormer.accounts.models import Role
from tests.accounts.factories import UserFactory


@pytest.fixture
def operator_client(sign_in):
    return sign_in(UserFactory(role=Role.OPERATOR, display_name="Olive Park"))
