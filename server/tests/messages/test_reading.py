from uuid import uuid4

from tests.accounts.factories import UserFactory
from tests.agents.factories import AgentLinkFactory
from tests.listings.factories import PropertyFactory
from tests.messages.factories import MessageFactory


def link_client(agent, name):
    return AgentLinkFactory(buyer_id=UserFactory(display_name=name).id, agent_id=agent.id)


def list_names(response):
    return [thread["counterpart"]["displayName"] for thread in response.json["items"]]


def test_pages_cover_every_message_once(buyer, buyer_client, link, thread_path):
    messages = MessageFactory.create_batch(5, link_id=link.id, sender_id=buyer.id)

    first = buyer_client.get(f"{thread_path}/messages", query={"limit": 3}).json
    second = buyer_client.get(f"{thread_path}/messages", query={"cursor": first["nextCursor"]}).json

    assert [item["id"] for item in first["items"] + second["items"]] == [
        str(message.id) for message in reversed(messages)
    ]
    assert second["nextCursor"] is None


def test_after_lists_only_newer_messages(buyer_client, agent_client, thread_path, send_text):
    seen_id = send_text(buyer_client, "Seen").json["id"]
    send_text(buyer_client, "Missed 1")
    send_text(buyer_client, "Missed 2")

    response = agent_client.get(f"{thread_path}/messages", query={"after": seen_id})

    assert [item["text"] for item in response.json["items"]] == ["Missed 2", "Missed 1"]


def test_after_with_an_unknown_id_lists_the_whole_thread(buyer_client, thread_path, send_text):
    send_text(buyer_client, "Hello")

    response = buyer_client.get(f"{thread_path}/messages", query={"after": str(uuid4())})

    assert len(response.json["items"]) == 1


def test_message_list_query_count_is_constant(buyer, buyer_client, link, thread_path):
    for listing in PropertyFactory.create_batch(4):
        MessageFactory(link_id=link.id, sender_id=buyer.id, property_id=listing.id)

    assert buyer_client.get(f"{thread_path}/messages").query_count == 5


def test_thread_list_query_count_is_constant(agent, agent_client):
    for listing in PropertyFactory.create_batch(4):
        link = link_client(agent, "Client")
        MessageFactory(link_id=link.id, sender_id=link.buyer_id, property_id=listing.id)

    assert agent_client.get("/threads").query_count == 4


def test_threads_are_ordered_by_their_last_message(agent, agent_client, clock):
    older_link = link_client(agent, "Wrote last")
    clock.advance(hours=1)
    link_client(agent, "Never wrote")
    clock.advance(hours=1)
    MessageFactory(link_id=older_link.id, sender_id=older_link.buyer_id)

    first = agent_client.get("/threads", query={"limit": 1})
    second = agent_client.get("/threads", query={"cursor": first.json["nextCursor"]})

    assert list_names(first) + list_names(second) == ["Wrote last", "Never wrote"]


def test_search_treats_wildcards_as_text(agent, agent_client):
    link_client(agent, "Ana_Rivera")
    link_client(agent, "Ana Reyes")

    assert list_names(agent_client.get("/threads", query={"search": "ana_r"})) == ["Ana_Rivera"]


def test_unread_counts_leave_out_own_messages(buyer_client, agent_client, send_text):
    send_text(buyer_client, "One")
    send_text(buyer_client, "Two")
    send_text(agent_client, "Reply")

    page = agent_client.get("/threads").json

    assert (page["unreadCount"], page["items"][0]["unreadCount"]) == (2, 2)


def test_receipt_covers_only_messages_through_the_given_sequence(
    buyer_client, agent_client, thread_path, send_text
):
    send_text(buyer_client, "Seen")
    send_text(buyer_client, "Arrived later")

    agent_client.post(f"{thread_path}/read", query={"through": 1})

    page = buyer_client.get(f"{thread_path}/messages").json
    assert [item["readAt"] is not None for item in page["items"]] == [False, True]
    assert page["thread"]["receiptSequence"] == 1


def test_sender_cannot_mark_their_own_message_read(buyer_client, thread_path, send_text):
    send_text(buyer_client, "Hello")

    buyer_client.post(f"{thread_path}/read")

    assert buyer_client.get("/threads").json["items"][0]["receiptSequence"] == 0


def test_reading_tells_the_sender(
    buyer_client, agent_client, connect_socket, thread_path, send_text
):
    send_text(buyer_client, "Hello")
    socket = connect_socket(buyer_client.token)

    agent_client.post(f"{thread_path}/read")

    assert [event["name"] for event in socket.get_received()] == ["message.read"]


def test_reading_a_thread_reads_its_notifications(
    buyer_client, agent_client, thread_path, send_text
):
    send_text(buyer_client, "Hello")

    agent_client.post(f"{thread_path}/read")

    assert agent_client.get("/notifications").json["unreadCount"] == 0
