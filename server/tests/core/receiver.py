"""A loopback HTTP server that records POST requests and answers as the test chooses."""

import threading
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer


@dataclass
class ReceivedRequest:
    path: str
    headers: dict
    body: bytes


class ReceiverHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        body = self.rfile.read(int(self.headers["Content-Length"]))
        self.server.requests.append(ReceivedRequest(self.path, dict(self.headers), body))
        if self.server.mode == "hang":
            self.server.stopped.wait()
        elif self.server.mode == "slow_headers":
            self.write_endless_header()
        else:
            self.send_response(self.server.status_code)
            self.send_header("Location", "/redirected")
            self.send_header("Content-Length", "0")
            self.end_headers()

    def write_endless_header(self):
        with suppress(OSError):
            self.wfile.write(b"HTTP/1.1 200 OK\r\nX-Padding: ")
            while not self.server.stopped.wait(0.02):
                self.wfile.write(b"x")

    def log_message(self, *args):
        pass


class Receiver(ThreadingHTTPServer):
    def __init__(self):
        super().__init__(("127.0.0.1", 0), ReceiverHandler)
        self.url = f"http://127.0.0.1:{self.server_port}/events"
        self.requests = []
        self.mode = "respond"
        self.status_code = 200
        self.stopped = threading.Event()


@contextmanager
def run_receiver(tls_context=None):
    with Receiver() as receiver:
        if tls_context:
            receiver.socket = tls_context.wrap_socket(receiver.socket, server_side=True)
        threading.Thread(target=receiver.serve_forever, args=(0.01,), daemon=True).start()
        try:
            yield receiver
        finally:
            receiver.stopped.set()
            receiver.shutdown()
