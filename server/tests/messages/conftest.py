import pytest

from dormer.messages.threads import format_thread_id


@pytest.fixture
def thread_path(link):
    return f"/threads/{format_thread_id(link)}"


@pytest.fixture
def send_text(thread_path):
    def send(client, text, **options):
        return client.post(f"{thread_path}/messages", {"text": text}, **options)

    return send
