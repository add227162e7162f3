import factory

from dormer.messages.models import Message
from tests.factories import ModelFactory


class MessageFactory(ModelFactory):
    """Pass `link_id` and `sender_id`."""

    class Meta:
        model = Message

    sequence = factory.Sequence(lambda index: index + 1)
    text = factory.Sequence(lambda index: f"Message {index}")
