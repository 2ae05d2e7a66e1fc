"""`/ai/transcribe` with TRANSCRIPTION_BASE_URL set to a loopback stub."""

import threading
from dataclasses import replace
from http.server import BaseHTTPRequestHandler, HTTPServer

import pytest

from meantime.production import create_transcriber
from meantime.transcription.audio import decode_audio, encode_wav
from tests.transcription.recording_builders import build_silence, read_recording, upload_audio


class SpeechRequestHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        body = self.rfile.read(int(self.headers["Content-Length"]))
        self.server.requests.append({"path": self.path, "headers": self.headers, "body": body})
        self.send_response(self.server.reply_status)
        self.send_header("Content-Type", "application/json")
        self.end_headers()
        self.wfile.write(self.server.reply_body.encode())

    def log_message(self, *_):
        """Keep the access log out of the test output."""


@pytest.fixture
def speech_server():
    with HTTPServer(("127.0.0.1", 0), SpeechRequestHandler) as server:
        server.requests = []
        server.reply_status = 200
        server.reply_body = r'{"text": " Buy milk.\n Call the dentist. [BLANK_AUDIO]"}'
        threading.Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        yield server
        server.shutdown()


@pytest.fixture
def services(services, settings, speech_server, monkeypatch):
    monkeypatch.setenv("OPENAI_API_KEY", "key-of-another-service")
    base_url = f"http://127.0.0.1:{speech_server.server_port}/v1"
    settings = settings.model_copy(update={"transcription_base_url": base_url})
    return replace(services, transcriber=create_transcriber(settings))


def test_returns_the_text_without_sound_annotations(account):
    assert upload_audio(account, read_recording()).json() == {"text": "Buy milk. Call the dentist."}


def test_posts_the_recording_as_wav(account, speech_server):
    upload_audio(account, read_recording("m4a"))

    (request,) = speech_server.requests
    assert request["path"] == "/v1/audio/transcriptions"
    assert encode_wav(decode_audio(read_recording("m4a"))) in request["body"]


def test_sends_no_key_from_the_environment(account, speech_server):
    upload_audio(account, read_recording())

    assert "key-of-another-service" not in speech_server.requests[0]["headers"]["Authorization"]


def test_silence_is_not_sent(account, speech_server):
    upload_audio(account, encode_wav(build_silence(2))).raise_for_status()

    assert speech_server.requests == []


@pytest.mark.parametrize(("status", "body"), [(500, "{}"), (200, "<html>"), (200, '{"text": 1}')])
def test_failed_or_malformed_reply_is_reported(account, speech_server, status, body):
    speech_server.reply_status, speech_server.reply_body = status, body

    response = upload_audio(account, read_recording())

    assert (response.status_code, response.json()["code"]) == (502, "transcription_failed")
