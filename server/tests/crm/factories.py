import factory

from dormer.crm.models import CrmConnection
from dormer.crm.sending import encrypt_secret
from tests.factories import ModelFactory

CRM_SECRET = "a-shared-secret"


class CrmConnectionFactory(ModelFactory):
    """Pass `agent_id`, and the `url` of a receiver that the test has started."""

    class Meta:
        model = CrmConnection

    encrypted_secret = factory.LazyFunction(lambda: encrypt_secret(CRM_SECRET))
