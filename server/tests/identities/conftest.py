import json
from http.server import BaseHTTPRequestHandler, HTTPServer
from threading import Thread
from urllib.parse import parse_qsl

import pytest


class ProviderHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        status, body = self.server.replies[self.path]
        self.send_response(status)
        self.end_headers()
        self.wfile.write(json.dumps(body).encode())

    def do_POST(self):
        form = self.rfile.read(int(self.headers["Content-Length"])).decode()
        self.server.forms[self.path] = dict(parse_qsl(form))
        self.do_GET()


@pytest.fixture
def provider_server():
    """A local server at `url`. It answers from `replies` and records `forms`, both by path."""
    with HTTPServer(("127.0.0.1", 0), ProviderHandler) as server:
        server.url = f"http://127.0.0.1:{server.server_port}"
        server.replies = {}
        server.forms = {}
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        yield server
        server.shutdown()
