from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from dormer.core.database import db


def list_inbox_titles(client):
    return [item["title"] for item in client.get("/notifications").json["items"]]


def list_event_names(socket):
    return [event["name"] for event in socket.get_received()]


def post_concurrently(*calls):
    """Send each (client, path, body) from its own thread, and return the responses in order."""
    db.session.commit()
    barrier = Barrier(len(calls))

    def send_call(call):
        client, path, body = call
        barrier.wait()
        return client.request("POST", path, body)

    with ThreadPoolExecutor(len(calls)) as executor:
        return list(executor.map(send_call, calls))
