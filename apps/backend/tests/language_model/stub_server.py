"""A loopback server that speaks the OpenAI chat protocol, as the `language_model_stub` fixture."""

import json
import threading
from collections import deque
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer

import pytest

from dev.processes import TIMEOUT_SECONDS
from meantime.language_model.client import LanguageModelClient

STALL = object()


class LanguageModelStub(ThreadingHTTPServer):
    """Answers each request with the next queued response, and records the request."""

    def __init__(self):
        super().__init__(("127.0.0.1", 0), _RequestHandler)
        self.base_url = f"http://127.0.0.1:{self.server_port}/v1"
        self.requests = []
        self.authorization_headers = []
        self.responses = deque()
        self.is_closing = threading.Event()

    def create_client(self, timeout_seconds=TIMEOUT_SECONDS, api_key=None):
        return LanguageModelClient(
            base_url=self.base_url, model="stub", api_key=api_key, timeout_seconds=timeout_seconds
        )

    def queue_json(self, reply):
        self.queue_text(json.dumps(reply))

    def queue_text(self, content, finish_reason="stop"):
        message = {"role": "assistant", "content": content}
        choice = {"index": 0, "message": message, "finish_reason": finish_reason}
        self.queue_status(200, json.dumps({"object": "chat.completion", "choices": [choice]}))

    def queue_status(self, status, body="{}"):
        self.responses.append((status, body))

    def queue_stall(self):
        """Leave the next request unanswered until the test ends."""
        self.responses.append(STALL)

    def get_user_data(self, request_index=0):
        return json.loads(self.requests[request_index]["messages"][-1]["content"])


class _RequestHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        stub = self.server
        stub.requests.append(json.loads(self.rfile.read(int(self.headers["Content-Length"]))))
        stub.authorization_headers.append(self.headers["Authorization"])
        response = stub.responses.popleft()
        if response is STALL:
            stub.is_closing.wait()
            return
        status, body = response
        self.send_response(status)
        self.send_header("Content-Type", "application/json")
        self.end_headers()
        self.wfile.write(body.encode())

    def log_message(self, *_):
        """Keep the access log out of the test output."""


@pytest.fixture
def language_model_stub():
    with LanguageModelStub() as stub:
        threading.Thread(target=stub.serve_forever, kwargs={"poll_interval": 0.01}).start()
        yield stub
        stub.is_closing.set()
        stub.shutdown()
