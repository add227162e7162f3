"""Users of a running deployment, over real HTTP and real sockets."""

import json
import re
from itertools import count
from uuid import uuid4

import requests
import socketio

PHONE_NUMBERS = (f"+1312{number}" for number in count(2_000_000))


def list_payloads(receiver):
    return [json.loads(request.body) for request in receiver.requests]


class HttpUser:
    def __init__(self, deployment, phone=None):
        self.urls = deployment.instance_urls
        self.phone = phone or next(PHONE_NUMBERS)
        self.token = None
        self.id = None
        self.code = None

    def request(self, method, path, body=None, *, instance=0, key=None):
        headers = {"Authorization": f"Bearer {self.token}", "Idempotency-Key": key or uuid4().hex}
        url = f"{self.urls[instance]}/api/v1{path}"
        return requests.request(method, url, json=body, headers=headers, timeout=60)

    def call(self, method, path, body=None, **options):
        response = self.request(method, path, body, **options)
        assert response.ok, response.text
        return response.json() if response.content else None

    def list_items(self, path, **options):
        return self.call("GET", path, **options)["items"]

    def verify_phone(self, sms_receiver):
        self.code = re.search(r"\d{6}", list_payloads(sms_receiver)[-1]["body"]).group()
        body = {"phone": self.phone, "code": self.code}
        session = self.call("POST", "/auth/verification-codes/verify", body)
        self.token, self.id = session["token"], session["user"]["id"]

    def register(self, role, sms_receiver):
        body = {"role": role, "displayName": role.title(), "phone": self.phone}
        self.token = self.call("POST", "/auth/register", body)["token"]
        self.verify_phone(sms_receiver)
        return self


class UserSocket:
    def __init__(self, user, instance):
        self.events = []
        self.client = socketio.Client(reconnection=False)
        self.client.on("*", lambda name, _payload: self.events.append(name))
        self.client.connect(
            user.urls[instance], auth={"token": user.token}, transports="websocket", wait_timeout=30
        )
