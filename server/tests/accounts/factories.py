import factory
from werkzeug.security import generate_password_hash

from dormer.accounts.models import Role, User
from dormer.core.services import get_now
from tests.factories import ModelFactory

PASSWORD = "correct horse"
FAST_HASH_METHOD = "pbkdf2:sha256:1"


class UserFactory(ModelFactory):
    class Meta:
        model = User

    role = Role.BUYER
    display_name = factory.Sequence(lambda index: f"User {index}")
    phone = factory.Sequence(lambda index: f"+1773{2_000_000 + index}")
    phone_verified = True
    email = factory.Sequence(lambda index: f"user{index}@example.com")
    email_confirmed = True
    password_hash = generate_password_hash(PASSWORD, FAST_HASH_METHOD)
    time_zone = "America/Chicago"
    terms_accepted_at = factory.LazyFunction(get_now)
