"""A loopback mock of the chat completions endpoint."""

import json
import threading
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer


class CompletionHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        self.server.requests.append({"path": self.path, "headers": self.headers, "body": body})
        if self.server.is_unresponsive:
            self.server.shutdown_event.wait()
        if self.server.response_body is None:
            return
        self.send_response(self.server.status_code)
        self.end_headers()
        self.wfile.write(self.server.response_body.encode())


class CompletionServer(ThreadingHTTPServer):
    def __init__(self):
        super().__init__(("127.0.0.1", 0), CompletionHandler)
        self.requests = []
        self.status_code = 200
        self.response_body = None
        self.is_unresponsive = False
        self.shutdown_event = threading.Event()

    def set_message(self, message, finish_reason="stop"):
        self.response_body = json.dumps({"choices": [{"message": message, "finish_reason": finish_reason}]})

    def set_steps(self, texts, finish_reason="stop"):
        self.set_message({"content": json.dumps({"refused": False, "steps": texts})}, finish_reason)
