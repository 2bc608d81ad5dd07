"""A scripted chat-completions server on a loopback port."""

import json
import threading
from contextlib import contextmanager
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer

NO_RESPONSE = object()


def create_text_response(content):
    return 200, {"choices": [{"message": {"role": "assistant", "content": content}}]}


def create_tool_response(name, arguments):
    function = {"name": name, "arguments": arguments}
    call = {"id": "call_1", "type": "function", "function": function}
    message = {"role": "assistant", "content": None, "tool_calls": [call]}
    return 200, {"choices": [{"message": message, "finish_reason": "tool_calls"}]}


class CompletionsHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        self.server.requests.append({"path": self.path, "headers": self.headers, "body": body})
        responses = self.server.responses
        response = responses.pop(0) if len(responses) > 1 else responses[0]
        if response is NO_RESPONSE:
            self.server.is_stopping.wait()
            return
        status_code, payload = response
        content = (payload if isinstance(payload, str) else json.dumps(payload)).encode()
        self.send_response(status_code)
        self.send_header("Content-Length", str(len(content)))
        self.end_headers()
        self.wfile.write(content)

    def log_message(self, *_arguments):
        pass


@contextmanager
def run_completions_server(*responses):
    """Answer with `responses` in order; the last one repeats."""
    with ThreadingHTTPServer(("127.0.0.1", 0), CompletionsHandler) as server:
        server.responses = list(responses)
        server.requests = []
        server.is_stopping = threading.Event()
        server.base_url = f"http://127.0.0.1:{server.server_port}/v1"
        threading.Thread(target=server.serve_forever, args=(0.01,), daemon=True).start()
        try:
            yield server
        finally:
            server.is_stopping.set()
            server.shutdown()
