import http.client
import json
from urllib.parse import urlsplit

import httpx
import pytest

from dev.deployment import PROXY_HEADERS, run_web_server
from feedback.audio import MAX_AUDIO_BYTES
from tests.support.assertions import get_error
from tests.support.factories import build_audio, build_correction, build_feedback, build_speech, build_translation
from tests.system.clients import Phone

USER_TEXT = "my private sentence"


@pytest.mark.parametrize(("path", "length"), [("/translate", 100_000), ("/feedback", 2 * MAX_AUDIO_BYTES)])
def test_an_oversized_body_is_refused_before_it_is_sent(server, path, length):
    connection = http.client.HTTPConnection(urlsplit(server.url).netloc, timeout=30)

    connection.request("POST", path, headers={**PROXY_HEADERS, "Content-Length": str(length)})

    response = connection.getresponse()
    assert (response.status, json.load(response)["errors"][0]["code"]) == (413, "request_too_large")
    connection.close()


def test_an_oversized_chunked_body_is_refused(phone):
    response = phone.request("POST", "/translate", content=iter([b" " * 40_000] * 2))

    assert get_error(response) == (413, "request_too_large", None)


def test_a_recording_near_the_size_limit_is_accepted(phone):
    audio = build_audio(subtype="FLOAT", sample_rate=48000, seconds=54)

    assert phone.request("POST", "/feedback", data=build_feedback(), files={"audio": audio}).status_code == 201


def test_plain_http_is_redirected_to_https(server):
    assert httpx.get(f"{server.url}/admin/", trust_env=False).headers["Location"].startswith("https://")


def test_a_forged_forwarding_header_does_not_escape_the_throttle(fakes_environment):
    variables = {"NUM_PROXIES": "0", "THROTTLE_RATES": "translate=1/day"}
    with run_web_server({**fakes_environment, **variables}) as server:
        responses = [
            Phone(server.url).post_json("/translate", build_translation(), headers={"X-Forwarded-For": address})
            for address in ("192.0.2.1", "192.0.2.2")
        ]

    assert [response.status_code for response in responses] == [200, 429]


def test_logs_hold_no_user_text_when_an_engine_raises(fakes_environment, tmp_path):
    log_path = tmp_path / "server.log"
    requests = {
        "/translate": build_translation(text=USER_TEXT),
        "/speak": build_speech(text=USER_TEXT),
        "/correct": build_correction(rawTranscript=USER_TEXT),
        f"/{USER_TEXT}": {},
    }
    with (
        log_path.open("wb") as log_file,
        run_web_server({**fakes_environment, "FAKE_BEHAVIOR": "500"}, log_file=log_file) as server,
    ):
        status_codes = [Phone(server.url).post_json(path, body).status_code for path, body in requests.items()]

    assert status_codes == [500, 500, 500, 404]
    assert log_path.read_text().count("builtins.RuntimeError") == 3
    assert "private" not in log_path.read_text()
